import { range } from 'es-toolkit/math';
import { beforeEach, describe, expect, it } from 'vitest';

import { RequestError } from '@/errors/request-error';

import { addTestEntry } from '../../../test/support/journal';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { getDeviceValue } from '../device-values';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash } from '../entry/entry-updates';
import { eraseJournal } from '../erase-journal';
import { SYNC_CHECKPOINT } from '../sync/sync-values';
import { acceptPlaintextRows, replaceDamagedRows } from '../sync/unreadable-rows';
import {
	proposeNewCode,
	proposeNewKey,
	replaceRecoveryCode,
	turnOnEncryption,
	unlockEncryption,
} from './key-setup';
import { formatRecoveryCode, parseRecoveryCode } from './recovery-code';
import { loadEncryption } from './stored-key';

let account, first, second, id;

beforeEach(async () => {
	account = createSyncAccount();
	[first, second] = await Promise.all([account.openDevice(), account.openDevice()]);
	id = await addTestEntry(first.journal, 'secret words');
	await first.runSync();
	await second.runSync();
});

const getStatus = async ({ keyContext }) => (await loadEncryption(keyContext)).encryptionStatus;
const dumpRows = () => JSON.stringify([...account.getRows().values()]);
const unlockDevice = ({ keyContext, api }, code) => unlockEncryption(keyContext, api, code);
const getUnreadableRows = async ({ journal }) =>
	(await getDeviceValue(journal, SYNC_CHECKPOINT)).unreadableRows;

async function enableEncryption({ keyContext, api }) {
	const proposal = await proposeNewKey(keyContext);
	await turnOnEncryption(keyContext, api, proposal, proposal.recoveryCode);
	return proposal.recoveryCode;
}

describe('a recovery code', () => {
	const secret = Uint8Array.from(range(18));
	const code = formatRecoveryCode(secret);

	it.each([
		code.toLowerCase(),
		code.replaceAll(' ', ''),
		`\n${code.replaceAll(' ', ' – ')} `,
		code.replaceAll('0', 'o').replaceAll('1', 'l'),
	])('is read from %j', (text) => expect(parseRecoveryCode(text)).toEqual(secret));

	it('reveals a wrong character at any index, and a missing one', () => {
		const characters = [...code.replaceAll(' ', '')];
		for (const index of characters.keys())
			expect(() => parseRecoveryCode(characters.with(index, 'Z').join(''))).toThrow('typo');
		expect(() => parseRecoveryCode(code.slice(1))).toThrow('This has 31');
	});

	it('changes nothing if it is another one', async () => {
		const proposal = await proposeNewKey(first.keyContext);
		await expect(turnOnEncryption(first.keyContext, first.api, proposal, code)).rejects.toThrow(
			'just shown',
		);
		expect(account.server.getKey(account.userId)).toBeNull();
		await enableEncryption(first);
		await expect(second.runSync()).rejects.toThrow('recovery code');
		await expect(unlockDevice(second, code)).rejects.toThrow('isn’t this journal’s');
		expect([await getStatus(second), await second.getTexts(id)]).toEqual([
			'locked',
			['secret words'],
		]);
	});

	it('stays replaced after a server restore', async () => {
		const oldCode = await enableEncryption(first);
		const backup = account.server.createSnapshot();
		const proposal = await proposeNewCode(first.keyContext, first.api);
		await replaceRecoveryCode(first.keyContext, first.api, proposal, proposal.recoveryCode);
		account.server.restoreSnapshot(backup);
		await first.runSync();
		await expect(unlockDevice(second, oldCode)).rejects.toThrow('isn’t this journal’s');
		await unlockDevice(second, proposal.recoveryCode);
		expect(await getStatus(second)).toBe('on');
	});
});

describe('turning encryption on', () => {
	it('resumes after an interruption and leaves no plaintext', async () => {
		for (const index of range(8)) await addTestEntry(second.journal, `secret ${index}`);
		await updateEntries(second.journal, [id], moveToTrash);
		await second.runSync();
		await enableEncryption(first);
		let pushCount = 0;
		first.link.transport = ({ method }, execute) => {
			if (method === 'POST' && ++pushCount > 1) throw new RequestError('unreachable');
			return execute();
		};
		await expect(first.runSync({ pushRecordCount: 2 })).rejects.toThrow('reached');
		expect(dumpRows()).toContain('secret');
		first.link.transport = undefined;
		await first.runSync();
		expect(dumpRows()).not.toMatch(/secret |deletedVector/);
	});

	it('keeps the pending entries of a device that was offline', async () => {
		const offlineId = await addTestEntry(second.journal, 'secret offline');
		const code = await enableEncryption(first);
		await first.runSync();
		await expect(second.runSync()).rejects.toThrow('recovery code');
		await unlockDevice(second, code);
		await second.runSync();
		await first.runSync();
		expect(await first.getTexts(offlineId)).toEqual(['secret offline']);
		expect(dumpRows()).not.toContain('secret ');
	});

	it('asks for the code if the keychain has outlived the database', async () => {
		const code = await enableEncryption(first);
		await eraseJournal(first.journal);
		await expect(first.runSync()).rejects.toThrow('recovery code');
		expect(await getStatus(first)).toBe('locked');
		await unlockDevice(first, code);
		expect(await getStatus(first)).toBe('on');
	});

	it('on two devices at once ends with one key', async () => {
		const results = await Promise.allSettled([first, second].map(enableEncryption));
		expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
		expect([await getStatus(first), await getStatus(second)].sort()).toEqual(['locked', 'on']);
	});

	it('survives a restore of the server to its plaintext', async () => {
		const backup = account.server.createSnapshot();
		const code = await enableEncryption(first);
		await first.runSync();
		await expect(second.runSync()).rejects.toThrow('recovery code');
		account.server.restoreSnapshot(backup);
		await expect(second.runSync()).rejects.toThrow('recovery code');
		await first.editText(id, 'secret, edited');
		first.link.transport = ({ body = null }, execute) => {
			expect(JSON.stringify(body)).not.toContain('secret,');
			return execute();
		};
		await first.runSync();
		expect(dumpRows()).not.toContain('deletedVector');
		await unlockDevice(second, code);
		await second.runSync();
		expect(await second.getTexts(id)).toEqual(['secret, edited']);
	});
});

describe('a payload', () => {
	it.each([
		[
			'altered',
			(payload) =>
				payload.slice(0, 40) + (payload[40] === 'A' ? 'B' : 'A') + payload.slice(41),
		],
		['cut short', (payload) => payload.slice(0, -8)],
		['emptied', () => ''],
		['moved from another id', (_payload, otherPayload) => otherPayload],
	])('that was %s is reported and overwrites nothing', async (_name, changePayload) => {
		const otherId = await addTestEntry(first.journal, 'other');
		await enableEncryption(first);
		await first.runSync();
		const payload = changePayload(
			account.getRows().get(id).payload,
			account.getRows().get(otherId).payload,
		);
		account.alterRow(id, { payload });
		await first.runSync();
		expect(await getUnreadableRows(first)).toMatchObject({ [id]: { reason: 'damaged' } });
		expect([await first.getTexts(id), account.getRows().get(id).payload]).toEqual([
			['secret words'],
			payload,
		]);

		await replaceDamagedRows(first.journal);
		await first.runSync();
		expect(await getUnreadableRows(first)).toEqual({});
		expect(account.getRows().get(id).payload).not.toBe(payload);
	});

	it('in plaintext is merged only after the writer accepts it', async () => {
		await second.editText(id, 'forged');
		const backup = account.server.createSnapshot();
		await second.runSync();
		const { payload } = account.getRows().get(id);
		account.server.restoreSnapshot(backup);
		await enableEncryption(first);
		await first.runSync();
		account.alterRow(id, { payload, keyId: null });
		await first.runSync();
		expect(await getUnreadableRows(first)).toMatchObject({ [id]: { reason: 'plaintext' } });
		expect(await first.getTexts(id)).toEqual(['secret words']);

		await acceptPlaintextRows(first.journal);
		await first.runSync();
		expect(await first.getTexts(id)).toEqual(['forged']);
		expect(dumpRows()).not.toContain('deletedVector');
	});
});
