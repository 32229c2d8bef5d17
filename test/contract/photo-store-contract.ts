import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import type { PhotoStore } from '../../server/photo-store/types';

const CHUNK_BYTES = 65_536;
/** The larger size needs a multipart upload on S3. */
const FILE_SIZES = [1, 11_000_000];

async function* streamBytes(bytes: Buffer, finalError?: Error) {
	for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
		yield bytes.subarray(offset, offset + CHUNK_BYTES);
	}
	if (finalError) throw finalError;
}

export function definePhotoStoreContract(openStore: () => Promise<PhotoStore>): void {
	const generateKey = () => `${randomUUID()}/${randomUUID()}`;

	it.each(FILE_SIZES)(
		'returns a file of %i bytes through another instance',
		async (byteCount) => {
			const [key, bytes] = [generateKey(), randomBytes(byteCount)];
			await (await openStore()).writeFile(key, streamBytes(bytes));
			const stream = await (await openStore()).openFile(key);
			expect(stream && (await buffer(stream)).equals(bytes)).toBe(true);
		},
	);

	it.each(FILE_SIZES)('keeps nothing if the source fails after %i bytes', async (byteCount) => {
		const [store, key, error] = [await openStore(), generateKey(), new Error('Source failed')];
		await expect(
			store.writeFile(key, streamBytes(Buffer.alloc(byteCount), error)),
		).rejects.toBe(error);
		expect(await store.hasFile(key)).toBe(false);
	});

	it('removes one file, also twice, and then reports it as missing', async () => {
		const [store, removedKey, keptKey] = [await openStore(), generateKey(), generateKey()];
		for (const key of [removedKey, keptKey])
			await store.writeFile(key, streamBytes(randomBytes(9)));
		await store.removeFile(removedKey);
		await store.removeFile(removedKey);
		expect([await store.hasFile(removedKey), await store.hasFile(keptKey)]).toEqual([
			false,
			true,
		]);
		expect(await store.openFile(removedKey)).toBeUndefined();
	});
}
