import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hash from 'lucide-react-native/icons/hash';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import type { EntryFilter } from '@/types/entry';

import { DayRangePicker, describeDayRange } from '../filters/day-range-picker';
import { TagPicker } from '../filters/tag-picker';
import { Chip, ChipStrip } from '../ui/chip';
import { Sheet } from '../ui/sheet';

interface SearchFiltersProps {
	readonly filter: EntryFilter;
	readonly onChange: (filter: EntryFilter) => void;
}

export function SearchFilters({ filter, onChange }: SearchFiltersProps) {
	const [openSheet, setOpenSheet] = useState<'tag' | 'dates' | null>(null);
	const closeSheet = () => setOpenSheet(null);
	const changeFilter = (changes: EntryFilter) => {
		onChange({ ...filter, ...changes });
		closeSheet();
	};
	const rangeLabel = describeDayRange(filter);
	return (
		<>
			<ChipStrip>
				<Chip
					icon={Hash}
					label={filter.tag ?? 'Tag'}
					isSelected={filter.tag !== undefined}
					onPress={() => setOpenSheet('tag')}
				/>
				<Chip
					role="checkbox"
					icon={Star}
					label="Starred"
					isSelected={filter.isStarred}
					onPress={() => changeFilter({ isStarred: !filter.isStarred })}
				/>
				<Chip
					icon={CalendarRange}
					label={rangeLabel ?? 'Dates'}
					isSelected={rangeLabel !== undefined}
					onPress={() => setOpenSheet('dates')}
				/>
			</ChipStrip>
			<Sheet title="Tag" isOpen={openSheet === 'tag'} onClose={closeSheet}>
				<TagPicker
					selectedTags={filter.tag === undefined ? [] : [filter.tag]}
					onToggle={(tag) => changeFilter({ tag: tag === filter.tag ? undefined : tag })}
				/>
			</Sheet>
			<Sheet title="Dates" isOpen={openSheet === 'dates'} onClose={closeSheet}>
				<DayRangePicker
					initialRange={filter}
					onApply={({ fromDay, toDay }) => changeFilter({ fromDay, toDay })}
				/>
			</Sheet>
		</>
	);
}
