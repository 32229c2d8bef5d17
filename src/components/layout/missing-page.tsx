import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { Button } from '../ui/button';
import { StatusView } from '../ui/status-view';
import { Page } from './page';

export function MissingPage() {
	return (
		<Page>
			<StatusView
				icon={Compass}
				title="No such page"
				message="This link does not lead anywhere in your journal."
			>
				<Button label="Go to Timeline" onPress={() => router.dismissTo('/')} />
			</StatusView>
		</Page>
	);
}
