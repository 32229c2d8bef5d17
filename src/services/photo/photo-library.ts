import mitt, { type Emitter } from 'mitt';
import pLimit, { type LimitFunction } from 'p-limit';

import type { ImageCodec } from '@/platform/image-codec/types';
import type { PhotoFiles } from '@/platform/photo-files/types';
import type { ImageBytes } from '@/types/photo';
import type { PhotoAddress, StoredPhoto } from '@common/api/photos';

import type { Journal } from '../journal';

/** Each holds a decoded bitmap of up to 400 MB. */
const MAX_CONCURRENT_RENDERS = 2;
const MAX_CONCURRENT_DOWNLOADS = 4;

/** The signed-in account's photos on the server. */
export interface PhotoRemote {
	/** The key that `uploadFile` encrypts with; null without encryption. */
	readonly keyId: string | null;
	listFiles(photoIds: readonly string[]): Promise<readonly StoredPhoto[]>;
	/** Resolves to the `remoteKey`. */
	uploadFile(address: PhotoAddress, bytes: ImageBytes): Promise<string>;
	/** Resolves to null if the server lacks the file. */
	downloadFile(address: PhotoAddress): Promise<ImageBytes | null>;
}

export type PhotoEvents = {
	fileStored: PhotoAddress;
	/** An upload was queued, finished or failed. */
	uploadsChanged: undefined;
	/** A `retainPhotos` call was released. */
	released: undefined;
};

export interface PhotoDependencies {
	readonly journal: Journal;
	readonly files: PhotoFiles;
	readonly codec: ImageCodec;
	/** Resolves to null while sync is off, so that nothing leaves the device. */
	getRemote(): Promise<PhotoRemote | null>;
}

/** The journal's photo files: the first argument of every photo service function. */
export interface PhotoLibrary extends PhotoDependencies {
	readonly events: Emitter<PhotoEvents>;
	/** Serializes each change to the files with its change to `photo_states`. */
	readonly enqueueFileChange: LimitFunction;
	readonly enqueueRender: LimitFunction;
	readonly enqueueDownload: LimitFunction;
	readonly retainedIdLists: Set<readonly string[]>;
}

export function createPhotoLibrary(dependencies: PhotoDependencies): PhotoLibrary {
	return {
		...dependencies,
		events: mitt(),
		enqueueFileChange: pLimit(1),
		enqueueRender: pLimit(MAX_CONCURRENT_RENDERS),
		enqueueDownload: pLimit(MAX_CONCURRENT_DOWNLOADS),
		retainedIdLists: new Set(),
	};
}

/** Keeps the files of `photoIds`, referenced or not, until the returned function is called. */
export function retainPhotos(library: PhotoLibrary, photoIds: readonly string[]): () => void {
	const retainedIds = [...photoIds];
	library.retainedIdLists.add(retainedIds);
	return () => {
		library.retainedIdLists.delete(retainedIds);
		library.events.emit('released');
	};
}
