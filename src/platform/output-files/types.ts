export interface OutputAddress {
	/** One temporary directory holds all the files of a job. */
	readonly directoryName: string;
	readonly fileName: string;
	readonly mimeType: string;
}

/** Resolves when `chunk` may be reused and the next one may be written. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Temporary files on disk that are on their way out of the app. */
export interface OutputFiles {
	/** Streams what `produce` writes into a new file, which is closed even if `produce` rejects. */
	writeFile<Result>(
		address: OutputAddress,
		produce: (write: WriteChunk) => Promise<Result>,
	): Promise<Result>;
	/** Opens the share sheet or starts a download. The receiver may read the file after it resolves. */
	deliverFile(address: OutputAddress): Promise<void>;
	listDirectoryNames(): Promise<string[]>;
	/** `directoryName` must exist. */
	deleteDirectory(directoryName: string): Promise<void>;
}
