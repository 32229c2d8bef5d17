import type { Token } from 'markdown-it';

import { parseMarkdown } from './parser';
import { buildSpans, type Span } from './spans';

export interface ListItem {
	/** The item's number, a bullet, or the state of its task checkbox. */
	readonly marker: number | 'bullet' | 'open' | 'done';
	readonly blocks: readonly Block[];
}

export interface TableCell {
	readonly spans: readonly Span[];
	readonly isHeader: boolean;
	readonly alignment?: 'left' | 'center' | 'right';
	readonly columnSpan: number;
}

export type Block =
	| { readonly kind: 'paragraph' | 'term' | 'caption'; readonly spans: readonly Span[] }
	| { readonly kind: 'heading'; readonly level: number; readonly spans: readonly Span[] }
	| { readonly kind: 'quote' | 'definition'; readonly blocks: readonly Block[] }
	| { readonly kind: 'list' | 'footnotes'; readonly items: readonly ListItem[] }
	| { readonly kind: 'table'; readonly rows: readonly (readonly TableCell[])[] }
	| { readonly kind: 'photo'; readonly photoId: string; readonly caption: string }
	| { readonly kind: 'code'; readonly text: string }
	| { readonly kind: 'rule' };

interface TokenNode {
	readonly token: Token;
	readonly children: TokenNode[];
}

const ALIGNMENTS = ['left', 'center', 'right'] as const;

function buildTokenTree(tokens: readonly Token[]): TokenNode[] {
	const roots: TokenNode[] = [];
	const ancestors: TokenNode[] = [];
	for (const token of tokens) {
		if (token.nesting === -1) {
			ancestors.pop();
			continue;
		}
		const node = { token, children: [] };
		(ancestors.at(-1)?.children ?? roots).push(node);
		if (token.nesting === 1) ancestors.push(node);
	}
	return roots;
}

function readSpans(node: TokenNode): Span[] {
	return buildSpans(node.children[0]?.token.children ?? []);
}

function readPhotos({ token, children }: TokenNode): Block[] {
	return (token.children ?? [token])
		.filter((candidate) => candidate.type === 'photo')
		.map((photo): Block => ({ kind: 'photo', photoId: photo.info, caption: photo.content }))
		.concat(children.flatMap(readPhotos));
}

function readItems({ token, children }: TokenNode): ListItem[] {
	const firstNumber = Number(token.attrGet('start') ?? 1);
	return children.map((item, index) => {
		const task = item.token.attrGet('data-task');
		const plainMarker = token.tag === 'ul' ? 'bullet' : firstNumber + index;
		const marker = task === 'open' || task === 'done' ? task : plainMarker;
		return { marker, blocks: item.children.flatMap(readBlocks) };
	});
}

function readCell(cell: TokenNode): TableCell {
	return {
		spans: readSpans(cell),
		isHeader: cell.token.tag === 'th',
		alignment: ALIGNMENTS.find((side) => cell.token.attrGet('align') === side),
		columnSpan: Number(cell.token.attrGet('colspan') ?? 1),
	};
}

function readTable({ children }: TokenNode): Block[] {
	const caption = children.find((section) => section.token.tag === 'caption');
	const rows = children
		.filter((section) => section !== caption)
		.flatMap((section) => section.children.map((row) => row.children.map(readCell)));
	const table: Block = { kind: 'table', rows };
	return caption ? [table, { kind: 'caption', spans: readSpans(caption) }] : [table];
}

function readTextBlocks(node: TokenNode): Block[] {
	const { tag } = node.token;
	if (tag === 'table') return readTable(node);
	const spans = readSpans(node);
	if (spans.length === 0) return [];
	if (tag.startsWith('h')) return [{ kind: 'heading', level: Number(tag.slice(1)), spans }];
	return [{ kind: tag === 'dt' ? 'term' : 'paragraph', spans }];
}

function readBlocks(node: TokenNode): Block[] {
	switch (node.token.type) {
		case 'blockquote_open':
			return [{ kind: 'quote', blocks: node.children.flatMap(readBlocks) }];
		case 'dd_open':
			return [{ kind: 'definition', blocks: node.children.flatMap(readBlocks) }];
		case 'dl_open':
			return node.children.flatMap(readBlocks);
		case 'bullet_list_open':
		case 'ordered_list_open':
			return [{ kind: 'list', items: readItems(node) }];
		case 'footnote_block_open':
			return [{ kind: 'footnotes', items: readItems(node) }];
		case 'code_block':
		case 'fence':
			return [{ kind: 'code', text: node.token.content.trimEnd() }];
		case 'hr':
			return [{ kind: 'rule' }];
		default:
			// A photo inside a heading, table, link or emphasis is shown after that block.
			return [...readTextBlocks(node), ...readPhotos(node)];
	}
}

/** Parses entry text into the block tree that the native renderer draws. */
export function parseMarkdownBlocks(text: string): Block[] {
	return buildTokenTree(parseMarkdown(text)).flatMap(readBlocks);
}
