import { summarizeMarkdown } from '@common/markdown/summary';

import type { PostDraft, PostLimits } from './sharing-values';

type TextLimits = Pick<PostLimits, 'maxCharacters' | 'charactersPerUrl'>;

/** For the share sheet, where the network is unknown: a length that common networks accept. */
export const DEFAULT_TEXT_LIMITS: TextLimits = { maxCharacters: 280, charactersPerUrl: 23 };

const LINK_SEPARATOR = '\n\n';
const URL_PATTERN = /https?:\/\/[!-~]*[\w/=#-]/g;
const REMOTE_MENTION_PATTERN = /(^|\s)(@\w+)@[\w.-]*\w/g;
const PARTIAL_WORD_PATTERN = /\s+\S{0,30}$/;

/**
 * Mastodon's count: a link has a fixed length, and a mention's host is free. Hermes cannot segment
 * graphemes, so a composed emoji counts as its code points, which is never too few.
 */
export function countPostCharacters(text: string, { charactersPerUrl }: TextLimits): number {
	return [
		...text
			.replace(URL_PATTERN, 'x'.repeat(charactersPerUrl))
			.replace(REMOTE_MENTION_PATTERN, '$1$2'),
	].length;
}

/** The start of the entry without Markdown marks, with room left for the page's link. */
export function createPostExcerpt(entryText: string, limits: TextLimits): string {
	const maxCharacters = limits.maxCharacters - limits.charactersPerUrl - LINK_SEPARATOR.length;
	const { plainText } = summarizeMarkdown(entryText);
	const characters = [...plainText];
	let excerpt = plainText;
	for (
		let length = maxCharacters;
		length > 0 && countPostCharacters(excerpt, limits) > maxCharacters;
		length--
	) {
		excerpt = `${characters.slice(0, length).join('').replace(PARTIAL_WORD_PATTERN, '')}…`;
	}
	return excerpt;
}

export function composePostText(
	{ text, hasPageLink }: PostDraft,
	pageUrl: string | undefined,
): string {
	return [text.trim(), hasPageLink && pageUrl].filter(Boolean).join(LINK_SEPARATOR);
}
