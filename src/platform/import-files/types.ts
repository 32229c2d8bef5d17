/** A chosen file, read by random access so that its size is bounded by storage only. */
export interface PickedFile {
	readonly name: string;
	readonly byteCount: number;
	/** Returns fewer than `length` bytes only at the end of the file. */
	readRange(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ImportFiles {
	/** Resolves to no files if the writer cancels. */
	pickFiles(): Promise<readonly PickedFile[]>;
	/** Removes the copies that the picker made, those of an earlier launch included. */
	removeCopies(): void;
	/** Null if the platform does not say. */
	getFreeByteCount(): Promise<number | null>;
}
