import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';

import { playHaptic } from '@/platform/haptics';
import type { Reminder } from '@/types/reminder';
import { formatTimeOfDay } from '@/utils/format-date';

import { Icon } from '../ui/icon';
import { SwitchIndicator } from '../ui/list-row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { describeWeekdays } from './weekdays';

interface ReminderRowProps {
	readonly reminder: Reminder;
	readonly onEdit: () => void;
	readonly onSwitch: (enabled: boolean) => void;
}

export function ReminderRow({ reminder, onEdit, onSwitch }: ReminderRowProps) {
	const { enabled, prompt } = reminder;
	const time = formatTimeOfDay(reminder.time);
	const days = describeWeekdays(reminder.weekdays);
	return (
		<View testID="reminder-row" className="flex-row">
			<Touchable
				aria-label={`Edit reminder at ${time}, ${days}`}
				className="flex-1 flex-row items-center gap-3 rounded-3xl py-3 ps-4"
				onPress={onEdit}
			>
				<Icon icon={enabled ? Bell : BellOff} tone="muted" />
				<View className="flex-1">
					<Text
						variant="subheading"
						tone={enabled ? 'foreground' : 'muted'}
						className="text-2xl"
					>
						{time}
					</Text>
					<Text variant="detail">{days}</Text>
					{prompt ? (
						<Text variant="detail" numberOfLines={2}>
							“{prompt}”
						</Text>
					) : null}
				</View>
			</Touchable>
			<Touchable
				role="switch"
				aria-label={`Reminder at ${time}, ${days}`}
				aria-checked={enabled}
				className="justify-center rounded-3xl px-4"
				onPress={() => {
					playHaptic('selection');
					onSwitch(!enabled);
				}}
			>
				<SwitchIndicator isOn={enabled} />
			</Touchable>
		</View>
	);
}
