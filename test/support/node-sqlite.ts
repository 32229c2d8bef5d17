import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { PHONE_CHECKPOINT_PAGE_COUNT, PHONE_PAGE_BYTES } from '@/platform/sqlite/phone-settings';
import { createStatementCache } from '@/platform/sqlite/statement-cache';
import type { SqlConnection, SqlStatement } from '@/platform/sqlite/types';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../drizzle');

export const MIGRATIONS = readdirSync(MIGRATION_DIRECTORY)
	.filter((fileName) => fileName.endsWith('.sql'))
	.sort()
	.map((fileName) => readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'));

/** Opens a file path, `:memory:`, or a serialized database, with the settings of a phone. */
export function openNodeConnection(
	source: string | Buffer = ':memory:',
): SqlConnection & { readonly sqlite: Sqlite.Database } {
	const sqlite = new Sqlite(source);
	sqlite.pragma(`page_size = ${PHONE_PAGE_BYTES}`);
	sqlite.pragma('journal_mode = WAL');
	sqlite.pragma(`wal_autocheckpoint = ${PHONE_CHECKPOINT_PAGE_COUNT}`);
	const getStatement = createStatementCache(
		(sql) => sqlite.prepare<unknown[], unknown[]>(sql),
		() => undefined,
	);

	function executeStatement({ sql, params }: SqlStatement): unknown[][] {
		const statement = getStatement(sql);
		if (statement.reader) return statement.raw().all(params);
		statement.run(...params);
		return [];
	}
	const executeAll = sqlite.transaction((statements: readonly SqlStatement[]) =>
		statements.forEach(executeStatement),
	);

	return {
		sqlite,
		query: async (statement) => executeStatement(statement),
		executeTransaction: async (statements) => executeAll(statements),
		close: async () => void sqlite.close(),
	};
}
