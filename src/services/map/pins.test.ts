import { expect, test } from 'vitest';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash } from '../entry/entry-updates';
import { countEntries, getZoomBounds } from './markers';
import { getJournalBounds, listPins, listPlaces, listSelectedEntries } from './pins';

const WORLD = { south: -85, west: -180, north: 85, east: 180, degreesPerPixel: 0.1 };

test('leaves out entries in Trash and entries without coordinates', async () => {
	const journal = await openTestJournal();
	await addTestEntry(journal, 'No coordinates');
	const deletedId = await addTestEntry(journal, 'Deleted', { coordinates: { lat: 1, lng: 2 } });
	await updateEntries(journal, [deletedId], moveToTrash);
	expect(await getJournalBounds(journal)).toBeNull();
	expect(await listPins(journal, WORLD)).toEqual([]);
	expect(await listPlaces(journal)).toEqual([]);
});

test('pages through every entry at one position, and no other', async () => {
	const journal = await openTestJournal();
	const expectedIds = [];
	for (let index = 0; index < 35; index++)
		expectedIds.unshift(
			await addTestEntry(journal, 'Here', { coordinates: { lat: 0.1, lng: -0.1 } }),
		);
	await addTestEntry(journal, 'Elsewhere', { coordinates: { lat: 40, lng: 40 } });
	const allPins = await listPins(journal, WORLD);
	const pins = allPins.filter(({ entryCount }) => entryCount === 35);
	expect(getZoomBounds(pins)).toBeNull();
	expect(getZoomBounds(allPins)).toEqual({ south: 0.1, west: -0.1, north: 40, east: 40 });

	const firstPage = await listSelectedEntries(journal, { pins }, {});
	const secondPage = await listSelectedEntries(
		journal,
		{ pins },
		{ before: firstPage.at(-1).sortKey },
	);
	expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(expectedIds);
});

test('a viewport across the antimeridian holds the pins of both sides', async () => {
	const journal = await openTestJournal();
	for (const lng of [179.5, -179.5, 0])
		await addTestEntry(journal, 'Entry', { coordinates: { lat: -17, lng } });
	const viewport = { south: -19, north: -15, west: 178, east: 182, degreesPerPixel: 0.01 };
	expect(countEntries(await listPins(journal, viewport))).toBe(2);
});
