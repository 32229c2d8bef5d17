import { getParser } from '@common/markdown/parser';

/** One group: a fenced block or a code span. Splitting by it puts code at the odd indexes. */
export const CODE_PATTERN = /((?<!\\)```[^]*?(?:```|$)|(?<!\\)`[^`\n]{1,2000}`)/;

const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const URL_PATTERN = /https?:\/\/[^\s<>\]]+/g;
/** Punctuation that has no meaning in the middle of a line. */
const INERT_PUNCTUATION = `.,;:?!()/+-%@$'"`;
const LINE_PREFIX_LENGTH = 24;
const MAX_COMPARED_LENGTH = 5000;

export function removeAllEscapes(text: string): string {
	return text.replace(ESCAPE_PATTERN, '$1');
}

function isInert(character: string, offset: number, text: string): boolean {
	if (!INERT_PUNCTUATION.includes(character)) return false;
	if (character === '(') return text[offset - 1] !== ']';
	if (character === '!') return text[offset + 2] !== '[';
	const before = text.slice(Math.max(0, offset - LINE_PREFIX_LENGTH), offset);
	const linePrefix = before.slice(before.lastIndexOf('\n') + 1);
	if ('.)'.includes(character)) return !/^[\s>]*\d+$/.test(linePrefix);
	return !'-+:'.includes(character) || /[^\s>]/.test(linePrefix);
}

function unescapeParagraph(paragraph: string): string {
	const text = paragraph
		.replace(URL_PATTERN, removeAllEscapes)
		.replace(ESCAPE_PATTERN, (escape, character: string, offset: number, source: string) =>
			isInert(character, offset, source) ? character : escape,
		);
	const bareText = removeAllEscapes(text);
	if (bareText === text || text.length > MAX_COMPARED_LENGTH) return text;
	return getParser().render(bareText) === getParser().render(text) ? bareText : text;
}

/** Removes the backslashes of `prose` except those without which it would render differently. */
export function removeRedundantEscapes(prose: string): string {
	return prose.includes('\\') ? prose.split('\n\n').map(unescapeParagraph).join('\n\n') : prose;
}

export function removeCode(markdown: string): string {
	return markdown
		.split(CODE_PATTERN)
		.filter((_part, index) => index % 2 === 0)
		.join(' ');
}

export function mapProseAndCode(
	markdown: string,
	mapProse: (prose: string) => string,
	mapCode = (code: string) => code,
): string {
	return markdown
		.split(CODE_PATTERN)
		.map((part, index) => (index % 2 === 0 ? mapProse(part) : mapCode(part)))
		.join('');
}
