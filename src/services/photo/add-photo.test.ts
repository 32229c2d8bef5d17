import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { findRedCorner } from '../../../test/support/photo-pixels';
import {
	createPickedPhoto,
	createTestImage,
	createTestPhotoLibrary,
	LISBON_EXIF,
} from '../../../test/support/photos';
import { createDraft, openEditorSession } from '../entry/editor-session';
import { loadEntry, updateEntries } from '../entry/entry-store';
import { detachPhoto, moveToTrash, purgeFromTrash } from '../entry/entry-updates';
import { eraseJournal } from '../erase-journal';
import { addPhotoToEntry } from './add-photo';
import { removeErasedPhotos, removeUnusedPhotos } from './cleanup';
import { toPhotoExif } from './exif';
import { inspectPhoto } from './inspect-photo';
import { applyPhotoContext, getPhotoDate } from './photo-context';
import { MAX_PHOTO_BYTES, PhotoError } from './photo-error';
import { retainPhotos } from './photo-library';
import { readBestPhoto, readVariant, renderOutgoingJpeg } from './read-photo';
import { storePhoto } from './store-photo';

async function createFixture(entryValues = {}) {
	const clock = { time: Date.parse('2027-01-15T12:00Z') };
	const journal = await openTestJournal({ getTime: () => clock.time });
	const library = createTestPhotoLibrary(journal);
	const entryId = await addTestEntry(journal, 'Kept text', entryValues);
	const getEntry = () => loadEntry(journal, entryId);
	const addFile = async (file) => addPhotoToEntry(library, await getEntry(), file);
	const addImage = async (options?) => addFile(createPickedPhoto(await createTestImage(options)));
	const countFilesAfterCleanup = async () => {
		await removeUnusedPhotos(library);
		return (await library.files.listFiles()).length;
	};
	return {
		clock,
		journal,
		library,
		entryId,
		getEntry,
		addFile,
		addImage,
		countFilesAfterCleanup,
	};
}

describe('adding a photo', () => {
	it.each(['jpeg', 'png', 'webp', 'gif'])('keeps a %s original byte for byte', async (format) => {
		const { library, addFile, getEntry } = await createFixture();
		const bytes = await createTestImage({ format });
		const { id } = await addFile(createPickedPhoto(bytes));
		expect((await getEntry()).photos).toMatchObject([{ id, width: 120, height: 80 }]);
		expect(await readBestPhoto(library, id)).toMatchObject({
			bytes,
			variant: 'original',
			mimeType: `image/${format}`,
		});
	});

	it.each([
		[2, 'top right', 120],
		[3, 'bottom right', 120],
		[4, 'bottom left', 120],
		[5, 'top left', 80],
		[6, 'top right', 80],
		[7, 'bottom right', 80],
		[8, 'bottom left', 80],
	])('turns EXIF orientation %i upright', async (orientation, corner, width) => {
		const { library, addImage } = await createFixture();
		const photo = await addImage({ orientation });
		expect(photo.width).toBe(width);
		expect(
			await findRedCorner(
				await readVariant(library, { photoId: photo.id, variant: 'thumbnail' }),
			),
		).toBe(corner);
		expect(await findRedCorner((await renderOutgoingJpeg(library, photo.id, 60)).bytes)).toBe(
			corner,
		);
	});

	it('reads the size of lossless and extended WebP', async () => {
		const extended = await createTestImage({ format: 'webp', exif: LISBON_EXIF });
		const lossless = await sharp(extended).webp({ lossless: true }).toBuffer();
		expect(await inspectPhoto(lossless)).toMatchObject({ width: 120, height: 80 });
		expect(await inspectPhoto(extended)).toMatchObject({
			width: 120,
			tags: { Model: 'X100V' },
		});
	});

	it('shrinks the copy to 2,560 px and strips outgoing metadata', async () => {
		const { library, addImage } = await createFixture();
		const { id } = await addImage({ width: 3200, height: 100, exif: LISBON_EXIF });
		const display = await sharp(
			await readVariant(library, { photoId: id, variant: 'display' }),
		).metadata();
		const outgoing = await sharp(
			(await renderOutgoingJpeg(library, id, 1600)).bytes,
		).metadata();
		expect([display.width, display.exif]).toEqual([2560, undefined]);
		expect([outgoing.width, outgoing.exif]).toEqual([1600, undefined]);
	});

	const cutEnd = (format) => async () => (await createTestImage({ format })).slice(0, -20);
	const editPng = (edit) => async () => {
		const bytes = await createTestImage({ format: 'png' });
		edit(new DataView(bytes.buffer), bytes);
		return bytes;
	};
	it.each([
		['empty', async () => new Uint8Array()],
		['unsupported', async () => new TextEncoder().encode('<svg onload="alert(1)"/>')],
		['truncated', cutEnd('jpeg')],
		['truncated', cutEnd('png')],
		['truncated', cutEnd('webp')],
		['tooManyPixels', editPng((view) => view.setUint32(16, 2_000_000))],
		['damaged', editPng((_view, bytes) => bytes.fill(7, -120, -20))],
	])(
		'refuses a file as %s, and keeps the text and the other photos',
		async (reason, createBytes) => {
			const { addFile, addImage, getEntry, countFilesAfterCleanup } = await createFixture();
			const { id } = await addImage();
			await expect(addFile(createPickedPhoto(await createBytes()))).rejects.toMatchObject({
				reason,
			});
			expect(await getEntry()).toMatchObject({ text: 'Kept text', photos: [{ id }] });
			expect(await countFilesAfterCleanup()).toBe(2);
		},
	);

	it('answers any corruption with a size or a PhotoError', async () => {
		const images = await Promise.all(
			['jpeg', 'png', 'webp'].map((format) => createTestImage({ format, exif: LISBON_EXIF })),
		);
		const edits = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));
		await fc.assert(
			fc.asyncProperty(
				fc.constantFrom(...images),
				edits,
				fc.nat(3000),
				async (image, changes, length) => {
					const bytes = image.slice(0, length);
					for (const [index, value] of changes) bytes[index] = value;
					const result = await inspectPhoto(bytes).catch((error) => error);
					expect(result instanceof PhotoError || result.width > 0).toBe(true);
				},
			),
			{ seed: 4, numRuns: 300 },
		);
	});

	it('refuses an oversized file and an eleventh photo without reading them', async () => {
		const { addFile, addImage, getEntry } = await createFixture();
		const file = { name: 'large.jpg', byteCount: MAX_PHOTO_BYTES + 1, readBytes: vi.fn() };
		await expect(addFile(file)).rejects.toThrow('larger than 50 MB');
		await Promise.allSettled(Array.from({ length: 12 }, () => addImage()));
		expect((await getEntry()).photos).toHaveLength(10);
		await expect(addFile({ ...file, byteCount: 1 })).rejects.toThrow('up to 10 photos');
		expect(file.readBytes).not.toHaveBeenCalled();
	});

	it('refuses an id that is a path', async () => {
		const { library } = await createFixture();
		await expect(storePhoto(library, await createTestImage(), { id: '../x' })).rejects.toThrow(
			'UUID',
		);
	});

	it('creates the entry again if its empty draft was closed first', async () => {
		const { journal, library } = await createFixture();
		const date = toEntryDate('2026-05-01T08:00Z');
		const draft = await loadEntry(
			journal,
			await createDraft(journal, { date, source: 'phone' }),
		);
		expect(await (await openEditorSession(journal, draft.id)).close('')).toBe('discarded');
		const { id } = await addPhotoToEntry(
			library,
			draft,
			createPickedPhoto(await createTestImage()),
		);
		expect(await loadEntry(journal, draft.id)).toMatchObject({ ...date, photos: [{ id }] });
	});
});

describe('EXIF', () => {
	it.each([
		[{ GPSLatitude: 0, GPSLongitude: 0, DateTimeOriginal: '0000:00:00 00:00:00' }, {}],
		[{ GPSLatitude: NaN, GPSLongitude: NaN, DateTimeOriginal: '2020:13:40 10:00:00' }, {}],
		[{ GPSLatitude: 91, GPSLongitude: 10, Model: ' X100V\0' }, { camera: 'X100V' }],
		[
			{ DateTimeOriginal: '2020:07:01 10:00:00' },
			{ takenAt: Date.parse('2020-07-01T08:00Z'), utcOffset: 7_200_000 },
		],
	])('reads %j', (tags, expected) => {
		expect(toPhotoExif(tags, 'Europe/Berlin')).toStrictEqual(expected);
	});

	it.each([
		['no location', {}, 38.725],
		['coordinates', { coordinates: { lat: 1, lng: 2 } }, 1],
		['a typed place', { place: { placeName: 'Home', placeId: null } }, null],
		['a removed location', { coordinates: null }, null],
	])('fills only a missing location: an entry with %s', async (_name, values, expectedLat) => {
		const { addImage, getEntry } = await createFixture(values);
		await addImage({ exif: LISBON_EXIF });
		expect(await getEntry()).toMatchObject({
			localDay: '2027-01-15',
			context: { lat: expectedLat },
		});
	});

	it('moves the entry to the date and place on request', async () => {
		const { journal, entryId, addImage, getEntry } = await createFixture({
			coordinates: { lat: 1, lng: 2 },
			place: { placeName: 'Home', placeId: null },
		});
		await applyPhotoContext(journal, entryId, (await addImage({ exif: LISBON_EXIF })).exif);
		expect(await getEntry()).toMatchObject({
			...toEntryDate('2025-06-14T17:30Z', 'Etc/GMT-1'),
			context: { lat: 38.725, lng: -9.15, placeName: null },
		});
	});

	it('keeps the clock time for an offset that has no fixed zone', () => {
		const exif = toPhotoExif(
			{ DateTimeOriginal: '2020:07:01 01:00:00', OffsetTimeOriginal: '+05:30' },
			'UTC',
		);
		expect(getPhotoDate(exif, 'UTC')).toEqual(toEntryDate('2020-07-01T01:00Z'));
	});
});

describe('clean-up', () => {
	it('keeps files for Trash, another entry and an open editor, and no longer', async () => {
		const { journal, library, entryId, addImage, countFilesAfterCleanup } =
			await createFixture();
		const photo = await addImage();
		const otherId = await addTestEntry(journal, 'Shares it', { photos: [photo] });
		await updateEntries(journal, [entryId, otherId], moveToTrash);
		await updateEntries(journal, [entryId], purgeFromTrash);
		expect(await countFilesAfterCleanup()).toBe(2);
		const releasePhotos = retainPhotos(library, [photo.id]);
		await updateEntries(journal, [otherId], purgeFromTrash);
		expect(await countFilesAfterCleanup()).toBe(2);
		releasePhotos();
		expect(await countFilesAfterCleanup()).toBe(0);
	});

	it('keeps a detached photo for the grace period', async () => {
		const { clock, journal, entryId, addImage, countFilesAfterCleanup } = await createFixture();
		await updateEntries(journal, [entryId], detachPhoto((await addImage()).id));
		expect(await countFilesAfterCleanup()).toBe(2);
		clock.time += PHOTO_GRACE_PERIOD_MS - 1;
		expect(await countFilesAfterCleanup()).toBe(2);
		clock.time += 1;
		expect(await countFilesAfterCleanup()).toBe(0);
	});

	it('keeps a photo that awaits its entry until the next launch', async () => {
		const { journal, library, countFilesAfterCleanup } = await createFixture();
		await storePhoto(library, await createTestImage());
		expect(await countFilesAfterCleanup()).toBe(1);
		await removeUnusedPhotos({ ...library, journal: { ...journal, writerId: 'next-launch' } });
		expect(await library.files.listFiles()).toEqual([]);
	});

	it('completes an interrupted erase', async () => {
		const { journal, library, addImage } = await createFixture();
		await addImage();
		await removeErasedPhotos(library);
		expect(await library.files.listFiles()).toHaveLength(2);
		await eraseJournal(journal);
		await removeErasedPhotos(library);
		expect(await library.files.listFiles()).toEqual([]);
	});
});
