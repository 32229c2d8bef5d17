import { Directory, File, Paths } from 'expo-file-system';

import type { OutputAddress } from './types';

/** Creates the directory if needed. The cache is left out of the phone's own backups. */
export function openOutputDirectory(...segments: string[]): Directory {
	const directory = new Directory(Paths.cache, 'exports', ...segments);
	directory.create({ intermediates: true, idempotent: true });
	return directory;
}

export function getCacheFile({ directoryName, fileName }: OutputAddress): File {
	return new File(openOutputDirectory(directoryName), fileName);
}
