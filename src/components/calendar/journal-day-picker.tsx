import { useState } from 'react';

import { useDaySummaries } from '@/hooks/use-entry-lists';

import { DayPicker } from '../ui/day-picker';

interface JournalDayPickerProps {
	readonly selectedDay: string;
	readonly onSelectDay: (localDay: string) => void;
	/** Receives `yyyy-MM`. */
	readonly onMonthChange?: (month: string) => void;
}

/** A month with a dot on each day that has entries. It opens at the month of `selectedDay`. */
export function JournalDayPicker({ onMonthChange, ...props }: JournalDayPickerProps) {
	const [month, setMonth] = useState(props.selectedDay.slice(0, 7));
	const { data: summaries } = useDaySummaries(`${month}-01`, `${month}-31`);
	return (
		<DayPicker
			markedDays={new Set(summaries?.map(({ localDay }) => localDay))}
			onMonthChange={(nextMonth) => {
				setMonth(nextMonth);
				onMonthChange?.(nextMonth);
			}}
			{...props}
		/>
	);
}
