import { expect, it, onTestFinished, vi } from 'vitest';

import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';

import { startFakeApiServer } from '../../../test/fake-api/http-server';
import { openDevice } from '../../../test/formats/fixture-device';
import { addTestEntry } from '../../../test/support/journal';
import { createTestImage } from '../../../test/support/photos';
import { storePhoto } from './store-photo';
import { uploadDuePhotos } from './uploader';

it('sends a photo again that expired on the server before its entry arrived', async () => {
	vi.useFakeTimers({ toFake: ['Date'] });
	onTestFinished(() => void vi.useRealTimers());
	const server = await startFakeApiServer();
	onTestFinished(() => server.close());
	const { token, user } = await server.createAccount();
	const { photos } = server.api.getAccount(user.id);
	const { library, runSync } = await openDevice({
		serverUrl: server.url,
		token,
		userId: user.id,
	});
	const uploadPhotos = () => uploadDuePhotos(library, { isOnline: async () => true });
	await runSync();
	const photo = await storePhoto(library, await createTestImage());
	await addTestEntry(library.journal, 'The harbour', { photos: [photo] });
	await uploadPhotos();

	vi.setSystemTime(Date.now() + PHOTO_GRACE_PERIOD_MS);
	server.api.purge();
	expect(photos.size).toBe(0);
	await runSync();
	await uploadPhotos();
	expect(photos.size).toBe(2);
});
