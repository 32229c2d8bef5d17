import { type ComponentType, type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import type { EntryListQuery } from '@/hooks/use-entry-lists';
import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { useToday } from '@/hooks/use-today';
import { playHaptic } from '@/platform/haptics';
import type { ListSlot } from '@/services/entry/list-window';
import type { EntryListItem } from '@/types/entry';
import { formatDayLabel } from '@/utils/format-date';

import { SelectionBar } from '../selection/selection-bar';
import { useEntrySelection } from '../selection/use-entry-selection';
import { Card } from '../ui/card';
import { EntryCell } from './entry-cell';
import { EntryRowMenu, type EntryRowMenuProps } from './entry-row-menu';
import { WindowedList } from './windowed-list';

type EntrySlot = ListSlot<EntryListItem>;

interface EntryListProps {
	readonly query: EntryListQuery;
	/** Scrolls with the entries. */
	readonly header?: ReactElement;
	readonly emptyView: ReactElement;
	readonly formatLabel?: (localDay: string, today: string) => string;
	/** Opened by a long press. */
	readonly Menu?: ComponentType<EntryRowMenuProps>;
}

function openEntry({ id }: EntryListItem): void {
	navigateToEntry(id);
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
	const today = useToday();
	const [menuEntry, setMenuEntry] = useState<EntryListItem | null>(null);
	const openMenu = useCallback((entry: EntryListItem) => {
		playHaptic('impact');
		setMenuEntry(entry);
	}, []);
	const { selectedIds, toggleEntry, endSelection } = useEntrySelection();
	const slots = query.window?.slots;

	const renderSlot = useCallback(
		({ item: { item }, index }: { item: EntrySlot; index: number }) => {
			if (!item)
				return (
					<View className="px-4 pb-2.5">
						<Card className="h-32" />
					</View>
				);
			const startsDay = item.localDay !== slots?.[index - 1]?.item?.localDay;
			return (
				<EntryCell
					label={startsDay ? formatLabel(item.localDay, today) : null}
					entry={item}
					isSelected={selectedIds?.has(item.id)}
					onPress={selectedIds ? toggleEntry : openEntry}
					onLongPress={selectedIds ? toggleEntry : openMenu}
				/>
			);
		},
		[slots, formatLabel, today, selectedIds, toggleEntry, openMenu],
	);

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
