import type { FastifyInstance } from 'fastify';

import { parseRequest } from '@common/api/errors';
import { MAX_PHOTO_UPLOAD_BYTES } from '@common/api/limits';
import {
	PHOTO_FILE_FIELD,
	PHOTO_KEY_ID_HEADER,
	photoAddressSchema,
	photoLookupRequestSchema,
	photoUploadQuerySchema,
} from '@common/api/photos';
import type { PhotoLookupResponse, PhotoUploadResponse } from '@common/api/photos';

import type { ServerContext } from '../context';
import { getSession } from '../http/authentication';
import { readUploadedFile } from '../http/multipart';
import { listStoredPhotos, openPhoto } from '../services/photos/download';
import { uploadPhoto } from '../services/photos/upload';

export function registerPhotoRoutes(app: FastifyInstance, context: ServerContext): void {
	app.post('/photos', async (request): Promise<PhotoUploadResponse> => {
		const {
			photoId,
			variant,
			keyId = null,
		} = parseRequest(photoUploadQuerySchema, request.query);
		const chunks = readUploadedFile(request, PHOTO_FILE_FIELD, MAX_PHOTO_UPLOAD_BYTES);
		await uploadPhoto(context, getSession(request), { photoId, variant, keyId, chunks });
		return { remoteKey: photoId };
	});

	app.post('/photos/lookup', async (request): Promise<PhotoLookupResponse> => {
		const { photoIds } = parseRequest(photoLookupRequestSchema, request.body);
		return { photos: await listStoredPhotos(context, getSession(request).userId, photoIds) };
	});

	app.get('/photos/:photoId/:variant', { compress: false }, async (request, reply) => {
		const address = parseRequest(photoAddressSchema, request.params);
		const photo = await openPhoto(context, getSession(request).userId, address);
		if (photo.keyId !== null) reply.header(PHOTO_KEY_ID_HEADER, photo.keyId);
		return reply
			.type(photo.contentType)
			.header('content-length', photo.byteCount)
			.send(photo.stream);
	});
}
