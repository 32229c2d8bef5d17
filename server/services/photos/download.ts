import type { Readable } from 'node:stream';

import { ApiError } from '@common/api/errors';
import type { PhotoAddress, StoredPhoto } from '@common/api/photos';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';

interface PhotoRow extends StoredPhoto {
	readonly contentType: string;
	readonly storageKey: string;
}

const PHOTO_COLUMNS = `id AS "photoId", variant, key_id AS "keyId", byte_count AS "byteCount",
	content_type AS "contentType", storage_key AS "storageKey"`;

export async function findPhoto(
	database: Queryable,
	userId: string,
	{ photoId, variant }: PhotoAddress,
): Promise<PhotoRow | undefined> {
	const { rows } = await database.query<PhotoRow>({
		name: 'find-photo',
		text: `SELECT ${PHOTO_COLUMNS} FROM photos WHERE user_id = $1 AND id = $2 AND variant = $3`,
		values: [userId, photoId, variant],
	});
	return rows[0];
}

export async function openPhoto(
	context: ServerContext,
	userId: string,
	address: PhotoAddress,
): Promise<PhotoRow & { stream: Readable }> {
	const photo = await findPhoto(context.pool, userId, address);
	const stream = photo && (await context.photoStore.openFile(photo.storageKey));
	if (!photo || !stream) {
		throw new ApiError(
			'not_found',
			`Photo ${address.photoId} has no ${address.variant} variant`,
		);
	}
	return { ...photo, stream };
}

/** Asks the store as well: a restored database can list files that were removed after its backup. */
export async function listStoredPhotos(
	context: ServerContext,
	userId: string,
	photoIds: readonly string[],
): Promise<StoredPhoto[]> {
	const { rows } = await context.pool.query<PhotoRow>(
		`SELECT ${PHOTO_COLUMNS} FROM photos WHERE user_id = $1 AND id = ANY ($2) ORDER BY id, variant`,
		[userId, photoIds],
	);
	const hasFile = await Promise.all(
		rows.map((row) => context.photoStore.hasFile(row.storageKey)),
	);
	return rows
		.filter((_, index) => hasFile[index])
		.map(({ photoId, variant, keyId, byteCount }) => ({ photoId, variant, keyId, byteCount }));
}
