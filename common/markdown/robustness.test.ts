import fc from 'fast-check';
import { parseFragment } from 'parse5';
import { describe, expect, test } from 'vitest';

import { parseMarkdownBlocks } from './blocks';
import { replaceHashtag } from './hashtag-replacement';
import { renderMarkdownHtml } from './html';
import { summarizeMarkdown } from './summary';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
const MARKS = [
	...'*_~^`|>#-:[]!\\"{}\t',
	' ',
	' ',
	'\n',
	'\n',
	'\n\n',
	'**',
	'==',
	'- ',
	'1. ',
	': ',
	'[^',
	'[^1]',
	'\n[^1]: ',
	'\n|-|-|\n',
	'- [ ] ',
	'{++',
	'++}',
];
const MARKUP = [
	'<script>',
	'<img src=x>',
	'](javascript:x)',
	'](https://example.org)',
	'](//example.org)',
	'](/a)',
	'![',
	'" onclick="',
	'```',
	'&lt;',
];

function createTextArbitrary(fragments) {
	return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 40, size: 'max' });
}

function listElements(node) {
	return (node.childNodes ?? [])
		.filter((child) => child.tagName)
		.flatMap((child) => [child, ...listElements(child)]);
}

describe('for any text', () => {
	test('the HTML has no script, request or event handler', () => {
		fc.assert(
			fc.property(createTextArbitrary([...MARKS, ...MARKUP, 'word']), (text) => {
				for (const element of listElements(parseFragment(renderMarkdownHtml(text)))) {
					expect(element.tagName).not.toMatch(/^(?:script|img|style|iframe)$/);
					for (const { name, value } of element.attrs) {
						expect(name).toMatch(
							/^(?:align|class|colspan|dir|href|id|rel|start|title)$/,
						);
						if (name === 'href') expect(value).toMatch(/^(?:https:|#footnote-)/);
					}
				}
			}),
			PROPERTY_OPTIONS,
		);
	});

	test('every word reaches plain text, HTML and blocks', () => {
		const words = Array(12).fill('word');
		fc.assert(
			fc.property(createTextArbitrary([...MARKS, ...words]), (text) => {
				// A fence's language, a link definition and a footnote's or caption's label are not content.
				fc.pre(!/```|~~~|\]:\s*\\?#|\]\[|\[\^\S*word\S*\]:/.test(text));
				const outputs = [
					summarizeMarkdown(text).plainText,
					renderMarkdownHtml(text),
					JSON.stringify(parseMarkdownBlocks(text), (key, value) =>
						key === 'tag' ? undefined : value,
					),
				];
				for (const output of outputs)
					expect(output.match(/word/g)).toEqual(text.match(/word/g));
			}),
			PROPERTY_OPTIONS,
		);
	});

	test('renaming a hashtag changes that tag and no other', () => {
		fc.assert(
			fc.property(
				createTextArbitrary([...MARKS, '#old', '#Old', ' #old ', '#other']),
				(text) => {
					const expected = summarizeMarkdown(text).hashtags.map((tag) =>
						tag === 'old' ? 'new' : tag,
					);
					expect(summarizeMarkdown(replaceHashtag(text, 'old', 'new')).hashtags).toEqual(
						expected,
					);
				},
			),
			PROPERTY_OPTIONS,
		);
	});
});

test.each([
	['> ', ''],
	['- ', ''],
	['[', ']'],
	['[^note ', ']'],
	['^[note ', ']'],
	['[^1]: ', ''],
	['![', '](https://example.org)'],
	['*a ', ' b*'],
	['{++', ''],
	['a|b\n', ''],
	['a\n: ', ''],
	['www.', ''],
])('100,000 characters of %j around a word, closed by %j, keep the word', (opening, closing) => {
	const repeatCount = Math.floor(100_000 / (opening + closing).length);
	const text = `${opening.repeat(repeatCount)}centre${closing.repeat(repeatCount)}`;

	expect(JSON.stringify(parseMarkdownBlocks(text))).toContain('centre');
});
