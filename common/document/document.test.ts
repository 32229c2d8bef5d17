import { type DefaultTreeAdapterTypes, parse } from 'parse5';
import { expect, test } from 'vitest';

import { renderEntryHtml } from './entry-html';
import { renderEntryText } from './entry-text';
import { renderHtmlDocument, renderTitlePage } from './html-document';
import { renderStylesheet } from './stylesheet';

const locale = { languageTag: 'en-GB', usesFahrenheit: false };
const date = { createdAt: Date.parse('2025-11-19T20:00Z'), timeZone: 'Asia/Shanghai' };
const photoIds = [1, 2, 3, 4].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

function listElements(node: DefaultTreeAdapterTypes.ParentNode): DefaultTreeAdapterTypes.Element[] {
	return node.childNodes.flatMap((child) =>
		'tagName' in child ? [child, ...listElements(child)] : [],
	);
}

test('the header uses the time zone of the entry and the given locale', () => {
	const entry = { ...date, text: 'Tea', context: { placeName: 'Shanghai', tempC: 10 } };
	expect(renderEntryText(entry, locale)).toBe(
		'Thursday, 20 November 2025 · 04:00\nShanghai · 10°C\n\nTea',
	);
	const html = renderEntryHtml(entry, { locale: { languageTag: 'en-US', usesFahrenheit: true } });
	expect(html).toMatch(/Thursday.*4:00\sAM.*November 20, 2025.*Shanghai.*50°F/);
});

test('markup in any value stays text and makes no link or request', () => {
	const markup = '"></title><script>alert(1)</script>';
	const entry = {
		...date,
		text: `${markup} [a](javascript:x) ![](https://example.org/a.png)`,
		otherTexts: [markup],
		tags: [markup],
		context: { placeName: markup, weatherCode: markup, musicTitle: markup },
	};
	const html = renderHtmlDocument({
		title: markup,
		languageTag: markup,
		stylesheet: renderStylesheet({ fontFamily: 'serif', fontSize: 16 }),
		bodyHtml:
			renderTitlePage({ title: markup, period: markup, details: [markup] }) +
			renderEntryHtml(entry, { locale }),
	});
	const tagNames = listElements(parse(html)).map(({ tagName }) => tagName);
	expect(tagNames.filter((name) => ['script', 'img', 'a'].includes(name))).toEqual([]);
	expect(html).not.toContain('url(');
});

test('a referenced photo stays at its position, and the others follow the text once each', () => {
	const html = renderEntryHtml(
		{ ...date, photoIds, text: `Before\n\n![Pier](photo:${photoIds[2]})\n\nAfter` },
		{ locale, resolvePhoto: (id) => ({ src: `p${id.at(-1)}.jpg`, width: 4, height: 3 }) },
	);
	expect(html.match(/Before|After|p\d(?=\.jpg)/g)).toEqual([
		'Before',
		'p3',
		'After',
		'p1',
		'p2',
		'p4',
	]);
});

test('every version of a conflict is rendered, with footnote anchors of its own', () => {
	const html = renderEntryHtml(
		{ ...date, text: 'One[^first note]', otherTexts: ['Two[^second note]'] },
		{ locale },
	);
	expect(html).toMatch(/One[^]*Another version[^]*Two/);
	expect(new Set(html.match(/ id="[^"]+"/g)).size).toBe(2);
});
