import { z } from 'zod';

import { defineDeviceValue, getDeviceValue, setDeviceValue } from '../device-values';
import type { Journal } from '../journal';

const MAX_FAILED_COUNT = 5;
const LOCKOUT_MS = 30_000;

const ATTEMPTS = defineDeviceValue(
	'lock-attempts',
	z.object({ failedCount: z.int(), lockedUntil: z.number() }),
	{ failedCount: 0, lockedUntil: 0 },
);

/**
 * Counts wrong codes across restarts. A running lockout follows the monotonic clock, and a stored
 * one is capped at `LOCKOUT_MS`, so a wrong device clock cannot prolong it.
 */
export async function loadAttemptLimiter(journal: Journal) {
	const stored = await getDeviceValue(journal, ATTEMPTS);
	let { failedCount } = stored;
	let lockoutEnd =
		performance.now() + Math.min(stored.lockedUntil - journal.getTime(), LOCKOUT_MS);

	async function setAttempts(nextFailedCount: number, lockoutMs: number): Promise<void> {
		failedCount = nextFailedCount;
		lockoutEnd = performance.now() + lockoutMs;
		const lockedUntil = lockoutMs && journal.getTime() + lockoutMs;
		// With storage full the limit holds in memory, and the right code still opens the journal.
		await Promise.allSettled([setDeviceValue(journal, ATTEMPTS, { failedCount, lockedUntil })]);
	}

	return {
		getLockoutMs: () => Math.max(0, lockoutEnd - performance.now()),
		recordFailure: () =>
			failedCount + 1 < MAX_FAILED_COUNT
				? setAttempts(failedCount + 1, 0)
				: setAttempts(0, LOCKOUT_MS),
		resetAttempts: () => setAttempts(0, 0),
	};
}
