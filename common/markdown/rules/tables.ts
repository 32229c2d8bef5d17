import type MarkdownIt from 'markdown-it';
import type { StateBlock, Token } from 'markdown-it';

import { findNearbyLine, INTERRUPTING_RULE, pushTextElement, readLine } from './lines';

/** Escapes and code spans are matched so that the pipes inside them are skipped. */
const PIPE = /\\.|`[^`]*`|\|/g;
const SEPARATOR_CELL = /^(:?)[-=]+(:?)\+?$/;
const CAPTION = /^\[([^[\]]+)\](?:\[[^[\]]+\])?$/;

/** Splits a row at its pipes, without trimming. A line with no pipe has no cells. */
function splitCells(row: string): string[] {
	const cells: string[] = [];
	let cellStart = 0;
	for (const match of row.includes('|') ? row.matchAll(PIPE) : []) {
		if (match[0] !== '|') continue;
		if (match.index > 0) cells.push(row.slice(cellStart, match.index));
		cellStart = match.index + 1;
	}
	if (cellStart > 0 && cellStart < row.length) cells.push(row.slice(cellStart));
	return cells;
}

function isSeparator(row: string): boolean {
	const cells = splitCells(row);
	return cells.length > 0 && cells.every((cell) => SEPARATOR_CELL.test(cell.trim()));
}

function readAlignment(separatorCell: string): string | undefined {
	const [, leftColon, rightColon] = SEPARATOR_CELL.exec(separatorCell.trim()) ?? [];
	if (rightColon) return leftColon ? 'center' : 'right';
	return leftColon ? 'left' : undefined;
}

function readRows(state: StateBlock, startLine: number, endLine: number): string[][] {
	const rows: string[][] = [];
	for (let line = startLine; line < endLine; line += 1) {
		const cells = splitCells(readLine(state, line));
		if (cells.length === 0) break;
		rows.push(cells);
	}
	return rows;
}

function pushSection(
	state: StateBlock,
	tag: 'thead' | 'tbody',
	rows: readonly string[][],
	alignments: readonly (string | undefined)[],
): void {
	state.push(`${tag}_open`, tag, 1);
	for (const cells of rows) {
		state.push('tr_open', 'tr', 1);
		let opening: Token | undefined;
		for (const [column, cell] of cells.entries()) {
			// Adjacent pipes extend the previous cell.
			if (cell === '' && opening) {
				opening.attrSet('colspan', String(Number(opening.attrGet('colspan') ?? 1) + 1));
				continue;
			}
			opening = pushTextElement(state, tag === 'thead' ? 'th' : 'td', cell.trim());
			const alignment = alignments[column];
			// Unlike a style, the attribute survives mail clients and a strict content policy.
			if (alignment) opening.attrSet('align', alignment);
		}
		state.push('tr_close', 'tr', -1);
	}
	state.push(`${tag}_close`, tag, -1);
}

/** One blank line starts another section, unless the rows after it are a table of their own. */
function startsSection(state: StateBlock, line: number, endLine: number): boolean {
	const nextRow = readLine(state, line + 1);
	return (
		line + 1 < endLine &&
		state.isEmpty(line) &&
		/^\|.*\|$/.test(nextRow) &&
		findNearbyLine(state, line + 1, isSeparator) < 0
	);
}

function parseTable(state: StateBlock, startLine: number, endLine: number, isSilent: boolean) {
	if ((state.sCount[startLine] ?? 0) - state.blkIndent >= 4) return false;
	const leadingCaption = CAPTION.exec(readLine(state, startLine))?.[1];
	const headerLine = leadingCaption ? startLine + 1 : startLine;
	if (!readLine(state, headerLine).includes('|')) return false;
	const separatorLine = findNearbyLine(state, headerLine, isSeparator);
	const headerRows = readRows(state, headerLine, separatorLine);
	if (headerLine + headerRows.length !== separatorLine || separatorLine >= endLine) return false;
	let rows = readRows(state, separatorLine + 1, endLine);
	if (headerRows.length + rows.length === 0) return false;
	if (isSilent) return true;

	const alignments = splitCells(readLine(state, separatorLine)).map(readAlignment);
	state.push('table_open', 'table', 1);
	const captionIndex = state.tokens.length;
	pushSection(state, 'thead', headerRows, alignments);
	pushSection(state, 'tbody', rows, alignments);
	state.line = separatorLine + 1 + rows.length;
	while (startsSection(state, state.line, endLine)) {
		rows = readRows(state, state.line + 1, endLine);
		pushSection(state, 'tbody', rows, alignments);
		state.line += 1 + rows.length;
	}

	const followingLine = state.line < endLine ? readLine(state, state.line) : '';
	const caption = leadingCaption ?? CAPTION.exec(followingLine)?.[1];
	if (caption) {
		pushTextElement(state, 'caption', caption);
		state.tokens.splice(captionIndex, 0, ...state.tokens.splice(-3));
		if (!leadingCaption) state.line += 1;
	}
	state.push('table_close', 'table', -1);
	return true;
}

/**
 * Adds MultiMarkdown tables. Both published rules lose text: markdown-it's drops cells beyond the
 * header's count, and markdown-it-multimd-table miscounts offsets in footnotes and after tabs.
 */
export function addTableRule(parser: MarkdownIt): void {
	parser.block.ruler.disable('table');
	// After the container rules, so that "- a | b" opens a list item first.
	parser.block.ruler.before('lheading', 'multimarkdown_table', parseTable, INTERRUPTING_RULE);
}
