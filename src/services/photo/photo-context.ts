import type { EntryDate, PhotoExif } from '@/types/entry';
import {
	fromLocalDateTime,
	getUtcOffset,
	HOUR_MS,
	toLocalDateTime,
	toLocalDay,
} from '@common/time-zone';

import { queueContextCompletion } from '../context/completion-queue';
import { setEntryLocation } from '../context/context-updates';
import { updateEntries } from '../entry/entry-store';
import { backfillEntryFields, setEntryDate } from '../entry/entry-updates';
import { readEntryContent } from '../entry/read-entry';
import type { Journal } from '../journal';
import type { RecordUpdate } from '../record/record-store';

/** Returns the date at which an entry in `timeZone` shows the time that the camera's clock did. */
export function getPhotoDate(
	{ takenAt, utcOffset }: PhotoExif,
	timeZone: string,
): EntryDate | null {
	if (takenAt === undefined) return null;
	if (utcOffset === undefined || utcOffset === getUtcOffset(takenAt, timeZone)) {
		return { createdAt: takenAt, timeZone };
	}
	const hours = utcOffset / HOUR_MS;
	// Fixed-offset zones exist for whole hours only, and their names have the opposite sign.
	if (Number.isInteger(hours) && hours >= -12) {
		return {
			createdAt: takenAt,
			timeZone: `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`,
		};
	}
	const clockTime = toLocalDateTime(takenAt + utcOffset, 'UTC');
	return { createdAt: fromLocalDateTime(clockTime, timeZone), timeZone };
}

export function isFromAnotherDay(exif: PhotoExif, { createdAt, timeZone }: EntryDate): boolean {
	const date = getPhotoDate(exif, timeZone);
	return (
		date !== null &&
		toLocalDay(date.createdAt, date.timeZone) !== toLocalDay(createdAt, timeZone)
	);
}

/** Gives the photo's coordinates to an entry whose location was never set or removed. */
export function backfillPhotoLocation({ lat, lng }: PhotoExif): RecordUpdate {
	return (state, author) =>
		lat === undefined || lng === undefined || state.fields.place
			? state
			: backfillEntryFields({ coordinates: { lat, lng } })(state, author);
}

/** Moves the entry to the photo's date and place, as far as `exif` has them. */
export async function applyPhotoContext(
	journal: Journal,
	entryId: string,
	exif: PhotoExif,
): Promise<void> {
	const { lat, lng } = exif;
	const applyDate: RecordUpdate = (state, author) => {
		const date = getPhotoDate(exif, readEntryContent(state).timeZone);
		return date ? setEntryDate(date)(state, author) : state;
	};
	const locationUpdates =
		lat === undefined || lng === undefined ? [] : [setEntryLocation({ lat, lng })];
	await updateEntries(journal, [entryId], applyDate, ...locationUpdates);
	await queueContextCompletion(journal, [entryId]);
}
