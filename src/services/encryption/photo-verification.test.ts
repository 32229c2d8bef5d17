import { readFile, writeFile } from 'node:fs/promises';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { aesGcm } from '@/platform/aes-gcm/index.web';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { createMemorySecretStore } from '../../../test/support/memory-secret-store';
import { createTestImage, createTestPhotoLibrary } from '../../../test/support/photos';
import { startTestServer } from '../../../test/support/server';
import { createApiClient } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import { createPhotoRemote } from '../photo/photo-remote';
import { readVariant } from '../photo/read-photo';
import { storePhoto } from '../photo/store-photo';
import { recheckPhotosAfterReset } from '../photo/upload-queue';
import { uploadDuePhotos } from '../photo/uploader';
import { createSyncSession } from '../sync/sync-session';
import { synchronizeRecords } from '../sync/synchronize';
import { proposeNewKey, turnOnEncryption, unlockEncryption } from './key-setup';
import { REFUSED_PHOTO, verifyPhoto } from './photo-verification';
import { loadEncryption } from './stored-key';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function openDevice({ token, user }) {
	const journal = await openTestJournal();
	const api = createApiClient(() => ({ serverUrl: server.url, token }));
	const keyContext = { journal, aesGcm, secretStore: createMemorySecretStore(), userId: user.id };
	const verifyDownload = (address, integrity) => verifyPhoto(journal, address, integrity);
	const library = createTestPhotoLibrary(journal, async () =>
		createPhotoRemote({
			api,
			files: library.files,
			verifyDownload,
			...(await loadEncryption(keyContext)),
		}),
	);
	async function runSync() {
		await recheckPhotosAfterReset(library);
		await synchronizeRecords(
			createSyncSession({ journal, api, ...(await loadEncryption(keyContext)) }),
		);
		await recheckPhotosAfterReset(library);
		await uploadDuePhotos(library, { isOnline: async () => true });
	}
	return { journal, api, keyContext, library, runSync };
}

it('encrypts the photos of a journal from a new device, then refuses forged ones', async () => {
	const account = await server.createAccount();
	const [author, encrypter, reader] = await Promise.all(
		[account, account, account].map(openDevice),
	);
	const photo = await storePhoto(author.library, await createTestImage());
	await addTestEntry(author.journal, 'Text', { photos: [photo] });
	await author.runSync();

	const proposal = await proposeNewKey(encrypter.keyContext);
	await turnOnEncryption(encrypter.keyContext, encrypter.api, proposal, proposal.recoveryCode);
	await encrypter.runSync();
	const { rows } = await server.pool.query('SELECT key_id FROM photos');
	expect(rows).toEqual([{ key_id: proposal.keyId }, { key_id: proposal.keyId }]);

	await unlockEncryption(reader.keyContext, reader.api, proposal.recoveryCode);
	await reader.runSync();
	const readPhoto = ({ library }, variant) =>
		readVariant(library, { photoId: photo.id, variant });
	expect(await readPhoto(reader, 'thumbnail')).toEqual(await readPhoto(author, 'thumbnail'));

	for (const filePath of await server.listPhotoFiles())
		await writeFile(filePath, (await readFile(filePath)).reverse());
	await expect(readPhoto(reader, 'display')).rejects.toThrow('altered');
	await server.pool.query('UPDATE photos SET key_id = NULL');
	await expect(readPhoto(reader, 'display')).rejects.toThrow('isn’t encrypted');
	expect(await getDeviceValue(reader.journal, REFUSED_PHOTO)).toMatchObject({
		reason: 'plaintext',
	});
});
