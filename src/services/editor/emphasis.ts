import {
	createCaret,
	expandToLines,
	replaceRange,
	type TextEdit,
	type TextRange,
} from './text-edit';

interface EmphasisStyle {
	readonly marker: string;
	/** Whether a run of `starCount` asterisks includes this style's marker. */
	readonly isInRun: (starCount: number) => boolean;
	/** Matches a complete span of this style; group 1 is its content. */
	readonly span: RegExp;
}

const BOLD: EmphasisStyle = {
	marker: '**',
	isInRun: (starCount) => starCount >= 2,
	span: /\*\*([^\s*][^*]*)\*\*/g,
};
const ITALIC: EmphasisStyle = {
	marker: '*',
	isInRun: (starCount) => starCount % 2 === 1,
	span: /(?<!\*)\*([^\s*][^*]*)\*(?!\*)/g,
};

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}'’]/u;
const BLOCK_PREFIX = /^[\s>]*(?:#{1,6} +|(?:[-*+]|\d+[.)]) +(?:\[[ xX]\] +)?)?/;

function expandRange(text: string, range: TextRange, pattern: RegExp): TextRange {
	let { start, end } = range;
	while (pattern.test(text.charAt(start - 1))) start -= 1;
	while (pattern.test(text.charAt(end))) end += 1;
	return { start, end };
}

function shrinkRange(text: string, range: TextRange, pattern: RegExp): TextRange {
	let { start, end } = range;
	while (start < end && pattern.test(text.charAt(start))) start += 1;
	while (start < end && pattern.test(text.charAt(end - 1))) end -= 1;
	return { start, end };
}

/** Counts the markers of `style` in `text`. An asterisk between spaces is not a marker. */
function countMarkers(text: string, style: EmphasisStyle): number {
	const runs = text.replace(/(^|\s)\*(?=\s)/g, '').match(/\*+/g) ?? [];
	return runs.filter((run) => style.isInRun(run.length)).length;
}

function isEmphasized(text: string, range: TextRange, style: EmphasisStyle): boolean {
	const inner = shrinkRange(text, range, /\*/);
	const outer = expandRange(text, inner, /\*/);
	return (
		style.isInRun(Math.min(inner.start - outer.start, outer.end - inner.end)) &&
		countMarkers(text.slice(inner.start, inner.end), style) === 0
	);
}

/** Emphasis cannot cross blocks or touch whitespace, so each selected line is its own segment. */
function listSegments(text: string, selection: TextRange): TextRange[] {
	const lines = expandToLines(text, selection);
	const segments: TextRange[] = [];
	let lineStart = lines.start;
	for (const line of text.slice(lines.start, lines.end).split('\n')) {
		const start = Math.max(
			selection.start,
			lineStart + (BLOCK_PREFIX.exec(line)?.[0].length ?? 0),
		);
		const end = Math.min(selection.end, lineStart + line.length);
		segments.push(shrinkRange(text, { start, end }, /\s/));
		lineStart += line.length + 1;
	}
	return segments.filter((segment) => segment.start < segment.end);
}

function toggleSegments(text: string, selection: TextRange, style: EmphasisStyle): TextEdit | null {
	const segments = listSegments(text, selection).map((range) => {
		if (!isEmphasized(text, range, style)) {
			const content = text.slice(range.start, range.end).replace(style.span, '$1');
			return { ...range, content, isActive: false };
		}
		const { start, end } = shrinkRange(text, range, /\*/);
		const { length } = style.marker;
		return {
			start: start - length,
			end: end + length,
			content: text.slice(start, end),
			isActive: true,
		};
	});
	const start = segments[0]?.start;
	if (start === undefined) return null;
	const marker = segments.every((segment) => segment.isActive) ? '' : style.marker;
	let replacement = '';
	let end = start;
	for (const segment of segments) {
		replacement += text.slice(end, segment.start) + marker + segment.content + marker;
		end = segment.end;
	}
	const contentRange = {
		start: start + marker.length,
		end: start + replacement.length - marker.length,
	};
	return { start, end, replacement, selection: contentRange };
}

function toggleAtCaret(text: string, offset: number, style: EmphasisStyle): TextEdit | null {
	const { marker } = style;
	const caret = createCaret(offset);
	if (isEmphasized(text, caret, style)) {
		return replaceRange({ start: offset - marker.length, end: offset + marker.length }, '');
	}

	const linePrefix = text.slice(expandToLines(text, caret).start, offset);
	const closingLength = expandRange(text, caret, /\*/).end - offset;
	if (style.isInRun(closingLength) && countMarkers(linePrefix, style) % 2 === 1) {
		// The caret leaves the span. A space before the closing marker would cancel the emphasis.
		const spaces = linePrefix.slice(linePrefix.trimEnd().length);
		return replaceRange(
			{ start: offset - spaces.length, end: offset + marker.length },
			marker + spaces,
		);
	}

	const word = expandRange(text, caret, WORD_CHARACTER);
	if (word.start === offset || word.end === offset) {
		return {
			...caret,
			replacement: marker + marker,
			selection: createCaret(offset + marker.length),
		};
	}
	const edit = toggleSegments(text, word, style);
	return edit && { ...edit, selection: createCaret(edit.selection.start + offset - word.start) };
}

function toggleEmphasis(text: string, selection: TextRange, style: EmphasisStyle): TextEdit | null {
	return selection.start === selection.end
		? toggleAtCaret(text, selection.start, style)
		: toggleSegments(text, selection, style);
}

/** Toggles bold on the selection or the word around the caret; elsewhere starts or ends bold. */
export function toggleBold(text: string, selection: TextRange): TextEdit | null {
	return toggleEmphasis(text, selection, BOLD);
}

/** Toggles italic in the same way as `toggleBold`. */
export function toggleItalic(text: string, selection: TextRange): TextEdit | null {
	return toggleEmphasis(text, selection, ITALIC);
}
