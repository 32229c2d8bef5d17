import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { ApiError } from '@common/api/errors';
import type { ErrorResponse } from '@common/api/errors';

import { getErrorCode } from '../logger';

/** System error codes, and PostgreSQL's disk_full. */
const STORAGE_FULL_CODE_PATTERN = /^(ENOSPC|EDQUOT|EFBIG|53100)$/;
/** Network errors, and SQLSTATE classes 08 (connection), 40 (rollback), 53 (resources), 57 (shutdown). */
const TRANSIENT_CODE_PATTERN =
	/^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|(08|40|53|57)\w{3})$/;
/** pg reports a lost or timed-out connection without a code. */
const TRANSIENT_MESSAGE_PATTERN = /Connection terminated|not queryable|trying to connect/;

function convertToApiError(error: unknown, request: FastifyRequest): ApiError {
	if (error instanceof ApiError) return error;
	const code = getErrorCode(error) ?? '';
	const message = error instanceof Error ? error.message : '';
	const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
	if (status === 413) {
		const { bodyLimit } = request.routeOptions;
		return new ApiError('too_large', `body exceeds ${bodyLimit} bytes`, { field: 'body' });
	}
	if (status === 415) {
		return new ApiError('unsupported_media_type', message, { field: 'content-type' });
	}
	if (status < 500) {
		const field = code.startsWith('FST_ERR_CTP') ? 'body' : 'url';
		return new ApiError('invalid_request', message, { field });
	}
	if (STORAGE_FULL_CODE_PATTERN.test(code)) {
		return new ApiError('storage_full', "The server's storage is full");
	}
	// PostgreSQL ends or refuses a connection with this severity.
	const isFatal = error instanceof pg.DatabaseError && error.severity === 'FATAL';
	if (isFatal || TRANSIENT_CODE_PATTERN.test(code) || TRANSIENT_MESSAGE_PATTERN.test(message)) {
		return new ApiError('unavailable', 'The database or the photo store is unavailable');
	}
	return new ApiError('internal_error', 'Internal server error');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
	const { status, detail } = convertToApiError(error, request);
	if (status >= 500) request.log.error({ err: error }, detail.message);
	if (detail.retryAfterSeconds) reply.header('retry-after', detail.retryAfterSeconds);
	if (status === 401) reply.header('www-authenticate', 'Bearer');
	// Fastify would close the connection, and a client that is still sending would never read the error.
	if (status === 413) reply.header('connection', 'keep-alive');
	reply.status(status).send({ error: detail } satisfies ErrorResponse);
}
