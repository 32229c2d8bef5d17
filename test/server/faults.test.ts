import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { RECORD_OVERHEAD_BYTES } from '../../server/services/sync/write-plan';
import { createRecordWrite } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { startMailbox } from '../support/mailbox';
import { beginUpload, POLL_OPTIONS, setUpBuiltServer } from './built-server-fixture';

const fixture = setUpBuiltServer();
const SAMPLING = {
	seed: Number(process.env.FAULT_SEED ?? 1),
	numRuns: Number(process.env.FAULT_RUNS ?? 1),
};

async function listFiles(userId: string) {
	return (await fixture.environment.listPhotoFiles()).filter((file) => file.includes(userId));
}

it.each(fc.sample(fc.nat(8), SAMPLING))(
	'loses and doubles no record when it is killed after %i + 1 of 20 concurrent pushes',
	async (killIndex) => {
		const device = await fixture.signIn();
		const payload = 'x'.repeat(1000);
		const batches = range(20).map(() => range(50).map(() => createRecordWrite({ payload })));
		let responseCount = 0;
		const outcomes = await Promise.allSettled(
			batches.map(async (batch) => {
				await device.pushRecords(batch);
				if (responseCount++ === killIndex) fixture.server.child.kill('SIGKILL');
			}),
		);

		await fixture.restartServer();
		const client = await fixture.signIn(device.email);
		for (const [index, batch] of batches.entries()) {
			const { results } = (await client.pushRecords(batch)).body;
			// A batch is atomic, and an acknowledged one is stored.
			const statuses = [...new Set(results.map(({ status }) => status))];
			expect(
				outcomes[index].status === 'fulfilled' ? [[409]] : [[200], [409]],
			).toContainEqual(statuses);
		}
		const { rows, recordCount } = (await client.pullRecords()).body;
		expect([rows.filter((row) => row.payload === payload).length, recordCount]).toEqual([
			1000, 1000,
		]);
		const { usedBytes } = (await client.sendRequest('GET', '/account')).body;
		expect(usedBytes).toBe(1000 * (payload.length + RECORD_OVERHEAD_BYTES));
	},
);

it.each(fc.sample(fc.integer({ min: 5000, max: 500_000 }), SAMPLING))(
	'serves no partial photo when it is killed after %i uploaded bytes, and later removes the file',
	async (byteCount) => {
		const { email, token, user } = await fixture.signIn();
		const [photoId, bytes] = [randomUUID(), createJpegBytes(500_001)];
		beginUpload(fixture.server.url, token, photoId, bytes.subarray(0, byteCount));
		await expect.poll(() => listFiles(user.id), POLL_OPTIONS).toHaveLength(1);
		await fixture.server.stop('SIGKILL');
		await fixture.environment.pool.query(
			'UPDATE orphan_files SET expires_at = expires_at - 86400000',
		);

		await fixture.restartServer();
		await expect.poll(() => listFiles(user.id), POLL_OPTIONS).toEqual([]);
		const client = await fixture.signIn(email);
		const downloadPhoto = () => client.sendRequest('GET', `/photos/${photoId}/display`);
		expect((await downloadPhoto()).status).toBe(404);
		await client.uploadPhoto(bytes, { photoId });
		expect((await downloadPhoto()).bytes.equals(bytes)).toBe(true);
	},
);

it.each([0, 100_000])(
	'removes the file of an upload whose client disconnects after %i bytes',
	async (byteCount) => {
		const { token, user } = await fixture.signIn();
		const bytes = createJpegBytes(100_000).subarray(0, byteCount);
		const upload = beginUpload(fixture.server.url, token, randomUUID(), bytes);
		await expect.poll(() => listFiles(user.id), POLL_OPTIONS).toHaveLength(1);
		upload.abort();
		await expect.poll(() => listFiles(user.id), POLL_OPTIONS).toEqual([]);
	},
);

it('reports a photo whose file is lost as missing, and accepts it again', async () => {
	const device = await fixture.signIn();
	const photoId = randomUUID();
	const lookUpPhoto = async () =>
		(await device.sendRequest('POST', '/photos/lookup', { photoIds: [photoId] })).body.photos;
	await device.uploadPhoto(createJpegBytes(), { photoId });
	await rm((await listFiles(device.user.id))[0]);
	expect(await lookUpPhoto()).toEqual([]);
	await device.uploadPhoto(createJpegBytes(), { photoId });
	expect(await lookUpPhoto()).toHaveLength(1);
});

it('answers 503 while PostgreSQL is unreachable, then resumes and listens again', async () => {
	const { database, pool } = fixture.environment;
	const device = await fixture.signIn();
	const write = createRecordWrite();
	await database.setConnectionsAllowed(false);
	expect(await database.terminateConnections()).toBeGreaterThan(0);
	const responses = [
		await device.pushRecords([write]),
		await device.sendRequest('GET', '/health'),
	];
	await database.setConnectionsAllowed(true);
	expect(responses.map(({ status }) => status)).toEqual([503, 503]);

	expect((await device.pushRecords([write])).body.results).toMatchObject([{ status: 200 }]);
	const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
	await expect.poll(async () => (await pool.query(sql)).rowCount, POLL_OPTIONS).toBe(1);
});

it.each(fc.sample(fc.nat(20), SAMPLING))(
	'stores each record once when its connections drop after %i + 1 of 60 concurrent pushes',
	async (dropIndex) => {
		const device = await fixture.signIn();
		let responseCount = 0;
		await Promise.all(
			range(60).map(async () => {
				const write = createRecordWrite();
				let status = 503;
				while (status === 503) status = (await device.pushRecords([write])).status;
				expect(status).toBe(200);
				if (responseCount++ === dropIndex)
					await fixture.environment.database.terminateConnections();
			}),
		);
		const getCounts = async () => {
			const { rows, recordCount } = (await device.pullRecords()).body;
			return [rows?.length, recordCount];
		};
		await expect.poll(getCounts, POLL_OPTIONS).toEqual([60, 60]);
	},
);

it("answers 507 while PostgreSQL's disk is full, and accepts the same write afterwards", async () => {
	const { pool } = fixture.environment;
	const device = await fixture.signIn();
	const write = createRecordWrite();
	await pool.query(`
		CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
		CREATE TRIGGER disk_full AFTER INSERT ON records FOR EACH ROW EXECUTE FUNCTION raise_disk_full()`);
	const { status } = await device.pushRecords([write]);
	await pool.query('DROP FUNCTION raise_disk_full CASCADE');
	expect(status).toBe(507);
	await device.pushRecords([write]);
	expect((await device.pullRecords()).body).toMatchObject({
		rows: [{ id: write.id }],
		recordCount: 1,
	});
});

it('logs that SMTP is down, keeps password sign-in working, and mails again once it is back', async () => {
	const { mailbox } = fixture.environment;
	const { email, password, sendRequest } = await fixture.signIn();
	await mailbox.close();
	expect((await sendRequest('POST', '/auth/magic', { email })).status).toBe(200);
	await expect
		.poll(fixture.server.getLog, POLL_OPTIONS)
		.toContain('not sent: SMTP is unreachable');
	expect((await sendRequest('POST', '/auth/login', { email, password })).status).toBe(200);

	const restartedMailbox = await startMailbox(mailbox.port);
	const { requestSecret } = (await sendRequest('POST', '/auth/magic', { email })).body;
	const { token } = await restartedMailbox.waitForMail(email).finally(restartedMailbox.close);
	expect((await sendRequest('POST', '/auth/magic/verify', { requestSecret, token })).status).toBe(
		200,
	);
});

it('answers 507 and keeps no file when the file system refuses a photo midway', async () => {
	await fixture.restartServer(['sh', '-c', 'ulimit -f 200 && exec "$@"', 'sh']);
	const device = await fixture.signIn();
	const upload = await device.uploadPhoto(createJpegBytes(2_000_000), { photoId: randomUUID() });
	expect([upload.status, upload.body.error.code]).toEqual([507, 'storage_full']);
	expect(await listFiles(device.user.id)).toEqual([]);
	expect((await device.sendRequest('GET', '/account')).body.usedBytes).toBe(0);
	expect((await device.pushRecords([createRecordWrite()])).body.results).toMatchObject([
		{ status: 200 },
	]);
});
