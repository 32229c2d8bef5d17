import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordState } from '@/types/record';

/** The source of truth for everything that syncs. The entry tables are derived from it. */
export const records = sqliteTable(
	'records',
	{
		id: text().primaryKey(),
		kind: text().notNull(),
		/** The server's `updatedAt` of the last version merged into `state`. */
		baseUpdatedAt: integer(),
		isPending: integer({ mode: 'boolean' }).notNull(),
		isDraft: integer({ mode: 'boolean' }).notNull(),
		state: text({ mode: 'json' }).$type<RecordState>().notNull(),
	},
	(table) => [
		index('records_pending')
			.on(table.id)
			.where(sql`is_pending`),
		index('records_draft')
			.on(table.id)
			.where(sql`is_draft`),
		index('records_kind').on(table.kind),
	],
);

/** JSON values that belong to this device and never sync. */
export const deviceValues = sqliteTable('device_values', {
	key: text().primaryKey(),
	value: text().notNull(),
});
