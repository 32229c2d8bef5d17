import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CameraRoll } from '@/platform/camera-roll/types';
import { getDeviceTimeZone } from '@common/time-zone';

import { PLACES } from '../places';
import { createFakeLink } from './fake-link';
import { createFakeWatch, createMemoryStorage, type FakeWatch } from './fake-watch';
import lastPhoto from './last-photo.jpg';

const RESEND_INTERVAL_MS = 15_000;

const storage = process.env.EXPO_OS === 'web' ? localStorage : createMemoryStorage();
const link = createFakeLink(() => fakeWatch);

/** The panel's switches. They survive a reload, as the outbox does. */
export const usePanelStore = create(
	persist(
		() => ({
			isOpen: false,
			isPhoneUnreachable: false,
			isCameraRollEmpty: false,
			isPhotoAccessDenied: false,
		}),
		{ name: 'fake-watch-panel', storage: createJSONStorage(() => storage) },
	),
);

export const fakeWatchTransport = link.transport;

export const fakeWatch: FakeWatch = createFakeWatch({
	storage,
	generateId: randomUUID,
	sendMessage: link.sendToPhone,
	readSensors: () => ({
		createdAt: Date.now(),
		timeZone: getDeviceTimeZone(),
		coordinates: { lat: PLACES.Tenby.lat, lng: PLACES.Tenby.lng },
		activity: 'walking',
	}),
});

export const fakeCameraRoll: CameraRoll = {
	getAccess: async () => (usePanelStore.getState().isPhotoAccessDenied ? 'denied' : 'granted'),
	requestAccess: async () => void usePanelStore.setState({ isPhotoAccessDenied: false }),
	async findNewestPhoto() {
		if (usePanelStore.getState().isCameraRollEmpty) return null;
		const response = await fetch(Asset.fromModule(lastPhoto).uri);
		const bytes = new Uint8Array(await response.arrayBuffer());
		return { name: 'last-photo.jpg', byteCount: bytes.length, readBytes: async () => bytes };
	},
};

link.setReachability(!usePanelStore.getState().isPhoneUnreachable);
usePanelStore.subscribe(({ isPhoneUnreachable }, previous) => {
	if (isPhoneUnreachable !== previous.isPhoneUnreachable)
		link.setReachability(!isPhoneUnreachable);
});
setInterval(fakeWatch.sendOutbox, RESEND_INTERVAL_MS);
