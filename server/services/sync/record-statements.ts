import { sumBy } from 'es-toolkit/math/sumBy';

import type { Queryable } from '../../db/pool';
import type { SyncState } from '../account/users';
import { getCursorCondition } from './cursor';
import { isDeletion } from './write-plan';
import type { StoredRecordInfo, WritePlan } from './write-plan';

// Each statement serves any number of pushes, from any accounts. Parameters are JSON because
// PostgreSQL plans a statement again for every execution if it can see the length of an array.

export interface RecordLookup {
	readonly userId: string;
	readonly cursorWriteId: string | null;
	readonly recordIds: readonly string[];
}

export interface RecordLookupResult {
	readonly isCursorValid: boolean | null;
	readonly records: (StoredRecordInfo & { id: string })[] | null;
}

// LIMIT keeps the lateral subquery one index lookup for each id.
const LOOK_UP_RECORDS_SQL = `
	SELECT ${getCursorCondition('"userId"', '"cursorWriteId"')} AS "isCursorValid", (
		SELECT json_agg(stored) FROM unnest("recordIds") AS requested (id), LATERAL (
			SELECT id, updated_at AS "updatedAt", byte_count AS "byteCount", photo_ids AS "photoIds"
			FROM records WHERE user_id = "userId" AND id = requested.id LIMIT 1
		) AS stored
	) AS records
	FROM ROWS FROM (json_to_recordset($1) AS ("userId" uuid, "cursorWriteId" uuid, "recordIds" uuid[]))
		WITH ORDINALITY
	ORDER BY ordinality`;

export async function lookUpRecords(
	database: Queryable,
	lookups: readonly RecordLookup[],
): Promise<RecordLookupResult[]> {
	const { rows } = await database.query<RecordLookupResult>({
		name: 'look-up-records',
		text: LOOK_UP_RECORDS_SQL,
		values: [JSON.stringify(lookups)],
	});
	return rows;
}

export interface PlannedPush {
	readonly userId: string;
	readonly writeId: string;
	/** The state that `plan` was computed from. */
	readonly state: SyncState;
	readonly plan: WritePlan;
}

function countPayloadBytes({ plan }: PlannedPush): number {
	return sumBy(plan.acceptedWrites, (write) => write.payloadByteCount);
}

/** The payloads form one binary parameter, which needs no escaping or parsing. */
function encodePushes(pushes: readonly PlannedPush[]): [string, string, Buffer] {
	const accounts = pushes.map(({ userId, writeId, state, plan }) => ({
		user_id: userId,
		write_id: writeId,
		expected_write_id: state.lastWriteId,
		expected_key_id: state.keyId,
		expected_bytes: state.usedBytes,
		written_at: plan.lastUpdatedAt,
		new_bytes: plan.usedBytes,
		added_count: plan.addedRecordCount,
	}));
	const payloads = Buffer.allocUnsafe(sumBy(pushes, countPayloadBytes));
	let offset = 0;
	const records = pushes.flatMap(({ writeId, plan }) =>
		plan.acceptedWrites.map(({ write, updatedAt, byteCount, payloadByteCount }) => {
			offset += payloads.write(write.payload, offset);
			return {
				write_id: writeId,
				id: write.id,
				updated_at: updatedAt,
				byte_count: byteCount,
				format_version: write.formatVersion,
				is_deleted: isDeletion(write),
				key_id: write.keyId,
				photo_ids: write.photoIds.length > 0 ? write.photoIds : null,
				tombstone: write.tombstone,
				payload_offset: offset - payloadByteCount,
				payload_length: payloadByteCount,
			};
		}),
	);
	return [JSON.stringify(accounts), JSON.stringify(records), payloads];
}

// SKIP LOCKED: a busy account neither delays the others nor deadlocks with another statement.
const APPLY_PUSHES_SQL = `
	WITH push AS MATERIALIZED (
		SELECT * FROM json_to_recordset($1) AS (user_id uuid, write_id uuid, expected_write_id uuid,
			expected_key_id text, expected_bytes bigint, written_at bigint, new_bytes bigint, added_count int),
		LATERAL (SELECT FROM users WHERE id = user_id FOR NO KEY UPDATE SKIP LOCKED) AS locked
	), accepted AS (
		UPDATE users SET last_write_id = write_id, last_updated_at = written_at, used_bytes = new_bytes,
			record_count = record_count + added_count
		FROM push WHERE id = user_id AND last_write_id = expected_write_id
			AND key_id IS NOT DISTINCT FROM expected_key_id AND used_bytes = expected_bytes
		RETURNING user_id, write_id, expected_write_id, written_at
	), logged AS (
		INSERT INTO write_log (user_id, write_id, superseded_at)
		SELECT user_id, expected_write_id, written_at FROM accepted
	), written AS (
		INSERT INTO records (user_id, id, updated_at, write_id, byte_count, format_version, is_deleted,
			key_id, photo_ids, tombstone, payload)
		SELECT user_id, id, updated_at, write_id, byte_count, format_version, is_deleted,
			key_id, photo_ids, convert_to(tombstone, 'UTF8'),
			substring($3::bytea FROM payload_offset + 1 FOR payload_length)
		FROM accepted JOIN json_to_recordset($2) AS record (write_id uuid, id uuid, updated_at bigint,
			byte_count int, format_version smallint, is_deleted boolean, key_id text, photo_ids uuid[],
			tombstone text, payload_offset int, payload_length int) USING (write_id)
		ON CONFLICT (user_id, id) DO UPDATE SET updated_at = excluded.updated_at,
			write_id = excluded.write_id, byte_count = excluded.byte_count,
			format_version = excluded.format_version, is_deleted = excluded.is_deleted,
			key_id = excluded.key_id, photo_ids = excluded.photo_ids,
			tombstone = excluded.tombstone, payload = excluded.payload
	)
	SELECT write_id AS "writeId" FROM accepted`;

/**
 * Writes each push atomically, under the lock on its user's row. A result is false, and nothing of
 * that push is written, if another transaction holds the lock or the account's state has changed.
 */
export async function applyPushes(
	database: Queryable,
	pushes: readonly PlannedPush[],
): Promise<boolean[]> {
	const { rows } = await database.query<{ writeId: string }>({
		name: 'apply-pushes',
		text: APPLY_PUSHES_SQL,
		values: encodePushes(pushes),
	});
	const acceptedIds = new Set(rows.map((row) => row.writeId));
	return pushes.map((push) => acceptedIds.has(push.writeId));
}
