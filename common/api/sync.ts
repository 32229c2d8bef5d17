import { z } from 'zod';

import { errorDetailSchema } from './errors';
import {
	MAX_KNOWN_WRITE_IDS,
	MAX_LONG_POLL_SECONDS,
	MAX_PULL_ROWS,
	MAX_PUSH_RECORDS,
	MAX_RECORD_PHOTOS,
} from './limits';
import { keyIdSchema, timestampSchema, uuidSchema } from './primitives';

/** `<position>.<id of the account's latest write>`. Clients treat it as opaque. */
export const cursorSchema = z
	.string()
	.regex(
		/^\d{1,15}\.[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
		'Expected a cursor returned by GET /sync',
	);

const formatVersionSchema = z.int().min(1).max(32_767);

/** Stops at the first bad item: z.array would allocate an issue for each one in a 20 MB body. */
const photoIdsSchema = z.custom<string[]>(
	(list) =>
		Array.isArray(list) &&
		list.length <= MAX_RECORD_PHOTOS &&
		list.every((id) => uuidSchema.safeParse(id).success),
	`Expected at most ${MAX_RECORD_PHOTOS} lowercase UUIDs`,
);

/** One record (an entry, the preferences, a template) as a compare-and-swap on `baseUpdatedAt`. */
export const recordWriteSchema = z.object({
	id: uuidSchema,
	/** `updatedAt` of the row as last pulled, or null if the client has pulled none. */
	baseUpdatedAt: timestampSchema.nullable(),
	formatVersion: formatVersionSchema.default(1),
	/** Must equal the account's `keyId`. Null means plaintext. */
	keyId: keyIdSchema.nullable().default(null),
	/** Opaque, well-formed Unicode without NUL, such as JSON or base64. */
	payload: z.string(),
	/** Non-null for a deleted record: replaces `payload` after TRASH_RETENTION_MS. */
	tombstone: z.string().nullable().default(null),
	/** True if `payload` is itself a tombstone: the record's photos are removed at once. */
	isPurged: z.boolean().default(false),
	/** Every photo that the record references, also while it is in the trash. */
	photoIds: photoIdsSchema.default([]),
});
export type RecordWrite = z.infer<typeof recordWriteSchema>;

/** `POST /sync` → PushResponse. Errors: `unknown_cursor`. */
export const pushRequestSchema = z.object({
	cursor: cursorSchema.nullable().default(null),
	records: z
		.array(z.unknown())
		.min(1)
		.max(MAX_PUSH_RECORDS)
		.pipe(z.array(recordWriteSchema))
		.refine(
			(records) => new Set(records.map((record) => record.id)).size === records.length,
			'Expected distinct record ids',
		),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** Error codes: `stale_base`, `too_large`, `quota_exceeded`, `encryption_required`, `unknown_key`, `invalid_request`. */
export const writeResultSchema = z.object({
	id: uuidSchema,
	/** 200 with `updatedAt`, or the status of `error`. */
	status: z.int(),
	updatedAt: timestampSchema.optional(),
	error: errorDetailSchema.optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

export const pushResponseSchema = z.object({
	/** Random id shared by the accepted records, for `knownWriteIds`. Null if none was accepted. */
	writeId: uuidSchema.nullable(),
	/** In the order of the request's `records`. */
	results: z.array(writeResultSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** `PUT /entries/:id` → PutRecordResponse. A refused write answers with the status of its error. */
export const putRecordRequestSchema = recordWriteSchema
	.omit({ id: true })
	.extend({ cursor: cursorSchema.nullable().default(null) });

export const putRecordResponseSchema = z.object({
	updatedAt: timestampSchema,
	writeId: uuidSchema,
});

/** Query string of `GET /sync` → PullResponse. Errors: `unknown_cursor`. */
export const pullQuerySchema = z.object({
	since: z.preprocess((cursor) => cursor || undefined, cursorSchema.optional()),
	/** Holds an empty page until a record or the account's key changes, for at most this long. */
	timeoutSeconds: z.coerce.number().min(0).max(MAX_LONG_POLL_SECONDS).default(0),
	limit: z.coerce.number().int().min(1).max(MAX_PULL_ROWS).default(MAX_PULL_ROWS),
	/** Comma-separated `writeId`s of pushes whose payloads the client still holds. */
	knownWriteIds: z
		.string()
		.default('')
		.transform((list) => (list === '' ? [] : list.split(',')))
		.pipe(z.array(uuidSchema).max(MAX_KNOWN_WRITE_IDS)),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const recordRowSchema = z.object({
	id: uuidSchema,
	updatedAt: timestampSchema,
	writeId: z.string(),
	formatVersion: formatVersionSchema,
	keyId: z.string().nullable(),
	/** Null only if `writeId` is in `knownWriteIds`: the payload is the one sent in that push. */
	payload: z.string().nullable(),
});
export type RecordRow = z.infer<typeof recordRowSchema>;

export const pullResponseSchema = z.object({
	/** Ascending by `updatedAt`. */
	rows: z.array(recordRowSchema),
	cursor: cursorSchema,
	hasMore: z.boolean(),
	/** Number of records in the account, for the progress of a first pull. */
	recordCount: z.int(),
	/** The account's registered key, or null. */
	keyId: keyIdSchema.nullable(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
