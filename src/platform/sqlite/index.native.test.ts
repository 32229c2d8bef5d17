import Sqlite from 'better-sqlite3';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDriver } from '.';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

/** expo-sqlite's API over better-sqlite3. With `fileKey`, any other key fails as in SQLCipher. */
function mockDatabase(fileKey?) {
	const sqlite = new Sqlite(':memory:');
	const executedSql = [];
	openDatabaseAsync.mockResolvedValue({
		async execAsync(sql) {
			executedSql.push(sql);
			if (fileKey && sql.includes('PRAGMA key') && !sql.includes(fileKey))
				throw new Error('file is not a database');
			sqlite.exec(sql);
		},
		async prepareAsync(sql) {
			const statement = sqlite.prepare(sql);
			return {
				async executeForRawResultAsync(params) {
					const rows = statement.reader
						? statement.raw().all(params)
						: (statement.run(params), []);
					return { getAllAsync: async () => rows };
				},
				finalizeAsync: async () => undefined,
			};
		},
		isInTransactionAsync: async () => sqlite.inTransaction,
		closeAsync: async () => sqlite.close(),
	});
	return executedSql;
}

const openConnection = () => sqliteDriver.openConnection(jest.fn());

beforeEach(() => {
	SecureStore.getItemAsync.mockReset().mockResolvedValue(null);
	SecureStore.setItemAsync.mockReset();
});

it('applies a new 256-bit key first and stores it', async () => {
	const executedSql = mockDatabase();
	await openConnection();
	expect(executedSql[0]).toContain(`PRAGMA key = "x'${'ab'.repeat(32)}'"`);
	// A stored database opens with no other page size, and it must be set before the first read.
	expect(executedSql[0]).toMatch(/PRAGMA key .*PRAGMA cipher_page_size = 8192;.*SELECT/s);
	expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
		'database-key',
		'ab'.repeat(32),
		expect.anything(),
	);
});

it('writes nothing if the key cannot be stored', async () => {
	const executedSql = mockDatabase();
	SecureStore.setItemAsync.mockRejectedValue(new Error('keychain unavailable'));
	await expect(openConnection()).rejects.toThrow('keychain unavailable');
	expect(executedSql).toHaveLength(1);
});

it('does not replace the missing key of an existing database', async () => {
	mockDatabase('cd'.repeat(32));
	await expect(openConnection()).rejects.toThrow('key that is not on this device');
	expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

it('rolls back a failed transaction before a concurrent read runs', async () => {
	mockDatabase();
	const connection = await openConnection();
	await connection.executeTransaction([
		{ sql: 'create table items(id primary key)', params: [] },
	]);
	const insertion = { sql: 'insert into items values (?)', params: [1] };
	const results = await Promise.allSettled([
		connection.executeTransaction([insertion, insertion]),
		connection.query({ sql: 'select count(*) from items', params: [] }),
	]);
	expect(results).toMatchObject([{ status: 'rejected' }, { value: [[0]] }]);
});
