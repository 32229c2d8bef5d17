import { eq } from 'drizzle-orm';

import { photoStates } from '@/db/schema/photo-states';
import type { ImageBytes } from '@/types/photo';
import type { PhotoAddress } from '@common/api/photos';
import { uuidSchema } from '@common/api/primitives';

import type { Journal } from '../journal';
import type { PhotoLibrary } from './photo-library';

export type PhotoState = typeof photoStates.$inferSelect;

/** Throws unless `photoId` is a UUID: ids also come from imported files, and must not be paths. */
export function getFileName({ photoId, variant }: PhotoAddress): string {
	return `${uuidSchema.parse(photoId)}-${variant}${variant === 'original' ? '' : '.jpg'}`;
}

export async function loadPhotoState(
	{ database }: Journal,
	photoId: string,
): Promise<PhotoState | undefined> {
	const [state] = await database.orm
		.select()
		.from(photoStates)
		.where(eq(photoStates.id, photoId));
	return state;
}

/** Keeps a rendered or downloaded copy, unless its photo was removed or erased meanwhile. */
export function saveCopy(
	{ journal, files, events, enqueueFileChange }: PhotoLibrary,
	address: PhotoAddress & { readonly variant: 'thumbnail' | 'display' },
	bytes: ImageBytes,
): Promise<void> {
	const { database } = journal;
	const flags = address.variant === 'display' ? { hasDisplay: true } : { hasThumbnail: true };
	return enqueueFileChange(async () => {
		if (!(await loadPhotoState(journal, address.photoId))) return;
		await files.writeFile(getFileName(address), bytes);
		await database.write((transaction) =>
			transaction.add(
				database.orm
					.update(photoStates)
					.set({ ...flags, downloadFailureCount: 0, downloadAt: 0 })
					.where(eq(photoStates.id, address.photoId)),
			),
		);
		events.emit('fileStored', address);
	});
}
