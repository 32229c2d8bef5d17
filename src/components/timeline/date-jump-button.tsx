import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';

import { useToday } from '@/hooks/use-today';

import { JournalDayPicker } from '../calendar/journal-day-picker';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Sheet } from '../ui/sheet';

interface DateJumpButtonProps {
	readonly selectedDay: string | undefined;
	/** Receives undefined for a return to the present. */
	readonly onJump: (localDay: string | undefined) => void;
}

export function DateJumpButton({ selectedDay, onJump }: DateJumpButtonProps) {
	const today = useToday();
	const [isOpen, setIsOpen] = useState(false);
	const jumpToDay = (localDay?: string) => {
		setIsOpen(false);
		onJump(localDay);
	};
	return (
		<>
			<IconButton
				icon={CalendarSearch}
				label="Go to a date"
				onPress={() => setIsOpen(true)}
			/>
			<Sheet title="Go to a date" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<JournalDayPicker selectedDay={selectedDay ?? today} onSelectDay={jumpToDay} />
				<Button variant="secondary" label="Back to now" onPress={jumpToDay} />
			</Sheet>
		</>
	);
}
