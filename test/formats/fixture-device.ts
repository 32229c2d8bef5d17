import { createHash } from 'node:crypto';
import path from 'node:path';

import { omit } from 'es-toolkit/object';

import { entryRevisions } from '@/db/schema/entries';
import { records } from '@/db/schema/records';
import { aesGcm } from '@/platform/aes-gcm/index.web';
import { createApiClient } from '@/services/api/api-client';
import { loadEncryption } from '@/services/encryption/stored-key';
import type { PhotoLibrary } from '@/services/photo/photo-library';
import { createPhotoRemote } from '@/services/photo/photo-remote';
import { readVariant } from '@/services/photo/read-photo';
import { loadPreferences } from '@/services/preferences';
import { listReminders } from '@/services/reminder/reminders';
import { findEntries } from '@/services/search/search-entries';
import { createSyncSession } from '@/services/sync/sync-session';
import { synchronizeRecords } from '@/services/sync/synchronize';
import { listTags } from '@/services/tag/tag-list';
import { listTemplates } from '@/services/watch/templates';

import { listAllEntries } from '../support/import';
import { openTestJournal } from '../support/journal';
import { createMemorySecretStore } from '../support/memory-secret-store';
import { openNodeConnection } from '../support/node-sqlite';
import { createNodePhotoFiles } from '../support/photo-adapters';
import { createTestPhotoLibrary } from '../support/photos';

/** Holds one directory for each release whose stored data must still open. */
export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/formats');

interface FixtureSession {
	readonly serverUrl: string;
	readonly token: string;
	readonly userId: string;
}

export type FixtureDevice = Awaited<ReturnType<typeof openDevice>>;

/** An empty journal that is signed in. */
export async function openDevice({ userId, ...credentials }: FixtureSession) {
	const connection = openNodeConnection();
	const journal = await openTestJournal({ connection });
	const api = createApiClient(() => credentials);
	const keyContext = { journal, aesGcm, secretStore: createMemorySecretStore(), userId };
	const files = createNodePhotoFiles();
	const loadTarget = async () => ({ journal, api, files, ...(await loadEncryption(keyContext)) });
	return {
		connection,
		api,
		keyContext,
		library: createTestPhotoLibrary(journal, () => loadTarget().then(createPhotoRemote), files),
		runSync: async () => synchronizeRecords(createSyncSession(await loadTarget())),
	};
}

/** What every format holds. */
export async function readSyncedContent(library: PhotoLibrary) {
	const { journal } = library;
	const entries = await listAllEntries(library);
	const photoHashes = [];
	for (const { id: photoId } of entries.flatMap(({ photos }) => photos)) {
		const bytes = await readVariant(library, { photoId, variant: 'original' });
		photoHashes.push(bytes && createHash('sha256').update(bytes).digest('hex'));
	}
	return {
		recordIds: (await journal.database.orm.select().from(records)).map(({ id }) => id).sort(),
		entries: entries.map((entry) => omit(entry, ['isPending'])),
		photoHashes,
		tags: await listTags(journal),
		matchingIds: (await findEntries(journal, 'cafe')).map(({ id }) => id),
		templates: await listTemplates(journal),
		preferences: await loadPreferences(journal),
	};
}

/** What only the device database and a backup hold. */
export async function readLocalContent({ journal }: PhotoLibrary) {
	const revisions = await journal.database.orm.select().from(entryRevisions);
	return {
		history: revisions.map((revision) => omit(revision, ['id'])),
		reminders: await listReminders(journal),
	};
}
