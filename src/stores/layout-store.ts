import { create } from 'zustand';

interface LayoutState {
	/** Hides the side rail and the list pane while the editor is in full screen. */
	readonly isFullScreen: boolean;
	/** The entry in the detail pane. */
	readonly openEntryId: string | null;
	/** The open entry, from the request for a new one until that one's draft is stored. */
	readonly replacedEntryId: string | null;
	readonly activeTabName: string;
	/** Counts uses of the Search shortcut, each of which focuses the field. */
	readonly searchShortcutCount: number;
}

export const useLayoutStore = create<LayoutState>(() => ({
	isFullScreen: false,
	openEntryId: null,
	replacedEntryId: null,
	activeTabName: 'index',
	searchShortcutCount: 0,
}));
