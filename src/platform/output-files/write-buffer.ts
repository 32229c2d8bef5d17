import type { WriteChunk } from './types';

/** Regroups chunks of any size into blocks of `blockSize` bytes, in one reused buffer. */
export function createWriteBuffer(
	blockSize: number,
	writeBlock: (block: Uint8Array<ArrayBuffer>) => Promise<void>,
): { readonly writeChunk: WriteChunk; readonly flushBuffer: () => Promise<void> } {
	const buffer = new Uint8Array(blockSize);
	let bufferedLength = 0;
	const flushBuffer = async () => {
		await writeBlock(buffer.subarray(0, bufferedLength));
		bufferedLength = 0;
	};
	const writeChunk: WriteChunk = async (chunk) => {
		for (let offset = 0; offset < chunk.length;) {
			const slice = chunk.subarray(offset, offset + blockSize - bufferedLength);
			buffer.set(slice, bufferedLength);
			bufferedLength += slice.length;
			offset += slice.length;
			if (bufferedLength === blockSize) await flushBuffer();
		}
	};
	return { writeChunk, flushBuffer };
}
