import {
	type AccountResponse,
	accountResponseSchema,
	type Device,
	devicesResponseSchema,
	type SetPasswordRequest,
} from '@common/api/account';

import type { ApiClient } from '../api/api-client';
import { writeDeviceValue } from '../device-values';
import { ENCRYPTION_STATE } from '../encryption/encryption-state';
import type { Journal } from '../journal';
import { writeSyncReset } from '../sync/reset';
import { ACCOUNT } from './account-values';

export function fetchAccount(api: ApiClient): Promise<AccountResponse> {
	return api.requestJson({ method: 'GET', path: '/account' }, accountResponseSchema);
}

export async function fetchDevices(api: ApiClient): Promise<Device[]> {
	return (
		await api.requestJson({ method: 'GET', path: '/account/devices' }, devicesResponseSchema)
	).devices;
}

export function revokeDevice(api: ApiClient, deviceId: string): Promise<void> {
	return api.sendRequest({ method: 'DELETE', path: `/account/devices/${deviceId}` });
}

export function savePassword(api: ApiClient, body: SetPasswordRequest): Promise<void> {
	return api.sendRequest({ method: 'PUT', path: '/account/password', body });
}

/** Deletes the account on the server. The device keeps its entries, as a journal without sync. */
export async function deleteAccount(journal: Journal, api: ApiClient): Promise<void> {
	await api.sendRequest({ method: 'DELETE', path: '/account', timeoutMs: 60_000 });
	await journal.database.write(async (transaction) => {
		writeDeviceValue(journal, transaction, ACCOUNT, null);
		writeDeviceValue(journal, transaction, ENCRYPTION_STATE, ENCRYPTION_STATE.defaultValue);
		await writeSyncReset(journal, transaction);
	});
}
