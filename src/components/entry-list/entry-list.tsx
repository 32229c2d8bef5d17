import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import type { EntryListQuery } from '@/hooks/use-entry-lists';
import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { useToday } from '@/hooks/use-today';
import { playHaptic } from '@/platform/haptics';
import type { EntryListItem } from '@/types/entry';
import { formatDayLabel } from '@/utils/format-date';

import { FLOATING_BUTTON_CLEARANCE } from '../layout/page';
import { SelectionBar } from '../selection/selection-bar';
import { useEntrySelection } from '../selection/use-entry-selection';
import { ErrorView, LoadingView } from '../ui/status-view';
import { Text } from '../ui/text';
import { EntryRow } from './entry-row';
import { EntryRowMenu } from './entry-row-menu';

const CONTENT_STYLE = { paddingBottom: FLOATING_BUTTON_CLEARANCE };
const SCROLL_ANCHORING = { disabled: true };

interface EntryListProps {
	readonly query: EntryListQuery;
	/** Scrolls with the entries. */
	readonly header?: ReactElement;
	readonly emptyView: ReactElement;
}

function openEntry({ id }: EntryListItem): void {
	navigateToEntry(id);
}

/** Entry cards under a label for each day, paged without end. */
export function EntryList({ query, header, emptyView }: EntryListProps) {
	const today = useToday();
	const [menuEntry, setMenuEntry] = useState<EntryListItem | null>(null);
	const openMenu = useCallback((entry: EntryListItem) => {
		playHaptic('impact');
		setMenuEntry(entry);
	}, []);
	const { selectedIds, toggleEntry, endSelection } = useEntrySelection();
	const { data: entries, error } = query;
	const pendingView = error ? (
		<ErrorView error={error} onRetry={query.refetch} />
	) : (
		<LoadingView />
	);

	return (
		<>
			{selectedIds && <SelectionBar selectedIds={selectedIds} onEnd={endSelection} />}
			<FlashList
				data={error ? undefined : entries}
				keyExtractor={({ id }) => id}
				renderItem={({ item, index }) => (
					<View className="px-4 pb-2.5">
						{item.localDay !== entries?.[index - 1]?.localDay && (
							<Text variant="label" className="px-1 pt-3 pb-2.5">
								{formatDayLabel(item.localDay, today)}
							</Text>
						)}
						<EntryRow
							entry={item}
							isSelected={selectedIds?.has(item.id)}
							onPress={selectedIds ? toggleEntry : openEntry}
							onLongPress={selectedIds ? toggleEntry : openMenu}
						/>
					</View>
				)}
				ListHeaderComponent={header}
				ListEmptyComponent={
					query.isSuccess && !query.isPlaceholderData ? emptyView : pendingView
				}
				onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
				onEndReachedThreshold={2}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				contentContainerStyle={CONTENT_STYLE}
				keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
				keyboardShouldPersistTaps="handled"
			/>
			{menuEntry && (
				<EntryRowMenu
					entry={menuEntry}
					onSelect={() => toggleEntry(menuEntry)}
					onClosed={() => setMenuEntry(null)}
				/>
			)}
		</>
	);
}
