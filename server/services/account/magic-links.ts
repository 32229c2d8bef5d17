import { randomInt, timingSafeEqual } from 'node:crypto';

import type { User, VerifyRequest } from '@common/api/auth';
import { ApiError } from '@common/api/errors';
import {
	MAGIC_LINK_LIFETIME_MS,
	MAX_VERIFICATION_ATTEMPTS,
	VERIFICATION_CODE_LENGTH,
} from '@common/api/limits';

import type { ServerContext } from '../../context';
import { consumeRateLimit, RATE_LIMITS } from '../rate-limits';
import { generateSecret, hashSecret } from '../secrets';
import { composeMagicLinkMail } from './magic-link-mail';
import type { MagicLink } from './magic-link-mail';
import { findUser, getOrCreateUser } from './users';

async function isSignInAllowed(context: ServerContext, email: string): Promise<boolean> {
	const domain = email.slice(email.lastIndexOf('@') + 1);
	const matchingPatterns = ['*', email, domain, `@${domain}`, `*@${domain}`];
	if (context.config.signupAllowlist.some((item) => matchingPatterns.includes(item))) return true;
	return (await findUser(context.pool, email)) !== undefined;
}

/** Salted with `requestSecret`, which is not stored: eight digits alone could be enumerated. */
function hashProof(requestSecret: string, proof: string): Buffer {
	return hashSecret(`${requestSecret}:${proof}`);
}

async function mailMagicLink(context: ServerContext, link: MagicLink): Promise<void> {
	if (await isSignInAllowed(context, link.email)) {
		await context.mailer.sendMail(composeMagicLinkMail(context.config.publicUrl, link));
	} else {
		context.logger.warn({ email: link.email }, 'SIGNUP_ALLOWLIST refused a sign-up');
	}
}

/** Returns the request secret. Everything that depends on the account happens after the response. */
export async function requestMagicLink(
	context: ServerContext,
	{ email, platform }: Pick<MagicLink, 'email' | 'platform'>,
): Promise<string> {
	await consumeRateLimit(context, RATE_LIMITS.mailByEmail, email);
	await consumeRateLimit(context, RATE_LIMITS.dailyMailByEmail, email);
	const requestSecret = generateSecret();
	const token = generateSecret();
	const verificationCode = randomInt(10 ** VERIFICATION_CODE_LENGTH)
		.toString()
		.padStart(VERIFICATION_CODE_LENGTH, '0');
	await context.pool.query(
		`INSERT INTO magic_links (request_secret_hash, email, token_hash, code_hash, expires_at)
		VALUES ($1, $2, $3, $4, $5)`,
		[
			hashSecret(requestSecret),
			email,
			hashProof(requestSecret, token),
			hashProof(requestSecret, verificationCode),
			context.getTime() + MAGIC_LINK_LIFETIME_MS,
		],
	);
	context.backgroundTasks.startTask(
		'Sign-in mail not sent: SMTP is unreachable or refused it',
		() => mailMagicLink(context, { email, platform, token, verificationCode }),
	);
	return requestSecret;
}

/** Returns the link's email and deletes the link, or returns undefined if the proof is wrong. */
async function consumeMagicLink(
	{ pool, getTime }: ServerContext,
	{ requestSecret, token, verificationCode = '' }: VerifyRequest,
): Promise<string | undefined> {
	const requestSecretHash = hashSecret(requestSecret);
	const { rows } = await pool.query<{ tokenHash: Buffer; codeHash: Buffer }>(
		`UPDATE magic_links SET attempt_count = attempt_count + 1
		WHERE request_secret_hash = $1 AND expires_at > $2 AND attempt_count < $3
		RETURNING token_hash AS "tokenHash", code_hash AS "codeHash"`,
		[requestSecretHash, getTime(), MAX_VERIFICATION_ATTEMPTS],
	);
	const expectedHash = token === undefined ? rows[0]?.codeHash : rows[0]?.tokenHash;
	const actualHash = hashProof(requestSecret, token ?? verificationCode);
	if (!expectedHash || !timingSafeEqual(expectedHash, actualHash)) return undefined;
	const deleted = await pool.query<{ email: string }>(
		'DELETE FROM magic_links WHERE request_secret_hash = $1 RETURNING email',
		[requestSecretHash],
	);
	return deleted.rows[0]?.email;
}

/** The first verified link of an address creates its account. */
export async function verifyMagicLink(
	context: ServerContext,
	request: VerifyRequest,
): Promise<User> {
	const email = await consumeMagicLink(context, request);
	if (email === undefined || !(await isSignInAllowed(context, email))) {
		const field = request.token === undefined ? 'verificationCode' : 'token';
		throw new ApiError('invalid_verification', `${field} is wrong, used or expired`, { field });
	}
	return getOrCreateUser(context.pool, email, context.getTime());
}
