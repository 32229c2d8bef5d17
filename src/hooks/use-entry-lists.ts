import { useQuery } from '@tanstack/react-query';

import { listDaySummaries } from '@/services/entry/entry-list';
import { getSortKeyRange } from '@/services/entry/sort-key';
import { findEntries } from '@/services/search/search-entries';
import type { EntryFilter, EntryListItem } from '@/types/entry';

import { RECORDS_QUERY_KEY } from './query-keys';
import { type ListWindowQuery, useListWindow } from './use-list-window';
import { useOpenJournal } from './use-runtime';

export type EntryListQuery = ListWindowQuery<EntryListItem>;

/** The entries that match `filter` and `searchText`, newest first, opened at `startDay` if given. */
export function useEntryList(
	filter: EntryFilter,
	searchText = '',
	startDay?: string,
): EntryListQuery {
	const journal = useOpenJournal();
	return useListWindow(
		['entries', filter, searchText],
		(page) => findEntries(journal, searchText, filter, page),
		{ startKey: startDay ? getSortKeyRange({ toDay: startDay })[1] : undefined },
	);
}

export function useDaySummaries(fromDay: string, toDay: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'days', fromDay, toDay],
		queryFn: () => listDaySummaries(journal, fromDay, toDay),
	});
}
