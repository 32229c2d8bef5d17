import { create } from 'zustand';

import type { PhotoExif } from '@/types/entry';

/** What an entry's editor shows about the photos that are being added to it. */
export interface PhotoAddition {
	readonly isEditorOpen: boolean;
	readonly pendingCount: number;
	/** A line for each refused file. */
	readonly failures: readonly string[];
	/** Offered as the entry's date and place. */
	readonly suggestion: PhotoExif | null;
}

const NO_ADDITION: PhotoAddition = {
	isEditorOpen: false,
	pendingCount: 0,
	failures: [],
	suggestion: null,
};

/** By entry id. An addition outlives its editor, which the lock or Back can unmount. */
const useAdditionStore = create<Readonly<Record<string, PhotoAddition>>>(() => ({}));

export function getPhotoAddition(entryId: string): PhotoAddition {
	return useAdditionStore.getState()[entryId] ?? NO_ADDITION;
}

export function usePhotoAddition(entryId: string): PhotoAddition {
	return useAdditionStore((additions) => additions[entryId] ?? NO_ADDITION);
}

export function updatePhotoAddition(entryId: string, values: Partial<PhotoAddition>): void {
	useAdditionStore.setState({ [entryId]: { ...getPhotoAddition(entryId), ...values } });
}
