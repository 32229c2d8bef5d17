import { expect, test } from 'vitest';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash } from '../entry/entry-updates';
import { countMatchingEntries, listMatchingEntryIds } from './export-filter';

test('a range includes its first and last minute, in the time zone of each entry', async () => {
	const journal = await openTestJournal();
	const addAt = (time: string, timeZone?: string) =>
		addTestEntry(journal, time, { date: toEntryDate(time, timeZone) });
	const lastMinute = await addAt('2025-11-07T23:59:59.999Z');
	const firstMinute = await addAt('2025-11-03T00:00Z');
	const thirdInShanghai = await addAt('2025-11-02T20:00Z', 'Asia/Shanghai');
	const seventhInNewYork = await addAt('2025-11-08T04:59Z', 'America/New_York');
	await addAt('2025-11-02T23:59:59.999Z');
	await addAt('2025-11-08T00:00Z');
	await addAt('2025-11-07T20:00Z', 'Asia/Shanghai');

	expect(
		await listMatchingEntryIds(journal, { fromDay: '2025-11-03', toDay: '2025-11-07' }),
	).toEqual([thirdInShanghai, firstMinute, lastMinute, seventhInNewYork]);
});

test('tags match hashtags and manual tags, each entry once, and never Trash', async () => {
	const journal = await openTestJournal();
	await addTestEntry(journal, 'Both #a #b');
	await addTestEntry(journal, 'Manual', { tags: ['b'] });
	await addTestEntry(journal, 'Other #c');
	await updateEntries(journal, [await addTestEntry(journal, 'Deleted #a')], moveToTrash);

	expect(await countMatchingEntries(journal, { tags: ['a'] })).toBe(1);
	expect(await countMatchingEntries(journal, { tags: ['a', 'b'] })).toBe(2);
	expect(await countMatchingEntries(journal, { tags: [] })).toBe(3);
});

test('hand-picked entries are ordered by date, not by when they were picked', async () => {
	const journal = await openTestJournal();
	const newer = await addTestEntry(journal, 'Newer');
	const older = await addTestEntry(journal, 'Older', { date: toEntryDate('1951-06-01T12:00Z') });
	await addTestEntry(journal, 'Not picked');
	expect(await listMatchingEntryIds(journal, { entryIds: [newer, older] })).toEqual([
		older,
		newer,
	]);
});

test('a reversed range and an empty result are refused', async () => {
	const journal = await openTestJournal();
	await addTestEntry(journal, 'One');
	await expect(
		listMatchingEntryIds(journal, { fromDay: '2025-11-07', toDay: '2025-11-03' }),
	).rejects.toThrow('on or before');
	await expect(listMatchingEntryIds(journal, { tags: ['none'] })).rejects.toThrow(
		'Nothing matches these filters',
	);
	await expect(listMatchingEntryIds(journal, { entryIds: [] })).rejects.toThrow(
		'Nothing matches these filters',
	);
});
