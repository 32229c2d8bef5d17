import sharp, { type Exif } from 'sharp';

import type { PickedPhoto } from '@/platform/photo-picker/types';
import type { Journal } from '@/services/journal';
import {
	createPhotoLibrary,
	type PhotoDependencies,
	type PhotoLibrary,
} from '@/services/photo/photo-library';
import type { ImageBytes } from '@/types/photo';

import { createNodePhotoFiles, nodeImageCodec, type NodePhotoFiles } from './photo-adapters';

export interface TestPhotoLibrary extends PhotoLibrary {
	readonly files: NodePhotoFiles;
}

/** Taken in Lisbon on 14 June 2025 at 18:30 +01:00. */
export const LISBON_EXIF: Exif = {
	IFD0: { Make: 'Fujifilm', Model: 'X100V' },
	IFD2: { DateTimeOriginal: '2025:06:14 18:30:00', OffsetTimeOriginal: '+01:00' },
	IFD3: {
		GPSLatitudeRef: 'N',
		GPSLatitude: '38/1 43/1 30/1',
		GPSLongitudeRef: 'W',
		GPSLongitude: '9/1 9/1 0/1',
	},
};

interface TestImageOptions {
	readonly width?: number;
	readonly height?: number;
	readonly format?: 'jpeg' | 'png' | 'webp' | 'gif';
	readonly orientation?: number;
	readonly exif?: Exif;
}

/** The product's photo services on sharp and a temporary directory. Sync is off by default. */
export function createTestPhotoLibrary(
	journal: Journal,
	getRemote: PhotoDependencies['getRemote'] = async () => null,
	files = createNodePhotoFiles(),
): TestPhotoLibrary {
	return { ...createPhotoLibrary({ journal, files, codec: nodeImageCodec, getRemote }), files };
}

/** Encodes a blue image whose top left quarter, as stored, is red. */
export async function createTestImage({
	width = 120,
	height = 80,
	format = 'jpeg',
	orientation,
	exif,
}: TestImageOptions = {}): Promise<ImageBytes> {
	const [right, bottom] = [Math.floor(width / 2), Math.floor(height / 2)];
	const image = sharp({
		create: { width: width - right, height: height - bottom, channels: 3, background: 'red' },
	}).extend({ right, bottom, background: 'blue' });
	if (exif) image.withExif(exif);
	if (orientation) image.withMetadata({ orientation });
	return new Uint8Array(await image.toFormat(format).toBuffer());
}

export function createPickedPhoto(bytes: ImageBytes, name = 'photo.jpg'): PickedPhoto {
	return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
