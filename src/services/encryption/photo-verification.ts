import { count, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Transaction } from '@/db/database';
import { photoStates } from '@/db/schema/photo-states';
import { UserError } from '@/errors/user-error';
import type { PhotoAddress } from '@common/api/photos';

import {
	defineDeviceValue,
	getDeviceValue,
	setDeviceValue,
	writeDeviceValue,
} from '../device-values';
import type { Journal } from '../journal';
import { SERVER_RESET_COUNT } from '../sync/sync-values';

const MESSAGES = {
	damaged: 'The server’s copy of this photo is damaged or was altered.',
	plaintext: 'The server’s copy of this photo isn’t encrypted yet. See Account in Settings.',
};

export type PhotoIntegrity = 'authenticated' | keyof typeof MESSAGES;

/** The recheck of photos that the writer asked for. A server cannot start one with a 410. */
const TRUSTED_RESET_COUNT = defineDeviceValue('trusted-reset-count', z.int().nullable(), null);

/** The latest download that was refused, until it has arrived intact. */
export const REFUSED_PHOTO = defineDeviceValue(
	'refused-photo',
	z
		.object({
			photoId: z.string(),
			variant: z.string(),
			reason: z.enum(['damaged', 'plaintext']),
		})
		.nullable(),
	null,
);

/** Queues every photo, those just pulled included, to have its plaintext replaced on the server. */
export async function writePhotoEncryption(
	journal: Journal,
	transaction: Transaction,
): Promise<void> {
	const resetCount = (await getDeviceValue(journal, SERVER_RESET_COUNT)) + 1;
	writeDeviceValue(journal, transaction, SERVER_RESET_COUNT, resetCount);
	writeDeviceValue(journal, transaction, TRUSTED_RESET_COUNT, resetCount);
	writeDeviceValue(journal, transaction, REFUSED_PHOTO, null);
}

async function isAwaitingEncryption(journal: Journal, photoId: string): Promise<boolean> {
	const [resetCount, trustedCount, [state]] = await Promise.all([
		getDeviceValue(journal, SERVER_RESET_COUNT),
		getDeviceValue(journal, TRUSTED_RESET_COUNT),
		journal.database.orm.select().from(photoStates).where(eq(photoStates.id, photoId)),
	]);
	return resetCount === trustedCount && state !== undefined && state.uploadState !== 'uploaded';
}

/** Rejects a download in an encrypted account that the server could have forged, and records it. */
export async function verifyPhoto(
	journal: Journal,
	address: PhotoAddress,
	integrity: PhotoIntegrity,
): Promise<void> {
	const { photoId, variant } = address;
	if (integrity === 'authenticated') {
		const refused = await getDeviceValue(journal, REFUSED_PHOTO);
		if (
			refused?.photoId === photoId &&
			(refused.variant === variant || refused.reason === 'plaintext')
		)
			await setDeviceValue(journal, REFUSED_PHOTO, null);
	} else if (integrity === 'damaged' || !(await isAwaitingEncryption(journal, photoId))) {
		await setDeviceValue(journal, REFUSED_PHOTO, { photoId, variant, reason: integrity });
		throw new UserError(MESSAGES[integrity]);
	}
}

export async function getPhotoUploadProgress({ database }: Journal) {
	const [progress] = await database.orm
		.select({
			completedCount: sql<number>`count(*) filter (where upload_state = 'uploaded')`,
			totalCount: count(),
		})
		.from(photoStates)
		.where(sql`is_referenced`);
	return progress ?? { completedCount: 0, totalCount: 0 };
}
