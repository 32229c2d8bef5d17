import { noop } from 'es-toolkit/function/noop';

import { subscribeToEvent } from '../journal';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { listPendingIds } from './sync-counts';
import type { SyncSession } from './sync-session';
import { drainPendingRecords, synchronizeRecords } from './synchronize';

const LONG_POLL_SECONDS = 25;

/**
 * Syncs, then follows changes on both sides until a request fails or `session.signal` aborts.
 * `onIdle` is called each time the device is up to date.
 */
export async function runLiveSync(session: SyncSession, onIdle: () => void): Promise<never> {
	let hasLocalChange = false;
	let wake: () => void = noop;
	subscribeToEvent(session.journal, 'recordsChanged', session.signal, ({ origin }) => {
		if (origin === 'sync') return;
		hasLocalChange = true;
		wake();
	});

	await synchronizeRecords(session);
	for (;;) {
		onIdle();
		let isPolling = true;
		const poll = pullChanges(session, LONG_POLL_SECONDS);
		void poll.catch(noop).then(() => {
			isPolling = false;
			wake();
		});
		// A held poll means that nothing is left to pull, so a save is pushed beside it. That write
		// ends the poll, whose page confirms it.
		while (isPolling) {
			if (!hasLocalChange) {
				await new Promise<void>((resolve) => (wake = resolve));
				continue;
			}
			hasLocalChange = false;
			const { acceptedCount, outdatedCount } = await pushChanges(
				session,
				await listPendingIds(session.journal),
				{
					maxBatchCount: 1,
				},
			);
			if (acceptedCount + outdatedCount > 0) break;
			onIdle();
		}
		await poll;
		hasLocalChange = false;
		await drainPendingRecords(session);
	}
}
