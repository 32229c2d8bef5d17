import { countPendingEntries, countStoredEntries } from '@/services/sync/sync-counts';
import { isSignedIn, useAccountStore } from '@/stores/account-store';
import { formatCount } from '@/utils/format-number';

import { listLocalOnlyPhotos } from './local-only-photos';
import { listUnsentRemovals } from './sharing-task';
import type { Runtime } from './types';

/**
 * Returns a line such as "3 photos" for each kind of data that an erase would destroy. Without
 * `hasSession` the server's copy cannot be confirmed, so everything counts.
 */
export type LocalOnlyDataSource = (
	runtime: Runtime,
	hasSession: boolean,
) => Promise<readonly string[]>;

const listLocalOnlyEntries: LocalOnlyDataSource = async ({ journal }, hasSession) => {
	const entryCount = await (hasSession ? countPendingEntries : countStoredEntries)(journal);
	return entryCount > 0 ? [formatCount(entryCount, 'entry', 'entries')] : [];
};

/** The server cannot tell whether another device has the key, so this always warns. */
const listEncryptionKey: LocalOnlyDataSource = async () =>
	useAccountStore.getState().cipher
		? [
				'This device’s encryption key. You will need your recovery code to read your journal here again.',
			]
		: [];

const SOURCES: readonly LocalOnlyDataSource[] = [
	listLocalOnlyEntries,
	listLocalOnlyPhotos,
	listUnsentRemovals,
	listEncryptionKey,
];

export async function listLocalOnlyData(runtime: Runtime): Promise<string[]> {
	const hasSession = isSignedIn(useAccountStore.getState());
	return (await Promise.all(SOURCES.map((listData) => listData(runtime, hasSession)))).flat();
}
