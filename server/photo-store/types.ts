import type { Readable } from 'node:stream';

/** Immutable files by key. The server generates every key and writes it once. */
export interface PhotoStore {
	/** Resolves when the file is durable. If `chunks` throws, rejects with that error and keeps no file. */
	writeFile(storageKey: string, chunks: AsyncIterable<Buffer>): Promise<void>;
	/** Resolves to undefined if there is no such file. */
	openFile(storageKey: string): Promise<Readable | undefined>;
	hasFile(storageKey: string): Promise<boolean>;
	/** Succeeds if there is no such file. */
	removeFile(storageKey: string): Promise<void>;
}
