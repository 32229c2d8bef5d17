import { randomInt } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import {
	loginRequestSchema,
	magicLinkRequestSchema,
	verifyRequestSchema,
} from '../../common/api/auth';
import type { SessionResponse } from '../../common/api/auth';
import { ApiError, parseRequest } from '../../common/api/errors';
import { MAGIC_LINK_LIFETIME_MS, MAX_VERIFICATION_ATTEMPTS } from '../../common/api/limits';
import type { MagicLink } from '../../server/services/account/magic-link-mail';
import { RATE_LIMITS } from '../../server/services/rate-limits';
import type { RateLimit } from '../../server/services/rate-limits';
import { generateSecret } from '../../server/services/secrets';
import type { FakeApi } from './core';

export function createFakeSession(api: FakeApi, userId: string, name: string): SessionResponse {
	const token = generateSecret();
	api.getAccount(userId).sessions.set(token, {
		id: api.generateId(),
		name,
		createdAt: api.getTime(),
	});
	return { token, user: api.getUser(userId) };
}

export function findFakeAccount(api: FakeApi, email: string) {
	return [...api.accounts.values()].find((account) => account.email === email);
}

/** Appends each link that the real server would mail to `sentLinks`. */
export function registerFakeAuthRoutes(app: FastifyInstance, api: FakeApi, sentLinks: MagicLink[]) {
	const pendingLinks = new Map<string, MagicLink & { expiresAt: number; attemptCount: number }>();
	const counters = new Map<string, { requestCount: number; expiresAt: number }>();

	function countRequest(limit: RateLimit, email: string) {
		const key = `${limit.name}:${email}`;
		const now = api.getTime();
		let counter = counters.get(key);
		if (!counter || counter.expiresAt <= now) {
			counter = { requestCount: 0, expiresAt: now + limit.windowMinutes * 60_000 };
			counters.set(key, counter);
		}
		if (++counter.requestCount <= limit.maxRequests) return counter;
		const retryAfterSeconds = Math.ceil((counter.expiresAt - now) / 1000);
		throw new ApiError('rate_limited', `Too many ${limit.name}`, { retryAfterSeconds });
	}

	app.post('/auth/login', async (request) => {
		const { email, password, deviceName } = parseRequest(loginRequestSchema, request.body);
		const counter = countRequest(RATE_LIMITS.passwordByEmail, email);
		const account = findFakeAccount(api, email);
		if (account?.password !== password) {
			throw new ApiError('invalid_credentials', 'Wrong email or password');
		}
		counter.requestCount -= 1;
		return createFakeSession(api, account.id, deviceName);
	});

	app.post('/auth/magic', async (request) => {
		const body = parseRequest(magicLinkRequestSchema, request.body);
		countRequest(RATE_LIMITS.mailByEmail, body.email);
		const requestSecret = generateSecret();
		const link = {
			...body,
			token: generateSecret(),
			verificationCode: String(randomInt(1e7, 1e8)),
		};
		const expiresAt = api.getTime() + MAGIC_LINK_LIFETIME_MS;
		pendingLinks.set(requestSecret, { ...link, expiresAt, attemptCount: 0 });
		sentLinks.push(link);
		return { requestSecret };
	});

	app.post('/auth/magic/verify', async (request) => {
		const body = parseRequest(verifyRequestSchema, request.body);
		const link = pendingLinks.get(body.requestSecret);
		if (
			!link ||
			link.expiresAt <= api.getTime() ||
			++link.attemptCount > MAX_VERIFICATION_ATTEMPTS ||
			(link.token !== body.token && link.verificationCode !== body.verificationCode)
		) {
			throw new ApiError('invalid_verification', 'The proof is wrong, used or expired');
		}
		pendingLinks.delete(body.requestSecret);
		const { id } = findFakeAccount(api, link.email) ?? api.createUser(link.email);
		return createFakeSession(api, id, body.deviceName);
	});
}
