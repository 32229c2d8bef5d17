import type { DraftStore } from './types';

const KEY_PREFIX = 'draft:';

export const draftStore: DraftStore | null = {
	writeDraft: (entryId, snapshotJson) => localStorage.setItem(KEY_PREFIX + entryId, snapshotJson),
	removeDraft: (entryId) => localStorage.removeItem(KEY_PREFIX + entryId),
	listDrafts: () =>
		Object.keys(localStorage)
			.filter((key) => key.startsWith(KEY_PREFIX))
			.flatMap((key) => localStorage.getItem(key) ?? []),
};
