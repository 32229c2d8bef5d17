import { fileTypeFromBuffer } from 'file-type';

import { ApiError, createApiError } from '@common/api/errors';
import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';
import { PHOTO_FILE_FIELD } from '@common/api/photos';
import type { PhotoAddress } from '@common/api/photos';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import type { Session } from '../account/sessions';
import { lockAccount } from '../account/users';
import type { SyncState } from '../account/users';
import { findKeyError, findQuotaError } from '../account/write-guards';
import { findPhoto } from './download';
import { claimFile, releaseFile, removeOrphanFiles, reserveFile } from './orphan-files';

const IMAGE_TYPE_PATTERN = /^image\/(jpeg|a?png|webp|gif|avif|hei[cf](-sequence)?)$/;
/** The sample size that file-type recommends. */
const HEADER_BYTES = 4100;

export interface PhotoUpload extends PhotoAddress {
	readonly keyId: string | null;
	readonly chunks: AsyncIterable<Buffer>;
}

interface StoredFile {
	readonly storageKey: string;
	readonly contentType: string;
	readonly byteCount: number;
}

export async function detectContentType(header: Buffer, keyId: string | null): Promise<string> {
	if (keyId !== null && header.length > 0) return 'application/octet-stream';
	const contentType = (await fileTypeFromBuffer(header))?.mime ?? '';
	if (IMAGE_TYPE_PATTERN.test(contentType)) return contentType;
	const problem = header.length === 0 ? 'is empty' : 'is not JPEG, PNG, WebP, GIF, AVIF or HEIF';
	throw new ApiError('unsupported_media_type', `${PHOTO_FILE_FIELD} ${problem}`, {
		field: PHOTO_FILE_FIELD,
	});
}

function assertWritable(
	context: ServerContext,
	state: SyncState,
	keyId: string | null,
	addedBytes: number,
): void {
	const error =
		findKeyError(state.keyId, keyId) ??
		findQuotaError(state.usedBytes + addedBytes, context.config.accountQuotaBytes);
	if (error) throw createApiError(error);
}

/** Streams the upload to the store, and stops at the first chunk that fails the type or quota check. */
async function storeFile(
	context: ServerContext,
	session: Session,
	upload: PhotoUpload,
	storageKey: string,
): Promise<StoredFile> {
	const replacedBytes = (await findPhoto(context.pool, session.userId, upload))?.byteCount ?? 0;
	const headerChunks: Buffer[] = [];
	const detectType = () => detectContentType(Buffer.concat(headerChunks), upload.keyId);
	let contentType: string | undefined;
	let byteCount = 0;
	async function* inspectChunks() {
		for await (const chunk of upload.chunks) {
			byteCount += chunk.length;
			assertWritable(context, session, upload.keyId, byteCount - replacedBytes);
			if (contentType === undefined) headerChunks.push(chunk);
			if (byteCount >= HEADER_BYTES) contentType ??= await detectType();
			yield chunk;
		}
	}
	await context.photoStore.writeFile(storageKey, inspectChunks());
	return { storageKey, byteCount, contentType: contentType ?? (await detectType()) };
}

/** Returns true if the photo replaced an earlier upload, whose file is now an orphan. */
function insertPhoto(
	context: ServerContext,
	userId: string,
	{ photoId, variant, keyId }: PhotoUpload,
	file: StoredFile,
): Promise<boolean> {
	return runTransaction(context.pool, async (client) => {
		const state = await lockAccount(client, userId);
		const { rows: replacedRows } = await client.query<{ byteCount: number }>(
			`DELETE FROM photos WHERE user_id = $1 AND id = $2 AND variant = $3
			RETURNING byte_count AS "byteCount"`,
			[userId, photoId, variant],
		);
		const addedBytes = file.byteCount - (replacedRows[0]?.byteCount ?? 0);
		assertWritable(context, state, keyId, addedBytes);
		const { contentType, byteCount, storageKey } = file;
		const expiresAt = context.getTime() + PHOTO_GRACE_PERIOD_MS;
		await client.query(
			`WITH charged AS (UPDATE users SET used_bytes = used_bytes + $9 WHERE id = $1)
			INSERT INTO photos (user_id, id, variant, key_id, content_type, byte_count, storage_key, expires_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
			[
				userId,
				photoId,
				variant,
				keyId,
				contentType,
				byteCount,
				storageKey,
				expiresAt,
				addedBytes,
			],
		);
		await claimFile(client, storageKey);
		return replacedRows.length > 0;
	});
}

/** A repeated upload replaces the earlier one, which also repairs a file that the store has lost. */
export async function uploadPhoto(
	context: ServerContext,
	session: Session,
	upload: PhotoUpload,
): Promise<void> {
	const { userId } = session;
	const storageKey = await reserveFile(context, userId);
	try {
		const file = await storeFile(context, session, upload, storageKey);
		if (await insertPhoto(context, userId, upload, file))
			await removeOrphanFiles(context, userId);
	} catch (error) {
		await releaseFile(context, userId, storageKey);
		throw error;
	}
}
