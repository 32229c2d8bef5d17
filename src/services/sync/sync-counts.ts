import { count, eq, sql } from 'drizzle-orm';

import { entries } from '@/db/schema/entries';
import { records } from '@/db/schema/records';

import type { Journal } from '../journal';

/** Entries with changes that the server lacks, those in Trash included. */
export async function countPendingEntries({ database }: Journal): Promise<number> {
	const [row] = await database.orm
		.select({ entryCount: count() })
		.from(records)
		.crossJoin(entries)
		.where(sql`is_pending and ${eq(entries.id, records.id)}`);
	return row?.entryCount ?? 0;
}

export async function countStoredEntries({ database }: Journal): Promise<number> {
	const [row] = await database.orm.select({ entryCount: count() }).from(entries);
	return row?.entryCount ?? 0;
}
