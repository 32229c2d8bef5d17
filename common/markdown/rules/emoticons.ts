import type MarkdownIt from 'markdown-it';
import type { StateInline } from 'markdown-it';

/** The mouth of "^_^" or ">_<", the whole of "*_*", and the arms of the shrug. */
const EMOTICON_PART = /(?<=[\^><;@=¬-])_+(?=[\^><;@=¬-])|\*_+\*(?!\w)|(?<=¯)\\_|_(?=\/¯)/y;

function parseEmoticon(state: StateInline, isSilent: boolean): boolean {
	EMOTICON_PART.lastIndex = state.pos;
	const source = EMOTICON_PART.exec(state.src)?.[0];
	if (!source || state.pos + source.length > state.posMax) return false;
	if (!isSilent) state.pending += source;
	state.pos += source.length;
	return true;
}

/** Keeps two emoticons in one paragraph from emphasizing the text between them. */
export function addEmoticonRule(parser: MarkdownIt): void {
	parser.inline.ruler.before('escape', 'emoticon', parseEmoticon);
}
