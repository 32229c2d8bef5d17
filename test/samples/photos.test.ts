import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { readVariant, renderOutgoingJpeg } from '@/services/photo/read-photo';
import { storePhoto } from '@/services/photo/store-photo';
import { fitImageSize } from '@/utils/image-size';

import { openTestJournal } from '../support/journal';
import { createTestPhotoLibrary } from '../support/photos';
import { resolveSharedPath } from './shared-directory';

const readSample = (name) => readFileSync(resolveSharedPath('samples/photos', name));
const samples = Object.entries(JSON.parse(readSample('expected.json').toString()));

it('finds all the sample photos', () => expect(samples).toHaveLength(11));

it.each(samples)('reads %s as exiftool does', { timeout: 60_000 }, async (name, expected) => {
	const library = createTestPhotoLibrary(await openTestJournal());
	const bytes = new Uint8Array(readSample(name));
	const { id, width, height, exif } = await storePhoto(library, bytes, {
		timeZone: 'Asia/Tokyo',
	});

	expect({ width, height }).toEqual({ width: expected.width, height: expected.height });
	const takenAt = Date.parse(expected.takenAt + (expected.takenAtOffset ?? '+09:00'));
	expect(exif).toStrictEqual({
		...(expected.takenAt && {
			takenAt,
			utcOffset: Date.parse(`${expected.takenAt}Z`) - takenAt,
		}),
		...(expected.camera && { camera: expected.camera }),
		...(expected.hasUsableLocation && {
			lat: expect.closeTo(expected.lat, 5),
			lng: expect.closeTo(expected.lng, 5),
		}),
	});

	expect(
		Buffer.compare(await readVariant(library, { photoId: id, variant: 'original' }), bytes),
	).toBe(0);
	const outgoing = await sharp((await renderOutgoingJpeg(library, id, 600)).bytes).metadata();
	expect(outgoing).toMatchObject(fitImageSize(expected, { width: 600, height: 600 }));
	expect([outgoing.exif, outgoing.xmp, outgoing.iptc]).toEqual([undefined, undefined, undefined]);

	// Four fifths of the Olympus file follow its end marker.
	const firstPart = bytes.slice(0, Math.floor(bytes.length * 0.15));
	await expect(storePhoto(library, firstPart)).rejects.toMatchObject({ reason: 'truncated' });
});
