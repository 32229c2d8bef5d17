import { isAllowedUrl } from '@common/markdown/rules/links';

import { createCaret, expandToLines, type TextEdit, type TextRange } from './text-edit';

const LINK = /(?<!!)\[([^[\]\n]*)\]\((?:[^()\n]|\([^()\n]*\))*\)/g;
const URL_PLACEHOLDER = 'https://';

function removeEnclosingLink(text: string, selection: TextRange): TextEdit | null {
	const lines = expandToLines(text, selection);
	for (const match of text.slice(lines.start, lines.end).matchAll(LINK)) {
		const [source, label = ''] = match;
		const start = lines.start + match.index;
		const end = start + source.length;
		const isEnclosed = start <= selection.start && selection.end <= end;
		if (isEnclosed && selection.end > start && selection.start < end) {
			return {
				start,
				end,
				replacement: label,
				selection: { start, end: start + label.length },
			};
		}
	}
	return null;
}

/**
 * Wraps the selection in a link and selects the part that is still to be typed: the address, or
 * the label if the selection is empty or an address. Inside a link, keeps only the label.
 */
export function toggleLink(text: string, selection: TextRange): TextEdit {
	const removal = removeEnclosingLink(text, selection);
	if (removal) return removal;

	const selectedText = text.slice(selection.start, selection.end);
	const content = selectedText.trim();
	const start = selection.end - selectedText.trimStart().length;
	const range = { start, end: start + content.length };
	if (content === '' || (isAllowedUrl(content) && !/\s/.test(content))) {
		const replacement = `[](${content || URL_PLACEHOLDER})`;
		return { ...range, replacement, selection: createCaret(start + 1) };
	}
	const urlStart = start + `[${content}](`.length;
	return {
		...range,
		replacement: `[${content}](${URL_PLACEHOLDER})`,
		selection: { start: urlStart, end: urlStart + URL_PLACEHOLDER.length },
	};
}
