import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';

import { listDaySummaries, PAGE_SIZE } from '@/services/entry/entry-list';
import { findEntries, SEARCH_PAGE_SIZE } from '@/services/search/search-entries';
import type { EntryFilter, EntryListItem } from '@/types/entry';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useOpenJournal } from './use-runtime';

export type EntryListQuery = ReturnType<typeof useEntryList>;

function flattenPages({ pages }: InfiniteData<EntryListItem[]>): EntryListItem[] {
	return pages.flat();
}

/** The entries that match `filter` and `searchText`, newest first, a page at a time. */
export function useEntryList(filter: EntryFilter, searchText = '') {
	const journal = useOpenJournal();
	const limit = searchText ? SEARCH_PAGE_SIZE : PAGE_SIZE;
	return useInfiniteQuery({
		queryKey: [RECORDS_QUERY_KEY, 'list', filter, searchText],
		queryFn: ({ pageParam }) =>
			findEntries(journal, searchText, filter, { before: pageParam, limit }),
		initialPageParam: Infinity,
		getNextPageParam: (page) => (page.length === limit ? page.at(-1)?.sortKey : undefined),
		select: flattenPages,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
}

export function useDaySummaries(fromDay: string, toDay: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'days', fromDay, toDay],
		queryFn: () => listDaySummaries(journal, fromDay, toDay),
	});
}
