import { getDocumentAsync } from 'expo-document-picker';

import { runSystemDialog } from '../system-dialog';
import { wrapBlob } from './blob-file';
import type { ImportFiles } from './types';

export const importFiles: ImportFiles = {
	async pickFiles() {
		const { assets } = await runSystemDialog(() =>
			getDocumentAsync({ multiple: true, base64: false }),
		);
		return (assets ?? []).flatMap(({ name, uri, file }) => {
			URL.revokeObjectURL(uri);
			return file ? [wrapBlob(name, file)] : [];
		});
	},
	// The browser reads a file where it is.
	removeCopies: () => undefined,
	async getFreeByteCount() {
		const { quota, usage = 0 } = await navigator.storage.estimate();
		return quota === undefined ? null : quota - usage;
	},
};
