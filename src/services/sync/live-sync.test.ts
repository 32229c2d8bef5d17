import { expect, it, onTestFinished, vi } from 'vitest';

import { startFakeApiServer } from '../../../test/fake-api/http-server';
import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { openNodeConnection } from '../../../test/support/node-sqlite';
import { createApiClient } from '../api/api-client';
import { updateEncryptionState } from '../encryption/encryption-state';
import { openEditorSession } from '../entry/editor-session';
import { loadEntry } from '../entry/entry-store';
import { startSyncLoop } from './sync-loop';

const POLL_OPTIONS = { timeout: 20_000, interval: 5 };

/** An editor on a synced entry, on a device that holds a long poll. */
async function openLiveEditor() {
	const server = await startFakeApiServer();
	onTestFinished(() => server.close());
	const { token, user } = await server.createAccount();
	const api = createApiClient(() => ({ serverUrl: server.url, token }));
	const connection = openNodeConnection();
	const journal = await openTestJournal({ connection });
	const id = await addTestEntry(journal, 'before');
	const status = {};
	const loop = startSyncLoop({ journal, api, cipher: null }, (changes) =>
		Object.assign(status, changes),
	);
	onTestFinished(loop.stop);
	await loop.syncNow();
	const requestSpy = vi.spyOn(api, 'requestJson');
	return {
		journal,
		connection,
		status,
		editor: await openEditorSession(journal, id),
		countPushes: () => requestSpy.mock.calls.filter(([{ method }]) => method === 'POST').length,
		getPayload: () => server.api.getAccount(user.id).records.get(id).payload,
		expectSyncedText: (text) =>
			expect
				.poll(() => loadEntry(journal, id), POLL_OPTIONS)
				.toMatchObject({ texts: [text], isPending: false }),
	};
}

it('pushes an autosave once, while it commits', async () => {
	const { connection, editor, countPushes, getPayload, expectSyncedText } =
		await openLiveEditor();
	const { executeTransaction } = connection;
	vi.spyOn(connection, 'executeTransaction').mockImplementationOnce(async (statements) => {
		await expect.poll(getPayload, POLL_OPTIONS).toContain('after');
		await executeTransaction(statements);
	});
	await editor.save('after');
	await expectSyncedText('after');
	expect(countPushes()).toBe(1);
});

it('pulls back an autosave whose commit failed, and continues it without a conflict', async () => {
	const { connection, editor, getPayload, expectSyncedText } = await openLiveEditor();
	vi.spyOn(connection, 'executeTransaction').mockRejectedValueOnce(new Error('disk full'));
	await expect(editor.save('after')).rejects.toThrow('disk full');
	await expectSyncedText('after');
	await editor.save('afterwards');
	await expectSyncedText('afterwards');
	expect(getPayload()).toContain('afterwards');
});

it('sends no autosave as plaintext once the database requires a key', async () => {
	const { journal, status, editor, countPushes } = await openLiveEditor();
	await updateEncryptionState(journal, { requiredKeyId: 'key' });
	await editor.save('after');
	await expect
		.poll(() => status, POLL_OPTIONS)
		.toMatchObject({ error: { code: 'encryption_required' } });
	expect(countPushes()).toBe(0);
});
