import { and, count, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Transaction } from '@/db/database';
import { isAnyOf } from '@/db/expressions';
import { photoStates } from '@/db/schema/photo-states';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { SERVER_RESET_COUNT } from '../sync/sync-values';
import type { PhotoLibrary } from './photo-library';

const HANDLED_RESET_COUNT = defineDeviceValue('photos-reset-count', z.int(), 0);

/** The columns of a photo that is due to be compared with the server and sent if it is missing. */
export const QUEUED_UPLOAD = {
	uploadState: 'pending',
	uploadAt: 0,
	uploadFailureCount: 0,
	uploadError: null,
	uploadRevision: sql`${photoStates.uploadRevision} + 1`,
} as const;

export const HAS_UNSENT_ORIGINAL = sql`original_byte_count > 0 and not is_original_uploaded`;
const IS_FAILED = sql`upload_state = 'failed' and is_referenced`;

export function queueUploads(
	{ journal, events }: PhotoLibrary,
	transaction: Transaction,
	condition?: SQL,
): void {
	// An `uploadAt` of 1 is due too, but after the photos that were just added.
	const values = { ...QUEUED_UPLOAD, uploadAt: 1 };
	transaction.add(journal.database.orm.update(photoStates).set(values).where(condition));
	transaction.onCommit(() => events.emit('uploadsChanged'));
}

/**
 * After a 410 or a change of key, queues every photo, so that what the server lacks or holds under
 * another key is sent again.
 */
export function recheckPhotosAfterReset(library: PhotoLibrary): Promise<void> {
	const { journal } = library;
	return journal.database.write(async (transaction) => {
		const resetCount = await getDeviceValue(journal, SERVER_RESET_COUNT);
		if (resetCount === (await getDeviceValue(journal, HANDLED_RESET_COUNT))) return;
		writeDeviceValue(journal, transaction, HANDLED_RESET_COUNT, resetCount);
		queueUploads(library, transaction);
	});
}

/** Retries the failed uploads among `photoIds`, or all of them. */
export function retryUploads(library: PhotoLibrary, photoIds?: readonly string[]): Promise<void> {
	const condition = and(IS_FAILED, photoIds && isAnyOf(photoStates.id, photoIds));
	return library.journal.database.write((transaction) =>
		queueUploads(library, transaction, condition),
	);
}

/** Counts the failed uploads among `photoIds`, or all of them, and gives the error of one. */
export async function summarizeFailedUploads({ database }: Journal, photoIds?: readonly string[]) {
	const [summary] = await database.orm
		.select({ failedCount: count(), errorMessage: photoStates.uploadError })
		.from(photoStates)
		.where(and(IS_FAILED, photoIds && isAnyOf(photoStates.id, photoIds)));
	return summary ?? { failedCount: 0, errorMessage: null };
}
