import { isEqual } from 'es-toolkit/predicate/isEqual';
import pLimit from 'p-limit';

import type {
	NotificationAccess,
	Notifications,
	ScheduledNotification,
} from '@/platform/notifications/types';
import type { PushGateway } from '@/platform/push-gateway/types';
import type { Reminder } from '@/types/reminder';

import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { LOCK_SETTINGS } from '../lock/lock-settings';
import { listReminders, listTriggerWeekdays } from './reminders';

function toNotifications(reminder: Reminder, hasPasscode: boolean): ScheduledNotification[] {
	return listTriggerWeekdays(reminder).map((weekday) => ({
		reminderId: reminder.id,
		title: 'Time to write',
		// The prompt is the writer's own text, and a notification is readable without the passcode.
		body: (!hasPasscode && reminder.prompt) || 'Take a minute for your journal.',
		hour: Number(reminder.time.slice(0, 2)),
		minute: Number(reminder.time.slice(3)),
		weekday,
	}));
}

/** Returns a function that tells `gateway` what has changed since its last successful call. */
function createGatewayUpdater(gateway: PushGateway, notifications: Notifications) {
	const runExclusively = pLimit(1);
	let sentToken: string | null = null;
	let sentReminders: readonly Reminder[] = [];
	return (reminders: readonly Reminder[]) =>
		runExclusively(async () => {
			const token = await notifications.getPushToken();
			if (token && token !== sentToken) await gateway.register(token);
			sentToken = token;
			const changed = reminders.filter(
				(reminder) => !sentReminders.some((sent) => isEqual(sent, reminder)),
			);
			const deleted = sentReminders
				.filter((sent) => !reminders.some(({ id }) => id === sent.id))
				.map((sent) => ({ ...sent, enabled: false }));
			for (const reminder of [...changed, ...deleted]) await gateway.schedule(reminder);
			sentReminders = reminders;
		});
}

/** Returns a function that schedules the stored reminders and resolves with the permission. */
export function createReminderScheduler(
	journal: Journal,
	notifications: Notifications,
	pushGateway: PushGateway | null,
): () => Promise<NotificationAccess> {
	const runExclusively = pLimit(1);
	const updateGateway = pushGateway && createGatewayUpdater(pushGateway, notifications);
	return () =>
		runExclusively(async () => {
			const [access, reminders, lockSettings] = await Promise.all([
				notifications.getAccess(),
				listReminders(journal),
				getDeviceValue(journal, LOCK_SETTINGS),
			]);
			const isGranted = access === 'granted';
			const schedule = reminders.flatMap((item) =>
				toNotifications(item, lockSettings !== null),
			);
			await notifications.replaceSchedule(isGranted ? schedule : []);
			// Local notifications do not depend on the gateway, and the next run repeats a failed call.
			if (isGranted) void Promise.allSettled([updateGateway?.(reminders)]);
			return access;
		});
}
