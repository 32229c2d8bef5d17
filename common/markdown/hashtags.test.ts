import { expect, test } from 'vitest';

import { replaceHashtag } from './hashtag-replacement';
import { summarizeMarkdown } from './summary';

test.each([
	['https://example.org/a#intro \\#no #yes `#include`\n# Heading', ['yes']],
	[
		'example.org/#a ftp://example.org/#b www.example.org/?#c [d](#e) [#f](https://example.org)',
		[],
	],
	['```\n#include\n```\n\n    #define', []],
	['C#minor &#35;no #️⃣ #', []],
	['#Café #cafe\u0301 #CAFÉ', ['café']],
	['今日は#東京、＃猫', ['東京', '猫']],
	['#Москва #서울 #ข้าว #हिन्दी #می‌روم', ['москва', '서울', 'ข้าว', 'हिन्दी', 'می‌روم']],
	['(#a), "#b". #c/#d #e#f #g🎉#h', [...'abcdefgh']],
	['**#bold** _#italic_ #snake_case_tag #2027', ['bold', 'italic', 'snake_case_tag', '2027']],
	['## Day #a\n- [ ] #b[^see #d]\n\n|h|\n|-|\n|#c|', [...'abcd']],
	[`#${'a'.repeat(40)} #${'b'.repeat(41)}`, ['a'.repeat(40)]],
])('finds in %j the hashtags %j', (text, expected) => {
	expect(summarizeMarkdown(text).hashtags).toEqual(expected);
});

test.each([
	['#Trip, #trips and #TRIP.', 'travel', '#travel, #trips and #travel.'],
	['_#trip_ #trip_ **#trip**', 'travel', '_#travel_ #trip_ **#travel**'],
	['> a\r\n> #trip\r\n', '旅', '> a\r\n> #旅\r\n'],
	['A great #Trip today', null, 'A great Trip today'],
	['#a#trip#b', null, '#a trip #b'],
	['A #trip', 'road trip', 'A trip'],
	['`#trip` #probe0at1p', 'travel', '`#trip` #probe0at1p'],
])('replaces "trip" in %j with %j', (text, newTag, expected) => {
	expect(replaceHashtag(text, 'trip', newTag)).toBe(expected);
});

test('replacing leaves code, URLs and escapes alone', () => {
	const text = '`#trip` \\#trip https://example.org/#trip [a](#trip) x#trip\n\n```\n#trip\n```\n';

	expect(replaceHashtag(`${text}#trip`, 'trip', 'travel')).toBe(`${text}#travel`);
});
