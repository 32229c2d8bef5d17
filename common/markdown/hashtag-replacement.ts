import { normalizeTag } from '../tags';
import { HASHTAG_PATTERN } from './rules/hashtags';
import { summarizeMarkdown } from './summary';

/** True if the normalized `tag` can be typed as a hashtag; a tag with a space or emoji cannot. */
export function isValidHashtag(tag: string): boolean {
	return `#${tag}`.match(HASHTAG_PATTERN)?.[0] === `#${tag}` && normalizeTag(tag) === tag;
}

/** Returns the prefix of `candidate` that spells `tag`. Further underscores may close emphasis. */
function findSpelling(candidate: string, tag: string): string | undefined {
	return ['', '_', '__', '___']
		.filter((suffix) => candidate.endsWith(suffix))
		.map((suffix) => candidate.slice(0, candidate.length - suffix.length))
		.find((spelling) => normalizeTag(spelling) === tag);
}

function replaceSpellings(
	text: string,
	tag: string,
	getReplacement: (spelling: string, offset: number) => string,
): string {
	return text.replace(HASHTAG_PATTERN, (candidate, offset: number) => {
		const spelling = findSpelling(candidate, tag);
		if (spelling === undefined) return candidate;
		return getReplacement(spelling, offset) + candidate.slice(spelling.length);
	});
}

/**
 * Renames the hashtag `tag` to `newTag` in source text, leaving code, URLs and escapes alone.
 * With `newTag` null, the `#` is dropped and the word stays. If `newTag` is not a valid hashtag the
 * `#` is dropped too, and the caller adds it as a manual tag. Both tags must be normalized.
 */
export function replaceHashtag(text: string, tag: string, newTag: string | null): string {
	// Tokens have no source offsets. Each occurrence is therefore replaced by a unique probe tag,
	// and the probes that the parser reports are the real hashtags.
	const lowercaseText = text.toLowerCase();
	let nonce = 0;
	while (lowercaseText.includes(`probe${nonce}at`)) nonce += 1;
	// The last character is kept because it decides whether an adjacent `#` starts a hashtag.
	const getProbe = (offset: number) => `probe${nonce}at${offset}${Array.from(tag).at(-1)}`;
	const probeText = replaceSpellings(text, tag, (_spelling, offset) => `#${getProbe(offset)}`);
	const parsedTags = new Set(summarizeMarkdown(probeText).hashtags);
	const isRename = newTag !== null && isValidHashtag(newTag);

	return replaceSpellings(text, tag, (spelling, offset) => {
		if (!parsedTags.has(getProbe(offset))) return spelling;

		if (isRename) return `#${newTag}`;
		// In "#one#two", a bare word would join the tag before it or hide the tag after it.
		const followsHashtag = /[#＃][\p{L}\p{M}\p{N}_]+$/u.test(
			text.substring(offset - 128, offset),
		);
		const precedesHashtag = /[#＃]/.test(text.charAt(offset + spelling.length));
		return `${followsHashtag ? ' ' : ''}${spelling.slice(1)}${precedesHashtag ? ' ' : ''}`;
	});
}
