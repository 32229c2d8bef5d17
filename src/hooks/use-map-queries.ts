import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import {
	getJournalBounds,
	listPins,
	listPlaces,
	listSelectedEntries,
	type MapSelection,
} from '@/services/map/pins';
import { useLayoutStore } from '@/stores/layout-store';
import type { Viewport } from '@/types/geography';

import { RECORDS_QUERY_KEY } from './query-keys';
import type { EntryListQuery } from './use-entry-lists';
import { useListWindow } from './use-list-window';
import { useOpenJournal } from './use-runtime';

/** A hidden tab stays mounted, and these queries read every located entry. */
function useIsMapActive(): boolean {
	return useLayoutStore(({ activeTabName }) => activeTabName === 'map');
}

export function useJournalBounds() {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'map', 'bounds'],
		queryFn: () => getJournalBounds(journal),
		enabled: useIsMapActive(),
	});
}

export function usePins(viewport: Viewport | null) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'map', 'pins', viewport],
		queryFn: viewport ? () => listPins(journal, viewport) : skipToken,
		enabled: useIsMapActive(),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
}

export function usePlaces() {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'map', 'places'],
		queryFn: () => listPlaces(journal),
		enabled: useIsMapActive(),
	});
}

export function useSelectedEntries(selection: MapSelection): EntryListQuery {
	const journal = useOpenJournal();
	return useListWindow(
		['map', selection],
		(page) => listSelectedEntries(journal, selection, page),
		{ isEnabled: useIsMapActive() },
	);
}
