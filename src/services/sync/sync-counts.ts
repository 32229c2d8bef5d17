import { count, desc, eq, sql } from 'drizzle-orm';

import { entries } from '@/db/schema/entries';
import { records } from '@/db/schema/records';
import { cachePreparedQuery } from '@/db/statements';
import type { EntryListItem } from '@/types/entry';

import { selectListItems } from '../entry/entry-list';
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

export async function countPendingRecords({ database }: Journal): Promise<number> {
	const [row] = await database.orm
		.select({ recordCount: count() })
		.from(records)
		.where(sql`is_pending`);
	return row?.recordCount ?? 0;
}

const getPendingIdsQuery = cachePreparedQuery((orm) =>
	orm
		.select({ id: records.id })
		.from(records)
		.where(sql`is_pending`)
		.orderBy(records.key)
		.prepare(),
);

/** In storage order, so that a push reads each database page once. */
export async function listPendingIds({ database }: Journal): Promise<string[]> {
	return (await getPendingIdsQuery(database.orm).all()).map(({ id }) => id);
}

export async function isRecordPending({ database }: Journal, id: string): Promise<boolean> {
	const [row] = await database.orm
		.select({ isPending: records.isPending })
		.from(records)
		.where(eq(records.id, id));
	return row?.isPending ?? false;
}

/** The newest entries outside Trash that hold more than one text. */
export function listConflicts(journal: Journal, limit: number): Promise<EntryListItem[]> {
	return selectListItems(
		journal,
		sql`has_conflict and not deleted`,
		[desc(entries.sortKey)],
		limit,
	);
}
