import type { FastifyInstance } from 'fastify';

import { loginRequestSchema, magicLinkRequestSchema, verifyRequestSchema } from '@common/api/auth';
import type { MagicLinkResponse, SessionResponse } from '@common/api/auth';
import { parseRequest } from '@common/api/errors';

import type { ServerContext } from '../context';
import { requestMagicLink, verifyMagicLink } from '../services/account/magic-links';
import { verifyPassword } from '../services/account/passwords';
import { createSession } from '../services/account/sessions';
import {
	consumeRateLimit,
	getNetworkId,
	limitFailures,
	RATE_LIMITS,
} from '../services/rate-limits';

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
	app.post('/auth/login', async (request): Promise<SessionResponse> => {
		const { email, password, deviceName } = parseRequest(loginRequestSchema, request.body);
		const networkId = getNetworkId(request.ip);
		const user = await limitFailures(context, RATE_LIMITS.signInByNetwork, networkId, () =>
			verifyPassword(context, email, password),
		);
		return createSession(context, user, deviceName);
	});

	app.post('/auth/magic', async (request): Promise<MagicLinkResponse> => {
		const body = parseRequest(magicLinkRequestSchema, request.body);
		await consumeRateLimit(context, RATE_LIMITS.mailByNetwork, getNetworkId(request.ip));
		return { requestSecret: await requestMagicLink(context, body) };
	});

	app.post('/auth/magic/verify', async (request): Promise<SessionResponse> => {
		const body = parseRequest(verifyRequestSchema, request.body);
		const networkId = getNetworkId(request.ip);
		const user = await limitFailures(context, RATE_LIMITS.signInByNetwork, networkId, () =>
			verifyMagicLink(context, body),
		);
		return createSession(context, user, body.deviceName);
	});
}
