import { buffer } from 'node:stream/consumers';

import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';

import { setPasswordRequestSchema } from '../../common/api/account';
import { accountKeySchema } from '../../common/api/encryption-key';
import { ApiError, createApiError, parseRequest } from '../../common/api/errors';
import { FRESH_SESSION_MS, MAX_PHOTO_UPLOAD_BYTES } from '../../common/api/limits';
import {
	PHOTO_FILE_FIELD,
	PHOTO_KEY_ID_HEADER,
	photoAddressSchema,
	photoLookupRequestSchema,
	photoUploadQuerySchema,
} from '../../common/api/photos';
import { idParamsSchema } from '../../common/api/primitives';
import { pullQuerySchema, pushRequestSchema, putRecordRequestSchema } from '../../common/api/sync';
import { readUploadedFile } from '../../server/http/multipart';
import { detectContentType } from '../../server/services/photos/upload';
import type { FakeApi } from './core';

export function authenticateRequest(api: FakeApi, request: FastifyRequest) {
	const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
	for (const account of api.accounts.values()) {
		const session = account.sessions.get(token);
		if (session) return { account, userId: account.id, session, token, request };
	}
	throw new ApiError('unauthorized', 'The bearer token is missing, unknown or revoked');
}

/** Resolves to false if `timeoutMs` passes or the client disconnects first. */
function waitForChange(api: FakeApi, userId: string, timeoutMs: number, reply: FastifyReply) {
	return new Promise<boolean>((resolve) => {
		setTimeout(resolve, timeoutMs, false).unref();
		reply.raw.once('close', () => resolve(false));
		api.changes.once(userId, () => resolve(true));
	});
}

type Handler = (call: ReturnType<typeof authenticateRequest>, reply: FastifyReply) => unknown;

export function registerFakeSessionRoutes(app: FastifyInstance, api: FakeApi): void {
	/** A handler that returns nothing answers 204. */
	function addRoute(method: HTTPMethods, url: string, handler: Handler): void {
		app.route({
			method,
			url,
			async handler(request, reply) {
				const body = await handler(authenticateRequest(api, request), reply);
				return reply.status(body === undefined ? 204 : 200).send(body);
			},
		});
	}

	addRoute('POST', '/auth/logout', ({ account, token }) => {
		account.sessions.delete(token);
		api.changes.emit(account.id);
	});
	addRoute('GET', '/account', ({ account, session }) => ({
		user: api.getUser(account.id),
		usedBytes: account.usedBytes,
		quotaBytes: api.quotaBytes,
		isSessionFresh: api.getTime() - session.createdAt < FRESH_SESSION_MS,
	}));
	addRoute('DELETE', '/account', ({ userId }) => {
		api.accounts.delete(userId);
		api.changes.emit(userId);
	});
	addRoute('PUT', '/account/password', ({ account, session, request }) => {
		const { password, currentPassword } = parseRequest(setPasswordRequestSchema, request.body);
		if (currentPassword && currentPassword !== account.password) {
			throw new ApiError('invalid_credentials', 'Wrong currentPassword');
		}
		if (!currentPassword && api.getTime() - session.createdAt >= FRESH_SESSION_MS) {
			throw new ApiError('reauthentication_required', 'Expected currentPassword');
		}
		account.password = password;
	});
	addRoute('GET', '/account/devices', ({ account, session }) => ({
		devices: [...account.sessions.values()].map((device) => ({
			...device,
			lastSeenAt: device.createdAt,
			isCurrent: device === session,
		})),
	}));
	addRoute('DELETE', '/account/devices/:id', ({ account, request }) => {
		const { id } = parseRequest(idParamsSchema, request.params);
		const [token] = [...account.sessions].find(([, session]) => session.id === id) ?? [];
		if (!token) throw new ApiError('not_found', `No device with id ${id}`);
		account.sessions.delete(token);
		api.changes.emit(account.id);
	});

	addRoute('GET', '/account/key', ({ userId }) => ({ key: api.getKey(userId) }));
	addRoute('POST', '/account/key', ({ userId, request }) => ({
		key: api.registerKey(userId, parseRequest(accountKeySchema, request.body)),
	}));
	addRoute('PUT', '/account/key', ({ userId, request }) => ({
		key: api.replaceWrappedKey(userId, parseRequest(accountKeySchema, request.body)),
	}));

	addRoute('GET', '/sync', async ({ userId, request }, reply) => {
		const query = parseRequest(pullQuerySchema, request.query);
		const deadline = Date.now() + query.timeoutSeconds * 1000;
		const { keyId } = api.getUser(userId);
		for (;;) {
			const page = api.pull(authenticateRequest(api, request).userId, query);
			const timeoutMs = deadline - Date.now();
			const isFinal = page.rows.length > 0 || page.keyId !== keyId || timeoutMs <= 0;
			if (isFinal || !(await waitForChange(api, userId, timeoutMs, reply))) return page;
		}
	});
	addRoute('POST', '/sync', ({ userId, request }) =>
		api.push(userId, parseRequest(pushRequestSchema, request.body)),
	);
	addRoute('PUT', '/entries/:id', ({ userId, request }) => {
		const params = parseRequest(idParamsSchema, request.params);
		const { cursor, ...write } = parseRequest(putRecordRequestSchema, request.body);
		const { writeId, results } = api.push(userId, {
			cursor,
			records: [{ ...write, ...params }],
		});
		if (results[0]?.error) throw createApiError(results[0].error);
		return { writeId, updatedAt: results[0]?.updatedAt };
	});

	addRoute('POST', '/photos', async ({ userId, request }) => {
		const query = parseRequest(photoUploadQuerySchema, request.query);
		const bytes = await buffer(
			readUploadedFile(request, PHOTO_FILE_FIELD, MAX_PHOTO_UPLOAD_BYTES),
		);
		const contentType = await detectContentType(bytes, query.keyId ?? null);
		api.uploadPhoto(userId, { ...query, bytes, contentType });
		return { remoteKey: query.photoId };
	});
	addRoute('POST', '/photos/lookup', ({ userId, request }) => ({
		photos: api.lookupPhotos(
			userId,
			parseRequest(photoLookupRequestSchema, request.body).photoIds,
		),
	}));
	addRoute('GET', '/photos/:photoId/:variant', ({ userId, request }, reply) => {
		const photo = api.downloadPhoto(userId, parseRequest(photoAddressSchema, request.params));
		reply.type(photo.contentType);
		if (photo.keyId) reply.header(PHOTO_KEY_ID_HEADER, photo.keyId);
		return Buffer.from(photo.bytes);
	});
}
