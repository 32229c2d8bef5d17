import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { runTransaction } from '../../server/db/pool';
import { authenticateToken } from '../../server/services/account/sessions';
import { lookUpRecords } from '../../server/services/sync/record-lookup';
import { RECORD_OVERHEAD_BYTES } from '../../server/services/sync/write-plan';
import { createApiClient, createRecordWrite } from '../support/api-client';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function signIn(email?: string) {
	const account = await server.createAccount(email);
	const session = await authenticateToken(server.context, account.token);
	return { ...account, session, ...createApiClient([server.url], account.token) };
}

/** Resolves once the server has read an empty page for the poll. */
async function holdPoll(device, query = {}) {
	const spy = vi.spyOn(server.context.pool, 'query');
	const response = device.pullRecords({ timeoutSeconds: '50', ...query });
	const findPageRead = () => spy.mock.calls.findIndex(([{ name }]) => name === 'select-page');
	await expect.poll(findPageRead).not.toBe(-1);
	await spy.mock.results[findPageRead()].value;
	spy.mockRestore();
	return { response };
}

/** As another server process does, before its notification arrives. */
function revokeSilently({ session }) {
	return server.pool.query('DELETE FROM sessions WHERE id = $1', [session.id]);
}

it.each([
	['every row', {}],
	['one row', { limit: '1' }],
])('answers a long poll for %s as it answers a later pull', async (_name, query) => {
	const writer = await signIn();
	const reader = await signIn(writer.email);
	const write = createRecordWrite();
	const { results } = (await writer.pushRecords([write])).body;
	const since = (await reader.pullRecords()).body.cursor;
	const polls = [
		await holdPoll(reader, { since, ...query }),
		await holdPoll(writer, { since, ...query }),
	];
	await writer.pushRecords([
		{ ...write, baseUpdatedAt: results[0].updatedAt, payload: '今日は "晴れ"' },
		createRecordWrite({ formatVersion: 3 }),
	]);
	const { body } = await reader.pullRecords({ since, ...query });
	for (const { response } of polls) expect((await response).body).toEqual(body);
});

it('gives a push to no long poll whose session has been revoked', async () => {
	const writer = await signIn();
	const reader = await signIn(writer.email);
	const { response } = await holdPoll(reader);
	await revokeSilently(reader);
	await writer.pushRecords([createRecordWrite()]);
	expect((await response).status).toBe(401);
});

it('refuses a push from a revoked session that still holds a long poll', async () => {
	const writer = await signIn();
	const reader = await signIn(writer.email);
	const { response } = await holdPoll(writer);
	await revokeSilently(writer);
	expect((await writer.pushRecords([createRecordWrite()])).status).toBe(401);
	expect((await reader.pullRecords()).body.rows).toEqual([]);
	await reader.pushRecords([createRecordWrite()]);
	await response;
});

it('refuses plaintext beside a long poll that began before the key was registered', async () => {
	const device = await signIn();
	const { response } = await holdPoll(device);
	await server.pool.query("UPDATE users SET key_id = 'key' WHERE id = $1", [device.user.id]);
	const writes = [createRecordWrite(), createRecordWrite({ keyId: 'key' })];
	expect((await device.pushRecords([writes[0]])).body.results[0].error.code).toBe(
		'encryption_required',
	);
	await device.pushRecords([writes[1]]);
	expect((await response).body).toMatchObject({ keyId: 'key', rows: [{ id: writes[1].id }] });
});

it('charges a replaced record at its new size', async () => {
	const device = await signIn();
	const write = createRecordWrite({ payload: 'x'.repeat(500) });
	const { results } = (await device.pushRecords([write])).body;
	await device.pushRecords([{ ...write, baseUpdatedAt: results[0].updatedAt, payload: 'xx' }]);
	const { usedBytes } = (await device.sendRequest('GET', '/account')).body;
	expect(usedBytes).toBe(2 + RECORD_OVERHEAD_BYTES);
});

it('keeps no record of an account that is deleted during its pushes', async () => {
	const device = await signIn();
	await device.pushRecords([createRecordWrite()]);
	const pushes = range(10).map(() =>
		device.pushRecords(range(50).map(() => createRecordWrite())),
	);
	await pushes[0];
	await server.pool.query('DELETE FROM users WHERE id = $1', [device.user.id]);
	for (const { status } of await Promise.all(pushes)) expect([200, 401]).toContain(status);
	const { rows } = await server.pool.query('SELECT FROM records WHERE user_id = $1', [
		device.user.id,
	]);
	expect(rows).toEqual([]);
});

it('reads one row for each id when the statistics expect one row in the account', async () => {
	const device = await signIn();
	await server.pool.query(`
		TRUNCATE records;
		INSERT INTO records (user_id, id, updated_at, write_id, byte_count, format_version, is_deleted, payload)
		SELECT gen_random_uuid(), gen_random_uuid(), 1, gen_random_uuid(), 0, 1, false, ''
		FROM generate_series(1, 2000);
		ANALYZE records`);
	const writes = range(200).map(() => createRecordWrite());
	await device.pushRecords(writes);
	const fetchedCount = await runTransaction(server.context.pool, async (client) => {
		const countFetchedRows = async () => {
			const { rows } = await client.query(
				"SELECT idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'records'",
			);
			return rows[0].idx_tup_fetch;
		};
		const initialCount = await countFetchedRows();
		const origin = { sessionId: device.session.id, cursorWriteId: null };
		await lookUpRecords(
			client,
			device.user.id,
			origin,
			writes.map(({ id }) => id),
		);
		return (await countFetchedRows()) - initialCount;
	});
	expect(fetchedCount).toBe(writes.length);
});
