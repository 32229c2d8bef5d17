import { hasErrorCode } from '@/errors/request-error';

import { REQUEST_TIMEOUT_MS } from '../api/api-client';
import { runLiveSync } from './live-sync';
import { createSyncSession, type SyncProgress, type SyncTarget } from './sync-session';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 25_000;
const REJECTION_RETRY_DELAY_MS = 5 * 60_000;
const MAX_TIMEOUT_MS = 5 * 60_000;

export interface SyncStatus {
	/** Why the last attempt failed, or why the server refused a record. */
	readonly error: unknown;
	readonly rejectedIds: ReadonlySet<string>;
	readonly progress: SyncProgress | null;
}

export interface SyncLoop {
	/** Starts again at once, and resolves when the device is up to date or the attempt has failed. */
	readonly syncNow: () => Promise<void>;
	readonly stop: () => void;
}

/** Keeps `runLiveSync` running, with backoff after a failure. */
export function startSyncLoop(
	target: SyncTarget,
	onStatus: (status: Partial<SyncStatus>) => void,
): SyncLoop {
	const waiters: (() => void)[] = [];
	let controller = new AbortController();
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let failureCount = 0;
	let timeoutMs = REQUEST_TIMEOUT_MS;
	let isStopped = false;

	const resolveWaiters = () => waiters.splice(0).forEach((resolve) => resolve());

	function abortAttempt(): void {
		controller.abort();
		clearTimeout(retryTimer);
		retryTimer = undefined;
	}

	function handleFailure(error: unknown): void {
		abortAttempt();
		// The next attempt begins with the pull that handles both.
		if (failureCount++ === 0 && hasErrorCode(error, 'unknown_cursor', 'cancelled'))
			return startAttempt();
		// On a slow connection a full page may never fit the usual timeout.
		if (hasErrorCode(error, 'timeout')) timeoutMs = Math.min(MAX_TIMEOUT_MS, timeoutMs * 2);
		const delayMs = Math.min(
			MAX_RETRY_DELAY_MS,
			FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
		);
		retryTimer = setTimeout(startAttempt, delayMs * (0.5 + Math.random() / 2));
		onStatus({ error, progress: null });
		resolveWaiters();
	}

	function startAttempt(): void {
		abortAttempt();
		if (isStopped) return resolveWaiters();
		controller = new AbortController();
		const { signal } = controller;
		const session = createSyncSession({
			...target,
			signal,
			timeoutMs,
			onProgress: (progress) => signal.aborted || onStatus({ progress, error: null }),
		});
		runLiveSync(session, () => {
			if (signal.aborted) return;
			failureCount = 0;
			timeoutMs = REQUEST_TIMEOUT_MS;
			const [rejection] = session.rejections.values();
			if (rejection) retryTimer ??= setTimeout(startAttempt, REJECTION_RETRY_DELAY_MS);
			onStatus({
				error: rejection?.error ?? null,
				rejectedIds: new Set(session.rejections.keys()),
				progress: null,
			});
			resolveWaiters();
		}).catch((error: unknown) => signal.aborted || handleFailure(error));
	}

	startAttempt();
	return {
		syncNow: () =>
			new Promise((resolve) => {
				waiters.push(resolve);
				failureCount = 0;
				timeoutMs = REQUEST_TIMEOUT_MS;
				startAttempt();
			}),
		stop() {
			isStopped = true;
			abortAttempt();
			resolveWaiters();
		},
	};
}
