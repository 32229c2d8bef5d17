import type { EntryFilter } from '@/types/entry';

import {
	foldText,
	isUnspaced,
	splitWords,
	STARRED_TOKEN,
	toBigrams,
	toTagToken,
} from './tokenizer';

export const MAX_QUERY_LENGTH = 500;

/** Words that must be adjacent: `e-mail`, or a phrase in quotation marks. */
export interface SearchTerm {
	readonly words: readonly string[];
	/** Whether the last word may continue. */
	readonly isPrefix: boolean;
}

/** No `text` is an error, and none is an operator. */
export function parseSearchTerms(text: string): SearchTerm[] {
	const terms = new Map<string, SearchTerm>();
	for (const [source, phrase] of foldText(text).matchAll(/["“„]([^"“”]+)["“”]|\S+/g)) {
		const words = splitWords(source);
		if (words.length > 0) terms.set(source, { words, isPrefix: phrase === undefined });
	}
	return [...terms.values()];
}

function toPhrase({ words, isPrefix }: SearchTerm): string {
	const tokens = words.flatMap((word) => (isUnspaced(word) ? toBigrams(word) : [word]));
	const lastWord = words.at(-1) ?? '';
	// An unspaced run may continue in the entry: its last bigram already covers its last character,
	// and a single character is the prefix of a bigram.
	if (isUnspaced(lastWord) && [...lastWord].length > 1)
		return `"${tokens.slice(0, -1).join(' ')}"`;
	return `"${tokens.join(' ')}"${isPrefix || isUnspaced(lastWord) ? '*' : ''}`;
}

/** The FTS5 expression that requires every term and filter. Tokens contain no quotation marks. */
export function toMatchExpression(
	terms: readonly SearchTerm[],
	{ tag, isStarred }: EntryFilter,
): string {
	const phrases = terms.map(toPhrase);
	if (tag !== undefined) phrases.push(`"${toTagToken(tag)}"`);
	if (isStarred) phrases.push(`"${STARRED_TOKEN}"`);
	return phrases.join(' AND ');
}
