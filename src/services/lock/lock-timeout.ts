import type { Visibility } from '@/platform/app-visibility/types';

import type { JournalEnvironment } from '../journal';
import type { JournalLock } from './journal-lock';

/** The writer may leave from inside a picker, so a dialog only delays the lock. */
const MIN_DIALOG_TIMEOUT_SEC = 120;

/** Returns the function that is told of each visibility change, and locks after the timeout. */
export function createVisibilityHandler(
	{ getTime }: JournalEnvironment,
	lock: JournalLock,
): (visibility: Visibility) => void {
	let handleReturn: (() => void) | null = null;

	function startTimeout(isBehindDialog: boolean): () => void {
		const { isLocked: wasLocked, settings } = lock.getState();
		const timeoutMs =
			Math.max(settings?.timeoutSec ?? 0, isBehindDialog ? MIN_DIALOG_TIMEOUT_SEC : 0) * 1000;
		const wallStart = getTime();
		const monotonicStart = performance.now();
		// A suspended app runs no timers, not even one of 0 ms.
		if (timeoutMs === 0) lock.lockNow();
		const timer = setTimeout(lock.lockNow, timeoutMs);

		return () => {
			clearTimeout(timer);
			// The wall clock can be set, and the monotonic one stops while the device sleeps.
			const wallElapsedMs = getTime() - wallStart;
			const elapsedMs = Math.max(wallElapsedMs, performance.now() - monotonicStart);
			if (wallElapsedMs < 0 || elapsedMs >= timeoutMs) lock.lockNow();
			// A dialog over the lock screen is the biometric prompt itself.
			if (!(wasLocked && isBehindDialog)) void lock.requestBiometricUnlock();
		};
	}

	return (visibility) => {
		if (visibility === 'visible') {
			handleReturn?.();
			handleReturn = null;
		} else {
			handleReturn ??= startTimeout(visibility === 'behindDialog');
		}
	};
}
