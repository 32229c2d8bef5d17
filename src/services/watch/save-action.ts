import { withTimeout } from 'es-toolkit/promise/withTimeout';

import type { CameraRoll } from '@/platform/camera-roll/types';
import { getDeviceTimeZone, isKnownTimeZone } from '@common/time-zone';

import { queueContextCompletion } from '../context/completion-queue';
import { getContextToggle } from '../context/context-settings';
import { getDeviceValue } from '../device-values';
import type { EntryFields } from '../entry/entry-fields';
import { createEntryState, type NewEntry } from '../entry/entry-store';
import { backfillEntryFields } from '../entry/entry-updates';
import type { Journal } from '../journal';
import { backfillPhotoLocation } from '../photo/photo-context';
import type { PhotoLibrary } from '../photo/photo-library';
import { type NewPhoto, storePickedPhoto } from '../photo/store-photo';
import { getAuthor, loadRecord, writeRecords } from '../record/record-store';
import type { RefusalReason, WatchAction } from './messages';
import { WATCH_JOURNAL_ID } from './watch-settings';

const CHECK_IN_TEXT = 'Checked in.';
/** The original may have to come from iCloud. */
const PHOTO_TIMEOUT_MS = 60_000;

export interface PhotoSources {
	readonly photoLibrary: PhotoLibrary;
	readonly cameraRoll: CameraRoll | null;
}

type Outcome = RefusalReason | 'saved';

/** The outcome of an action that must not be written, or null if it is new to this journal. */
async function findPriorOutcome(journal: Journal, action: WatchAction): Promise<Outcome | null> {
	// A tombstone counts, so a late repeat does not bring back a deleted entry.
	if (await loadRecord(journal, action.actionId)) return 'saved';
	const journalId = await getDeviceValue(journal, WATCH_JOURNAL_ID);
	return action.journalId && action.journalId !== journalId ? 'otherJournal' : null;
}

/** The context toggles apply, except to what the writer asked for by choosing the action. */
async function selectContext(
	journal: Journal,
	{ kind, coordinates, activity }: WatchAction,
): Promise<EntryFields> {
	const addsPlace =
		kind === 'checkIn' || (await getDeviceValue(journal, getContextToggle('place')));
	const addsActivity =
		kind === 'quickEntry' || (await getDeviceValue(journal, getContextToggle('activity')));
	return { ...(addsPlace && { coordinates }), ...(addsActivity && { activity }) };
}

async function storeNewestPhoto(
	{ photoLibrary, cameraRoll }: PhotoSources,
	{ actionId, createdAt, timeZone }: WatchAction,
): Promise<NewPhoto | RefusalReason> {
	if (!cameraRoll || (await cameraRoll.getAccess()) !== 'granted') return 'noPhotoAccess';
	const file = await withTimeout(() => cameraRoll.findNewestPhoto(createdAt), PHOTO_TIMEOUT_MS);
	// With the action's id, a retry after a failed commit stores no second copy.
	return file ? storePickedPhoto(photoLibrary, file, { id: actionId, timeZone }) : 'noPhoto';
}

async function saveNewAction(
	journal: Journal,
	sources: PhotoSources,
	action: WatchAction,
): Promise<Outcome> {
	const { actionId: id, kind, createdAt, tags } = action;
	const text = kind === 'checkIn' ? action.text || CHECK_IN_TEXT : action.text;
	if (kind === 'checkIn' && !action.coordinates) return 'noPlace';
	if (kind !== 'lastPhoto' && !text.trim()) return 'noText';

	const timeZone = isKnownTimeZone(action.timeZone) ? action.timeZone : getDeviceTimeZone();
	const date = { createdAt, timeZone };
	const photo =
		kind === 'lastPhoto' ? await storeNewestPhoto(sources, { ...action, timeZone }) : null;
	if (typeof photo === 'string') return photo;
	const entry: NewEntry = { id, text, date, tags, source: 'watch', photos: photo ? [photo] : [] };

	return journal.database.write(async (transaction) => {
		// The journal may have been erased while the photo was read.
		const priorOutcome = await findPriorOutcome(journal, action);
		if (priorOutcome) return priorOutcome;
		const author = getAuthor(journal);
		const context = await selectContext(journal, action);
		const located = backfillEntryFields(context)(createEntryState(entry, author), author);
		const state = backfillPhotoLocation(photo?.exif ?? {})(located, author);
		await writeRecords(journal, transaction, [{ id, previous: undefined, state }]);
		return 'saved';
	});
}

/** Resolves to `saved` only once the entry is committed. Repeating an action changes nothing. */
export async function saveAction(
	journal: Journal,
	sources: PhotoSources,
	action: WatchAction,
): Promise<Outcome> {
	const outcome =
		(await findPriorOutcome(journal, action)) ??
		(await saveNewAction(journal, sources, action));
	// Also for a repeat, since the first attempt may have ended between the commit and this line.
	if (outcome === 'saved') await queueContextCompletion(journal, [action.actionId]);
	return outcome;
}
