import { once } from 'es-toolkit/function/once';
import { clear, delMany, get, promisifyRequest, set, type UseStore } from 'idb-keyval';

import { createBlobForm } from './blob-form';
import type { PhotoFiles } from './types';

const STORE_NAME = 'files';

const openPhotoDatabase = once(() => {
	const request = indexedDB.open('yestern-photos');
	request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
	return promisifyRequest(request);
});

/** Unlike idb-keyval's own store, this one reaches the disk before a write resolves. */
const durableStore: UseStore = async (mode, callback) => {
	const database = await openPhotoDatabase();
	const transaction = database.transaction(STORE_NAME, mode, { durability: 'strict' });
	return callback(transaction.objectStore(STORE_NAME));
};

export const photoFiles: PhotoFiles = {
	// Image decoders sniff the real format. The type keeps an object URL from opening as a page.
	writeFile: (name, bytes) => set(name, new Blob([bytes], { type: 'image/jpeg' }), durableStore),
	async readFile(name) {
		const blob = await get<Blob>(name, durableStore);
		return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
	},
	async openUri(name) {
		const blob = await get<Blob>(name, durableStore);
		if (!blob) return null;
		const uri = URL.createObjectURL(blob);
		return { uri, release: () => URL.revokeObjectURL(uri) };
	},
	removeFiles: (names) => delMany([...names], durableStore),
	removeAllFiles: () => clear(durableStore),
	createUploadForm: createBlobForm,
};
