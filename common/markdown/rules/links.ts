import type MarkdownIt from 'markdown-it';
import type { StateCore } from 'markdown-it';

const ALLOWED_URL = /^(?:https?:\/\/|mailto:|tel:)\S/i;
/** A fragment or path has no target in a journal: its label is shown without a link. */
const RELATIVE_URL = /^(?:#|\.{0,2}\/(?!\/))/;
const WEB_PREFIX = 'www.';
const MAX_URL_LENGTH = 2048;

/** True if `url` may become a link. Any other destination stays text. */
export function isAllowedUrl(url: string): boolean {
	return ALLOWED_URL.test(url);
}

/** Loading a remote image would tell its host that the entry was read, so it stays text. */
function replaceImagesWithText(state: StateCore): void {
	for (const block of state.tokens) {
		for (const child of block.children ?? []) {
			if (child.type !== 'image') continue;
			const url = state.md.normalizeLinkText(child.attrGet('src') ?? '');
			const title = child.attrGet('title');
			child.content = `![${child.content}](${url}${title ? ` "${title}"` : ''})`;
			// Later rules leave `text_special` alone, so the URL is not linkified.
			child.type = 'text_special';
			child.children = null;
		}
	}
}

function hideRelativeLinks(state: StateCore): void {
	for (const block of state.tokens) {
		const hiddenStack: boolean[] = [];
		for (const child of block.children ?? []) {
			if (child.type === 'link_open') {
				child.hidden = !isAllowedUrl(child.attrGet('href') ?? '');
				hiddenStack.push(child.hidden);
			} else if (child.type === 'link_close') {
				child.hidden = hiddenStack.pop() ?? false;
			}
		}
	}
}

/** Restricts links to http, https, mailto and tel, and turns images into text. */
export function addLinkRules(parser: MarkdownIt): void {
	parser.validateLink = (url) => isAllowedUrl(url) || RELATIVE_URL.test(url);
	// Fuzzy matching would link a missing space, as in "went home.It rained".
	parser.linkify.set({ fuzzyLink: false }).add(WEB_PREFIX, {
		validate(text, position, linkify) {
			const tail = `//${text.slice(position, position + MAX_URL_LENGTH)}`;
			return Math.max(0, linkify.testSchemaAt(tail, 'https:', 0) - 2);
		},
		normalize(match) {
			match.url = `https://${match.url}`;
		},
	});
	parser.core.ruler.before('linkify', 'image_text', replaceImagesWithText);
	parser.core.ruler.before('linkify', 'relative_link', hideRelativeLinks);
}
