import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';

import { SHARING_QUERY_KEY } from '@/hooks/use-sharing';
import { ACCOUNT } from '@/services/account/account-values';
import { getDeviceValue, setDeviceValue } from '@/services/device-values';
import { ENTRY_KIND } from '@/services/entry/entry-fields';
import { type Journal, subscribeToEvent } from '@/services/journal';
import { eraseMastodonSecrets } from '@/services/mastodon/connection';
import { releaseDeletedEntries } from '@/services/publishing/deleted-entries';
import { refreshKnownPages, sendPageRemovals } from '@/services/publishing/known-pages';
import { KNOWN_PAGES } from '@/services/publishing/sharing-values';
import { apiClient, canSync, useAccountStore } from '@/stores/account-store';
import { showErrorToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import type { Runtime, StopTask } from './types';

const REMOVAL_RETRY_DELAY_MS = 15_000;

/** Removes the pages of deleted entries, retrying until the server confirms, and follows its list. */
export function startSharingTask({ journal, adapters, queryClient }: Runtime): StopTask {
	const controller = new AbortController();
	const { signal } = controller;
	const scheduleRetry = debounce(() => void removePages(), REMOVAL_RETRY_DELAY_MS, { signal });

	async function removePages(changedIds?: ReadonlySet<string>): Promise<void> {
		try {
			await releaseDeletedEntries(journal, changedIds);
			await sendPageRemovals(journal, apiClient);
		} catch {
			scheduleRetry();
		}
	}

	async function reconcilePages(): Promise<void> {
		if (canSync(useAccountStore.getState()))
			await refreshKnownPages(journal, apiClient).catch(noop);
		await removePages();
		await queryClient.invalidateQueries({ queryKey: [SHARING_QUERY_KEY, 'stats'] });
	}

	void reconcilePages();
	subscribeToEvent(journal, 'serverReset', signal, reconcilePages);
	subscribeToEvent(journal, 'recordsChanged', signal, ({ ids, kinds, origin }) => {
		if (origin !== 'autosave' && kinds.has(ENTRY_KIND)) void removePages(new Set(ids));
	});
	subscribeToEvent(journal, 'erased', signal, () => {
		eraseMastodonSecrets(adapters.secretStore).catch(showErrorToast);
	});
	const subscriptions = [
		useAccountStore.subscribe((state, previous) => {
			if (
				state.token &&
				(state.token !== previous.token || canSync(state) !== canSync(previous))
			)
				void reconcilePages();
		}),
		adapters.network.onOnlineChange((isOnline) => isOnline && void reconcilePages()),
		adapters.lifecycle.onForegroundChange(
			(isForeground) => isForeground && void reconcilePages(),
		),
	];
	subscribeToEvent(journal, 'deviceValueChanged', signal, ({ key }) => {
		if (key === ACCOUNT.key) clearPagesWithoutAccount(journal).catch(showErrorToast);
	});
	for (const unsubscribe of subscriptions) signal.addEventListener('abort', unsubscribe);
	return () => controller.abort();
}

/** Deleting the account has removed its pages. */
async function clearPagesWithoutAccount(journal: Journal): Promise<void> {
	if (!(await getDeviceValue(journal, ACCOUNT))) await setDeviceValue(journal, KNOWN_PAGES, []);
}

/** For the warning before an erase, which would leave these pages up. */
export async function listUnsentRemovals({ journal }: Runtime): Promise<string[]> {
	const pageCount = (await getDeviceValue(journal, KNOWN_PAGES)).filter(
		({ removal }) => removal,
	).length;
	return pageCount > 0
		? [`Your request to take down ${formatCount(pageCount, 'published page')}`]
		: [];
}
