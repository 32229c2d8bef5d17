import type MarkdownIt from 'markdown-it';
import type { StateBlock } from 'markdown-it';

/** A list uses two levels, a quote one. */
const MAX_BLOCK_LEVEL = 24;

function parseOverflowLine(state: StateBlock, line: number): boolean {
	if (state.level < MAX_BLOCK_LEVEL) return false;
	state.push('paragraph_open', 'p', 1);
	const inline = state.push('inline', '', 0);
	inline.content = state.getLines(line, line + 1, state.blkIndent, false).trim();
	inline.children = [];
	state.push('paragraph_close', 'p', -1);
	state.line = line + 1;
	return true;
}

/** Keeps lines nested past MAX_BLOCK_LEVEL as paragraphs; markdown-it's own limit drops them. */
export function addNestingLimit(parser: MarkdownIt): void {
	parser.block.ruler.before('table', 'nesting_limit', parseOverflowLine);
}
