import Constants from 'expo-constants';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';

import { Page } from '../layout/page';
import { openLink } from '../publishing/link-actions';
import { AppIcon } from '../ui/app-mark';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';
import { CREDIT_GROUPS } from './credits';

export function AboutPage() {
	return (
		<Page title="About">
			<Card className="flex-row items-center gap-4">
				<AppIcon />
				<View className="flex-1">
					<Text variant="subheading">Yestern</Text>
					<Text variant="detail">Version {Constants.expoConfig?.version}</Text>
				</View>
			</Card>
			{CREDIT_GROUPS.map(({ credits, ...group }) => (
				<RowGroup key={group.label} {...group}>
					{credits.map(({ url, ...credit }) => (
						<ListRow
							key={url}
							role="link"
							trailing={<Icon icon={ArrowUpRight} size={18} tone="muted" />}
							onPress={() => openLink(url)}
							{...credit}
						/>
					))}
				</RowGroup>
			))}
		</Page>
	);
}
