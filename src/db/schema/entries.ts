import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Activity, EntrySource, PhotoExif, WeatherSource } from '@/types/entry';

/** One row for each entry record that is neither a draft nor purged. */
export const entries = sqliteTable(
	'entries',
	{
		/** Orders by local day, then time; also the FTS5 rowid. See services/entry/sort-key.ts. */
		sortKey: integer().primaryKey(),
		id: text().notNull().unique(),
		createdAt: integer().notNull(),
		timeZone: text().notNull(),
		localDay: text().notNull(),
		updatedAt: integer().notNull(),
		starred: integer({ mode: 'boolean' }).notNull(),
		deleted: integer({ mode: 'boolean' }).notNull(),
		deletedAt: integer(),
		hasConflict: integer({ mode: 'boolean' }).notNull(),
		source: text().$type<EntrySource>().notNull(),
		lat: real(),
		lng: real(),
		placeName: text(),
		placeId: text(),
		tempC: real(),
		weatherCode: text(),
		weatherSource: text().$type<WeatherSource>(),
		steps: integer(),
		activity: text().$type<Activity>(),
		musicTitle: text(),
		musicArtist: text(),
		photoCount: integer().notNull(),
		coverPhotoId: text(),
		/** Null until the indexer has filled it, `wordCount` and `tags`: this is the index queue. */
		preview: text(),
		wordCount: integer().notNull(),
		tags: text({ mode: 'json' }).$type<readonly string[]>().notNull(),
	},
	(table) => [
		index('entries_starred')
			.on(table.sortKey)
			.where(sql`starred`),
		index('entries_deleted')
			.on(table.deletedAt)
			.where(sql`deleted`),
		index('entries_trash')
			.on(table.sortKey)
			.where(sql`deleted`),
		index('entries_conflict')
			.on(table.sortKey)
			.where(sql`has_conflict`),
		index('entries_location')
			.on(table.lat, table.lng)
			.where(sql`lat is not null and not deleted`),
		index('entries_unindexed')
			.on(table.sortKey)
			.where(sql`preview is null and not deleted`),
	],
);

/** The photos of each row of `entries`, those in Trash included. */
export const photos = sqliteTable(
	'photos',
	{
		id: text().notNull(),
		entryId: text().notNull(),
		sortKey: integer().notNull(),
		position: integer().notNull(),
		width: integer().notNull(),
		height: integer().notNull(),
		exif: text({ mode: 'json' }).$type<PhotoExif>().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.sortKey, table.position] }),
		index('photos_id').on(table.id),
	],
);

/** Texts that an entry no longer holds. Kept on this device only. */
export const entryRevisions = sqliteTable(
	'entry_revisions',
	{
		id: integer().primaryKey(),
		entryId: text().notNull(),
		replacedAt: integer().notNull(),
		reason: text({ enum: ['edit', 'sync', 'conflict'] }).notNull(),
		text: text().notNull(),
	},
	(table) => [index('entry_revisions_entry').on(table.entryId)],
);

/** Totals of the entries outside Trash, maintained by triggers. */
export const daySummaries = sqliteTable('day_summaries', {
	localDay: text().primaryKey(),
	entryCount: integer().notNull(),
	wordCount: integer().notNull(),
	photoCount: integer().notNull(),
});
