import type { FastifyInstance } from 'fastify';

import { createApiError, parseRequest } from '@common/api/errors';
import { MAX_PUSH_BYTES } from '@common/api/limits';
import { idParamsSchema } from '@common/api/primitives';
import { pullQuerySchema, pushRequestSchema, putRecordRequestSchema } from '@common/api/sync';

import type { ServerContext } from '../context';
import { getBearerToken, getSession } from '../http/authentication';
import { pullRecords } from '../services/sync/pull';
import { pushRecords } from '../services/sync/push';

const PUSH_OPTIONS = { bodyLimit: MAX_PUSH_BYTES, config: { checksSession: true } };

export function registerSyncRoutes(app: FastifyInstance, context: ServerContext): void {
	app.get('/sync', (request, reply) => {
		const query = parseRequest(pullQuerySchema, request.query);
		const disconnection = new AbortController();
		reply.raw.once('close', () => {
			if (!reply.raw.writableEnded) disconnection.abort();
		});
		const session = getSession(request);
		const pull = pullRecords(context, session, query, disconnection.signal);
		return context.pollingSessions.trackPoll(getBearerToken(request), session, pull);
	});

	app.post('/sync', PUSH_OPTIONS, (request) => {
		const body = parseRequest(pushRequestSchema, request.body);
		const session = getSession(request);
		return pushRecords(context, session, body);
	});

	app.put('/entries/:id', { ...PUSH_OPTIONS, compress: false }, async (request) => {
		const { id } = parseRequest(idParamsSchema, request.params);
		const { cursor, ...write } = parseRequest(putRecordRequestSchema, request.body);
		const session = getSession(request);
		const batch = { cursor, records: [{ id, ...write }] };
		const { writeId, results } = await pushRecords(context, session, batch);
		const [result] = results;
		if (result?.error) throw createApiError(result.error);
		return { updatedAt: result?.updatedAt, writeId };
	});
}
