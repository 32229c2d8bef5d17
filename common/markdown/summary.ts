import type { Token } from 'markdown-it';

import { parseMarkdown } from './parser';

export interface MarkdownSummary {
	/** The visible text without Markdown marks, with a newline between blocks. */
	readonly plainText: string;
	/** Normalized and unique, in order of first use. */
	readonly hashtags: string[];
}

function readInlineText(children: readonly Token[], hashtags: Set<string>): string {
	let text = '';
	for (const child of children) {
		if (child.type === 'hashtag') hashtags.add(child.info);
		text += child.tag === 'br' ? '\n' : child.content;
	}
	return text;
}

/** Extracts what search, previews and tags need from entry text, in one parse. */
export function summarizeMarkdown(text: string): MarkdownSummary {
	const hashtags = new Set<string>();
	const blocks: string[] = [];
	let rowStart = 0;
	for (const token of parseMarkdown(text)) {
		if (token.type === 'tr_open') rowStart = blocks.length;
		let block = token.content;
		if (token.type === 'tr_close') block = blocks.splice(rowStart).join('\t');
		else if (token.children) block = readInlineText(token.children, hashtags);
		block = block.trim();
		if (block) blocks.push(block);
	}
	return { plainText: blocks.join('\n'), hashtags: [...hashtags] };
}
