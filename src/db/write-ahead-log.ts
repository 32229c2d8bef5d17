import type { SqlConnection } from '@/platform/sqlite/types';

/** A launch reads the whole WAL, and its old frames hold deleted text. */
export async function truncateLog(connection: SqlConnection): Promise<void> {
	await connection.query({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)', params: [] });
}
