import type MarkdownIt from 'markdown-it';
import type { StateCore } from 'markdown-it';

/** Hyphens between two spaces or two words. "--force", "-->" and "-_--" have neither. */
const DASH = /(?<= )-{2,3}(?= |$)|^-{2,3}(?= )|(?<=[\p{L}\p{N}])-{2,3}(?=[\p{L}\p{N}])/gu;

function replaceDashes(state: StateCore): void {
	for (const block of state.tokens) {
		if (!block.children || !block.content.includes('--')) continue;
		let isInsideUrl = false;
		for (const child of block.children) {
			if (child.info === 'auto' && child.tag === 'a') isInsideUrl = child.nesting === 1;
			if (child.type !== 'text' || isInsideUrl) continue;
			child.content = child.content.replace(DASH, (dash) => (dash.length === 2 ? '–' : '—'));
		}
	}
}

/** Turns `--` into an en dash and `---` into an em dash. */
export function addDashRule(parser: MarkdownIt): void {
	parser.core.ruler.before('smartquotes', 'dashes', replaceDashes);
}
