import { eq, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Transaction } from '@/db/database';
import { isAnyOf } from '@/db/expressions';
import { compileInsert } from '@/db/insert';
import { IS_STATE_OF_RECORD, records, recordStates } from '@/db/schema/records';
import { encodeState } from '@/db/state-codec';
import { cachePreparedQuery } from '@/db/statements';
import type { Author, RecordState } from '@/types/record';
import { visitInSlices } from '@/utils/time-slice';

import { ENTRY_KIND } from '../entry/entry-fields';
import { projectEntries } from '../entry/projection';
import { writeRevisions } from '../entry/revisions';
import type { ChangeOrigin, Journal } from '../journal';
import { isDraft, wasEverDeleted } from './record-state';

export type StoredRecord = Awaited<ReturnType<typeof selectRecords>>[number];

type RecordInsert = Omit<typeof records.$inferSelect, 'key'> & { readonly stateJson: string };

export interface RecordChange {
	readonly id: string;
	/** The row as loaded in the same `write` task. */
	readonly previous: StoredRecord | undefined;
	readonly state: RecordState;
	/** `state` encoded, if the caller already has it. */
	readonly stateJson?: string;
	/** Set by a pull. Any other change keeps the base and marks the record pending. */
	readonly syncStatus?: Pick<StoredRecord, 'baseUpdatedAt' | 'isPending'>;
}

/** Returns the next state; returning `state` itself writes nothing. */
export type RecordUpdate = (state: RecordState, author: Author) => RecordState;

const upsertRecords = compileInsert<RecordInsert>(records, {
	conflictTarget: records.id,
	values: { key: sql`null` },
});
const upsertStates = compileInsert<RecordInsert>(recordStates, {
	conflictTarget: recordStates.recordKey,
	values: {
		recordKey: sql`(select key from records where id = ${sql.placeholder('id')})`,
		state: sql`${sql.placeholder('stateJson')}`,
	},
});

export function selectRecords(orm: SqliteRemoteDatabase) {
	const { id, kind, revision, baseUpdatedAt, isPending, isDraft } = records;
	return orm
		.select({
			id,
			kind,
			revision,
			baseUpdatedAt,
			isPending,
			isDraft,
			state: recordStates.state,
		})
		.from(records)
		.innerJoin(recordStates, IS_STATE_OF_RECORD);
}

const getRecordsQuery = cachePreparedQuery((orm) =>
	selectRecords(orm)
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
	const rows: RecordInsert[] = [];
	await visitInSlices(changes, ({ id, previous, state, stateJson, syncStatus }) => {
		rows.push({
			id,
			kind: state.kind,
			revision: (previous?.revision ?? 0) + 1,
			baseUpdatedAt: (syncStatus ?? previous)?.baseUpdatedAt ?? null,
			isPending: syncStatus?.isPending ?? !isDraft(state),
			isDraft: isDraft(state),
			wasDeleted: wasEverDeleted(state),
			stateJson: stateJson ?? encodeState(state),
		});
	});
	transaction.add(...upsertRecords(rows), ...upsertStates(rows));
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
	for (const { id, baseUpdatedAt, isPending, stateJson: json } of rows) {
		if (origin === 'autosave' && isPending)
			journal.events.emit('autosaveStaged', { id, baseUpdatedAt, json });
	}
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
