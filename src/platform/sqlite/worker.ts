// Bundled separately by scripts/build-sqlite-worker.ts: Metro cannot bundle sqlite-wasm.
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { retry } from 'es-toolkit/function/retry';

import { reuseProbeFile } from './probe-file';
import { createStatementCache } from './statement-cache';
import type { SqlConnection, SqlStatement } from './types';

/** The VFS turns a full quota into a plain SQLITE_IOERR, and passes the cause only to this logger. */
let quotaError: unknown;
function recordQuotaError(...details: unknown[]): void {
	quotaError ??= details.find((detail) => String(detail).startsWith('QuotaExceededError'));
}

async function openDatabase() {
	Object.assign(globalThis, { sqlite3ApiConfig: { error: recordQuotaError } });
	reuseProbeFile();
	const sqlite = await initializeSqlite();
	// Without `preserveOnInitFailure`, a failed start deletes the pool's files, and the journal with them.
	const poolOptions = {
		name: 'yestern',
		preserveOnInitFailure: true,
		forceReinitIfPreviouslyFailed: true,
	};
	// After a reload, the previous page's worker releases its file handles asynchronously.
	const pool = await retry(() => sqlite.installOpfsSAHPoolVfs(poolOptions), {
		retries: 40,
		delay: 100,
	});
	const database = new pool.OpfsSAHPoolDb('/journal.db');
	// Each OPFS call has a high fixed cost, above all in a private window, so pages are large.
	// A launch reads the whole WAL, which the checkpoint interval keeps near 8 MB.
	database.exec(`
		PRAGMA page_size = 32768;
		PRAGMA locking_mode = EXCLUSIVE;
		PRAGMA journal_mode = WAL;
		PRAGMA wal_autocheckpoint = 256;`);
	const getStatement = createStatementCache(
		(sql) => database.prepare(sql),
		(statement) => statement.finalize(),
	);

	function executeStatement({ sql, params }: SqlStatement): unknown[][] {
		const statement = getStatement(sql);
		const rows = [];
		try {
			if (params.length > 0) statement.bind(params);
			while (statement.step()) rows.push(statement.get([]));
		} finally {
			sqlite.capi.sqlite3_reset(statement);
		}
		return rows;
	}

	function executeTransaction(statements: readonly SqlStatement[]): void {
		quotaError = undefined;
		database.exec('BEGIN IMMEDIATE');
		try {
			statements.forEach(executeStatement);
			database.exec('COMMIT');
		} catch (error) {
			throw quotaError ?? error;
		} finally {
			// SQLite has already rolled back after SQLITE_FULL and SQLITE_IOERR.
			if (!sqlite.capi.sqlite3_get_autocommit(database)) database.exec('ROLLBACK');
		}
	}

	function closeDatabase(): void {
		database.close();
		pool.pauseVfs();
	}

	return { executeStatement, executeTransaction, closeDatabase };
}

const openedDatabase = openDatabase();

expose({
	query: async (statement) => (await openedDatabase).executeStatement(statement),
	executeTransaction: async (statements) => (await openedDatabase).executeTransaction(statements),
	close: async () => (await openedDatabase).closeDatabase(),
} satisfies SqlConnection);
