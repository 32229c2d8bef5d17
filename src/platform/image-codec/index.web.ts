import { wrap } from 'comlink';

import { UserError } from '@/errors/user-error';

import type { ImageCodec } from './types';

/** WebAssembly memory never shrinks, so an idle worker is terminated. */
const IDLE_TIMEOUT_MS = 30_000;

function startWorker() {
	const worker = new Worker('/image-codec/worker.js', { type: 'module' });
	const failure = new Promise<never>((_resolve, reject) =>
		worker.addEventListener('error', () => {
			stopWorker();
			reject(new UserError('The photo tools did not load. Check your connection.'));
		}),
	);
	return { worker, failure, codec: wrap<ImageCodec>(worker) };
}

let instance: ReturnType<typeof startWorker> | null = null;
let activeCount = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function stopWorker(): void {
	instance?.worker.terminate();
	instance = null;
}

// expo-image-manipulator's web build resamples in JavaScript on the main thread and reads no HEIC.
export const imageCodec: ImageCodec = {
	async renderJpeg(uri, options) {
		clearTimeout(idleTimer);
		const { codec, failure } = (instance ??= startWorker());
		activeCount += 1;
		try {
			return await Promise.race([codec.renderJpeg(uri, options), failure]);
		} finally {
			activeCount -= 1;
			if (activeCount === 0) idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS);
		}
	},
};
