import { beforeEach, describe, expect, it } from 'vitest';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { eraseJournal } from '../erase-journal';
import { findEntries } from '../search/search-entries';
import { listTags } from '../tag/tag-list';
import { listDaySummaries, listEntryPage } from './entry-list';
import { addEntries, loadEntry, updateEntries } from './entry-store';
import {
	backfillEntryFields,
	moveToTrash,
	restoreFromTrash,
	setEntryDate,
	setEntryFields,
} from './entry-updates';

let journal;
beforeEach(async () => {
	journal = await openTestJournal();
});

const addDatedEntry = (text, isoTime, timeZone?) =>
	addTestEntry(journal, text, { date: toEntryDate(isoTime, timeZone) });
const listPreviews = async (filter?, page?) =>
	(await listEntryPage(journal, filter, page)).map(({ preview }) => preview);
const listDays = async () =>
	(await listDaySummaries(journal, '1000-01-01', '9999-12-31')).map(({ localDay }) => localDay);

describe('days', () => {
	it('assigns the day in the time zone of the entry', async () => {
		await addDatedEntry('Shanghai', '2025-11-19T20:00Z', 'Asia/Shanghai');
		await addDatedEntry('New York', '2025-11-20T03:00Z', 'America/New_York');
		expect(await listDays()).toEqual(['2025-11-19', '2025-11-20']);
		expect(await listPreviews()).toEqual(['Shanghai', 'New York']);
		expect(await listPreviews({ fromDay: '2025-11-20', toDay: '2025-11-20' })).toEqual([
			'Shanghai',
		]);
	});

	it('includes the first and last minute of a range in the extreme time zones', async () => {
		await addDatedEntry('first', '2026-03-03T00:00+14:00', 'Pacific/Kiritimati');
		await addDatedEntry('last', '2026-03-07T23:59:59-12:00', 'Etc/GMT+12');
		await addDatedEntry('outside', '2026-03-08T00:00+14:00', 'Pacific/Kiritimati');
		expect(await listPreviews({ fromDay: '2026-03-03', toDay: '2026-03-07' })).toEqual([
			'last',
			'first',
		]);
	});

	it('sorts and finds entries before 1970 and in the future', async () => {
		for (const year of [2020, 1951, 9000, 1660])
			await addDatedEntry(`year ${year}`, `${year}-06-01T12:00Z`, 'Europe/London');
		const expected = ['year 9000', 'year 2020', 'year 1951', 'year 1660'];
		expect(await listPreviews()).toEqual(expected);
		expect((await findEntries(journal, 'year')).map(({ preview }) => preview)).toEqual(
			expected,
		);
	});

	it('moves an entry to a new day without its automatic weather and steps', async () => {
		const id = await addDatedEntry('moved #trip', '2026-02-26T10:00Z');
		await updateEntries(
			journal,
			[id],
			backfillEntryFields({
				steps: 900,
				weather: { tempC: 3, weatherCode: 'rain', weatherSource: 'climate' },
			}),
			setEntryFields({ activity: 'walking' }),
		);
		await listTags(journal);
		await updateEntries(journal, [id], setEntryDate(toEntryDate('2026-01-22T10:00Z')));
		expect(await listDays()).toEqual(['2026-01-22']);
		expect((await loadEntry(journal, id)).context).toMatchObject({
			steps: null,
			tempC: null,
			activity: 'walking',
		});
		expect(await listTags(journal)).toEqual([{ tag: 'trip', entryCount: 1 }]);
		expect(await findEntries(journal, 'moved')).toMatchObject([{ localDay: '2026-01-22' }]);
	});
});

describe('pages', () => {
	it('lists each of many entries with one timestamp once, in both directions', async () => {
		const date = toEntryDate('2026-05-01T00:00Z');
		const texts = Array.from({ length: 100 }, (_, index) => `entry ${index}`);
		for (const batch of [texts.slice(0, 60), texts.slice(60)]) {
			await addEntries(
				journal,
				batch.map((text) => ({ id: journal.generateId(), text, date })),
			);
		}
		const items = [];
		for (let pageIndex = 0; pageIndex < 5; pageIndex++)
			items.push(...(await listEntryPage(journal, {}, { before: items.at(-1)?.sortKey })));
		expect(items.map(({ preview }) => preview)).toEqual(texts.toReversed());
		expect(await listPreviews({}, { after: items.at(-1).sortKey, limit: 2 })).toEqual([
			'entry 2',
			'entry 1',
		]);
	});

	it('filters by tag and star', async () => {
		await addTestEntry(journal, 'both #a', { starred: true });
		await addTestEntry(journal, 'tag only', { tags: ['a'] });
		await addTestEntry(journal, 'star only', { starred: true });
		expect(await listPreviews({ tag: 'a' })).toEqual(['tag only', 'both #a']);
		expect(await listPreviews({ isStarred: true })).toEqual(['star only', 'both #a']);
		expect(await listPreviews({ tag: 'a', isStarred: true })).toEqual(['both #a']);
	});
});

describe('removal', () => {
	const countEverywhere = async () =>
		[
			await listPreviews(),
			await listDays(),
			await listTags(journal),
			await findEntries(journal, 'secret'),
		].map(({ length }) => length);

	it('hides an entry in Trash from every view until it is restored', async () => {
		const id = await addTestEntry(journal, 'secret #tag');
		expect(await countEverywhere()).toEqual([1, 1, 1, 1]);
		await updateEntries(journal, [id], moveToTrash);
		expect(await countEverywhere()).toEqual([0, 0, 0, 0]);
		await updateEntries(journal, [id], restoreFromTrash);
		expect(await countEverywhere()).toEqual([1, 1, 1, 1]);
	});

	it('erases every table', async () => {
		await addTestEntry(journal, 'secret #tag');
		await countEverywhere();
		await eraseJournal(journal);
		expect(await countEverywhere()).toEqual([0, 0, 0, 0]);
	});
});
