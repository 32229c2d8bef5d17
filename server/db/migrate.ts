import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Pool } from 'pg';

import { runTransaction } from './pool';

export class NewerSchemaError extends Error {}

const MIGRATION_DIRECTORY = path.join(__dirname, 'migrations');

/** Applies the pending SQL files in name order, in one transaction, and returns their names. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
	const fileNames = await readdir(MIGRATION_DIRECTORY);
	const knownNames = fileNames.filter((name) => name.endsWith('.sql')).sort();
	return runTransaction(pool, async (client) => {
		await client.query(`SELECT pg_advisory_xact_lock(hashtext('yestern.migrations'))`);
		await client.query(
			`CREATE TABLE IF NOT EXISTS schema_migrations (
				name text PRIMARY KEY,
				applied_at timestamptz NOT NULL DEFAULT now()
			)`,
		);
		const { rows } = await client.query<{ name: string }>('SELECT name FROM schema_migrations');
		const appliedNames = rows.map((row) => row.name);
		const unknownName = appliedNames.find((name) => !knownNames.includes(name));
		if (unknownName) {
			throw new NewerSchemaError(
				`The database has migration ${unknownName} from a newer version of Yestern. Upgrade the server.`,
			);
		}
		const pendingNames = knownNames.filter((name) => !appliedNames.includes(name));
		for (const name of pendingNames) {
			await client.query(await readFile(path.join(MIGRATION_DIRECTORY, name), 'utf8'));
			await client.query('INSERT INTO schema_migrations (name) VALUES ($1)', [name]);
		}
		return pendingNames;
	});
}
