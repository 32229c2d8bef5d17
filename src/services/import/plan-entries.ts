import { uniqBy } from 'es-toolkit/array/uniqBy';

import { uuidSchema } from '@common/api/primitives';
import { formatPhotoReference } from '@common/markdown/photo-references';
import { MAX_TAG_LENGTH, normalizeTag } from '@common/tags';
import { toLocalDay } from '@common/time-zone';

import type { Checkpoint } from '../archive/checkpoint';
import type { NewEntry } from '../entry/entry-store';
import { deriveId } from './derive-id';
import { getBaseName, removeExtension } from './file-index';
import { removeAllEscapes } from './readers/escapes';
import { resolveWrittenDate, toWrittenDateTime } from './resolve-date';
import { splitText } from './split-text';
import type { DateOrder, ImportWarning, SourceEntry, SourceFile } from './types';

export interface PlannedPhoto {
	readonly id: string;
	readonly file: SourceFile;
}

/** An entry that is ready to be stored, once its photos are. */
export interface PlannedEntry {
	readonly entry: Omit<NewEntry, 'photos'>;
	readonly photos: readonly PlannedPhoto[];
	readonly warnings: readonly ImportWarning[];
}

/** Names `item` and the entry that it belongs to. */
export function describeEntryItem(item: string, { createdAt, timeZone }: NewEntry['date']): string {
	return `${item}, in the entry of ${toLocalDay(createdAt, timeZone)}`;
}

function trimBlankLines(text: string): string {
	return text.replace(/^\s*\n/, '').trimEnd();
}

/** Independent of the device's zone and of how the file spells the date or ends its lines. */
function deriveContentId({ date, body, photos }: SourceEntry, dateOrder: DateOrder): string {
	const text = body
		.map((part) => (typeof part === 'string' ? part : getBaseName(part.file.path)))
		.join('');
	return deriveId(
		'source' in date ? toWrittenDateTime(date, dateOrder) : String(date.createdAt),
		text
			.normalize('NFC')
			.replace(/\s{2,}|[^\S ]/g, ' ')
			.trim(),
		...photos.map(({ path }) => getBaseName(path)),
	);
}

/** Returns one entry, or several if the text is past the limit. */
function planParts(source: SourceEntry, id: string, date: NewEntry['date']): PlannedEntry[] {
	const inlineFiles = source.body.flatMap((part) => (typeof part === 'string' ? [] : part.file));
	const photos = [...new Set([...inlineFiles, ...source.photos])].map((file, index) => {
		const name = getBaseName(file.path).toLowerCase();
		// Yestern's Markdown names a photo by its id. With another id, a sync would double the photo.
		const exportedId = id === source.id && uuidSchema.safeParse(removeExtension(name)).data;
		return { id: exportedId || deriveId(id, String(index), name), file };
	});
	const photoIds = new Map(photos.map((photo) => [photo.file, photo.id]));
	const markdown = source.body.map((part) =>
		typeof part === 'string'
			? part
			: formatPhotoReference(photoIds.get(part.file) ?? '', removeAllEscapes(part.caption)),
	);
	const texts = splitText(trimBlankLines(markdown.join('')));

	const warnings = uniqBy(source.warnings, ({ item, reason }) => item + reason);
	const tags = source.tags.flatMap((tag) => {
		const normalized = normalizeTag(tag);
		if (!normalized)
			warnings.push({ item: tag, reason: `A tag has 1 to ${MAX_TAG_LENGTH} characters.` });
		return normalized ?? [];
	});
	if (texts.length > 1) {
		warnings.push({
			item: `${texts.length} parts`,
			reason: 'An entry holds up to 100,000 characters, so this one was split. No text was lost.',
		});
	}

	const findPartIndex = (photo: PlannedPhoto) =>
		Math.max(
			0,
			texts.findIndex((text) => text.includes(photo.id)),
		);
	return texts.map((text, index) => ({
		entry: {
			...source.fields,
			updatedAt: source.fields.updatedAt ?? date.createdAt,
			id: index === 0 ? id : deriveId(id, String(index)),
			// A millisecond apart, so that the parts stay in order on every device.
			date: { ...date, createdAt: date.createdAt + index },
			text,
			tags,
		},
		photos: photos.filter(
			(photo) =>
				texts.length === 1 || text.includes(photo.id) || findPartIndex(photo) === index,
		),
		warnings:
			index > 0
				? []
				: warnings.map(({ item, reason }) => ({
						item: describeEntryItem(item, date),
						reason,
					})),
	}));
}

/** Gives each source entry its date, ids and final text. An exact repeat is left out. */
export async function planEntries(
	sources: readonly SourceEntry[],
	{ dateOrder, deviceZone }: { readonly dateOrder: DateOrder; readonly deviceZone: string },
	passCheckpoint: Checkpoint,
): Promise<PlannedEntry[]> {
	const sourcesById = new Map<string, SourceEntry>();
	const plannedEntries: PlannedEntry[] = [];
	for (const source of sources) {
		await passCheckpoint();
		let id = source.id ?? deriveContentId(source, dateOrder);
		const holder = sourcesById.get(id);
		if (holder) {
			// Two different entries can claim one id, as when a file is copied and then rewritten.
			id = deriveContentId(source, dateOrder);
			if (sourcesById.has(id) || id === deriveContentId(holder, dateOrder)) continue;
		}
		sourcesById.set(id, source);
		const date =
			'source' in source.date
				? resolveWrittenDate(source.date, dateOrder, deviceZone)
				: source.date;
		plannedEntries.push(...planParts(source, id, date));
	}
	return plannedEntries;
}
