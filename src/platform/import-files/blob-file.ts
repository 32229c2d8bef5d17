import type { PickedFile } from './types';

export function wrapBlob(name: string, blob: Blob): PickedFile {
	return {
		name,
		byteCount: blob.size,
		readRange: async (offset, length) =>
			new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
	};
}
