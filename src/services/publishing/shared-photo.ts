import { UserError } from '@/errors/user-error';
import type { RenderedJpeg } from '@/platform/image-codec/types';

import type { PhotoLibrary } from '../photo/photo-library';
import { renderOutgoingJpeg } from '../photo/read-photo';

/** Rejects if the photo is unavailable, so that a page or post never differs from its preview. */
export async function renderSharedPhoto(
	library: PhotoLibrary,
	photoId: string,
	maxEdge: number,
): Promise<RenderedJpeg> {
	const jpeg = await renderOutgoingJpeg(library, photoId, maxEdge);
	if (!jpeg)
		throw new UserError('A photo isn’t on this device yet. Try again once it has arrived.');
	return jpeg;
}
