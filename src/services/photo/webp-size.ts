import type { ImageSize } from '@/types/photo';

const HEADER_BYTES = 30;
const DIMENSION_MASK = 0x3fff;

/** Reads the size of a WebP file without an extended header, which exifreader does not report. */
export function readSimpleWebpSize(bytes: Uint8Array): ImageSize | null {
	if (bytes.length < HEADER_BYTES) return null;
	const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
	const signature = String.fromCharCode(...bytes.subarray(8, 16));
	if (signature === 'WEBPVP8 ') {
		const bits = view.getUint32(26, true);
		return { width: bits & DIMENSION_MASK, height: (bits >> 16) & DIMENSION_MASK };
	}
	if (signature !== 'WEBPVP8L') return null;
	const bits = view.getUint32(21, true);
	return { width: (bits & DIMENSION_MASK) + 1, height: ((bits >> 14) & DIMENSION_MASK) + 1 };
}
