import { access, constants, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorCode } from '../logger';
import type { PhotoStore } from './types';

function ignoreMissingFile(error: unknown): undefined {
	if (getErrorCode(error) !== 'ENOENT') throw error;
}

async function syncDirectory(directory: string): Promise<void> {
	// Windows cannot fsync a directory.
	if (process.platform === 'win32') return;
	const handle = await open(directory);
	await handle.sync().finally(() => handle.close());
}

export async function openDirectoryStore(rootDirectory: string): Promise<PhotoStore> {
	await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
	await access(rootDirectory, constants.W_OK);
	const getPath = (storageKey: string) => path.join(rootDirectory, storageKey);
	return {
		async writeFile(storageKey, chunks) {
			const filePath = getPath(storageKey);
			await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
			const handle = await open(filePath, 'wx', 0o600);
			try {
				await writeFile(handle, chunks);
				await Promise.all([handle.sync(), syncDirectory(path.dirname(filePath))]);
			} catch (error) {
				await rm(filePath, { force: true });
				throw error;
			} finally {
				await handle.close();
			}
		},
		async openFile(storageKey) {
			const handle = await open(getPath(storageKey)).catch(ignoreMissingFile);
			return handle?.createReadStream();
		},
		async hasFile(storageKey) {
			return (await stat(getPath(storageKey)).catch(ignoreMissingFile)) !== undefined;
		},
		removeFile: (storageKey) => rm(getPath(storageKey), { force: true }),
	};
}
