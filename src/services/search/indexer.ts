import { and, eq, isNull, not, sql } from 'drizzle-orm';
import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';

import type { Transaction } from '@/db/database';
import { isAnyOf } from '@/db/expressions';
import { compileInsert } from '@/db/insert';
import { entries } from '@/db/schema/entries';
import { IS_STATE_OF_RECORD, records, recordStates } from '@/db/schema/records';
import { entryPlainTexts, entryTags } from '@/db/schema/search';
import { compileStatement, sqlBuilder } from '@/db/statements';
import { entrySearch } from '@/db/virtual-tables';
import type { RecordState } from '@/types/record';
import { createTimeSlicer } from '@/utils/time-slice';
import { countWords } from '@common/word-count';

import { digestEntry, readEntryContent } from '../entry/read-entry';
import { type Journal, subscribeToEvent } from '../journal';
import { STARRED_TOKEN, toIndexTokens, toTagToken } from './tokenizer';

const FIRST_BATCH_SIZE = 16;
const MAX_BATCH_SIZE = 1024;
/** A batch holds the write queue, so it is sized to keep an autosave waiting no longer than this. */
const BATCH_DURATION_MS = 250;
const IDLE_DELAY_MS = 3000;

const insertPlainTexts = compileInsert<typeof entryPlainTexts.$inferSelect>(entryPlainTexts);
const insertTags = compileInsert<typeof entryTags.$inferSelect>(entryTags);
/** One statement, in rowid order: FTS5 writes a segment for each statement and each step back. */
const INSERT_TOKENS_SQL = `
	insert into entry_search (rowid, tokens) select cast(key as integer), value from json_each(?)`;
const updateDigest = compileStatement<{
	sortKey: number;
	preview: string;
	wordCount: number;
	tagsJson: string;
}>(
	sqlBuilder
		.update(entries)
		.set({
			preview: sql`${sql.placeholder('preview')}`,
			wordCount: sql`${sql.placeholder('wordCount')}`,
			tags: sql`${sql.placeholder('tagsJson')}`,
		})
		.where(eq(entries.sortKey, sql.placeholder('sortKey'))),
);

export function removeFromIndex(transaction: Transaction, sortKeys: readonly number[]): void {
	if (sortKeys.length === 0) return;
	transaction.add(sqlBuilder.delete(entryTags).where(isAnyOf(entryTags.sortKey, sortKeys)));
	transaction.add(
		sqlBuilder.delete(entryPlainTexts).where(isAnyOf(entryPlainTexts.sortKey, sortKeys)),
	);
	transaction.add(sqlBuilder.delete(entrySearch).where(isAnyOf(entrySearch.rowid, sortKeys)));
}

function createDocument(sortKey: number, state: RecordState) {
	const content = readEntryContent(state);
	const { plainText, preview, tags } = digestEntry(content);
	const { placeName, musicTitle, musicArtist } = content.context;
	const labels = [
		placeName,
		musicTitle,
		musicArtist,
		...content.manualTags.map((tag) => `#${tag}`),
	];
	const text = [plainText, ...labels].filter(Boolean).join('\n');
	const tokens = [
		toIndexTokens(text),
		...tags.map(toTagToken),
		content.starred ? STARRED_TOKEN : '',
	].join(' ');
	return { sortKey, text, tokens, preview, tags, wordCount: countWords(plainText) };
}

/** Indexes up to `batchSize` queued entries, and returns how many. */
async function indexBatch(
	journal: Journal,
	transaction: Transaction,
	batchSize: number,
): Promise<number> {
	transaction.skipDiskSync();
	const deadline = performance.now() + BATCH_DURATION_MS;
	const rows = await journal.database.orm
		.select({
			sortKey: entries.sortKey,
			state: recordStates.state,
			indexedKey: entryPlainTexts.sortKey,
		})
		.from(entries)
		.innerJoin(records, eq(records.id, entries.id))
		.innerJoin(recordStates, IS_STATE_OF_RECORD)
		.leftJoin(entryPlainTexts, eq(entryPlainTexts.sortKey, entries.sortKey))
		.where(and(isNull(entries.preview), not(entries.deleted)))
		.orderBy(entries.sortKey)
		.limit(batchSize);
	if (rows.length === 0) return 0;

	const yieldIfBusy = createTimeSlicer();
	const documents = [];
	for (const { sortKey, state } of rows) {
		documents.push(createDocument(sortKey, state));
		if (performance.now() > deadline) break;
		await yieldIfBusy();
	}

	removeFromIndex(
		transaction,
		rows.slice(0, documents.length).flatMap(({ indexedKey }) => indexedKey ?? []),
	);
	for (const { sortKey, preview, tags, wordCount } of documents) {
		transaction.add(
			updateDigest({ sortKey, preview, wordCount, tagsJson: JSON.stringify(tags) }),
		);
	}
	const tokensByKey = Object.fromEntries(
		documents.map(({ sortKey, tokens }) => [sortKey, tokens]),
	);
	transaction.add(
		...insertPlainTexts(documents),
		...insertTags(
			documents.flatMap(({ sortKey, tags }) => tags.map((tag) => ({ tag, sortKey }))),
		),
		{ sql: INSERT_TOKENS_SQL, params: [JSON.stringify(tokensByKey)] },
	);
	return documents.length;
}

/** Empties the index queue. Await it before reading search results, tags or word counts. */
export async function updateIndex(journal: Journal, signal?: AbortSignal): Promise<void> {
	let batchSize = FIRST_BATCH_SIZE;
	while (batchSize > 0 && !signal?.aborted) {
		const indexedCount = await journal.database.write((transaction) =>
			indexBatch(journal, transaction, batchSize),
		);
		batchSize = Math.min(MAX_BATCH_SIZE, indexedCount * 2);
	}
}

/** Updates the index and empties the WAL whenever writing pauses, until the returned function is called. */
export function startIdleIndexing(journal: Journal): () => void {
	const controller = new AbortController();
	const { signal } = controller;
	async function runIdleWork(): Promise<void> {
		await updateIndex(journal, signal);
		if (!signal.aborted) await journal.database.truncateLog();
	}
	// After a failure the rows stay queued; the next search retries them and shows the error.
	const scheduleUpdate = debounce(() => void runIdleWork().catch(noop), IDLE_DELAY_MS, {
		signal,
	});
	scheduleUpdate();
	subscribeToEvent(journal, 'recordsChanged', signal, scheduleUpdate);
	return () => controller.abort();
}
