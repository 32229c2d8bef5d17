import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import type { User } from '../../common/api/auth';
import { createPool } from '../../server/db/pool';
import { hashPassword } from '../../server/services/account/passwords';
import { createSession } from '../../server/services/account/sessions';
import { getOrCreateUser } from '../../server/services/account/users';
import { createTestDatabase } from './database';
import { startMailbox } from './mailbox';

export const TEST_PASSWORD = 'correct horse battery';

let passwordHash: Promise<string> | undefined;

export interface TestAccount {
	readonly email: string;
	readonly password: string;
	readonly token: string;
	readonly user: User;
}

export type ServerEnvironment = Awaited<ReturnType<typeof createServerEnvironment>>;

/** A database, a mailbox and a photo directory, and the variables that point a server at them. */
export async function createServerEnvironment(extraVariables: Record<string, string> = {}) {
	const [database, mailbox, photoDirectory] = await Promise.all([
		createTestDatabase(),
		startMailbox(),
		mkdtemp(path.join(tmpdir(), 'yestern-photos-')),
	]);
	const port = await getPort({ host: '127.0.0.1' });
	const pool = createPool(database.url, 1);
	const variables: Record<string, string> = {
		HOST: '127.0.0.1',
		PORT: String(port),
		PUBLIC_URL: `http://127.0.0.1:${port}`,
		DATABASE_URL: database.url,
		DATABASE_POOL_SIZE: '4',
		SMTP_URL: mailbox.url,
		MAIL_FROM: 'Yestern <journal@example.com>',
		PHOTO_DIRECTORY: photoDirectory,
		SIGNUP_ALLOWLIST: '*',
		WEB_DIRECTORY: path.join(__dirname, '../../dist/web'),
		LOG_LEVEL: 'debug',
		...extraVariables,
	};
	return {
		database,
		mailbox,
		photoDirectory,
		pool,
		variables,
		/** Returns a signed-in account with a password. An existing `email` gets another session. */
		async createAccount(email = `${randomUUID()}@example.com`): Promise<TestAccount> {
			const user = { ...(await getOrCreateUser(pool, email, Date.now())), hasPassword: true };
			passwordHash ??= hashPassword(TEST_PASSWORD);
			const sql = 'UPDATE users SET password_hash = $2 WHERE id = $1';
			await pool.query(sql, [user.id, await passwordHash]);
			const { token } = await createSession({ pool, getTime: Date.now }, user, 'Test device');
			return { email, password: TEST_PASSWORD, token, user };
		},
		async listPhotoFiles(): Promise<string[]> {
			const entries = await readdir(photoDirectory, { recursive: true, withFileTypes: true });
			return entries
				.filter((entry) => entry.isFile())
				.map((entry) => path.join(entry.parentPath, entry.name));
		},
		async close(): Promise<void> {
			await pool.end();
			await Promise.all([
				database.drop(),
				mailbox.close(),
				rm(photoDirectory, { recursive: true, force: true }),
			]);
		},
	};
}
