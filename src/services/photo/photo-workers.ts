import type { Network } from '@/platform/network/types';

import { subscribeToEvent } from '../journal';
import { SERVER_RESET_COUNT } from '../sync/sync-values';
import { removeUnusedPhotos } from './cleanup';
import { downloadDuePhotos } from './downloader';
import type { PhotoLibrary } from './photo-library';
import { DOWNLOADS_ALL_PHOTOS } from './photo-settings';
import { recheckPhotosAfterReset } from './upload-queue';
import { uploadDuePhotos } from './uploader';

const STORAGE_ERROR_DELAY_MS = 30_000;

/**
 * Returns a function that runs `runBatch` soon, and never twice at once. `runBatch` resolves to the
 * milliseconds until its next run, or to null for none.
 */
function createWorker(runBatch: () => Promise<number | null>, signal: AbortSignal): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let isRunning = false;
	let isRequested = false;

	async function runWorker(): Promise<void> {
		isRequested = true;
		if (isRunning) return;
		isRunning = true;
		while (isRequested && !signal.aborted) {
			clearTimeout(timer);
			isRequested = false;
			const delay = await runBatch().catch(() => STORAGE_ERROR_DELAY_MS);
			if (delay === 0) isRequested = true;
			else if (delay !== null && !signal.aborted) timer = setTimeout(runWorker, delay);
		}
		isRunning = false;
	}

	signal.addEventListener('abort', () => clearTimeout(timer));
	return () => void runWorker();
}

/**
 * Uploads, downloads and removes photos until `signal` aborts. Call the returned function when
 * `library.getRemote` may give another answer.
 */
export function startPhotoWorkers(
	library: PhotoLibrary,
	network: Network,
	signal: AbortSignal,
): () => void {
	const { journal, events } = library;
	const wakeUploader = createWorker(() => uploadDuePhotos(library, network), signal);
	const wakeDownloader = createWorker(() => downloadDuePhotos(library, network), signal);
	const createTask = (task: () => Promise<void>) =>
		createWorker(() => task().then(() => null), signal);
	const wakeRecheck = createTask(() => recheckPhotosAfterReset(library));
	const wakeEraser = createTask(() => library.enqueueFileChange(library.files.removeAllFiles));
	const wakeCleanup = createWorker(
		async () => ((await removeUnusedPhotos(library)) > 0 ? 0 : null),
		signal,
	);
	const wakeTransfers = () => {
		wakeUploader();
		wakeDownloader();
	};

	subscribeToEvent(journal, 'recordsChanged', signal, ({ origin }) => {
		if (origin === 'autosave') return;
		wakeTransfers();
		wakeCleanup();
	});
	subscribeToEvent(journal, 'deviceValueChanged', signal, ({ key }) => {
		if (key === SERVER_RESET_COUNT.key) wakeRecheck();
		if (key === DOWNLOADS_ALL_PHOTOS.key) wakeDownloader();
	});
	subscribeToEvent(journal, 'pullFinished', signal, wakeUploader);
	subscribeToEvent(journal, 'erased', signal, wakeEraser);
	events.on('uploadsChanged', wakeUploader);
	events.on('released', wakeCleanup);
	signal.addEventListener('abort', network.onOnlineChange(wakeTransfers));

	for (const wakeWorker of [wakeCleanup, wakeRecheck, wakeTransfers]) wakeWorker();
	return wakeTransfers;
}
