import { loadJournalLock } from '@/services/lock/journal-lock';
import { createVisibilityHandler } from '@/services/lock/lock-timeout';
import { useLockStore } from '@/stores/lock-store';

import type { Runtime, StopTask } from './types';

/** Keeps the lock store in step with the lock, and locks when the app has been left. */
export async function startLocking({ journal, adapters }: Runtime): Promise<StopTask> {
	const { appVisibility, lifecycle, crashReporter } = adapters;
	let isStopped = false;
	const protectSwitcher = () =>
		void appVisibility
			.setSwitcherProtection(lock.getState().settings !== null)
			.catch((error: unknown) => crashReporter?.reportError(error));
	const lock = await loadJournalLock(journal, adapters, (state) => {
		if (isStopped) return;
		const previous = useLockStore.getState();
		useLockStore.setState(state);
		if (!state.settings !== !previous.settings) protectSwitcher();
	});
	useLockStore.setState({ ...lock.getState(), lock });
	if (lock.getState().settings) protectSwitcher();

	const handleVisibility = createVisibilityHandler(journal, lock);
	const applyVisibility = () => {
		const visibility = appVisibility.getVisibility();
		handleVisibility(visibility);
		useLockStore.setState({ isAppHidden: visibility === 'hidden' });
	};
	applyVisibility();
	if (appVisibility.getVisibility() === 'visible') void lock.requestBiometricUnlock();
	const unsubscribe = lifecycle.onForegroundChange(applyVisibility);
	return () => {
		isStopped = true;
		unsubscribe();
	};
}
