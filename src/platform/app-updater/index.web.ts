import { Workbox } from 'workbox-window';

import type { AppUpdater } from './types';

function createAppUpdater(): AppUpdater {
	const workbox = new Workbox('/service-worker.js');
	let registration: Promise<ServiceWorkerRegistration | undefined> | undefined;
	return {
		async install(onUpdateReady) {
			workbox.addEventListener('waiting', onUpdateReady);
			await (registration ??= workbox.register());
		},
		checkForUpdate: () => workbox.update(),
		async applyUpdate() {
			// Another tab may have activated the update already.
			if (!(await registration)?.waiting) return location.reload();
			workbox.addEventListener('controlling', () => location.reload());
			workbox.messageSkipWaiting();
		},
	};
}

export const appUpdater: AppUpdater | null =
	'serviceWorker' in navigator ? createAppUpdater() : null;
