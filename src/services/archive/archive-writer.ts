import type { Checkpoint } from './checkpoint';
import { loadZipLibrary } from './zip-library';

export type ByteSink = (chunk: Uint8Array<ArrayBuffer>) => Promise<void>;

export interface ArchiveWriter {
	addText(path: string, text: string): Promise<unknown>;
	/** Stores `bytes` without compression. */
	addBinary(path: string, bytes: Uint8Array): Promise<unknown>;
	close(): Promise<unknown>;
}

/** Streams a zip to `write`. It becomes ZIP64 past 4 GB or 65,535 files. */
export async function createArchiveWriter(
	write: ByteSink,
	passCheckpoint: Checkpoint,
): Promise<ArchiveWriter> {
	const { Uint8ArrayReader, ZipWriter } = await loadZipLibrary();
	const zipWriter = new ZipWriter(
		new WritableStream<Uint8Array<ArrayBuffer>>({
			async write(chunk) {
				await passCheckpoint();
				await write(chunk);
			},
		}),
	);
	return {
		addText: (path, text) =>
			zipWriter.add(path, new Uint8ArrayReader(new TextEncoder().encode(text))),
		addBinary: (path, bytes) => zipWriter.add(path, new Uint8ArrayReader(bytes), { level: 0 }),
		close: () => zipWriter.close(),
	};
}
