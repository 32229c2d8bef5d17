import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import { isAnyOf } from '@/db/expressions';
import { IS_STATE_OF_RECORD, records, recordStates } from '@/db/schema/records';
import { cachePreparedQuery } from '@/db/statements';
import { hasErrorCode, RequestError } from '@/errors/request-error';
import type { OutgoingRecord } from '@/types/record';
import { type PushResponse, pushResponseSchema } from '@common/api/sync';

import { encodeRecord } from './payload';
import { loadCheckpoint, type SyncSession } from './sync-session';

/** Characters of state JSON in a request of more than one record. */
const MAX_REQUEST_LENGTH = 1_500_000;
/** One batch is encoded while the server parses a second and stores a third. */
const SENDER_COUNT = 3;
/** Bounds the memory of `sentRevisions` and the `knownWriteIds` of the next pull. */
const MAX_UNCONFIRMED_WRITES = 30;

interface PendingRecord extends OutgoingRecord {
	readonly revision: number;
}

export interface PushOutcome {
	readonly acceptedCount: number;
	/** Records refused for an outdated base or key, which a pull brings up to date. */
	readonly outdatedCount: number;
}

const EMPTY_OUTCOME: PushOutcome = { acceptedCount: 0, outdatedCount: 0 };

function addOutcomes(left: PushOutcome, right: PushOutcome): PushOutcome {
	return {
		acceptedCount: left.acceptedCount + right.acceptedCount,
		outdatedCount: left.outdatedCount + right.outdatedCount,
	};
}

const getPendingQuery = cachePreparedQuery((orm) =>
	orm
		.select({
			id: records.id,
			baseUpdatedAt: records.baseUpdatedAt,
			revision: records.revision,
			json: sql<string>`${recordStates.state}`,
		})
		.from(records)
		.innerJoin(recordStates, IS_STATE_OF_RECORD)
		.where(sql`is_pending and ${isAnyOf(records.id, sql.placeholder('ids'))}`)
		.prepare(),
);

/** The bases and the cursor come from one snapshot, so the server can tell if it never issued them. */
function loadBatch(session: SyncSession, ids: readonly string[]) {
	const { database } = session.journal;
	return database.write(async () => {
		const [{ cursor, unreadableRows }, rows] = await Promise.all([
			loadCheckpoint(session),
			getPendingQuery(database.orm).all({ ids: JSON.stringify(ids) }),
		]);
		const batch = rows.filter(
			({ id, revision }) =>
				!unreadableRows[id] && session.rejections.get(id)?.revision !== revision,
		);
		return { cursor, batch };
	});
}

async function requestPush(
	{ api, cipher, signal, timeoutMs }: SyncSession,
	cursor: string | null,
	batch: readonly OutgoingRecord[],
): Promise<PushResponse> {
	const writes = await Promise.all(batch.map((record) => encodeRecord(cipher, record)));
	return api.requestJson(
		{ method: 'POST', path: '/sync', body: { cursor, records: writes }, timeoutMs, signal },
		pushResponseSchema,
	);
}

async function postRecords(
	session: SyncSession,
	cursor: string | null,
	batch: readonly PendingRecord[],
): Promise<PushOutcome> {
	const { sentRevisions, rejections } = session;
	const { writeId, results } = await requestPush(session, cursor, batch);
	if (results.length !== batch.length) throw new RequestError('invalid_response');
	if (writeId && sentRevisions.size < MAX_UNCONFIRMED_WRITES)
		sentRevisions.set(writeId, new Map(batch.map(({ id, revision }) => [id, revision])));

	const outcome = { ...EMPTY_OUTCOME };
	for (const [index, { id, revision }] of batch.entries()) {
		const detail = results[index]?.error;
		const error = detail && new RequestError(detail.code, detail);
		rejections.delete(id);
		if (!error) outcome.acceptedCount++;
		else if (hasErrorCode(error, 'stale_base', 'encryption_required', 'unknown_key'))
			outcome.outdatedCount++;
		else rejections.set(id, { revision, error });
	}
	return outcome;
}

function isCausedByRecord(error: unknown): error is RequestError {
	if (!(error instanceof RequestError)) return false;
	return error.code === 'too_large' || error.detail?.field?.startsWith('records.') === true;
}

/** Halves a batch that is too large or is refused whole, so that one record blocks no other. */
async function sendBatch(
	session: SyncSession,
	cursor: string | null,
	batch: readonly PendingRecord[],
): Promise<PushOutcome> {
	const [first] = batch;
	if (!first) return EMPTY_OUTCOME;
	try {
		if (batch.length === 1 || sumBy(batch, ({ json }) => json.length) <= MAX_REQUEST_LENGTH)
			return await postRecords(session, cursor, batch);
	} catch (error) {
		if (!isCausedByRecord(error)) throw error;
		if (batch.length === 1) {
			session.rejections.set(first.id, { revision: first.revision, error });
			return EMPTY_OUTCOME;
		}
	}
	const middleIndex = Math.ceil(batch.length / 2);
	return addOutcomes(
		await sendBatch(session, cursor, batch.slice(0, middleIndex)),
		await sendBatch(session, cursor, batch.slice(middleIndex)),
	);
}

/**
 * Sends an autosave while it commits, and returns whether the server accepted it. Call it inside the
 * save's `write` task. The commit may fail, so no revision is recorded: the pull merges this write.
 */
export async function pushStagedRecord(
	session: SyncSession,
	record: OutgoingRecord,
): Promise<boolean> {
	const { cursor, unreadableRows } = await loadCheckpoint(session);
	if (unreadableRows[record.id] || session.rejections.has(record.id)) return false;
	try {
		return (await requestPush(session, cursor, [record])).writeId !== null;
	} catch (error) {
		if (isCausedByRecord(error)) return false;
		throw error;
	}
}

interface PushOptions {
	readonly maxBatchCount?: number;
	readonly onBatchSent?: (acceptedCount: number) => void;
}

/** Sends `pendingIds`. It changes nothing in the database: only a pull marks a record synced. */
export async function pushChanges(
	session: SyncSession,
	pendingIds: readonly string[],
	{ maxBatchCount = MAX_UNCONFIRMED_WRITES, onBatchSent }: PushOptions,
): Promise<PushOutcome> {
	const queue = chunk(pendingIds, session.pushRecordCount);
	let outcome = EMPTY_OUTCOME;
	let batchCount = 0;

	async function sendBatches(): Promise<void> {
		while (batchCount < maxBatchCount) {
			const ids = queue.shift();
			if (!ids) return;
			batchCount++;
			const { cursor, batch } = await loadBatch(session, ids);
			const batchOutcome = await sendBatch(session, cursor, batch);
			outcome = addOutcomes(outcome, batchOutcome);
			// Refused records must not use up the limit, or those after them would never be sent.
			if (batchOutcome.acceptedCount + batchOutcome.outdatedCount === 0) batchCount--;
			onBatchSent?.(batchOutcome.acceptedCount);
		}
	}

	await Promise.all(queue.slice(0, SENDER_COUNT).map(sendBatches)).finally(() => queue.splice(0));
	return outcome;
}
