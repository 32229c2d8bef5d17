import { lte, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';

import { entries } from '@/db/schema/entries';
import { TRASH_RETENTION_MS } from '@common/api/limits';

import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { SYNC_CHECKPOINT } from '../sync/sync-values';
import { updateEntries } from './entry-store';
import { purgeFromTrash } from './entry-updates';
import { readEntryContent } from './read-entry';

const BATCH_SIZE = 200;

/**
 * Purges what has been in Trash for 30 days. `deletedAt` may come from another device's clock, but
 * it arrived no later than the last sync, so the 30 days must also have passed since that.
 */
export async function purgeExpiredTrash(journal: Journal): Promise<void> {
	const cutoffTime = journal.getTime() - TRASH_RETENTION_MS;
	const { lastSyncTime } = await getDeviceValue(journal, SYNC_CHECKPOINT);
	if (lastSyncTime !== null && lastSyncTime > cutoffTime) return;
	const rows = await journal.database.orm
		.select({ id: entries.id })
		.from(entries)
		.where(sql`deleted and ${lte(entries.deletedAt, cutoffTime)}`);
	for (const ids of chunk(
		rows.map(({ id }) => id),
		BATCH_SIZE,
	)) {
		await updateEntries(journal, ids, (state, author) =>
			(readEntryContent(state).deletedAt ?? Infinity) <= cutoffTime
				? purgeFromTrash(state, author)
				: state,
		);
	}
}
