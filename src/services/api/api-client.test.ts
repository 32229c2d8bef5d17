import { fastify } from 'fastify';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createApiClient } from './api-client';

const app = fastify({ forceCloseConnections: true });
let serverUrl;

beforeAll(async () => {
	app.get('/echo', async ({ headers }) => ({ authorization: headers.authorization ?? null }));
	app.get('/slow', () => new Promise(() => undefined));
	app.get('/reset', ({ socket }) => void socket.destroy());
	app.get('/html/:status', ({ params }, reply) =>
		reply.status(Number(params['status'])).type('text/html').send('<h1>Proxy</h1>'),
	);
	app.get('/revoked', (_request, reply) =>
		reply.status(401).send({ error: { code: 'unauthorized', message: 'Revoked' } }),
	);
	serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => app.close());

const schema = z.object({ authorization: z.string().nullable() });
const createClient = (onUnauthorized?) =>
	createApiClient(() => ({ serverUrl, token: 'secret' }), onUnauthorized);

it('sends the token unless the request is anonymous', async () => {
	const sendEcho = (isAnonymous) =>
		createClient().requestJson({ method: 'GET', path: '/echo', isAnonymous }, schema);
	expect([await sendEcho(false), await sendEcho(true)]).toEqual([
		{ authorization: 'Bearer secret' },
		{ authorization: null },
	]);
});

it.each([
	['/slow', 'timeout', 20],
	['/reset', 'unreachable', undefined],
	['/html/200', 'invalid_response', undefined],
	['/html/401', 'invalid_response', undefined],
	['/html/410', 'invalid_response', undefined],
	['/html/502', 'unavailable', undefined],
])('reports %s as %s and stays signed in', async (path, code, timeoutMs) => {
	const onUnauthorized = vi.fn();
	await expect(
		createClient(onUnauthorized).requestJson({ method: 'GET', path, timeoutMs }, schema),
	).rejects.toMatchObject({ code });
	expect(onUnauthorized).not.toHaveBeenCalled();
});

it('reports the token that the API refuses', async () => {
	const onUnauthorized = vi.fn();
	await expect(
		createClient(onUnauthorized).requestBytes({ method: 'GET', path: '/revoked' }),
	).rejects.toMatchObject({ code: 'unauthorized' });
	expect(onUnauthorized).toHaveBeenCalledWith('secret');
});
