import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';

import { ListRow } from '../ui/list-row';

export function PhotoSettingsRow() {
	return (
		<ListRow
			icon={Images}
			title="Photos"
			description="Originals and offline copies"
			onPress={() => router.navigate('/settings/photos')}
		/>
	);
}
