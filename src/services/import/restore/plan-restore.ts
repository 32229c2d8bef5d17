import { and, gt } from 'drizzle-orm';

import { isAnyOf } from '@/db/expressions';
import { entryRevisions } from '@/db/schema/entries';
import { photoStates } from '@/db/schema/photo-states';
import type { RecordState } from '@/types/record';
import { uuidSchema } from '@common/api/primitives';

import { createCheckpoint, type TaskOptions } from '../../archive/checkpoint';
import type { BackupRecord } from '../../backup/backup-format';
import { ENTRY_KIND } from '../../entry/entry-fields';
import { readEntryContent, readPhotos } from '../../entry/read-entry';
import { MAX_REVISIONS_PER_ENTRY } from '../../entry/revisions';
import type { Journal } from '../../journal';
import { isDeleted, isPurged } from '../../record/record-state';
import { getAuthor, loadRecords } from '../../record/record-store';
import { restoreReminders } from '../../reminder/reminders';
import { SourceRefusedError } from '../import-error';
import {
	type ImportPlan,
	type ImportRun,
	type PendingRecord,
	type RecordOutcome,
	STORED_BYTES_PER_CHARACTER,
} from '../import-run';
import { describeEntryItem } from '../plan-entries';
import type { ImportPreview, ImportWarning } from '../types';
import { isDeletedSince, mergeBackupState } from './merge-backup-state';
import { type Backup, iterateRecordPages } from './read-backup';

const MISSING_PHOTO_REASON =
	'The photo is not in the backup. It appears once it syncs from a device that has it.';

function isEntry(state: RecordState): boolean {
	return state.kind === ENTRY_KIND && !isPurged(state);
}

/**
 * What this device holds of `page`: the records, and the ids of the photos' originals. An
 * unreferenced original does not count, since the clean-up may remove it at any moment.
 */
async function loadLocalPage(journal: Journal, page: readonly BackupRecord[]) {
	const photoIds = page.flatMap(({ state }) => readPhotos(state)).map(({ id }) => id);
	const photoRows = await journal.database.orm
		.select({ id: photoStates.id })
		.from(photoStates)
		.where(
			and(
				isAnyOf(photoStates.id, photoIds),
				gt(photoStates.originalByteCount, 0),
				photoStates.isReferenced,
			),
		);
	return {
		localRecords: await loadRecords(
			journal,
			page.map(({ id }) => id),
		),
		localPhotoIds: new Set(photoRows.map(({ id }) => id)),
	};
}

async function previewRestore(
	journal: Journal,
	backup: Backup,
	{ signal, onProgress }: TaskOptions,
): Promise<ImportPreview> {
	const warnings: ImportWarning[] = [];
	const counts = {
		entryCount: 0,
		photoCount: 0,
		existingCount: 0,
		deletedCount: 0,
		requiredByteCount: 0,
	};
	const days = new Set<string>();
	const passCheckpoint = createCheckpoint(signal);
	for await (const page of iterateRecordPages(backup, { warnings, passCheckpoint, onProgress })) {
		const { localRecords, localPhotoIds } = await loadLocalPage(journal, page);
		for (const { id, state } of page.filter((record) => isEntry(record.state))) {
			const content = readEntryContent(state);
			const local = localRecords.get(id)?.state;
			days.add(content.localDay);
			counts.entryCount++;
			if (!local)
				counts.requiredByteCount += content.text.length * STORED_BYTES_PER_CHARACTER;
			else counts[isDeletedSince(local, state) ? 'deletedCount' : 'existingCount']++;
			for (const photo of content.photos) {
				const file = backup.findPhotoFile(photo.id);
				if (file) counts.photoCount++;
				if (localPhotoIds.has(photo.id)) continue;
				if (file) counts.requiredByteCount += file.byteCount;
				else
					warnings.push({
						item: describeEntryItem('A photo', content),
						reason: MISSING_PHOTO_REASON,
					});
			}
		}
	}
	if (counts.entryCount === 0 && warnings[0]) {
		throw new SourceRefusedError(`${warnings[0].item}: ${warnings[0].reason}`);
	}
	const sortedDays = [...days].sort();
	const [firstDay, lastDay] = [sortedDays[0], sortedDays.at(-1)];
	return {
		kinds: ['backup'],
		...counts,
		dayRange: firstDay && lastDay ? [firstDay, lastDay] : null,
		ambiguousDate: null,
		warnings,
	};
}

function getOutcome(local: RecordState | undefined, state: RecordState): RecordOutcome {
	if (!local || (isDeleted(local) && !isDeleted(state))) return 'addedCount';
	return state === local ? 'existingCount' : 'updatedCount';
}

function toPendingRecord(
	journal: Journal,
	{ id, state: backedUp, history = [] }: BackupRecord,
	shouldRevive: boolean,
): PendingRecord {
	return {
		id,
		resolveState(local, transaction) {
			const state = mergeBackupState(local, backedUp, getAuthor(journal), shouldRevive);
			// An entry that this device holds has its own History.
			if (history.length > 0 && isEntry(state) && !(local && isEntry(local))) {
				const rows = history
					.slice(-MAX_REVISIONS_PER_ENTRY)
					.map((revision) => ({ ...revision, entryId: id }));
				transaction.add(journal.database.orm.insert(entryRevisions).values(rows));
			}
			return { state, outcome: isEntry(backedUp) ? getOutcome(local, state) : null };
		},
	};
}

async function restorePhotos(
	run: ImportRun,
	backup: Backup,
	state: RecordState,
	photoIds: readonly string[],
): Promise<void> {
	const describeItem = () => describeEntryItem('A photo', readEntryContent(state));
	for (const { id } of readPhotos(state).filter((photo) => photoIds.includes(photo.id))) {
		const file = uuidSchema.safeParse(id).success && backup.findPhotoFile(id);
		if (file) await run.addPhoto(file, describeItem, { id });
		else run.warnings.push({ item: describeItem(), reason: MISSING_PHOTO_REASON });
	}
}

async function restoreBackup(
	journal: Journal,
	backup: Backup,
	run: ImportRun,
	shouldRevive: boolean,
): Promise<void> {
	for await (const page of iterateRecordPages(backup, run)) {
		const { localRecords, localPhotoIds } = await loadLocalPage(journal, page);
		for (const record of page) {
			await run.passCheckpoint();
			const absentIds = readPhotos(record.state)
				.map(({ id }) => id)
				.filter((id) => !localPhotoIds.has(id));
			if (absentIds.length > 0) {
				// Only the photos that the entry still has after the merge are stored.
				const local = localRecords.get(record.id)?.state;
				const merged = mergeBackupState(
					local,
					record.state,
					getAuthor(journal),
					shouldRevive,
				);
				await restorePhotos(run, backup, merged, absentIds);
			}
			await run.addRecord(toPendingRecord(journal, record, shouldRevive));
			if (isEntry(record.state)) run.advanceProgress();
		}
	}
	await restoreReminders(journal, backup.manifest.reminders);
}

/** Reads the whole of `backup` once, without its photos, to count what a restore would do. */
export async function planRestore(
	journal: Journal,
	backup: Backup,
	options: TaskOptions,
): Promise<(shouldRevive: boolean) => ImportPlan> {
	const preview = await previewRestore(journal, backup, options);
	return (shouldRevive) => ({
		preview,
		writeEntries: (run) => restoreBackup(journal, backup, run, shouldRevive),
	});
}
