import type { Queryable } from '../../db/pool';
import { getAccountRow } from '../account/users';
import type { PushOrigin } from './apply-pushes';
import { createUnknownCursorError, getCursorCondition } from './cursor';
import type { StoredRecordInfo } from './write-plan';

// LIMIT keeps the lateral subquery one index lookup for each id.
const LOOK_UP_RECORDS_SQL = `
	SELECT ${getCursorCondition('$1', '$2::uuid')} AS "isCursorValid", (
		SELECT json_agg(stored) FROM json_array_elements_text($3), LATERAL (
			SELECT id, updated_at AS "updatedAt", byte_count AS "byteCount", photo_ids AS "photoIds"
			FROM records WHERE user_id = $1 AND id = value::uuid LIMIT 1
		) AS stored
	) AS records
	FROM sessions WHERE id = $4`;

/** Returns those of `recordIds` that are stored. Rejects a revoked session or an unknown cursor. */
export async function lookUpRecords(
	database: Queryable,
	userId: string,
	{ sessionId, cursorWriteId }: PushOrigin,
	recordIds: readonly string[],
): Promise<Map<string, StoredRecordInfo>> {
	const result = await database.query<{
		isCursorValid: boolean | null;
		records: (StoredRecordInfo & { id: string })[] | null;
	}>({
		name: 'look-up-records',
		text: LOOK_UP_RECORDS_SQL,
		values: [userId, cursorWriteId, JSON.stringify(recordIds), sessionId],
	});
	const { isCursorValid, records } = getAccountRow(result);
	if (!isCursorValid) throw createUnknownCursorError();
	return new Map(records?.map((record) => [record.id, record]));
}
