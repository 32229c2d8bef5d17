import type { PickedFile } from '@/platform/import-files/types';
import { getDeviceTimeZone } from '@common/time-zone';

import { createCheckpoint, type TaskOptions } from '../archive/checkpoint';
import type { Journal } from '../journal';
import type { ImportPlan } from './import-run';
import { planImport } from './plan-import';
import { readSource } from './read-source';
import { planRestore } from './restore/plan-restore';
import { findBackup } from './restore/read-backup';
import { listSourceFiles } from './source-files';
import type { ImportChoices } from './types';

export const DEFAULT_CHOICES: ImportChoices = { dateOrder: null, shouldRevive: true };

/** Compares the source with the journal. Call it again when the writer changes a choice. */
export type ImportPlanner = (choices: ImportChoices) => Promise<ImportPlan>;

/**
 * Tells what `pickedFiles` hold, or rejects with a `UserError` that says why they cannot be
 * imported. Nothing is written until a plan is passed to `runImport`. `onProgress` counts files.
 */
export async function openImport(
	journal: Journal,
	pickedFiles: readonly PickedFile[],
	options: TaskOptions = {},
): Promise<ImportPlanner> {
	const passCheckpoint = createCheckpoint(options.signal);
	const files = await listSourceFiles(pickedFiles, passCheckpoint);
	const backup = await findBackup(files, pickedFiles.length);
	if (backup) {
		const createPlan = await planRestore(journal, backup, options);
		return async ({ shouldRevive }) => createPlan(shouldRevive);
	}
	const deviceZone = getDeviceTimeZone();
	const source = await readSource(files, deviceZone, options);
	return ({ dateOrder }) =>
		planImport(journal, source, { dateOrder, deviceZone, passCheckpoint });
}
