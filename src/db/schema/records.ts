import { eq, sql } from 'drizzle-orm';
import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordState } from '@/types/record';

import { decodeState, encodeState } from '../state-codec';

const stateJson = customType<{ data: RecordState; driverData: string }>({
	dataType: () => 'text',
	toDriver: encodeState,
	fromDriver: decodeState,
});

/**
 * Everything that syncs. The rows are narrow, so that marking a journal synced rewrites none of its
 * text.
 */
export const records = sqliteTable(
	'records',
	{
		key: integer().primaryKey(),
		id: text().notNull().unique(),
		kind: text().notNull(),
		/** Counts the writes of the state on this device. */
		revision: integer().notNull(),
		/** The server's `updatedAt` of the last version merged into the state. */
		baseUpdatedAt: integer(),
		isPending: integer({ mode: 'boolean' }).notNull(),
		isDraft: integer({ mode: 'boolean' }).notNull(),
		/** True once any device has deleted the record, even if it has been revived since. */
		wasDeleted: integer({ mode: 'boolean' }).notNull(),
	},
	(table) => [
		index('records_pending')
			.on(table.key)
			.where(sql`is_pending`),
		index('records_draft')
			.on(table.id)
			.where(sql`is_draft`),
		index('records_kind').on(table.kind),
	],
);

/** The source of truth for each row of `records`. The entry tables are derived from it. */
export const recordStates = sqliteTable('record_states', {
	recordKey: integer().primaryKey(),
	state: stateJson().notNull(),
});

/** The condition that joins `records` and `recordStates`. */
export const IS_STATE_OF_RECORD = eq(recordStates.recordKey, records.key);

/** JSON values that belong to this device and never sync. */
export const deviceValues = sqliteTable('device_values', {
	key: text().primaryKey(),
	value: text().notNull(),
});
