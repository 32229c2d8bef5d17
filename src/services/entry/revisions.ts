import { and, count, desc, eq, notInArray, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { entryRevisions } from '@/db/schema/entries';
import { compileStatement, sqlBuilder } from '@/db/statements';
import type { RecordState, TextVersion } from '@/types/record';

import type { ChangeOrigin, Journal } from '../journal';
import { isPurged } from '../record/record-state';
import { requestCompaction } from '../trash/compaction';

export const MAX_REVISIONS_PER_ENTRY = 50;
export const MAX_REVISION_BYTES = 50_000_000;
const LARGE_REMOVAL_LENGTH = 200;

export type Revision = typeof entryRevisions.$inferSelect;

interface TextChange {
	readonly id: string;
	readonly previousState: RecordState;
	readonly state: RecordState;
	readonly origin: ChangeOrigin;
}

const isOfEntry = eq(entryRevisions.entryId, sql.placeholder('entryId'));
const insertRevision = compileStatement<typeof entryRevisions.$inferInsert>(
	sqlBuilder.insert(entryRevisions).values({
		entryId: sql.placeholder('entryId'),
		replacedAt: sql.placeholder('replacedAt'),
		reason: sql.placeholder('reason'),
		text: sql.placeholder('text'),
	}),
);
const newestRevisionIds = sqlBuilder
	.select({ id: entryRevisions.id })
	.from(entryRevisions)
	.where(isOfEntry)
	.orderBy(desc(entryRevisions.id))
	.limit(sql.placeholder('retainedCount'));
const trimRevisions = compileStatement<{ entryId: string; retainedCount: number }>(
	sqlBuilder
		.delete(entryRevisions)
		.where(and(isOfEntry, notInArray(entryRevisions.id, newestRevisionIds))),
);

/** Removes the oldest revisions of any entry while their total exceeds the parameter. */
const TRIM_TO_SIZE = {
	sql: `
		delete from entry_revisions where id <= (
			select (
				select id from (
					select id, sum(octet_length(text)) over (order by id) as running_total
					from entry_revisions)
				where running_total >= excess limit 1)
			from (select byte_count - ? as excess from revision_totals) where excess > 0)`,
	params: [MAX_REVISION_BYTES],
};

/** The length of the part of `before` that lies between its common prefix and suffix with `after`. */
function countRemovedCharacters(before: string, after: string): number {
	if (after.startsWith(before)) return 0;
	const sharedLimit = Math.min(before.length, after.length);
	let prefixLength = 0;
	while (prefixLength < sharedLimit && before[prefixLength] === after[prefixLength])
		prefixLength++;
	let suffixLength = 0;
	while (
		prefixLength + suffixLength < sharedLimit &&
		before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
	) {
		suffixLength++;
	}
	return before.length - prefixLength - suffixLength;
}

/** Autosaves of one editing session share a writer id; only those that remove much make a revision. */
function isContinuedBy(version: TextVersion, successor: TextVersion): boolean {
	if (successor.text === version.text) return true;
	if (successor.writerId !== version.writerId) return false;
	const removalThreshold = Math.min(LARGE_REMOVAL_LENGTH, version.text.length / 2);
	return countRemovedCharacters(version.text, successor.text) < removalThreshold;
}

/** Keeps each text that the change drops, or removes the history of a purged entry. */
export function writeRevisions(
	journal: Journal,
	transaction: Transaction,
	{ id: entryId, previousState, state, origin }: TextChange,
): void {
	if (isPurged(state)) {
		transaction.add(trimRevisions({ entryId, retainedCount: 0 }));
		if (!isPurged(previousState)) requestCompaction(journal, transaction);
		return;
	}

	const droppedTexts = previousState.texts
		.filter((version) => !state.texts.some((successor) => isContinuedBy(version, successor)))
		.map(({ text }) => text)
		.filter((text) => text.trim() !== '');
	if (droppedTexts.length === 0) return;

	const isResolution = state.texts.length < previousState.texts.length;
	const replacementReason = origin === 'sync' ? 'sync' : 'edit';
	const reason = isResolution ? 'conflict' : replacementReason;
	for (const text of new Set(droppedTexts)) {
		transaction.add(insertRevision({ entryId, replacedAt: journal.getTime(), reason, text }));
	}
	transaction.add(trimRevisions({ entryId, retainedCount: MAX_REVISIONS_PER_ENTRY }));
	transaction.add(TRIM_TO_SIZE);
}

/** The earlier texts of `entryId`, newest first. */
export function listRevisions(journal: Journal, entryId: string): Promise<Revision[]> {
	return journal.database.orm
		.select()
		.from(entryRevisions)
		.where(eq(entryRevisions.entryId, entryId))
		.orderBy(desc(entryRevisions.id))
		.all();
}

export async function countRevisions(journal: Journal, entryId: string): Promise<number> {
	const [row] = await journal.database.orm
		.select({ revisionCount: count() })
		.from(entryRevisions)
		.where(eq(entryRevisions.entryId, entryId));
	return row?.revisionCount ?? 0;
}
