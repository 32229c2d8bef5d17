import type { CameraRoll, CameraRollAccess } from '@/platform/camera-roll/types';
import { setDeviceValue } from '@/services/device-values';
import { createMessageHandler } from '@/services/watch/message-handler';
import { WATCH_JOURNAL_ID } from '@/services/watch/watch-settings';
import type { ImageBytes } from '@/types/photo';

import snapshots from '../fixtures/watch/snapshots.json';
import { openTestJournal } from './journal';
import { createPickedPhoto, createTestPhotoLibrary } from './photos';

/** `photos` are oldest first. */
export function createCameraRoll(
	photos: readonly { takenAt: number; bytes: ImageBytes }[],
	access: CameraRollAccess = 'granted',
): CameraRoll {
	return {
		getAccess: async () => access,
		requestAccess: async () => undefined,
		async findNewestPhoto(time) {
			const photo = photos.findLast(({ takenAt }) => takenAt <= time);
			return photo ? createPickedPhoto(photo.bytes) : null;
		},
	};
}

/** A phone that holds the journal to which the fixtures are addressed. */
export async function openTestPhone(cameraRoll = createCameraRoll([])) {
	const journal = await openTestJournal();
	await setDeviceValue(journal, WATCH_JOURNAL_ID, snapshots.withText.journalId);
	const sources = { photoLibrary: createTestPhotoLibrary(journal), cameraRoll };
	const handleMessage = createMessageHandler(journal, sources);
	return {
		journal,
		sources,
		sendAction: async (action: unknown) =>
			JSON.parse(await handleMessage(JSON.stringify(action))),
	};
}
