import MarkdownIt, { type Renderer, type Token } from 'markdown-it';

import { getParser, parseMarkdown } from './parser';

export interface ResolvedPhoto {
	readonly src: string;
	readonly width: number;
	readonly height: number;
}

export interface HtmlOptions {
	/** Returns the image for a referenced photo. With null, only the caption is rendered. */
	readonly resolvePhoto?: (photoId: string) => ResolvedPhoto | null;
	/** Keeps footnote anchors unique when one document holds several entries. */
	readonly idPrefix?: string;
}

const DIRECTIONAL_TAG = /^(?:p|h\d|ul|ol|dl|blockquote|table)$/;

/** Escapes `text` for element content and double-quoted attribute values. */
export function escapeHtml(text: string): string {
	return getParser().utils.escapeHtml(text);
}

function getFootnoteId(token: Token, { idPrefix = '' }: HtmlOptions): string {
	return escapeHtml(`footnote-${idPrefix}${idPrefix && '-'}${token.meta.id + 1}`);
}

function renderPhoto(token: Token, { resolvePhoto }: HtmlOptions): string {
	const photo = resolvePhoto?.(token.info);
	const caption = escapeHtml(token.content);
	if (!photo) return token.block && caption ? `<p dir="auto">${caption}</p>\n` : caption;
	const size = `width="${photo.width}" height="${photo.height}"`;
	const image = `<img src="${escapeHtml(photo.src)}" ${size} alt="${caption}">`;
	if (!token.block) return image;
	return `<figure>${image}${caption && `<figcaption dir="auto">${caption}</figcaption>`}</figure>\n`;
}

function renderListItem(token: Token): string {
	const task = token.attrGet('data-task');
	// Mail clients strip form controls, so the checkbox is a character.
	return task ? `<li class="task">${task === 'done' ? '☑' : '☐'} ` : '<li>';
}

const TOKEN_RENDERERS: Record<string, (token: Token, options: HtmlOptions) => string> = {
	footnote_block_open: () => '<section class="footnotes">\n<ol dir="auto">\n',
	footnote_block_close: () => '</ol>\n</section>\n',
	footnote_open: (token, options) => `<li id="${getFootnoteId(token, options)}">`,
	footnote_close: () => '</li>\n',
	footnote_ref: (token, options) =>
		`<a class="footnote-reference" href="#${getFootnoteId(token, options)}"><sup>${token.meta.id + 1}</sup></a>`,
	hashtag: (token) => `<span class="hashtag">${escapeHtml(token.content)}</span>`,
	list_item_open: renderListItem,
	photo: renderPhoto,
};

function createRenderer(): Renderer {
	const { renderer } = new MarkdownIt();
	for (const [type, renderToken] of Object.entries(TOKEN_RENDERERS)) {
		renderer.rules[type] = (tokens, index, _parserOptions, options: HtmlOptions) => {
			const token = tokens[index];
			return token ? renderToken(token, options) : '';
		};
	}
	return renderer;
}

const renderer = createRenderer();

/**
 * Renders entry text as an HTML fragment. It contains no script and no inline style, and its only
 * requests are the `src` values that `resolvePhoto` returns. Classes for a stylesheet: `task`,
 * `hashtag`, `footnote-reference` and `footnotes`.
 */
export function renderMarkdownHtml(text: string, options: HtmlOptions = {}): string {
	const tokens = parseMarkdown(text);
	for (const token of tokens) {
		if (token.nesting === 1 && DIRECTIONAL_TAG.test(token.tag) && token.level === 0) {
			token.attrSet('dir', 'auto');
		}
		for (const child of token.children ?? []) {
			if (child.type === 'link_open') child.attrSet('rel', 'nofollow noreferrer');
		}
	}
	return renderer.render(tokens, getParser().options, options);
}
