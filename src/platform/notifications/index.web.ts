// A browser cannot schedule notifications, so the open page checks the clock every minute.
import { MINUTE_MS } from '@common/time-zone';

import { getNextOccurrence } from './next-occurrence';
import type { Notifications, ScheduledNotification } from './types';

let currentSchedule: readonly ScheduledNotification[] = [];
let tapListener: ((reminderId: string) => void) | null = null;
let lastCheckTime = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

function showNotification({ reminderId, title, body }: ScheduledNotification): void {
	const notification = new Notification(title, { body, icon: '/favicon.ico' });
	notification.onclick = () => {
		window.focus();
		notification.close();
		tapListener?.(reminderId);
	};
}

/** Shows what has become due, then waits for the next minute with `nextSchedule`. */
function advanceSchedule(nextSchedule: readonly ScheduledNotification[]): void {
	const now = Date.now();
	const dueItems = currentSchedule.filter(
		(item) => getNextOccurrence(item, lastCheckTime) <= now,
	);
	currentSchedule = nextSchedule;
	lastCheckTime = now;
	clearTimeout(timer);
	if (nextSchedule.length > 0) {
		timer = setTimeout(() => advanceSchedule(nextSchedule), MINUTE_MS - (now % MINUTE_MS));
	}
	dueItems.forEach(showNotification);
}

const browserNotifications: Notifications = {
	getAccess: async () =>
		Notification.permission === 'default' ? 'undetermined' : Notification.permission,
	requestAccess: async () => void (await Notification.requestPermission()),
	openSystemSettings: null,
	getPushToken: async () => null,
	replaceSchedule: async (schedule) => advanceSchedule(schedule),
	onTap(listener) {
		tapListener = listener;
		return () => {
			// The tab that took the journal over shows the reminders from now on.
			tapListener = null;
			advanceSchedule([]);
		};
	},
};

/** Android's browsers expose `Notification`, but its constructor throws. */
export const notifications: Notifications | null =
	'Notification' in window && !navigator.userAgent.includes('Android')
		? browserNotifications
		: null;
