import type { EntryContent } from '@/types/entry';
import { detectImageFormat } from '@/utils/image-format';
import { uuidSchema } from '@common/api/primitives';

import type { ArchiveWriter } from '../archive/archive-writer';
import { PHOTO_DIRECTORY } from './backup-format';
import type { ArchiveOptions, MissingPhoto } from './types';

/** Adds each photo to `archive` once, holding one in memory at a time. */
export function createPhotoWriter(archive: ArchiveWriter, readPhoto: ArchiveOptions['readPhoto']) {
	const writtenPaths = new Map<string, string>();
	const missingPhotos: MissingPhoto[] = [];

	async function addPhoto(photoId: string): Promise<string | null> {
		const bytes = uuidSchema.safeParse(photoId).success ? await readPhoto(photoId) : null;
		const format = bytes && detectImageFormat(bytes);
		if (!format) return null;
		const path = `${PHOTO_DIRECTORY}/${photoId}.${format.extension}`;
		await archive.addBinary(path, bytes);
		writtenPaths.set(photoId, path);
		return path;
	}

	return {
		/** Returns the path of each photo that could be read, by photo id, in the entry's order. */
		async addEntryPhotos(entryId: string, entry: EntryContent): Promise<Map<string, string>> {
			const paths = new Map<string, string>();
			for (const { id: photoId } of entry.photos) {
				const path = writtenPaths.get(photoId) ?? (await addPhoto(photoId));
				if (path) paths.set(photoId, path);
				else missingPhotos.push({ photoId, entryId, entryDay: entry.localDay });
			}
			return paths;
		},
		getTotals: () => ({ photoCount: writtenPaths.size, missingPhotos }),
	};
}
