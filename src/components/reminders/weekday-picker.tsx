import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { playHaptic } from '@/platform/haptics';
import { formatWeekday } from '@/utils/format-date';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ORDERED_WEEKDAYS } from './weekdays';

interface WeekdayPickerProps {
	readonly value: readonly number[];
	readonly onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
	const renderWeekday = (weekday: number) => {
		const isChosen = value.includes(weekday);
		return (
			<Touchable
				key={weekday}
				role="checkbox"
				aria-label={formatWeekday(weekday, 'weekday')}
				aria-checked={isChosen}
				className={twJoin(
					'min-h-[44px] flex-1 items-center justify-center rounded-full',
					isChosen ? 'bg-accent' : 'bg-default',
				)}
				onPress={() => {
					playHaptic('selection');
					onChange(
						isChosen ? value.filter((day) => day !== weekday) : [...value, weekday],
					);
				}}
			>
				<Text
					variant="strong"
					tone={isChosen ? 'inverse' : 'foreground'}
					maxFontSizeMultiplier={1.3}
					className="text-xs web:text-[min(0.75rem,16px)]"
				>
					{formatWeekday(weekday, 'shortWeekday')}
				</Text>
			</Touchable>
		);
	};
	return <View className="flex-row gap-1">{ORDERED_WEEKDAYS.map(renderWeekday)}</View>;
}
