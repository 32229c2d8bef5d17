import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { aesGcm } from '@/platform/aes-gcm';
import { LINK_REQUEST_SECRET_NAME, TOKEN_SECRET_NAME } from '@/services/account/account-values';

import { FakeApi } from '../fake-api/core';
import { createDirectClient } from '../fake-api/direct-client';
import { addTestEntry } from '../support/journal';
import { createMemorySecretStore } from '../support/memory-secret-store';
import { pressControl, renderNativeApp } from '../support/native';
import { nodeAesGcm } from '../support/node-aes-gcm';

jest.mock('axios', () => ({ __esModule: true, default: { request: jest.fn() } }));
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
	__esModule: true,
	default: { getRandomValues: (array) => require('node:crypto').randomFillSync(array) },
}));
// The native module's shapes: `additionalData` is base64, and Android's output can be oversized.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
	const { importKey } = require('../support/node-aes-gcm').nodeAesGcm;
	const decodeData = ({ additionalData }) => Buffer.from(additionalData, 'base64');
	const createClass = (statics) => Object.assign(function NativeClass() {}, statics);
	return {
		__esModule: true,
		default: {
			EncryptionKey: createClass({ import: importKey }),
			SealedData: createClass({ fromCombined: (bytes) => ({ bytes }) }),
			encryptAsync: async (bytes, key, options) => ({
				combined: () => key.encrypt(bytes, decodeData(options)),
			}),
			decryptAsync: async ({ bytes }, key, options) =>
				Uint8Array.of(...(await key.decrypt(bytes, decodeData(options))), 0),
		},
	};
});

function serveAccount() {
	const server = new FakeApi();
	const user = server.createUser('writer@example.com');
	const api = createDirectClient(server, user.id);
	const requests = [];
	jest.mocked(axios.request).mockImplementation(async (request) => {
		const { method, url, params: query, data: body } = request;
		const path = new URL(url).pathname;
		requests.push(request);
		if (query?.timeoutSeconds) return new Promise(() => undefined);
		if (path === '/auth/magic') return { status: 200, data: { requestSecret: 'secret' } };
		if (path.startsWith('/auth/')) return { status: 200, data: { token: 'token', user } };
		return { status: 200, data: await api.sendRequest({ method, path, query, body }) };
	});
	return { requests, records: server.getAccount(user.id).records };
}

it('encrypts in the format of the other platforms', async () => {
	const [keyBytes, plaintext, associatedData] = [32, 100, 20].map(aesGcm.generateBytes);
	const [phoneKey, nodeKey] = [
		await aesGcm.importKey(keyBytes),
		await nodeAesGcm.importKey(keyBytes),
	];
	for (const [sender, receiver] of [
		[phoneKey, nodeKey],
		[nodeKey, phoneKey],
	])
		expect(
			await receiver.decrypt(await sender.encrypt(plaintext, associatedData), associatedData),
		).toEqual(plaintext);
});

it('signs in to a named server with the mailed code, and uploads only ciphertext', async () => {
	const { requests, records } = serveAccount();
	await renderNativeApp({
		url: '/sign-in',
		populate: (journal) => addTestEntry(journal, 'Written before'),
	});
	fireEvent.changeText(await screen.findByLabelText('Server address'), 'Journal.example.com/');
	fireEvent.changeText(screen.getByLabelText('Email'), 'writer@example.com');
	await pressControl('Email me a link');
	fireEvent.changeText(await screen.findByLabelText('Code'), '1234 5678');
	await pressControl('Sign in');
	await pressControl('Turn on encryption');
	const recoveryCode = (await screen.findByTestId('recovery-code')).props.children;
	expect(requests).toMatchObject([
		{
			url: 'https://journal.example.com/auth/magic',
			data: { platform: 'phone' },
			timeout: 10_000,
		},
		{ data: { requestSecret: 'secret', verificationCode: '12345678' } },
	]);

	await pressControl('Continue');
	fireEvent.changeText(await screen.findByLabelText('Recovery code'), recoveryCode);
	await pressControl('Continue');
	expect(await screen.findByText('Written before')).toBeOnTheScreen();
	await waitFor(() => expect(records.size).toBe(1));
	expect(requests.at(-1).headers.Authorization).toBe('Bearer token');
	expect(JSON.stringify(requests)).not.toContain('Written before');
});

it('signs in from a deep link after a relaunch', async () => {
	const { requests } = serveAccount();
	const linkRequest = {
		serverUrl: 'https://example.com',
		email: 'writer@example.com',
		requestSecret: 'secret',
		requestedAt: Date.now(),
	};
	const secrets = new Map([[LINK_REQUEST_SECRET_NAME, JSON.stringify(linkRequest)]]);
	await renderNativeApp({
		url: '/sign-in?token=mailed',
		adapters: { secretStore: createMemorySecretStore(secrets) },
	});
	await pressControl('Not now');
	expect(await screen.findByRole('button', { name: 'New entry' })).toBeOnTheScreen();
	expect(requests[0].data).toMatchObject({ requestSecret: 'secret', token: 'mailed' });
	expect([...secrets]).toEqual([[TOKEN_SECRET_NAME, 'token']]);
});
