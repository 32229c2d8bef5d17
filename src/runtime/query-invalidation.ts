import { debounce } from 'es-toolkit/function/debounce';
import { throttle } from 'es-toolkit/function/throttle';

import { getDeviceValueQueryKey, RECORDS_QUERY_KEY } from '@/hooks/query-keys';
import { subscribeToEvent } from '@/services/journal';

import type { Runtime, StopTask } from './types';

const CHANGE_INTERVAL_MS = 300;
/** A first sync or an import changes this many records at a time, for a long while. */
const BULK_RECORD_COUNT = 100;
const BULK_CHANGE_INTERVAL_MS = 1500;
const TYPING_PAUSE_MS = 2500;

/** Refetches what is on screen after every change, so that no mutation has to. */
export function startQueryInvalidation({ journal, queryClient }: Runtime): StopTask {
	const controller = new AbortController();
	const { signal } = controller;
	const refetchQueries = async (queryKey: readonly string[]) => {
		// Invalidation alone would let a first fetch that began before the change stand.
		await queryClient.cancelQueries({ queryKey });
		await queryClient.invalidateQueries({ queryKey });
	};
	const refetchRecords = () => void refetchQueries([RECORDS_QUERY_KEY]);
	const refetchNow = throttle(refetchRecords, CHANGE_INTERVAL_MS, { signal });
	const refetchDuringBulkWork = throttle(refetchRecords, BULK_CHANGE_INTERVAL_MS, { signal });
	const refetchAfterTyping = debounce(refetchRecords, TYPING_PAUSE_MS, { signal });

	subscribeToEvent(journal, 'recordsChanged', signal, ({ origin, ids }) => {
		if (origin === 'autosave') refetchAfterTyping();
		else if (ids.length >= BULK_RECORD_COUNT) refetchDuringBulkWork();
		else refetchNow();
	});
	subscribeToEvent(
		journal,
		'deviceValueChanged',
		signal,
		({ key }) => void refetchQueries(getDeviceValueQueryKey(key)),
	);
	subscribeToEvent(journal, 'erased', signal, () => void queryClient.resetQueries());
	return () => controller.abort();
}
