import { partition } from 'es-toolkit/array/partition';

import { createCheckpoint, type TaskOptions } from '../archive/checkpoint';
import { getDeviceValue } from '../device-values';
import { moveToTrash } from '../entry/entry-updates';
import type { Journal } from '../journal';
import { isDeleted, toTombstone } from '../record/record-state';
import { getAuthor, loadRecords, type RecordUpdate, writeRecords } from '../record/record-store';
import {
	defineBatchValue,
	getEditMark,
	LOGGED_IMPORTS,
	type LoggedImport,
	writeLog,
} from './import-log';

export interface UndoResult {
	readonly removedCount: number;
	/** Entries that stay because they were edited after the import. */
	readonly keptCount: number;
}

/**
 * Removes the entries that an import added and nobody has edited. Restored entries go to Trash
 * instead: another device may have held them all along, and the deletion syncs to it. After an
 * interruption, calling it again removes the rest.
 */
export async function undoImport(
	journal: Journal,
	{ id: importId, isRestore, batchCount, entryCount }: LoggedImport,
	{ signal, onProgress }: TaskOptions = {},
): Promise<UndoResult> {
	const passCheckpoint = createCheckpoint(signal);
	const removeEntry: RecordUpdate = isRestore ? moveToTrash : toTombstone;
	const result = { removedCount: 0, keptCount: 0 };
	let completedCount = 0;
	for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
		await passCheckpoint();
		await journal.database.write(async (transaction) => {
			const editMarks = await getDeviceValue(journal, defineBatchValue(importId, batchIndex));
			const stored = [...(await loadRecords(journal, Object.keys(editMarks))).values()];
			const [unedited, edited] = partition(
				stored.filter(({ state }) => !isDeleted(state)),
				({ id, state }) => getEditMark(state) === editMarks[id],
			);
			const author = getAuthor(journal);
			const changes = unedited.map((previous) => ({
				id: previous.id,
				previous,
				state: removeEntry(previous.state, author),
			}));
			await writeRecords(journal, transaction, changes);
			result.removedCount += unedited.length;
			result.keptCount += edited.length;
			completedCount += stored.length;
		});
		onProgress?.({ completedCount, totalCount: entryCount });
	}
	await journal.database.write(async (transaction) => {
		const imports = await getDeviceValue(journal, LOGGED_IMPORTS);
		writeLog(journal, transaction, ...partition(imports, ({ id }) => id !== importId));
	});
	return result;
}
