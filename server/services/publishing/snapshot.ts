import { randomInt } from 'node:crypto';

import { sumBy } from 'es-toolkit/math/sumBy';
import { fileTypeFromBuffer } from 'file-type';

import { ApiError } from '@common/api/errors';
import type { PublishRequest, Snapshot } from '@common/api/publishing';

import { RECORD_OVERHEAD_BYTES } from '../sync/write-plan';

const SLUG_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SLUG_LENGTH = 10;
export const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

export interface DecodedPage {
	readonly snapshot: Snapshot;
	readonly fingerprint: string | null;
	/** In the order of `snapshot.photos`. */
	readonly photoFiles: readonly Buffer[];
	/** What the page adds to the account's quota. */
	readonly byteCount: number;
}

export function generateSlug(): string {
	return Array.from(
		{ length: SLUG_LENGTH },
		() => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)],
	).join('');
}

export function formatPageUrl(publicUrl: string, slug: string): string {
	return `${publicUrl}/p/${slug}`;
}

async function decodePhoto(jpegBase64: string, index: number): Promise<Buffer> {
	const bytes = Buffer.from(jpegBase64, 'base64');
	if ((await fileTypeFromBuffer(bytes))?.mime === 'image/jpeg') return bytes;
	const field = `photos.${index}.jpegBase64`;
	throw new ApiError('unsupported_media_type', `${field} is not a JPEG`, { field });
}

export async function decodePage({
	photos,
	fingerprint,
	...content
}: PublishRequest): Promise<DecodedPage> {
	const photoFiles = await Promise.all(
		photos.map((photo, index) => decodePhoto(photo.jpegBase64, index)),
	);
	const snapshot = {
		...content,
		photos: photos.map(({ id, width, height }) => ({ id, width, height })),
	};
	const byteCount =
		RECORD_OVERHEAD_BYTES +
		Buffer.byteLength(JSON.stringify(snapshot)) +
		sumBy(photoFiles, (file) => file.length);
	return { snapshot, fingerprint, photoFiles, byteCount };
}

export function createMissingEntryError(entryId: string): ApiError {
	return new ApiError(
		'not_found',
		`Entry ${entryId} is not stored in this account, or is deleted`,
	);
}

/** `entryPhotoIds` are those that the account's record of the entry lists. */
export function assertOwnPhotos({ photos }: Snapshot, entryPhotoIds: readonly string[]): void {
	const index = photos.findIndex(({ id }) => !entryPhotoIds.includes(id));
	if (index === -1) return;
	const field = `photos.${index}.id`;
	throw new ApiError('not_found', `${field} is not a photo of the entry`, { field });
}
