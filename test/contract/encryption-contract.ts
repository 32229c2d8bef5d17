import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { TRASH_RETENTION_MS } from '../../common/api/limits';
import { PHOTO_KEY_ID_HEADER } from '../../common/api/photos';
import { createRecordWrite } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { hasPhoto, uploadNewPhoto } from './photo-contract';
import { signIn } from './target';
import type { ContractTarget } from './target';

export const KEY = { keyId: 'first-key', wrappedKey: 'wrapped' };

export function defineEncryptionContract(target: ContractTarget): void {
	it('keeps one key when two devices register at once', async () => {
		const device = await signIn(target);
		expect((await device.sendRequest('GET', '/account/key')).body).toEqual({ key: null });
		const responses = await Promise.all(
			[KEY, { ...KEY, keyId: 'second-key' }].map((key) =>
				device.sendRequest('POST', '/account/key', key),
			),
		);
		const [accepted, refused] = responses.sort((left, right) => left.status - right.status);
		expect(refused.body.error.code).toBe('key_exists');
		expect((await device.sendRequest('GET', '/account/key')).body).toEqual(accepted.body);
		expect((await device.pullRecords()).body.keyId).toBe(accepted.body.key.keyId);
	});

	it('replaces the wrapping only through PUT with the registered keyId', async () => {
		const device = await signIn(target);
		const sendKey = async (method: string, key?: object) =>
			(await device.sendRequest(method, '/account/key', key)).body;
		const rewrappedKey = { ...KEY, wrappedKey: 'rewrapped' };
		await sendKey('POST', KEY);
		expect(await sendKey('POST', rewrappedKey)).toEqual({ key: KEY });
		expect((await sendKey('PUT', { ...KEY, keyId: 'other' })).error.code).toBe('unknown_key');
		await sendKey('PUT', rewrappedKey);
		expect(await sendKey('GET')).toEqual({ key: rewrappedKey });
	});

	it("accepts records and photos only under the account's key", async () => {
		const device = await signIn(target);
		async function getErrorCodes(key: { keyId?: string }) {
			const push = await device.pushRecords([createRecordWrite(key)]);
			const upload = await device.uploadPhoto(createJpegBytes(), {
				photoId: randomUUID(),
				...key,
			});
			return [push.body.results[0].error?.code, upload.body.error?.code];
		}
		expect(await getErrorCodes({ keyId: KEY.keyId })).toEqual(['unknown_key', 'unknown_key']);
		await device.sendRequest('POST', '/account/key', KEY);
		expect(await getErrorCodes({})).toEqual(['encryption_required', 'encryption_required']);
		expect(await getErrorCodes({ keyId: 'other' })).toEqual(['unknown_key', 'unknown_key']);
		expect(await getErrorCodes({ keyId: KEY.keyId })).toEqual([undefined, undefined]);
	});

	it('keeps a referenced plaintext photo until ciphertext replaces it, and no other', async () => {
		const device = await signIn(target);
		const [photoId, unusedId] = [await uploadNewPhoto(device), await uploadNewPhoto(device)];
		await device.pushRecords([createRecordWrite({ photoIds: [photoId] })]);
		await device.sendRequest('POST', '/account/key', KEY);
		expect([await hasPhoto(device, photoId), await hasPhoto(device, unusedId)]).toEqual([
			true,
			false,
		]);

		await device.uploadPhoto(Buffer.from('ciphertext'), { photoId, keyId: KEY.keyId });
		const download = await device.sendRequest('GET', `/photos/${photoId}/display`);
		expect(download.bytes.toString()).toBe('ciphertext');
		expect(download.headers.get(PHOTO_KEY_ID_HEADER)).toBe(KEY.keyId);
	});

	it('labels a tombstone from before the switch as plaintext after the purge', async () => {
		const device = await signIn(target);
		await device.pushRecords([createRecordWrite({ tombstone: 'counters' })]);
		await device.sendRequest('POST', '/account/key', KEY);
		await target.advanceClock(TRASH_RETENTION_MS + 1000);
		await target.runMaintenance();
		expect((await device.pullRecords()).body.rows).toMatchObject([
			{ payload: 'counters', keyId: null },
		]);
	});
}
