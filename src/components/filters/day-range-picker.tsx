import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { useToday } from '@/hooks/use-today';
import type { EntryFilter } from '@/types/entry';
import { formatLocalDay } from '@/utils/format-date';

import { Button } from '../ui/button';
import { Chip, ChipGroup, ChoiceChips } from '../ui/chip';
import { DayPicker } from '../ui/day-picker';
import { ErrorText } from '../ui/error-message';
import { LabelledGroup } from '../ui/row-group';

export type DayRange = Pick<EntryFilter, 'fromDay' | 'toDay'>;

/** Undefined for a range with neither bound. */
export function describeDayRange({ fromDay, toDay }: DayRange): string | undefined {
	const [from, to] = [fromDay, toDay].map((day) => day && formatLocalDay(day, 'short'));
	if (from && to) return from === to ? from : `${from} – ${to}`;
	return from ? `From ${from}` : to && `Until ${to}`;
}

function listPresets(today: string): Record<string, DayRange> {
	const year = Number(today.slice(0, 4));
	return {
		'Any time': {},
		'This month': {
			fromDay: `${today.slice(0, 7)}-01`,
			toDay: lightFormat(endOfMonth(parseISO(today)), 'yyyy-MM-dd'),
		},
		'This year': { fromDay: `${year}-01-01`, toDay: `${year}-12-31` },
		'Last year': { fromDay: `${year - 1}-01-01`, toDay: `${year - 1}-12-31` },
	};
}

interface DayRangePickerProps {
	readonly initialRange: DayRange;
	/** Only receives a range with `fromDay` ≤ `toDay`. */
	readonly onApply: (range: DayRange) => void;
}

export function DayRangePicker({ initialRange, onApply }: DayRangePickerProps) {
	const today = useToday();
	const [range, setRange] = useState(initialRange);
	const [editedBound, setEditedBound] = useState<keyof DayRange>('fromDay');
	const { fromDay, toDay } = range;
	const isReversed = fromDay !== undefined && toDay !== undefined && fromDay > toDay;
	const describeBound = (day: string | undefined) =>
		day ? formatLocalDay(day, 'short') : 'any day';

	return (
		<>
			<ChipGroup>
				{Object.entries(listPresets(today)).map(([label, preset]) => (
					<Chip key={label} label={label} onPress={() => onApply(preset)} />
				))}
			</ChipGroup>
			<LabelledGroup label="Or choose the days">
				<ChoiceChips<keyof DayRange>
					label="End of the range to choose"
					value={editedBound}
					onChange={setEditedBound}
					options={[
						{ value: 'fromDay', label: `From ${describeBound(fromDay)}` },
						{ value: 'toDay', label: `To ${describeBound(toDay)}` },
					]}
				/>
				<DayPicker
					selectedDay={range[editedBound] ?? fromDay}
					onSelectDay={(day) => {
						setRange({ ...range, [editedBound]: day });
						setEditedBound('toDay');
					}}
				/>
			</LabelledGroup>
			{isReversed && <ErrorText message="The first day must be on or before the last." />}
			<Button label="Apply" isDisabled={isReversed} onPress={() => onApply(range)} />
		</>
	);
}
