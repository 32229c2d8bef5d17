import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';

import { notifications } from '@/platform/notifications';
import { runSystemDialog } from '@/platform/system-dialog';
import { setDeviceValue } from '@/services/device-values';
import { LOCK_SETTINGS } from '@/services/lock/lock-settings';
import { storePasscode } from '@/services/lock/passcode';
import { saveReminder } from '@/services/reminder/reminders';
import { requestConfirmation } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast';

import { createFakePushGateway } from '../../dev/fake-push-gateway';
import { addTestEntry } from '../support/journal';
import { createMemorySecretStore } from '../support/memory-secret-store';
import { pressControl, renderNativeApp } from '../support/native';

jest.mock('expo-screen-capture', () => ({
	preventScreenCaptureAsync: jest.fn(async () => undefined),
	allowScreenCaptureAsync: jest.fn(async () => undefined),
	enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
	disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-local-authentication', () => ({
	...jest.requireActual('expo-local-authentication'),
	getEnrolledLevelAsync: async () => 3,
	supportedAuthenticationTypesAsync: async () => [2],
	authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
}));
jest.mock('expo-notifications', () => ({
	...jest.requireActual('expo-notifications/build/Notifications.types'),
	...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
	getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
	requestPermissionsAsync: jest.fn(),
	getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'device-token' }),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	getAllScheduledNotificationsAsync: jest.fn(async () => []),
	cancelScheduledNotificationAsync: jest.fn(),
	getPresentedNotificationsAsync: async () => [],
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
	getLastNotificationResponse: jest.fn(() => null),
	clearLastNotificationResponse: jest.fn(),
}));

const WEEKEND_REMINDER = {
	id: 'weekend',
	time: '09:05',
	weekdays: [0, 6],
	prompt: 'How did you sleep?',
	enabled: true,
};
const TAP_RESPONSE = {
	actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
	notification: {
		date: 1,
		request: { identifier: 'weekend:0', content: { data: { reminderId: 'weekend' } } },
	},
} as unknown as Notifications.NotificationResponse;
const notificationMocks = jest.mocked(Notifications);
const foregroundListeners = new Set<(isForeground: boolean) => void>();

function setAppState(state: AppStateStatus) {
	return act(async () => {
		AppState.currentState = state;
		for (const listener of foregroundListeners) listener(state === 'active');
	});
}

async function leaveAndReturn() {
	await setAppState('background');
	await setAppState('active');
}

async function launchApp({ hasPasscode = true, usesBiometrics = false, adapters = {} } = {}) {
	const secretStore = createMemorySecretStore();
	await storePasscode(secretStore, '1234', 'salt');
	const onForegroundChange = (listener: (isForeground: boolean) => void) => {
		foregroundListeners.add(listener);
		return () => foregroundListeners.delete(listener);
	};
	return renderNativeApp({
		adapters: { secretStore, notifications, lifecycle: { onForegroundChange }, ...adapters },
		async populate(journal) {
			await addTestEntry(journal, 'A private thought');
			await saveReminder(journal, WEEKEND_REMINDER);
			const settings = { timeoutSec: 0, usesBiometrics } as const;
			await setDeviceValue(journal, LOCK_SETTINGS, hasPasscode ? settings : null);
		},
	});
}

async function enterPasscode(passcode: string) {
	for (const digit of passcode) await pressControl(digit);
}

beforeEach(() => {
	jest.clearAllMocks();
	AppState.currentState = 'active';
});

it('check 8: five wrong codes disable the keypad', async () => {
	await launchApp();
	for (let attempt = 0; attempt < 5; attempt += 1) {
		await enterPasscode('9999');
		await screen.findByText(attempt < 4 ? /Wrong passcode/ : /Try again in \d+ s/);
	}
	expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
	expect(screen.queryByText('A private thought', { includeHiddenElements: true })).toBeNull();
	expect(
		Platform.OS === 'ios'
			? ScreenCapture.enableAppSwitcherProtectionAsync
			: ScreenCapture.preventScreenCaptureAsync,
	).toHaveBeenCalled();
});

it('drops overlays on locking, and opens a link that arrived while locked', async () => {
	const addLinkListener = jest.spyOn(Linking, 'addEventListener');
	await launchApp();
	await enterPasscode('1234');
	await pressControl('Starred', 'tab');
	let answer;
	await act(async () => {
		showToast('A private toast');
		answer = requestConfirmation({
			title: 'A private question',
			message: '',
			confirmLabel: 'Yes',
		});
	});
	await leaveAndReturn();
	expect(screen.queryByText(/A private/, { includeHiddenElements: true })).toBeNull();
	expect(await answer).toBe(false);
	expect(TrueSheet.dismissAll).toHaveBeenCalled();
	await enterPasscode('1234');
	expect(await screen.findByRole('tab', { name: 'Starred', selected: true })).toBeOnTheScreen();
	await leaveAndReturn();

	await act(async () => {
		for (const [, listener] of addLinkListener.mock.calls)
			listener({ url: 'yestern://search' });
	});
	for (const digit of '1234') {
		const field = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
		fireEvent.changeText(field, digit);
	}
	expect(await screen.findByLabelText('Search entries')).toBeOnTheScreen();
	expect(screen.queryByText(/A private (toast|question)/)).toBeNull();
});

it('keeps a draft whose save fails through a lock', async () => {
	const { database } = await launchApp();
	await enterPasscode('1234');
	await pressControl('New entry');
	const field = await screen.findByLabelText('Entry text');
	await database.orm.run('pragma query_only = on');
	fireEvent.changeText(field, 'Not stored anywhere');
	await leaveAndReturn();
	expect(screen.queryByLabelText('Entry text')).toBeNull();

	await enterPasscode('1234');
	expect(await screen.findByDisplayValue('Not stored anywhere')).toBeOnTheScreen();
	await database.orm.run('pragma query_only = off');
	await pressControl('Close editor');
	expect(await screen.findByText('Not stored anywhere')).toBeOnTheScreen();
});

it('check 11: a tap that launched the app opens the editor after unlocking', async () => {
	notificationMocks.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
	await launchApp();
	await enterPasscode('1234');
	expect(await screen.findByDisplayValue(/^How did you sleep\?/)).toBeOnTheScreen();
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
	expect(notificationMocks.scheduleNotificationAsync.mock.lastCall?.[0].content.body).toBe(
		'Take a minute for your journal.',
	);
});

it('erases the journal, the lock and the notifications when the passcode is forgotten', async () => {
	await launchApp();
	await pressControl('Forgot passcode?');
	await pressControl('Erase…');
	expect(await screen.findByText(/1 entry/)).toBeOnTheScreen();
	notificationMocks.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
		TAP_RESPONSE.notification.request,
	]);
	fireEvent.changeText(screen.getByLabelText(/Type/), 'erase');
	await pressControl('Erase the journal');
	await waitFor(() =>
		expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekend:0'),
	);
	await leaveAndReturn();
	expect(screen.queryByText(/Locked|A private thought/)).toBeNull();
});

it('unlocks with biometrics, never with the PIN of the phone, and ignores system dialogs', async () => {
	await launchApp({ usesBiometrics: true });
	await screen.findByText('Locked');
	expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
		expect.objectContaining({ disableDeviceFallback: true }),
	);
	jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValueOnce({ success: true });
	await pressControl(Platform.OS === 'ios' ? /Face ID/ : /fingerprint/);
	await screen.findByText('A private thought');

	await runSystemDialog(() => setAppState(Platform.OS === 'ios' ? 'inactive' : 'background'));
	await setAppState('active');
	expect(screen.getByText('A private thought')).toBeOnTheScreen();
});

it('check 11: schedules exact triggers, and a tap opens the editor with the prompt', async () => {
	const pushGateway = createFakePushGateway();
	await launchApp({ hasPasscode: false, adapters: { pushGateway } });
	await pressControl('Settings');
	await pressControl('Reminders');
	await pressControl('Add reminder');
	await pressControl('Save');
	const { calls } = notificationMocks.scheduleNotificationAsync.mock;
	await waitFor(() =>
		expect(calls.slice(-3).map(([{ trigger }]) => trigger)).toEqual([
			{ type: 'weekly', weekday: 1, hour: 9, minute: 5, channelId: 'reminders' },
			{ type: 'weekly', weekday: 7, hour: 9, minute: 5, channelId: 'reminders' },
			{ type: 'daily', hour: 20, minute: 0, channelId: 'reminders' },
		]),
	);
	expect(calls[0]?.[0].content).toMatchObject({
		body: 'How did you sleep?',
		data: { reminderId: 'weekend' },
	});
	expect(pushGateway.calls.slice(0, 2)).toEqual([
		{ method: 'register', token: 'device-token' },
		{ method: 'schedule', reminder: WEEKEND_REMINDER },
	]);

	const handleTap = notificationMocks.addNotificationResponseReceivedListener.mock.lastCall?.[0];
	await act(async () => handleTap?.(TAP_RESPONSE));
	expect(await screen.findByDisplayValue(/^How did you sleep\?/)).toBeOnTheScreen();
});

it('links to the system settings when notifications are denied', async () => {
	const denial = { status: 'denied', granted: false, canAskAgain: false };
	notificationMocks.getPermissionsAsync.mockResolvedValueOnce(
		denial as Notifications.NotificationPermissionsStatus,
	);
	const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
	await launchApp({ hasPasscode: false });
	await pressControl('Settings');
	await pressControl('Reminders');
	await pressControl('Turn on in system settings', 'link');
	expect(openSettings).toHaveBeenCalled();
	expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

	await leaveAndReturn();
	await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});
