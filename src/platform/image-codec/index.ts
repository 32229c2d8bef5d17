import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { fitImageSize } from '@/utils/image-size';

import type { ImageCodec, RenderedJpeg } from './types';

async function encodeImage(image: ImageRef, quality: number): Promise<RenderedJpeg> {
	const { uri, width, height } = await image
		.saveAsync({ format: SaveFormat.JPEG, compress: quality })
		.finally(() => image.release());
	const file = new File(uri);
	try {
		return { bytes: await file.bytes(), width, height };
	} finally {
		file.delete();
	}
}

// Bitmaps are released by hand: the garbage collector does not see their size.
export const imageCodec: ImageCodec = {
	async renderJpeg(uri, { maxEdge, quality }) {
		const context = ImageManipulator.manipulate(uri);
		try {
			const source = await context.renderAsync().catch(() => null);
			if (!source) return null;
			const size = fitImageSize(source, { width: maxEdge, height: maxEdge });
			source.release();
			return await encodeImage(await context.resize(size).renderAsync(), quality);
		} finally {
			context.release();
		}
	},
};
