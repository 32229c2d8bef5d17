import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { photoLookupResponseSchema } from '../../common/api/photos';
import type { ApiClient } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { QUOTA_BYTES, signIn } from './target';
import type { ContractTarget } from './target';

export async function uploadNewPhoto(client: ApiClient): Promise<string> {
	return (await client.uploadPhoto(createJpegBytes(), { photoId: randomUUID() })).body.remoteKey;
}

export async function hasPhoto(client: ApiClient, photoId: string): Promise<boolean> {
	return (await client.sendRequest('GET', `/photos/${photoId}/display`)).status === 200;
}

export function definePhotoContract(target: ContractTarget): void {
	it.each(['jpeg', 'png', 'webp'] as const)('stores and returns a %s file', async (format) => {
		const device = await signIn(target);
		const create = { width: 8, height: 8, channels: 3, background: 'gray' } as const;
		const bytes = await sharp({ create }).toFormat(format).toBuffer();
		const photoId = randomUUID();
		expect((await device.uploadPhoto(bytes, { photoId })).body).toEqual({ remoteKey: photoId });
		const download = await device.sendRequest('GET', `/photos/${photoId}/display`);
		expect(download.headers.get('content-type')).toBe(`image/${format}`);
		expect(download.bytes).toEqual(bytes);
	});

	it('stores and charges a repeated upload once, and lists the stored variants', async () => {
		const device = await signIn(target);
		const bytes = createJpegBytes(200_000);
		const address = { photoId: randomUUID(), variant: 'thumbnail' };
		const uploads = await Promise.all(range(3).map(() => device.uploadPhoto(bytes, address)));
		expect(uploads.map(({ status }) => status)).toEqual([200, 200, 200]);
		const photoIds = [address.photoId, randomUUID()];
		const lookup = await device.sendRequest('POST', '/photos/lookup', { photoIds });
		expect(photoLookupResponseSchema.parse(lookup.body).photos).toEqual([
			{ ...address, keyId: null, byteCount: bytes.length },
		]);
		expect((await device.sendRequest('GET', '/account')).body.usedBytes).toBe(bytes.length);
		expect(await hasPhoto(device, address.photoId)).toBe(false);
	});

	it.each([
		['an empty file', 'unsupported_media_type', Buffer.alloc(0)],
		['SVG', 'unsupported_media_type', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
		['a long text', 'unsupported_media_type', Buffer.alloc(1_000_000, 'text')],
		['a file past the quota', 'quota_exceeded', createJpegBytes(QUOTA_BYTES + 1)],
	])('refuses %s with %s', async (_name, code, bytes) => {
		const device = await signIn(target);
		const photoId = randomUUID();
		expect((await device.uploadPhoto(bytes, { photoId })).body.error.code).toBe(code);
		expect(await hasPhoto(device, photoId)).toBe(false);
	});

	it.each([
		['has no parts', '--b--\r\n'],
		['is not multipart', 'text'],
		[
			'ends inside the file',
			'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nGIF89a and no more',
		],
	])('refuses a body that %s', async (_name, body) => {
		const device = await signIn(target);
		const photoId = randomUUID();
		const headers = { 'content-type': 'multipart/form-data; boundary=b' };
		const response = await device.sendRequest(
			'POST',
			`/photos?photoId=${photoId}`,
			body,
			headers,
		);
		expect(response.body.error).toMatchObject({ code: 'invalid_request', field: 'file' });
		expect(await hasPhoto(device, photoId)).toBe(false);
	});
}
