import { create } from 'zustand';

import { DEFAULT_SERVER_URL } from '@/platform/server-address';
import type { Account, SyncMode } from '@/services/account/account-values';
import { type ApiCredentials, createApiClient } from '@/services/api/api-client';
import type { AccountCipher } from '@/services/encryption/account-cipher';
import type { EncryptionStatus } from '@/services/encryption/encryption-state';

export interface AccountState extends ApiCredentials {
	/** The owner of the database. It stays after a 401, which clears only `token`. */
	readonly account: Account | null;
	readonly syncMode: SyncMode;
	/** Nothing is uploaded while the offer is `undecided`, or while `locked` awaits the recovery code. */
	readonly encryptionStatus: EncryptionStatus;
	/** Non-null while `encryptionStatus` is `on`. */
	readonly cipher: AccountCipher | null;
	/** Why Sign-in is about to be shown. */
	readonly signInReason: 'firstLaunch' | 'expired' | 'erased' | null;
}

export const useAccountStore = create<AccountState>(() => ({
	serverUrl: DEFAULT_SERVER_URL,
	token: null,
	account: null,
	syncMode: 'cloud',
	encryptionStatus: 'off',
	cipher: null,
	signInReason: null,
}));

export function isSignedIn({ token }: AccountState): boolean {
	return token !== null;
}

export function isKeySettled({ encryptionStatus }: AccountState): boolean {
	return encryptionStatus === 'off' || encryptionStatus === 'on';
}

/** Whether entries and photos may leave the device now. */
export function canSync(state: AccountState): boolean {
	return isSignedIn(state) && state.syncMode === 'cloud' && isKeySettled(state);
}

/** Talks to the account's server, or to the configured one without an account. */
export const apiClient = createApiClient(useAccountStore.getState, (refusedToken) => {
	if (useAccountStore.getState().token === refusedToken)
		useAccountStore.setState({ token: null, signInReason: 'expired' });
});
