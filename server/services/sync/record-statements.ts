import { sumBy } from 'es-toolkit';

import type { Queryable } from '../../db/pool';
import { getAccountRow } from '../account/users';
import type { SyncState } from '../account/users';
import { createUnknownCursorError, IS_CURSOR_VALID_SQL } from './cursor';
import { isDeletion } from './write-plan';
import type { AcceptedWrite, StoredRecordInfo, WritePlan } from './write-plan';

/** Array literal of values that need no quoting: numbers, booleans and validated UUIDs. */
function formatArray(values: readonly (string | number | boolean)[]): string {
	return `{${values.join(',')}}`;
}

// LIMIT keeps the lateral subquery an index lookup per id, whatever the table's statistics say.
const SELECT_STORED_SQL = `
	SELECT ${IS_CURSOR_VALID_SQL} AS "isCursorValid", (
		SELECT json_agg(stored) FROM unnest($3::uuid[]) AS requested (id), LATERAL (
			SELECT id, updated_at AS "updatedAt", byte_count AS "byteCount", photo_ids AS "photoIds"
			FROM records WHERE user_id = $1 AND id = requested.id LIMIT 1
		) AS stored
	) AS records
	FROM users WHERE id = $1`;

/** Throws `unknown_cursor` unless `cursorWriteId` is null or in the account's history. */
export async function selectStoredRecords(
	database: Queryable,
	userId: string,
	cursorWriteId: string | null,
	recordIds: readonly string[],
): Promise<Map<string, StoredRecordInfo>> {
	const { isCursorValid, records } = getAccountRow(
		await database.query<{
			isCursorValid: boolean;
			records: (StoredRecordInfo & { id: string })[] | null;
		}>({
			name: 'select-stored-records',
			text: SELECT_STORED_SQL,
			values: [userId, cursorWriteId, formatArray(recordIds)],
		}),
	);
	if (!isCursorValid) throw createUnknownCursorError();
	return new Map(records?.map((record) => [record.id, record]));
}

/** One binary parameter for all payloads avoids the escaping and parsing of an array literal. */
function concatenatePayloads(writes: readonly AcceptedWrite[]) {
	const buffer = Buffer.allocUnsafe(sumBy(writes, (write) => write.payloadByteCount));
	const offsets: number[] = [];
	let offset = 0;
	for (const { write } of writes) {
		offsets.push(offset);
		offset += buffer.write(write.payload, offset);
	}
	return { buffer, offsets };
}

const APPLY_PLAN_SQL = `
	WITH account AS (
		UPDATE users SET last_write_id = $5, last_updated_at = $6, used_bytes = $7,
			record_count = record_count + $8
		WHERE id = $1 AND last_write_id = $2 AND key_id IS NOT DISTINCT FROM $3 AND used_bytes = $4
		RETURNING id
	), logged AS (
		INSERT INTO write_log (user_id, write_id, superseded_at) SELECT id, $2, $6 FROM account
	)
	INSERT INTO records (user_id, id, updated_at, write_id, byte_count, format_version, is_deleted,
		key_id, photo_ids, tombstone, payload)
	SELECT account.id, batch.id, updated_at, $5, byte_count, format_version, is_deleted,
		key_id, photo_ids::uuid[], convert_to(tombstone, 'UTF8'),
		substring($9::bytea FROM payload_offset + 1 FOR payload_length)
	FROM account, unnest($10::int[], $11::int[], $12::uuid[], $13::bigint[], $14::int[],
		$15::smallint[], $16::boolean[], $17::text[], $18::text[], $19::text[])
		AS batch (payload_offset, payload_length, id, updated_at, byte_count,
			format_version, is_deleted, photo_ids, tombstone, key_id)
	ON CONFLICT (user_id, id) DO UPDATE SET updated_at = excluded.updated_at,
		write_id = excluded.write_id, byte_count = excluded.byte_count,
		format_version = excluded.format_version, is_deleted = excluded.is_deleted,
		key_id = excluded.key_id, photo_ids = excluded.photo_ids,
		tombstone = excluded.tombstone, payload = excluded.payload`;

/**
 * Writes `plan` in one statement, under the lock on the user's row. Returns false, having written
 * nothing, if the account no longer has the `state` that the plan was computed from.
 */
export async function applyWritePlan(
	database: Queryable,
	userId: string,
	state: SyncState,
	plan: WritePlan,
	writeId: string,
): Promise<boolean> {
	const writes = plan.acceptedWrites;
	const payloads = concatenatePayloads(writes);
	const { rowCount } = await database.query({
		name: 'apply-write-plan',
		text: APPLY_PLAN_SQL,
		values: [
			userId,
			state.lastWriteId,
			state.keyId,
			state.usedBytes,
			writeId,
			plan.lastUpdatedAt,
			plan.usedBytes,
			plan.addedRecordCount,
			payloads.buffer,
			formatArray(payloads.offsets),
			formatArray(writes.map(({ payloadByteCount }) => payloadByteCount)),
			formatArray(writes.map(({ write }) => write.id)),
			formatArray(writes.map(({ updatedAt }) => updatedAt)),
			formatArray(writes.map(({ byteCount }) => byteCount)),
			formatArray(writes.map(({ write }) => write.formatVersion)),
			formatArray(writes.map(({ write }) => isDeletion(write))),
			writes.map(({ write }) =>
				write.photoIds.length > 0 ? formatArray(write.photoIds) : null,
			),
			writes.map(({ write }) => write.tombstone),
			writes.map(({ write }) => write.keyId),
		],
	});
	return rowCount !== 0;
}
