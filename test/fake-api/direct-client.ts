import { RequestError } from '@/errors/request-error';
import type { ApiClient, ApiRequest } from '@/services/api/api-client';
import { accountKeySchema } from '@common/api/encryption-key';
import { ApiError, parseRequest } from '@common/api/errors';
import { pullQuerySchema, pushRequestSchema } from '@common/api/sync';

import type { FakeApi } from './core';

/** Stands between client and server: it may call `execute` now, later or never. */
export type Transport = (request: ApiRequest, execute: () => unknown) => unknown;

function routeRequest(api: FakeApi, userId: string, { method, path, query, body }: ApiRequest) {
	switch (`${method} ${path}`) {
		case 'GET /sync':
			return api.pull(userId, parseRequest(pullQuerySchema, query));
		case 'POST /sync':
			return api.push(userId, parseRequest(pushRequestSchema, body));
		case 'GET /account/key':
			return { key: api.getKey(userId) };
		case 'POST /account/key':
			return { key: api.registerKey(userId, parseRequest(accountKeySchema, body)) };
		case 'PUT /account/key':
			return { key: api.replaceWrappedKey(userId, parseRequest(accountKeySchema, body)) };
		default:
			throw new Error(`The direct client has no route ${method} ${path}`);
	}
}

/** An ApiClient for the sync and key routes of `api`, without HTTP. */
export function createDirectClient(
	api: FakeApi,
	userId: string,
	transport: Transport = (_request, execute) => execute(),
): ApiClient {
	const sendRequest = async (request: ApiRequest): Promise<never> =>
		transport(request, () => {
			try {
				return routeRequest(api, userId, request);
			} catch (error) {
				throw error instanceof ApiError
					? new RequestError(error.code, error.detail)
					: error;
			}
		}) as never;
	return { requestJson: sendRequest, requestBytes: sendRequest, sendRequest };
}
