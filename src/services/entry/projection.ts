import { eq, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit/array/partition';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Transaction } from '@/db/database';
import { isAnyOf } from '@/db/expressions';
import { compileInsert } from '@/db/insert';
import { entries, photos } from '@/db/schema/entries';
import { cachePreparedQuery, compileStatement, sqlBuilder } from '@/db/statements';
import type { EntryContent } from '@/types/entry';
import type { RecordState } from '@/types/record';
import { visitInSlices } from '@/utils/time-slice';

import type { Journal } from '../journal';
import { isDeleted, isDraft, isPurged } from '../record/record-state';
import { removeFromIndex } from '../search/indexer';
import { readEntryContent, readTextContent } from './read-entry';
import { allocateSortKeys } from './sort-key';

interface EntryChange {
	readonly id: string;
	readonly previous: { readonly state: RecordState } | undefined;
	readonly state: RecordState;
}

interface KeyedEntry {
	readonly id: string;
	readonly sortKey: number;
	readonly content: EntryContent;
}

const insertEntries = compileInsert<typeof entries.$inferSelect>(entries);
const insertPhotos = compileInsert<typeof photos.$inferSelect>(photos);
const isChanged = isAnyOf(entries.id, sql.placeholder('ids'));
const deleteEntries = compileStatement<{ ids: string }>(
	sqlBuilder.delete(entries).where(isChanged),
);
const updateTextColumns = compileStatement<{
	id: string;
	updatedAt: number | null;
	hasConflict: number;
}>(
	sqlBuilder
		.update(entries)
		.set({
			updatedAt: sql`coalesce(${sql.placeholder('updatedAt')}, ${entries.createdAt})`,
			hasConflict: sql`${sql.placeholder('hasConflict')}`,
			preview: null,
		})
		.where(eq(entries.id, sql.placeholder('id'))),
);
const getPositionsQuery = cachePreparedQuery((orm) =>
	orm
		.select({
			id: entries.id,
			sortKey: entries.sortKey,
			createdAt: entries.createdAt,
			localDay: entries.localDay,
		})
		.from(entries)
		.where(isChanged)
		.prepare(),
);

function toEntryRow({ id, sortKey, content }: KeyedEntry): typeof entries.$inferSelect {
	return {
		sortKey,
		id,
		createdAt: content.createdAt,
		timeZone: content.timeZone,
		localDay: content.localDay,
		updatedAt: content.updatedAt,
		starred: content.starred,
		deleted: content.deleted,
		deletedAt: content.deletedAt,
		hasConflict: content.hasConflict,
		source: content.source,
		photoCount: content.photos.length,
		coverPhotoId: content.photos[0]?.id ?? null,
		preview: null,
		wordCount: 0,
		tags: [],
		...content.context,
	};
}

function toPhotoRows({ id, sortKey, content }: KeyedEntry): (typeof photos.$inferSelect)[] {
	return content.photos.map((photo, position) => ({ ...photo, entryId: id, sortKey, position }));
}

function isListed(state: RecordState): boolean {
	return !isDraft(state) && !isDeleted(state);
}

/** True if the entry was and is on the Timeline, and only its text and `updatedAt` changed. */
function isTextEdit({ previous, state }: EntryChange): boolean {
	if (!previous || !isListed(previous.state) || !isListed(state)) return false;
	return isEqual({ ...previous.state.fields, updatedAt: state.fields.updatedAt }, state.fields);
}

async function replaceRows(
	journal: Journal,
	transaction: Transaction,
	changes: readonly EntryChange[],
): Promise<void> {
	const ids = JSON.stringify(changes.flatMap(({ id, previous }) => (previous ? id : [])));
	const previousRows = await getPositionsQuery(journal.database.orm).all({ ids });
	const contents = new Map<string, EntryContent>();
	await visitInSlices(changes, ({ id, state }) => {
		if (!isDraft(state) && !isPurged(state)) contents.set(id, readEntryContent(state));
	});

	if (previousRows.length > 0) transaction.add(deleteEntries({ ids }));
	const keyedEntries: KeyedEntry[] = [];
	const staleKeys: number[] = [];
	for (const { id, sortKey, createdAt, localDay } of previousRows) {
		const content = contents.get(id);
		const isKeyValid = content?.createdAt === createdAt && content.localDay === localDay;
		if (!isKeyValid || content.deleted) staleKeys.push(sortKey);
		if (!isKeyValid) continue;
		keyedEntries.push({ id, sortKey, content });
		contents.delete(id);
	}

	const positions = [...contents].map(([id, content]) => ({
		id,
		content,
		createdAt: content.createdAt,
		localDay: content.localDay,
	}));
	for (const [{ id, content }, sortKey] of await allocateSortKeys(journal, positions))
		keyedEntries.push({ id, sortKey, content });
	transaction.add(
		...insertEntries(keyedEntries.map(toEntryRow)),
		...insertPhotos(keyedEntries.flatMap(toPhotoRows)),
	);
	removeFromIndex(transaction, staleKeys);
}

/**
 * Brings the rows of `entries` and `photos` up to date with the changed records. No Markdown is
 * parsed here: the null `preview` queues each row for the indexer.
 */
export async function projectEntries(
	journal: Journal,
	transaction: Transaction,
	changes: readonly EntryChange[],
): Promise<void> {
	const [textEdits, otherChanges] = partition(changes, isTextEdit);
	for (const { id, state } of textEdits) {
		const { updatedAt, hasConflict } = readTextContent(state);
		transaction.add(updateTextColumns({ id, updatedAt, hasConflict: Number(hasConflict) }));
	}
	if (otherChanges.length > 0) await replaceRows(journal, transaction, otherChanges);
}
