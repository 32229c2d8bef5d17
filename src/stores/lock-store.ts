import { create } from 'zustand';

import type { JournalLock, LockState } from '@/services/lock/journal-lock';

interface LockStoreState extends LockState {
	readonly lock: JournalLock | null;
	readonly isAppHidden: boolean;
}

/** Locked until the runtime has read the settings. */
export const useLockStore = create<LockStoreState>(() => ({
	isLocked: true,
	settings: null,
	lock: null,
	isAppHidden: false,
}));
