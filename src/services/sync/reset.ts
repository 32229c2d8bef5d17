import { not } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { records } from '@/db/schema/records';

import { getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { SERVER_RESET_COUNT, SYNC_CHECKPOINT } from './sync-values';

/** Discards what the device knows of the server's contents. No record is deleted. */
export async function writeSyncReset(journal: Journal, transaction: Transaction): Promise<void> {
	const { lastSyncTime } = await getDeviceValue(journal, SYNC_CHECKPOINT);
	const resetCount = await getDeviceValue(journal, SERVER_RESET_COUNT);
	transaction.add(
		journal.database.orm
			.update(records)
			.set({ baseUpdatedAt: null, isPending: true })
			.where(not(records.isDraft)),
	);
	writeDeviceValue(journal, transaction, SYNC_CHECKPOINT, {
		...SYNC_CHECKPOINT.defaultValue,
		lastSyncTime,
	});
	writeDeviceValue(journal, transaction, SERVER_RESET_COUNT, resetCount + 1);
	transaction.onCommit(() => journal.events.emit('serverReset'));
}
