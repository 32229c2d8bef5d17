import { randomUUID } from 'node:crypto';

import { TRASH_RETENTION_MS } from '@common/api/limits';
import type { RecordWrite } from '@common/api/sync';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import { lockAccount } from '../account/users';
import { setPhotoExpiry } from '../photos/expiry';
import { applyLockedPush } from './apply-pushes';
import { planWrites } from './write-plan';
import type { StoredRecordInfo } from './write-plan';

const PURGE_BATCH_SIZE = 200;

/** Returns the number of purged records. */
function purgeBatch(context: ServerContext, userId: string, now: number): Promise<number> {
	return runTransaction(context.pool, async (client) => {
		const state = await lockAccount(client, userId);
		const { rows } = await client.query<RecordWrite & StoredRecordInfo>(
			`SELECT id, updated_at AS "updatedAt", updated_at AS "baseUpdatedAt",
				byte_count AS "byteCount", format_version AS "formatVersion", key_id AS "keyId",
				convert_from(tombstone, 'UTF8') AS payload, NULL AS tombstone, true AS "isPurged",
				coalesce(photo_ids, '{}') AS "photoIds"
			FROM records WHERE user_id = $1 AND tombstone IS NOT NULL AND updated_at <= $2
			ORDER BY updated_at LIMIT $3`,
			[userId, now - TRASH_RETENTION_MS, PURGE_BATCH_SIZE],
		);
		if (rows.length === 0) return 0;
		const storedRecords = new Map(rows.map((row) => [row.id, row]));
		const plan = planWrites(rows, { state, storedRecords, now });
		await applyLockedPush(client, { userId, writeId: randomUUID(), state, plan });
		await setPhotoExpiry(client, userId, plan.purgedPhotoIds, now);
		return rows.length;
	});
}

/**
 * Replaces the payload of each of the account's records that has been deleted for
 * TRASH_RETENTION_MS with its tombstone, and expires its photos. The row stays, so that a device
 * that was offline still learns of the delete.
 */
export async function purgeTrash(context: ServerContext, userId: string): Promise<void> {
	while ((await purgeBatch(context, userId, context.getTime())) > 0) {
		context.changeNotifier.publishChange(userId);
	}
}
