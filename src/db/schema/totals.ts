import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The named places of each year's entries outside Trash, maintained by triggers. */
export const yearPlaces = sqliteTable(
	'year_places',
	{ year: integer().notNull(), placeName: text().notNull(), entryCount: integer().notNull() },
	(table) => [primaryKey({ columns: [table.year, table.placeName] })],
);

/** One row: the size of all texts in `entry_revisions`, maintained by triggers. */
export const revisionTotals = sqliteTable('revision_totals', {
	byteCount: integer().notNull(),
});
