import type { FastifyInstance, FastifyRequest } from 'fastify';

import { parseRequest } from '@common/api/errors';
import { idParamsSchema } from '@common/api/primitives';
import {
	MAX_PUBLISH_BYTES,
	postParamsSchema,
	publishRequestSchema,
	registerPostRequestSchema,
} from '@common/api/publishing';

import type { ServerContext } from '../context';
import { getSession } from '../http/authentication';
import { listPublications, publishPage, removePage } from '../services/publishing/publications';
import type { EntryAddress } from '../services/publishing/publications';
import { decodePage } from '../services/publishing/snapshot';
import { getEntryStats, registerPost, unregisterPost } from '../services/publishing/statistics';

function getEntryAddress(request: FastifyRequest): EntryAddress {
	return {
		userId: getSession(request).userId,
		entryId: parseRequest(idParamsSchema, request.params).id,
	};
}

export function registerPublishingRoutes(app: FastifyInstance, context: ServerContext): void {
	app.get('/publications', async (request) => ({
		publications: await listPublications(context, getSession(request).userId),
	}));

	app.post('/entries/:id/publish', { bodyLimit: MAX_PUBLISH_BYTES }, async (request) => {
		const address = getEntryAddress(request);
		const page = await decodePage(parseRequest(publishRequestSchema, request.body));
		return publishPage(context, address, page);
	});

	app.delete('/entries/:id/publish', async (request, reply) => {
		await removePage(context, getEntryAddress(request));
		return reply.status(204).send();
	});

	app.get('/entries/:id/stats', async (request) =>
		getEntryStats(context, getEntryAddress(request)),
	);

	app.put('/entries/:id/posts/:postId', async (request, reply) => {
		const { postId } = parseRequest(postParamsSchema, request.params);
		const { url } = parseRequest(registerPostRequestSchema, request.body);
		await registerPost(context, getEntryAddress(request), { id: postId, url });
		return reply.status(204).send();
	});

	app.delete('/entries/:id/posts/:postId', async (request, reply) => {
		const { postId } = parseRequest(postParamsSchema, request.params);
		await unregisterPost(context, getEntryAddress(request), postId);
		return reply.status(204).send();
	});
}
