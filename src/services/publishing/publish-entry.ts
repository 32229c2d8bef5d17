import { toBase64 } from '@exodus/bytes/base64.js';

import { hasErrorCode } from '@/errors/request-error';
import { UserError } from '@/errors/user-error';
import type { Entry } from '@/types/entry';
import {
	MAX_PAGE_PHOTO_BYTES,
	MAX_PAGE_PHOTOS,
	type Publication,
	publicationSchema,
	type PublishRequest,
} from '@common/api/publishing';

import type { ApiClient } from '../api/api-client';
import { renderEntryPhotos } from '../export/entry-photos';
import type { PhotoLibrary } from '../photo/photo-library';
import { enqueuePageRequest, refreshKnownPages, sendPageRemovals } from './known-pages';
import { renderSharedPhoto } from './shared-photo';
import { computeFingerprint, type PageOptions, selectPageContent } from './page-content';
import { KNOWN_PAGES, updateDeviceValue } from './sharing-values';

const PHOTO_UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface PublishOptions extends PageOptions {
	readonly appearance: Pick<PublishRequest, 'fontFamily' | 'fontSize' | 'locale'>;
}

async function encodePhotos(
	library: PhotoLibrary,
	entry: Entry,
): Promise<PublishRequest['photos']> {
	if (entry.photos.length > MAX_PAGE_PHOTOS)
		throw new UserError(`A page holds up to ${MAX_PAGE_PHOTOS} photos.`);
	const photos = await renderEntryPhotos(
		{ renderPhoto: (photoId, maxEdge) => renderSharedPhoto(library, photoId, maxEdge) },
		entry,
		MAX_PAGE_PHOTO_BYTES,
	);
	return [...photos].map(([id, { bytes, width, height }]) => ({
		id,
		width,
		height,
		jpegBase64: toBase64(bytes),
	}));
}

/** Publishes `entry` as given, whatever has changed since, or replaces its page. */
export async function publishEntry(
	library: PhotoLibrary,
	api: ApiClient,
	entry: Entry,
	options: PublishOptions,
): Promise<Publication> {
	const { journal } = library;
	const content = selectPageContent(entry, options);
	const { photoIds, ...values } = content;
	const body: PublishRequest = {
		...values,
		...options.appearance,
		photos: await encodePhotos(library, entry),
		fingerprint: computeFingerprint(content),
	};
	// A link that the writer has withdrawn must not come back to life.
	await refreshKnownPages(journal, api);
	await sendPageRemovals(journal, api);
	return enqueuePageRequest(async () => {
		const timeoutMs = photoIds.length > 0 ? PHOTO_UPLOAD_TIMEOUT_MS : undefined;
		const page = await api
			.requestJson(
				{ method: 'POST', path: `/entries/${entry.id}/publish`, body, timeoutMs },
				publicationSchema,
			)
			.catch((error: unknown) => {
				throw hasErrorCode(error, 'not_found')
					? new UserError('This entry hasn’t synced yet. Try again once it has.')
					: error;
			});
		await updateDeviceValue(journal, KNOWN_PAGES, (pages) => [
			page,
			...pages.filter(({ entryId }) => entryId !== entry.id),
		]);
		return page;
	});
}
