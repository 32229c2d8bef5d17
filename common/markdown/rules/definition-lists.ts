import type MarkdownIt from 'markdown-it';
import type { StateBlock } from 'markdown-it';
import definitionList from 'markdown-it-deflist';

import { findNearbyLine, INTERRUPTING_RULE, pushTextElement, readLine } from './lines';

function isDefinition(content: string): boolean {
	return /^:\s+[^\s()]/.test(content);
}

/** Inserts the lines from `startLine` up to `endLine` as terms at `tokenIndex`. */
function insertTerms(state: StateBlock, startLine: number, endLine: number, tokenIndex: number) {
	const firstNewIndex = state.tokens.length;
	for (let line = startLine; line < endLine; line += 1) {
		pushTextElement(state, 'dt', readLine(state, line));
	}
	state.tokens.splice(tokenIndex, 0, ...state.tokens.splice(firstNewIndex));
}

/**
 * Adds definition lists. On its own the plugin allows one term for each definition, and reads the
 * signature "~ Mum" and the smiley ": )" as definitions.
 */
export function addDefinitionListRule(parser: MarkdownIt): void {
	const { ruler } = parser.block;
	const previousRules = ruler.getRules('');
	parser.use(definitionList);
	const parseList = ruler.getRules('').find((rule) => !previousRules.includes(rule));
	if (!parseList) throw new Error('markdown-it-deflist added no block rule.');

	const parseTermsAndList: typeof parseList = (state, line, endLine, isSilent) => {
		const isLoose = state.isEmpty(line + 1) && isDefinition(readLine(state, line + 2));
		// In silent mode the plugin only tests whether `line` continues an open list.
		if (isSilent || isLoose) return parseList(state, line, endLine, isSilent);
		const lastTermLine = findNearbyLine(state, line + 1, isDefinition) - 1;
		const listIndex = state.tokens.length;
		if (lastTermLine < 0 || !parseList(state, lastTermLine, endLine, false)) return false;
		insertTerms(state, line, lastTermLine, listIndex + 1);
		return true;
	};
	ruler.at('deflist', parseTermsAndList, INTERRUPTING_RULE);
}
