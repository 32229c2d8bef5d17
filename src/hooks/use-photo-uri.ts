import { useEffect, useState } from 'react';

import type { OpenedUri } from '@/platform/photo-files/types';
import type { PhotoLibrary } from '@/services/photo/photo-library';
import { type CopyAddress, type CopyVariant, openPhotoUri } from '@/services/photo/read-photo';
import type { PhotoAddress } from '@common/api/photos';

import { useRuntime } from './use-runtime';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Reports the address, or null after each failed attempt, until the returned function is called. */
function watchPhotoUri(
	library: PhotoLibrary,
	address: CopyAddress,
	onResult: (uri: string | null) => void,
): () => void {
	const controller = new AbortController();
	let opened: OpenedUri | null = null;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let retryDelay = FIRST_RETRY_DELAY_MS;

	function retryIfStored({ photoId }: PhotoAddress): void {
		if (photoId === address.photoId) void openUri();
	}

	function cancelRetry(): void {
		clearTimeout(retryTimer);
		library.events.off('fileStored', retryIfStored);
	}

	async function openUri(): Promise<void> {
		cancelRetry();
		opened = await openPhotoUri(library, address, controller.signal).catch(() => null);
		if (controller.signal.aborted) return opened?.release();
		onResult(opened?.uri ?? null);
		if (opened) return;
		// An entry usually syncs before its photos have been uploaded.
		library.events.on('fileStored', retryIfStored);
		retryTimer = setTimeout(() => void openUri(), retryDelay);
		retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
	}

	void openUri();
	return () => {
		controller.abort();
		cancelRetry();
		opened?.release();
	};
}

/** The address of a copy: undefined while it loads, and null while it cannot be had. */
export function usePhotoUri(photoId: string, variant: CopyVariant): string | null | undefined {
	const { photoLibrary } = useRuntime();
	const [result, setResult] = useState<CopyAddress & { readonly uri: string | null }>();
	useEffect(() => {
		const stopWatching = watchPhotoUri(photoLibrary, { photoId, variant }, (uri) =>
			setResult({ photoId, variant, uri }),
		);
		return () => {
			stopWatching();
			setResult(undefined);
		};
	}, [photoLibrary, photoId, variant]);
	return result?.photoId === photoId && result.variant === variant ? result.uri : undefined;
}
