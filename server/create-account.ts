import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { newPasswordSchema } from '@common/api/account';
import { emailSchema } from '@common/api/auth';
import { parseRequest } from '@common/api/errors';

import { readDatabaseUrl } from './config';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { getErrorCode } from './logger';
import { storePassword } from './services/account/passwords';
import { findUser, getOrCreateUser } from './services/account/users';

const USAGE = 'Usage: npm run create-account -- EMAIL [--password-stdin] [--reset]';

async function createAccount(): Promise<void> {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: { 'password-stdin': { type: 'boolean' }, reset: { type: 'boolean' } },
	});
	if (positionals.length !== 1) throw new Error(USAGE);
	const isGenerated = !values['password-stdin'];
	const { email, password } = parseRequest(
		z.object({ email: emailSchema, password: newPasswordSchema }),
		{
			email: positionals[0],
			password: isGenerated
				? randomBytes(15).toString('base64url')
				: (await text(process.stdin)).replace(/\r?\n$/, ''),
		},
	);
	const pool = createPool(readDatabaseUrl(process.env), 1);
	try {
		await migrateDatabase(pool);
		const existingUser = await findUser(pool, email);
		if (existingUser && !values.reset) {
			throw new Error(
				`${email} already has an account. Pass --reset to replace its password.`,
			);
		}
		const user = await getOrCreateUser(pool, email, Date.now());
		await storePassword(pool, user.id, password);
		process.stdout.write(`${existingUser ? 'Replaced the password of' : 'Created'} ${email}\n`);
		if (isGenerated) process.stdout.write(`Password: ${password}\n`);
	} finally {
		await pool.end();
	}
}

createAccount().catch((error: Error) => {
	process.stderr.write(`${error.message || getErrorCode(error)}\n`);
	process.exitCode = 1;
});
