import { expect, it } from 'vitest';

import {
	createZip,
	importFileTree,
	importIntoEmptyJournal,
	listAllEntries,
	openTestLibrary,
	planFiles,
} from '../../../test/support/import';
import {
	createDayOneEntries,
	createDayOneExport,
	formatDayOneJson,
} from '../../../test/support/import-fixtures';
import { getDeviceValue } from '../device-values';
import { updateEntries } from '../entry/entry-store';
import {
	backfillEntryFields,
	moveToTrash,
	replaceEntryText,
	setEntryFields,
} from '../entry/entry-updates';
import { readEntryContent } from '../entry/read-entry';
import { eraseJournal } from '../erase-journal';
import { removeUnusedPhotos } from '../photo/cleanup';
import { mergeRecords } from '../record/merge';
import { loadRecord } from '../record/record-store';
import { LOGGED_IMPORTS } from './import-log';
import { runImport } from './import-run';
import { undoImport } from './undo-import';

const LARGE_EXPORT = { 'J.json': formatDayOneJson(createDayOneEntries(550)) };

async function createZippedExport() {
	return { 'a.zip': await createZip(await createDayOneExport()) };
}

async function undoLastImport({ journal }) {
	return undoImport(journal, (await getDeviceValue(journal, LOGGED_IMPORTS))[0]);
}

it('adds nothing the second time, and keeps later edits', async () => {
	const files = await createZippedExport();
	const { library, entries } = await importIntoEmptyJournal(files);
	await updateEntries(
		library.journal,
		[entries[0].id],
		replaceEntryText('Edited', entries[0].texts),
	);
	await updateEntries(library.journal, [entries[1].id], moveToTrash);
	const expected = await listAllEntries(library);
	expect(await importFileTree(library, files)).toMatchObject({
		addedCount: 0,
		existingCount: 3,
		photoCount: 0,
		warnings: [],
	});
	expect(await listAllEntries(library)).toEqual(expected);
});

it('merges with a later import of the same file on another device', async () => {
	const files = await createZippedExport();
	const first = await importIntoEmptyJournal(files);
	const { id } = first.entries[2];
	await updateEntries(first.library.journal, [id], setEntryFields({ starred: false }));
	const second = await importIntoEmptyJournal(files);
	const [left, right] = await Promise.all(
		[first, second].map(({ library }) => loadRecord(library.journal, id)),
	);
	expect(readEntryContent(mergeRecords(left.state, right.state))).toMatchObject({
		hasConflict: false,
		starred: false,
		photos: first.entries[2].photos,
	});
});

it('keeps two different entries that claim one id', async () => {
	const [entry] = createDayOneEntries(1);
	const { entries } = await importIntoEmptyJournal({
		'J.json': formatDayOneJson([entry, entry, { ...entry, text: 'Other' }]),
	});
	expect(entries.map(({ text }) => text)).toEqual(['Day 1', 'Other']);
});

it('undoes all but the edited entries, and imports them again', async () => {
	const files = await createZippedExport();
	const { library, entries } = await importIntoEmptyJournal(files);
	const { journal } = library;
	await updateEntries(journal, [entries[0].id], replaceEntryText('Edited', entries[0].texts));
	await updateEntries(journal, [entries[1].id], setEntryFields({ starred: true }));
	await updateEntries(journal, [entries[2].id], backfillEntryFields({ source: 'phone' }));

	expect(await undoLastImport(library)).toEqual({ removedCount: 1, keptCount: 2 });
	await removeUnusedPhotos(library);
	expect(await library.files.listFiles()).toEqual([]);
	expect(await getDeviceValue(journal, LOGGED_IMPORTS)).toEqual([]);
	const tombstone = await loadRecord(journal, entries[2].id);

	expect(await importFileTree(library, files)).toMatchObject({ addedCount: 1, photoCount: 2 });
	const { state } = await loadRecord(journal, entries[2].id);
	expect(entries[2]).toMatchObject(readEntryContent(mergeRecords(tombstone.state, state)));
});

it('stops when cancelled, and a second run adds the rest', async () => {
	const library = await openTestLibrary();
	const controller = new AbortController();
	const report = await runImport(library, await planFiles(library, LARGE_EXPORT), {
		sourceName: 'J.json',
		signal: controller.signal,
		onProgress: ({ completedCount }) => completedCount === 430 && controller.abort(),
	});
	expect(report).toMatchObject({ outcome: 'cancelled', addedCount: 430 });
	expect(await importFileTree(library, LARGE_EXPORT)).toMatchObject({
		addedCount: 120,
		existingCount: 430,
	});
	expect((await undoLastImport(library)).removedCount).toBe(120);
	expect((await undoLastImport(library)).removedCount).toBe(430);
});

it('stops when storage is full, and leaves no entry without its photos', async () => {
	const library = await openTestLibrary();
	const files = await createZippedExport();
	const fullLibrary = {
		...library,
		files: { ...library.files, writeFile: () => Promise.reject(new Error('No space left')) },
	};
	const report = await runImport(fullLibrary, await planFiles(library, files), {
		sourceName: 'a.zip',
	});
	expect(report).toMatchObject({ outcome: 'failed', addedCount: 0 });
	expect(await importFileTree(library, files)).toMatchObject({ addedCount: 3, photoCount: 2 });
});

it('writes nothing once the journal has been erased', async () => {
	const library = await openTestLibrary();
	const report = await runImport(library, await planFiles(library, LARGE_EXPORT), {
		sourceName: 'J.json',
		onProgress: ({ completedCount }) => completedCount === 430 && eraseJournal(library.journal),
	});
	expect(report.outcome).toBe('cancelled');
	expect(await listAllEntries(library)).toEqual([]);
});
