import type { DraftStore } from './types';

const KEY_PREFIX = 'draft:';

export const draftStore: DraftStore | null = {
	writeDraft: (draftId, snapshotJson) => localStorage.setItem(KEY_PREFIX + draftId, snapshotJson),
	removeDraft: (draftId) => localStorage.removeItem(KEY_PREFIX + draftId),
	listDrafts: () =>
		Object.keys(localStorage)
			.filter((key) => key.startsWith(KEY_PREFIX))
			.map((key) => [key.slice(KEY_PREFIX.length), localStorage.getItem(key) ?? '']),
};
