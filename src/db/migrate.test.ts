import { describe, expect, it } from 'vitest';

import { openNodeConnection } from '../../test/support/node-sqlite';
import { migrateDatabase } from './migrate';

const listTables = ({ sqlite }) => sqlite.prepare('select name from sqlite_schema').pluck().all();

describe('migrateDatabase', () => {
	it('rolls back a failed migration and resumes from it', async () => {
		const connection = openNodeConnection();
		await expect(
			migrateDatabase(connection, [
				'create table a(x)',
				'create table b(x)--> statement-breakpoint invalid',
			]),
		).rejects.toThrow();
		expect(listTables(connection)).toEqual(['a']);
		await migrateDatabase(connection, ['create table a(x)', 'create table b(x)']);
		expect(listTables(connection)).toEqual(['a', 'b']);
	});

	it('refuses a database from a newer version', async () => {
		const connection = openNodeConnection();
		await migrateDatabase(connection, ['create table a(x)']);
		await expect(migrateDatabase(connection, [])).rejects.toThrow('newer version');
		expect(listTables(connection)).toEqual(['a']);
	});
});
