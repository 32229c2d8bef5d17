import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Author, RecordState } from '@/types/record';

import { ENTRY_KIND } from '../../entry/entry-fields';
import { restoreFromTrash } from '../../entry/entry-updates';
import { mergeRecords } from '../../record/merge';
import { isDeleted, isPurged } from '../../record/record-state';

/** True if the entry was alive in the backup, and a delete since then has seen all of it. */
export function isDeletedSince(local: RecordState, backedUp: RecordState): boolean {
	return (
		local.kind === ENTRY_KIND &&
		isDeleted(local) &&
		!isDeleted(backedUp) &&
		isDeleted(mergeRecords(local, backedUp))
	);
}

/**
 * The sync merge, with two exceptions: a restore deletes nothing, and with `shouldRevive` an entry
 * that was deleted since the backup returns as a new version. Returns `local` if nothing changes.
 */
export function mergeBackupState(
	local: RecordState | undefined,
	backedUp: RecordState,
	author: Author,
	shouldRevive: boolean,
): RecordState {
	if (!local) return backedUp;
	if (local.kind !== backedUp.kind || isPurged(backedUp)) return local;
	const merged = mergeRecords(local, backedUp);
	if (isDeleted(merged) && !isDeleted(local)) return local;
	if (shouldRevive && isDeletedSince(local, backedUp)) {
		const { texts, fields } = isPurged(merged) ? backedUp : merged;
		return restoreFromTrash({ ...merged, texts, fields }, author);
	}
	return isEqual(merged, local) ? local : merged;
}
