import type { PickedPhoto } from './types';

/** Wraps a browser file that was chosen, pasted or dropped. */
export function toPickedPhoto(file: File): PickedPhoto {
	return {
		name: file.name,
		byteCount: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
	};
}
