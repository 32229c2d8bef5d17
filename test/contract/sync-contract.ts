import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { PULL_PAGE_BYTES } from '../../common/api/limits';
import {
	pullResponseSchema,
	pushResponseSchema,
	putRecordResponseSchema,
} from '../../common/api/sync';
import { createApiClient, createRecordWrite } from '../support/api-client';
import { signIn } from './target';
import type { ContractTarget } from './target';

export function defineSyncContract(target: ContractTarget): void {
	it('returns every payload unchanged, in write order', async () => {
		const device = await signIn(target);
		const payloads = [
			'',
			'NULL',
			'今日は晴れ مرحبا 👨‍👩‍👧',
			`{"a":"\\u0000"}\r\n'); --`,
			'\ufeff\\x00',
		];
		const writes = payloads.map((payload) => createRecordWrite({ payload, formatVersion: 7 }));
		const { results, writeId } = pushResponseSchema.parse(
			(await device.pushRecords(writes)).body,
		);
		const page = pullResponseSchema.parse((await device.pullRecords()).body);
		expect(page.rows).toEqual(
			writes.map(({ id, payload, formatVersion, keyId }, index) => {
				return {
					id,
					payload,
					formatVersion,
					keyId,
					writeId,
					updatedAt: results[index].updatedAt,
				};
			}),
		);
		expect(page).toMatchObject({ hasMore: false, recordCount: writes.length });
		expect((await device.pullRecords({ since: page.cursor })).body.rows).toEqual([]);
	});

	it('answers a PUT on a stale base with 409 and keeps the stored payload', async () => {
		const device = await signIn(target);
		const path = `/entries/${randomUUID()}`;
		const putEntry = (baseUpdatedAt: number | null, payload: string) =>
			device.sendRequest('PUT', path, { baseUpdatedAt, payload });
		expect((await putEntry(1, 'no such base')).status).toBe(409);
		const { updatedAt } = putRecordResponseSchema.parse((await putEntry(null, 'first')).body);
		expect((await putEntry(updatedAt, 'second')).status).toBe(200);
		expect((await putEntry(updatedAt, 'stale')).status).toBe(409);
		expect((await putEntry(null, 'stale')).body.error.code).toBe('stale_base');
		const { body } = await device.pullRecords();
		expect(body).toMatchObject({ rows: [{ payload: 'second' }], recordCount: 1 });
	});

	it('accepts exactly one of several concurrent writes on one base', async () => {
		const device = await signIn(target);
		const write = createRecordWrite();
		const responses = await Promise.all(range(8).map(() => device.pushRecords([write])));
		expect(countBy(responses, ({ body }) => body.results[0].status)).toEqual({
			200: 1,
			409: 7,
		});
	});

	it('lets no refused record block the rest of its batch', async () => {
		const device = await signIn(target);
		const overrides = [{ baseUpdatedAt: 5 }, { payload: 'a\0b' }, { tombstone: '\ud83d' }, {}];
		const { results } = (await device.pushRecords(overrides.map(createRecordWrite))).body;
		expect(results.map(({ status }) => status)).toEqual([409, 400, 400, 200]);
		expect((await device.pullRecords()).body.rows).toMatchObject([{ id: results[3].id }]);
	});

	it('shows a reader every write of concurrent writers exactly once', async () => {
		const device = await signIn(target);
		const writes = range(30).map(() => createRecordWrite());
		const pushes = Promise.all(writes.map((write) => device.pushRecords([write])));
		const pulledIds: string[] = [];
		for (let since = ''; pulledIds.length < writes.length;) {
			const { body } = await device.pullRecords({ since, timeoutSeconds: '50' });
			pulledIds.push(...body.rows.map(({ id }) => id));
			since = body.cursor;
		}
		await pushes;
		expect(pulledIds.sort()).toEqual(writes.map(({ id }) => id).sort());
	});

	it('keeps updatedAt increasing when its clock goes back', async () => {
		const device = await signIn(target);
		await device.pushRecords([createRecordWrite()]);
		const { cursor } = (await device.pullRecords()).body;
		await target.advanceClock(-3_600_000);
		await device.pushRecords([createRecordWrite()], cursor);
		await target.advanceClock(3_600_000);
		expect((await device.pullRecords({ since: cursor })).body.rows).toHaveLength(1);
	});

	it.each([
		['rows', { limit: '2' }, 'x'],
		['bytes', {}, 'x'.repeat(PULL_PAGE_BYTES / 2)],
	])('bounds a page by %s', async (_name, query, payload) => {
		const device = await signIn(target);
		await device.pushRecords(range(3).map(() => createRecordWrite({ payload })));
		const first = (await device.pullRecords(query)).body;
		const second = (await device.pullRecords({ ...query, since: first.cursor })).body;
		expect([first.rows.length, first.hasMore]).toEqual([2, true]);
		expect([second.rows.length, second.hasMore]).toEqual([1, false]);
	});

	it('omits only the payloads that a known write stored', async () => {
		const device = await signIn(target);
		const writes = [createRecordWrite(), createRecordWrite()];
		const { writeId, results } = (await device.pushRecords(writes)).body;
		await device.pushRecords([
			{ ...writes[1], baseUpdatedAt: results[1].updatedAt, payload: 'new' },
		]);
		const { rows } = (await device.pullRecords({ knownWriteIds: `${randomUUID()},${writeId}` }))
			.body;
		expect(rows).toMatchObject([{ writeId, payload: null }, { payload: 'new' }]);
	});

	it('answers a cursor from another history with 410 and writes nothing', async () => {
		const device = await signIn(target);
		const cursor = `1.${randomUUID()}`;
		const write = createRecordWrite();
		const responses = await Promise.all([
			device.pullRecords({ since: cursor }),
			device.pushRecords([write], cursor),
			device.sendRequest('PUT', `/entries/${write.id}`, { ...write, cursor }),
		]);
		expect(responses.map(({ status }) => status)).toEqual([410, 410, 410]);
		expect((await device.pullRecords()).body.rows).toEqual([]);
	});

	it('holds a long poll until another device writes, or until its timeout', async () => {
		const { token } = await target.createAccount();
		const reader = createApiClient(target.urls.slice(0, 1), token);
		const heldPoll = reader.pullRecords({ timeoutSeconds: '50' });
		expect((await reader.pullRecords({ timeoutSeconds: '0.05' })).body.rows).toEqual([]);
		await createApiClient(target.urls.slice(-1), token).pushRecords([createRecordWrite()]);
		expect((await heldPoll).body.rows).toHaveLength(1);
	});
}
