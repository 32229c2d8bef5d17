import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { UserError } from '@/errors/user-error';

import { secretStore } from '../secret-store';
import { PHONE_CHECKPOINT_PAGE_COUNT, PHONE_PAGE_BYTES } from './phone-settings';
import type { SqlConnection, SqliteDriver, SqlStatement } from './types';

const DATABASE_NAME = 'journal.db';
const KEY_NAME = 'database-key';

/**
 * A new key is stored only after it has opened the file, and before the first write. A database
 * whose key is missing therefore stays as it is, and no data is written under an unsaved key.
 */
async function unlockDatabase(database: SQLiteDatabase): Promise<void> {
	const storedKey = await secretStore.getSecret(KEY_NAME);
	const key = storedKey ?? bytesToHex(getRandomValues(new Uint8Array(32)));
	try {
		await database.execAsync(`
			PRAGMA key = "x'${key}'";
			PRAGMA cipher_page_size = ${PHONE_PAGE_BYTES};
			SELECT count(*) FROM sqlite_schema;`);
	} catch (cause) {
		if (storedKey) throw cause;
		throw new UserError(
			'This journal is encrypted with a key that is not on this device. That happens when an app’s files are copied from another phone.',
			{ cause },
		);
	}
	if (!storedKey) await secretStore.setSecret(KEY_NAME, key);
	await database.execAsync(`
		PRAGMA journal_mode = WAL;
		PRAGMA wal_autocheckpoint = ${PHONE_CHECKPOINT_PAGE_COUNT};`);
}

/** Prepares each distinct SQL text once, and returns the rows of the last statement. */
async function executeStatements(database: SQLiteDatabase, statements: readonly SqlStatement[]) {
	const preparedStatements = new Map<string, Awaited<ReturnType<typeof database.prepareAsync>>>();
	let rows: unknown[][] = [];
	try {
		for (const { sql, params } of statements) {
			const prepared = preparedStatements.get(sql) ?? (await database.prepareAsync(sql));
			preparedStatements.set(sql, prepared);
			const result = await prepared.executeForRawResultAsync<Record<string, unknown>>([
				...params,
			]);
			rows = await result.getAllAsync();
		}
		return rows;
	} finally {
		// sqlite3_finalize repeats the error of a failed step, which is already propagating.
		await Promise.allSettled(
			[...preparedStatements.values()].map((prepared) => prepared.finalizeAsync()),
		);
	}
}

function createConnection(database: SQLiteDatabase): SqlConnection {
	// expo-sqlite's exclusive transactions open a second connection, which lacks the key.
	const runExclusively = pLimit(1);
	return {
		query: (statement) => runExclusively(() => executeStatements(database, [statement])),
		executeTransaction: (statements) =>
			runExclusively(async () => {
				await database.execAsync('BEGIN IMMEDIATE');
				try {
					await executeStatements(database, statements);
					await database.execAsync('COMMIT');
				} finally {
					if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
				}
			}),
		close: () => runExclusively(() => database.closeAsync()),
	};
}

export const sqliteDriver: SqliteDriver = {
	async openConnection() {
		const database = await openDatabaseAsync(DATABASE_NAME, {
			useNewConnection: true,
			// FTS5 finalizes its own statements; finalizing them twice crashes on close.
			finalizeUnusedStatementsBeforeClosing: false,
		});
		try {
			await unlockDatabase(database);
		} catch (error) {
			await database.closeAsync();
			throw error;
		}
		return createConnection(database);
	},
};
