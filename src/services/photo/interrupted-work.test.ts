import { expect, it, vi } from 'vitest';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { openNodeConnection } from '../../../test/support/node-sqlite';
import {
	createPickedPhoto,
	createTestImage,
	createTestPhotoLibrary,
} from '../../../test/support/photos';
import { openEditorSession } from '../entry/editor-session';
import { loadEntry, updateEntries } from '../entry/entry-store';
import { moveToTrash, purgeFromTrash } from '../entry/entry-updates';
import { addPhotoToEntry } from './add-photo';
import { removeUnusedPhotos } from './cleanup';
import { readVariant } from './read-photo';
import { storePhoto } from './store-photo';

it('stores a photo again whose file an interrupted clean-up removed', async () => {
	const connection = openNodeConnection();
	const journal = await openTestJournal({ connection });
	const library = createTestPhotoLibrary(journal);
	const bytes = await createTestImage();
	const photo = await storePhoto(library, bytes);
	const entryId = await addTestEntry(journal, '', { photos: [photo] });
	await updateEntries(journal, [entryId], moveToTrash, purgeFromTrash);
	vi.spyOn(connection, 'executeTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
	await expect(removeUnusedPhotos(library)).rejects.toThrow('SQLITE_FULL');

	await storePhoto(library, bytes, { id: photo.id });
	expect(await readVariant(library, { photoId: photo.id, variant: 'original' })).toEqual(bytes);
});

it('keeps the text in the editor when a photo revives an entry that was purged meanwhile', async () => {
	const journal = await openTestJournal();
	const entry = await loadEntry(journal, await addTestEntry(journal, 'Rain.', { tags: ['wet'] }));
	const session = await openEditorSession(journal, entry.id);
	await updateEntries(journal, [entry.id], moveToTrash, purgeFromTrash);
	const file = createPickedPhoto(await createTestImage());
	const photo = await addPhotoToEntry(createTestPhotoLibrary(journal), entry, file);
	await session.close('Rain.');
	expect(await loadEntry(journal, entry.id)).toMatchObject({
		texts: ['Rain.'],
		tags: ['wet'],
		photos: [photo],
	});
});
