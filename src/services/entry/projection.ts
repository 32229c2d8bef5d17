import { sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { compileInsert, isAnyOf } from '@/db/expressions';
import { entries, photos } from '@/db/schema/entries';
import { cachePreparedQuery, compileStatement, sqlBuilder } from '@/db/statements';
import type { EntryContent } from '@/types/entry';
import type { RecordState } from '@/types/record';
import { visitInSlices } from '@/utils/time-slice';

import type { Journal } from '../journal';
import { isDraft, isPurged } from '../record/record-state';
import { removeFromIndex } from '../search/indexer';
import { readEntryContent } from './read-entry';
import { allocateSortKeys } from './sort-key';

const insertEntry = compileInsert(entries);
const insertPhoto = compileInsert(photos);
const isChanged = isAnyOf(entries.id, sql.placeholder('ids'));
const deleteEntries = compileStatement<{ ids: string }>(
	sqlBuilder.delete(entries).where(isChanged),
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

function insertRows(
	transaction: Transaction,
	id: string,
	sortKey: number,
	content: EntryContent,
): void {
	transaction.add(
		insertEntry({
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
		}),
	);
	for (const [position, photo] of content.photos.entries()) {
		transaction.add(insertPhoto({ ...photo, entryId: id, sortKey, position }));
	}
}

/**
 * Replaces the rows of `entries` and `photos` for the changed records. No Markdown is parsed here:
 * the null `preview` queues each row for the indexer.
 */
export async function projectEntries(
	journal: Journal,
	transaction: Transaction,
	changes: readonly { readonly id: string; readonly state: RecordState }[],
): Promise<void> {
	if (changes.length === 0) return;
	const ids = JSON.stringify(changes.map(({ id }) => id));
	const previousRows = await getPositionsQuery(journal.database.orm).all({ ids });
	const contents = new Map<string, EntryContent>();
	await visitInSlices(changes, ({ id, state }) => {
		if (!isDraft(state) && !isPurged(state)) contents.set(id, readEntryContent(state));
	});

	if (previousRows.length > 0) transaction.add(deleteEntries({ ids }));
	const staleKeys: number[] = [];
	for (const { id, sortKey, createdAt, localDay } of previousRows) {
		const content = contents.get(id);
		const isKeyValid = content?.createdAt === createdAt && content.localDay === localDay;
		if (!isKeyValid || content.deleted) staleKeys.push(sortKey);
		if (!isKeyValid) continue;
		insertRows(transaction, id, sortKey, content);
		contents.delete(id);
	}

	const positions = [...contents].map(([id, content]) => ({
		id,
		content,
		createdAt: content.createdAt,
		localDay: content.localDay,
	}));
	await visitInSlices(await allocateSortKeys(journal, positions), ([{ id, content }, sortKey]) =>
		insertRows(transaction, id, sortKey, content),
	);
	removeFromIndex(transaction, staleKeys);
}
