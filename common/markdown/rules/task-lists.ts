import type MarkdownIt from 'markdown-it';
import type { StateCore } from 'markdown-it';

const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;

function markTaskItems({ tokens }: StateCore): void {
	tokens.forEach((item, index) => {
		if (item.type !== 'list_item_open' || tokens[index + 1]?.type !== 'paragraph_open') return;
		const inline = tokens[index + 2];
		const match = inline && TASK_MARKER.exec(inline.content);
		if (!match) return;
		item.attrSet('data-task', match[1] === ' ' ? 'open' : 'done');
		inline.content = inline.content.slice(match[0].length);
	});
}

/** Moves a list item's leading `[ ]` or `[x]` to its `data-task` attribute: "open" or "done". */
export function addTaskListRule(parser: MarkdownIt): void {
	parser.core.ruler.before('inline', 'task_list', markTaskItems);
}
