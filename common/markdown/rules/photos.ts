import type MarkdownIt from 'markdown-it';
import type { StateCore, StateInline, Token } from 'markdown-it';

/** Group 1 is the caption, which may contain escapes and bracket pairs; group 2 is the id. */
export const PHOTO_PATTERN =
	/!\[((?:\\.|[^[\]\\\n]|\[[^[\]\\\n]*\]){0,2000})\]\(photo:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\)/gi;

const PHOTO_AT_POSITION = new RegExp(PHOTO_PATTERN.source, 'iy');

function parsePhoto(state: StateInline, isSilent: boolean): boolean {
	if (state.src[state.pos] !== '!') return false;
	PHOTO_AT_POSITION.lastIndex = state.pos;
	const [source, caption = '', photoId = ''] = PHOTO_AT_POSITION.exec(state.src) ?? [];
	if (!source || state.pos + source.length > state.posMax) return false;
	if (!isSilent) {
		const token = state.push('photo', '', 0);
		token.content = state.md.utils.unescapeAll(caption);
		token.info = photoId.toLowerCase();
	}
	state.pos += source.length;
	return true;
}

function createParagraph(state: StateCore, opening: Token, children: readonly Token[]): Token[] {
	const isContent = (child: Token) =>
		child.tag !== 'br' && (child.type !== 'text' || child.content.trim() !== '');
	const startIndex = children.findIndex(isContent);
	if (startIndex < 0) return [];
	const inline = new state.Token('inline', '', 0);
	inline.children = children.slice(startIndex, children.findLastIndex(isContent) + 1);
	const flags = { block: true, hidden: opening.hidden };
	return [
		Object.assign(new state.Token('paragraph_open', 'p', 1), flags),
		inline,
		Object.assign(new state.Token('paragraph_close', 'p', -1), flags),
	];
}

function isUnnestedPhoto(token: Token): boolean {
	return token.type === 'photo' && token.level === 0;
}

/** Splits each paragraph around its photos, which become block tokens. */
function liftPhotos(state: StateCore): void {
	if (!/photo:/i.test(state.src)) return;
	const output: Token[] = [];
	for (const token of state.tokens) {
		const opening = output.at(-2);
		const children = token.type === 'paragraph_close' ? output.at(-1)?.children : null;
		if (!opening || !children?.some(isUnnestedPhoto)) {
			output.push(token);
			continue;
		}
		output.length -= 2;
		let startIndex = 0;
		children.forEach((child, index) => {
			if (!isUnnestedPhoto(child)) return;
			child.block = true;
			output.push(
				...createParagraph(state, opening, children.slice(startIndex, index)),
				child,
			);
			startIndex = index + 1;
		});
		output.push(...createParagraph(state, opening, children.slice(startIndex)));
	}
	state.tokens = output;
}

/**
 * Adds `photo` tokens for `![caption](photo:<uuid>)`: `content` is the caption, `info` the id.
 * A photo stays inline only inside a heading, table cell, link or emphasis.
 */
export function addPhotoRules(parser: MarkdownIt): void {
	parser.inline.ruler.before('image', 'photo', parsePhoto);
	parser.core.ruler.push('lift_photos', liftPhotos);
}
