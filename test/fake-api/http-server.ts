import { randomUUID } from 'node:crypto';

import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import { fastify } from 'fastify';

import { MAX_PUSH_BYTES } from '../../common/api/limits';
import { sendError } from '../../server/http/errors';
import { registerWeatherRoutes } from '../../server/routes/weather';
import type { MagicLink } from '../../server/services/account/magic-link-mail';
import { createFakeSession, findFakeAccount, registerFakeAuthRoutes } from './auth-routes';
import { FakeApi } from './core';
import { registerFakePublishingRoutes } from './publishing-routes';
import { registerFakeSessionRoutes } from './session-routes';

/** Serves `api` on a free loopback port, with the routes of the real server. */
export async function startFakeApiServer(api = new FakeApi()) {
	const sentLinks: MagicLink[] = [];
	const app = fastify({ bodyLimit: MAX_PUSH_BYTES, forceCloseConnections: true });
	app.setErrorHandler(sendError);
	await app.register(fastifyCors, { methods: '*', exposedHeaders: '*' });
	await app.register(fastifyMultipart);
	app.get('/health', async () => ({ status: 'ok' }));
	registerWeatherRoutes(app, api);
	registerFakeAuthRoutes(app, api, sentLinks);
	registerFakePublishingRoutes(app, api);
	registerFakeSessionRoutes(app, api);
	return {
		api,
		sentLinks,
		url: await app.listen({ host: '127.0.0.1', port: 0 }),
		/** Returns a signed-in account with a password. An existing `email` gets another session. */
		async createAccount(email = `${randomUUID()}@example.com`) {
			const password = 'fake api password';
			const { id } = findFakeAccount(api, email) ?? api.createUser(email, password);
			return { email, password, ...createFakeSession(api, id, 'Test device') };
		},
		close: () => app.close(),
	};
}
