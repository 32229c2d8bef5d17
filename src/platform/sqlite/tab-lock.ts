const LOCK_NAME = 'yestern-database';
const REQUEST_INTERVAL_MS = 500;

/**
 * Resolves, with its release function, once this tab holds the database lock. The current holder
 * is asked to release it; `onTakeover` reports the same request from a later tab.
 */
export function acquireTabLock(onTakeover: () => void): Promise<() => void> {
	const channel = new BroadcastChannel(LOCK_NAME);
	const requestTakeover = () => channel.postMessage('takeover');
	requestTakeover();
	// Repeated, because a tab that is itself waiting for the lock ignores the request.
	const timer = setInterval(requestTakeover, REQUEST_INTERVAL_MS);

	return new Promise((resolve, reject) => {
		const holdLock = () =>
			new Promise<void>((releaseLock) => {
				clearInterval(timer);
				channel.addEventListener('message', onTakeover);
				resolve(() => {
					channel.close();
					releaseLock();
				});
			});
		navigator.locks.request(LOCK_NAME, holdLock).catch(reject);
	});
}
