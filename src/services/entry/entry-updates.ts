// Pure changes to an entry's state. Pass them to `updateEntries`.
import type { EntryDate, EntryPhoto } from '@/types/entry';
import { toLocalDay } from '@common/time-zone';

import {
	advanceVector,
	backfillFields,
	isDeleted,
	isSetByWriter,
	markDeleted,
	replaceText,
	setFields,
	toTombstone,
} from '../record/record-state';
import type { RecordUpdate } from '../record/record-store';
import {
	type EntryFields,
	FIELD_SCHEMAS,
	INVALIDATED_VALUE,
	PHOTO_FIELD_PREFIX,
	toPhotoFields,
	toTagFields,
} from './entry-fields';
import { readEntryContent, readPhotos } from './read-entry';

/** Captured values that describe the day of writing, not a day chosen later. */
const DAY_DEPENDENT_FIELDS = ['steps', 'activity', 'music'] as const;

function editFields(values: Readonly<Record<string, unknown>>): RecordUpdate {
	return (state, author) => setFields(state, author, { updatedAt: author.time, ...values });
}

/** Sets values as the writer's own choice. */
export const setEntryFields: (values: EntryFields) => RecordUpdate = editFields;

/** Fills in captured values; one that the writer has set or removed is left alone. */
export function backfillEntryFields(values: EntryFields): RecordUpdate {
	return (state, author) => backfillFields(state, author, values);
}

export function setEntryDate(entryDate: EntryDate): RecordUpdate {
	const date = FIELD_SCHEMAS.date.parse(entryDate);
	return (state, author) => {
		const { localDay, context } = readEntryContent(state);
		if (localDay === toLocalDay(date.createdAt, date.timeZone))
			return editFields({ date })(state, author);
		const staleNames = DAY_DEPENDENT_FIELDS.filter((name) => !isSetByWriter(state, name));
		const isWeatherStale =
			!isSetByWriter(state, 'weather') || context.weatherSource === 'climate';
		return editFields({
			date,
			...Object.fromEntries(staleNames.map((name) => [name, null])),
			weather: isWeatherStale ? INVALIDATED_VALUE : undefined,
		})(state, author);
	};
}

/** `tags` must have passed `normalizeTag`. */
export function setManualTags(tags: readonly string[], isAttached: boolean): RecordUpdate {
	return editFields(toTagFields(tags, isAttached));
}

/**
 * Writes `text` in place of the versions whose text is in `replacedTexts`: those that the writer
 * saw. A version that arrived in the meantime stays, as a conflict.
 */
export function replaceEntryText(text: string, replacedTexts: readonly string[]): RecordUpdate {
	return (state, author) => {
		const replacedVersions = state.texts.filter((version) =>
			replacedTexts.includes(version.text),
		);
		return editFields({})(replaceText(state, author, text, replacedVersions), author);
	};
}

/** Appends photos. This counts as a content edit, so it outlives a concurrent delete. */
export function attachPhotos(photos: readonly Omit<EntryPhoto, 'position'>[]): RecordUpdate {
	return (state, author) => {
		const firstPosition = (readPhotos(state).at(-1)?.position ?? -1) + 1;
		const fields = toPhotoFields(
			photos.map((photo, index) => ({ ...photo, position: firstPosition + index })),
		);
		// An entry always holds a text version; without one, Trash could not tell it from a tombstone.
		const edited =
			state.texts.length === 0
				? replaceText(state, author, '', [])
				: advanceVector(state, author);
		return editFields(fields)(edited, author);
	};
}

export function detachPhoto(photoId: string): RecordUpdate {
	return editFields({ [PHOTO_FIELD_PREFIX + photoId]: null });
}

export function reorderPhotos(photoIds: readonly string[]): RecordUpdate {
	return (state, author) => {
		const movedPhotos = readPhotos(state).flatMap((photo) => {
			const position = photoIds.indexOf(photo.id);
			return position === -1 || position === photo.position ? [] : [{ ...photo, position }];
		});
		return editFields(toPhotoFields(movedPhotos))(state, author);
	};
}

export const moveToTrash: RecordUpdate = (state, author) =>
	isDeleted(state) ? state : markDeleted(setFields(state, author, { deletedAt: author.time }));

/** Writes each text as a new version, which a device that has already purged the entry accepts. */
export const restoreFromTrash: RecordUpdate = (state, author) =>
	isDeleted(state)
		? state.texts.reduce(
				(restored, version) => replaceText(restored, author, version.text, [version]),
				state,
			)
		: state;

/** Reduces an entry in Trash to its tombstone. */
export const purgeFromTrash: RecordUpdate = (state) =>
	isDeleted(state) ? toTombstone(state) : state;
