import { toBase64 } from '@exodus/bytes/base64.js';
import { sumBy } from 'es-toolkit/math';

import type { Entry } from '@/types/entry';
import type { ResolvedPhoto } from '@common/markdown/html';

import type { ExportSource, OutgoingPhoto } from './export-source';

/** At least 200 dpi at the width of the printed text. */
const MAX_PHOTO_EDGE = 1280;
const MIN_PHOTO_EDGE = 160;

/** Renders the available photos of `entry` by id, smaller where they would exceed `maxBytes` together. */
export async function renderEntryPhotos(
	{ renderPhoto }: Pick<ExportSource, 'renderPhoto'>,
	entry: Entry,
	maxBytes: number,
): Promise<Map<string, OutgoingPhoto>> {
	for (let maxEdge = MAX_PHOTO_EDGE; ; maxEdge /= 2) {
		const results = await Promise.all(
			entry.photos.map(async ({ id }) => {
				const photo = await renderPhoto(id, maxEdge);
				return photo ? [[id, photo] as const] : [];
			}),
		);
		const photos = results.flat();
		const byteCount = sumBy(photos, ([, { bytes }]) => bytes.length);
		if (byteCount <= maxBytes || maxEdge <= MIN_PHOTO_EDGE) return new Map(photos);
	}
}

/** A print engine or a recipient cannot read the app's files, so the bytes go into the address. */
export function embedPhoto(photo: OutgoingPhoto | undefined): ResolvedPhoto | null {
	return photo ? { ...photo, src: `data:image/jpeg;base64,${toBase64(photo.bytes)}` } : null;
}
