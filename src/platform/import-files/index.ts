import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { runSystemDialog } from '../system-dialog';
import type { ImportFiles, PickedFile } from './types';

/** Where expo-document-picker puts its copies, inside the cache directory. */
const COPY_DIRECTORY = 'DocumentPicker';

function toPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
	const file = new File(uri);
	return {
		name,
		byteCount: file.size,
		async readRange(offset, length) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = offset;
				return handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
	};
}

export const importFiles: ImportFiles = {
	async pickFiles() {
		// A cloud provider's document may not be seekable, and a zip is read from its end.
		const { assets } = await runSystemDialog(() =>
			getDocumentAsync({ multiple: true, copyToCacheDirectory: true }),
		);
		return assets?.map(toPickedFile) ?? [];
	},
	removeCopies() {
		const directory = new Directory(Paths.cache, COPY_DIRECTORY);
		if (directory.exists) directory.delete();
	},
	getFreeByteCount: async () => Paths.availableDiskSpace,
};
