import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { UploadState } from '@/types/photo';

function defineFlag() {
	return integer({ mode: 'boolean' }).notNull().default(false);
}

/**
 * What this device holds of each photo, and its transfer queues. It never syncs. Triggers on
 * `photos` add the rows and maintain `isReferenced`.
 */
export const photoStates = sqliteTable(
	'photo_states',
	{
		id: text().primaryKey(),
		isReferenced: defineFlag(),
		/** The `writerId` of the launch that stored the photo, until an entry references it. */
		reservedBy: text(),
		/** The entry that last ceased to reference the photo. */
		lastEntryId: text(),
		/** Unix milliseconds at which an unreferenced photo is removed. */
		expiresAt: integer(),
		/** 0 if this device lacks the original. */
		originalByteCount: integer().notNull().default(0),
		hasDisplay: defineFlag(),
		hasThumbnail: defineFlag(),
		remoteKey: text(),
		isOriginalUploaded: defineFlag(),
		uploadState: text().$type<UploadState>().notNull().default('uploaded'),
		/** Counts requests to upload, so that one made during an attempt is not lost. */
		uploadRevision: integer().notNull().default(0),
		uploadFailureCount: integer().notNull().default(0),
		/** The last failure, in the writer's words. */
		uploadError: text(),
		/** Unix milliseconds of the next automatic attempt; null if there is none. */
		uploadAt: integer(),
		downloadFailureCount: integer().notNull().default(0),
		downloadAt: integer().notNull().default(0),
	},
	(table) => [
		index('photo_states_unreferenced')
			.on(table.reservedBy)
			.where(sql`not is_referenced`),
		index('photo_states_upload')
			.on(table.uploadAt)
			.where(sql`upload_at is not null`),
		index('photo_states_failed')
			.on(table.id)
			.where(sql`upload_state = 'failed'`),
		index('photo_states_missing_thumbnail')
			.on(table.downloadAt)
			.where(sql`original_byte_count = 0 and not has_thumbnail`),
		index('photo_states_missing_display')
			.on(table.downloadAt)
			.where(sql`original_byte_count = 0 and not has_display`),
	],
);
