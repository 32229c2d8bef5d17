import type { Locator } from '@playwright/test';
import sharp from 'sharp';

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

/** Names the red quarter of a `createTestImage` image as it is stored, ignoring its EXIF. */
export async function findRedCorner(bytes: Uint8Array): Promise<string> {
	const redValues = await sharp(bytes)
		.resize(2, 2, { fit: 'fill' })
		.extractChannel('red')
		.raw()
		.toBuffer();
	return CORNERS.filter((_corner, index) => (redValues[index] ?? 0) > 150).join();
}

/** As `findRedCorner`, for what the browser draws. */
export async function findDrawnRedCorner(image: Locator): Promise<string> {
	return findRedCorner(await image.screenshot());
}
