import { range } from 'es-toolkit/math';
import { beforeEach, expect, it } from 'vitest';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { findAdjacentEntries } from '../entry/entry-list';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash } from '../entry/entry-updates';
import { loadListWindow } from '../entry/list-window';
import { listOnThisDay } from './on-this-day';
import { buildPhotoGrid } from './photo-grid';
import { listMonthPhotos, listPhotoGroups } from './photo-list';
import { countCurrentStreak, summarizeYear } from './year-summary';

let journal;
beforeEach(async () => {
	journal = await openTestJournal();
});

const addEntryOn = (localDay, values?) =>
	addTestEntry(journal, 'two words', { date: toEntryDate(`${localDay}T12:00Z`), ...values });
const addTrashedEntryOn = async (localDay, values?) =>
	updateEntries(journal, [await addEntryOn(localDay, values)], moveToTrash);

it.each([
	['2027-02-28', ['2026-02-28', '2024-02-29', '2024-02-28', '1951-02-28']],
	['2028-02-28', ['2027-02-28', '2026-02-28', '2024-02-28', '1951-02-28']],
	['2028-02-29', ['2024-02-29']],
	['2027-03-01', ['2025-03-01']],
	['1900-02-28', []],
])('lists on %s the earlier days %j', async (today, expectedDays) => {
	for (const day of [
		'1951-02-28',
		'2024-02-28',
		'2024-02-29',
		'2025-03-01',
		'2026-02-28',
		'2027-02-28',
	])
		await addEntryOn(day);
	await addTrashedEntryOn('2023-02-28');
	const items = await listOnThisDay(journal, today, today);
	expect(items.map(({ localDay }) => localDay)).toEqual(expectedDays);
});

it('totals a year without its neighbours or Trash', async () => {
	const toPlace = (placeName) => ({ place: { placeName, placeId: null } });
	for (const day of ['2023-12-31', '2024-01-01', '2024-02-28', '2024-02-29', '2024-03-01'])
		await addEntryOn(day, toPlace('Bristol'));
	await addEntryOn('2024-12-31', { photos: [{ id: 'a', width: 4, height: 3, exif: {} }] });
	await addEntryOn('2024-12-31', toPlace('Kyoto'));
	await addEntryOn('2025-01-01', toPlace('Oslo'));
	await addTrashedEntryOn('2024-03-02', toPlace('Lima'));
	const { dayEntryCounts, ...totals } = await summarizeYear(journal, 2024);
	expect(totals).toEqual({
		year: 2024,
		entryCount: 6,
		wordCount: 12,
		photoCount: 1,
		placeCount: 2,
		dayCount: 5,
		longestStreak: 3,
	});
	expect([0, 1, 59, 365].map((dayIndex) => dayEntryCounts[dayIndex])).toEqual([1, 0, 1, 2]);
	expect(await summarizeYear(journal, 2020)).toMatchObject({ entryCount: 0, longestStreak: 0 });
	const days = ['2024-03-01', '2024-03-02', '2024-03-03', '2025-01-01'];
	expect(await Promise.all(days.map((day) => countCurrentStreak(journal, day)))).toEqual([
		3, 3, 0, 2,
	]);
});

it('lays out photos by month, without those in Trash', async () => {
	const toPhotos = (prefix, count) => ({
		photos: range(count).map((index) => ({
			id: prefix + index,
			width: 4,
			height: 3,
			exif: {},
		})),
	});
	await addEntryOn('2026-03-01', toPhotos('a', 1));
	await addEntryOn('2026-02-28', toPhotos('b', 2));
	await addEntryOn('2026-02-01', toPhotos('c', 2));
	await addTrashedEntryOn('2026-02-10', toPhotos('d', 1));
	const { slots } = await loadListWindow((page) => listPhotoGroups(journal, page), {
		anchorKey: 0,
		previousSlots: [],
	});
	expect(
		buildPhotoGrid(slots, 3).map((row) => [
			row.startsMonth && row.month,
			...row.cells.map(({ photoId }) => photoId),
		]),
	).toEqual([
		['2026-03', 'a0'],
		['2026-02', 'b0', 'b1', 'c0'],
		[false, 'c1'],
	]);
	expect((await listMonthPhotos(journal, '2026-02')).map(({ id }) => id)).toEqual([
		'b0',
		'b1',
		'c0',
		'c1',
	]);
});

it('finds the adjacent entries, skipping Trash', async () => {
	const [olderId, newerId] = [await addEntryOn('2026-01-01'), await addEntryOn('2026-01-03')];
	await addTrashedEntryOn('2026-01-02');
	expect(await findAdjacentEntries(journal, newerId)).toEqual({ olderId, newerId: null });
	expect(await findAdjacentEntries(journal, olderId)).toEqual({ olderId: null, newerId });
});
