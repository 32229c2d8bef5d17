// Writes the fixtures of the version in package.json with the product's own code. Needs pg_dump.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { encodeState } from '@/db/state-codec';
import { fetchAccountKey } from '@/services/encryption/key-registration';
import { proposeNewKey, turnOnEncryption } from '@/services/encryption/key-setup';
import { loadEncryption } from '@/services/encryption/stored-key';
import { loadEntry } from '@/services/entry/entry-store';
import { setOriginalUploads } from '@/services/photo/photo-settings';
import { uploadDuePhotos } from '@/services/photo/uploader';
import { publishEntry } from '@/services/publishing/publish-entry';
import { selectRecords } from '@/services/record/record-store';
import { encodeRecord } from '@/services/sync/payload';
import type { Entry } from '@/types/entry';

import { version } from '../../package.json';
import { exportArchive } from '../support/import';
import { startTestServer, type TestServer } from '../support/server';
import {
	FIXTURE_DIRECTORY,
	type FixtureDevice,
	openDevice,
	readLocalContent,
	readSyncedContent,
} from './fixture-device';
import { writeSampleJournal } from './sample-journal';

const OUTPUT_DIRECTORY = path.join(FIXTURE_DIRECTORY, version);

async function writeFixture(name: string, content: string | Uint8Array): Promise<void> {
	const filePath = path.join(OUTPUT_DIRECTORY, name);
	await mkdir(path.dirname(filePath), { recursive: true });
	await writeFile(filePath, content);
}

function writeJsonFixture(name: string, value: unknown): Promise<void> {
	return writeFixture(name, `${JSON.stringify(value, null, '\t')}\n`);
}

async function createSyncedAccount(server: TestServer, email: string, isEncrypted: boolean) {
	const { token, user } = await server.createAccount(email);
	const device = await openDevice({ serverUrl: server.url, token, userId: user.id });
	const { library, keyContext, api } = device;
	const key = isEncrypted ? await proposeNewKey(keyContext) : null;
	if (key) await turnOnEncryption(keyContext, api, key, key.recoveryCode);
	const entry = await loadEntry(library.journal, await writeSampleJournal(library));
	if (!entry) throw new Error('writeSampleJournal returned the id of no entry');
	await setOriginalUploads(library, true);
	await device.runSync();
	await uploadDuePhotos(library, { isOnline: async () => true });
	const expected = {
		email,
		userId: user.id,
		recoveryCode: key?.recoveryCode ?? null,
		synced: await readSyncedContent(library),
		local: await readLocalContent(library),
	};
	return { device, entry, expected };
}

/** The key, the records and the photo files as the device sends them. */
async function readPayloads({ api, keyContext, library }: FixtureDevice, { photos }: Entry) {
	const { cipher } = await loadEncryption(keyContext);
	const rows = await selectRecords(library.journal.database.orm);
	const encoding = rows.map(({ id, state }) =>
		encodeRecord(cipher, { id, baseUpdatedAt: null, json: encodeState(state) }),
	);
	const downloads = photos.map(async ({ id }) => {
		const { bytes } = await api.requestBytes({ method: 'GET', path: `/photos/${id}/original` });
		return { photoId: id, base64: Buffer.from(bytes).toString('base64') };
	});
	return {
		key: await fetchAccountKey(api),
		records: await Promise.all(encoding),
		originals: await Promise.all(downloads),
	};
}

function dumpDatabase(url: string): string {
	const flags = ['--column-inserts', '--no-owner', '--no-privileges'];
	// Comments, psql commands and settings depend on the version of pg_dump.
	return execFileSync('pg_dump', [...flags, url], { encoding: 'utf8' }).replace(
		/^(--.*|\\.*|SET .*|)\n/gm,
		'',
	);
}

async function generateFixtures(server: TestServer): Promise<void> {
	const plain = await createSyncedAccount(server, 'plain@example.com', false);
	const encrypted = await createSyncedAccount(server, 'encrypted@example.com', true);
	const { library, api, connection } = plain.device;
	const page = await publishEntry(library, api, plain.entry, {
		hasPlace: true,
		hasWeather: true,
		appearance: {
			fontFamily: 'serif',
			fontSize: 20,
			locale: { languageTag: 'en-GB', usesFahrenheit: false },
		},
	});

	await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
	await writeJsonFixture('expected.json', {
		generatedAt: Date.now(),
		pagePath: new URL(page.url).pathname,
		accounts: { plain: plain.expected, encrypted: encrypted.expected },
	});
	await writeFixture('device.db.gz', gzipSync(connection.sqlite.serialize()));
	for (const name of await library.files.listFiles())
		await writeFixture(`device-photos/${name}`, (await library.files.readFile(name)) ?? '');
	await writeFixture('backup.zip', (await exportArchive(library)).zip);
	for (const [name, { device, entry }] of Object.entries({ plain, encrypted }))
		await writeJsonFixture(`${name}-payloads.json`, await readPayloads(device, entry));
	await writeFixture('server.sql', dumpDatabase(server.database.url));
	await cp(server.photoDirectory, path.join(OUTPUT_DIRECTORY, 'server-photos'), {
		recursive: true,
	});
}

void startTestServer().then((server) => generateFixtures(server).finally(server.close));
