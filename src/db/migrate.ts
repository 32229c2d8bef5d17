import { UserError } from '@/errors/user-error';
import type { SqlConnection } from '@/platform/sqlite/types';

import { truncateLog } from './write-ahead-log';

/**
 * Applies the drizzle-kit `migrations` (SQL texts, oldest first) that the database lacks.
 * `user_version` counts the applied ones and commits with each, so an interrupted run resumes.
 */
export async function migrateDatabase(
	connection: SqlConnection,
	migrations: readonly string[],
): Promise<void> {
	const [row] = await connection.query({ sql: 'PRAGMA user_version', params: [] });
	const appliedCount = Number(row?.[0]);
	if (appliedCount > migrations.length) {
		throw new UserError(
			'This journal was saved by a newer version of Yestern. Update the app to open it.',
		);
	}
	for (const [index, migration] of migrations.entries()) {
		if (index < appliedCount) continue;
		const statements = [
			...migration.split('--> statement-breakpoint'),
			`PRAGMA user_version = ${index + 1}`,
		];
		await connection.executeTransaction(statements.map((sql) => ({ sql, params: [] })));
	}
	if (appliedCount < migrations.length) await truncateLog(connection);
}
