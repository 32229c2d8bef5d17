import { argon2id, hash, verify } from 'argon2';
import { once } from 'es-toolkit/function/once';

import type { SetPasswordRequest } from '@common/api/account';
import type { User } from '@common/api/auth';
import { ApiError } from '@common/api/errors';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';
import { limitFailures, RATE_LIMITS } from '../rate-limits';
import { generateSecret } from '../secrets';
import { isSessionFresh } from './sessions';
import type { Session } from './sessions';
import { getUser } from './users';

/** NFKC, because keyboards differ in how they compose accented letters. */
export function hashPassword(password: string): Promise<string> {
	return hash(password.normalize('NFKC'), {
		type: argon2id,
		memoryCost: 19_456,
		timeCost: 2,
		parallelism: 1,
	});
}

/** Verified in place of a missing hash, so that response time does not reveal an account. */
const getDecoyHash = once(() => hashPassword(generateSecret()));

export async function storePassword(
	database: Queryable,
	userId: string,
	password: string,
): Promise<void> {
	const passwordHash = await hashPassword(password);
	await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
		userId,
		passwordHash,
	]);
}

export function verifyPassword(
	context: ServerContext,
	email: string,
	password: string,
): Promise<User> {
	return limitFailures(context, RATE_LIMITS.passwordByEmail, email, async () => {
		const decoyHash = await getDecoyHash();
		const { rows } = await context.pool.query<{ id: string; passwordHash: string | null }>(
			'SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1',
			[email],
		);
		const [user] = rows;
		const isMatch = await verify(user?.passwordHash ?? decoyHash, password.normalize('NFKC'));
		if (!user || !isMatch) throw new ApiError('invalid_credentials', 'Wrong email or password');
		return getUser(context.pool, user.id);
	});
}

export async function changePassword(
	context: ServerContext,
	session: Session,
	{ password, currentPassword }: SetPasswordRequest,
): Promise<void> {
	if (currentPassword !== undefined) {
		const { email } = await getUser(context.pool, session.userId);
		await verifyPassword(context, email, currentPassword);
	} else if (!isSessionFresh(context, session)) {
		throw new ApiError(
			'reauthentication_required',
			'Expected currentPassword or a new sign-in',
			{
				field: 'currentPassword',
			},
		);
	}
	await storePassword(context.pool, session.userId, password);
}
