import type { TextSegment } from '@/types/entry';
import { cutExcerpt } from '@common/excerpt';

import type { SearchTerm } from './search-query';
import { foldText, isAscii, isUnspaced } from './tokenizer';

const LEADING_LENGTH = 36;
const SNIPPET_LENGTH = 200;
const BLOCK_LENGTH = 1024;
const WORD_END_PATTERN = /[\p{L}\p{N}\p{M}]$/u;
const SEPARATOR = String.raw`[^\p{L}\p{N}]*?`;
/** A character with its combining marks, which fold together. */
const CLUSTER_PATTERN = /[^](?:\p{M}|[\u1160-\u11ff\uff9e\uff9f])*/gu;

type Range = readonly [start: number, end: number];

/** Matches the terms in folded text. */
export function createMatchPattern(terms: readonly SearchTerm[]): RegExp {
	const sources = terms.map(({ words, isPrefix }) => {
		const phrase = words.map((word) => word.replace(/[$+^|]/g, '\\$&')).join(SEPARATOR);
		return isPrefix || !/[a-z0-9]$/.test(phrase) ? phrase : `${phrase}(?![a-z0-9])`;
	});
	return new RegExp(sources.sort((left, right) => right.length - left.length).join('|'), 'gu');
}

function isSpacedWordEnd(text: string): boolean {
	const lastCharacter = WORD_END_PATTERN.exec(text)?.[0];
	return lastCharacter !== undefined && !isUnspaced(lastCharacter);
}

/** For each index of `foldText(text)`, and for its end, the index in `text`. */
function mapFoldedIndexes(text: string): number[] {
	const indexes: number[] = [];
	for (const { 0: cluster, index } of text.matchAll(CLUSTER_PATTERN)) {
		const foldedLength = isAscii(cluster) ? 1 : foldText(cluster).length;
		for (let count = 0; count < foldedLength; count++) indexes.push(index);
	}
	indexes.push(text.length);
	return indexes;
}

function findMatches(text: string, pattern: RegExp, limit = Infinity): Range[] {
	const folded = foldText(text);
	const ranges: Range[] = [];
	pattern.lastIndex = 0;
	for (let match; ranges.length < limit && (match = pattern.exec(folded));) {
		const { index } = match;
		const isInsideWord =
			isSpacedWordEnd(folded.slice(Math.max(0, index - 2), index)) &&
			isSpacedWordEnd(folded.charAt(index));
		if (!isInsideWord) ranges.push([index, pattern.lastIndex]);
	}
	if (ranges.length === 0 || (folded.length === text.length && folded === text.toLowerCase()))
		return ranges;
	const indexes = mapFoldedIndexes(text);
	return ranges.map(([start, end]) => [
		indexes[start] ?? text.length,
		indexes[end] ?? text.length,
	]);
}

/** Folds a block at a time, so the cost follows the position of the match, not the text's length. */
function findFirstMatchIndex(text: string, pattern: RegExp): number {
	for (let blockStart = 0; blockStart < text.length; blockStart += BLOCK_LENGTH) {
		const wordStart = text.lastIndexOf(' ', blockStart) + 1;
		const start = blockStart - wordStart < LEADING_LENGTH ? wordStart : blockStart;
		const [range] = findMatches(
			text.slice(start, blockStart + BLOCK_LENGTH + SNIPPET_LENGTH),
			pattern,
			1,
		);
		if (range) return start + range[0];
	}
	return 0;
}

/** Cuts `plainText` around its first match, and marks every match in that part. */
export function createSnippet(plainText: string, pattern: RegExp): TextSegment[] {
	const matchIndex = findFirstMatchIndex(plainText, pattern);
	let start = Math.max(0, matchIndex - LEADING_LENGTH);
	if (start > 0) start += plainText.slice(start, matchIndex).search(/\s/) + 1;
	const excerpt = cutExcerpt(plainText, start, SNIPPET_LENGTH);
	const text = start > 0 ? `…${excerpt}` : excerpt;
	const offset = text.length - excerpt.length;

	const segments: TextSegment[] = [];
	let index = 0;
	for (const [matchStart, matchEnd] of findMatches(excerpt, pattern)) {
		segments.push(
			{ text: text.slice(index, offset + matchStart), isMatch: false },
			{ text: excerpt.slice(matchStart, matchEnd), isMatch: true },
		);
		index = offset + matchEnd;
	}
	segments.push({ text: text.slice(index), isMatch: false });
	return segments.filter((segment) => segment.text !== '');
}
