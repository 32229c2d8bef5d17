import { createApiClient } from '@/services/api/api-client';
import { eraseJournal } from '@/services/erase-journal';
import { useAccountStore } from '@/stores/account-store';

import { deleteAccountSecrets } from './account-loading';
import type { Runtime } from './types';

/** Erases this device, with or without an account or a connection. `SignOutSheet` warns first. */
export async function signOutAndErase(runtime: Runtime): Promise<void> {
	const previousState = useAccountStore.getState();
	// Stops sync first, so that no pulled page is stored after the erase.
	useAccountStore.setState(useAccountStore.getInitialState());
	try {
		await eraseJournal(runtime.journal);
	} catch (error) {
		useAccountStore.setState(previousState);
		throw error;
	}
	await deleteAccountSecrets(runtime);
	// If this fails the session stays in the device list, where it can be revoked.
	void Promise.allSettled([
		createApiClient(() => previousState).sendRequest({ method: 'POST', path: '/auth/logout' }),
	]);
}
