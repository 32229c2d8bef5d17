import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { RequestError } from '@/errors/request-error';

import {
	createApiClient as createHttpClient,
	createRecordWrite,
} from '../../../test/support/api-client';
import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { findRedCorner } from '../../../test/support/photo-pixels';
import { createTestImage, createTestPhotoLibrary } from '../../../test/support/photos';
import { startTestServer } from '../../../test/support/server';
import { createApiClient } from '../api/api-client';
import { setDeviceValue } from '../device-values';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash, restoreFromTrash } from '../entry/entry-updates';
import { eraseJournal } from '../erase-journal';
import { loadRecord, writeRecords } from '../record/record-store';
import { SERVER_RESET_COUNT } from '../sync/sync-values';
import { downloadDuePhotos } from './downloader';
import { loadPhotoState } from './local-files';
import { countPhotos } from './photo-counts';
import { createPhotoRemote } from './photo-remote';
import { DOWNLOADS_ALL_PHOTOS, setOriginalUploads } from './photo-settings';
import { startPhotoWorkers } from './photo-workers';
import { readBestPhoto, renderOutgoingJpeg } from './read-photo';
import { storePhoto } from './store-photo';
import { recheckPhotosAfterReset, retryUploads, summarizeFailedUploads } from './upload-queue';
import { uploadDuePhotos } from './uploader';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function createDevice(existingToken?) {
	const token = existingToken ?? (await server.createAccount()).token;
	const controls = { time: Date.now(), isOnline: true, isSyncOn: true, cipher: null };
	const beforeUpload = vi.fn();
	const journal = await openTestJournal({ getTime: () => controls.time });
	const api = createApiClient(() => ({ serverUrl: server.url, token }));
	const createRemote = () =>
		createPhotoRemote({ api, cipher: controls.cipher, files: library.files });
	const library = createTestPhotoLibrary(journal, async () => {
		const remote = createRemote();
		const uploadFile = async (...args) => (await beforeUpload(), remote.uploadFile(...args));
		return controls.isSyncOn ? { ...remote, uploadFile } : null;
	});
	const network = {
		isOnline: async () => controls.isOnline,
		onOnlineChange: vi.fn(() => vi.fn()),
	};
	return {
		token,
		controls,
		beforeUpload,
		journal,
		library,
		network,
		upload: () => uploadDuePhotos(library, network),
		download: () => downloadDuePhotos(library, network),
		listRemoteFiles: async ({ id }) =>
			(await createRemote().listFiles([id])).map(({ variant, keyId }) =>
				keyId ? `${variant} ${keyId}` : variant,
			),
		async addPhoto() {
			const bytes = await createTestImage({ orientation: 6 });
			const photo = await storePhoto(library, bytes);
			return {
				...photo,
				bytes,
				entryId: await addTestEntry(journal, 'Text', { photos: [photo] }),
			};
		},
		async recheckPhotos(resetCount = 1) {
			await setDeviceValue(journal, SERVER_RESET_COUNT, resetCount);
			await recheckPhotosAfterReset(library);
		},
	};
}

async function createSecondDevice({ token }, photo) {
	const device = await createDevice(token);
	await addTestEntry(device.journal, 'Text', { photos: [photo] });
	return device;
}

const removeFromServer = ({ id }) => server.pool.query('DELETE FROM photos WHERE id = $1', [id]);

it('sends nothing with sync off, then the copies, and the original only by the setting', async () => {
	const device = await createDevice();
	const photo = await device.addPhoto();
	device.controls.isSyncOn = false;
	expect(await device.upload()).toBeNull();
	expect(await device.listRemoteFiles(photo)).toEqual([]);
	expect(await countPhotos(device.journal)).toMatchObject({
		unsentPhotoCount: 1,
		unsentOriginalCount: 0,
	});

	device.controls.isSyncOn = true;
	await device.upload();
	expect(await device.listRemoteFiles(photo)).toEqual(['display', 'thumbnail']);
	expect(await loadPhotoState(device.journal, photo.id)).toMatchObject({
		uploadState: 'uploaded',
		remoteKey: photo.id,
	});
	expect(await countPhotos(device.journal)).toMatchObject({
		unsentPhotoCount: 0,
		unsentOriginalCount: 1,
	});

	await setOriginalUploads(device.library, true);
	await device.upload();
	expect(device.beforeUpload).toHaveBeenCalledTimes(3);
	expect(await countPhotos(device.journal)).toMatchObject({ unsentOriginalCount: 0 });
	const secondDevice = await createSecondDevice(device, photo);
	expect((await readBestPhoto(secondDevice.library, photo.id)).bytes).toEqual(photo.bytes);
});

it('retries at 5 s, 30 s and 5 min, and then only on request', async () => {
	const device = await createDevice();
	const photo = await device.addPhoto();
	device.beforeUpload.mockRejectedValue(new RequestError('storage_full'));
	await device.upload();
	for (const expectedDelay of [5000, 30_000, 300_000]) {
		// A new library shares only the database, as after a restart.
		const restarted = createTestPhotoLibrary(device.journal, device.library.getRemote);
		expect(await uploadDuePhotos(restarted, device.network)).toBe(expectedDelay);
		device.controls.time += expectedDelay;
		await device.upload();
	}
	expect(await device.upload()).toBeNull();
	expect(device.beforeUpload).toHaveBeenCalledTimes(4);
	expect(await summarizeFailedUploads(device.journal)).toEqual({
		failedCount: 1,
		errorMessage: 'The server’s storage is full.',
	});

	device.beforeUpload.mockReset();
	await retryUploads(device.library);
	await device.upload();
	expect(await device.listRemoteFiles(photo)).toHaveLength(2);
});

it('uses up no retry when the connection drops', async () => {
	const device = await createDevice();
	const photo = await device.addPhoto();
	device.beforeUpload.mockImplementation(() => {
		device.controls.isOnline = false;
		throw new RequestError('unreachable');
	});
	expect([await device.upload(), await device.upload()]).toEqual([null, null]);
	expect(device.beforeUpload).toHaveBeenCalledTimes(1);
	expect(await loadPhotoState(device.journal, photo.id)).toMatchObject({
		uploadState: 'pending',
		uploadFailureCount: 0,
	});
});

it('downloads a thumbnail once it exists, and the full photo by the setting', async () => {
	const device = await createDevice();
	const photo = await device.addPhoto();
	const { journal, library, controls, download } = await createSecondDevice(device, photo);
	expect([await download(), await download()]).toEqual([0, 2000]);
	expect(await readBestPhoto(library, photo.id)).toBeNull();
	await device.upload();
	controls.time += 2000;
	expect([await download(), await download()]).toEqual([0, null]);
	expect(await library.files.listFiles()).toEqual([`${photo.id}-thumbnail.jpg`]);

	await setDeviceValue(journal, DOWNLOADS_ALL_PHOTOS, true);
	await download();
	controls.isSyncOn = false;
	expect(await findRedCorner((await readBestPhoto(library, photo.id)).bytes)).toBe('top right');
});

it('sends lost files again after a server reset, also one during an upload', async () => {
	const device = await createDevice();
	const photo = await device.addPhoto();
	device.beforeUpload.mockImplementationOnce(() => device.recheckPhotos());
	await device.upload();
	await removeFromServer(photo);
	await device.upload();
	expect(await device.listRemoteFiles(photo)).toHaveLength(2);
	await device.recheckPhotos();
	expect(await device.upload()).toBeNull();
});

it('sends the photos of a revived entry again', async () => {
	const { journal, ...device } = await createDevice();
	const photo = await device.addPhoto();
	await device.upload();
	await removeFromServer(photo);
	await updateEntries(journal, [photo.entryId], moveToTrash, restoreFromTrash);
	const previous = await loadRecord(journal, photo.entryId);
	const change = { ...previous, previous, syncStatus: { baseUpdatedAt: 7, isPending: false } };
	await journal.database.write((transaction) =>
		writeRecords(journal, transaction, [change], 'sync'),
	);
	await device.upload();
	expect(await device.listRemoteFiles(photo)).toHaveLength(2);
});

it('replaces every plaintext file when encryption is turned on, from any device', async () => {
	const device = await createDevice();
	await setOriginalUploads(device.library, true);
	const photo = await device.addPhoto();
	await device.upload();
	const httpClient = createHttpClient(server.url, device.token);
	await httpClient.pushRecords([createRecordWrite({ photoIds: [photo.id] })]);
	await httpClient.sendRequest('POST', '/account/key', { keyId: 'key', wrappedKey: 'wrapped' });
	const maskBytes = async (bytes, address) => bytes.map((byte) => byte ^ address.length);
	const cipher = { keyId: 'key', encryptBytes: maskBytes, decryptBytes: maskBytes };
	const secondDevice = await createSecondDevice(device, photo);
	secondDevice.controls.cipher = cipher;
	await secondDevice.recheckPhotos();
	await secondDevice.upload();
	expect(await device.listRemoteFiles(photo)).toEqual([
		'display key',
		'original key',
		'thumbnail key',
	]);

	const { library, controls } = await createSecondDevice(device, photo);
	expect(await readBestPhoto(library, photo.id)).toBeNull();
	controls.cipher = cipher;
	expect((await readBestPhoto(library, photo.id)).bytes).toEqual(photo.bytes);
	expect(await renderOutgoingJpeg(library, photo.id, 60)).toMatchObject({
		width: 40,
		height: 60,
	});
});

it('uploads on reconnecting, and removes the files on erase', async () => {
	const { journal, library, network, controls, ...device } = await createDevice();
	const controller = new AbortController();
	onTestFinished(() => controller.abort());
	controls.isOnline = false;
	startPhotoWorkers(library, network, controller.signal);
	const photo = await device.addPhoto();
	expect(await device.listRemoteFiles(photo)).toEqual([]);
	controls.isOnline = true;
	network.onOnlineChange.mock.calls[0][0](true);
	await expect.poll(() => device.listRemoteFiles(photo), { timeout: 20_000 }).toHaveLength(2);
	await eraseJournal(journal);
	await expect.poll(library.files.listFiles, { timeout: 20_000 }).toEqual([]);
});
