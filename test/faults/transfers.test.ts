// The app's own sync and photo transfers against the built server, through a faulty proxy.
import { setTimeout as delay } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import { RequestError } from '@/errors/request-error';
import { createApiClient } from '@/services/api/api-client';
import { addEntries } from '@/services/entry/entry-store';
import { countPhotos } from '@/services/photo/photo-counts';
import { createPhotoRemote } from '@/services/photo/photo-remote';
import { setOriginalUploads } from '@/services/photo/photo-settings';
import { readVariant } from '@/services/photo/read-photo';
import { storePhoto } from '@/services/photo/store-photo';
import { retryUploads } from '@/services/photo/upload-queue';
import { uploadDuePhotos } from '@/services/photo/uploader';
import { createSyncSession } from '@/services/sync/sync-session';
import { synchronizeRecords } from '@/services/sync/synchronize';
import { photoVariantSchema } from '@common/api/photos';

import { generateJournalEntries } from '../../dev/generated-journal';
import { setUpBuiltServer } from '../server/built-server-fixture';
import { createRandom } from '../simulation/random';
import { listAllEntries } from '../support/import';
import { openTestJournal } from '../support/journal';
import { createNodePhotoFiles } from '../support/photo-adapters';
import { createTestImage, createTestPhotoLibrary } from '../support/photos';
import { startFaultyProxy } from './faulty-proxy';

const ENTRY_COUNT = 300;
const PHOTO_COUNT = 3;
const SEEDS = [1, 2, 3];

const fixture = setUpBuiltServer();
let serverRestart = Promise.resolve();

/** Repeats `task` after each failed request. */
async function retryRequests(task) {
	for (;;) {
		try {
			return await task();
		} catch (error) {
			if (!(error instanceof RequestError)) throw error;
			await serverRestart;
		}
	}
}

async function openDevice(serverUrl, token) {
	const journal = await openTestJournal();
	const connection = { api: createApiClient(() => ({ serverUrl, token })), cipher: null };
	const files = createNodePhotoFiles();
	const remote = createPhotoRemote({ ...connection, files });
	const library = createTestPhotoLibrary(journal, async () => remote, files);
	const options = { ...connection, journal, pullRowCount: 40, pushRecordCount: 40 };
	return {
		library,
		runSync: () => retryRequests(() => synchronizeRecords(createSyncSession(options))),
		async uploadPhotos() {
			while ((await countPhotos(journal)).unsentPhotoCount > 0) {
				await serverRestart;
				await retryUploads(library);
				await uploadDuePhotos(library, { isOnline: async () => true });
			}
		},
	};
}

/** Sends a journal from one device to another, and expects an equal copy with nothing doubled. */
async function transferJournal(seed, getFault) {
	const proxy = await startFaultyProxy(() => fixture.server.url, getFault);
	onTestFinished(proxy.close);
	const { token, user } = await fixture.environment.createAccount();
	const [writer, reader] = [
		await openDevice(proxy.url, token),
		await openDevice(proxy.url, token),
	];
	const photos = [];
	for (let index = 0; index < PHOTO_COUNT; index++)
		photos.push(
			await storePhoto(writer.library, await createTestImage({ width: 600 + index })),
		);
	const newEntries = [...generateJournalEntries(ENTRY_COUNT, seed)].map((entry, index) => ({
		...entry,
		photos: photos.slice(index, index + 1),
	}));
	await addEntries(writer.library.journal, newEntries);
	await setOriginalUploads(writer.library, true);
	const expected = (await listAllEntries(writer.library)).map((entry) => ({
		...entry,
		isPending: false,
	}));

	await writer.runSync();
	await writer.uploadPhotos();
	await reader.runSync();

	for (const { library } of [writer, reader])
		expect(await listAllEntries(library)).toEqual(expected);
	for (const { id: photoId } of photos) {
		for (const variant of photoVariantSchema.options) {
			const readFile = ({ library }) => readVariant(library, { photoId, variant });
			expect(await retryRequests(() => readFile(reader))).toEqual(await readFile(writer));
		}
	}
	await serverRestart;
	const { rows } = await fixture.environment.pool.query(
		`SELECT record_count, (SELECT count(*)::int FROM photos WHERE user_id = $1) AS file_count,
			used_bytes = (SELECT sum(byte_count) FROM records WHERE user_id = $1)
				+ (SELECT sum(byte_count) FROM photos WHERE user_id = $1) AS is_usage_exact
		FROM users WHERE id = $1`,
		[user.id],
	);
	expect(rows).toEqual([
		{ record_count: ENTRY_COUNT, file_count: PHOTO_COUNT * 3, is_usage_exact: true },
	]);
}

it.each(['/sync', '/photos?'].flatMap((path) => SEEDS.map((seed) => [path, seed])))(
	'loses nothing when the server is killed during POST %s (seed %i)',
	async (path, seed) => {
		const random = createRandom(seed);
		const killedProcess = fixture.server.child;
		let remainingCount = random.getInteger(7);
		const killServer = () => {
			serverRestart = delay(random.getInteger(15)).then(() => fixture.restartServer());
		};
		await transferJournal(seed, ({ method, url }) =>
			method === 'POST' && url.startsWith(path) && remainingCount-- === 0
				? { onForwarded: killServer }
				: undefined,
		);
		expect(killedProcess.signalCode).toBe('SIGKILL');
	},
);

it.each([false, true].flatMap((endsCleanly) => SEEDS.map((seed) => [endsCleanly, seed])))(
	'loses nothing when responses are truncated (ends cleanly: %s, seed %i)',
	async (endsCleanly, seed) => {
		const random = createRandom(seed);
		let faultCount = 0;
		await transferJournal(seed, () => {
			if (random.getBoolean(0.6)) return undefined;
			faultCount++;
			return { deliveredFraction: random.getInteger(100) / 100, endsCleanly };
		});
		expect(faultCount).toBeGreaterThan(10);
	},
);
