import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The text that search snippets are cut from. */
export const entryPlainTexts = sqliteTable('entry_plain_texts', {
	sortKey: integer().primaryKey(),
	text: text().notNull(),
});

/** Manual tags and hashtags of the indexed entries outside Trash. */
export const entryTags = sqliteTable(
	'entry_tags',
	{ tag: text().notNull(), sortKey: integer().notNull() },
	(table) => [
		primaryKey({ columns: [table.tag, table.sortKey] }),
		index('entry_tags_entry').on(table.sortKey),
	],
);

/** Row counts of `entry_tags`, maintained by triggers. */
export const tagCounts = sqliteTable('tag_counts', {
	tag: text().primaryKey(),
	entryCount: integer().notNull(),
});
