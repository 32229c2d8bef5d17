import type MarkdownIt from 'markdown-it';
import type { StateCore, StateInline, Token } from 'markdown-it';
import footnote from 'markdown-it-footnote';

/** The parse environment that markdown-it-footnote collects notes in. */
interface FootnoteEnvironment {
	footnotes?: {
		list?: { label?: string; content?: string; tokens?: Token[] }[];
	};
	isInsideInlineFootnote?: boolean;
}

/** Separates a note from an undefined `[^1]`, a regular expression or the emoticon `[^_^]`. */
const WORD = /\p{L}[\p{L}\p{M}]/u;

function getFootnoteList(environment: FootnoteEnvironment) {
	environment.footnotes ??= {};
	return (environment.footnotes.list ??= []);
}

function parseInlineFootnote(state: StateInline, isSilent: boolean): boolean {
	const environment: FootnoteEnvironment = state.env;
	if (!state.src.startsWith('[^', state.pos) || environment.isInsideInlineFootnote) return false;
	const labelEnd = state.md.helpers.parseLinkLabel(state, state.pos);
	if (labelEnd < 0) return false;
	const content = state.src.slice(state.pos + 2, labelEnd);
	if (!WORD.test(content)) return false;
	if (!isSilent) {
		const list = getFootnoteList(environment);
		const tokens: Token[] = [];
		state.push('footnote_ref', '', 0).meta = { id: list.length };
		list.push({ content, tokens });
		environment.isInsideInlineFootnote = true;
		state.md.inline.parse(content, state.md, environment, tokens);
		environment.isInsideInlineFootnote = false;
	}
	state.pos = labelEnd + 1;
	return true;
}

/** The plugin drops a definition that is unreferenced or repeats a label; this lists both. */
function keepUnreferencedFootnotes(state: StateCore): void {
	const definitions = state.tokens.filter((token) => token.type === 'footnote_reference_open');
	if (definitions.length === 0) return;
	const list = getFootnoteList(state.env);
	const unmatchedLabels = new Set(list.map((note) => note.label));
	definitions.forEach((definition, index) => {
		if (unmatchedLabels.delete(definition.meta.label)) return;
		// A typed label cannot contain a space, so this one is unique.
		const label = `unreferenced ${index}`;
		definition.meta = { label };
		list.push({ label });
	});
}

/** Links back from a note have no use on paper, in mail or in the app. */
function removeBackLinks(state: StateCore): void {
	state.tokens = state.tokens.filter((token) => token.type !== 'footnote_anchor');
}

/** Adds `[^label]` footnotes and MultiMarkdown's inline form, `[^The note itself]`. */
export function addFootnoteRules(parser: MarkdownIt): void {
	parser.use(footnote);
	parser.inline.ruler.after('footnote_ref', 'multimarkdown_footnote', parseInlineFootnote);
	parser.core.ruler.before('footnote_tail', 'unreferenced_footnote', keepUnreferencedFootnotes);
	parser.core.ruler.after('footnote_tail', 'footnote_back_link', removeBackLinks);
}
