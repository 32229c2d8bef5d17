import { useEntryPosts, useKnownPage, usePageRefresh } from '@/hooks/use-sharing';
import { canSync, useAccountStore } from '@/stores/account-store';
import type { Entry } from '@/types/entry';

import { createLazyComponent, loadSecondaryScreens } from '../ui/lazy-component';
import { usePublishSheet } from './use-publish-sheet';

const PAGE_LIST_LIFETIME_MS = 30_000;

const SharingCard = createLazyComponent(async () => (await loadSecondaryScreens()).SharingCard);

/** The statistics and links of an entry that is published or posted. */
export function EntrySharing({ entry }: { readonly entry: Entry }) {
	usePageRefresh({ enabled: useAccountStore(canSync), staleTime: PAGE_LIST_LIFETIME_MS });
	const page = useKnownPage(entry.id);
	const posts = useEntryPosts(entry.id);
	const { sheet, openSheet } = usePublishSheet(entry);
	return (
		<>
			{(page || posts.length > 0) && (
				<SharingCard entry={entry} page={page} posts={posts} onOpenPage={openSheet} />
			)}
			{sheet}
		</>
	);
}
