import { create } from 'zustand';

interface SyncState {
	/** Resolves when a sync that began after the call has ended or failed. Null unless `canSync`. */
	readonly syncNow: (() => Promise<void>) | null;
}

export const useSyncStore = create<SyncState>(() => ({ syncNow: null }));
