import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { startSharingTask } from '@/runtime/sharing-task';
import { ACCOUNT, TOKEN_SECRET_NAME } from '@/services/account/account-values';
import { setDeviceValue } from '@/services/device-values';
import { eraseJournal } from '@/services/erase-journal';
import {
	MASTODON_REQUEST_SECRET_NAME,
	MASTODON_TOKEN_SECRET_NAME,
} from '@/services/publishing/sharing-values';
import { listEntryPosts } from '@/services/publishing/social-posts';
import { useAccountStore } from '@/stores/account-store';

import { addTestEntry, openTestJournal } from '../support/journal';
import { createMemorySecretStore } from '../support/memory-secret-store';
import { pressControl, renderNativeApp } from '../support/native';

jest.mock('axios', () => ({
	__esModule: true,
	default: { request: jest.fn(), isCancel: () => false, isAxiosError: () => false },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	createURL: (path) => `yestern://${path}`,
}));

const ENTRY_ID = '5b0f6c1e-7a55-4c0b-9d0e-3f4a8c2d1e90';
const PAGE_URL = 'https://journal.test/p/AbCdEf0123';
const POST_URL = 'https://mastodon.test/@writer/1';
const RESPONSES = {
	'/publications': { publications: [] },
	[`/entries/${ENTRY_ID}/publish`]: {
		entryId: ENTRY_ID,
		slug: 'AbCdEf0123',
		url: PAGE_URL,
		fingerprint: null,
		hasPlace: false,
		hasWeather: false,
		publishedAt: 1,
		views: 0,
	},
	'/api/v2/instance': {
		domain: 'mastodon.test',
		configuration: {
			statuses: {
				max_characters: 500,
				max_media_attachments: 4,
				characters_reserved_per_url: 23,
			},
			media_attachments: { image_size_limit: 1_000_000 },
		},
	},
	'/api/v1/apps': { client_id: 'id', client_secret: 'secret' },
	'/oauth/token': { access_token: 'access' },
	'/api/v1/accounts/verify_credentials': { username: 'writer' },
	'/api/v1/statuses': { uri: POST_URL, url: POST_URL, visibility: 'public' },
};

function listRequests(path) {
	return axios.request.mock.calls.flat().filter(({ url }) => url.endsWith(path));
}

beforeEach(() => {
	axios.request.mockReset().mockImplementation(async ({ url }) => {
		const data = RESPONSES[new URL(url).pathname];
		return { status: data ? 200 : 503, data, headers: {} };
	});
});

test('publishes without the place, and sends the link through the share sheet', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
	await renderNativeApp({
		url: `/entry/${ENTRY_ID}`,
		adapters: { secretStore: createMemorySecretStore(new Map([[TOKEN_SECRET_NAME, 'token']])) },
		async populate(journal) {
			await setDeviceValue(journal, ACCOUNT, {
				serverUrl: 'https://journal.test',
				userId: 'user',
				email: 'writer@example.com',
			});
			await addTestEntry(journal, 'Harbour walk', {
				id: ENTRY_ID,
				place: { placeName: 'Bristol', placeId: null },
			});
		},
	});
	await pressControl('Share');
	act(() => useAccountStore.setState({ encryptionStatus: 'off' }));
	await pressControl('Publish');
	await pressControl('Publish page');
	expect(await screen.findByTestId('public-url')).toHaveTextContent(PAGE_URL);
	expect(listRequests('/publish')).toMatchObject([
		{ data: { text: 'Harbour walk', placeName: null } },
	]);
	await pressControl('Send');
	await waitFor(() => expect(share).toHaveBeenCalledWith({ message: PAGE_URL }));
});

test('connects in the system browser, exchanges the code once and returns to the post', async () => {
	openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
		const query = `?code=code&state=${new URL(url).searchParams.get('state')}`;
		if (Platform.OS === 'android') router.navigate(`/settings/mastodon${query}`);
		return { type: 'success', url: redirectUri + query };
	});
	const journal = await renderNativeApp({
		url: `/entry/${ENTRY_ID}/post`,
		populate: (opened) => addTestEntry(opened, 'Harbour **walk**', { id: ENTRY_ID }),
	});
	await waitFor(() =>
		expect(screen.getByRole('button', { name: 'Connect Mastodon' })).toBeEnabled(),
	);
	await pressControl('Connect Mastodon');
	fireEvent.changeText(await screen.findByLabelText('Mastodon server'), '@writer@mastodon.test');
	await pressControl('Connect');
	await pressControl('Post');
	await screen.findByTestId('entry-sharing');
	expect(listRequests('/oauth/token')).toMatchObject([
		{ data: { redirect_uri: 'yestern://settings/mastodon' } },
	]);
	expect(listRequests('/api/v1/statuses')).toMatchObject([{ data: { status: 'Harbour walk' } }]);
	expect(await listEntryPosts(journal, ENTRY_ID)).toMatchObject([{ postUrl: POST_URL }]);
});

test('erasing the journal removes the Mastodon secrets', async () => {
	const journal = await openTestJournal();
	const secrets = new Map([
		[MASTODON_TOKEN_SECRET_NAME, 'token'],
		[MASTODON_REQUEST_SECRET_NAME, 'request'],
	]);
	const adapters = {
		secretStore: createMemorySecretStore(secrets),
		network: { onOnlineChange: () => jest.fn() },
		lifecycle: { onForegroundChange: () => jest.fn() },
	};
	const stopTask = startSharingTask({ journal, adapters, queryClient: new QueryClient() });
	await eraseJournal(journal);
	stopTask();
	expect(secrets.size).toBe(0);
});
