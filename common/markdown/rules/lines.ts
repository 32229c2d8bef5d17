import type { StateBlock } from 'markdown-it';

/** The most lines that may precede a table's separator row or a term's first definition. */
const MAX_HEADER_LINES = 5;

/** Options for a block rule that may interrupt a paragraph. */
export const INTERRUPTING_RULE = { alt: ['paragraph', 'reference'] };

/** Returns `line` trimmed, or an empty string if it lies outside the current container. */
export function readLine(state: StateBlock, line: number): string {
	if (line >= state.lineMax || (state.sCount[line] ?? 0) < state.blkIndent) return '';
	const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
	return state.src.slice(start, state.eMarks[line]).trim();
}

/** Returns the first line from `startLine` on, before any blank line, that matches; else -1. */
export function findNearbyLine(
	state: StateBlock,
	startLine: number,
	isMatch: (content: string) => boolean,
): number {
	for (let line = startLine; line <= startLine + MAX_HEADER_LINES; line += 1) {
		const content = readLine(state, line);
		if (content === '') break;
		if (isMatch(content)) return line;
	}
	return -1;
}

/** Pushes an element that holds inline `content`, and returns its opening token. */
export function pushTextElement(state: StateBlock, tag: string, content: string) {
	const opening = state.push(`${tag}_open`, tag, 1);
	Object.assign(state.push('inline', '', 0), { content, children: [] });
	state.push(`${tag}_close`, tag, -1);
	return opening;
}
