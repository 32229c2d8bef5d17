import { describe, expect, it } from 'vitest';

import { listReferencedPhotoIds } from '@common/markdown/photo-references';
import { toLocalDateTime } from '@common/time-zone';

import {
	createZip,
	importFileTree,
	importIntoEmptyJournal,
	openTestLibrary,
	planFiles,
} from '../../../test/support/import';
import { createDayOneExport, formatDayOneJson } from '../../../test/support/import-fixtures';
import { createTestImage } from '../../../test/support/photos';
import { readBestPhoto } from '../photo/read-photo';
import { cleanDayOneText } from './readers/day-one-text';

const formatLocalTime = (entry) => toLocalDateTime(entry.createdAt, entry.timeZone);

describe('Day One', () => {
	it('carries over the context, and each photo at its position', async () => {
		const files = await createDayOneExport();
		const { entries, warnings, library, preview } = await importIntoEmptyJournal({
			'a.zip': await createZip(files),
		});
		const [river, cafe] = listReferencedPhotoIds(entries[2].text);
		expect(preview).toMatchObject({
			kinds: ['day-one'],
			entryCount: 3,
			photoCount: 2,
			dayRange: ['1951-10-17', '2025-11-20'],
		});
		expect(entries[2]).toMatchObject({
			text: `The Bund before dawn.\n\n![](photo:${river})\n\nThen a café!\n\n![](photo:${cafe})`,
			localDay: '2025-11-20',
			starred: true,
			tags: ['café', 'road trip'],
			photos: [{ id: river }, { id: cafe }],
			context: {
				lat: 31.24,
				placeName: 'The Bund, Shanghai',
				tempC: 9.5,
				weatherCode: 'cloudy',
				steps: 4200,
				activity: 'cycling',
				musicTitle: 'So What',
			},
		});
		expect((await readBestPhoto(library, cafe)).bytes).toEqual(files['photos/bbb.png']);
		expect(entries[1].text).toBe('Sardines\n\nand fireworks');
		expect(warnings.map(({ item }) => item)).toEqual([
			'ccc, in the entry of 2024-06-01',
			'ddd.mp4, in the entry of 2024-06-01',
		]);
	});

	it.each([
		[
			String.raw`Home\. \(At last\!\) well\-fed, snake\_case, C\#`,
			'Home. (At last!) well-fed, snake_case, C#',
		],
		[String.raw`[map](https://example\.org/a\-b\_c)`, '[map](https://example.org/a-b_c)'],
		['`a\\.b\\(\\)`\n```\nx \\- 1\n```', '`a.b()`\n```\nx - 1\n```'],
		['Not escaped. `\\.txt`', 'Not escaped. `\\.txt`'],
		[
			'1\\. no list\n\\- nor this, \\*nor\\* \\#this',
			'1\\. no list\n\\- nor this, \\*nor\\* \\#this',
		],
		['a \u200b**\u200bbold \u200b**\u200bword', 'a **bold** word'],
	])('removes only the escapes without effect from %j', (source, expected) => {
		expect(cleanDayOneText(source)).toBe(expected);
	});

	it('reads richText where text is missing, and skips only the bad entries', async () => {
		const creationDate = '2020-01-01T10:00:00Z';
		const richText = JSON.stringify({ contents: [{ text: 'Only rich' }] });
		const { entries, warnings } = await importIntoEmptyJournal({
			'J.json': formatDayOneJson([
				null,
				{ creationDate: '2020-02-30T10:00:00Z' },
				{ creationDate, text: {} },
				{ creationDate, richText },
			]),
		});
		expect(entries.map(({ text }) => text)).toEqual(['Only rich']);
		expect(warnings.map(({ item }) => item)).toEqual(
			[1, 2, 3].map((number) => `Entry ${number} of J.json`),
		);
		expect(warnings[1].reason).toContain('2020-02-30');
	});

	it('joins a Classic photo by UUID, past a malformed file', async () => {
		const plist = `<?xml version="1.0"?><plist><dict><key>Creation Date</key><date>2012-01-02T20:00:00Z</date>
			<key>Time Zone</key><string>GMT+0530</string><key>Entry Text</key><string>Fish &amp; chips &#x1F41F;</string>
			<key>UUID</key><string>AB12</string><key>Weather</key><dict><key>Celsius</key><string>16</string></dict></dict></plist>`;
		const zip = await createZip({
			'J.dayone/entries/first.doentry': plist,
			'J.dayone/entries/bad.doentry': plist.slice(0, 150),
			'J.dayone/photos/AB12.jpg': await createTestImage(),
		});
		const { entries, warnings } = await importIntoEmptyJournal({ 'a.zip': zip });
		expect(entries).toMatchObject([
			{
				text: 'Fish & chips 🐟',
				localDay: '2012-01-03',
				context: { tempC: 16 },
				photos: [{ width: 120 }],
			},
		]);
		expect(warnings).toMatchObject([{ item: 'J.dayone/entries/bad.doentry' }]);
	});
});

describe('Journey', () => {
	it('converts HTML and drops the "no value" number', async () => {
		const entry = {
			id: '1625494049547-a',
			date_journal: Date.UTC(2021, 6, 1, 23),
			timezone: 'Europe/Vienna',
			type: 'html',
			text: '<p><strong>bold </strong>x_y &lt;3 &amp; 2 * 2</p><ul><li>one</li></ul>',
			lat: Number.MAX_VALUE,
			lon: Number.MAX_VALUE,
			weather: { degree_c: Number.MAX_VALUE, description: '' },
			favourite: true,
		};
		const { entries } = await importIntoEmptyJournal({ 'a.json': JSON.stringify(entry) });
		expect(entries).toMatchObject([
			{
				text: '**bold** x_y <3 & 2 * 2\n\n- one',
				localDay: '2021-07-02',
				starred: true,
				context: { lat: null, weatherSource: null },
			},
		]);
	});
});

describe('jrnl', () => {
	it('reads stars and tags, and treats its text and JSON forms as one', async () => {
		const body =
			'[1] a note\n2019-01-01 10:00 was quoted\nMail a@example.org about @Work. `@code`';
		const { entries, library } = await importIntoEmptyJournal({
			'j.txt': `[2020-05-23 02:12:00 PM] Title *\n${body}\n\n`,
		});
		expect(entries).toMatchObject([{ text: `Title\n${body}`, starred: true, tags: ['work'] }]);
		const json = JSON.stringify({
			entries: [{ title: 'Title', body, date: '2020-05-23', time: '14:12' }],
		});
		expect(await importFileTree(library, { 'j.json': json })).toMatchObject({
			addedCount: 0,
			existingCount: 1,
		});
	});

	it.each([
		'[2013-06-25 15:39]',
		'2013-06-25 15:39',
		'[2013/6/25 3:39 pm]',
		'[25.06.2013 15:39]',
		'[06/25/13 03:39:00 PM]',
		'[Tuesday, June 25th, 2013 at 3:39 p.m.]',
		'[25 JUN 2013 15.39]',
		'[20130625T1539]',
		'[2013-06-25 Tue 15:39]',
		'[2013年6月25日 15:39]',
	])('reads the timestamp %s', async (timestamp) => {
		const { entries } = await importIntoEmptyJournal({ 'j.txt': `${timestamp} A walk` });
		expect(entries.map((entry) => [formatLocalTime(entry), entry.text])).toEqual([
			['2013-06-25T15:39:00', 'A walk'],
		]);
	});

	it('asks for the order of day and month unless another date proves it', async () => {
		const files = { 'j.txt': '[09.06.2013 15:39] A walk' };
		expect((await planFiles(await openTestLibrary(), files)).preview.ambiguousDate.source).toBe(
			'09.06.2013 15:39',
		);
		await expect(importIntoEmptyJournal(files)).rejects.toThrow('dateOrder is required');
		expect(
			(await importIntoEmptyJournal(files, { dateOrder: 'day-first' })).entries[0].localDay,
		).toBe('2013-06-09');
		const proven = await importIntoEmptyJournal({
			'j.txt': `${files['j.txt']}\n[09.25.2013 08:00] Later`,
		});
		expect(proven.entries[0].localDay).toBe('2013-09-06');
	});
});

describe('Markdown and text', () => {
	it.each([
		['2024-03-25.md', 'Rain', '2024-03-25T12:00:00', 'Rain'],
		['2024/03/25.TXT', 'Rain', '2024-03-25T12:00:00', 'Rain'],
		['25 March 2024 - Lisbon.md', 'Rain', '2024-03-25T12:00:00', '# Lisbon\n\nRain'],
		['a.md', '# March 25, 2024\nRain', '2024-03-25T12:00:00', '# March 25, 2024\nRain'],
		[
			'2020-01-01.md',
			'---\nTitle: Wet\nDate: 2024-03-25T23:30+05:45\n---\nRain',
			'2024-03-25T23:30:00',
			'# Wet\n\nRain',
		],
		[
			'a.md',
			'---\ntitle: a: b\ndate: 2024-03-25\n---\nRain',
			'2024-03-25T12:00:00',
			'---\ntitle: a: b\ndate: 2024-03-25\n---\nRain',
		],
		[
			'2024-03-25.md',
			'---\nDear diary: it rained\n---\nEnd',
			'2024-03-25T12:00:00',
			'---\nDear diary: it rained\n---\nEnd',
		],
	])('dates %s holding %j', async (path, content, expectedTime, expectedText) => {
		const { entries } = await importIntoEmptyJournal({
			'a.zip': await createZip({ [path]: content }),
		});
		expect(entries.map((entry) => [formatLocalTime(entry), entry.text])).toEqual([
			[expectedTime, expectedText],
		]);
	});

	it('attaches local images, and names what it leaves out', async () => {
		const zip = await createZip({
			'notes/2024-03-25.md':
				'---\ntags: #trip #007\nmood: calm\n---\n![Quay](../img/a%20b.jpg)\n![[c.png|300]]\n![Bad](bad.jpg)\n`![](x.jpg)`',
			'notes/bad.jpg': 'not a photo',
			'img/a b.jpg': await createTestImage(),
			'img/c.png': await createTestImage({ format: 'png' }),
			'README.md': 'Undated',
		});
		const {
			entries: [entry],
			warnings,
		} = await importIntoEmptyJournal({ 'a.zip': zip });
		expect(entry.text).toBe(
			`![Quay](photo:${entry.photos[0].id})\n![](photo:${entry.photos[1].id})\nBad\n\`![](x.jpg)\``,
		);
		expect(entry.tags).toEqual(['007', 'trip']);
		expect(warnings.map(({ item }) => item.split(',')[0])).toEqual([
			'README.md',
			'mood',
			'bad.jpg',
		]);
	});
});
