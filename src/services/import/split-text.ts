import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import { PHOTO_PATTERN } from '@common/markdown/rules/photos';

const SEPARATORS = ['\n\n', '\n', ' '];
/** Longer than any match of `PHOTO_PATTERN` that an importer writes. */
const REFERENCE_MARGIN = 5000;

function findCutIndex(text: string): number {
	const boundary = SEPARATORS.map(
		(separator) =>
			text.lastIndexOf(separator, MAX_ENTRY_LENGTH - separator.length) + separator.length,
	).find((index) => index > MAX_ENTRY_LENGTH / 2);
	const isInSurrogatePair = (text.codePointAt(MAX_ENTRY_LENGTH - 1) ?? 0) > 0xffff;
	const cutIndex = boundary ?? MAX_ENTRY_LENGTH - Number(isInSurrogatePair);

	const windowStart = cutIndex - REFERENCE_MARGIN;
	const reference = [
		...text.slice(windowStart, cutIndex + REFERENCE_MARGIN).matchAll(PHOTO_PATTERN),
	].find(
		(match) =>
			match.index < REFERENCE_MARGIN && match.index + match[0].length > REFERENCE_MARGIN,
	);
	return reference ? windowStart + reference.index : cutIndex;
}

/** Splits `text` into parts within the entry limit, whose concatenation is `text`. */
export function splitText(text: string): string[] {
	const parts = [];
	let start = 0;
	while (text.length - start > MAX_ENTRY_LENGTH) {
		const end =
			start + findCutIndex(text.slice(start, start + MAX_ENTRY_LENGTH + REFERENCE_MARGIN));
		parts.push(text.slice(start, end));
		start = end;
	}
	return [...parts, text.slice(start)];
}
