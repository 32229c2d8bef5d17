import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { encodeState } from '@/db/state-codec';
import { aesGcm } from '@/platform/aes-gcm/index.web';

import { exportArchive } from '../../../test/support/import';
import { addTestEntry } from '../../../test/support/journal';
import { createTestPhotoLibrary } from '../../../test/support/photos';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { createAccountCipher } from '../encryption/account-cipher';
import { FIELD_SCHEMAS } from '../entry/entry-fields';
import { createEntryState, loadEntry } from '../entry/entry-store';
import { recordStateSchema } from '../record/record-schema';
import { loadRecord } from '../record/record-store';
import { updateIndex } from '../search/indexer';
import { decodeRow, encodeRecord } from './payload';

const SAMPLING = { seed: 11, numRuns: 100 };

const textArbitrary = fc.string({
	unit: fc.oneof(
		fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
		fc.constantFrom('\ud800', '\0', '\ufeff', '"', '\\', '"photo:', '#tag '),
	),
});
const keyArbitrary = fc.constantFrom('a', 'b', '', '}', '__proto__', 'constructor', 'toString');
const counterArbitrary = fc.constantFrom(0, 1, 2, 0.5, 2 ** 53, 1e308);
const numberArbitrary = fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.integer());
const versionShape = { writerId: keyArbitrary, counter: counterArbitrary };
const vectorArbitrary = fc
	.array(fc.tuple(keyArbitrary, counterArbitrary), { maxLength: 3 })
	.map(Object.fromEntries);

function createFieldArbitrary(nameArbitrary, value) {
	return fc.tuple(nameArbitrary, fc.record({ ...versionShape, value }));
}

const fieldArbitrary = fc.oneof(
	createFieldArbitrary(
		fc.oneof(keyArbitrary, fc.constantFrom(...Object.keys(FIELD_SCHEMAS))),
		fc.oneof(numberArbitrary, fc.jsonValue({ maxDepth: 2 })),
	),
	createFieldArbitrary(
		fc.constant('date'),
		fc.record({
			createdAt: fc.integer({ min: -4e13, max: 3e14 }),
			timeZone: fc.oneof(keyArbitrary, fc.constantFrom('Pacific/Kiritimati', 'Mars/Base')),
		}),
	),
	createFieldArbitrary(
		textArbitrary.map((tag) => `tag:${tag}`),
		fc.boolean(),
	),
	createFieldArbitrary(
		fc.oneof(fc.uuid(), textArbitrary).map((photoId) => `photo:${photoId}`),
		fc.record({
			position: numberArbitrary,
			width: numberArbitrary,
			height: numberArbitrary,
			exif: fc.constant({}),
		}),
	),
);

const groupValuesArbitrary = fc
	.array(fieldArbitrary)
	.map((fields) => Object.fromEntries(fields.map(([name, field]) => [name, field.value])));

/** States of the right shape that no device would write. */
const stateJsonArbitrary = fc
	.record({
		kind: fc.constantFrom('entry', 'entry', 'entry', 'template'),
		vector: vectorArbitrary,
		deletedVector: vectorArbitrary,
		texts: fc.array(fc.record({ ...versionShape, text: textArbitrary }), { maxLength: 3 }),
		fields: fc.array(fieldArbitrary).map(Object.fromEntries),
		fieldGroups: fc.array(fc.record({ ...versionShape, values: groupValuesArbitrary }), {
			maxLength: 2,
		}),
	})
	.map((state) => JSON.stringify(state));

const payloadArbitrary = fc.oneof(
	{ weight: 8, arbitrary: stateJsonArbitrary },
	fc.tuple(stateJsonArbitrary, fc.nat(300)).map(([json, length]) => json.slice(0, length)),
	fc.json(),
);

async function createCipher() {
	return createAccountCipher(await aesGcm.importKey(new Uint8Array(32)), 'key', 'user');
}

async function encodeText(cipher, text) {
	const id = randomUUID();
	const entry = { id, text, date: { createdAt: 0, timeZone: 'UTC' } };
	const state = createEntryState(entry, { writerId: 'a', time: 1 });
	const record = { id, baseUpdatedAt: null, json: encodeState(state) };
	return { state, row: await encodeRecord(cipher, record) };
}

it.each([false, true])('carries any text unchanged (encrypted: %s)', async (isEncrypted) => {
	const cipher = isEncrypted ? await createCipher() : null;
	const property = fc.asyncProperty(textArbitrary, async (text) => {
		const { state, row } = await encodeText(cipher, text);
		expect(row).toMatchObject({ tombstone: null, isPurged: false, photoIds: [] });
		expect((await decodeRow(cipher, row)).state).toEqual(state);
	});
	await fc.assert(property, SAMPLING);
});

it('reports ciphertext that was altered or truncated anywhere', async () => {
	const cipher = await createCipher();
	const { row } = await encodeText(cipher, 'Rain.');
	const property = fc.asyncProperty(fc.nat(), fc.nat(7), async (offset, bitIndex) => {
		const bytes = Buffer.from(row.payload, 'base64');
		bytes[offset % bytes.length] ^= 1 << bitIndex;
		for (const payload of [
			bytes.toString('base64'),
			row.payload.slice(0, offset % bytes.length),
		])
			expect(await decodeRow(cipher, { ...row, payload })).toBe('damaged');
	});
	await fc.assert(property, SAMPLING);
});

it.each([false, true])(
	'finishes a sync, an index update and a backup after any payload (record held: %s)',
	async (isHeld) => {
		const property = fc.asyncProperty(payloadArbitrary, async (payload) => {
			const account = createSyncAccount();
			const { journal, link, runSync } = await account.openDevice();
			const heldId = await addTestEntry(journal, 'Rain.');
			await runSync();
			const id = isHeld ? heldId : randomUUID();
			account.alterRow(id, { ...account.getRows().get(heldId), id, payload });
			const laterId = await addTestEntry(journal, 'Sun.');
			let requestCount = 0;
			link.transport = (_request, execute) => {
				expect(++requestCount).toBeLessThan(10);
				return execute();
			};

			await runSync();
			await updateIndex(journal);
			await exportArchive(createTestPhotoLibrary(journal));
			expect(account.getRows().has(laterId)).toBe(true);
			expect((await loadEntry(journal, heldId))?.texts).toContain('Rain.');
			const record = await loadRecord(journal, id);
			if (record) recordStateSchema.parse(record.state);
			await journal.database.close();
		});
		await fc.assert(property, { ...SAMPLING, numRuns: 40 });
	},
);
