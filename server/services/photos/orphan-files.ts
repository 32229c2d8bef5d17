import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';

/** Far longer than a request may last. */
const UPLOAD_RESERVATION_MS = 24 * 60 * 60_000;
const REMOVAL_BATCH_SIZE = 50;

/** Returns a new storage key. Its file is removed, also after a crash, unless `claimFile` follows. */
export async function reserveFile(context: ServerContext, userId: string): Promise<string> {
	const storageKey = `${userId}/${randomUUID()}`;
	await context.pool.query(
		'INSERT INTO orphan_files (storage_key, user_id, expires_at) VALUES ($1, $2, $3)',
		[storageKey, userId, context.getTime() + UPLOAD_RESERVATION_MS],
	);
	return storageKey;
}

/** Belongs in the transaction that inserts the row that owns `storageKey`. */
export async function claimFile(client: Queryable, storageKey: string): Promise<void> {
	await client.query('DELETE FROM orphan_files WHERE storage_key = $1', [storageKey]);
}

/** Removes a reserved file now. A claimed file is not affected, so this is safe after any failure. */
export async function releaseFile(
	context: ServerContext,
	userId: string,
	storageKey: string,
): Promise<void> {
	const sql = 'UPDATE orphan_files SET expires_at = 0 WHERE storage_key = $1';
	await context.pool.query(sql, [storageKey]);
	await removeOrphanFiles(context, userId);
}

/** Never rejects: a file that cannot be removed stays listed for the next maintenance run. */
export async function removeOrphanFiles(context: ServerContext, userId: string): Promise<void> {
	const { pool, photoStore } = context;
	try {
		for (;;) {
			const { rows } = await pool.query<{ key: string }>(
				'SELECT storage_key AS key FROM orphan_files WHERE user_id = $1 AND expires_at <= $2 LIMIT $3',
				[userId, context.getTime(), REMOVAL_BATCH_SIZE],
			);
			if (rows.length === 0) return;
			const storageKeys = rows.map((row) => row.key);
			await Promise.all(storageKeys.map((storageKey) => photoStore.removeFile(storageKey)));
			await pool.query('DELETE FROM orphan_files WHERE storage_key = ANY ($1)', [
				storageKeys,
			]);
		}
	} catch (error) {
		context.logger.error({ err: error }, 'Removing unused photo files failed');
	}
}
