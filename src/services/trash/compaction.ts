// `secure_delete` overwrites deleted rows, but a purged entry's words remain in three more locations:
// old WAL frames, the FTS5 segments (a delete only adds a tombstone), and now and then the unused
// part of a page from which a B-tree balance moved the row. Compaction clears them in this order.
import { sql } from 'drizzle-orm';
import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';

import type { Transaction } from '@/db/database';
import { createTimeSlicer } from '@/utils/time-slice';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import { type Journal, subscribeToEvent } from '../journal';

/** FTS5 pages written in one turn of the write queue. */
const MERGE_PAGE_COUNT = 64;
/** VACUUM cannot run in steps, so above this size it would delay saves for too long. */
const MAX_VACUUM_BYTES = 32_000_000;
const START_DELAY_MS = 1000;
const IS_COMPACTION_DUE = defineDeviceValue('is-compaction-due', z.boolean(), false);

const requestingTransactions = new WeakSet<Transaction>();

/** The request commits with the purge, so it survives a crash. */
export function requestCompaction(journal: Journal, transaction: Transaction): void {
	if (requestingTransactions.has(transaction)) return;
	requestingTransactions.add(transaction);
	writeDeviceValue(journal, transaction, IS_COMPACTION_DUE, true);
}

async function countChanges({ database }: Journal): Promise<number> {
	const [row] = await database.orm.values<[number]>(sql`select total_changes()`);
	return Number(row?.[0]);
}

/**
 * Merging a lone segment adds an FTS5 level each time, and at 2,000 levels the index is reported as
 * corrupt. With a second segment, FTS5 takes the path that bounds the level count.
 */
function addEmptySegment(transaction: Transaction): void {
	for (const statement of [
		`insert into entry_search(rowid, tokens) values (-1, 'x')`,
		'delete from entry_search where rowid = -1',
	])
		transaction.add({ sql: statement, params: [] });
}

/** Continues the merge of all segments into one, and returns whether work may remain. */
async function mergeSegments(journal: Journal): Promise<boolean> {
	const initialCount = await countChanges(journal);
	await journal.database.orm.run(
		sql.raw(
			`insert into entry_search(entry_search, rank) values ('merge', -${MERGE_PAGE_COUNT})`,
		),
	);
	// FTS5 documents fewer than two changes as "nothing to merge".
	return (await countChanges(journal)) - initialCount >= 2;
}

async function rewritePages({ database: { orm } }: Journal): Promise<void> {
	const [row] = await orm.values<[number]>(sql`
		select (page_count - freelist_count) * page_size
		from pragma_page_count, pragma_freelist_count, pragma_page_size`);
	if (Number(row?.[0]) <= MAX_VACUUM_BYTES) await orm.run(sql`vacuum`);
}

/** Returns whether another step is needed. */
async function runCompactionStep(journal: Journal, transaction: Transaction): Promise<boolean> {
	if (await mergeSegments(journal)) return true;
	await rewritePages(journal).finally(() => journal.database.truncateLog());
	writeDeviceValue(journal, transaction, IS_COMPACTION_DUE, false);
	return false;
}

/** Carries out a requested compaction in steps, between which saves and reads proceed. */
export async function compactDatabase(journal: Journal, signal?: AbortSignal): Promise<void> {
	if (!(await getDeviceValue(journal, IS_COMPACTION_DUE))) return;
	const { write } = journal.database;
	await write(() => journal.database.truncateLog());
	await write(addEmptySegment);
	const yieldIfBusy = createTimeSlicer();
	while (
		!signal?.aborted &&
		(await write((transaction) => runCompactionStep(journal, transaction)))
	)
		await yieldIfBusy();
}

/** Compacts at launch and after each purge, until the returned function is called. */
export function startCompaction(journal: Journal): () => void {
	const controller = new AbortController();
	const { signal } = controller;
	// After a failure the request stays, for the next purge or launch.
	const scheduleCompaction = debounce(
		() => void compactDatabase(journal, signal).catch(noop),
		START_DELAY_MS,
		{ signal },
	);
	scheduleCompaction();
	subscribeToEvent(journal, 'deviceValueChanged', signal, ({ key }) => {
		if (key === IS_COMPACTION_DUE.key) scheduleCompaction();
	});
	return () => controller.abort();
}
