import type { PhotoExif } from '@/types/entry';
import { fromLocalDateTime } from '@common/time-zone';

const DATE_TIME_PATTERN = /^((?:1[89]|2\d)\d\d)\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const MAX_CAMERA_LENGTH = 100;

/** EXIF values by tag name, with coordinates in decimal degrees. */
export type ExifTags = Readonly<Record<string, unknown>>;

function readText(value: unknown): string {
	return typeof value === 'string' ? value.replaceAll('\0', '').trim() : '';
}

function readTakenTime(tags: ExifTags, timeZone: string): PhotoExif {
	const match = DATE_TIME_PATTERN.exec(readText(tags.DateTimeOriginal ?? tags.DateTimeDigitized));
	if (!match) return {};
	const localDateTime = `${match.slice(1, 4).join('-')}T${match[4]}`;
	const wallTime = Date.parse(`${localDateTime}Z`);
	if (Number.isNaN(wallTime)) return {};
	const offset = readText(tags.OffsetTimeOriginal);
	const takenAt = UTC_OFFSET_PATTERN.test(offset)
		? Date.parse(localDateTime + offset)
		: fromLocalDateTime(localDateTime, timeZone);
	return { takenAt, utcOffset: wallTime - takenAt };
}

/** iOS reports unsigned degrees and Android signed ones, both with a hemisphere. */
function readDegrees(value: unknown, hemisphere: unknown): number {
	if (typeof value !== 'number') return NaN;
	return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

function readCoordinates(tags: ExifTags): PhotoExif {
	const lat = readDegrees(tags.GPSLatitude, tags.GPSLatitudeRef);
	const lng = readDegrees(tags.GPSLongitude, tags.GPSLongitudeRef);
	// A camera without a fix, and Android's redaction, write 0,0.
	const isUsable = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
	return isUsable ? { lat, lng } : {};
}

/** Omits each value that is absent or unusable. A time without an offset is read in `timeZone`. */
export function toPhotoExif(tags: ExifTags, timeZone: string): PhotoExif {
	const camera = (readText(tags.Model) || readText(tags.Make)).slice(0, MAX_CAMERA_LENGTH);
	return {
		...readTakenTime(tags, timeZone),
		...(camera ? { camera } : {}),
		...readCoordinates(tags),
	};
}
