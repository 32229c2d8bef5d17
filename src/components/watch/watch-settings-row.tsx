import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';

import { ListRow } from '../ui/list-row';

export function WatchSettingsRow() {
	return (
		<ListRow
			icon={Watch}
			title="Watch"
			description="Quick entries for Apple Watch"
			onPress={() => router.navigate('/settings/watch')}
		/>
	);
}
