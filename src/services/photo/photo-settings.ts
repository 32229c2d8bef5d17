import { z } from 'zod';

import { defineDeviceValue, writeDeviceValue } from '../device-values';
import type { PhotoLibrary } from './photo-library';
import { HAS_UNSENT_ORIGINAL, queueUploads } from './upload-queue';

/** Set it with `setOriginalUploads`. */
export const UPLOADS_ORIGINALS = defineDeviceValue('photos-upload-originals', z.boolean(), false);
export const DOWNLOADS_ALL_PHOTOS = defineDeviceValue('photos-download-all', z.boolean(), false);

/** Turning the setting on also queues the originals that were added before. */
export function setOriginalUploads(library: PhotoLibrary, isEnabled: boolean): Promise<void> {
	return library.journal.database.write((transaction) => {
		writeDeviceValue(library.journal, transaction, UPLOADS_ORIGINALS, isEnabled);
		if (isEnabled) queueUploads(library, transaction, HAS_UNSENT_ORIGINAL);
	});
}
