import { eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { records } from '@/db/schema/records';
import { compileStatement, sqlBuilder } from '@/db/statements';
import { RequestError } from '@/errors/request-error';
import type { RecordRow } from '@common/api/sync';

import { writeDeviceValue } from '../device-values';
import { requeueExpiredUploads } from '../photo/expired-uploads';
import { mergeRecords } from '../record/merge';
import { loadRecords, type RecordChange, writeRecords } from '../record/record-store';
import type { DecodedPage } from './decode-page';
import { loadCheckpoint, type SyncSession } from './sync-session';
import { SYNC_CHECKPOINT, type UnreadableReason } from './sync-values';

/** The stored state descends from the pushed one, so no merge is needed. */
const CONFIRM_PUSHES_SQL = `
	update records
	set base_updated_at = value ->> 'updatedAt', is_pending = revision != value ->> 'sentRevision'
	from json_each(?) where records.id = value ->> 'id'`;

export const updateSyncStatus = compileStatement<{
	id: string;
	updatedAt: number | null;
	isPending: number;
}>(
	sqlBuilder
		.update(records)
		.set({
			baseUpdatedAt: sql`${sql.placeholder('updatedAt')}`,
			isPending: sql`${sql.placeholder('isPending')}`,
		})
		.where(eq(records.id, sql.placeholder('id'))),
);

/** Merges the page that follows the cursor `since`, and stores its cursor, in one transaction. */
export function applyPage(
	session: SyncSession,
	since: string | null,
	{ page, confirmations, decodedRows }: DecodedPage,
): Promise<void> {
	const { journal, cipher } = session;
	return journal.database.write(async (transaction) => {
		// The cursor commits with the page, so a page lost to a power cut is pulled again.
		transaction.skipDiskSync();
		const ids = decodedRows.map(({ row }) => row.id);
		const [checkpoint, storedRecords] = await Promise.all([
			loadCheckpoint(session),
			loadRecords(journal, ids),
		]);
		if (checkpoint.cursor !== since) throw new RequestError('cancelled');
		const unreadableRows = new Map(Object.entries(checkpoint.unreadableRows));
		for (const row of page.rows) {
			unreadableRows.delete(row.id);
			session.rejections.delete(row.id);
		}
		if (confirmations.length > 0)
			transaction.add({ sql: CONFIRM_PUSHES_SQL, params: [JSON.stringify(confirmations)] });

		const changes: RecordChange[] = [];
		const skipRow = ({ id, updatedAt }: RecordRow, reason: UnreadableReason) => {
			unreadableRows.set(id, { updatedAt, reason });
			// The device's copy, if it has one, may now be the only intact one.
			transaction.add(updateSyncStatus({ id, updatedAt: null, isPending: 1 }));
		};
		for (const { row, remote } of decodedRows) {
			if (typeof remote === 'string') {
				skipRow(row, remote);
				continue;
			}
			const { id, updatedAt } = row;
			const previous = storedRecords.get(id);
			if (previous && previous.kind !== remote.state.kind) {
				skipRow(row, 'damaged');
				continue;
			}
			const state = previous ? mergeRecords(previous.state, remote.state) : remote.state;
			const needsEncryption = cipher !== null && row.keyId === null;
			const isRemoteState = isEqual(state, remote.state);
			const isPending = needsEncryption || !isRemoteState;
			if (previous && isEqual(state, previous.state))
				transaction.add(updateSyncStatus({ id, updatedAt, isPending: Number(isPending) }));
			else if (needsEncryption && !checkpoint.acceptsPlaintext) skipRow(row, 'plaintext');
			else
				changes.push({
					id,
					previous,
					state,
					stateJson: isRemoteState ? remote.json : undefined,
					syncStatus: { baseUpdatedAt: updatedAt, isPending },
				});
		}
		await writeRecords(journal, transaction, changes, 'sync');
		requeueExpiredUploads(journal, transaction, checkpoint.lastSyncTime);
		writeDeviceValue(journal, transaction, SYNC_CHECKPOINT, {
			cursor: page.cursor,
			lastSyncTime: journal.getTime(),
			unreadableRows: Object.fromEntries(unreadableRows),
		});
	});
}
