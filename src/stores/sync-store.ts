import { create } from 'zustand';

import type { SyncStatus } from '@/services/sync/sync-loop';

interface SyncState extends SyncStatus {
	/** Resolves when a sync that began after the call has ended or failed. Null unless `canSync`. */
	readonly syncNow: (() => Promise<void>) | null;
	/** Records that await sync; 0 without an account or with sync off. */
	readonly pendingCount: number;
}

export const useSyncStore = create<SyncState>(() => ({
	syncNow: null,
	pendingCount: 0,
	error: null,
	rejectedIds: new Set(),
	progress: null,
}));

/** The first part of the key of every query that reads `isPending`. */
export const SYNC_STATE_QUERY_KEY = 'sync-state';
