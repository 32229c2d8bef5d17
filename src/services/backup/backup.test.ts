import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { entryRevisions } from '@/db/schema/entries';
import { records } from '@/db/schema/records';
import { ACTIVITIES } from '@/types/entry';

import {
	createZip,
	exportArchive,
	extractZip,
	importFileTree,
	importIntoEmptyJournal,
	listAllEntries,
	openTestLibrary,
} from '../../../test/support/import';
import { createDayOneExport } from '../../../test/support/import-fixtures';
import { addTestEntry } from '../../../test/support/journal';
import { createTestImage } from '../../../test/support/photos';
import { getDeviceValue } from '../device-values';
import { updateEntries } from '../entry/entry-store';
import {
	moveToTrash,
	purgeFromTrash,
	replaceEntryText,
	restoreFromTrash,
} from '../entry/entry-updates';
import { LOGGED_IMPORTS } from '../import/import-log';
import { undoImport } from '../import/undo-import';
import { removeUnusedPhotos } from '../photo/cleanup';
import { readBestPhoto } from '../photo/read-photo';
import { storePhoto } from '../photo/store-photo';
import { saveRecord } from '../record/record-type';
import { selectRecords } from '../record/record-store';
import { listReminders, saveReminder } from '../reminder/reminders';
import { writeMarkdownArchive } from './write-markdown-archive';

const zoneArbitrary = fc.constantFrom(
	'UTC',
	'America/New_York',
	'Asia/Kathmandu',
	'Pacific/Kiritimati',
	'Pacific/Pago_Pago',
);
const textArbitrary = fc.string({ unit: 'binary' });
const entryArbitrary = fc.record({
	text: textArbitrary,
	values: fc.record(
		{
			date: fc.record({
				createdAt: fc.integer({ min: -2e12, max: 4e12 }),
				timeZone: zoneArbitrary,
			}),
			tags: fc.subarray(['café', '東京', 'road trip']),
			starred: fc.boolean(),
			steps: fc.nat(),
			activity: fc.constantFrom(...ACTIVITIES),
			coordinates: fc.record({
				lat: fc.double({ min: 0, max: 90, noNaN: true }),
				lng: fc.integer({ min: -180, max: 180 }),
			}),
			music: fc.record({ musicTitle: fc.string(), musicArtist: fc.constant(null) }),
		},
		{ requiredKeys: ['date'] },
	),
	photoSuffixes: fc.array(fc.uint8Array(), { maxLength: 2 }),
	laterText: textArbitrary,
	actions: fc.subarray(['edit', 'conflict', 'trash', 'purge']),
});

async function readWholeJournal(library) {
	const { orm } = library.journal.database;
	const entries = await listAllEntries(library);
	entries.sort((left, right) => left.id.localeCompare(right.id));
	const revisions = await orm
		.select()
		.from(entryRevisions)
		.orderBy(entryRevisions.entryId, entryRevisions.id);
	const photos = await Promise.all(
		entries.flatMap((entry) => entry.photos).map(({ id }) => readBestPhoto(library, id)),
	);
	return {
		entries,
		records: (await selectRecords(orm).orderBy(records.id)).map(
			({ revision, ...record }) => record,
		),
		revisions: revisions.map(({ id, ...revision }) => revision),
		reminders: await listReminders(library.journal),
		photos: photos.map(({ bytes }) => Buffer.from(bytes).toString('hex')),
	};
}

async function openFilledJournal() {
	return importIntoEmptyJournal({ 'a.zip': await createZip(await createDayOneExport()) });
}

afterEach(() => vi.unstubAllEnvs());

describe('the JSON backup', () => {
	it('restores an equal journal on an empty device in any time zone', async () => {
		const image = await createTestImage();
		const property = fc.asyncProperty(
			fc.array(entryArbitrary, { maxLength: 6 }),
			zoneArbitrary,
			zoneArbitrary,
			async (entries, sourceZone, targetZone) => {
				vi.stubEnv('TZ', sourceZone);
				const source = await openTestLibrary();
				const { journal } = source;
				for (const { text, values, photoSuffixes, laterText, actions } of entries) {
					const photos = await Promise.all(
						photoSuffixes.map((suffix) =>
							storePhoto(source, new Uint8Array([...image, ...suffix])),
						),
					);
					const id = await addTestEntry(journal, text, { ...values, photos });
					const updates = {
						edit: replaceEntryText(laterText, [text]),
						conflict: replaceEntryText('Concurrent', []),
						trash: moveToTrash,
						purge: purgeFromTrash,
					};
					for (const action of actions)
						await updateEntries(journal, [id], updates[action]);
				}
				await saveRecord(
					journal,
					{ kind: 'any-kind', schema: z.object({ name: z.string() }) },
					journal.generateId(),
					{ name: 'a' },
				);
				await saveReminder(journal, {
					id: journal.generateId(),
					time: '20:00',
					weekdays: [0, 6],
					enabled: true,
					prompt: 'Write',
				});
				const expected = await readWholeJournal(source);
				const { zip } = await exportArchive(source);

				vi.stubEnv('TZ', targetZone);
				const { library, warnings } = await importIntoEmptyJournal({ 'backup.zip': zip });
				expect(await readWholeJournal(library)).toEqual(expected);
				expect(warnings).toEqual([]);
				expect(await importFileTree(library, { 'backup.zip': zip })).toMatchObject({
					addedCount: 0,
					updatedCount: 0,
					photoCount: 0,
				});
				expect(await readWholeJournal(library)).toEqual(expected);
			},
		);
		await fc.assert(property, { seed: 6, numRuns: 25 });
	});

	it('overwrites nothing newer, and brings back deleted entries unless declined', async () => {
		const { library, entries } = await openFilledJournal();
		const files = { 'backup.zip': (await exportArchive(library)).zip };
		await updateEntries(
			library.journal,
			[entries[0].id],
			replaceEntryText('Newer', entries[0].texts),
		);
		await updateEntries(library.journal, [entries[1].id], moveToTrash);
		await updateEntries(library.journal, [entries[2].id], moveToTrash, purgeFromTrash);
		await removeUnusedPhotos(library);

		const declined = await importFileTree(library, files, { shouldRevive: false });
		expect(declined).toMatchObject({
			addedCount: 0,
			photoCount: 0,
			preview: { deletedCount: 2, existingCount: 1 },
		});
		expect(await importFileTree(library, files)).toMatchObject({
			addedCount: 2,
			photoCount: 2,
		});
		expect(await listAllEntries(library)).toMatchObject([
			{ texts: ['Newer'] },
			entries[1],
			entries[2],
		]);
	});

	it('deletes nothing, and its undo only moves entries to Trash', async () => {
		const { library: source, entries } = await openFilledJournal();
		const { library } = await importIntoEmptyJournal({
			'older.zip': (await exportArchive(source)).zip,
		});
		await updateEntries(source.journal, [entries[0].id], moveToTrash);
		await updateEntries(source.journal, [entries[1].id], moveToTrash, purgeFromTrash);
		await importFileTree(library, { 'newer.zip': (await exportArchive(source)).zip });
		expect(await listAllEntries(library)).toEqual(entries);

		await undoImport(
			library.journal,
			(await getDeviceValue(library.journal, LOGGED_IMPORTS))[0],
		);
		expect((await listAllEntries(library)).map(({ deleted }) => deleted)).toEqual([
			true,
			true,
			true,
		]);
		await updateEntries(
			library.journal,
			entries.map(({ id }) => id),
			restoreFromTrash,
		);
		expect(await listAllEntries(library)).toEqual(entries);
	});

	it('holds only the chosen entries, and names the photos that it could not fetch', async () => {
		const { library, entries } = await openFilledJournal();
		const { zip, missingPhotos } = await exportArchive(library, {
			entryIds: [entries[2].id],
			readPhoto: async () => null,
		});
		expect(missingPhotos).toEqual(
			entries[2].photos.map(({ id }) => ({
				photoId: id,
				entryId: entries[2].id,
				entryDay: '2025-11-20',
			})),
		);
		const restored = await importIntoEmptyJournal({ 'backup.zip': zip });
		expect(restored.entries).toEqual([entries[2]]);
		expect(restored.warnings).toHaveLength(2);
	});

	it('spreads a large journal over files, of which a damaged one stops no other', async () => {
		const library = await openTestLibrary();
		for (let index = 0; index < 7; index++)
			await addTestEntry(library.journal, 'x'.repeat(100_000));
		const files = await extractZip((await exportArchive(library)).zip);
		const report = await importIntoEmptyJournal({
			'b.zip': await createZip({ ...files, 'records/00001.json': '{' }),
		});
		expect(report).toMatchObject({
			addedCount: 2,
			warnings: [{ item: 'The entries in records/00001.json' }],
		});
	});

	it('is refused if it comes from a newer version, or without its zip', async () => {
		const createManifest = (version) => ({
			'backup.json': JSON.stringify({ format: 'yestern-backup', version }),
		});
		await expect(
			importIntoEmptyJournal({ 'b.zip': await createZip(createManifest(2)) }),
		).rejects.toThrow('newer version');
		await expect(importIntoEmptyJournal(createManifest(1))).rejects.toThrow('whole zip');
	});

	it('rejects when aborted or when the sink fails', async () => {
		const { library } = await openFilledJournal();
		const controller = new AbortController();
		await expect(
			exportArchive(library, {
				signal: controller.signal,
				write: async () => controller.abort(),
			}),
		).rejects.toThrow('aborted');
		await expect(
			exportArchive(library, { write: () => Promise.reject(new Error('No space left')) }),
		).rejects.toThrow('No space left');
	});
});

describe('the Markdown zip', () => {
	it('links its photos, holds the context as front matter, and imports again', async () => {
		const { library, entries } = await openFilledJournal();
		const { zip } = await exportArchive(library, {}, writeMarkdownArchive);
		const markdown = String((await extractZip(zip))['2025-11-20-0400.md']);
		expect(markdown).toContain(
			'---\ndate: 2025-11-20T04:00:00+08:00\ntime_zone: "Asia/Shanghai"\n',
		);
		expect(markdown).toContain(`![](photos/${entries[2].photos[0].id}.jpg)`);

		const toComparable = ({ photos, updatedAt, ...entry }) => ({
			...entry,
			// With other photo ids, a sync would double the photos and make a conflict of the text.
			photos: photos.map(({ id, width }) => ({ id, width })),
		});
		const imported = await importIntoEmptyJournal({ 'markdown.zip': zip });
		expect(imported.entries.map(toComparable)).toEqual(entries.map(toComparable));
		expect(imported.warnings).toEqual([]);
		expect((await importFileTree(library, { 'markdown.zip': zip })).addedCount).toBe(0);
	});
});
