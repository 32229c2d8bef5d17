import type { FastifyInstance } from 'fastify';

import { setPasswordRequestSchema } from '@common/api/account';
import type { AccountResponse, DevicesResponse } from '@common/api/account';
import { parseRequest } from '@common/api/errors';
import { idParamsSchema } from '@common/api/primitives';

import type { ServerContext } from '../context';
import { getSession } from '../http/authentication';
import { changePassword } from '../services/account/passwords';
import { isSessionFresh, listDevices, revokeSession } from '../services/account/sessions';
import { deleteUser, getUser } from '../services/account/users';
import { removeOrphanFiles } from '../services/photos/orphan-files';

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
	app.get('/account', async (request): Promise<AccountResponse> => {
		const session = getSession(request);
		return {
			user: await getUser(context.pool, session.userId),
			usedBytes: session.usedBytes,
			quotaBytes: context.config.accountQuotaBytes,
			isSessionFresh: isSessionFresh(context, session),
		};
	});

	app.delete('/account', async (request, reply) => {
		const { userId } = getSession(request);
		await deleteUser(context.pool, userId);
		context.changeNotifier.publishChange(userId);
		context.backgroundTasks.startTask("Removing a deleted account's files failed", () =>
			removeOrphanFiles(context, userId),
		);
		return reply.status(204).send();
	});

	app.put('/account/password', async (request, reply) => {
		const body = parseRequest(setPasswordRequestSchema, request.body);
		await changePassword(context, getSession(request), body);
		return reply.status(204).send();
	});

	app.get('/account/devices', async (request): Promise<DevicesResponse> => {
		return { devices: await listDevices(context, getSession(request)) };
	});

	app.delete('/account/devices/:id', async (request, reply) => {
		const { id } = parseRequest(idParamsSchema, request.params);
		await revokeSession(context, getSession(request).userId, id);
		return reply.status(204).send();
	});

	app.post('/auth/logout', async (request, reply) => {
		const session = getSession(request);
		await revokeSession(context, session.userId, session.id);
		return reply.status(204).send();
	});
}
