import { expect, test } from 'vitest';

import { countWords } from './word-count';

test.each([
	['', 0],
	[' \n', 0],
	["I don't e-mail at 10:30.", 5],
	['# Title\n\n- **one**\n- two\n\n---', 3],
	['|a|b|', 2],
	['here—there', 2],
	['Привет, мир', 2],
	['서울 여행', 2],
	['今日は晴れ。', 5],
	['Tokyo東京 trip', 4],
	['ฉันกินข้าว', 3],
	['🎉 party 🎉', 1],
])('counts the words in %j as %i', (text, expected) => {
	expect(countWords(text)).toBe(expected);
});
