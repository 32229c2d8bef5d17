import { sumBy } from 'es-toolkit/math/sumBy';

import type { Queryable } from '../../db/pool';
import { SYNC_STATE_COLUMNS } from '../account/users';
import type { SyncState } from '../account/users';
import { getCursorCondition } from './cursor';
import { hasPhotoChanges, isDeletion } from './write-plan';
import type { WritePlan } from './write-plan';

export interface PushOrigin {
	readonly sessionId: string;
	readonly cursorWriteId: string | null;
}

export interface PlannedPush {
	readonly userId: string;
	readonly writeId: string;
	/** Absent for the server's own purge. */
	readonly origin?: PushOrigin;
	/** The state that `plan` was computed from. */
	readonly state: SyncState;
	readonly plan: WritePlan;
}

/** The account as of a push's commit. */
export interface PushReceipt extends SyncState {
	readonly recordCount: number;
	readonly sessionIds: readonly string[];
}

export function countPayloadBytes({ plan }: PlannedPush): number {
	return sumBy(plan.acceptedWrites, (write) => write.payloadByteCount);
}

/**
 * The payloads form one binary parameter, which needs no escaping or parsing. The rest is JSON,
 * because PostgreSQL plans a statement again for every execution if it can see an array's length.
 */
function encodePushes(pushes: readonly PlannedPush[]): [string, string, Buffer] {
	const accounts = pushes.map(({ userId, writeId, origin, state, plan }) => ({
		account_id: userId,
		push_id: writeId,
		session_id: origin?.sessionId,
		cursor_write_id: origin?.cursorWriteId,
		expected_write_id: state.lastWriteId,
		expected_key_id: state.keyId,
		expected_bytes: state.usedBytes,
		releases_photos: hasPhotoChanges(plan),
		written_at: plan.lastUpdatedAt,
		added_count: plan.addedRecordCount,
	}));
	const payloads = Buffer.allocUnsafe(sumBy(pushes, countPayloadBytes));
	let offset = 0;
	const records = pushes.flatMap(({ plan }, pushIndex) =>
		plan.acceptedWrites.map(({ write, updatedAt, byteCount, payloadByteCount }) => {
			offset += payloads.write(write.payload, offset);
			return {
				ordinality: pushIndex + 1,
				id: write.id,
				base: write.baseUpdatedAt ?? undefined,
				updated_at: updatedAt,
				byte_count: byteCount,
				format_version: write.formatVersion,
				is_deleted: isDeletion(write),
				key_id: write.keyId ?? undefined,
				photo_ids: write.photoIds.length > 0 ? write.photoIds : undefined,
				tombstone: write.tombstone ?? undefined,
				payload_offset: offset - payloadByteCount,
				payload_length: payloadByteCount,
			};
		}),
	);
	return [JSON.stringify(accounts), JSON.stringify(records), payloads];
}

// SKIP LOCKED: a busy account neither delays the others nor deadlocks with another statement.
// The rows that `checked` reads are current if the account's latest write is still the expected one.
const APPLY_PUSHES_SQL = `
	WITH push AS MATERIALIZED (
		SELECT * FROM ROWS FROM (json_to_recordset($1) AS (account_id uuid, push_id uuid, session_id uuid,
			cursor_write_id uuid, expected_write_id uuid, expected_key_id text, expected_bytes bigint,
			releases_photos boolean, written_at bigint, added_count int)) WITH ORDINALITY,
		LATERAL (SELECT FROM users WHERE id = account_id FOR NO KEY UPDATE SKIP LOCKED) AS locked,
		LATERAL (SELECT coalesce(array_agg(id), '{}') AS session_ids FROM sessions WHERE user_id = account_id) AS active
		WHERE (session_id IS NULL OR session_id = ANY (session_ids))
			AND ${getCursorCondition('account_id', 'cursor_write_id')}
	), record AS MATERIALIZED (
		SELECT * FROM json_to_recordset($2) AS (ordinality bigint, id uuid, base bigint,
			updated_at bigint, byte_count int, format_version smallint, is_deleted boolean, key_id text,
			photo_ids uuid[], tombstone text, payload_offset int, payload_length int)
	), checked AS (
		SELECT ordinality, sum(record.byte_count - coalesce(stored.byte_count, 0)) AS added_bytes
		FROM push JOIN record USING (ordinality) LEFT JOIN LATERAL (
			SELECT * FROM records WHERE user_id = account_id AND id = record.id LIMIT 1
		) AS stored ON true
		GROUP BY ordinality
		HAVING every(stored.updated_at IS NOT DISTINCT FROM base AND (releases_photos
			OR coalesce(stored.photo_ids, '{}') <@ coalesce(record.photo_ids, '{}')))
	), accepted AS (
		UPDATE users SET last_write_id = push_id, last_updated_at = written_at,
			used_bytes = used_bytes + added_bytes, record_count = record_count + added_count
		FROM push JOIN checked USING (ordinality)
		WHERE id = account_id AND last_write_id = expected_write_id
			AND key_id IS NOT DISTINCT FROM expected_key_id AND used_bytes = expected_bytes
		RETURNING push.*, users.*
	), logged AS (
		INSERT INTO write_log (user_id, write_id, superseded_at)
		SELECT account_id, expected_write_id, written_at FROM accepted
	), written AS (
		INSERT INTO records (user_id, id, updated_at, write_id, byte_count, format_version, is_deleted,
			key_id, photo_ids, tombstone, payload)
		SELECT account_id, record.id, updated_at, push_id, byte_count, format_version, is_deleted,
			record.key_id, photo_ids, convert_to(tombstone, 'UTF8'),
			substring($3::bytea FROM payload_offset + 1 FOR payload_length)
		FROM accepted JOIN record USING (ordinality)
		ON CONFLICT (user_id, id) DO UPDATE SET updated_at = excluded.updated_at,
			write_id = excluded.write_id, byte_count = excluded.byte_count,
			format_version = excluded.format_version, is_deleted = excluded.is_deleted,
			key_id = excluded.key_id, photo_ids = excluded.photo_ids,
			tombstone = excluded.tombstone, payload = excluded.payload
	)
	SELECT ${SYNC_STATE_COLUMNS}, record_count AS "recordCount", session_ids AS "sessionIds"
	FROM accepted AS users`;

/**
 * Writes each push, from any accounts, atomically and under the lock on its user's row. A result is
 * undefined, and nothing of that push is written, if another transaction holds the lock, if its
 * session or cursor is unknown, or if the account or a record differs from what its plan assumed.
 */
export async function applyPushes(
	database: Queryable,
	pushes: readonly PlannedPush[],
): Promise<(PushReceipt | undefined)[]> {
	const { rows } = await database.query<PushReceipt>({
		name: 'apply-pushes',
		text: APPLY_PUSHES_SQL,
		values: encodePushes(pushes),
	});
	const receipts = new Map(rows.map((receipt) => [receipt.lastWriteId, receipt]));
	return pushes.map((push) => receipts.get(push.writeId));
}

/** For a plan computed under the account's lock, which `client` still holds. */
export async function applyLockedPush(client: Queryable, push: PlannedPush): Promise<PushReceipt> {
	// `origin` was checked under the same lock.
	const [receipt] = await applyPushes(client, [{ ...push, origin: undefined }]);
	if (!receipt) throw new Error(`Write ${push.writeId} was refused under its account's lock`);
	return receipt;
}
