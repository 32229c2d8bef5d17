import { eq } from 'drizzle-orm';

import { photoStates } from '@/db/schema/photo-states';
import type { PickedPhoto } from '@/platform/photo-picker/types';
import type { Entry } from '@/types/entry';
import type { ImageSize } from '@/types/photo';

import { queueContextCompletion } from '../context/completion-queue';
import { ENTRY_KIND } from '../entry/entry-fields';
import { attachPhotos } from '../entry/entry-updates';
import { readPhotos } from '../entry/read-entry';
import type { Journal } from '../journal';
import { createRecordState, setFields } from '../record/record-state';
import { getAuthor, loadRecord, type StoredRecord, writeRecords } from '../record/record-store';
import { loadPhotoState } from './local-files';
import { backfillPhotoLocation } from './photo-context';
import { MAX_ENTRY_PHOTOS, PhotoError } from './photo-error';
import type { PhotoLibrary } from './photo-library';
import { renderCopy } from './read-photo';
import { type NewPhoto, storePickedPhoto } from './store-photo';

/** Enough to create the entry again if its empty draft is discarded while a photo is on its way. */
export type PhotoTarget = Pick<Entry, 'id' | 'createdAt' | 'timeZone' | 'source'>;

function assertCapacity(record: StoredRecord | undefined): void {
	if (record && readPhotos(record.state).length >= MAX_ENTRY_PHOTOS) {
		throw new PhotoError('tooManyPhotos');
	}
}

/** Renders the thumbnail, which shows that the file decodes and which way up it is. */
async function verifyPhoto(library: PhotoLibrary, photo: NewPhoto): Promise<NewPhoto> {
	const address = { photoId: photo.id, variant: 'thumbnail' } as const;
	// A rejection is the codec's failure and not the file's, so the photo is kept.
	const size: ImageSize | null = await renderCopy(library, address).catch(() => photo);
	if (!size) throw new PhotoError('damaged');
	// HEIC can be rotated by its container, whatever its EXIF says.
	const isTransposed = (size.width - size.height) * (photo.width - photo.height) < 0;
	return isTransposed ? { ...photo, width: photo.height, height: photo.width } : photo;
}

/** Resolves to whether the photo gave the entry its coordinates. */
function writeAttachment(journal: Journal, target: PhotoTarget, photo: NewPhoto): Promise<boolean> {
	const { id, createdAt, timeZone, source } = target;
	return journal.database.write(async (transaction) => {
		const isErased = !(await loadPhotoState(journal, photo.id));
		if (isErased) return false;
		const previous = await loadRecord(journal, id);
		assertCapacity(previous);
		const author = getAuthor(journal);
		const stored = previous?.state ?? createRecordState(ENTRY_KIND);
		const dated = stored.fields.date
			? stored
			: setFields(stored, author, { date: { createdAt, timeZone }, source });
		const attached = attachPhotos([photo])(dated, author);
		const state = backfillPhotoLocation(photo.exif)(attached, author);
		await writeRecords(journal, transaction, [{ id, previous, state }]);
		return state !== attached;
	});
}

async function releaseReservation(
	{ journal, events }: PhotoLibrary,
	photoId: string,
): Promise<void> {
	const { orm, write } = journal.database;
	await write((transaction) =>
		transaction.add(
			orm.update(photoStates).set({ reservedBy: null }).where(eq(photoStates.id, photoId)),
		),
	);
	events.emit('released');
}

/** Stores `file` and appends it to the entry, or throws a `PhotoError` and changes nothing. */
export async function addPhotoToEntry(
	library: PhotoLibrary,
	target: PhotoTarget,
	file: PickedPhoto,
): Promise<NewPhoto> {
	const { journal } = library;
	assertCapacity(await loadRecord(journal, target.id));
	const storedPhoto = await storePickedPhoto(library, file, { timeZone: target.timeZone });
	try {
		const photo = await verifyPhoto(library, storedPhoto);
		if (await writeAttachment(journal, target, photo)) {
			await queueContextCompletion(journal, [target.id]);
		}
		return photo;
	} catch (error) {
		await releaseReservation(library, storedPhoto.id);
		throw error;
	}
}
