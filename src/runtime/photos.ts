import { noop } from 'es-toolkit/function/noop';
import { throttle } from 'es-toolkit/function/throttle';

import { PHOTO_STATUS_QUERY_KEY } from '@/hooks/use-photo-status';
import type { Adapters } from '@/platform/adapters/types';
import { verifyPhoto } from '@/services/encryption/photo-verification';
import type { Journal } from '@/services/journal';
import { removeErasedPhotos } from '@/services/photo/cleanup';
import { createPhotoLibrary, type PhotoLibrary } from '@/services/photo/photo-library';
import { createPhotoRemote } from '@/services/photo/photo-remote';
import { startPhotoWorkers } from '@/services/photo/photo-workers';
import { type AccountState, apiClient, canSync, useAccountStore } from '@/stores/account-store';

import { resumeInterruptedPick } from './photo-addition';
import type { Runtime, StopTask } from './types';

const STATUS_INTERVAL_MS = 300;

/** Aborts the transfers that began under an earlier account, key or sync mode. */
let connectionController = new AbortController();

function resetConnection(): void {
	connectionController.abort();
	connectionController = new AbortController();
}

function isSameConnection(left: AccountState, right: AccountState): boolean {
	return (
		canSync(left) === canSync(right) &&
		left.token === right.token &&
		left.cipher?.keyId === right.cipher?.keyId
	);
}

export function openPhotoLibrary(adapters: Adapters, journal: Journal): PhotoLibrary {
	const { photoFiles: files, imageCodec: codec } = adapters;
	const getRemote = async () => {
		const account = useAccountStore.getState();
		if (!canSync(account)) return null;
		const { signal } = connectionController;
		return createPhotoRemote({
			api: apiClient,
			cipher: account.cipher,
			files,
			signal,
			verifyDownload: (address, integrity) => verifyPhoto(journal, address, integrity),
		});
	};
	return createPhotoLibrary({ journal, files, codec, getRemote });
}

export function startPhotoTasks(runtime: Runtime): StopTask {
	const { photoLibrary, adapters, queryClient } = runtime;
	const controller = new AbortController();
	const refetchStatus = throttle(
		() => void queryClient.invalidateQueries({ queryKey: PHOTO_STATUS_QUERY_KEY }),
		STATUS_INTERVAL_MS,
		{ signal: controller.signal },
	);
	photoLibrary.events.on('*', refetchStatus);
	// In this order, because completing an erase also empties the picker's cache.
	resumeInterruptedPick(runtime)
		.finally(() => removeErasedPhotos(photoLibrary))
		.catch(noop);
	const wakeTransfers = startPhotoWorkers(photoLibrary, adapters.network, controller.signal);
	const unsubscribe = useAccountStore.subscribe((account, previousAccount) => {
		if (isSameConnection(account, previousAccount)) return;
		resetConnection();
		wakeTransfers();
	});
	return () => {
		unsubscribe();
		controller.abort();
		resetConnection();
	};
}
