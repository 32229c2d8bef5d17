import { xor } from 'es-toolkit/array/xor';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';

import type { ExportFilter } from '@/services/export/export-filter';

import { DayRangePicker, describeDayRange } from '../filters/day-range-picker';
import { TagPicker } from '../filters/tag-picker';
import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';

interface ExportFilterRowsProps {
	readonly filter: ExportFilter;
	readonly onChange: (filter: ExportFilter) => void;
}

export function ExportFilterRows({ filter, onChange }: ExportFilterRowsProps) {
	const [openSheet, setOpenSheet] = useState<'dates' | 'tags' | null>(null);
	const closeSheet = () => setOpenSheet(null);
	const { tags = [] } = filter;
	return (
		<>
			<RowGroup label="Entries">
				<ListRow
					icon={CalendarRange}
					title="Dates"
					description={describeDayRange(filter) ?? 'Any time'}
					onPress={() => setOpenSheet('dates')}
				/>
				<ListRow
					icon={Hash}
					title="Tags"
					description={tags.map((tag) => `#${tag}`).join(' or ') || 'Tagged or not'}
					onPress={() => setOpenSheet('tags')}
				/>
			</RowGroup>
			<Sheet title="Dates" isOpen={openSheet === 'dates'} onClose={closeSheet}>
				<DayRangePicker
					initialRange={filter}
					onApply={({ fromDay, toDay }) => {
						onChange({ tags, fromDay, toDay });
						closeSheet();
					}}
				/>
			</Sheet>
			<Sheet
				title="Tags"
				description="Entries with any of the tags you choose."
				isOpen={openSheet === 'tags'}
				onClose={closeSheet}
			>
				<TagPicker
					selectedTags={tags}
					onToggle={(tag) => onChange({ ...filter, tags: xor(tags, [tag]) })}
				/>
				<Button label="Done" onPress={closeSheet} />
			</Sheet>
		</>
	);
}
