import type { Page } from '@playwright/test';

import { getFileName } from '@/services/photo/local-files';
import type { PhotoVariant } from '@common/api/photos';

/** Stores `bytes` as the file of each of `photoIds`, in the storage of the app that `page` shows. */
export async function installPhotoFiles(
	page: Page,
	photoIds: readonly string[],
	bytes: Uint8Array,
	variant: PhotoVariant = 'original',
): Promise<void> {
	await page.evaluate(
		async ({ fileNames, dataUrl }) => {
			const blob = await (await fetch(dataUrl)).blob();
			const request = indexedDB.open('yestern-photos');
			request.onupgradeneeded = () => request.result.createObjectStore('files');
			await new Promise((resolve) => (request.onsuccess = resolve));
			const transaction = request.result.transaction('files', 'readwrite');
			for (const fileName of fileNames) transaction.objectStore('files').put(blob, fileName);
			await new Promise((resolve, reject) => {
				transaction.oncomplete = resolve;
				transaction.onabort = () => reject(transaction.error);
			});
		},
		{
			fileNames: photoIds.map((photoId) => getFileName({ photoId, variant })),
			dataUrl: `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
		},
	);
}
