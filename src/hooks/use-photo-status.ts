import { useQuery } from '@tanstack/react-query';

import { countPhotos } from '@/services/photo/photo-counts';
import { summarizeFailedUploads } from '@/services/photo/upload-queue';
import { canSync, useAccountStore } from '@/stores/account-store';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useOpenJournal } from './use-runtime';

/** runtime/photos.ts also refetches these queries as transfers progress. */
export const PHOTO_STATUS_QUERY_KEY = [RECORDS_QUERY_KEY, 'photo-status'];

/** The failed uploads among `photoIds`, or all of them. Null if there is none or sync is off. */
export function useFailedUploads(photoIds?: readonly string[]) {
	const journal = useOpenJournal();
	const isSyncing = useAccountStore(canSync);
	const { data } = useQuery({
		queryKey: [...PHOTO_STATUS_QUERY_KEY, 'failed', photoIds],
		queryFn: () => summarizeFailedUploads(journal, photoIds),
		enabled: isSyncing && photoIds?.length !== 0,
	});
	return isSyncing && data?.failedCount ? data : null;
}

export function usePhotoCounts() {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [...PHOTO_STATUS_QUERY_KEY, 'counts'],
		queryFn: () => countPhotos(journal),
	}).data;
}
