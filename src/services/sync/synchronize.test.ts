import { range } from 'es-toolkit/math';
import { beforeEach, describe, expect, it } from 'vitest';

import { RequestError } from '@/errors/request-error';
import { DAY_MS } from '@common/time-zone';

import { addTestEntry } from '../../../test/support/journal';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { getDeviceValue } from '../device-values';
import { loadEntries, loadEntry, updateEntries } from '../entry/entry-store';
import { moveToTrash, setEntryFields } from '../entry/entry-updates';
import { purgeExpiredTrash } from '../entry/trash-purge';
import { loadPreferences, saveTypography } from '../preferences';
import { countPendingEntries, countStoredEntries } from './sync-counts';
import { SERVER_RESET_COUNT, SYNC_CHECKPOINT } from './sync-values';

let account, first, second, id;

beforeEach(async () => {
	account = createSyncAccount({ quotaBytes: 80_000 });
	[first, second] = await Promise.all([account.openDevice(), account.openDevice(DAY_MS)]);
	id = await addTestEntry(first.journal, 'A');
	await first.runSync();
	await second.runSync();
});

const syncInOrder = async (...devices) => {
	for (const device of devices) await device.runSync();
};

describe('two devices', () => {
	it('end with the text typed while an earlier push was held', async () => {
		await first.editText(id, 'AA');
		first.link.transport = async ({ method }, execute) => {
			if (method === 'POST') await first.editText(id, 'AAA');
			return execute();
		};
		await syncInOrder(first, second);
		expect([await first.getTexts(id), await second.getTexts(id)]).toEqual([['AAA'], ['AAA']]);
	});

	it('pass on an edit from a device that can no longer write', async () => {
		await first.editText(id, 'saved before the storage filled');
		await first.journal.database.orm.run('pragma query_only = on');
		await expect(first.runSync()).rejects.toThrow('readonly');
		await second.runSync();
		expect(await second.getTexts(id)).toEqual(['saved before the storage filled']);
	});

	it('revert nothing when one returns after 40 days', async () => {
		const deletedId = await addTestEntry(first.journal, 'to delete');
		const lateId = await addTestEntry(first.journal, 'to edit late');
		await syncInOrder(first, second);
		await first.editText(id, 'edited');
		await updateEntries(first.journal, [deletedId], moveToTrash);
		await first.runSync();
		account.clock.time += 40 * DAY_MS;
		account.server.purge();
		await second.editText(lateId, 'edited late');
		await syncInOrder(second, first);
		for (const { journal } of [first, second]) {
			const entries = await loadEntries(journal, [id, deletedId, lateId]);
			expect(entries.map(({ texts }) => texts)).toEqual([['edited'], ['edited late']]);
		}
	});

	it('keep a star and an edit without a conflict', async () => {
		await first.editText(id, 'edited');
		await updateEntries(second.journal, [id], setEntryFields({ starred: true }));
		await syncInOrder(first, second, first);
		expect(await loadEntry(first.journal, id)).toMatchObject({
			texts: ['edited'],
			starred: true,
			isPending: false,
		});
	});

	it('take the account’s font in place of an untouched default', async () => {
		await saveTypography(first.journal, { fontFamily: 'roboto', fontSize: 20 });
		await saveTypography(second.journal, { fontSize: 22 });
		const third = await account.openDevice(2 * DAY_MS);
		await syncInOrder(first, second, third, first);
		for (const { journal } of [first, second, third])
			expect(await loadPreferences(journal)).toMatchObject({
				fontFamily: 'roboto',
				fontSize: 22,
			});
	});
});

describe('a faulty server', () => {
	it('gets all 50 entries back after a restore', async () => {
		const backup = account.server.createSnapshot();
		for (const index of range(49)) await addTestEntry(first.journal, `entry ${index}`);
		await first.runSync();
		account.server.restoreSnapshot(backup);
		const progress = [];
		await first.runSync({ pushRecordCount: 10, onProgress: (item) => progress.push(item) });
		expect([await countStoredEntries(first.journal), account.getRows().size]).toEqual([50, 50]);
		expect(await getDeviceValue(first.journal, SERVER_RESET_COUNT)).toBe(1);
		expect(progress.at(-1)).toEqual({ direction: 'push', completedCount: 49, totalCount: 49 });
	});

	it('refuses entries without blocking the others', async () => {
		for (const index of range(30))
			await addTestEntry(first.journal, 'x'.repeat(90_000), {
				id: `00000000-0000-4000-8000-${1e11 + index}`,
			});
		const malformedId = await addTestEntry(first.journal, 'text', { id: 'not-a-uuid' });
		const acceptedId = await addTestEntry(first.journal, 'small');
		const { rejections } = await first.runSync({ pushRecordCount: 1 });
		expect(rejections.get('00000000-0000-4000-8000-100000000000').error.code).toBe(
			'quota_exceeded',
		);
		expect(rejections.get(malformedId).error.code).toBe('invalid_request');
		expect([...account.getRows().keys()]).toEqual([id, acceptedId]);
		expect(await countPendingEntries(first.journal)).toBe(31);
	});

	it('gets smaller requests behind a proxy that limits bodies', async () => {
		for (const index of range(9)) await addTestEntry(first.journal, `entry ${index}`);
		first.link.transport = ({ body }, execute) => {
			if (body?.records.length > 2) throw new RequestError('too_large');
			return execute();
		};
		await first.runSync();
		expect(account.getRows().size).toBe(10);
	});

	it('is compared again after losing a row without a restore', async () => {
		account.getRows().delete(id);
		await first.editText(id, 'edited');
		await expect(first.runSync()).rejects.toThrow('problem');
		await syncInOrder(first, second);
		expect(await second.getTexts(id)).toEqual(['edited']);
	});
});

describe('a row from another version', () => {
	it.each([
		['newerFormat', { formatVersion: 99, payload: 'future' }],
		['damaged', { payload: '{"kind":' }],
	])('is reported as %s and never overwritten', async (reason, changes) => {
		account.alterRow(id, changes);
		await first.editText(id, 'edited');
		await addTestEntry(first.journal, 'other');
		await first.runSync();
		expect((await getDeviceValue(first.journal, SYNC_CHECKPOINT)).unreadableRows).toMatchObject(
			{ [id]: { reason } },
		);
		expect([account.getRows().get(id).payload, account.getRows().size]).toEqual([
			changes.payload,
			2,
		]);
		expect(await loadEntry(first.journal, id)).toMatchObject({
			text: 'edited',
			isPending: true,
		});
	});

	it('keeps the fields that this version does not know', async () => {
		const state = JSON.parse(account.getRows().get(id).payload);
		state.fields.mood = { writerId: 'future', counter: 1, value: 'calm' };
		account.alterRow(id, { payload: JSON.stringify({ ...state, notebook: 7 }) });
		await first.editText(id, 'edited');
		await first.runSync();
		expect(JSON.parse(account.getRows().get(id).payload)).toMatchObject({
			notebook: 7,
			texts: [{ text: 'edited' }],
			fields: { mood: { value: 'calm' } },
		});
	});
});

describe('the device’s purge', () => {
	const purgeAfterDays = async ({ journal }, dayCount) => {
		account.clock.time += dayCount * DAY_MS;
		await purgeExpiredTrash(journal);
		return countStoredEntries(journal);
	};

	it('takes 30 days without an account', async () => {
		const device = await account.openDevice();
		await updateEntries(
			device.journal,
			[await addTestEntry(device.journal, 'text')],
			moveToTrash,
		);
		expect([await purgeAfterDays(device, 29), await purgeAfterDays(device, 1)]).toEqual([1, 0]);
	});

	it('takes 30 days when the deleting device’s clock is a year behind', async () => {
		const slowDevice = await account.openDevice(-365 * DAY_MS);
		await slowDevice.runSync();
		await updateEntries(slowDevice.journal, [id], moveToTrash);
		await syncInOrder(slowDevice, first);
		expect([await purgeAfterDays(first, 29), await purgeAfterDays(first, 1)]).toEqual([1, 0]);
	});
});
