import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { SqlConnection, SqlStatement } from '@/platform/sqlite/types';

import { migrateDatabase } from './migrate';
import { createOrm, type QueryBuilder, toStatement } from './statements';
import { truncateLog } from './write-ahead-log';

const PRAGMAS = [
	'synchronous = FULL',
	'secure_delete = ON',
	'temp_store = MEMORY',
	'cache_size = -16000',
];

/** Collects statements that commit together once the `write` task has returned. */
export interface Transaction {
	add(...statements: readonly (SqlStatement | QueryBuilder)[]): void;
	onCommit(callback: () => void): void;
	/**
	 * Commits without waiting for the disk. A power cut can then undo the whole transaction, so use
	 * it only for what can be fetched or computed again.
	 */
	skipDiskSync(): void;
}

export interface Database {
	/** For reads, and for building the statements passed to `Transaction.add`. */
	readonly orm: SqliteRemoteDatabase;
	/**
	 * Runs `task` alone in the write queue, so what it reads cannot change before it commits.
	 * Its reads do not see its own statements, and it must not call `write` again.
	 */
	write<Result>(task: (transaction: Transaction) => Result | Promise<Result>): Promise<Result>;
	/** Moves the WAL into the database file and empties it. */
	truncateLog(): Promise<void>;
	/** Closes the connection after the queued writes. */
	close(): Promise<void>;
}

export async function openDatabase(
	connection: SqlConnection,
	migrations: readonly string[],
): Promise<Database> {
	try {
		await Promise.all(
			PRAGMAS.map((pragma) => connection.query({ sql: `PRAGMA ${pragma}`, params: [] })),
		);
		await migrateDatabase(connection, migrations);
	} catch (error) {
		await connection.close();
		throw error;
	}

	const enqueue = pLimit(1);
	let activeSyncMode = 'FULL';
	const orm = createOrm(async (sql, params, method) => {
		if (method === 'get') throw new Error('get() is unsupported; destructure the first row');
		return { rows: await connection.query(toStatement({ sql, params })) };
	});

	async function setSyncMode(syncMode: string): Promise<void> {
		if (syncMode === activeSyncMode) return;
		await connection.query({ sql: `PRAGMA synchronous = ${syncMode}`, params: [] });
		activeSyncMode = syncMode;
	}

	return {
		orm,
		write: (task) =>
			enqueue(async () => {
				const statements: SqlStatement[] = [];
				const callbacks: (() => void)[] = [];
				let syncMode = 'FULL';
				const result = await task({
					add(...queries) {
						for (const query of queries)
							statements.push('toSQL' in query ? toStatement(query.toSQL()) : query);
					},
					onCommit: (callback) => callbacks.push(callback),
					skipDiskSync: () => (syncMode = 'NORMAL'),
				});
				if (statements.length > 0) {
					await setSyncMode(syncMode);
					await connection.executeTransaction(statements);
				}
				for (const callback of callbacks) callback();
				return result;
			}),
		truncateLog: () => truncateLog(connection),
		close: () => enqueue(() => connection.close()),
	};
}
