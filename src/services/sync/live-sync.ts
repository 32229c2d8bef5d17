import { noop } from 'es-toolkit/function/noop';

import { subscribeToEvent } from '../journal';
import { pullChanges } from './pull';
import { pushChanges, pushStagedRecord } from './push';
import { listPendingIds } from './sync-counts';
import type { SyncSession } from './sync-session';
import { drainPendingRecords, synchronizeRecords } from './synchronize';

const LONG_POLL_SECONDS = 25;

interface WakeEvent {
	/** Resolves to whether the server accepted the autosave that is being committed. */
	readonly stagedPush?: Promise<boolean>;
}

/**
 * Syncs, then follows changes on both sides until a request fails or `session.signal` aborts.
 * `onIdle` is called each time the device is up to date.
 */
export async function runLiveSync(session: SyncSession, onIdle: () => void): Promise<never> {
	const { journal, signal } = session;
	let hasLocalChange = false;
	/** Set only while the loop waits beside a held poll, with no push in flight. */
	let resumeLoop: ((event: WakeEvent) => void) | undefined;
	function wakeLoop(event: WakeEvent = {}): void {
		resumeLoop?.(event);
		resumeLoop = undefined;
	}
	subscribeToEvent(journal, 'autosaveStaged', signal, (record) => {
		if (resumeLoop) wakeLoop({ stagedPush: pushStagedRecord(session, record) });
	});
	subscribeToEvent(journal, 'recordsChanged', signal, ({ origin }) => {
		if (origin === 'sync') return;
		hasLocalChange = true;
		wakeLoop();
	});

	await synchronizeRecords(session);
	for (;;) {
		onIdle();
		let isPolling = true;
		const poll = pullChanges(session, LONG_POLL_SECONDS);
		void poll.catch(noop).then(() => {
			isPolling = false;
			wakeLoop();
		});
		// A held poll means that nothing is left to pull, so a save is pushed beside it. That write
		// ends the poll, whose page confirms it.
		while (isPolling) {
			if (!hasLocalChange) {
				const { stagedPush } = await new Promise<WakeEvent>(
					(resolve) => (resumeLoop = resolve),
				);
				if (await stagedPush) break;
				continue;
			}
			hasLocalChange = false;
			const pendingIds = await listPendingIds(journal);
			const outcome = await pushChanges(session, pendingIds, { maxBatchCount: 1 });
			if (outcome.acceptedCount + outcome.outdatedCount > 0) break;
			onIdle();
		}
		await poll;
		hasLocalChange = false;
		await drainPendingRecords(session);
	}
}
