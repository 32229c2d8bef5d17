import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { sessionResponseSchema } from '../../common/api/auth';
import { MAGIC_LINK_LIFETIME_MS, MAX_VERIFICATION_ATTEMPTS } from '../../common/api/limits';
import { createApiClient } from '../support/api-client';
import type { ContractTarget } from './target';

export function defineAuthContract(target: ContractTarget): void {
	async function requestLink(email = `${randomUUID()}@example.com`) {
		const client = createApiClient(target.urls);
		const { requestSecret } = (await client.sendRequest('POST', '/auth/magic', { email })).body;
		const verifyLink = (proof: object) =>
			client.sendRequest('POST', '/auth/magic/verify', { requestSecret, ...proof });
		return { email, verifyLink, ...(await target.waitForMail(email)) };
	}

	it('signs in with a password, whatever the case and spacing of the address', async () => {
		const { email, password, user } = await target.createAccount();
		const { body } = await createApiClient(target.urls).sendRequest('POST', '/auth/login', {
			email: ` ${email.toUpperCase()} `,
			password,
		});
		expect(sessionResponseSchema.parse(body).user).toEqual(user);
		const account = await createApiClient(target.urls, body.token).sendRequest(
			'GET',
			'/account',
		);
		expect(account.body.user).toEqual(user);
	});

	it('answers a wrong password and an unknown address alike', async () => {
		const client = createApiClient(target.urls);
		const [known, unknown] = await Promise.all(
			[(await target.createAccount()).email, 'unknown@example.com'].map((email) =>
				client.sendRequest('POST', '/auth/login', { email, password: 'wrong' }),
			),
		);
		expect(known.body.error.code).toBe('invalid_credentials');
		expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
	});

	it('creates the account from a 32-byte token that works once', async () => {
		const { email, token, verifyLink } = await requestLink();
		expect(Buffer.from(token ?? '', 'base64url')).toHaveLength(32);
		const responses = await Promise.all([verifyLink({ token }), verifyLink({ token })]);
		const [accepted, refused] = responses.sort((left, right) => left.status - right.status);
		expect(accepted.body.user).toMatchObject({ email, hasPassword: false, keyId: null });
		expect(refused.body.error.code).toBe('invalid_verification');
	});

	it('signs in to an existing account with the mailed code, typed with a space', async () => {
		const { email, user } = await target.createAccount();
		const { verificationCode = '', verifyLink } = await requestLink(email);
		const response = await verifyLink({
			verificationCode: verificationCode.replace(/..../, '$& '),
		});
		expect(response.body.user).toEqual(user);
	});

	it('does not let a holder of the link alone use it up', async () => {
		const { token, verifyLink } = await requestLink();
		expect((await verifyLink({ token, requestSecret: 'mail scanner' })).status).toBe(400);
		expect((await verifyLink({ token })).status).toBe(200);
	});

	it.each([
		[MAX_VERIFICATION_ATTEMPTS - 1, 200],
		[MAX_VERIFICATION_ATTEMPTS, 400],
	])('answers the right code after %i wrong ones with %i', async (attemptCount, status) => {
		const { verificationCode, verifyLink } = await requestLink();
		const wrongCode = verificationCode === '11111111' ? '22222222' : '11111111';
		await Promise.all(
			range(attemptCount).map(() => verifyLink({ verificationCode: wrongCode })),
		);
		expect((await verifyLink({ verificationCode })).status).toBe(status);
	});

	it('expires a link after 15 minutes', async () => {
		const { token, verifyLink } = await requestLink();
		await target.advanceClock(MAGIC_LINK_LIFETIME_MS);
		expect((await verifyLink({ token })).body.error.code).toBe('invalid_verification');
	});

	it.each([
		['/auth/login', 10, 400],
		['/auth/magic', 5, 200],
	])('limits %s to %i requests for an address in 15 minutes', async (path, limit, status) => {
		const client = createApiClient(target.urls);
		const body = { email: `${randomUUID()}@example.com`, password: 'wrong' };
		const sendAttempt = () => client.sendRequest('POST', path, body);
		const responses = await Promise.all(range(limit + 2).map(sendAttempt));
		expect(countBy(responses, (response) => response.status)).toEqual({
			[status]: limit,
			429: 2,
		});
		expect(Number((await sendAttempt()).headers.get('retry-after'))).toBeGreaterThan(0);
		await target.advanceClock(15 * 60_000);
		expect((await sendAttempt()).status).toBe(status);
	});
}
