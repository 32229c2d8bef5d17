import { expandToLines, replaceRange, type TextEdit, type TextRange } from './text-edit';

const HEADING_MARKER = /^#{1,6} +/;
const LIST_MARKER = /^(?:[-*+]|\d{1,9}[.)]) +(?:\[[ xX]\] +)?/;
const INDENT = /^[ \t]*(?:>[ \t]*)*/;
const HORIZONTAL_RULE = /^([-*])(?: +\1){2,} *$/;

interface Line {
	/** Leading whitespace and quote marks. */
	readonly indent: string;
	/** The heading or list marker with its trailing spaces, or an empty string. */
	readonly marker: string;
	readonly content: string;
}

function parseLine(line: string): Line {
	const indent = INDENT.exec(line)?.[0] ?? '';
	const rest = line.slice(indent.length);
	const marker = (HEADING_MARKER.exec(rest) ?? LIST_MARKER.exec(rest))?.[0] ?? '';
	return { indent, marker, content: rest.slice(marker.length) };
}

function toggleMarker(
	text: string,
	selection: TextRange,
	pattern: RegExp,
	marker: string,
): TextEdit {
	const range = expandToLines(text, selection);
	const lines = text.slice(range.start, range.end).split('\n').map(parseLine);
	const isSkipped = (line: Line) => lines.length > 1 && line.marker + line.content === '';
	const isActive = lines.every((line) => isSkipped(line) || pattern.test(line.marker));
	const nextSelection = { ...selection };
	let lineStart = range.start;

	const nextLines = lines.map((line) => {
		const keepsMarker = isSkipped(line) || (!isActive && pattern.test(line.marker));
		const toggledMarker = isActive ? '' : marker;
		const nextMarker = keepsMarker ? line.marker : toggledMarker;
		const markerStart = lineStart + line.indent.length;
		for (const side of ['start', 'end'] as const) {
			const column = selection[side] - markerStart;
			if (column < 0) continue;
			nextSelection[side] += nextMarker.length - Math.min(column, line.marker.length);
		}
		lineStart = markerStart + line.marker.length + line.content.length + 1;
		return line.indent + nextMarker + line.content;
	});
	return { ...range, replacement: nextLines.join('\n'), selection: nextSelection };
}

/** Makes the selected lines headings, or plain lines if all of them already are. */
export function toggleHeading(text: string, selection: TextRange): TextEdit {
	return toggleMarker(text, selection, HEADING_MARKER, '# ');
}

/** Makes the selected lines list items, or plain lines if all of them already are. */
export function toggleList(text: string, selection: TextRange): TextEdit {
	return toggleMarker(text, selection, LIST_MARKER, '- ');
}

/**
 * Handles Enter in a list: starts the next item, or leaves one level on an empty item.
 * Returns null where Enter is an ordinary newline.
 */
export function continueList(text: string, selection: TextRange): TextEdit | null {
	const range = expandToLines(text, { start: selection.start, end: selection.start });
	const { indent, marker, content } = parseLine(text.slice(range.start, range.end));
	const isListItem =
		LIST_MARKER.test(marker) &&
		!HORIZONTAL_RULE.test(marker + content) &&
		selection.start >= range.end - content.length;
	if (!isListItem) return null;
	const fenceCount = text.slice(0, range.start).match(/^ {0,3}(?:```|~~~)/gm)?.length ?? 0;
	if (fenceCount % 2 === 1) return null;

	if (content.trim() !== '' || selection.end > range.end) {
		const nextMarker = marker
			.replace(/\d+/, (itemNumber) => String(Number(itemNumber) + 1))
			.replace(/x/i, ' ');
		return replaceRange(selection, `\n${indent}${nextMarker}`);
	}
	const outerIndent = indent.replace(/(?:\t| {2,4})$/, '');
	if (outerIndent !== indent) return replaceRange(range, outerIndent + marker);
	// Without a blank line, the next paragraph would be parsed as part of the last item.
	const followsText = range.start > 1 && text[range.start - 2] !== '\n';
	return replaceRange(range, followsText ? '\n' : '');
}
