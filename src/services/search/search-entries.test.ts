import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { updateEntries } from '../entry/entry-store';
import { replaceEntryText, setEntryFields } from '../entry/entry-updates';
import { findEntries } from './search-entries';

let journal;
beforeEach(async () => {
	journal = await openTestJournal();
});

const findIds = async (text, filter?) =>
	(await findEntries(journal, text, filter)).map(({ id }) => id);
const getHighlights = ({ snippet }) =>
	snippet.filter(({ isMatch }) => isMatch).map(({ text }) => text);

describe('matching', () => {
	it.each([
		["don't", "I don't know", 'don’t'],
		["don't", 'I don’t know', 'don’t'],
		['e-mail', 'An e-mail came', 'e-mail'],
		['C++', 'Learning C++ today', 'C++'],
		['10:30', 'Train at 10:30.', '10:30'],
		['#first', 'Hello #first', '#first'],
		['AND', 'Salt and pepper', 'and'],
		['"hello', 'She said hello', 'hello'],
		['"red kite"', 'A red kite flew', 'red kite'],
		['$40', 'Paid $40 in all', '$40'],
		['cafe', 'Au café', 'café'],
		['café', 'Au cafe\u0301 noir', 'cafe\u0301'],
		['strasse', 'Die große Straße war leer', 'Straße'],
		['МОСКВА', 'Сегодня Москва', 'Москва'],
		['οδος', 'Η ΟΔΌΣ μας', 'ΟΔΌΣ'],
		['istanbul', 'İstanbul', 'İstanbul'],
		['lodz', 'W Łódź', 'Łódź'],
		['holi', 'A holiday', 'holi'],
		['مرحبا', 'قال مَرْحَبًا لي', 'مَرْحَبًا'],
		['नमस्ते', 'उसने नमस्ते कहा', 'नमस्ते'],
		['東京', '今日は東京で友達に会いました。', '東京'],
		['東京で友達', '今日は東京で友達に会いました。', '東京で友達'],
		['猫', '我的猫今天很开心。', '猫'],
		['猫', '我的猫', '猫'],
		['iphone', '新しいiPhoneを買った', 'iPhone'],
		['3月5日', '今日は3月5日です', '3月5日'],
		['ガス', 'ｶﾞｽ代', 'ｶﾞｽ'],
		['서울', '오늘서울에서 친구를 만났다.', '서울'],
		['ข้าว', 'วันนี้ฉันไปกินข้าวที่ตลาด', 'ข้าว'],
		['🎉', 'Birthday party🎉🎂', '🎉'],
		['👍', 'Fine👍🏽', '👍🏽'],
		['❤', 'With ❤️ always', '❤️'],
	])('%s finds and highlights its text in %j', async (query, text, expectedHighlight) => {
		await addTestEntry(
			journal,
			'Done first: mail a cake at 10 or 30 or 40; kite, red. 京東 🎂',
		);
		const id = await addTestEntry(journal, text);
		const results = await findEntries(journal, query);
		expect(results.map((result) => result.id)).toEqual([id]);
		expect(getHighlights(results[0])).toEqual([expectedHighlight]);
	});

	it('finds a place name and a manual tag', async () => {
		const id = await addTestEntry(journal, 'Lunch', {
			tags: ['road trip'],
			place: { placeName: 'São Paulo', placeId: null },
		});
		expect([
			await findIds('sao paulo'),
			await findIds('road'),
			await findIds('lunch', { tag: 'road trip' }),
		]).toEqual([[id], [id], [id]]);
		expect(await findIds('lunch', { tag: 'road' })).toEqual([]);
	});

	it('cuts the snippet around a match far into the text', async () => {
		await addTestEntry(
			journal,
			`${'Größe überall. '.repeat(3000)}A lighthouse ${'at dusk '.repeat(500)}`,
		);
		const [result] = await findEntries(journal, 'lighth');
		expect(result.snippet.map(({ text }) => text).join('')).toMatch(
			/^….{1,40}A lighthouse at dusk/,
		);
		expect(getHighlights(result)).toEqual(['lighth']);
	});

	it('accepts any query, and finds an entry by any word of it', async () => {
		const anyText = fc.oneof(
			fc.string(),
			fc.string({ unit: 'binary' }),
			fc.string({ unit: 'grapheme' }),
		);
		const word = fc.string({ unit: fc.constantFrom(...'aZéßЖ東の서ข5'), minLength: 1 });
		const property = fc.asyncProperty(anyText, word, async (query, text) => {
			const id = await addTestEntry(journal, `${text} end\n\n${query}`);
			await findIds(query, { tag: query });
			expect((await findIds(text))[0]).toBe(id);
		});
		await fc.assert(property, { seed: 2, numRuns: 200 });
	});
});

describe('filters', () => {
	it('combines the query with the star and the date range', async () => {
		const starredId = await addTestEntry(journal, 'river', {
			starred: true,
			date: toEntryDate('2026-03-03T09:00Z'),
		});
		const laterId = await addTestEntry(journal, 'river', {
			date: toEntryDate('2026-03-07T23:59Z'),
		});
		expect(await findIds('river', { isStarred: true })).toEqual([starredId]);
		expect(await findIds('river', { fromDay: '2026-03-04', toDay: '2026-03-07' })).toEqual([
			laterId,
		]);
	});

	it('reflects changes made after indexing', async () => {
		const id = await addTestEntry(journal, 'river');
		await findIds('river');
		await updateEntries(
			journal,
			[id],
			replaceEntryText('lake', ['river']),
			setEntryFields({ starred: true }),
		);
		expect([await findIds('river'), await findIds('lake', { isStarred: true })]).toEqual([
			[],
			[id],
		]);
	});
});

it('writes nothing once every entry is indexed, so it answers on a full device', async () => {
	const id = await addTestEntry(journal, 'A heron');
	await findIds('heron');
	await journal.database.orm.run('pragma query_only = on');
	expect(await findIds('heron')).toEqual([id]);
});
