import { chunk } from 'es-toolkit/array/chunk';
import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { isAnyOf } from '@/db/expressions';
import { entries } from '@/db/schema/entries';
import type { RecordState } from '@/types/record';
import { removePhotoReferences } from '@common/markdown/photo-references';
import { PHOTO_PATTERN } from '@common/markdown/rules/photos';
import { toLocalDay } from '@common/time-zone';

import type { Checkpoint } from '../archive/checkpoint';
import { createEntryState, type NewEntry } from '../entry/entry-store';
import { restoreFromTrash } from '../entry/entry-updates';
import type { Journal } from '../journal';
import { isPurged } from '../record/record-state';
import { getBaseName } from './file-index';
import {
	type ImportPlan,
	type ImportRun,
	type PendingRecord,
	STORED_BYTES_PER_CHARACTER,
} from './import-run';
import { describeEntryItem, type PlannedEntry, planEntries } from './plan-entries';
import type { SourceJournal } from './read-source';
import { inferDateOrder, isAmbiguous } from './resolve-date';
import type { DateOrder } from './types';

/** The lowest counter of a writer's own value: an edit outranks a later import on another device. */
const IMPORTED_FIELD_COUNTER = 1;
const LOOKUP_PAGE_SIZE = 2000;
const STORED_BYTES_PER_ENTRY = 1500;

async function findExistingIds(
	{ database }: Journal,
	planned: readonly PlannedEntry[],
	passCheckpoint: Checkpoint,
): Promise<Set<string>> {
	const existingIds = new Set<string>();
	for (const page of chunk(planned, LOOKUP_PAGE_SIZE)) {
		await passCheckpoint();
		const ids = page.map(({ entry }) => entry.id);
		const rows = await database.orm
			.select({ id: entries.id })
			.from(entries)
			.where(isAnyOf(entries.id, ids));
		for (const { id } of rows) existingIds.add(id);
	}
	return existingIds;
}

function replacePhotoWithCaption(text: string, photoId: string): string {
	const captioned = text.replace(PHOTO_PATTERN, (source, caption: string, id: string) =>
		id === photoId && caption ? caption : source,
	);
	return removePhotoReferences(captioned, photoId).trimEnd();
}

async function storeEntryPhotos(run: ImportRun, planned: PlannedEntry): Promise<NewEntry> {
	const { date } = planned.entry;
	let { text } = planned.entry;
	const photos = [];
	for (const { id, file } of planned.photos) {
		const describeItem = () => describeEntryItem(getBaseName(file.path), date);
		const photo = await run.addPhoto(file, describeItem, { id, timeZone: date.timeZone });
		if (photo) photos.push(photo);
		else text = replacePhotoWithCaption(text, id);
	}
	return { ...planned.entry, text, photos };
}

function resolveNewEntry(
	{ writerId }: Journal,
	entry: NewEntry,
	local: RecordState | undefined,
): ReturnType<PendingRecord['resolveState']> {
	if (local && !isPurged(local)) return { state: local, outcome: 'existingCount' };
	const author = { writerId, time: IMPORTED_FIELD_COUNTER };
	const created = createEntryState(entry, author);
	// After an undo the id has a tombstone, which only a version that it has not seen outlives.
	const state = local
		? restoreFromTrash({ ...local, texts: created.texts, fields: created.fields }, author)
		: created;
	return { state, outcome: 'addedCount' };
}

interface PlanOptions {
	readonly dateOrder: DateOrder | null;
	readonly deviceZone: string;
	readonly passCheckpoint: Checkpoint;
}

/** Plans the import of another app's export. Entries that the journal holds are left as they are. */
export async function planImport(
	journal: Journal,
	source: SourceJournal,
	{ dateOrder: chosenOrder, deviceZone, passCheckpoint }: PlanOptions,
): Promise<ImportPlan> {
	const writtenDates = source.entries.flatMap(({ date }) => ('source' in date ? date : []));
	const inferredOrder = inferDateOrder(writtenDates);
	const ambiguousDate = inferredOrder ? null : (writtenDates.find(isAmbiguous) ?? null);
	const dateOrder = inferredOrder ?? chosenOrder ?? 'day-first';
	const isUndecided = ambiguousDate !== null && !chosenOrder;
	const planned = await planEntries(source.entries, { dateOrder, deviceZone }, passCheckpoint);
	const existingIds = await findExistingIds(journal, planned, passCheckpoint);
	const added = planned.filter(({ entry }) => !existingIds.has(entry.id));
	const dates = planned.map(({ entry }) => entry.date);
	const [firstDay, lastDay] = [
		minBy(dates, (date) => date.createdAt),
		maxBy(dates, (date) => date.createdAt),
	].map((date) => date && toLocalDay(date.createdAt, date.timeZone));

	return {
		preview: {
			kinds: source.kinds,
			entryCount: planned.length,
			photoCount: sumBy(
				planned,
				({ photos }) => photos.filter(({ file }) => file.byteCount > 0).length,
			),
			existingCount: existingIds.size,
			deletedCount: 0,
			dayRange: firstDay && lastDay && !isUndecided ? [firstDay, lastDay] : null,
			requiredByteCount: sumBy(
				added,
				({ entry, photos }) =>
					STORED_BYTES_PER_ENTRY +
					entry.text.length * STORED_BYTES_PER_CHARACTER +
					sumBy(photos, ({ file }) => file.byteCount),
			),
			ambiguousDate,
			warnings: [...source.warnings, ...added.flatMap(({ warnings }) => warnings)],
		},
		async writeEntries(run) {
			if (isUndecided)
				throw new Error('dateOrder is required because preview.ambiguousDate is set');
			for (const warning of source.warnings) run.warnings.push(warning);
			// The journal may have changed while the preview was shown.
			const skippedIds = await findExistingIds(journal, planned, run.passCheckpoint);
			for (const plannedEntry of planned) {
				await run.passCheckpoint();
				if (skippedIds.has(plannedEntry.entry.id)) {
					run.countExistingEntry();
				} else {
					for (const warning of plannedEntry.warnings) run.warnings.push(warning);
					const entry = await storeEntryPhotos(run, plannedEntry);
					await run.addRecord({
						id: entry.id,
						resolveState: (local) => resolveNewEntry(journal, entry, local),
					});
				}
				run.advanceProgress();
			}
		},
	};
}
