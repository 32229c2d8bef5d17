import type MarkdownIt from 'markdown-it';
import type { StateInline } from 'markdown-it';

const LETTER = String.raw`\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}`;
const CONTENT = String.raw`([${LETTER}\p{N}+\-−=(),./]{1,24})`;

/** A digit before the opening or after the closing tilde marks a range, as in "3~5km~7km". */
const SUBSCRIPT = new RegExp(String.raw`(?<=[${LETTER})\]*^])~${CONTENT}~(?![\p{N}~])`, 'uy');
/** A superscript follows its base, or precedes an element as in "^14^C". "(^o^)" has neither. */
const SUPERSCRIPT = new RegExp(
	String.raw`(?:(?<=[${LETTER}\p{N})\]~]|[${LETTER}]\*{1,3})|(?=\^\d{1,3}\^[A-Z]))\^${CONTENT}\^`,
	'uy',
);
const MEANINGFUL_CONTENT = /[\p{L}\p{N}+−]/u;
const ION_BASE = /(?:[A-Z][a-z]?|~)$/;

/** A lone hyphen is a charge in "Cl^-^" and an emoticon in "yay^-^". */
function isMeaningful(content: string, precedingText: string): boolean {
	return MEANINGFUL_CONTENT.test(content) || (content === '-' && ION_BASE.test(precedingText));
}

function parseScript(state: StateInline, isSilent: boolean): boolean {
	const marker = state.src[state.pos];
	if (marker !== '~' && marker !== '^') return false;
	const pattern = marker === '~' ? SUBSCRIPT : SUPERSCRIPT;
	pattern.lastIndex = state.pos;
	const [source, content = ''] = pattern.exec(state.src) ?? [];
	if (!source || state.pos + source.length > state.posMax) return false;
	if (!isMeaningful(content, state.src.substring(state.pos - 2, state.pos))) return false;
	if (!isSilent) {
		const tag = marker === '~' ? 'sub' : 'sup';
		state.push(`${tag}_open`, tag, 1);
		state.push('text', '', 0).content = content;
		state.push(`${tag}_close`, tag, -1);
	}
	state.pos += source.length;
	return true;
}

/** Adds `H~2~O` and `x^2^`, narrowly enough that ranges and emoticons stay as typed. */
export function addScriptRule(parser: MarkdownIt): void {
	parser.inline.ruler.after('emphasis', 'script', parseScript);
}
