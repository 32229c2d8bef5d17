import { create } from 'zustand';

import type { NotificationAccess } from '@/platform/notifications/types';

interface ReminderStoreState {
	/** The permission that the last scheduling found, or that it failed. */
	readonly status: NotificationAccess | 'failed' | null;
	readonly refreshSchedule: (() => Promise<void>) | null;
	/** A tapped notification whose editor has not opened yet, as while the journal is locked. */
	readonly pendingTap: { readonly prompt: string | undefined } | null;
}

export const useReminderStore = create<ReminderStoreState>(() => ({
	status: null,
	refreshSchedule: null,
	pendingTap: null,
}));
