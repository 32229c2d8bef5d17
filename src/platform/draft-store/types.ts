/** Synchronous storage for editor text that a page unload has no time to write to SQLite. */
export interface DraftStore {
	/** `snapshotJson` is a serialized `DraftSnapshot`. */
	writeDraft(entryId: string, snapshotJson: string): void;
	removeDraft(entryId: string): void;
	listDrafts(): string[];
}
