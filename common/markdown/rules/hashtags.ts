import type MarkdownIt from 'markdown-it';
import type { StateCore, Token } from 'markdown-it';

import { normalizeTag } from '../../tags';

/** U+200C and U+200D occur inside Persian and Indic words. A leading mark is the keycap emoji. */
export const HASHTAG_PATTERN =
	/[#＃][\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_\u200c\u200d]*[\p{L}\p{M}\p{N}_])?/gu;

const HASH_SIGN = /[#＃]/;

/** URLs that are not links are matched too, so that their fragments are skipped. */
const URL_OR_HASHTAG = new RegExp(
	String.raw`(?::\/\/|\.[a-z]{2,24}\/)\S*|(${HASHTAG_PATTERN.source})`,
	'gu',
);
const WORD_END = /[\p{L}\p{N}]\p{M}*$/u;
const UNSPACED_SCRIPT_END =
	/[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}ー]$/u;

/** True for "C#minor" or "page#top". Unspaced scripts have no boundary to require. */
function continuesWord(precedingText: string): boolean {
	const tail = precedingText.slice(-4);
	return WORD_END.test(tail) && !UNSPACED_SCRIPT_END.test(tail);
}

function appendSplitText(state: StateCore, text: string, output: Token[]): void {
	const appendToken = (type: string, content: string, info = '') => {
		if (content) output.push(Object.assign(new state.Token(type, '', 0), { content, info }));
	};
	let consumedLength = 0;
	for (const match of text.matchAll(URL_OR_HASHTAG)) {
		const tag = match[1] && normalizeTag(match[1]);
		const precedingText = text.slice(consumedLength, match.index);
		if (!tag || continuesWord(precedingText)) continue;
		appendToken('text', precedingText);
		appendToken('hashtag', match[0], tag);
		consumedLength = match.index + match[0].length;
	}
	appendToken('text', text.slice(consumedLength));
}

function tokenizeHashtags(state: StateCore): void {
	for (const block of state.tokens) {
		if (!block.children || !HASH_SIGN.test(block.content)) continue;
		const children: Token[] = [];
		let linkDepth = 0;
		for (const child of block.children) {
			if (child.tag === 'a') linkDepth += child.nesting;
			if (child.type === 'text' && linkDepth === 0 && HASH_SIGN.test(child.content)) {
				appendSplitText(state, child.content, children);
			} else {
				children.push(child);
			}
		}
		block.children = children;
	}
}

/**
 * Adds `hashtag` tokens: `content` is the text as typed and `info` the normalized tag. The rule
 * runs before `text_join`, while an escaped `\#` is still a separate token.
 */
export function addHashtagRule(parser: MarkdownIt): void {
	parser.core.ruler.before('text_join', 'hashtag', tokenizeHashtags);
}
