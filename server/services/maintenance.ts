import { TRASH_RETENTION_MS, WRITE_LOG_RETENTION_MS } from '@common/api/limits';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/pool';
import { lockAccount } from './account/users';
import { deleteExpiredPhotos } from './photos/expiry';
import { removeOrphanFiles } from './photos/orphan-files';
import { purgeTrash } from './sync/purge';

export const MAINTENANCE_INTERVAL_MS = 60 * 60_000;

function removeUnusedPhotos(context: ServerContext, userId: string): Promise<void> {
	return runTransaction(context.pool, async (client) => {
		await lockAccount(client, userId);
		await deleteExpiredPhotos(client, userId, context.getTime());
	});
}

/** Removes everything that has expired. Several processes can run it at once. */
export async function runMaintenance(context: ServerContext, signal?: AbortSignal): Promise<void> {
	const { pool, logger } = context;
	const now = context.getTime();

	async function processAccounts(rowSource: string, cutoffTime: number, task: typeof purgeTrash) {
		const sql = `SELECT DISTINCT user_id AS "userId" FROM ${rowSource}`;
		const { rows } = await pool.query<{ userId: string }>(sql, [cutoffTime]);
		for (const { userId } of rows) {
			if (signal?.aborted) return;
			await task(context, userId).catch((error: unknown) =>
				logger.error({ err: error, userId }, 'Maintenance of an account failed'),
			);
		}
	}

	await processAccounts(
		'records WHERE tombstone IS NOT NULL AND updated_at <= $1',
		now - TRASH_RETENTION_MS,
		purgeTrash,
	);
	await processAccounts('photos WHERE expires_at <= $1', context.getTime(), removeUnusedPhotos);
	await processAccounts('orphan_files WHERE expires_at <= $1', now, removeOrphanFiles);
	await pool.query('DELETE FROM write_log WHERE superseded_at < $1', [
		now - WRITE_LOG_RETENTION_MS,
	]);
	await pool.query('DELETE FROM magic_links WHERE expires_at <= $1', [now]);
	await pool.query('DELETE FROM rate_limits WHERE expires_at <= $1', [now]);
}
