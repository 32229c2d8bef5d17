import { z } from 'zod';

import { FONT_FAMILIES, MAX_FONT_SIZE, MIN_FONT_SIZE } from '../typography';
import { timestampSchema, uuidSchema } from './primitives';

export const MAX_PAGE_TEXT_LENGTH = 100_000;
export const MAX_PAGE_PHOTOS = 100;
/** The JPEG bytes of one page. As base64 they fit in MAX_PUBLISH_BYTES beside the longest text. */
export const MAX_PAGE_PHOTO_BYTES = 12 * 1024 * 1024;
export const MAX_PUBLISH_BYTES = 20 * 1024 * 1024;
export const MAX_POST_URL_LENGTH = 2000;
export const MAX_REGISTERED_POSTS = 20;
export const STATS_REFRESH_INTERVAL_MS = 6 * 60 * 60_000;

/** A Date holds 8.64e15 ms, less a time zone's offset. */
const MAX_DATE_MS = 8e15;

function isLanguageTag(languageTag: string): boolean {
	try {
		return Intl.getCanonicalLocales(languageTag).length === 1;
	} catch {
		return false;
	}
}

/** Everything that a page shows. Unknown keys, such as coordinates, are dropped. */
export const snapshotSchema = z.object({
	text: z.string().max(MAX_PAGE_TEXT_LENGTH),
	createdAt: z.int().min(-MAX_DATE_MS).max(MAX_DATE_MS),
	timeZone: z.string().max(100),
	placeName: z.string().max(1000).nullable().default(null),
	weather: z
		.object({
			tempC: z.number().nullable(),
			weatherCode: z.string().max(1000).nullable(),
			weatherSource: z.string().max(100).nullable(),
		})
		.nullable()
		.default(null),
	fontFamily: z.enum(FONT_FAMILIES).default('serif'),
	fontSize: z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).default(16),
	locale: z
		.object({
			languageTag: z.string().max(100).refine(isLanguageTag, 'Expected a BCP 47 tag'),
			usesFahrenheit: z.boolean(),
			uses24HourClock: z.boolean().optional(),
		})
		.default({ languageTag: 'en', usesFahrenheit: false }),
});

const photoEdgeSchema = z.int().min(1).max(10_000);
const pagePhotoSchema = z.object({
	id: uuidSchema,
	width: photoEdgeSchema,
	height: photoEdgeSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema> & {
	readonly photos: readonly z.infer<typeof pagePhotoSchema>[];
};

/** `POST /entries/:id/publish` → Publication. Repeating it replaces the page and keeps the slug. */
export const publishRequestSchema = snapshotSchema.extend({
	photos: z
		.array(pagePhotoSchema.extend({ jpegBase64: z.string() }))
		.max(MAX_PAGE_PHOTOS)
		.default([]),
	/** Opaque to the server. A client compares it to tell whether the entry has changed since. */
	fingerprint: uuidSchema.nullable().default(null),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const publicationSchema = z.object({
	entryId: uuidSchema,
	slug: z.string(),
	url: z.url({ protocol: /^https?$/ }),
	fingerprint: z.string().nullable(),
	hasPlace: z.boolean(),
	hasWeather: z.boolean(),
	publishedAt: timestampSchema,
	views: z.int(),
});
export type Publication = z.infer<typeof publicationSchema>;

/** `GET /publications`, newest first. */
export const publicationsResponseSchema = z.object({ publications: z.array(publicationSchema) });

/** Path parameters of `PUT` and `DELETE /entries/:id/posts/:postId`. */
export const postParamsSchema = z.object({ id: uuidSchema, postId: uuidSchema });

export const registerPostRequestSchema = z.object({
	url: z
		.url({ protocol: /^https$/ })
		.max(MAX_POST_URL_LENGTH)
		.regex(/^[!-~]+$/, 'Expected printable ASCII'),
});

/** Null is unknown, which differs from 0. */
const countSchema = z.int().nullable();

export const postStatsSchema = z.object({
	id: uuidSchema,
	url: z.string(),
	likes: countSchema,
	shares: countSchema,
	/** When the network last answered. */
	refreshedAt: timestampSchema.nullable(),
});
export type PostStats = z.infer<typeof postStatsSchema>;

/** `GET /entries/:id/stats`. `likes` and `shares` add up the posts whose counts are known. */
export const statsResponseSchema = z.object({
	views: countSchema,
	likes: countSchema,
	shares: countSchema,
	posts: z.array(postStatsSchema),
});
export type StatsResponse = z.infer<typeof statsResponseSchema>;
