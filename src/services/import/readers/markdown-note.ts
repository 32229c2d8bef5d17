import { attempt } from 'es-toolkit/util/attempt';

import { uuidSchema } from '@common/api/primitives';

import { getBaseName, removeExtension } from '../file-index';
import { ImportError } from '../import-error';
import { parseWrittenDate } from '../resolve-date';
import type { ImportWarning, SourceEntry } from '../types';
import { findDate, readLeadingDate, type WrittenDate } from '../written-date';
import { toEntryFields } from './context-fields';
import { CODE_PATTERN } from './escapes';
import type { Note } from './note-front-matter';
import { findPhoto, type ReaderContext, splitBody } from './reader';

/** The groups: code, which is skipped; an image's caption and target; an Obsidian embed's target. */
const IMAGE_PATTERN = new RegExp(
	[
		CODE_PATTERN.source,
		String.raw`!\[((?:\\.|[^[\]\\\n]){0,2000})\]\(((?:[^()\n]|\([^()\n]{0,100}\)){1,500})\)`,
		String.raw`!\[\[([^[\]|\n]{1,500}\.\w{3,4})(?:\|[^[\]\n]{0,100})?\]\]`,
	].join('|'),
	'g',
);
const FIRST_LINE_PREFIX = /^[#*\s]*(date:\s*)?/i;
const FIRST_LINE_LENGTH = 200;

/** The date in the file's name, in its directories (`2024/03/25.md`) or on its first line. */
export function findImplicitDate(path: string, text: string): WrittenDate | null {
	const stem = removeExtension(path);
	return (
		findDate(getBaseName(stem)) ??
		readLeadingDate(/\d{4}[/-]\w{1,9}\/\d\d?(?!\d)[^/]*$/.exec(stem)?.[0] ?? '') ??
		readLeadingDate(
			text.slice(0, FIRST_LINE_LENGTH).replace(FIRST_LINE_PREFIX, '').split('\n')[0] ?? '',
		) ??
		(/\/(index|text)$/i.test(stem) ? findDate(stem.split('/').at(-2) ?? '') : null)
	);
}

function readDate({ frontMatter: { date, time = '' }, text }: Note, path: string): WrittenDate {
	const dateText = date ?? findImplicitDate(path, text)?.source;
	if (dateText) return parseWrittenDate(`${dateText} ${time}`);
	throw new ImportError(
		'The file has no date. Put one in its name, like 2024-03-25, or in its front matter.',
	);
}

/** The title of the front matter or the words of the file name, unless the text begins with them. */
function createHeading({ frontMatter, text }: Note, path: string): string {
	const name = removeExtension(getBaseName(path));
	const nameDate = findDate(name);
	const nameWords =
		nameDate &&
		name.replace(nameDate.source, '').replace(/^[\s_.,–-]+|(\(\d+\)|[\s_-]{1,3})$/g, '');
	const hasHeading = /^\s*# /.test(text);
	const title =
		frontMatter.title ?? (hasHeading || frontMatter.yestern_id ? '' : nameWords?.trim());
	if (!title || (!frontMatter.title && !/\p{L}/u.test(title))) return '';
	return text.replace(/^[#\s]+/, '').startsWith(title) ? '' : `# ${title}\n\n`;
}

function toLocalPath(target: string): string | null {
	const path = target
		.trim()
		.replace(/\s["'].*["']$/, '')
		.replace(/^<|>$/g, '');
	if (/^([a-z][a-z\d+.-]+:|\/\/)/i.test(path)) return null;
	return attempt(() => decodeURIComponent(path))[1] ?? path;
}

export function readNoteEntry(note: Note, context: ReaderContext): SourceEntry {
	const { frontMatter, droppedKeys } = note;
	const date = { ...readDate(note, context.file.path), timeZone: frontMatter.time_zone };
	const warnings: ImportWarning[] = [];
	if (droppedKeys.length > 0) {
		warnings.push({
			item: droppedKeys.join(', '),
			reason: 'Yestern does not keep this front matter.',
		});
	}
	const body = splitBody(
		note.text.replace(/^\s*\n/, ''),
		IMAGE_PATTERN,
		([source, , caption = '', target, embedded]) => {
			const path = target ? toLocalPath(target) : embedded;
			const file = path && findPhoto(context, path, warnings);
			return file ? { file, caption } : source;
		},
	);
	const fields = toEntryFields(
		{
			starred: frontMatter.starred,
			lat: frontMatter.latitude,
			lng: frontMatter.longitude,
			placeNames: [frontMatter.place],
			tempC: frontMatter.temperature_c,
			weatherDescription: frontMatter.weather,
			weatherSource: frontMatter.weather_source,
			steps: frontMatter.steps,
			activity: frontMatter.activity,
			musicTitle: frontMatter.music_title,
			musicArtist: frontMatter.music_artist,
		},
		warnings,
	);
	return {
		id:
			frontMatter.yestern_id &&
			uuidSchema.safeParse(frontMatter.yestern_id.toLowerCase()).data,
		date,
		body: [createHeading(note, context.file.path), ...body],
		photos: frontMatter.photos.flatMap((path) => findPhoto(context, path, warnings) ?? []),
		tags: frontMatter.tags,
		fields,
		warnings,
	};
}
