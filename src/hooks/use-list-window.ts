import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
	findNextAnchor,
	type ListWindow,
	loadListWindow,
	type PageLoader,
	type SortedItem,
	type WindowPosition,
} from '@/services/entry/list-window';

import { RECORDS_QUERY_KEY } from './query-keys';

export interface ListWindowQuery<Item> {
	/** The items in memory. */
	readonly data: readonly Item[] | undefined;
	/** While another list loads, this is still the previous one; `listId` tells them apart. */
	readonly window: (ListWindow<Item> & { readonly listId: string }) | undefined;
	readonly startKey: number;
	readonly error: Error | null;
	readonly isLoading: boolean;
	readonly refetch: () => void;
	/** Reports the visible slots, around which the window is kept. */
	readonly setVisibleRange: (firstIndex: number, lastIndex: number) => void;
}

interface ListWindowOptions {
	/** The list opens at the newest item with this sort key or a lower one. */
	readonly startKey?: number;
	readonly isEnabled?: boolean;
}

/** A list of any length with a bounded part in memory. `listKey` identifies what `loadPage` lists. */
export function useListWindow<Item extends SortedItem>(
	listKey: readonly unknown[],
	loadPage: PageLoader<Item>,
	{ startKey = Infinity, isEnabled = true }: ListWindowOptions = {},
): ListWindowQuery<Item> {
	const listId = hashKey([...listKey, startKey]);
	const initialPosition = { listId, anchorKey: startKey, previousSlots: [] };
	const [position, setPosition] = useState<WindowPosition<Item> & { listId: string }>(
		initialPosition,
	);
	if (position.listId !== listId) setPosition(initialPosition);

	const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'list', position.listId, position.anchorKey],
		queryFn: async () => ({ ...(await loadListWindow(loadPage, position)), listId }),
		enabled: isEnabled,
		placeholderData: keepPreviousData,
		// It would compare every slot by index.
		structuralSharing: false,
		gcTime: 0,
	});
	return {
		data: data?.items,
		window: data,
		startKey,
		error,
		isLoading: isPending || isPlaceholderData,
		refetch: () => void refetch(),
		setVisibleRange(firstIndex, lastIndex) {
			if (!data || isPlaceholderData) return;
			const anchorKey = findNextAnchor(data, firstIndex, lastIndex);
			if (anchorKey !== null && anchorKey !== position.anchorKey)
				setPosition({ listId, anchorKey, previousSlots: data.slots });
		},
	};
}
