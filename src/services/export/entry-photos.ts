import { toBase64 } from '@exodus/bytes/base64.js';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Entry } from '@/types/entry';
import type { ResolvedPhoto } from '@common/markdown/html';

import { type ExportSource, iterateEntries, type OutgoingPhoto } from './export-source';

/** At least 200 dpi at the width of the printed text. */
const MAX_PHOTO_EDGE = 1280;
const MIN_PHOTO_EDGE = 160;
/** Most entries have one photo, so the codec only runs in parallel across entries. */
const LOOKAHEAD_ENTRY_COUNT = 3;

interface EntryWithPhotos {
	readonly entry: Entry;
	readonly photos: ReadonlyMap<string, OutgoingPhoto>;
}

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

/** Yields each entry in order with its rendered photos, while those of the next entries render. */
export async function* iterateEntriesWithPhotos(
	source: ExportSource,
	maxBytes: number,
): AsyncGenerator<EntryWithPhotos> {
	const queue: Promise<EntryWithPhotos>[] = [];
	for await (const entry of iterateEntries(source)) {
		const rendering = renderEntryPhotos(source, entry, maxBytes).then((photos) => ({
			entry,
			photos,
		}));
		// A rejection is reported when its turn comes, and is not unhandled before that.
		rendering.catch(() => undefined);
		const oldest = queue.push(rendering) > LOOKAHEAD_ENTRY_COUNT && queue.shift();
		if (oldest) yield await oldest;
	}
	for (const rendering of queue) yield await rendering;
}

/** A print engine or a recipient cannot read the app's files, so the bytes go into the address. */
export function embedPhoto(photo: OutgoingPhoto | undefined): ResolvedPhoto | null {
	return photo ? { ...photo, src: `data:image/jpeg;base64,${toBase64(photo.bytes)}` } : null;
}
