import { expect, it } from 'vitest';

import { photoStates } from '@/db/schema/photo-states';
import { listEntryPage } from '@/services/entry/entry-list';
import { DEFAULT_TEMPLATES } from '@/services/watch/default-templates';
import { createMessageHandler } from '@/services/watch/message-handler';

import { openTestJournal } from '../../test/support/journal';
import { openNodeConnection } from '../../test/support/node-sqlite';
import { createNodePhotoFiles } from '../../test/support/photo-adapters';
import { createTestImage, createTestPhotoLibrary } from '../../test/support/photos';
import { createCameraRoll } from '../../test/support/watch';
import { createSeededRandom } from '../generated-text';
import { createFakeWatch, createMemoryStorage } from './fake-watch';

const STEP_COUNT = 300;

/** A phone process on `connection`. After `crashAfter(n)`, it dies at its n-th database call. */
async function startPhone(connection, files, cameraRoll) {
	let remainingCallCount = Infinity;
	const faultyConnection = new Proxy(connection, {
		get:
			(target, name) =>
			async (...parameters) => {
				if (remainingCallCount-- <= 0) throw new Error('The phone process has exited');
				return target[name](...parameters);
			},
	});
	const journal = await openTestJournal({ connection: faultyConnection });
	const photoLibrary = createTestPhotoLibrary(journal, undefined, files);
	return {
		journal,
		handleMessage: createMessageHandler(journal, { photoLibrary, cameraRoll }),
		crashAfter: (callCount) => (remainingCallCount = callCount),
		hasCrashed: () => remainingCallCount < 0,
	};
}

it.each([1, 2, 3, 4])(
	'makes one entry of each action despite loss, repeats, reordering and restarts (seed %i)',
	async (seed) => {
		const random = createSeededRandom(seed);
		const pickIndex = (length) => Math.floor(random() * length);
		const takeRandomItems = (items, count = 1) => items.splice(pickIndex(items.length), count);
		const [requests, replies, expectedEntries] = [[], [], []];
		const [connection, files] = [openNodeConnection(), createNodePhotoFiles()];
		const cameraRoll = createCameraRoll([{ takenAt: 0, bytes: await createTestImage() }]);
		const watchOptions = {
			storage: createMemoryStorage(),
			generateId: () =>
				`a1b2c3d4-0000-4000-8000-${String(expectedEntries.length).padStart(12, '0')}`,
			sendMessage: (json) => requests.push(json),
			readSensors: () => ({
				createdAt: Date.UTC(2026, 5, 1, expectedEntries.length),
				timeZone: 'Asia/Tokyo',
				coordinates: { lat: 35, lng: 135 },
			}),
		};
		let watch = createFakeWatch(watchOptions);
		let phone = await startPhone(connection, files, cameraRoll);
		let crashCount = 0;

		function addRandomAction() {
			const text = `Note ${expectedEntries.length}`;
			const [addAction, preview] = [
				[watch.addCheckIn, 'Checked in.'],
				[() => watch.addDictation(text), text],
				[() => watch.addQuickEntry(DEFAULT_TEMPLATES[0]), DEFAULT_TEMPLATES[0].text],
				[watch.addLastPhoto, ''],
			][pickIndex(4)];
			const { createdAt } = watchOptions.readSensors();
			addAction();
			expectedEntries.unshift({ createdAt, preview, photoCount: preview ? 0 : 1 });
		}
		async function deliverRequests(messages) {
			const newReplies = await Promise.all(messages.map(phone.handleMessage));
			if (!phone.hasCrashed()) return replies.push(...newReplies);
			crashCount++;
			phone = await startPhone(connection, files, cameraRoll);
		}
		const steps = [
			addRandomAction,
			() => deliverRequests(takeRandomItems(requests)),
			() => deliverRequests(requests.splice(-1).flatMap((json) => [json, json])),
			() => takeRandomItems(replies, 3).forEach(watch.receiveReply),
			() => takeRandomItems(requests, 10),
			() => takeRandomItems(replies),
			() => [requests, replies].forEach((queue) => queue.push(...queue.slice(0, 1))),
			() => watch.sendOutbox(),
			() => (watch = createFakeWatch(watchOptions)),
			() => phone.crashAfter(pickIndex(16)),
		];
		for (let index = 0; index < STEP_COUNT; index++) await steps[pickIndex(steps.length)]();

		// Everything in transit is lost, so only the outbox can supply what is missing.
		phone = await startPhone(connection, files, cameraRoll);
		requests.length = 0;
		watch.sendOutbox();
		await deliverRequests(requests);
		replies.forEach(watch.receiveReply);

		expect(crashCount).toBeGreaterThan(3);
		expect(expectedEntries.length).toBeGreaterThan(15);
		expect(watch.store.getState().outbox).toEqual([]);
		expect(await phone.journal.database.orm.select().from(photoStates)).toHaveLength(
			expectedEntries.filter(({ photoCount }) => photoCount > 0).length,
		);
		expect(await listEntryPage(phone.journal, {}, { limit: STEP_COUNT })).toMatchObject(
			expectedEntries,
		);
	},
);
