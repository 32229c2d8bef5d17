import { readdirSync, readFileSync } from 'node:fs';

import { parseFragment } from 'parse5';
import { expect, test } from 'vitest';

import { renderMarkdownHtml } from '@common/markdown/html';

import { resolveSharedPath } from './shared-directory';

const METADATA_BLOCK = /^\uFEFF?(?:---\n)?\w[\w ]*:[\s\S]*?(?:\n\s*\n|$)/;
/** Elements that carry only presentation on one side: their content is compared, they are not. */
const TRANSPARENT_TAGS = new Set(['span', 'colgroup', 'col']);

function readSample(fileName) {
	return readFileSync(resolveSharedPath('samples/multimarkdown', fileName), 'utf8');
}

/**
 * Serializes element names, NFKC text, column spans and absolute link targets. A line break counts
 * as a space, and a link to a relative target as its label.
 */
function serializeNode(node) {
	if (node.nodeName === '#text') return node.value.normalize('NFKC');
	if (node.nodeName === 'br') return ' ';
	const content = (node.childNodes ?? []).map(serializeNode).join('');
	if (TRANSPARENT_TAGS.has(node.nodeName)) return content;
	const values = (node.attrs ?? [])
		.filter(({ name, value }) => name === 'colspan' || (name === 'href' && /^\w+:/.test(value)))
		.map(({ value }) => value);
	if (node.nodeName === 'a' && values.length === 0) return content;
	return `⟦${[node.nodeName, ...values].join('=')}⟧${content}⟦/${node.nodeName}⟧`;
}

function listTopLevelBlocks(html) {
	return parseFragment(html)
		.childNodes.map((node) =>
			serializeNode(node)
				.replace(/\s+/g, ' ')
				.replace(/ ?(⟦[^⟧]*⟧) ?/g, '$1')
				// Both nesting orders of bold and italic look the same.
				.replace(/⟦strong⟧⟦em⟧([^⟦]*)⟦\/em⟧⟦\/strong⟧/g, '⟦em⟧⟦strong⟧$1⟦/strong⟧⟦/em⟧')
				.trim(),
		)
		.filter(Boolean);
}

function compareSample(name) {
	const expectedHtml = readSample(`${name}.html`);
	const expectedBlocks = listTopLevelBlocks(
		/<body>([\s\S]*)<\/body>/.exec(expectedHtml)?.[1] ?? expectedHtml,
	);
	const unmatchedBlocks = listTopLevelBlocks(
		renderMarkdownHtml(readSample(`${name}.text`).replace(METADATA_BLOCK, '')),
	);
	const matchedBlocks = expectedBlocks.filter((block) => {
		const index = unmatchedBlocks.indexOf(block);
		if (index >= 0) unmatchedBlocks.splice(index, 1);
		return index >= 0;
	});
	return { name, matchCount: matchedBlocks.length, blockCount: expectedBlocks.length };
}

test('matches at least 74% of the top-level blocks in the MultiMarkdown 6 test suite', () => {
	const results = readdirSync(resolveSharedPath('samples/multimarkdown'))
		.filter((fileName) => fileName.endsWith('.text'))
		.map((fileName) => compareSample(fileName.slice(0, -'.text'.length)));
	const matchCount = results.reduce((sum, result) => sum + result.matchCount, 0);
	const blockCount = results.reduce((sum, result) => sum + result.blockCount, 0);
	console.log(`${matchCount} of ${blockCount} blocks match in ${results.length} files`);

	expect(results).toHaveLength(67);
	expect(matchCount / blockCount).toBeGreaterThanOrEqual(0.74);
});
