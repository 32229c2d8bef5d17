import type { ZodType } from 'zod';

import type { EntryContent, EntryContext, EntryPhoto } from '@/types/entry';
import type { FieldVersion, RecordState } from '@/types/record';
import { summarizeMarkdown } from '@common/markdown/summary';
import { cutExcerpt } from '@common/excerpt';
import { toLocalDay } from '@common/time-zone';

import { isDeleted } from '../record/record-state';
import {
	FIELD_SCHEMAS,
	PHOTO_FIELD_PREFIX,
	photoFieldSchema,
	TAG_FIELD_PREFIX,
} from './entry-fields';

const PREVIEW_LENGTH = 240;

export interface EntryDigest {
	readonly plainText: string;
	readonly preview: string;
	readonly tags: readonly string[];
}

function readField<Value>(field: FieldVersion | undefined, schema: ZodType<Value>): Value | null {
	return !field || field.value === null ? null : (schema.safeParse(field.value).data ?? null);
}

export function readPhotos({ fields }: RecordState): EntryPhoto[] {
	return Object.keys(fields)
		.filter((name) => name.startsWith(PHOTO_FIELD_PREFIX))
		.sort()
		.flatMap((name) => {
			const photo = readField(fields[name], photoFieldSchema);
			return photo ? [{ id: name.slice(PHOTO_FIELD_PREFIX.length), ...photo }] : [];
		})
		.sort((left, right) => left.position - right.position);
}

function readManualTags({ fields }: RecordState): string[] {
	return Object.keys(fields)
		.filter((name) => name.startsWith(TAG_FIELD_PREFIX) && fields[name]?.value === true)
		.map((name) => name.slice(TAG_FIELD_PREFIX.length))
		.sort();
}

/** The part of an entry that typing changes. */
export function readTextContent(state: RecordState) {
	const allTexts = state.texts.map(({ text }) => text);
	// A set would hash every character of the usual single text.
	const texts = allTexts.filter((text, index) => allTexts.indexOf(text) === index);
	const updatedAt = readField(state.fields.updatedAt, FIELD_SCHEMAS.updatedAt);
	return { texts, hasConflict: texts.length > 1, updatedAt };
}

function readContext({ fields }: RecordState): EntryContext {
	const coordinates = readField(fields.coordinates, FIELD_SCHEMAS.coordinates);
	const place = readField(fields.place, FIELD_SCHEMAS.place);
	const weather = readField(fields.weather, FIELD_SCHEMAS.weather);
	const music = readField(fields.music, FIELD_SCHEMAS.music);
	return {
		lat: coordinates?.lat ?? null,
		lng: coordinates?.lng ?? null,
		placeName: place?.placeName ?? null,
		placeId: place?.placeId ?? null,
		tempC: weather?.tempC ?? null,
		weatherCode: weather?.weatherCode ?? null,
		weatherSource: weather?.weatherSource ?? null,
		steps: readField(fields.steps, FIELD_SCHEMAS.steps),
		activity: readField(fields.activity, FIELD_SCHEMAS.activity),
		musicTitle: music?.musicTitle ?? null,
		musicArtist: music?.musicArtist ?? null,
	};
}

export function readEntryContent(state: RecordState): EntryContent {
	const { fields } = state;
	const { texts, hasConflict, updatedAt } = readTextContent(state);
	const { createdAt, timeZone } = readField(fields.date, FIELD_SCHEMAS.date) ?? {
		createdAt: 0,
		timeZone: 'UTC',
	};
	const deleted = isDeleted(state);
	return {
		text: texts[0] ?? '',
		texts,
		hasConflict,
		createdAt,
		timeZone,
		localDay: toLocalDay(createdAt, timeZone),
		updatedAt: updatedAt ?? createdAt,
		starred: readField(fields.starred, FIELD_SCHEMAS.starred) ?? false,
		manualTags: readManualTags(state),
		deleted,
		deletedAt: deleted ? readField(fields.deletedAt, FIELD_SCHEMAS.deletedAt) : null,
		source: readField(fields.source, FIELD_SCHEMAS.source) ?? 'phone',
		photos: readPhotos(state),
		context: readContext(state),
	};
}

/** Parses every version of the text, so that both sides of a conflict can be found. */
export function digestEntry({
	texts,
	manualTags,
}: Pick<EntryContent, 'texts' | 'manualTags'>): EntryDigest {
	const summaries = texts.map((text) => summarizeMarkdown(text));
	const plainText = summaries.map((summary) => summary.plainText).join('\n');
	const tags = new Set([...manualTags, ...summaries.flatMap(({ hashtags }) => hashtags)]);
	const ellipsis = plainText.length > PREVIEW_LENGTH ? '…' : '';
	const preview = cutExcerpt(plainText, 0, PREVIEW_LENGTH) + ellipsis;
	return { plainText, preview, tags: [...tags].sort() };
}
