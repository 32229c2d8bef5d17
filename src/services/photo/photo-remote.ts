import { hasErrorCode, RequestError } from '@/errors/request-error';
import type { PhotoFiles } from '@/platform/photo-files/types';
import type { ImageBytes } from '@/types/photo';
import {
	PHOTO_FILE_FIELD,
	PHOTO_KEY_ID_HEADER,
	type PhotoAddress,
	photoLookupResponseSchema,
	photoUploadResponseSchema,
	type PhotoVariant,
} from '@common/api/photos';

import type { ApiClient } from '../api/api-client';
import type { AccountCipher } from '../encryption/account-cipher';
import type { PhotoIntegrity } from '../encryption/photo-verification';
import type { PhotoRemote } from './photo-library';

const TIMEOUTS_MS: Readonly<Record<PhotoVariant, number>> = {
	thumbnail: 30_000,
	display: 3 * 60_000,
	original: 20 * 60_000,
};

export interface PhotoConnection {
	readonly api: ApiClient;
	readonly cipher: AccountCipher | null;
	readonly files: Pick<PhotoFiles, 'createUploadForm'>;
	readonly signal?: AbortSignal;
	/** Sees each download in an encrypted account, and rejects to refuse it. */
	readonly verifyDownload?: (address: PhotoAddress, integrity: PhotoIntegrity) => Promise<void>;
}

function toCipherAddress({ photoId, variant }: PhotoAddress): string {
	return `photo/${photoId}/${variant}`;
}

async function uploadFile(
	{ api, cipher, files, signal }: PhotoConnection,
	address: PhotoAddress,
	bytes: ImageBytes,
): Promise<string> {
	const payload = cipher ? await cipher.encryptBytes(bytes, toCipherAddress(address)) : bytes;
	const { body, release } = files.createUploadForm(PHOTO_FILE_FIELD, payload);
	const query = { ...address, keyId: cipher?.keyId };
	const timeoutMs = TIMEOUTS_MS[address.variant];
	const request = { method: 'POST', path: '/photos', query, body, timeoutMs, signal } as const;
	return (await api.requestJson(request, photoUploadResponseSchema).finally(release)).remoteKey;
}

async function downloadFile(
	{ api, cipher, signal, verifyDownload }: PhotoConnection,
	address: PhotoAddress,
): Promise<ImageBytes | null> {
	const path = `/photos/${address.photoId}/${address.variant}`;
	const timeoutMs = TIMEOUTS_MS[address.variant];
	try {
		const response = await api.requestBytes({ method: 'GET', path, timeoutMs, signal });
		const keyId = response.getHeader(PHOTO_KEY_ID_HEADER);
		if (keyId === null) {
			if (cipher) await verifyDownload?.(address, 'plaintext');
			return response.bytes;
		}
		const bytes = await cipher
			?.decryptBytes(response.bytes, toCipherAddress(address))
			.catch(() => null);
		if (cipher) await verifyDownload?.(address, bytes ? 'authenticated' : 'damaged');
		if (!bytes) throw new RequestError('unknown_key');
		return bytes;
	} catch (error) {
		if (hasErrorCode(error, 'not_found')) return null;
		throw error;
	}
}

export function createPhotoRemote(connection: PhotoConnection): PhotoRemote {
	const { api, cipher, signal } = connection;
	return {
		keyId: cipher?.keyId ?? null,
		async listFiles(photoIds) {
			const request = {
				method: 'POST',
				path: '/photos/lookup',
				body: { photoIds },
				signal,
			} as const;
			return (await api.requestJson(request, photoLookupResponseSchema)).photos;
		},
		uploadFile: (address, bytes) => uploadFile(connection, address, bytes),
		downloadFile: (address) => downloadFile(connection, address),
	};
}
