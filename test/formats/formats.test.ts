import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { mapValues } from 'es-toolkit/object';
import { describe, expect, it, onTestFinished } from 'vitest';

import { getDeviceValue } from '@/services/device-values';
import { fetchAccountKey } from '@/services/encryption/key-registration';
import { unlockEncryption } from '@/services/encryption/key-setup';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-values';

import { readConfig } from '../../server/config';
import { startServer } from '../../server/start-server';
import { startFakeApiServer } from '../fake-api/http-server';
import { createApiClient } from '../support/api-client';
import { queryDatabase } from '../support/database';
import {
	createZip,
	extractZip,
	importFileTree,
	listAllEntries,
	openTestLibrary,
} from '../support/import';
import { addTestEntry, openTestJournal } from '../support/journal';
import { MIGRATIONS, openNodeConnection } from '../support/node-sqlite';
import { createTestPhotoLibrary } from '../support/photos';
import { createServerEnvironment, TEST_PASSWORD } from '../support/server-environment';
import {
	FIXTURE_DIRECTORY,
	openDevice,
	readLocalContent,
	readSyncedContent,
} from './fixture-device';

const ALL_ROWS_SQL = `SELECT schema_to_xml('public', true, false, '')`;

async function expectWholeJournal(library, account) {
	expect(await readSyncedContent(library)).toMatchObject(account.synced);
	expect(await readLocalContent(library)).toMatchObject(account.local);
}

async function syncNewDevice(serverUrl, token, { userId, recoveryCode }) {
	const device = await openDevice({ serverUrl, token, userId });
	if (recoveryCode) await unlockEncryption(device.keyContext, device.api, recoveryCode);
	await device.runSync();
	return device;
}

async function servePayloads({ key, records, originals }) {
	const server = await startFakeApiServer();
	onTestFinished(() => server.close());
	const { token } = await server.createAccount();
	const client = createApiClient(server.url, token);
	if (key) await client.sendRequest('POST', '/account/key', key);
	await client.pushRecords(records);
	for (const { photoId, base64 } of originals) {
		const query = { photoId, variant: 'original', ...(key && { keyId: key.keyId }) };
		await client.uploadPhoto(Buffer.from(base64, 'base64'), query);
	}
	return { serverUrl: server.url, token, client };
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('data of release %s', (release) => {
	const getPath = (...names) => path.join(FIXTURE_DIRECTORY, release, ...names);
	const readJson = (name) => JSON.parse(readFileSync(getPath(name), 'utf8'));
	const { accounts, generatedAt, pagePath } = readJson('expected.json');

	describe('the device database', () => {
		const openConnection = () =>
			openNodeConnection(gunzipSync(readFileSync(getPath('device.db.gz'))));

		it('opens whole', async () => {
			const journal = await openTestJournal({ connection: openConnection() });
			const library = createTestPhotoLibrary(journal);
			for (const name of readdirSync(getPath('device-photos')))
				await library.files.writeFile(name, readFileSync(getPath('device-photos', name)));
			await expectWholeJournal(library, accounts.plain);
		});

		it('is refused and left untouched if it is newer', async () => {
			const { sqlite, ...connection } = openConnection();
			sqlite.pragma(`user_version = ${MIGRATIONS.length + 1}`);
			const bytes = sqlite.serialize();
			await expect(
				openTestJournal({ connection: { ...connection, close: async () => undefined } }),
			).rejects.toThrow('newer version of Yestern');
			expect(sqlite.serialize().equals(bytes)).toBe(true);
		});
	});

	describe('the server database', () => {
		async function restoreEnvironment() {
			const environment = await createServerEnvironment({ LOG_LEVEL: 'silent' });
			onTestFinished(environment.close);
			await queryDatabase(
				environment.database.url,
				readFileSync(getPath('server.sql'), 'utf8'),
			);
			cpSync(getPath('server-photos'), environment.photoDirectory, { recursive: true });
			return { pool: environment.pool, config: readConfig(environment.variables) };
		}

		it('opens whole', async () => {
			const { config } = await restoreEnvironment();
			// At a later time the server would purge Trash.
			const server = await startServer(config, { getTime: () => generatedAt });
			onTestFinished(server.close);
			const { sendRequest } = createApiClient(server.url);
			for (const account of Object.values(accounts)) {
				const credentials = { email: account.email, password: TEST_PASSWORD };
				const { body } = await sendRequest('POST', '/auth/login', credentials);
				const { library } = await syncNewDevice(server.url, body.token, account);
				expect(await readSyncedContent(library)).toMatchObject(account.synced);
			}
			expect(String((await sendRequest('GET', pagePath)).bytes)).toContain('by the river');
		});

		it('is refused and left untouched if it is newer', async () => {
			const { pool, config } = await restoreEnvironment();
			await pool.query(`INSERT INTO schema_migrations (name) VALUES ('9999-future.sql')`);
			const { rows } = await pool.query(ALL_ROWS_SQL);
			await expect(startServer(config)).rejects.toThrow('newer version of Yestern');
			expect((await pool.query(ALL_ROWS_SQL)).rows).toEqual(rows);
		});
	});

	describe.each(Object.entries(accounts))('%s payloads', (name, account) => {
		const payloads = readJson(`${name}-payloads.json`);

		it('open whole', async () => {
			const { serverUrl, token } = await servePayloads(payloads);
			const { library } = await syncNewDevice(serverUrl, token, account);
			expect(await readSyncedContent(library)).toMatchObject(account.synced);
		});

		it('are reported, and neither merged nor overwritten, if they are newer', async () => {
			const records = payloads.records.map((record) => ({ ...record, formatVersion: 99 }));
			const { serverUrl, token, client } = await servePayloads({ ...payloads, records });
			const { body } = await client.pullRecords();
			const { library, runSync } = await syncNewDevice(serverUrl, token, account);
			await addTestEntry(library.journal, 'Written here', { id: records[0].id });
			await runSync();

			const { unreadableRows } = await getDeviceValue(library.journal, SYNC_CHECKPOINT);
			expect(Object.values(unreadableRows)).toMatchObject(
				records.map(() => ({ reason: 'newerFormat' })),
			);
			expect(await listAllEntries(library)).toMatchObject([{ texts: ['Written here'] }]);
			expect((await client.pullRecords()).body).toEqual(body);
		});
	});

	it('a wrapped key is refused and left untouched if it is newer', async () => {
		const { userId, recoveryCode } = accounts.encrypted;
		const payloads = readJson('encrypted-payloads.json');
		const key = { ...payloads.key, wrappedKey: payloads.key.wrappedKey.replace(/^\d+/, '99') };
		const { serverUrl, token } = await servePayloads({ ...payloads, key });
		const { api, keyContext } = await openDevice({ serverUrl, token, userId });
		await expect(unlockEncryption(keyContext, api, recoveryCode)).rejects.toThrow(
			'newer Yestern',
		);
		expect(await fetchAccountKey(api)).toEqual(key);
	});

	describe('the backup', () => {
		const zip = readFileSync(getPath('backup.zip'));

		it('opens whole', async () => {
			const library = await openTestLibrary();
			expect((await importFileTree(library, { 'backup.zip': zip })).warnings).toEqual([]);
			await expectWholeJournal(library, accounts.plain);
		});

		it('is refused and adds nothing if it is newer', async () => {
			const library = await openTestLibrary();
			const files = mapValues(await extractZip(zip), (bytes, name) =>
				name.endsWith('.json')
					? JSON.stringify({ ...JSON.parse(bytes), version: 99 })
					: bytes,
			);
			await expect(
				importFileTree(library, { 'backup.zip': await createZip(files) }),
			).rejects.toThrow('newer version of Yestern');
			expect((await readSyncedContent(library)).recordIds).toEqual([]);
			expect(await library.files.listFiles()).toEqual([]);
		});
	});
});
