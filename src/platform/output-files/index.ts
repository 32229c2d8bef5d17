import { shareAsync } from 'expo-sharing';

import { runSystemDialog } from '../system-dialog';
import { getCacheFile, openOutputDirectory } from './cache-file';
import type { OutputFiles } from './types';

export const outputFiles: OutputFiles = {
	async writeFile(address, produce) {
		const file = getCacheFile(address);
		file.create();
		const handle = file.open();
		try {
			return await produce(async (chunk) => handle.writeBytes(chunk));
		} finally {
			handle.close();
		}
	},
	deliverFile: (address) =>
		runSystemDialog(() =>
			shareAsync(getCacheFile(address).uri, { mimeType: address.mimeType }),
		),
	listDirectoryNames: async () =>
		openOutputDirectory()
			.list()
			.map(({ name }) => name),
	deleteDirectory: async (directoryName) => openOutputDirectory(directoryName).delete(),
};
