import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeTag, parseTagList } from './tags';

test.each([
	['#Café', 'café'],
	['cafe\u0301', 'café'],
	['  Road \t Trip ', 'road trip'],
	['to-do', 'to-do'],
	['👨‍👩‍👧', '👨‍👩‍👧'],
	['C#', 'c#'],
	['＃東京', '東京'],
	['𠮷'.repeat(40), '𠮷'.repeat(40)],
	['a'.repeat(41), null],
	['', null],
	[' # ', null],
	['\u200b', null],
	['a\u0000b', null],
	['a\ud800', null],
])('normalizes %j to %j', (input, expected) => {
	expect(normalizeTag(input)).toBe(expected);
});

test('normalizing is idempotent', () => {
	fc.assert(
		fc.property(fc.string({ unit: 'grapheme' }), (input) => {
			const tag = normalizeTag(input);
			expect(tag && normalizeTag(tag)).toBe(tag);
		}),
		{ seed: 7, numRuns: 500 },
	);
});

test.each([
	['Travel, road trip,', ['travel', 'road trip']],
	['#a #b #', ['a', 'b']],
	['東京、猫', ['東京', '猫']],
	[' ', []],
	[`a, ${'b'.repeat(41)}`, null],
])('parses the tag field input %j as %j', (input, expected) => {
	expect(parseTagList(input)).toEqual(expected);
});
