// Bundled by scripts/build-image-worker.ts.
import { expose, transfer } from 'comlink';

import { detectImageFormat, FORMAT_HEADER_BYTES } from '@/utils/image-format';
import { fitImageSize } from '@/utils/image-size';

import type { ImageCodec } from './types';

async function decodeImage(blob: Blob): Promise<ImageBitmap | null> {
	try {
		return await createImageBitmap(blob);
	} catch {
		// Only Safari decodes HEIC itself.
		const header = new Uint8Array(await blob.slice(0, FORMAT_HEADER_BYTES).arrayBuffer());
		if (detectImageFormat(header)?.extension !== 'heic') return null;
		const { decodeHeic } = await import('./heic-decoder');
		const image = await decodeHeic(new Uint8Array(await blob.arrayBuffer()));
		return image && createImageBitmap(new ImageData(image.data, image.width, image.height));
	}
}

const codec: ImageCodec = {
	async renderJpeg(uri, { maxEdge, quality }) {
		const bitmap = await decodeImage(await (await fetch(uri)).blob());
		if (!bitmap) return null;
		const { width, height } = fitImageSize(bitmap, { width: maxEdge, height: maxEdge });
		const canvas = new OffscreenCanvas(width, height);
		const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
		if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
		context.fillStyle = 'white';
		context.fillRect(0, 0, width, height);
		context.imageSmoothingQuality = 'high';
		context.drawImage(bitmap, 0, 0, width, height);
		bitmap.close();
		const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
		const buffer = await jpeg.arrayBuffer();
		return transfer({ bytes: new Uint8Array(buffer), width, height }, [buffer]);
	},
};

expose(codec);
