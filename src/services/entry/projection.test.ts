import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY_MS } from '@common/time-zone';

import { openTestJournal } from '../../../test/support/journal';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { selectRecords, writeRecords } from '../record/record-store';
import { updateIndex } from '../search/indexer';
import { countPendingRecords } from '../sync/sync-counts';
import { addEntries, updateEntries } from './entry-store';
import {
	attachPhotos,
	detachPhoto,
	moveToTrash,
	purgeFromTrash,
	restoreFromTrash,
	setEntryDate,
	setEntryFields,
	setManualTags,
} from './entry-updates';

/** More than one multi-row statement holds. */
const ENTRY_COUNT = 28;
const DERIVED_QUERIES = [
	`select id, created_at, local_day, updated_at, starred, deleted, deleted_at, has_conflict,
		photo_count, cover_photo_id, preview, word_count, tags, place_name from entries order by id`,
	'select * from day_summaries order by 1',
	'select * from tag_counts order by 1',
	'select * from year_places order by 1, 2',
	'select id, tag from entry_tags left join entries using (sort_key) order by 1, 2',
	'select id, text from entry_plain_texts left join entries using (sort_key) order by 1',
	`select entries.id, photos.id, position from photos left join entries using (sort_key)
		order by 1, 2`,
	'select id from photo_states where is_referenced order by 1',
	'select id, offset, term from search_terms left join entries on sort_key = doc order by 1, 2',
];

const formatId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const createDate = (dayIndex) => ({ createdAt: dayIndex * DAY_MS, timeZone: 'UTC' });

const textArbitrary = fc
	.array(fc.constantFrom('rain', '#walk', '#東京', '東京都', '👩🏽‍🚀', '\0', '\ud800', '"\\', '\n'))
	.map((words) => words.join(' '));
const indexArbitrary = fc.nat(2);
const updateArbitrary = fc.oneof(
	fc.constantFrom(moveToTrash, restoreFromTrash, purgeFromTrash),
	fc.boolean().map((starred) => setEntryFields({ starred })),
	fc.boolean().map((isAttached) => setManualTags(['road trip'], isAttached)),
	indexArbitrary.map((index) => setEntryDate(createDate(index))),
	indexArbitrary.map((index) =>
		setEntryFields({ place: { placeName: `P${index}`, placeId: null } }),
	),
	indexArbitrary.map((index) =>
		attachPhotos([{ id: formatId(index), width: 1, height: 1, exif: {} }]),
	),
	indexArbitrary.map((index) => detachPhoto(formatId(index))),
);
const stepArbitrary = fc.record({
	deviceIndex: fc.nat(1),
	id: indexArbitrary.map(formatId),
	action: fc.oneof(
		textArbitrary.map((text) => (device, id) => device.editText(id, text)),
		updateArbitrary.map(
			(update) => (device, id) => updateEntries(device.journal, [id], update),
		),
		fc.constantFrom(
			(device) => device.runSync(),
			(device) => updateIndex(device.journal),
		),
	),
});

async function readDerivedTables(journal) {
	await updateIndex(journal);
	const { orm } = journal.database;
	await orm.run(
		'create virtual table temp.search_terms using fts5vocab(main, entry_search, instance)',
	);
	return Promise.all(DERIVED_QUERIES.map((query) => orm.values(query)));
}

/** One record in each transaction, so that no multi-row statement or text-only update runs. */
async function rebuildJournal(source) {
	const journal = await openTestJournal();
	for (const { id, state } of await selectRecords(source.database.orm)) {
		await journal.database.write((transaction) =>
			writeRecords(journal, transaction, [{ id, previous: undefined, state }]),
		);
	}
	return journal;
}

it('derives the same tables from any edits and syncs as from the final records', () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
			async (steps) => {
				const account = createSyncAccount();
				const devices = [await account.openDevice(), await account.openDevice()];
				await addEntries(
					devices[0].journal,
					range(ENTRY_COUNT).map((index) => ({
						id: formatId(index),
						text: `entry ${index} #walk`,
						date: createDate(index % 3),
					})),
				);
				for (const device of devices) await device.runSync();
				for (const { deviceIndex, id, action } of steps) {
					account.clock.time += 1000;
					await action(devices[deviceIndex], id);
				}
				for (const device of [...devices, devices[0]]) await device.runSync();
				const expected = await readDerivedTables(await rebuildJournal(devices[0].journal));
				for (const { journal } of devices) {
					expect(await countPendingRecords(journal)).toBe(0);
					expect(await readDerivedTables(journal)).toEqual(expected);
				}
			},
		),
		{ seed: 1, numRuns: 15 },
	));
