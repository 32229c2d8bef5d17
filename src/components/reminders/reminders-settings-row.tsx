import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { useDeviceValue } from '@/hooks/use-device-value';
import { REMINDERS } from '@/services/reminder/reminders';
import { formatTimeOfDay } from '@/utils/format-date';

import { ListRow } from '../ui/list-row';

const MAX_LISTED_COUNT = 3;

export function RemindersSettingsRow() {
	const [reminders = []] = useDeviceValue(REMINDERS);
	const times = reminders
		.filter(({ enabled }) => enabled)
		.map(({ time }) => formatTimeOfDay(time));
	return (
		<ListRow
			icon={Bell}
			title="Reminders"
			description={
				times.length > MAX_LISTED_COUNT ? `${times.length} on` : times.join(', ') || 'Off'
			}
			onPress={() => router.navigate('/settings/reminders')}
		/>
	);
}
