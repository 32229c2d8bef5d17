import { omit } from 'es-toolkit/object/omit';

import { getDeviceValue, writeDeviceValue } from '../device-values';
import { writeEncryptionState } from '../encryption/encryption-state';
import type { Journal } from '../journal';
import { loadRecords } from '../record/record-store';
import { updateSyncStatus } from './apply-page';
import { writeSyncReset } from './reset';
import { SYNC_CHECKPOINT } from './sync-values';

// Each function carries out a choice of the writer. Sync never calls them by itself.

/** Lets this device's copies overwrite the damaged rows. A row it has no copy of stays reported. */
export function replaceDamagedRows(journal: Journal): Promise<void> {
	return journal.database.write(async (transaction) => {
		const checkpoint = await getDeviceValue(journal, SYNC_CHECKPOINT);
		const copies = await loadRecords(journal, Object.keys(checkpoint.unreadableRows));
		const damagedRows = Object.entries(checkpoint.unreadableRows).filter(
			([id, { reason }]) => reason === 'damaged' && copies.has(id),
		);
		for (const [id, { updatedAt }] of damagedRows)
			transaction.add(updateSyncStatus({ id, updatedAt, isPending: 1 }));
		writeDeviceValue(journal, transaction, SYNC_CHECKPOINT, {
			...checkpoint,
			unreadableRows: omit(
				checkpoint.unreadableRows,
				damagedRows.map(([id]) => id),
			),
		});
	});
}

/** Makes the next sync merge the server's plaintext rows and replace them with encrypted ones. */
export function acceptPlaintextRows(journal: Journal): Promise<void> {
	return journal.database.write(async (transaction) => {
		await writeEncryptionState(journal, transaction, { acceptsPlaintext: true });
		await writeSyncReset(journal, transaction);
	});
}

export function rereadAllRows(journal: Journal): Promise<void> {
	return journal.database.write((transaction) => writeSyncReset(journal, transaction));
}
