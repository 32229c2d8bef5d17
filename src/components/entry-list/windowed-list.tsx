import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { ListWindowQuery } from '@/hooks/use-list-window';

import { FLOATING_BUTTON_CLEARANCE } from '../layout/page';
import { ListCell } from '../ui/list-cell';
import { ErrorView, LoadingView } from '../ui/status-view';

const CONTENT_STYLE = { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE };

interface WindowedListProps<Row> extends Pick<
	FlashListProps<Row>,
	'renderItem' | 'getItemType' | 'initialScrollIndex'
> {
	readonly query: ListWindowQuery<unknown>;
	readonly rows: readonly Row[] | undefined;
	readonly getRowKey: (row: Row) => string | number;
	/** Needed if a row does not stand for exactly one slot. */
	readonly getSlotIndex?: (row: Row) => number;
	/** Scrolls with the rows. */
	readonly header?: ReactElement;
	readonly emptyView: ReactElement;
}

/** Draws the rows of a list window, and keeps that window around the viewport. */
export function WindowedList<Row>({
	query,
	rows,
	getRowKey,
	getSlotIndex,
	header,
	emptyView,
	...props
}: WindowedListProps<Row>) {
	const listRef = useRef<FlashListRef<Row>>(null);
	const { error, window: listWindow } = query;
	const listId = listWindow?.listId;

	// FlashList holds the first visible row in place by its key, which would leave a new first row
	// out of sight above it. While the top is visible, a new first row therefore renews every key.
	const [isTopVisible, setIsTopVisible] = useState(false);
	const firstRowKey = rows?.[0] && getRowKey(rows[0]);
	const [keyScope, setKeyScope] = useState(firstRowKey);
	if (isTopVisible && keyScope !== firstRowKey) setKeyScope(firstRowKey);
	const getScopedKey = useCallback(
		(row: Row) => `${getRowKey(row)} ${keyScope} ${listId}`,
		[getRowKey, keyScope, listId],
	);

	const shownListId = useRef(listId);
	useLayoutEffect(() => {
		if (shownListId.current !== listId) listRef.current?.scrollToTop({ animated: false });
		shownListId.current = listId;
	}, [listId]);

	const reportVisibleRows = () => {
		if (!rows?.length || !listRef.current?.getLayout(0)) return;
		const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
		if (startIndex < 0) return;
		const toSlotIndex = (rowIndex: number) => {
			const row = rows[rowIndex];
			return row && getSlotIndex ? getSlotIndex(row) : rowIndex;
		};
		setIsTopVisible(startIndex === 0 && !listWindow?.hasNewer);
		query.setVisibleRange(toSlotIndex(startIndex), toSlotIndex(endIndex));
	};

	const settledView = error ? <ErrorView error={error} onRetry={query.refetch} /> : emptyView;
	return (
		<View className="flex-1">
			{/* In a browser, this confines the layout of each recycled row to the list. */}
			<View className="absolute inset-0 web:contain-strict">
				<FlashList
					CellRendererComponent={ListCell}
					ref={listRef}
					testID="windowed-list"
					data={error ? undefined : rows}
					keyExtractor={getScopedKey}
					ListHeaderComponent={header}
					ListEmptyComponent={query.isLoading ? <LoadingView /> : settledView}
					onScroll={reportVisibleRows}
					onCommitLayoutEffect={reportVisibleRows}
					contentContainerStyle={CONTENT_STYLE}
					keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
					keyboardShouldPersistTaps="handled"
					{...props}
				/>
			</View>
		</View>
	);
}
