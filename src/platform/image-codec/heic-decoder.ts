import libheif, { type RgbaImage } from 'libheif-js/wasm-bundle.js';
import pLimit from 'p-limit';

// A decoder frees its previous file when it reads the next, so one is shared and used serially.
const decoder = new libheif.HeifDecoder();
const enqueue = pLimit(1);

/** Returns the upright pixels of the primary image, or null if `bytes` cannot be decoded. */
export function decodeHeic(bytes: Uint8Array): Promise<RgbaImage | null> {
	return enqueue(async () => {
		const images = decoder.decode(bytes);
		try {
			const image = images.find((candidate) => candidate.is_primary());
			if (!image) return null;
			const [width, height] = [image.get_width(), image.get_height()];
			const target = { data: new Uint8ClampedArray(width * height * 4), width, height };
			return await new Promise<RgbaImage | null>((resolve) => image.display(target, resolve));
		} finally {
			for (const image of images) image.free();
		}
	});
}
