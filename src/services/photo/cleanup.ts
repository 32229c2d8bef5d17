import { and, isNull, lte, not, or, sql } from 'drizzle-orm';

import { isAnyOf } from '@/db/expressions';
import { photoStates } from '@/db/schema/photo-states';
import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';
import { photoVariantSchema } from '@common/api/photos';
import { uuidSchema } from '@common/api/primitives';

import { getFileName } from './local-files';
import type { PhotoLibrary } from './photo-library';

const BATCH_SIZE = 50;

function listFileNames(photoId: string): string[] {
	return uuidSchema.safeParse(photoId).success
		? photoVariantSchema.options.map((variant) => getFileName({ photoId, variant }))
		: [];
}

/**
 * Handles one batch of the photos that no entry needs, and returns its size. A photo is removed at
 * once with its purged entry. One that was only detached stays for the server's grace period, since
 * an undo on any device can bring it back.
 */
export function removeUnusedPhotos(library: PhotoLibrary): Promise<number> {
	const { journal, files } = library;
	const { orm, write } = journal.database;
	// In the write queue, so that no entry can gain a photo between the check and the removal.
	return library.enqueueFileChange(() =>
		write(async (transaction) => {
			const time = journal.getTime();
			const isUnused = and(
				sql`not is_referenced and reserved_by is not ${journal.writerId}`,
				not(isAnyOf(photoStates.id, [...library.retainedIdLists].flat())),
			);
			const isRemovable = or(
				sql`not exists (select 1 from entries where entries.id = last_entry_id)`,
				lte(photoStates.expiresAt, time),
			);
			const rows = await orm
				.select({ id: photoStates.id, isRemovable: sql`${isRemovable}`.mapWith(Boolean) })
				.from(photoStates)
				.where(and(isUnused, or(isRemovable, isNull(photoStates.expiresAt))))
				.limit(BATCH_SIZE);
			if (rows.length === 0) return 0;
			const removedIds = rows.filter((row) => row.isRemovable).map(({ id }) => id);
			const detachedIds = rows.filter((row) => !row.isRemovable).map(({ id }) => id);
			await files.removeFiles(removedIds.flatMap(listFileNames));
			transaction.add(orm.delete(photoStates).where(isAnyOf(photoStates.id, removedIds)));
			transaction.add(
				orm
					.update(photoStates)
					.set({ expiresAt: time + PHOTO_GRACE_PERIOD_MS })
					.where(isAnyOf(photoStates.id, detachedIds)),
			);
			return rows.length;
		}),
	);
}

/** Completes an erase that a crash interrupted: with no photo in the journal, no file may stay. */
export function removeErasedPhotos(library: PhotoLibrary): Promise<void> {
	const { orm } = library.journal.database;
	return library.enqueueFileChange(async () => {
		const rows = await orm.select({ id: photoStates.id }).from(photoStates).limit(1);
		if (rows.length === 0) await library.files.removeAllFiles();
	});
}
