import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useEntryUpdater } from '@/hooks/use-entry';
import { useToday } from '@/hooks/use-today';
import { setEntryDate } from '@/services/entry/entry-updates';
import { describeForeignTimeZone, formatInstant, formatLocalDay } from '@/utils/format-date';
import { fromLocalDateTime, toLocalDateTime } from '@common/time-zone';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { DayPicker } from '../ui/day-picker';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';
import { TimeField } from '../ui/time-field';
import type { EditorPartProps } from './editor-part-props';

/** Shows and changes when the entry was written, as the wall-clock time in its own time zone. */
export function DateChip({ entry }: Pick<EditorPartProps, 'entry'>) {
	const { createdAt, timeZone, localDay } = entry;
	const applyUpdates = useEntryUpdater();
	const stored = { localDay, timeOfDay: toLocalDateTime(createdAt, timeZone).slice(11, 16) };
	const [chosen, setChosen] = useState(stored);
	const [isOpen, setIsOpen] = useState(false);
	const dayLabel = localDay === useToday() ? 'Today' : formatLocalDay(localDay, 'short');
	const label = `${dayLabel}, ${formatInstant(createdAt, 'time', timeZone)}`;

	const openSheet = () => {
		Keyboard.dismiss();
		setChosen(stored);
		setIsOpen(true);
	};
	// Applied once, because moving to another day drops the captured weather and steps.
	const applyDate = () => {
		setIsOpen(false);
		if (chosen.localDay === localDay && chosen.timeOfDay === stored.timeOfDay) return;
		const time = fromLocalDateTime(`${chosen.localDay}T${chosen.timeOfDay}`, timeZone);
		void applyUpdates([entry.id], setEntryDate({ createdAt: time, timeZone }));
	};

	return (
		<>
			<Chip
				icon={CalendarDays}
				label={label}
				aria-label={`Date and time: ${label}`}
				onPress={openSheet}
			/>
			<Sheet title="Date and time" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<DayPicker
					selectedDay={chosen.localDay}
					onSelectDay={(day) => setChosen({ ...chosen, localDay: day })}
				/>
				<RowGroup>
					<ListRow
						icon={Clock}
						title="Time"
						description={describeForeignTimeZone(createdAt, timeZone)}
						trailing={
							<TimeField
								label="Time"
								value={chosen.timeOfDay}
								onChange={(timeOfDay) => setChosen({ ...chosen, timeOfDay })}
							/>
						}
					/>
				</RowGroup>
				<Button label="Set date" onPress={applyDate} />
			</Sheet>
		</>
	);
}
