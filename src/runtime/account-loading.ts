import { DEFAULT_SERVER_URL } from '@/platform/server-address';
import { ACCOUNT, SYNC_MODE, TOKEN_SECRET_NAME } from '@/services/account/account-values';
import { getDeviceValue } from '@/services/device-values';
import { subscribeToEvent } from '@/services/journal';
import { useAccountStore } from '@/stores/account-store';

import type { Runtime, StopTask } from './types';

/** Copies the stored account into the account store. */
export async function loadAccount({ journal, adapters }: Runtime): Promise<void> {
	const [account, syncMode] = await Promise.all([
		getDeviceValue(journal, ACCOUNT),
		getDeviceValue(journal, SYNC_MODE),
	]);
	// The iOS keychain outlives the app, so a token counts only beside its database.
	const token = account && (await adapters.secretStore.getSecret(TOKEN_SECRET_NAME));
	const serverUrl = account?.serverUrl ?? DEFAULT_SERVER_URL;
	useAccountStore.setState({ account, syncMode, token, serverUrl });
}

export async function startAccountLoading(runtime: Runtime): Promise<StopTask> {
	await loadAccount(runtime);
	const controller = new AbortController();
	subscribeToEvent(runtime.journal, 'erased', controller.signal, () =>
		useAccountStore.setState(useAccountStore.getInitialState()),
	);
	return () => controller.abort();
}
