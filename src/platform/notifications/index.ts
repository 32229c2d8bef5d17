import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { runSystemDialog } from '../system-dialog';
import type { Notifications, ScheduledNotification } from './types';

const CHANNEL_ID = 'reminders';

function toRequest({ reminderId, title, body, hour, minute, weekday }: ScheduledNotification) {
	const { DAILY, WEEKLY } = ExpoNotifications.SchedulableTriggerInputTypes;
	const time = { hour, minute, channelId: CHANNEL_ID };
	return {
		identifier: `${reminderId}:${weekday ?? 'daily'}`,
		content: { title, body, sound: true, data: { reminderId } },
		// expo-notifications counts weekdays from Sunday = 1.
		trigger:
			weekday === null
				? { type: DAILY, ...time }
				: { type: WEEKLY, weekday: weekday + 1, ...time },
	} satisfies ExpoNotifications.NotificationRequestInput;
}

/** Android 13 shows no permission prompt until the app has a channel. */
async function createChannel(): Promise<void> {
	if (Platform.OS !== 'android') return;
	await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Reminders',
		importance: ExpoNotifications.AndroidImportance.HIGH,
	});
}

async function removeOtherNotifications(keptIdentifiers: ReadonlySet<string>): Promise<void> {
	for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
		if (keptIdentifiers.has(identifier)) continue;
		await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
	}
	for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
		if (keptIdentifiers.has(request.identifier)) continue;
		await ExpoNotifications.dismissNotificationAsync(request.identifier);
	}
}

export const notifications: Notifications | null = {
	async getAccess() {
		const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
		if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
		// Android 13 reports `denied` before it has ever asked.
		return canAskAgain ? 'undetermined' : 'denied';
	},
	async requestAccess() {
		await createChannel();
		await runSystemDialog(() =>
			ExpoNotifications.requestPermissionsAsync({
				ios: { allowAlert: true, allowSound: true },
			}),
		);
	},
	openSystemSettings: () => Linking.openSettings(),
	getPushToken: async () => String((await ExpoNotifications.getDevicePushTokenAsync()).data),
	async replaceSchedule(schedule) {
		const requests = schedule.map(toRequest);
		await removeOtherNotifications(new Set(requests.map(({ identifier }) => identifier)));
		if (requests.length > 0) await createChannel();
		// A request replaces the one with its identifier, so an interruption cancels nothing.
		for (const request of requests) await ExpoNotifications.scheduleNotificationAsync(request);
	},
	onTap(listener) {
		ExpoNotifications.setNotificationHandler({
			handleNotification: async () => ({
				shouldShowBanner: true,
				shouldShowList: true,
				shouldPlaySound: true,
				shouldSetBadge: false,
			}),
		});
		let lastDeliveryKey = '';
		const handleResponse = ({ notification }: ExpoNotifications.NotificationResponse) => {
			ExpoNotifications.clearLastNotificationResponse();
			const { identifier, content } = notification.request;
			// The launching tap can arrive both as the last response and as an event.
			const deliveryKey = `${identifier} ${notification.date}`;
			if (deliveryKey !== lastDeliveryKey) listener(String(content.data?.reminderId));
			lastDeliveryKey = deliveryKey;
		};
		const subscription =
			ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
		const launchResponse = ExpoNotifications.getLastNotificationResponse();
		if (launchResponse) handleResponse(launchResponse);
		return () => subscription.remove();
	},
};
