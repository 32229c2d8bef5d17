import { and, desc, eq, notInArray, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { entryRevisions } from '@/db/schema/entries';
import { compileStatement, sqlBuilder } from '@/db/statements';
import type { RecordState, TextVersion } from '@/types/record';

import type { ChangeOrigin, Journal } from '../journal';
import { isPurged } from '../record/record-state';

export const MAX_REVISIONS_PER_ENTRY = 50;
const LARGE_REMOVAL_LENGTH = 200;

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
	if (isPurged(state)) return transaction.add(trimRevisions({ entryId, retainedCount: 0 }));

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
}
