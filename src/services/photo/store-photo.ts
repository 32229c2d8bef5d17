import { eq, sql } from 'drizzle-orm';

import { photoStates } from '@/db/schema/photo-states';
import type { PickedPhoto } from '@/platform/photo-picker/types';
import type { EntryPhoto } from '@/types/entry';
import type { ImageBytes } from '@/types/photo';
import { getDeviceTimeZone } from '@common/time-zone';

import { type ExifTags, toPhotoExif } from './exif';
import { inspectPhoto } from './inspect-photo';
import { getFileName, loadPhotoState } from './local-files';
import { MAX_PHOTO_BYTES, PhotoError } from './photo-error';
import type { PhotoLibrary } from './photo-library';
import { QUEUED_UPLOAD } from './upload-queue';

/** What `attachPhotos` and `NewEntry.photos` take. */
export type NewPhoto = Omit<EntryPhoto, 'position'>;

export interface StorePhotoOptions {
	/** A lowercase UUID; a new one by default. Storing under the same id again is safe. */
	readonly id?: string;
	/** The zone of an EXIF time that has no offset; the device's by default. */
	readonly timeZone?: string;
	readonly systemExif?: ExifTags;
}

async function writeOriginal(
	{ journal, files, events }: PhotoLibrary,
	photoId: string,
	bytes: ImageBytes,
): Promise<void> {
	const { orm, write } = journal.database;
	const address = { photoId, variant: 'original' } as const;
	const fileName = getFileName(address);
	const reservation = { reservedBy: journal.writerId };
	// The row precedes the file, so that a crash leaves no file that the clean-up cannot find.
	const previous = await write((transaction) => {
		transaction.add(
			orm
				.insert(photoStates)
				.values({ id: photoId, ...reservation })
				.onConflictDoUpdate({
					target: photoStates.id,
					set: reservation,
					setWhere: sql`not ${photoStates.isReferenced}`,
				}),
		);
		return loadPhotoState(journal, photoId);
	});
	// A backup made on another device may hold only the shrunk copy, so an original is never replaced.
	// The row alone does not prove one: an interrupted clean-up removes the file first.
	const storedFile = previous?.originalByteCount ? await files.openUri(fileName) : null;
	if (storedFile) return storedFile.release();
	await files.writeFile(fileName, bytes);
	await write((transaction) =>
		transaction.add(
			orm
				.update(photoStates)
				.set({ ...QUEUED_UPLOAD, originalByteCount: bytes.length })
				.where(eq(photoStates.id, photoId)),
		),
	);
	events.emit('fileStored', address);
	if (previous?.isReferenced) events.emit('uploadsChanged');
}

/**
 * Keeps `bytes` unchanged as a photo's original, or throws a `PhotoError`. Nothing is decoded: the
 * smaller copies are rendered when first needed. Put the result in an entry before the app closes,
 * or the next launch removes the file.
 */
export async function storePhoto(
	library: PhotoLibrary,
	bytes: ImageBytes,
	{
		id = library.journal.generateId(),
		timeZone = getDeviceTimeZone(),
		systemExif = {},
	}: StorePhotoOptions = {},
): Promise<NewPhoto> {
	const { width, height, tags } = await inspectPhoto(bytes);
	await library.enqueueFileChange(() => writeOriginal(library, id, bytes));
	const exif = { ...toPhotoExif(systemExif, timeZone), ...toPhotoExif(tags, timeZone) };
	return { id, width, height, exif };
}

/** As `storePhoto`, but refuses an oversized `file` without reading it. */
export async function storePickedPhoto(
	library: PhotoLibrary,
	file: PickedPhoto,
	options?: StorePhotoOptions,
): Promise<NewPhoto> {
	if (file.byteCount > MAX_PHOTO_BYTES) throw new PhotoError('tooManyBytes');
	return storePhoto(library, await file.readBytes(), { systemExif: file.systemExif, ...options });
}
