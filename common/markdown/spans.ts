import type { Token } from 'markdown-it';

const MARKS = ['strong', 'em', 's', 'del', 'ins', 'mark', 'sub', 'sup', 'code'] as const;

export type Mark = (typeof MARKS)[number];

/** A run of text with one style. Spans never nest, however deep the emphasis in the source. */
export interface Span {
	readonly text: string;
	readonly marks: readonly Mark[];
	readonly url?: string;
	/** The normalized tag, if the span is a hashtag. */
	readonly tag?: string;
}

/** Flattens the children of an `inline` token into spans. Photos are left out. */
export function buildSpans(children: readonly Token[]): Span[] {
	const spans: Span[] = [];
	const depthByTag = new Map<string, number>();
	let marks: Mark[] = [];
	let url: string | undefined;
	let pendingText = '';

	const flushText = () => {
		if (pendingText) spans.push({ text: pendingText, marks, url });
		pendingText = '';
	};

	children.forEach((token, index) => {
		if (token.type === 'text' || token.tag === 'br') {
			pendingText += token.tag === 'br' ? '\n' : token.content;
			return;
		}
		flushText();
		if (token.type === 'hashtag') {
			spans.push({ text: token.content, marks, tag: token.info });
		} else if (token.type === 'code_inline') {
			spans.push({ text: token.content, marks: [...marks, 'code'], url });
		} else if (token.type === 'footnote_ref') {
			const separator = children[index - 1]?.type === 'footnote_ref' ? ' ' : '';
			spans.push({ text: `${separator}${token.meta.id + 1}`, marks: ['sup'] });
		} else if (token.tag === 'a') {
			url = token.hidden ? undefined : (token.attrGet('href') ?? undefined);
		} else {
			depthByTag.set(token.tag, (depthByTag.get(token.tag) ?? 0) + token.nesting);
			marks = MARKS.filter((mark) => depthByTag.get(mark));
		}
	});
	flushText();
	return spans;
}
