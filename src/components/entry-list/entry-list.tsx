import { type ComponentType, type ReactElement, useState } from 'react';

import type { EntryListQuery } from '@/hooks/use-entry-lists';
import type { EntryListItem } from '@/types/entry';
import { formatDayLabel } from '@/utils/format-date';

import { SelectionBar } from '../selection/selection-bar';
import { useEntrySelection } from '../selection/use-entry-selection';
import { EntryRowMenu, type EntryRowMenuProps } from './entry-row-menu';
import { type EntrySlot, type LabelFormatter, useSlotRenderer } from './use-slot-renderer';
import { WindowedList } from './windowed-list';

interface EntryListProps {
	readonly query: EntryListQuery;
	/** Scrolls with the entries. */
	readonly header?: ReactElement;
	readonly emptyView: ReactElement;
	readonly formatLabel?: LabelFormatter;
	/** Opened by a long press. */
	readonly Menu?: ComponentType<EntryRowMenuProps>;
}

function getSlotKey({ sortKey }: EntrySlot): number {
	return sortKey;
}

/** A cell is recycled only for one of the same shape. */
function getSlotType({ item }: EntrySlot): string {
	if (!item) return 'unloaded';
	return item.coverPhotoId ? 'photo' : 'text';
}

/** Entry cards under a label for each day, scrolling without end in both directions. */
export function EntryList({
	query,
	header,
	emptyView,
	formatLabel = formatDayLabel,
	Menu = EntryRowMenu,
}: EntryListProps) {
	const [menuEntry, setMenuEntry] = useState<EntryListItem | null>(null);
	const selection = useEntrySelection();
	const { selectedIds, toggleEntry, endSelection } = selection;
	const renderSlot = useSlotRenderer(selection, formatLabel, setMenuEntry);
	const slots = query.window?.slots;

	// FlashList reads `initialScrollIndex` when it mounts, so it mounts again once that is known.
	const [startIndex, setStartIndex] = useState<number>();
	if (slots && startIndex === undefined && query.startKey !== Infinity) {
		const index = slots.findIndex(({ sortKey }) => sortKey <= query.startKey);
		setStartIndex(index < 0 ? slots.length - 1 : index);
	}

	return (
		<>
			{selectedIds && <SelectionBar selectedIds={selectedIds} onEnd={endSelection} />}
			<WindowedList
				key={startIndex}
				initialScrollIndex={startIndex}
				query={query}
				rows={slots}
				getRowKey={getSlotKey}
				getItemType={getSlotType}
				renderItem={renderSlot}
				header={header}
				emptyView={emptyView}
			/>
			{menuEntry && (
				<Menu
					entry={menuEntry}
					onSelect={() => toggleEntry(menuEntry)}
					onClosed={() => setMenuEntry(null)}
				/>
			)}
		</>
	);
}
