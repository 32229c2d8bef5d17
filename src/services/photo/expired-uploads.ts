import { sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { photoStates } from '@/db/schema/photo-states';
import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';

import type { Journal } from '../journal';
import { QUEUED_UPLOAD } from './upload-queue';

const IS_OF_PENDING_ENTRY = sql`id in (
	select photos.id from records cross join entries using (id) cross join photos using (sort_key)
	where is_pending)`;

/**
 * The server removes a photo that no record has referenced for the grace period. After a long time
 * without sync, this queues the photos of unsent entries to be compared with the server again.
 */
export function requeueExpiredUploads(
	journal: Journal,
	transaction: Transaction,
	lastSyncTime: number | null,
): void {
	if (journal.getTime() - (lastSyncTime ?? 0) < PHOTO_GRACE_PERIOD_MS / 2) return;
	const { orm } = journal.database;
	transaction.add(
		orm
			.update(photoStates)
			.set(QUEUED_UPLOAD)
			.where(sql`upload_state = 'uploaded' and ${IS_OF_PENDING_ENTRY}`),
	);
}
