import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { RequestError } from '@/errors/request-error';

import { startFakeApiServer } from '../../../test/fake-api/http-server';
import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { createApiClient } from '../api/api-client';
import { loadEntry } from '../entry/entry-store';
import { countPendingEntries } from './sync-counts';
import { startSyncLoop } from './sync-loop';

const POLL_OPTIONS = { timeout: 20_000, interval: 5 };

afterEach(() => void vi.useRealTimers());

it('carries a save to a second device over HTTP, also across a server restore', async () => {
	const server = await startFakeApiServer();
	onTestFinished(() => server.close());
	const { token, user } = await server.createAccount();
	const backup = server.api.createSnapshot();
	const api = createApiClient(() => ({ serverUrl: server.url, token }));
	const [writer, reader] = await Promise.all([openTestJournal(), openTestJournal()]);
	for (const journal of [writer, reader]) {
		const loop = startSyncLoop({ journal, api, cipher: null }, vi.fn());
		onTestFinished(loop.stop);
		await loop.syncNow();
	}

	const id = await addTestEntry(writer, 'live');
	await expect.poll(() => loadEntry(reader, id), POLL_OPTIONS).toMatchObject({ text: 'live' });
	await expect.poll(() => countPendingEntries(writer), POLL_OPTIONS).toBe(0);
	server.api.restoreSnapshot(backup);
	await expect
		.poll(() => server.api.getAccount(user.id).records.has(id), POLL_OPTIONS)
		.toBe(true);
});

it('backs off with longer timeouts, recovers, and sends nothing once stopped', async () => {
	const { journal, api, link } = await createSyncAccount().openDevice();
	await addTestEntry(journal, 'text');
	vi.useFakeTimers();
	const timeouts = [];
	link.transport = ({ timeoutMs, query }, execute) => {
		if (query?.timeoutSeconds) return new Promise(() => undefined);
		if (timeouts.push(timeoutMs) <= 3) throw new RequestError('timeout');
		return execute();
	};
	const status = {};
	const loop = startSyncLoop({ journal, api, cipher: null }, (changes) =>
		Object.assign(status, changes),
	);

	await vi.advanceTimersByTimeAsync(400);
	expect(timeouts).toEqual([10_000]);
	expect(status).toMatchObject({ error: { code: 'timeout' } });
	expect(await countPendingEntries(journal)).toBe(1);
	await vi.advanceTimersByTimeAsync(7000);
	expect(timeouts.slice(0, 4)).toEqual([10_000, 20_000, 40_000, 80_000]);
	expect(status).toMatchObject({ error: null });
	expect(await countPendingEntries(journal)).toBe(0);

	loop.stop();
	timeouts.length = 0;
	await addTestEntry(journal, 'later');
	await loop.syncNow();
	await vi.advanceTimersByTimeAsync(60_000);
	expect(timeouts).toEqual([]);
});
