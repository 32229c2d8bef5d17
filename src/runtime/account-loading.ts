import { DEFAULT_SERVER_URL } from '@/platform/server-address';
import {
	ACCOUNT,
	HAS_LAUNCHED,
	LINK_REQUEST_SECRET_NAME,
	SYNC_MODE,
	TOKEN_SECRET_NAME,
} from '@/services/account/account-values';
import { getDeviceValue } from '@/services/device-values';
import { ENCRYPTION_STATE } from '@/services/encryption/encryption-state';
import { KEY_SECRET_NAME, type KeyContext, loadEncryption } from '@/services/encryption/stored-key';
import { subscribeToEvent } from '@/services/journal';
import { type AccountState, useAccountStore } from '@/stores/account-store';
import { clearKeyProposals } from '@/stores/key-proposal-store';
import { showErrorToast } from '@/stores/toast';

import type { Runtime, StopTask } from './types';

const WATCHED_KEYS = [ACCOUNT.key, SYNC_MODE.key, ENCRYPTION_STATE.key];

let loadCount = 0;

export function getKeyContext({ journal, adapters }: Runtime, userId: string): KeyContext {
	return { journal, aesGcm: adapters.aesGcm, secretStore: adapters.secretStore, userId };
}

export async function deleteAccountSecrets({ adapters }: Runtime): Promise<void> {
	clearKeyProposals();
	const names = [TOKEN_SECRET_NAME, KEY_SECRET_NAME, LINK_REQUEST_SECRET_NAME];
	await Promise.all(names.map((name) => adapters.secretStore.deleteSecret(name)));
}

async function readAccountState(runtime: Runtime): Promise<Omit<AccountState, 'signInReason'>> {
	const [account, syncMode] = await Promise.all([
		getDeviceValue(runtime.journal, ACCOUNT),
		getDeviceValue(runtime.journal, SYNC_MODE),
	]);
	// The iOS keychain outlives the app, so a token or key counts only beside its database.
	if (!account)
		return {
			account,
			syncMode,
			serverUrl: DEFAULT_SERVER_URL,
			token: null,
			encryptionStatus: 'off',
			cipher: null,
		};
	const [token, encryption] = await Promise.all([
		// Signing in again replaces a token that cannot be read; the journal must still open.
		runtime.adapters.secretStore.getSecret(TOKEN_SECRET_NAME).catch(() => null),
		loadEncryption(getKeyContext(runtime, account.userId)),
	]);
	return { account, syncMode, serverUrl: account.serverUrl, token, ...encryption };
}

/** Copies the stored account into the account store. */
export async function loadAccount(runtime: Runtime): Promise<void> {
	const loadIndex = ++loadCount;
	const state = await readAccountState(runtime);
	if (loadIndex !== loadCount) return;
	const { account, cipher } = useAccountStore.getState();
	// A new cipher object would restart every transfer.
	const isSameKey =
		cipher?.keyId === state.cipher?.keyId && account?.userId === state.account?.userId;
	useAccountStore.setState(isSameKey ? { ...state, cipher } : state);
}

export async function startAccountLoading(runtime: Runtime): Promise<StopTask> {
	const { journal, adapters } = runtime;
	const [hasLaunched] = await Promise.all([
		getDeviceValue(journal, HAS_LAUNCHED),
		loadAccount(runtime),
	]);
	useAccountStore.setState({ signInReason: hasLaunched ? null : 'firstLaunch' });

	const controller = new AbortController();
	subscribeToEvent(journal, 'deviceValueChanged', controller.signal, ({ key }) => {
		if (WATCHED_KEYS.includes(key)) loadAccount(runtime).catch(showErrorToast);
	});
	subscribeToEvent(journal, 'erased', controller.signal, () => {
		loadCount++;
		useAccountStore.setState({ ...useAccountStore.getInitialState(), signInReason: 'erased' });
	});
	const unsubscribe = useAccountStore.subscribe(({ signInReason }, previous) => {
		if (signInReason === 'expired' && previous.token !== null)
			adapters.secretStore.deleteSecret(TOKEN_SECRET_NAME).catch(showErrorToast);
	});
	return () => {
		loadCount++;
		controller.abort();
		unsubscribe();
	};
}
