import { useQuery } from '@tanstack/react-query';

import { refreshKnownPages } from '@/services/publishing/known-pages';
import { KNOWN_PAGES, type KnownPage, type SocialPost } from '@/services/publishing/sharing-values';
import { fetchEntryStats, listEntryPosts } from '@/services/publishing/social-posts';
import { apiClient, canSync, useAccountStore } from '@/stores/account-store';
import type { Entry } from '@/types/entry';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useDeviceValue } from './use-device-value';
import { useOpenJournal } from './use-runtime';

export const SHARING_QUERY_KEY = 'sharing';

export function useKnownPage(entryId: string): KnownPage | undefined {
	const [pages] = useDeviceValue(KNOWN_PAGES);
	return pages?.find((page) => page.entryId === entryId);
}

/** Updates `KNOWN_PAGES` from the server, where another device may have changed the list. */
export function usePageRefresh(options: { readonly enabled: boolean; readonly staleTime: number }) {
	const journal = useOpenJournal();
	return useQuery({
		...options,
		queryKey: [SHARING_QUERY_KEY, 'pages'],
		queryFn: () => refreshKnownPages(journal, apiClient).then(() => null),
	});
}

export function useEntryPosts(entryId: string): readonly SocialPost[] {
	const journal = useOpenJournal();
	const { data = [] } = useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'posts', entryId],
		queryFn: () => listEntryPosts(journal, entryId),
	});
	return data;
}

/** `linkIds` names the entry's page and posts, so that a change to them fetches again. */
export function useEntryStats(
	{ id: entryId, deleted }: Entry,
	linkIds: readonly (string | undefined)[],
) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [SHARING_QUERY_KEY, 'stats', entryId, linkIds],
		queryFn: () => fetchEntryStats(journal, apiClient, entryId),
		enabled: useAccountStore(canSync) && !deleted,
		staleTime: 0,
		// The sharing task refetches on every platform.
		refetchOnWindowFocus: false,
	});
}
