import type { FastifyInstance } from 'fastify';

import { accountKeySchema } from '@common/api/encryption-key';
import type { AccountKeyResponse } from '@common/api/encryption-key';
import { parseRequest } from '@common/api/errors';

import type { ServerContext } from '../context';
import { getSession } from '../http/authentication';
import {
	getAccountKey,
	registerAccountKey,
	replaceWrappedKey,
} from '../services/account/encryption-key';

export function registerEncryptionKeyRoutes(app: FastifyInstance, context: ServerContext): void {
	app.get('/account/key', async (request): Promise<AccountKeyResponse> => {
		return { key: await getAccountKey(context.pool, getSession(request).userId) };
	});

	app.post('/account/key', async (request): Promise<AccountKeyResponse> => {
		const key = parseRequest(accountKeySchema, request.body);
		return { key: await registerAccountKey(context, getSession(request).userId, key) };
	});

	app.put('/account/key', async (request): Promise<AccountKeyResponse> => {
		const key = parseRequest(accountKeySchema, request.body);
		return { key: await replaceWrappedKey(context.pool, getSession(request).userId, key) };
	});
}
