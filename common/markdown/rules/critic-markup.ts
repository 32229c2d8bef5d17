import type MarkdownIt from 'markdown-it';
import type { StateInline } from 'markdown-it';

const CHANGE = /\{(\+\+|--|==|~~)([^{}]+)\1\}/y;
const DELIMITER_LENGTH = 3;
const SUBSTITUTION_ARROW = '~>';

const TAGS_BY_MARKER: Record<string, readonly string[]> = {
	'++': ['ins'],
	'--': ['del'],
	'==': ['mark'],
	'~~': ['del', 'ins'],
};

function parseChange(state: StateInline, isSilent: boolean): boolean {
	if (state.src[state.pos] !== '{') return false;
	CHANGE.lastIndex = state.pos;
	const [source, marker = '', content = ''] = CHANGE.exec(state.src) ?? [];
	const { pos: start, posMax } = state;
	const tags = TAGS_BY_MARKER[marker] ?? [];
	const parts = tags.length === 2 ? content.split(SUBSTITUTION_ARROW) : [content];
	if (!source || start + source.length > posMax || parts.length !== tags.length) return false;

	let partStart = start + DELIMITER_LENGTH;
	for (const [index, tag] of isSilent ? [] : tags.entries()) {
		state.push(`${tag}_open`, tag, 1);
		state.pos = partStart;
		state.posMax = partStart + (parts[index]?.length ?? 0);
		state.md.inline.tokenize(state);
		state.push(`${tag}_close`, tag, -1);
		partStart = state.posMax + SUBSTITUTION_ARROW.length;
	}
	state.pos = start + source.length;
	state.posMax = posMax;
	return true;
}

/** Adds CriticMarkup: `{++added++}`, `{--removed--}`, `{~~old~>new~~}` and `{==highlight==}`. */
export function addCriticMarkupRule(parser: MarkdownIt): void {
	parser.inline.ruler.before('link', 'critic_markup', parseChange);
}
