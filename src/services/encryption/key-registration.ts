import { RequestError } from '@/errors/request-error';
import { type AccountKey, accountKeyResponseSchema } from '@common/api/encryption-key';

import type { ApiClient } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { ENCRYPTION_STATE, updateEncryptionState, writeEncryptionState } from './encryption-state';
import { parseWrappedKey } from './wrapped-key';

const path = '/account/key';

interface KeySession {
	readonly journal: Journal;
	readonly api: ApiClient;
	readonly signal: AbortSignal;
}

export async function fetchAccountKey(
	api: ApiClient,
	signal?: AbortSignal,
): Promise<AccountKey | null> {
	return (await api.requestJson({ method: 'GET', path, signal }, accountKeyResponseSchema)).key;
}

/** POST registers the account's only key; PUT replaces its wrapping. */
export async function sendAccountKey(
	api: ApiClient,
	method: 'POST' | 'PUT',
	{ keyId, wrappedKey }: AccountKey,
	signal?: AbortSignal,
): Promise<void> {
	await api.requestJson(
		{ method, path, body: { keyId, wrappedKey }, signal },
		accountKeyResponseSchema,
	);
}

/** Records that the account has a key which this session lacks, and ends the session. */
export async function requireKey({ journal, signal }: KeySession, keyId: string): Promise<never> {
	await journal.database.write(async (transaction) => {
		if (!signal.aborted)
			await writeEncryptionState(journal, transaction, { requiredKeyId: keyId });
	});
	throw new RequestError('encryption_required');
}

/** Gives a restored server the key, or the newest recovery code's wrapping, that it has lost. */
export async function reconcileKey(session: KeySession, keyId: string): Promise<void> {
	const { journal, api, signal } = session;
	const serverKey = await fetchAccountKey(api, signal);
	const { wrappedKey, requiredKeyId } = await getDeviceValue(journal, ENCRYPTION_STATE);
	if (!wrappedKey || requiredKeyId !== keyId || signal.aborted)
		throw new RequestError('cancelled');
	if (!serverKey) return sendAccountKey(api, 'POST', { keyId, wrappedKey }, signal);
	if (serverKey.keyId !== keyId) return requireKey(session, serverKey.keyId);
	if (serverKey.wrappedKey === wrappedKey) return;
	return parseWrappedKey(serverKey.wrappedKey).revision < parseWrappedKey(wrappedKey).revision
		? sendAccountKey(api, 'PUT', { keyId, wrappedKey }, signal)
		: updateEncryptionState(journal, { wrappedKey: serverKey.wrappedKey });
}
