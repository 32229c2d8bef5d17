export const MAX_TAG_LENGTH = 40;

const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/**
 * Returns the stored form of a tag: NFC, lowercase, without a leading `#`, inner whitespace
 * collapsed. Returns null if that form is invisible, contains a control character, or is longer
 * than MAX_TAG_LENGTH code points.
 */
export function normalizeTag(input: string): string | null {
	const tag = input
		.replace(/\s+/g, ' ')
		.replace(/^[#＃ ]+/, '')
		.trimEnd()
		.toLowerCase()
		.normalize('NFC');
	const isValid =
		VISIBLE_CHARACTER.test(tag) &&
		!FORBIDDEN_CHARACTER.test(tag) &&
		Array.from(tag).length <= MAX_TAG_LENGTH;
	return isValid ? tag : null;
}

/** Parses typed input such as "travel, road trip" or "#a #b". Null if any tag is invalid. */
export function parseTagList(input: string): string[] | null {
	const tags = input
		.split(/[,，、،\n]|\s[#＃]/)
		.filter((part) => /[^\s#＃]/.test(part))
		.map(normalizeTag);
	return tags.every((tag) => tag !== null) ? tags : null;
}
