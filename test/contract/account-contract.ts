import { expect, it } from 'vitest';

import { accountResponseSchema, devicesResponseSchema } from '../../common/api/account';
import { FRESH_SESSION_MS } from '../../common/api/limits';
import { createApiClient, createRecordWrite } from '../support/api-client';
import { QUOTA_BYTES, signIn } from './target';
import type { ContractTarget } from './target';

export function defineAccountContract(target: ContractTarget): void {
	const sendLogin = (email: string, password: string, deviceName?: string) =>
		createApiClient(target.urls).sendRequest('POST', '/auth/login', {
			email,
			password,
			deviceName,
		});

	it('changes the password from a fresh session, and later only with the current one', async () => {
		const { email, password } = await target.createAccount();
		const client = createApiClient(target.urls, (await sendLogin(email, password)).body.token);
		const setPassword = async (body: object) =>
			(await client.sendRequest('PUT', '/account/password', body)).status;
		expect(await setPassword({ password: 'second password' })).toBe(204);

		await target.advanceClock(FRESH_SESSION_MS);
		const change = { password: 'third password' };
		expect(await setPassword(change)).toBe(403);
		expect(await setPassword({ ...change, currentPassword: password })).toBe(400);
		expect(await setPassword({ ...change, currentPassword: 'second password' })).toBe(204);
		expect((await sendLogin(email, change.password)).status).toBe(200);
	});

	it('lists devices, and revoking one ends its long poll', async () => {
		const phone = await signIn(target);
		const { token } = (await sendLogin(phone.email, phone.password, "Zoë's <laptop>")).body;
		const listing = await phone.sendRequest('GET', '/account/devices');
		const { devices } = devicesResponseSchema.parse(listing.body);
		expect(devices).toMatchObject([
			{ isCurrent: true },
			{ isCurrent: false, name: "Zoë's <laptop>" },
		]);

		const poll = createApiClient(target.urls, token).pullRecords({ timeoutSeconds: '50' });
		const revocation = await phone.sendRequest('DELETE', `/account/devices/${devices[1].id}`);
		expect([revocation.status, (await poll).status]).toEqual([204, 401]);
	});

	it('signs out one device only', async () => {
		const phone = await signIn(target);
		const laptop = await signIn(target, phone.email);
		expect((await phone.sendRequest('POST', '/auth/logout')).status).toBe(204);
		expect((await phone.pullRecords()).status).toBe(401);
		expect((await laptop.pullRecords()).status).toBe(200);
	});

	it('deletes the account with its data', async () => {
		const device = await signIn(target);
		await device.pushRecords([createRecordWrite()]);
		expect((await device.sendRequest('DELETE', '/account')).status).toBe(204);
		expect((await device.pullRecords()).status).toBe(401);
		expect((await sendLogin(device.email, device.password)).status).toBe(400);
		expect((await (await signIn(target, device.email)).pullRecords()).body.rows).toEqual([]);
	});

	it('refuses writes past the quota, but lets a full account delete and shrink', async () => {
		const device = await signIn(target);
		const large = createRecordWrite({ payload: 'x'.repeat(QUOTA_BYTES - 1000) });
		const batch = [
			large,
			createRecordWrite({ payload: 'x'.repeat(1000) }),
			createRecordWrite(),
		];
		const { results } = (await device.pushRecords(batch)).body;
		expect(results).toMatchObject([
			{ status: 200 },
			{ error: { code: 'quota_exceeded' } },
			{ status: 200 },
		]);

		const deletion = {
			...large,
			baseUpdatedAt: results[0].updatedAt,
			tombstone: 'x'.repeat(2000),
		};
		const [{ updatedAt }] = (await device.pushRecords([deletion])).body.results;
		await device.pushRecords([
			{ ...large, baseUpdatedAt: updatedAt, payload: '', isPurged: true },
		]);
		const account = accountResponseSchema.parse(
			(await device.sendRequest('GET', '/account')).body,
		);
		expect(account.quotaBytes).toBe(QUOTA_BYTES);
		expect(account.usedBytes).toBeLessThan(1000);
	});
}
