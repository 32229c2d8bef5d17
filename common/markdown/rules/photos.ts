import type MarkdownIt from 'markdown-it';
import type { StateInline } from 'markdown-it';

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

/** Adds `photo` tokens for `![caption](photo:<uuid>)`: `content` is the caption, `info` the id. */
export function addPhotoRule(parser: MarkdownIt): void {
	parser.inline.ruler.before('image', 'photo', parsePhoto);
}
