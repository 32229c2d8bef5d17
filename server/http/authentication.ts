import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '@common/api/errors';

import type { ServerContext } from '../context';
import { authenticateToken } from '../services/account/sessions';
import type { Session } from '../services/account/sessions';
import { isNavigation, sendWebApp } from './web-app';

declare module 'fastify' {
	interface FastifyContextConfig {
		/** The route's own statements refuse a revoked session, so it may reuse that of a long poll. */
		readonly checksSession?: boolean;
	}
}

export function getBearerToken(request: FastifyRequest): string {
	const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
	if (token) return token;
	throw new ApiError('unauthorized', 'Expected a bearer token', { field: 'authorization' });
}

/** Requires a bearer token on every route of `scope`, before the body is read. */
export function requireSession(scope: FastifyInstance, context: ServerContext): void {
	scope.decorateRequest('session', null);
	scope.addHook('onRequest', async (request, reply) => {
		// A screen of the web app can have the same path as an API route.
		if (isNavigation(request)) return sendWebApp(reply);
		const token = getBearerToken(request);
		const pollingSession = request.routeOptions.config.checksSession
			? context.pollingSessions.findSession(token)
			: undefined;
		request.setDecorator(
			'session',
			pollingSession ?? (await authenticateToken(context, token)),
		);
		reply.header('cache-control', 'no-store');
	});
}

/** The response to such a request reaches a script, and is never a document or an embedded resource. */
export function requiresToken(request: FastifyRequest): boolean {
	return request.server.hasRequestDecorator('session') && !isNavigation(request);
}

export function getSession(request: FastifyRequest): Session {
	return request.getDecorator<Session>('session');
}
