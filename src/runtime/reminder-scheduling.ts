import { subscribeToEvent } from '@/services/journal';
import { LOCK_SETTINGS } from '@/services/lock/lock-settings';
import { listReminders, REMINDERS } from '@/services/reminder/reminders';
import { createReminderScheduler } from '@/services/reminder/scheduler';
import { useReminderStore } from '@/stores/reminder-store';
import { showErrorToast } from '@/stores/toast';

import type { Runtime, StopTask } from './types';

/** Keeps the system's notifications in step with the reminders, and collects taps on them. */
export function startReminderScheduling({ journal, adapters }: Runtime): StopTask {
	const { notifications, pushGateway, lifecycle } = adapters;
	if (!notifications) return () => undefined;

	const runScheduler = createReminderScheduler(journal, notifications, pushGateway);
	const refreshSchedule = () =>
		runScheduler().then(
			(status) => useReminderStore.setState({ status }),
			() => useReminderStore.setState({ status: 'failed' }),
		);
	useReminderStore.setState({ refreshSchedule });
	void refreshSchedule();

	const controller = new AbortController();
	subscribeToEvent(journal, 'deviceValueChanged', controller.signal, ({ key }) => {
		if (key === REMINDERS.key || key === LOCK_SETTINGS.key) void refreshSchedule();
	});
	subscribeToEvent(journal, 'erased', controller.signal, () => {
		useReminderStore.setState({ pendingTap: null });
		void refreshSchedule();
	});
	// The permission or the time zone may have changed while the app was away.
	const unsubscribeFromLifecycle = lifecycle.onForegroundChange(
		(isForeground) => isForeground && refreshSchedule(),
	);
	const unsubscribeFromTaps = notifications.onTap((reminderId) =>
		listReminders(journal).then((reminders) => {
			const prompt = reminders.find(({ id }) => id === reminderId)?.prompt;
			useReminderStore.setState({ pendingTap: { prompt } });
		}, showErrorToast),
	);
	return () => {
		controller.abort();
		unsubscribeFromLifecycle();
		unsubscribeFromTaps();
	};
}
