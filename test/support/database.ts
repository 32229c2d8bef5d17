import { randomBytes } from 'node:crypto';

import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';

function getDatabaseUrl(name: string): string {
	return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase(url: string, sql: string, values: unknown[] = []) {
	const client = new pg.Client(url);
	await client.connect();
	try {
		return (await client.query(sql, values)).rows;
	} finally {
		await client.end();
	}
}

/** Creates an empty, uniquely named database on the server at DATABASE_URL. */
export async function createTestDatabase() {
	const name = `yestern_test_${randomBytes(8).toString('hex')}`;
	const adminUrl = getDatabaseUrl('postgres');
	await queryDatabase(adminUrl, `CREATE DATABASE ${name}`);
	return {
		url: getDatabaseUrl(name),
		/** Ends the connections to this database only, and returns their number. */
		async terminateConnections() {
			const rows = await queryDatabase(
				adminUrl,
				'SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
				[name],
			);
			// pg_terminate_backend only sends a signal.
			const runningSql = 'SELECT FROM pg_stat_activity WHERE pid = ANY ($1)';
			const processIds = rows.map((row) => row.pid);
			while ((await queryDatabase(adminUrl, runningSql, [processIds])).length > 0);
			return rows.length;
		},
		async setConnectionsAllowed(isAllowed: boolean) {
			await queryDatabase(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
		},
		async drop() {
			await queryDatabase(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
		},
	};
}
