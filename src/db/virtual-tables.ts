// Outside schema/ because drizzle-kit cannot generate virtual tables; custom migrations create them.
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Contentless FTS5 index whose rowid is `entries.sortKey`. */
export const entrySearch = sqliteTable('entry_search', {
	rowid: integer().notNull(),
	tokens: text().notNull(),
});
