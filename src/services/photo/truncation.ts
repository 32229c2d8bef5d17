// Decoders draw a truncated file with a grey remainder and report no error, so the container is
// checked here. Bytes after the image, such as a motion photo's video, are allowed.
import type { ImageFormat } from '@/utils/image-format';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const GIF_TRAILER = 0x3b;

type CompletenessCheck = (bytes: Uint8Array, view: DataView) => boolean;

function readChunkType(bytes: Uint8Array, offset: number): string {
	return String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
}

const isCompleteJpeg: CompletenessCheck = (bytes, view) => {
	// The header is skipped by segment, because an embedded thumbnail has an end marker of its own.
	let offset = 2;
	while (offset + 4 <= bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
		const isPadding =
			bytes[offset] !== JPEG_MARKER_PREFIX || bytes[offset + 1] === JPEG_MARKER_PREFIX;
		offset += isPadding ? 1 : 2 + view.getUint16(offset + 2);
	}
	let index = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
	while (index > offset && bytes[index - 1] !== JPEG_MARKER_PREFIX) {
		index = bytes.lastIndexOf(JPEG_END_OF_IMAGE, index - 1);
	}
	return index > offset;
};

const isCompletePng: CompletenessCheck = (bytes, view) => {
	for (let offset = 8; offset + 12 <= bytes.length; offset += 12 + view.getUint32(offset)) {
		if (readChunkType(bytes, offset) === 'IEND') return true;
	}
	return false;
};

const isCompleteHeic: CompletenessCheck = (bytes, view) => {
	const missingTypes = new Set(['meta', 'mdat']);
	let offset = 0;
	while (missingTypes.size > 0 && offset + 16 <= bytes.length) {
		missingTypes.delete(readChunkType(bytes, offset));
		// A box size of 0 means the rest of the file, and 1 that a 64-bit size follows the type.
		const size = view.getUint32(offset) || bytes.length - offset;
		offset += Math.max(8, size === 1 ? view.getUint32(offset + 12) : size);
	}
	return missingTypes.size === 0 && offset <= bytes.length;
};

const CHECKS: Readonly<Record<ImageFormat['extension'], CompletenessCheck>> = {
	jpg: isCompleteJpeg,
	png: isCompletePng,
	heic: isCompleteHeic,
	webp: (bytes, view) => view.getUint32(4, true) + 8 <= bytes.length,
	gif: (bytes) => bytes[bytes.lastIndexOf(GIF_TRAILER) - 1] === 0,
};

export function isTruncated(bytes: Uint8Array, { extension }: ImageFormat): boolean {
	return !CHECKS[extension](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
}
