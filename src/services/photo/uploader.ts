import { and, eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import { photoStates } from '@/db/schema/photo-states';
import { hasErrorCode } from '@/errors/request-error';
import { describeError } from '@/errors/user-error';
import type { Network } from '@/platform/network/types';
import type { PhotoVariant, StoredPhoto } from '@common/api/photos';

import { getDeviceValue } from '../device-values';
import type { PhotoState } from './local-files';
import { PhotoError } from './photo-error';
import type { PhotoLibrary, PhotoRemote } from './photo-library';
import { UPLOADS_ORIGINALS } from './photo-settings';
import { readVariant } from './read-photo';

export const RETRY_DELAYS_MS: readonly number[] = [5000, 30_000, 5 * 60_000];
const BATCH_SIZE = 25;
const MAX_CONCURRENT_UPLOADS = 2;

interface UploadBatch {
	readonly library: PhotoLibrary;
	readonly remote: PhotoRemote;
	readonly storedFiles: Promise<readonly StoredPhoto[]>;
}

/** Sends each variant that the server lacks or holds under another key. */
async function uploadPhoto(
	{ library, remote, storedFiles }: UploadBatch,
	{ id: photoId, originalByteCount }: PhotoState,
): Promise<Partial<PhotoState>> {
	const files = (await storedFiles).filter((file) => file.photoId === photoId);
	const findFile = (variant: PhotoVariant) => files.find((file) => file.variant === variant);
	const isCurrent = (variant: PhotoVariant) => findFile(variant)?.keyId === remote.keyId;
	let remoteKey = files[0]?.photoId ?? null;
	const sendVariant = async (variant: PhotoVariant) => {
		if (originalByteCount === 0 && !findFile(variant) && variant === 'original') return false;
		const bytes = await readVariant(library, { photoId, variant });
		if (bytes) remoteKey = await remote.uploadFile({ photoId, variant }, bytes);
		// Without the original, the photo is another device's to send.
		else if (originalByteCount > 0) throw new PhotoError('damaged');
		return bytes !== null;
	};

	if (!isCurrent('thumbnail')) await sendVariant('thumbnail');
	if (!isCurrent('display')) await sendVariant('display');

	// A smaller "original" is a shrunk copy that another device restored from a backup.
	const storedByteCount = findFile('original')?.byteCount ?? 0;
	let isOriginalUploaded = isCurrent('original') && storedByteCount >= originalByteCount;
	const hasStaleKey = storedByteCount > 0 && !isCurrent('original');
	if (hasStaleKey || (await getDeviceValue(library.journal, UPLOADS_ORIGINALS))) {
		isOriginalUploaded ||= await sendVariant('original');
	}
	return {
		uploadState: 'uploaded',
		uploadAt: null,
		uploadError: null,
		remoteKey,
		isOriginalUploaded,
	};
}

function toFailedState(state: PhotoState, error: unknown, time: number): Partial<PhotoState> {
	const retryDelay = RETRY_DELAYS_MS[state.uploadFailureCount];
	return {
		uploadState: 'failed',
		uploadFailureCount: state.uploadFailureCount + 1,
		uploadError: describeError(error),
		uploadAt: retryDelay === undefined ? null : time + retryDelay,
	};
}

/** Leaves a photo queued if it was queued again during the attempt. */
async function saveOutcome(
	{ journal: { database }, events }: PhotoLibrary,
	{ id, uploadRevision }: PhotoState,
	outcome: Partial<PhotoState>,
): Promise<void> {
	const isUnchanged = and(eq(photoStates.id, id), eq(photoStates.uploadRevision, uploadRevision));
	await database.write((transaction) =>
		transaction.add(database.orm.update(photoStates).set(outcome).where(isUnchanged)),
	);
	events.emit('uploadsChanged');
}

/**
 * Uploads one batch of the photos that are due. Returns the milliseconds until it should run again,
 * or null if only a change can give it work. Time offline or signed out uses up no retry.
 */
export async function uploadDuePhotos(
	library: PhotoLibrary,
	network: Pick<Network, 'isOnline'>,
): Promise<number | null> {
	const { journal } = library;
	const remote = await library.getRemote();
	if (!remote || !(await network.isOnline())) return null;
	const queuedStates = await journal.database.orm
		.select()
		.from(photoStates)
		.where(sql`upload_at is not null and is_referenced`)
		.orderBy(photoStates.uploadAt)
		.limit(BATCH_SIZE);
	const getDelay = ({ uploadAt }: PhotoState) => (uploadAt ?? 0) - journal.getTime();
	const dueStates = queuedStates.filter((state) => getDelay(state) <= 0);
	if (dueStates.length === 0) return queuedStates[0] ? getDelay(queuedStates[0]) : null;

	const batch = { library, remote, storedFiles: remote.listFiles(dueStates.map(({ id }) => id)) };
	let isInterrupted = false;
	const attemptUpload = async (state: PhotoState) => {
		if (isInterrupted) return;
		try {
			await saveOutcome(library, state, await uploadPhoto(batch, state));
		} catch (error) {
			if (hasErrorCode(error, 'cancelled', 'unauthorized') || !(await network.isOnline())) {
				isInterrupted = true;
			} else {
				await saveOutcome(library, state, toFailedState(state, error, journal.getTime()));
			}
		}
	};
	const enqueue = pLimit(MAX_CONCURRENT_UPLOADS);
	await Promise.all(dueStates.map((state) => enqueue(attemptUpload, state)));
	return isInterrupted ? null : 0;
}
