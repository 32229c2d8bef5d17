import { z } from 'zod';

import { ACTIVITIES, ENTRY_SOURCES, type EntryPhoto, WEATHER_SOURCES } from '@/types/entry';

export const ENTRY_KIND = 'entry';
/** Each manual tag is the boolean field `tag:<name>`. */
export const TAG_FIELD_PREFIX = 'tag:';
/** Each photo is the field `photo:<id>`; null once it is removed. */
export const PHOTO_FIELD_PREFIX = 'photo:';
/** Reads as absent. Unlike null, which means removed, it lets a place or weather be looked up again. */
export const INVALIDATED_VALUE = 'invalidated';

export const MIN_ENTRY_TIME = Date.UTC(1000, 0, 2);
export const MAX_ENTRY_TIME = Date.UTC(9999, 11, 30);

export const photoFieldSchema = z.object({
	position: z.number(),
	width: z.number(),
	height: z.number(),
	exif: z
		.object({
			takenAt: z.number(),
			utcOffset: z.number(),
			camera: z.string(),
			lat: z.number(),
			lng: z.number(),
		})
		.partial(),
});

/** Values that belong together share a field, so that a merge never mixes two devices' halves. */
export const FIELD_SCHEMAS = {
	date: z.object({
		createdAt: z.int().min(MIN_ENTRY_TIME).max(MAX_ENTRY_TIME),
		timeZone: z.string(),
	}),
	updatedAt: z.number(),
	deletedAt: z.number(),
	source: z.enum(ENTRY_SOURCES),
	starred: z.boolean(),
	coordinates: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
	place: z.object({ placeName: z.string(), placeId: z.string().nullable() }),
	weather: z.object({
		tempC: z.number().nullable(),
		weatherCode: z.string().nullable(),
		weatherSource: z.enum(WEATHER_SOURCES),
	}),
	steps: z.int().nonnegative(),
	activity: z.enum(ACTIVITIES),
	music: z.object({ musicTitle: z.string().nullable(), musicArtist: z.string().nullable() }),
};

/** Null removes a value. */
export type EntryFields = {
	readonly [Name in keyof typeof FIELD_SCHEMAS]?: z.infer<(typeof FIELD_SCHEMAS)[Name]> | null;
};

/** `tags` must have passed `normalizeTag`. */
export function toTagFields(tags: readonly string[], isAttached: boolean): Record<string, boolean> {
	return Object.fromEntries(tags.map((tag) => [TAG_FIELD_PREFIX + tag, isAttached]));
}

export function toPhotoFields(photos: readonly EntryPhoto[]): Record<string, unknown> {
	return Object.fromEntries(
		photos.map((photo) => [PHOTO_FIELD_PREFIX + photo.id, photoFieldSchema.parse(photo)]),
	);
}
