import { noop } from 'es-toolkit/function/noop';

import { useUpdateStore } from '@/stores/update-store';

import type { Runtime, StopTask } from './types';

/** Lets the first screen load before the rest of the app is downloaded. */
const INSTALL_DELAY_MS = 1000;

function markUpdateReady(): void {
	useUpdateStore.setState({ isUpdateReady: true });
}

/** A failure means that the server is unreachable; the next launch or return tries again. */
export function startAppUpdates({ adapters: { appUpdater, lifecycle } }: Runtime): StopTask {
	if (!appUpdater) return noop;
	const timer = setTimeout(
		() => appUpdater.install(markUpdateReady).catch(noop),
		INSTALL_DELAY_MS,
	);
	const unsubscribe = lifecycle.onForegroundChange((isForeground) => {
		if (isForeground) appUpdater.checkForUpdate().catch(noop);
	});
	return () => {
		clearTimeout(timer);
		unsubscribe();
	};
}
