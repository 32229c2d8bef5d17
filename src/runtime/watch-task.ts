import { noop } from 'es-toolkit/function/noop';

import type { Runtime, StopTask } from './types';

/** Runs whether or not the journal is locked. */
export async function startWatchTask({
	journal,
	photoLibrary,
	adapters: { watchTransport, cameraRoll, crashReporter },
}: Runtime): Promise<StopTask> {
	if (!watchTransport) return noop;
	const { startWatchLink } = await import('@/services/watch/watch-link');
	return startWatchLink(journal, {
		transport: watchTransport,
		cameraRoll,
		photoLibrary,
		onError: (error) => crashReporter?.reportError(error),
	});
}
