import { attempt } from 'es-toolkit/util/attempt';

import { mapProseAndCode, removeAllEscapes, removeCode, removeRedundantEscapes } from './escapes';
import { defineList, defineObject, entryText, optionalText } from './lenient-values';

const ZERO_WIDTH_SPACE = '\u200b';

const richTextSchema = defineObject({
	contents: defineList(
		defineObject({
			text: entryText,
			embeddedObjects: defineList(defineObject({ identifier: optionalText })),
		}),
	),
});

/** Day One pads emphasis marks with U+200B, which lets a space stand inside them. */
function removeEmphasisPadding(prose: string): string {
	if (!prose.includes(ZERO_WIDTH_SPACE)) return prose;
	return prose
		.replace(
			/(?<![\\*])(\*{1,3})([^*\s][^*\n]{0,2000})\1\u200b?/g,
			(source, mark: string, padded: string) => {
				const content = padded.replace(/^\u200b|\u200b$/g, '');
				const word = content.trim();
				if (content === padded) return source;
				return word === '' ? content : content.replace(word, () => mark + word + mark);
			},
		)
		.replace(/\u200b(?=[*_~=]|$)|(?<=[*_~=]|^)\u200b/g, '');
}

/** Undoes the escaping of Day One's Mac export, which also covers code and URLs. */
export function cleanDayOneText(text: string): string {
	if (!text.includes('\\')) return mapProseAndCode(text, removeEmphasisPadding);
	// In an export that escapes nothing, a backslash in code is the writer's own.
	const prose = removeCode(text);
	const isEscaped = /\\[-.()!]/.test(prose) || !/[^\d\s][.!](\s|$)/.test(prose);
	return mapProseAndCode(
		text,
		(part) => removeRedundantEscapes(removeEmphasisPadding(part)),
		isEscaped ? removeAllEscapes : undefined,
	);
}

/** The words and attachments of an entry that has only `richText`. */
export function readRichText(richText: string): string {
	const [, document] = attempt((): unknown => JSON.parse(richText));
	return richTextSchema
		.parse(document)
		.contents.flatMap(({ text, embeddedObjects }) => [
			text,
			...embeddedObjects.map(({ identifier }) =>
				identifier ? `![](dayone-moment://${identifier})\n` : '',
			),
		])
		.join('');
}
