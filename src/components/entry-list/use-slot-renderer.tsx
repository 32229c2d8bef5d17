import { useCallback } from 'react';
import { View } from 'react-native';

import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { useToday } from '@/hooks/use-today';
import { playHaptic } from '@/platform/haptics';
import type { ListSlot } from '@/services/entry/list-window';
import type { EntryListItem } from '@/types/entry';

import type { EntrySelection } from '../selection/use-entry-selection';
import { Card } from '../ui/card';
import { EntryCell } from './entry-cell';

export type EntrySlot = ListSlot<EntryListItem>;
export type LabelFormatter = (localDay: string, today: string) => string;

function openEntry({ id }: EntryListItem): void {
	navigateToEntry(id);
}

/** Cells retain old `renderItem` closures, so the list's window must not be in this one's scope. */
export function useSlotRenderer(
	{ selectedIds, toggleEntry }: EntrySelection,
	formatLabel: LabelFormatter,
	onOpenMenu: (entry: EntryListItem) => void,
) {
	const today = useToday();
	const openMenu = useCallback(
		(entry: EntryListItem) => {
			playHaptic('impact');
			onOpenMenu(entry);
		},
		[onOpenMenu],
	);
	return useCallback(
		({ item: { item, startsDay } }: { item: EntrySlot }) =>
			item ? (
				<EntryCell
					label={startsDay ? formatLabel(item.localDay, today) : null}
					entry={item}
					isSelected={selectedIds?.has(item.id)}
					onPress={selectedIds ? toggleEntry : openEntry}
					onLongPress={selectedIds ? toggleEntry : openMenu}
				/>
			) : (
				<View className="px-4 pb-2.5">
					<Card className="h-32" />
				</View>
			),
		[formatLabel, today, selectedIds, toggleEntry, openMenu],
	);
}
