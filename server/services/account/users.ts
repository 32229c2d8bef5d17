import type { User } from '@common/api/auth';
import { ApiError } from '@common/api/errors';

import type { Queryable } from '../../db/pool';

/** The columns of the user's row that every write reads and replaces. */
export interface SyncState {
	readonly keyId: string | null;
	readonly lastUpdatedAt: number;
	readonly lastWriteId: string;
	readonly usedBytes: number;
}

export const SYNC_STATE_COLUMNS = `users.key_id AS "keyId", users.last_updated_at AS "lastUpdatedAt",
	users.last_write_id AS "lastWriteId", users.used_bytes AS "usedBytes"`;

const USER_COLUMNS = `id, email, created_at AS "createdAt",
	password_hash IS NOT NULL AS "hasPassword", key_id AS "keyId"`;

/** Returns the only row of a query by user or session id, which a concurrent request can have deleted. */
export function getAccountRow<Row>({ rows: [row] }: { rows: Row[] }): Row {
	if (!row) throw new ApiError('unauthorized', 'The bearer token is unknown or revoked');
	return row;
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
	return getAccountRow(
		await database.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]),
	);
}

export async function findUser(database: Queryable, email: string): Promise<User | undefined> {
	const sql = `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`;
	return (await database.query<User>(sql, [email])).rows[0];
}

export async function getOrCreateUser(
	database: Queryable,
	email: string,
	now: number,
): Promise<User> {
	return getAccountRow(
		await database.query<User>(
			`INSERT INTO users (email, created_at) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
			RETURNING ${USER_COLUMNS}`,
			[email, now],
		),
	);
}

/** Blocks the account's other writers until the transaction of `client` ends. */
export async function lockAccount(client: Queryable, userId: string): Promise<SyncState> {
	return getAccountRow(
		await client.query<SyncState>({
			name: 'lock-account',
			text: `SELECT ${SYNC_STATE_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
			values: [userId],
		}),
	);
}

/** Foreign keys and a trigger remove all of the account's rows; its files move to `orphan_files`. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
	await database.query(
		`WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
		DELETE FROM magic_links WHERE email IN (SELECT email FROM deleted)`,
		[userId],
	);
}
