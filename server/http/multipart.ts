import type { FastifyRequest } from 'fastify';

import { ApiError } from '@common/api/errors';

/** Allowance for boundaries, part headers and small fields. */
const ENVELOPE_BYTES = 16 * 1024;

/**
 * Streams the file part named `field`. Throws an ApiError if the part is missing, malformed, cut
 * short or larger than `maxBytes`, so that a consumer never takes a partial file for a whole one.
 */
export async function* readUploadedFile(
	request: FastifyRequest,
	field: string,
	maxBytes: number,
): AsyncGenerator<Buffer> {
	const createSizeError = () =>
		new ApiError('too_large', `${field} exceeds ${maxBytes} bytes`, { field });
	if (!request.isMultipart()) {
		const message = 'Expected multipart/form-data';
		throw new ApiError('unsupported_media_type', message, { field: 'content-type' });
	}
	if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES)
		throw createSizeError();
	try {
		if (request.raw.destroyed) throw new Error('The connection is closed');
		const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
		const part = await request.file({ limits });
		if (part?.fieldname !== field) throw new Error('The part is missing');
		for await (const chunk of part.file) {
			if (part.file.truncated) break;
			yield chunk;
		}
		if (part.file.truncated) throw createSizeError();
	} catch (error) {
		if (error instanceof ApiError || !(error instanceof Error)) throw error;
		throw new ApiError('invalid_request', `${field}: ${error.message}`, { field });
	} finally {
		// Discards the rest of a refused body, so that the client can finish sending and read the error.
		request.raw.unpipe().resume();
	}
}
