import type { ExpandedTags } from 'exifreader';

import type { ImageSize } from '@/types/photo';
import { detectImageFormat } from '@/utils/image-format';

import type { ExifTags } from './exif';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, PhotoError } from './photo-error';
import { isTruncated } from './truncation';
import { readSimpleWebpSize } from './webp-size';

/** The EXIF orientations that include a quarter turn. */
const TRANSPOSED_ORIENTATIONS: readonly unknown[] = [5, 6, 7, 8];
const UNUSED_TAGS = {
	xmp: true,
	icc: true,
	iptc: true,
	makerNotes: true,
	mpf: true,
	thumbnail: true,
};

function readStoredSize({ file, pngFile, riff, gif }: ExpandedTags): ImageSize {
	const header = pngFile ?? gif ?? file;
	return {
		width: Number(header?.['Image Width']?.value ?? riff?.ImageWidth?.value),
		height: Number(header?.['Image Height']?.value ?? riff?.ImageHeight?.value),
	};
}

function readExifTags({ exif, gps }: ExpandedTags): ExifTags {
	return {
		DateTimeOriginal: exif?.DateTimeOriginal?.description,
		DateTimeDigitized: exif?.DateTimeDigitized?.description,
		OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
		Make: exif?.Make?.description,
		Model: exif?.Model?.description,
		GPSLatitude: gps?.Latitude,
		GPSLongitude: gps?.Longitude,
	};
}

async function loadTags(bytes: Uint8Array): Promise<ExpandedTags> {
	const { default: exifReader } = await import('exifreader');
	try {
		return exifReader.load(bytes, { expanded: true, excludeTags: UNUSED_TAGS });
	} catch {
		throw new PhotoError('damaged');
	}
}

/** Reads the upright size and the EXIF without decoding any pixel. Throws a `PhotoError`. */
export async function inspectPhoto(bytes: Uint8Array): Promise<ImageSize & { tags: ExifTags }> {
	if (bytes.length === 0) throw new PhotoError('empty');
	if (bytes.length > MAX_PHOTO_BYTES) throw new PhotoError('tooManyBytes');
	const format = detectImageFormat(bytes);
	if (!format) throw new PhotoError('unsupported');
	if (isTruncated(bytes, format)) throw new PhotoError('truncated');
	const tags = await loadTags(bytes);
	const { width, height } = readSimpleWebpSize(bytes) ?? readStoredSize(tags);
	if (!(width > 0 && height > 0)) throw new PhotoError('damaged');
	if (width * height > MAX_PHOTO_PIXELS) throw new PhotoError('tooManyPixels');
	const isTransposed = TRANSPOSED_ORIENTATIONS.includes(tags.exif?.Orientation?.value);
	const size = isTransposed ? { width: height, height: width } : { width, height };
	return { ...size, tags: readExifTags(tags) };
}
