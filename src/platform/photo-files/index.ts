import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ImageBytes } from '@/types/photo';

import type { PhotoFiles } from './types';

declare global {
	interface FormData {
		/** React Native's file part. */
		append(name: string, file: { uri: string; name: string; type: string }): void;
	}
}

const TEMPORARY_DIRECTORY_NAME = 'photo-writes';
/** The last two are where expo-image-picker and expo-image-manipulator write their results. */
const CACHE_DIRECTORY_NAMES = [TEMPORARY_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

function getPhotoDirectory(): Directory {
	return new Directory(Paths.document, 'photos');
}

function findFile(name: string): File | null {
	const file = new File(getPhotoDirectory(), name);
	return file.exists ? file : null;
}

function writeTemporaryFile(bytes: ImageBytes): File {
	const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
	file.create({ intermediates: true });
	try {
		file.write(bytes);
	} catch (error) {
		file.delete();
		throw error;
	}
	return file;
}

export const photoFiles: PhotoFiles = {
	async writeFile(name, bytes) {
		const directory = getPhotoDirectory();
		directory.create({ idempotent: true });
		await writeTemporaryFile(bytes).move(new File(directory, name), { overwrite: true });
	},
	readFile: async (name) => findFile(name)?.bytes() ?? null,
	async openUri(name) {
		const file = findFile(name);
		return file && { uri: file.uri, release: () => undefined };
	},
	async removeFiles(names) {
		for (const name of names) findFile(name)?.delete();
	},
	async removeAllFiles() {
		const cacheDirectories = CACHE_DIRECTORY_NAMES.map(
			(name) => new Directory(Paths.cache, name),
		);
		for (const directory of [getPhotoDirectory(), ...cacheDirectories]) {
			if (directory.exists) directory.delete();
		}
	},
	createUploadForm(fieldName, bytes, part = { name: 'photo', type: 'application/octet-stream' }) {
		const file = writeTemporaryFile(bytes);
		const body = new FormData();
		body.append(fieldName, { uri: file.uri, ...part });
		return { body, release: () => file.exists && file.delete() };
	},
};
