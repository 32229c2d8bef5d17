import { describe, expect, test } from 'vitest';

import { parseMarkdownBlocks } from './blocks';
import { renderMarkdownHtml } from './html';
import {
	formatPhotoReference,
	listReferencedPhotoIds,
	removePhotoReferences,
	replacePhotosWithCaptions,
} from './photo-references';
import { summarizeMarkdown } from './summary';

const PHOTO_ID = '3f2b8c1e-5d4a-4b7e-9c10-2a6f8e0d1b35';
const PHOTO = formatPhotoReference(PHOTO_ID, 'The pier');

function renderCompactHtml(text, options) {
	return renderMarkdownHtml(text, options).replace(/\n| (?:dir|rel)="[^"]*"/g, '');
}

test.each([
	'Dear diary: today was good',
	'Title: not metadata\nMood: fine',
	'walked ~5km',
	'walked ~5km/~3mi, then ~2 more',
	'3~5日~7日',
	'3~5km~7km and 10~20~30',
	'좋아~진짜~',
	'^_^',
	'^_^ yay ^_^ (^o^) ^^ ^-^ fun^-^ [^_^]',
	'ugh -_- and >_< then *_* so *_* ¯\\_(ツ)_/¯',
	'(c) (tm) +-',
	'what????? no!!!!! well.... so...',
	'git push --force --> done',
	'<name>',
	'<script>alert(1)</script>',
	'<img src=x onerror=alert(1)>',
	'[a](javascript:x)',
	'[a](JaVaScRiPt:x) [b](data:text/html,x) [c](file:///etc/passwd) [d](yestern://x)',
	'<javascript:x>',
	'![](https://example.org/a.png)',
	'![cat](/a.png) ![](data:image/png;base64,AAAA)',
	`[not a photo](photo:${PHOTO_ID})`,
	'[Update]: done',
	'went home.It rained',
	'Love\n~ Mum',
	'so good\n: )',
	'see [^1] and [^a-z]',
])('shows %j as typed', (text) => {
	expect(summarizeMarkdown(text).plainText).toBe(text);
	expect(parseMarkdownBlocks(text)).toEqual([
		{ kind: 'paragraph', spans: [{ text, marks: [] }] },
	]);
	expect(renderCompactHtml(text).replace(/<\/?p>|<br>/g, '')).not.toContain('<');
});

test.each([
	['H~2~O', 'H<sub>2</sub>O'],
	['x^2^ and ^14^C', 'x<sup>2</sup> and <sup>14</sup>C'],
	['SO~4~^2-^ Cl^-^ 1^st^', 'SO<sub>4</sub><sup>2-</sup> Cl<sup>-</sup> 1<sup>st</sup>'],
	['**「東京」**に行った', '<strong>「東京」</strong>に行った'],
	['one\ntwo', 'one<br>two'],
	['one\r\ntwo', 'one<br>two'],
	[`"It's" -- so---yes`, '“It’s” – so—yes'],
	['`"a" -- b`', '<code>&quot;a&quot; -- b</code>'],
	['~~old~~ ==new==', '<s>old</s> <mark>new</mark>'],
	['{~~*a*~>b~~} {++c++}', '<del><em>a</em></del><ins>b</ins> <ins>c</ins>'],
	['[a](https://example.org)', '<a href="https://example.org">a</a>'],
	['[call](tel:+15550100)', '<a href="tel:+15550100">call</a>'],
	['me@example.org', '<a href="mailto:me@example.org">me@example.org</a>'],
	['www.example.org/a--b.', '<a href="https://www.example.org/a--b">www.example.org/a--b</a>.'],
	['[Intro](#intro) [file](/a)', '<p>Intro file</p>'],
	['- [ ] a\n- [x] b', '<ul><li class="task">☐ a</li><li class="task">☑ b</li></ul>'],
	['Tea\nChai\n: A drink', '<dl><dt>Tea</dt><dt>Chai</dt><dd>A drink</dd></dl>'],
	[
		'|a|b|\n|-|-:|\n|c||',
		'<th align="right">b</th></tr></thead><tbody><tr><td colspan="2">c</td>',
	],
	['a[^n]\n\n[^n]: Note', '<li id="footnote-1"><p>Note</p></li>'],
	['a[^An *inline* note]', '<li id="footnote-1"><p>An <em>inline</em> note</p></li>'],
])('renders %j', (text, expected) => {
	expect(renderCompactHtml(text)).toContain(expected);
});

test('footnote anchors carry the escaped idPrefix', () => {
	const html = renderMarkdownHtml('a[^A note]', { idPrefix: 'e"1' });

	expect(html).toContain('href="#footnote-e&quot;1-1"');
	expect(html).toContain('id="footnote-e&quot;1-1"');
});

test('plain text keeps code, table, link, caption and footnote text without marks', () => {
	const text = `# Day\n\n**a** [b](https://example.org) \`c\`[^1]\n\n|d|e|\n|-|-|\n|f|g|\n\n~~~\nh\n~~~\n${PHOTO}\n\n[^1]: i\n[^2]: unreferenced\n[^1]: repeated`;

	expect(summarizeMarkdown(text).plainText).toBe(
		'Day\na b c\nd\te\nf\tg\nh\nThe pier\ni\nunreferenced\nrepeated',
	);
});

test('blocks carry list numbers, tasks, alignment and nested marks', () => {
	const blocks = parseMarkdownBlocks('3. ***a***\n4. [x] b\n\n> |h|\n> |:-:|\n> |#c|');

	expect(blocks).toMatchObject([
		{
			kind: 'list',
			items: [
				{ marker: 3, blocks: [{ spans: [{ text: 'a', marks: ['strong', 'em'] }] }] },
				{ marker: 'done' },
			],
		},
		{
			kind: 'quote',
			blocks: [
				{ rows: [[{ isHeader: true, alignment: 'center' }], [{ spans: [{ tag: 'c' }] }]] },
			],
		},
	]);
});

describe('photos', () => {
	const resolvePhoto = () => ({ src: '/p?a=1&b="2"', width: 4, height: 3 });

	test('a photo splits its paragraph', () => {
		expect(renderCompactHtml(`a\n${PHOTO}\nb`, { resolvePhoto })).toBe(
			'<p>a</p><figure><img src="/p?a=1&amp;b=&quot;2&quot;" width="4" height="3" alt="The pier"><figcaption>The pier</figcaption></figure><p>b</p>',
		);
	});

	test('an unresolved photo leaves its caption', () => {
		expect(renderCompactHtml(PHOTO, { resolvePhoto: () => null })).toBe('<p>The pier</p>');
	});

	test.each([PHOTO, `# a ${PHOTO}`, `**a ${PHOTO}**`, `|a|\n|-|\n|${PHOTO}|`])(
		'%j gives one photo block',
		(text) => {
			expect(parseMarkdownBlocks(text).filter((block) => block.kind === 'photo')).toEqual([
				{ kind: 'photo', photoId: PHOTO_ID, caption: 'The pier' },
			]);
		},
	);

	test('any caption survives formatting', () => {
		const caption = 'a ] [b \\ `c` &amp; *d* | #e';

		expect(parseMarkdownBlocks(formatPhotoReference(PHOTO_ID, caption))).toEqual([
			{ kind: 'photo', photoId: PHOTO_ID, caption },
		]);
	});

	test('references are listed once, and not from code', () => {
		expect(listReferencedPhotoIds(`${PHOTO} *${PHOTO.toUpperCase()}*`)).toEqual([PHOTO_ID]);
		expect(listReferencedPhotoIds(`\`${PHOTO}\``)).toEqual([]);
	});

	test('shared text has captions and no photo ids', () => {
		expect(
			replacePhotosWithCaptions(`${formatPhotoReference(PHOTO_ID)}\n\na\n\n${PHOTO}\n\n`),
		).toBe('a\n\nThe pier');
	});

	test('removing a reference closes the gap', () => {
		expect(removePhotoReferences(`a\n\n${PHOTO}\n\nb${PHOTO}\nc`, PHOTO_ID)).toBe('a\n\nb\nc');
	});
});
