import { expect, it } from 'vitest';

import {
	PHOTO_GRACE_PERIOD_MS,
	TRASH_RETENTION_MS,
	WRITE_LOG_RETENTION_MS,
} from '../../common/api/limits';
import { createRecordWrite } from '../support/api-client';
import { hasPhoto, uploadNewPhoto } from './photo-contract';
import { signIn } from './target';
import type { ContractTarget } from './target';

const HOUR_MS = 3_600_000;

export function definePurgeContract(target: ContractTarget): void {
	async function runMaintenanceAfter(durationMs: number) {
		await target.advanceClock(durationMs);
		await target.runMaintenance();
	}

	it('replaces a deleted record with its tombstone and removes its photos after 30 days', async () => {
		const device = await signIn(target);
		const photoId = await uploadNewPhoto(device);
		const deletion = createRecordWrite({ tombstone: 'counters', photoIds: [photoId] });
		await device.pushRecords([deletion, createRecordWrite()]);
		const since = (await device.pullRecords()).body.cursor;

		await runMaintenanceAfter(TRASH_RETENTION_MS - HOUR_MS);
		expect((await device.pullRecords({ since })).body.rows).toEqual([]);
		expect(await hasPhoto(device, photoId)).toBe(true);

		await runMaintenanceAfter(2 * HOUR_MS);
		const { rows, cursor } = (await device.pullRecords({ since })).body;
		expect(rows).toMatchObject([{ id: deletion.id, payload: 'counters' }]);
		expect(await hasPhoto(device, photoId)).toBe(false);

		await runMaintenanceAfter(2 * TRASH_RETENTION_MS);
		expect((await device.pullRecords({ since: cursor })).body.rows).toEqual([]);
		expect((await device.pullRecords()).body.rows).toHaveLength(2);
	});

	it('spares a record that was restored from the trash', async () => {
		const device = await signIn(target);
		const write = createRecordWrite();
		const { results } = (await device.pushRecords([{ ...write, tombstone: 'counters' }])).body;
		await device.pushRecords([{ ...write, baseUpdatedAt: results[0].updatedAt }]);
		await runMaintenanceAfter(2 * TRASH_RETENTION_MS);
		expect((await device.pullRecords()).body.rows).toMatchObject([{ payload: write.payload }]);
	});

	it('removes the photos of a purged record at once, unless another record has them', async () => {
		const device = await signIn(target);
		const [ownId, sharedId] = [await uploadNewPhoto(device), await uploadNewPhoto(device)];
		const writes = [{ photoIds: [ownId, sharedId] }, { photoIds: [sharedId] }].map(
			createRecordWrite,
		);
		const [{ id, updatedAt }] = (await device.pushRecords(writes)).body.results;
		await device.pushRecords([
			createRecordWrite({ id, baseUpdatedAt: updatedAt, isPurged: true }),
		]);
		expect([await hasPhoto(device, ownId), await hasPhoto(device, sharedId)]).toEqual([
			false,
			true,
		]);
	});

	it('removes a photo that no record references after the grace period', async () => {
		const device = await signIn(target);
		const photoIds = await Promise.all([0, 1, 2].map(() => uploadNewPhoto(device)));
		const checkPhotos = () => Promise.all(photoIds.map((id) => hasPhoto(device, id)));
		await runMaintenanceAfter(PHOTO_GRACE_PERIOD_MS - HOUR_MS);
		const write = createRecordWrite({ photoIds: photoIds.slice(0, 2) });
		const [{ updatedAt }] = (await device.pushRecords([write])).body.results;
		await runMaintenanceAfter(2 * HOUR_MS);
		await device.pushRecords([{ ...write, baseUpdatedAt: updatedAt, photoIds: [photoIds[0]] }]);
		await runMaintenanceAfter(HOUR_MS);
		expect(await checkPhotos()).toEqual([true, true, false]);
		await runMaintenanceAfter(PHOTO_GRACE_PERIOD_MS);
		expect(await checkPhotos()).toEqual([true, false, false]);
	});

	it('accepts a cursor until 90 days after the next write', async () => {
		const device = await signIn(target);
		const since = (await device.pullRecords()).body.cursor;
		await runMaintenanceAfter(2 * WRITE_LOG_RETENTION_MS);
		await device.pushRecords([createRecordWrite()]);
		await runMaintenanceAfter(WRITE_LOG_RETENTION_MS - HOUR_MS);
		expect((await device.pullRecords({ since })).status).toBe(200);
		await runMaintenanceAfter(2 * HOUR_MS);
		expect((await device.pullRecords({ since })).status).toBe(410);
	});
}
