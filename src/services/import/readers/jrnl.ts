import { ImportError } from '../import-error';
import { parseWrittenDate } from '../resolve-date';
import type { SourceEntry } from '../types';
import { readLeadingDate, type WrittenDate } from '../written-date';
import { removeCode } from './escapes';
import { defineObject, entryText, optionalFlag, optionalText, textList } from './lenient-values';
import type { FileContent } from './reader';

const TAG_PATTERN = /(?:^|[\s(])@([\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_+#/-]*[\p{L}\p{M}\p{N}_+#])?)/gu;
const MAX_TIMESTAMP_LENGTH = 80;

const jsonEntrySchema = defineObject({
	title: entryText,
	body: entryText,
	date: optionalText,
	time: optionalText,
	tags: textList,
	starred: optionalFlag,
});

interface Header {
	readonly lineIndex: number;
	readonly date: WrittenDate;
	readonly isBracketed: boolean;
	readonly title: string;
}

interface JrnlEntry {
	readonly title: string;
	readonly body: string;
	readonly starred: boolean;
	readonly tags?: readonly string[];
}

/** The text and JSON forms of one entry give the same result, and therefore the same id. */
function toSourceEntry(
	date: WrittenDate,
	{ title, body, starred, tags = [] }: JrnlEntry,
): SourceEntry {
	const text = `${title.trim()}\n${body}`;
	const inlineTags = [...removeCode(text).matchAll(TAG_PATTERN)].map(([, tag = '']) => tag);
	return {
		date,
		body: [text],
		photos: [],
		tags: [...tags.map((tag) => tag.replace(/^@/, '')), ...inlineTags],
		fields: { starred: starred || undefined },
		warnings: [],
	};
}

export function readJrnlJsonEntry(value: unknown): SourceEntry {
	const { date, time, ...entry } = jsonEntrySchema.parse(value);
	return toSourceEntry(parseWrittenDate(date && `${date} ${time ?? ''}`), entry);
}

function readHeader(line: string, lineIndex: number): Header | null {
	const opening = /^\s{0,3}\[/.exec(line)?.[0] ?? '';
	const date = readLeadingDate(line.slice(opening.length, MAX_TIMESTAMP_LENGTH));
	if (!date) return null;
	const rest = line.slice(opening.length + date.source.length);
	const closing = (opening ? /^[ a-z]{0,10}\](?!\()/i : /^(\s|$)/).exec(rest);
	if (!closing || !(opening || date.time)) return null;
	return { lineIndex, date, isBracketed: opening !== '', title: rest.slice(closing[0].length) };
}

/** A journal has one timestamp format, so a line in a looser form than the first is body text. */
function listHeaders(lines: readonly string[]): Header[] {
	const headers = lines.map(readHeader).filter((header) => header !== null);
	const [first] = headers;
	return headers.filter(
		({ isBracketed, date }) =>
			(isBracketed || !first?.isBracketed) && (date.time || !first?.date.time),
	);
}

export function startsWithJrnlHeader(text: string): boolean {
	return (
		readHeader(
			text
				.trimStart()
				.slice(0, 2 * MAX_TIMESTAMP_LENGTH)
				.split('\n')[0] ?? '',
			0,
		) !== null
	);
}

/** Null if `text` has no line that starts with a timestamp. */
export function readJrnlText(text: string): FileContent | null {
	const lines = text.split('\n');
	const headers = listHeaders(lines);
	if (!headers[0]) return null;
	const entryReaders = headers.map(({ lineIndex, date, title }, index) => () => {
		const starred = /(^|\s)\*$/.test(title.trimEnd());
		const body = lines.slice(lineIndex + 1, headers[index + 1]?.lineIndex).join('\n');
		return toSourceEntry(date, {
			title: starred ? title.trimEnd().slice(0, -1) : title,
			body,
			starred,
		});
	});
	if (lines.slice(0, headers[0].lineIndex).some((line) => line.trim() !== '')) {
		entryReaders.unshift(() => {
			throw new ImportError('The text above the first timestamp has no date.');
		});
	}
	return { kind: 'jrnl', entryReaders };
}
