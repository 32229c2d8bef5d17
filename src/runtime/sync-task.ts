import { noop } from 'es-toolkit/function/noop';

import { purgeExpiredTrash } from '@/services/entry/trash-purge';
import { subscribeToEvent } from '@/services/journal';
import { countPendingRecords } from '@/services/sync/sync-counts';
import { startSyncLoop, type SyncLoop } from '@/services/sync/sync-loop';
import { apiClient, canSync, useAccountStore } from '@/stores/account-store';
import { SYNC_STATE_QUERY_KEY, useSyncStore } from '@/stores/sync-store';

import type { Runtime, StopTask } from './types';

/** Longer than a round trip, so that the glyph does not flash after each save. */
const PENDING_COUNT_INTERVAL_MS = 600;

function watchPendingCount({ journal, queryClient }: Runtime, signal: AbortSignal): void {
	const updateCount = async () => {
		const { account, syncMode } = useAccountStore.getState();
		const pendingCount =
			account && syncMode === 'cloud' ? await countPendingRecords(journal) : 0;
		useSyncStore.setState({ pendingCount });
		await queryClient.invalidateQueries({ queryKey: [SYNC_STATE_QUERY_KEY] });
	};
	let timer: ReturnType<typeof setTimeout> | undefined;
	const scheduleUpdate = () => {
		timer ??= setTimeout(() => {
			timer = undefined;
			updateCount().catch(noop);
		}, PENDING_COUNT_INTERVAL_MS);
	};
	scheduleUpdate();
	subscribeToEvent(journal, 'recordsChanged', signal, scheduleUpdate);
	subscribeToEvent(journal, 'deviceValueChanged', signal, scheduleUpdate);
	signal.addEventListener('abort', useAccountStore.subscribe(scheduleUpdate));
	signal.addEventListener('abort', () => clearTimeout(timer));
}

/** Runs the sync loop whenever the account allows it. */
export function startSyncTask(runtime: Runtime): StopTask {
	const { journal, adapters } = runtime;
	const controller = new AbortController();
	let loop: SyncLoop | null = null;

	function restartLoop(): void {
		const state = useAccountStore.getState();
		loop?.stop();
		loop =
			canSync(state) && !controller.signal.aborted
				? startSyncLoop(
						{ journal, api: apiClient, cipher: state.cipher },
						useSyncStore.setState,
					)
				: null;
		useSyncStore.setState({
			...useSyncStore.getInitialState(),
			syncNow: loop?.syncNow ?? null,
		});
	}

	// While the device syncs, the server's clock decides, and its purge arrives with a pull.
	// After a failure the entries stay in Trash until the next call.
	const resumeWork = () => void (loop?.syncNow() ?? purgeExpiredTrash(journal).catch(noop));

	restartLoop();
	if (!loop) resumeWork();
	watchPendingCount(runtime, controller.signal);
	const subscriptions = [
		useAccountStore.subscribe((state, previous) => {
			if (
				canSync(state) !== canSync(previous) ||
				state.cipher !== previous.cipher ||
				state.token !== previous.token
			)
				restartLoop();
		}),
		adapters.network.onOnlineChange((isOnline) => isOnline && resumeWork()),
		adapters.lifecycle.onForegroundChange((isForeground) => isForeground && resumeWork()),
	];
	return () => {
		controller.abort();
		for (const unsubscribe of subscriptions) unsubscribe();
		restartLoop();
	};
}
