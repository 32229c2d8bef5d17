import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { watchEvents } from 'react-native-watch-connectivity';

import { deviceAdapters } from '@/platform/adapters';
import { setDeviceValue } from '@/services/device-values';
import { listEntryPage } from '@/services/entry/entry-list';
import { LOCK_SETTINGS } from '@/services/lock/lock-settings';
import { listTemplates } from '@/services/watch/templates';

import actions from '../fixtures/watch/actions.json';
import replies from '../fixtures/watch/replies.json';
import { pressControl, renderNativeApp } from '../support/native';

const toPayload = (action) => ({ json: JSON.stringify({ ...action, journalId: undefined }) });

it('adds a template in Settings', async () => {
	const journal = await renderNativeApp({
		url: '/settings/watch',
		adapters: { cameraRoll: null },
	});
	await pressControl('Add quick entry');
	fireEvent.changeText(await screen.findByLabelText('Title'), 'Swim');
	await pressControl('Include activity', 'switch');
	await pressControl('Save');
	await screen.findByRole('button', { name: 'Edit Swim' });
	expect((await listTemplates(journal))[3]).toMatchObject({
		title: 'Swim',
		includeActivity: true,
	});
});

if (Platform.OS === 'android') {
	it('has no watch transport and no camera roll', () => {
		expect(deviceAdapters).toMatchObject({ watchTransport: null, cameraRoll: null });
	});
} else {
	it('saves live and queued actions while locked, and sends no entry text', async () => {
		const listeners = {};
		const [sendReply, transferUserInfo, updateApplicationContext] = [
			jest.fn(),
			jest.fn(),
			jest.fn(),
		];
		Object.assign(jest.requireMock('react-native-watch-connectivity'), {
			transferUserInfo,
			updateApplicationContext,
		});
		jest.spyOn(watchEvents, 'addListener').mockImplementation((name, listener) => {
			listeners[name] = listener;
			return () => undefined;
		});
		const journal = await renderNativeApp({
			populate: (target) =>
				setDeviceValue(target, LOCK_SETTINGS, { timeoutSec: 0, usesBiometrics: false }),
		});
		await screen.findByText('Locked');

		await act(async () => {
			listeners.message({ ...toPayload(actions.dictation), id: 'reply-handler' }, sendReply);
			listeners['user-info']([toPayload(actions.dictation), {}, toPayload(actions.checkIn)]);
		});
		await waitFor(() => expect(transferUserInfo).toHaveBeenCalledTimes(3));
		expect(sendReply).toHaveBeenCalledWith({ json: JSON.stringify(replies.saved) });
		expect(await listEntryPage(journal)).toHaveLength(2);
		await waitFor(() =>
			expect(JSON.parse(updateApplicationContext.mock.lastCall[0].json).entries).toHaveLength(
				2,
			),
		);
		expect(JSON.stringify(updateApplicationContext.mock.calls)).not.toContain('bridge');
	});

	it('queries the newest image up to the given time, and needs full access', async () => {
		const query = { exe: async () => [] };
		for (const name of ['eq', 'lte', 'orderBy', 'limit']) query[name] = jest.fn(() => query);
		Object.assign(jest.requireMock('expo-media-library'), {
			AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
			MediaType: { IMAGE: 'image' },
			Query: jest.fn(() => query),
			getPermissionsAsync: async () => ({ granted: true, accessPrivileges: 'limited' }),
		});
		expect(await deviceAdapters.cameraRoll.getAccess()).toBe('denied');
		expect(await deviceAdapters.cameraRoll.findNewestPhoto(5000)).toBeNull();
		expect(query.eq).toHaveBeenCalledWith('mediaType', 'image');
		expect(query.lte).toHaveBeenCalledWith('creationTime', 5000);
		expect(query.orderBy).toHaveBeenCalledWith({ key: 'creationTime', ascending: false });
	});
}
