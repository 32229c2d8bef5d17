/** Synchronous storage for editor text that a page unload has no time to write to SQLite. */
export interface DraftStore {
	/** `snapshotJson` is a serialized `DraftSnapshot`. */
	writeDraft(draftId: string, snapshotJson: string): void;
	removeDraft(draftId: string): void;
	listDrafts(): (readonly [draftId: string, snapshotJson: string])[];
}
