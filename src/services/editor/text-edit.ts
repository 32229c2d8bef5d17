/** A range of UTF-16 offsets; `end` is exclusive. A caret has `start` equal to `end`. */
export interface TextRange {
	readonly start: number;
	readonly end: number;
}

/** Replaces one range, so that a text field records it as one undo step. */
export interface TextEdit extends TextRange {
	readonly replacement: string;
	/** The selection after the edit, in offsets of the edited text. */
	readonly selection: TextRange;
}

/** Computes an edit from a field's text and selection, or null if there is nothing to do. */
export type TextCommand = (text: string, selection: TextRange) => TextEdit | null;

export function createCaret(offset: number): TextRange {
	return { start: offset, end: offset };
}

export function applyTextEdit(text: string, edit: TextEdit): string {
	return text.slice(0, edit.start) + edit.replacement + text.slice(edit.end);
}

/** Replaces `range` and leaves the caret after `replacement`. */
export function replaceRange({ start, end }: TextRange, replacement: string): TextEdit {
	return { start, end, replacement, selection: createCaret(start + replacement.length) };
}

/** Extends `range` to whole lines. A selection that ends at a line's start excludes that line. */
export function expandToLines(text: string, { start, end }: TextRange): TextRange {
	const lineEnd = text.indexOf('\n', end > start ? end - 1 : end);
	return {
		start: start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1,
		end: lineEnd < 0 ? text.length : lineEnd,
	};
}

/** Returns the smallest edit that turns `previousText` into `nextText`. */
export function computeTextEdit(previousText: string, nextText: string): TextEdit {
	const sharedLength = Math.min(previousText.length, nextText.length);
	let start = 0;
	while (start < sharedLength && previousText[start] === nextText[start]) start += 1;
	let suffixLength = 0;
	while (
		suffixLength < sharedLength - start &&
		previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
	) {
		suffixLength += 1;
	}
	// Neither boundary may split a surrogate pair.
	if (/[\ud800-\udbff]/.test(previousText.charAt(start - 1))) start -= 1;
	if (/[\udc00-\udfff]/.test(nextText.charAt(nextText.length - suffixLength))) suffixLength -= 1;
	return replaceRange(
		{ start, end: previousText.length - suffixLength },
		nextText.slice(start, nextText.length - suffixLength),
	);
}

/** Inserts `block` as a paragraph of its own after the line where the selection ends. */
export function insertBlock(text: string, selection: TextRange, block: string): TextEdit {
	const { end } = expandToLines(text, selection);
	const precedingNewlineCount = /\n{0,2}$/.exec(text.substring(end - 2, end))?.[0].length ?? 0;
	const followingNewlineCount = /^\n{0,2}/.exec(text.slice(end, end + 2))?.[0].length ?? 0;
	const separator = end === 0 ? '' : '\n'.repeat(2 - precedingNewlineCount);
	return replaceRange(
		{ start: end, end: end + followingNewlineCount },
		`${separator}${block}\n\n`,
	);
}
