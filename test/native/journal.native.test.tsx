import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { HAS_LAUNCHED } from '@/services/account/account-values';
import { setDeviceValue } from '@/services/device-values';
import { loadPreferences } from '@/services/preferences';

import { addTestEntry } from '../support/journal';
import { pressControl, renderNativeApp } from '../support/native';

function pressHardwareBack() {
	return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('writes a first entry without sync, and saves it on going back', async () => {
	await renderNativeApp({ populate: (journal) => setDeviceValue(journal, HAS_LAUNCHED, false) });
	await pressControl('Use without sync');
	await pressControl('New entry');
	fireEvent.changeText(await screen.findByLabelText('Entry text'), 'First light');
	if (Platform.OS === 'android') {
		await pressControl('Full screen');
		await pressHardwareBack();
		expect(screen.queryByLabelText('Exit full screen')).toBeNull();
		await pressHardwareBack();
	} else {
		// A swipe from the edge pops the route without asking the editor.
		await act(async () => router.back());
	}
	expect(await screen.findByTestId('entry-row')).toHaveTextContent(/First light/);
	expect(screen.queryByLabelText('Entry text')).toBeNull();
});

it('opens and leaves every page that needs no entry', async () => {
	const settingsPaths = readdirSync('src/app/settings').map((fileName) =>
		`/settings/${path.parse(fileName).name}`.replace('/index', ''),
	);
	await renderNativeApp();
	await screen.findByLabelText('New entry');
	for (const href of [...settingsPaths, '/on-this-day', '/photos', '/tags', '/trash']) {
		await act(async () => router.push(href));
		await pressControl('Back');
		expect(await screen.findByLabelText('New entry')).toBeOnTheScreen();
	}
});

it('lists, stars, finds and dates an entry', async () => {
	await renderNativeApp({
		populate: (journal) => addTestEntry(journal, 'A walk to the **harbour**'),
	});
	fireEvent(await screen.findByText('A walk to the harbour'), 'longPress');
	await pressControl('Star');

	await pressControl('Starred', 'tab');
	expect(await screen.findByText('A walk to the harbour')).toBeOnTheScreen();

	await pressControl('Search', 'tab');
	fireEvent.changeText(await screen.findByLabelText('Search entries'), 'harb');
	expect(await screen.findByTestId('search-match')).toHaveTextContent('harb');

	await pressControl('Calendar', 'tab');
	expect(await screen.findByRole('button', { name: /has entries/ })).toBeOnTheScreen();
});

it('stores the chosen font', async () => {
	const journal = await renderNativeApp();
	await pressControl('Settings');
	await pressControl('Appearance');
	await pressControl('System', 'radio');
	await waitFor(() =>
		expect(screen.getByTestId('font-sample')).toHaveStyle({ fontFamily: 'System' }),
	);
	expect(await loadPreferences(journal)).toMatchObject({ fontFamily: 'system' });
});
