import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createApiClient, createRecordWrite } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { KEY } from './encryption-contract';
import { signIn } from './target';
import type { ContractTarget } from './target';

const SESSION_ROUTES = [
	'POST /auth/logout',
	'GET /account',
	'DELETE /account',
	'PUT /account/password',
	'GET /account/devices',
	'DELETE /account/devices/:id',
	'GET /account/key',
	'POST /account/key',
	'PUT /account/key',
	'GET /sync',
	'POST /sync',
	'PUT /entries/:id',
	'POST /photos',
	'POST /photos/lookup',
	'GET /photos/:id/display',
	'GET /publications',
	'POST /entries/:id/publish',
	'DELETE /entries/:id/publish',
	'GET /entries/:id/stats',
	'PUT /entries/:id/posts/:id',
	'DELETE /entries/:id/posts/:id',
];

export function defineIsolationContract(target: ContractTarget): void {
	it.each(SESSION_ROUTES)('answers %s without a valid token with 401', async (route) => {
		const [method, path] = route.replaceAll(':id', randomUUID()).split(' ');
		for (const token of [undefined, 'unknown']) {
			const response = await createApiClient(target.urls, token).sendRequest(method, path);
			expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
		}
	});

	it("lets no route read or change another account's data", async () => {
		const owner = await signIn(target);
		const photoId = randomUUID();
		const write = createRecordWrite({ payload: 'private', photoIds: [photoId] });
		await owner.uploadPhoto(createJpegBytes(), { photoId });
		const [{ updatedAt }] = (await owner.pushRecords([write])).body.results;
		await owner.sendRequest('POST', '/account/key', KEY);
		const { cursor } = (await owner.pullRecords()).body;
		const [ownerDevice] = (await owner.sendRequest('GET', '/account/devices')).body.devices;
		const photoPath = `/photos/${photoId}/display`;
		const readOwnerData = () =>
			Promise.all(
				['/sync', '/account', '/account/key', '/account/devices', photoPath].map(
					async (path) => {
						const { status, bytes } = await owner.sendRequest('GET', path);
						return [status, bytes.toString('latin1')];
					},
				),
			);
		const ownerData = await readOwnerData();

		const other = await signIn(target);
		const overwrite = { ...write, payload: 'overwritten', baseUpdatedAt: updatedAt };
		const password = { password: 'another password', currentPassword: other.password };
		const cases: [method: string, path: string, body: unknown, expected: object][] = [
			['GET', '/sync', undefined, { body: { rows: [], recordCount: 0, keyId: null } }],
			['GET', `/sync?since=${cursor}`, undefined, { status: 410 }],
			['POST', '/sync', { records: [overwrite] }, { body: { results: [{ status: 409 }] } }],
			['PUT', `/entries/${write.id}`, overwrite, { status: 409 }],
			['GET', photoPath, undefined, { status: 404 }],
			['POST', '/photos/lookup', { photoIds: [photoId] }, { body: { photos: [] } }],
			['GET', '/account', undefined, { body: { user: other.user, usedBytes: 0 } }],
			['PUT', `/entries/${write.id}`, { ...write, isPurged: true }, { status: 200 }],
			['GET', '/account/key', undefined, { body: { key: null } }],
			['PUT', '/account/key', { ...KEY, wrappedKey: 'other' }, { status: 422 }],
			['POST', '/account/key', { ...KEY, wrappedKey: 'other' }, { status: 200 }],
			['GET', '/account/devices', undefined, { body: { devices: [{ isCurrent: true }] } }],
			['DELETE', `/account/devices/${ownerDevice.id}`, undefined, { status: 404 }],
			['PUT', '/account/password', password, { status: 204 }],
		];
		for (const [method, path, body, expected] of cases) {
			expect(await other.sendRequest(method, path, body), `${method} ${path}`).toMatchObject(
				expected,
			);
		}
		const upload = await other.uploadPhoto(createJpegBytes(), { photoId, keyId: KEY.keyId });
		const logout = await other.sendRequest('POST', '/auth/logout');
		const deletion = await (
			await signIn(target, other.email)
		).sendRequest('DELETE', '/account');
		expect([upload.status, logout.status, deletion.status]).toEqual([200, 204, 204]);
		await target.runMaintenance();

		expect(await readOwnerData()).toEqual(ownerData);
		const login = { email: owner.email, password: owner.password };
		expect((await owner.sendRequest('POST', '/auth/login', login)).status).toBe(200);
	});

	it('keeps concurrent requests of many accounts apart', async () => {
		const devices = await Promise.all(range(10).map(() => signIn(target)));
		const id = randomUUID();
		await Promise.all(
			devices.map(async ({ email, pushRecords, pullRecords }, editCount) => {
				let baseUpdatedAt = null;
				for (let index = 0; index <= editCount; index++) {
					const [push, refusal] = await Promise.all([
						pushRecords([createRecordWrite({ id, baseUpdatedAt, payload: email })]),
						createApiClient(target.urls, 'unknown').pullRecords(),
					]);
					expect([push.body.results[0].status, refusal.status]).toEqual([200, 401]);
					baseUpdatedAt = push.body.results[0].updatedAt;
				}
				const { rows } = (await pullRecords()).body;
				expect(rows).toMatchObject([{ payload: email, updatedAt: baseUpdatedAt }]);
			}),
		);
	});

	it("does not accept one address's mailed proof for another's request", async () => {
		const client = createApiClient(target.urls);
		const [email, otherEmail] = [0, 1].map(() => `${randomUUID()}@example.com`);
		const { requestSecret } = (await client.sendRequest('POST', '/auth/magic', { email })).body;
		await client.sendRequest('POST', '/auth/magic', { email: otherEmail });
		const token = (await target.waitForMail(otherEmail))?.token;
		const response = await client.sendRequest('POST', '/auth/magic/verify', {
			requestSecret,
			token,
		});
		expect(response.body.error.code).toBe('invalid_verification');
	});
}
