import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { compileInsert, isAnyOf } from '@/db/expressions';
import { records } from '@/db/schema/records';
import { cachePreparedQuery } from '@/db/statements';
import type { Author, RecordState } from '@/types/record';
import { visitInSlices } from '@/utils/time-slice';

import { ENTRY_KIND } from '../entry/entry-fields';
import { projectEntries } from '../entry/projection';
import { writeRevisions } from '../entry/revisions';
import type { ChangeOrigin, Journal } from '../journal';
import { isDraft } from './record-state';

export type StoredRecord = typeof records.$inferSelect;

export interface RecordChange {
	readonly id: string;
	/** The row as loaded in the same `write` task. */
	readonly previous: StoredRecord | undefined;
	readonly state: RecordState;
	/** `state` as JSON, if the caller already has it. */
	readonly stateJson?: string;
	/** Set by a pull. Any other change keeps the base and marks the record pending. */
	readonly syncStatus?: Pick<StoredRecord, 'baseUpdatedAt' | 'isPending'>;
}

/** Returns the next state; returning `state` itself writes nothing. */
export type RecordUpdate = (state: RecordState, author: Author) => RecordState;

const upsertRecord = compileInsert(records, records.id, 'state');

const getRecordsQuery = cachePreparedQuery((orm) =>
	orm
		.select()
		.from(records)
		.where(isAnyOf(records.id, sql.placeholder('ids')))
		.prepare(),
);

export function getAuthor(journal: Journal): Author {
	return { writerId: journal.writerId, time: journal.getTime() };
}

export async function loadRecords(
	journal: Journal,
	ids: readonly string[],
): Promise<Map<string, StoredRecord>> {
	const rows = await getRecordsQuery(journal.database.orm).all({ ids: JSON.stringify(ids) });
	return new Map(rows.map((row) => [row.id, row]));
}

export async function loadRecord(journal: Journal, id: string): Promise<StoredRecord | undefined> {
	return (await loadRecords(journal, [id])).get(id);
}

/**
 * The only path by which a record's state is stored: it also updates the derived tables and emits
 * `recordsChanged`. Call it once in a transaction, with each id at most once.
 */
export async function writeRecords(
	journal: Journal,
	transaction: Transaction,
	changes: readonly RecordChange[],
	origin: ChangeOrigin = 'local',
): Promise<void> {
	if (changes.length === 0) return;
	await visitInSlices(changes, ({ id, previous, state, stateJson, syncStatus }) => {
		transaction.add(
			upsertRecord({
				id,
				kind: state.kind,
				state: stateJson ?? JSON.stringify(state),
				isDraft: isDraft(state),
				baseUpdatedAt: previous?.baseUpdatedAt ?? null,
				isPending: !isDraft(state),
				...syncStatus,
			}),
		);
	});
	const entryChanges = changes.filter(({ state }) => state.kind === ENTRY_KIND);
	for (const { id, previous, state } of entryChanges) {
		if (previous)
			writeRevisions(journal, transaction, {
				id,
				previousState: previous.state,
				state,
				origin,
			});
	}
	await projectEntries(journal, transaction, entryChanges);
	transaction.onCommit(() =>
		journal.events.emit('recordsChanged', {
			ids: changes.map(({ id }) => id),
			kinds: new Set(changes.map(({ state }) => state.kind)),
			origin,
		}),
	);
}

/** Applies `update` to each of `ids` that exists, all in one transaction. */
export function updateRecords(
	journal: Journal,
	ids: readonly string[],
	update: RecordUpdate,
): Promise<void> {
	return journal.database.write(async (transaction) => {
		const author = getAuthor(journal);
		const changes = [...(await loadRecords(journal, ids)).values()]
			.map((previous) => ({
				id: previous.id,
				previous,
				state: update(previous.state, author),
			}))
			.filter(({ previous, state }) => state !== previous.state);
		await writeRecords(journal, transaction, changes);
	});
}

/** Removes the draft `id`, or every draft. Drafts never synced, so they need no tombstone. */
export function removeDrafts(journal: Journal, transaction: Transaction, id?: string): void {
	const condition = id
		? sql`${records.isDraft} and ${eq(records.id, id)}`
		: sql`${records.isDraft}`;
	transaction.add(journal.database.orm.delete(records).where(condition));
}
