import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import * as Sentry from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { startCrashReporter } from '@/platform/crash-reporter';

import { pressControl, renderNativeApp } from '../support/native';

const ENTRY_TEXT = 'I told Marguerite #heartache';
const PRIVATE_VALUES =
	/Marguerite|heartache|insomnia|48\.8583|Lindenstrasse|example\.com|sessiontoken|987654/;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/components/editor/editor-preview', () => ({
	EditorPreview() {
		throw new TypeError(
			'Failed query, params: I told Marguerite #heartache,48.8583\n' +
				'    at Lindenstrasse (writer@example.com/main.jsbundle:987654:30)',
			{ cause: new Error('Bearer sessiontoken') },
		);
	},
}));

const requests: string[] = [];
const sentryMock = createServer(async (request, response) => {
	requests.push([request.url, request.rawHeaders, await readText(request)].join('\n'));
	response.setHeader('connection', 'close').end('{}');
});
let dsn: string;

beforeAll(async () => {
	// The preset's fetch is backed by a mocked native module.
	globalThis.fetch = runInThisContext('fetch');
	await once(sentryMock.listen(0, '127.0.0.1'), 'listening');
	dsn = `http://key@127.0.0.1:${(sentryMock.address() as AddressInfo).port}/1`;
	jest.spyOn(console, 'error').mockImplementation();
});
afterAll(() => void sentryMock.close());

async function crashWhileWriting() {
	const journal = await renderNativeApp({ adapters: { crashReporter: startCrashReporter(dsn) } });
	await pressControl('Search', 'tab');
	fireEvent.changeText(await screen.findByLabelText('Search entries'), 'insomnia');
	await pressControl('Timeline', 'tab');
	await pressControl('New entry');
	fireEvent.changeText(await screen.findByLabelText('Entry text'), ENTRY_TEXT);
	Sentry.addBreadcrumb({ data: { url: '/weather?lat=48.8583' } });
	Sentry.setUser({ email: 'writer@example.com' });
	Sentry.setExtra('search', 'insomnia');
	await pressControl('Preview');
	await screen.findByText('Something went wrong');
	return journal;
}

it('is off without a DSN', () => {
	expect(startCrashReporter(undefined)).toBeNull();
	expect(Sentry.getClient()).toBeUndefined();
});

it('sends the error class and code positions, and nothing private', async () => {
	const { database } = await crashWhileWriting();
	await waitFor(() => expect(requests).toHaveLength(1));
	const [report = ''] = requests;
	expect(report).toMatch(/^\/api\/1\/envelope\//);
	expect(report).not.toMatch(PRIVATE_VALUES);
	const [exception] = JSON.parse(report.split('\n').at(-1) ?? '').exception.values;
	expect(exception.type).toBe('TypeError');
	expect(exception.stacktrace.frames.length).toBeGreaterThan(0);

	await pressControl('Restart');
	await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
	expect(String(await database.orm.values('select * from record_states'))).toContain(ENTRY_TEXT);
});

it('carries on when Sentry is unreachable', async () => {
	await once(sentryMock.close(), 'close');
	await crashWhileWriting();
	await pressControl('Go to Timeline');
	expect(await screen.findByTestId('entry-row')).toHaveTextContent(/Marguerite/);
});
