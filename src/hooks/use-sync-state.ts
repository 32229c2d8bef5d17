import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/errors/request-error';
import { REFUSED_PHOTO } from '@/services/encryption/photo-verification';
import { countPendingEntries, isRecordPending, listConflicts } from '@/services/sync/sync-counts';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-values';
import { SYNC_STATE_QUERY_KEY, useSyncStore } from '@/stores/sync-store';
import type { EntryListItem } from '@/types/entry';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useDeviceValue } from './use-device-value';
import { useOpenJournal } from './use-runtime';

const MAX_LISTED_CONFLICTS = 20;

/** The states that have a glyph. Null is `synced`, or `local` without an account or with sync off. */
export type VisibleSyncState = 'pending' | 'failed' | 'conflict' | null;

export function useEntrySyncState({
	id,
	hasConflict,
}: Pick<EntryListItem, 'id' | 'hasConflict'>): VisibleSyncState {
	const journal = useOpenJournal();
	const hasPendingRecords = useSyncStore(({ pendingCount }) => pendingCount > 0);
	const isRejected = useSyncStore(({ rejectedIds }) => rejectedIds.has(id));
	const { data: isPending } = useQuery({
		queryKey: [SYNC_STATE_QUERY_KEY, 'record', hasPendingRecords ? id : null],
		queryFn: () => isRecordPending(journal, id),
		enabled: hasPendingRecords,
		gcTime: 0,
	});
	if (hasConflict) return 'conflict';
	if (isRejected) return 'failed';
	return isPending ? 'pending' : null;
}

export function useConflicts(): readonly EntryListItem[] {
	const journal = useOpenJournal();
	const { data } = useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'conflicts'],
		queryFn: () => listConflicts(journal, MAX_LISTED_CONFLICTS),
	});
	return data ?? [];
}

export function usePendingEntryCount(): number | undefined {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [SYNC_STATE_QUERY_KEY, 'entry-count'],
		queryFn: () => countPendingEntries(journal),
		gcTime: 0,
	}).data;
}

export function useJournalSyncState(): VisibleSyncState {
	const conflicts = useConflicts();
	const [checkpoint] = useDeviceValue(SYNC_CHECKPOINT);
	const [refusedPhoto] = useDeviceValue(REFUSED_PHOTO);
	const hasPendingRecords = useSyncStore(({ pendingCount }) => pendingCount > 0);
	// Being offline is not a failure.
	const hasFailed = useSyncStore(
		({ error }) => error !== null && !hasErrorCode(error, 'unreachable'),
	);
	if (hasFailed || refusedPhoto || Object.keys(checkpoint?.unreadableRows ?? {}).length > 0)
		return 'failed';
	if (conflicts.length > 0) return 'conflict';
	return hasPendingRecords ? 'pending' : null;
}
