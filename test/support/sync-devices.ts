import { aesGcm } from '@/platform/aes-gcm/index.web';
import { loadEncryption } from '@/services/encryption/stored-key';
import { openEditorSession } from '@/services/entry/editor-session';
import { loadEntry } from '@/services/entry/entry-store';
import { createSyncSession } from '@/services/sync/sync-session';
import { synchronizeRecords } from '@/services/sync/synchronize';

import { FakeApi, type FakeApiOptions } from '../fake-api/core';
import { createDirectClient, type Transport } from '../fake-api/direct-client';
import type { FakeRecord } from '../fake-api/state';
import { openTestJournal } from './journal';
import { createMemorySecretStore } from './memory-secret-store';

/** One account on the fake API, and devices that run the product's sync against it. */
export function createSyncAccount(options?: FakeApiOptions) {
	const clock = { time: Date.UTC(2027, 0, 1) };
	const server = new FakeApi({ getTime: () => clock.time, ...options });
	const userId = server.createUser('writer@example.com').id;

	async function openDevice(clockOffsetMs = 0) {
		const journal = await openTestJournal({ getTime: () => clock.time + clockOffsetMs });
		const keyContext = { journal, aesGcm, secretStore: createMemorySecretStore(), userId };
		const link: { transport?: Transport } = {};
		const api = createDirectClient(server, userId, (request, execute) =>
			link.transport ? link.transport(request, execute) : execute(),
		);
		return {
			journal,
			keyContext,
			api,
			link,
			async runSync(sessionOptions = {}) {
				const { cipher } = await loadEncryption(keyContext);
				const session = createSyncSession({ journal, api, cipher, ...sessionOptions });
				await synchronizeRecords(session);
				return session;
			},
			editText: async (id: string, text: string) =>
				(await openEditorSession(journal, id))?.close(text),
			getTexts: async (id: string) => (await loadEntry(journal, id))?.texts.toSorted(),
		};
	}

	/** Changes a stored row as a faulty or dishonest server would, and offers it as a new write. */
	function alterRow(id: string, changes: Partial<FakeRecord>): void {
		const account = server.getAccount(userId);
		const row = { ...account.records.get(id), ...changes, updatedAt: ++account.lastUpdatedAt };
		account.records.delete(id);
		account.records.set(id, row as FakeRecord);
	}

	return {
		clock,
		server,
		userId,
		openDevice,
		alterRow,
		getRows: () => server.getAccount(userId).records,
	};
}
