import { openEditorSession } from '@/services/entry/editor-session';
import { updateEntries } from '@/services/entry/entry-store';
import { moveToTrash, purgeFromTrash } from '@/services/entry/entry-updates';
import type { PhotoLibrary } from '@/services/photo/photo-library';
import { storePhoto } from '@/services/photo/store-photo';
import { saveTypography } from '@/services/preferences';
import { saveReminder } from '@/services/reminder/reminders';
import { saveTemplate } from '@/services/watch/templates';
import { formatPhotoReference } from '@common/markdown/photo-references';

import { addTestEntry, toEntryDate } from '../support/journal';
import { createTestImage, LISBON_EXIF } from '../support/photos';

/** Writes one of everything that a format can hold, and returns the id of the entry with a photo. */
export async function writeSampleJournal(library: PhotoLibrary): Promise<string> {
	const { journal } = library;
	const photo = await storePhoto(library, await createTestImage({ exif: LISBON_EXIF }));
	const text = `# Alfama\n\nA *café* by the river. #travel\n\n${formatPhotoReference(photo.id, 'Tejo')}`;
	const photoEntryId = await addTestEntry(journal, text, {
		date: toEntryDate('2025-06-14T17:30Z', 'Europe/Lisbon'),
		source: 'tablet',
		starred: true,
		tags: ['road trip'],
		photos: [photo],
		coordinates: { lat: 38.725, lng: -9.15 },
		place: { placeName: 'Lisbon', placeId: null },
		weather: { tempC: 24.5, weatherCode: 'clear', weatherSource: 'manual' },
		steps: 4200,
		activity: 'cycling',
		music: { musicTitle: 'So What', musicArtist: 'Miles Davis' },
	});
	await addTestEntry(journal, '今日は晴れ 🎉 שלום', {
		date: toEntryDate('1951-10-17T20:00Z', 'Asia/Tokyo'),
	});

	const conflictId = await addTestEntry(journal, 'We walked');
	const firstEditor = await openEditorSession(journal, conflictId);
	const secondEditor = await openEditorSession(journal, conflictId);
	await firstEditor?.close('We walked to the sea');
	await secondEditor?.close('We walked home');

	const date = toEntryDate('2024-02-29T12:00Z');
	await updateEntries(journal, [await addTestEntry(journal, 'In Trash', { date })], moveToTrash);
	await updateEntries(
		journal,
		[await addTestEntry(journal, 'Purged')],
		moveToTrash,
		purgeFromTrash,
	);
	await saveTypography(journal, { fontSize: 20 });
	await saveTemplate(journal, {
		id: journal.generateId(),
		title: 'Swim',
		text: 'Went swimming.',
		tags: ['sport'],
		includeActivity: true,
	});
	await saveReminder(journal, {
		id: journal.generateId(),
		time: '21:30',
		weekdays: [0, 3],
		prompt: 'What happened today?',
		enabled: true,
	});
	return photoEntryId;
}
