import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';

import { useDeviceValue } from '@/hooks/use-device-value';
import { MASTODON_ACCOUNT } from '@/services/publishing/sharing-values';

import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

export function SharingSettings() {
	const [account] = useDeviceValue(MASTODON_ACCOUNT);
	return (
		<RowGroup label="Sharing">
			<ListRow
				icon={Globe}
				title="Published"
				description="Entries that have a web page"
				onPress={() => router.navigate('/settings/published')}
			/>
			<ListRow
				icon={AtSign}
				title="Mastodon"
				description={account?.handle ?? 'Not connected'}
				onPress={() => router.navigate('/settings/mastodon')}
			/>
		</RowGroup>
	);
}
