import type { Readable } from 'node:stream';

import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit/function/memoize';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../../context';
import { renderPublicPage } from './page-html';
import type { RenderedPage } from './page-html';
import { formatPageUrl } from './snapshot';

const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_LIFETIME_MS = 60 * 60_000;

export interface PageRequest {
	readonly slug: string;
	readonly isCounted: boolean;
}

/** Each method resolves to undefined if nothing is published at that address. */
export interface PageReader {
	readPage(request: PageRequest): Promise<RenderedPage | undefined>;
	openPhoto(slug: string, photoNumber: number): Promise<Readable | Buffer | undefined>;
}

/**
 * Every view asks PostgreSQL for the page's current revision, so another process's update or
 * removal applies at once. Only the rendering of a revision is cached.
 */
export function createPageReader({ pool, config, photoStore }: ServerContext): PageReader {
	async function addViews(slug: string, viewCount: number): Promise<string | undefined> {
		const { rows } = await pool.query<{ revisionId: string }>({
			name: 'add-views',
			text: `UPDATE publications SET view_count = view_count + $2 WHERE slug = $1
				RETURNING revision_id AS "revisionId"`,
			values: [slug, viewCount],
		});
		return rows[0]?.revisionId;
	}

	// Simultaneous views of a page would queue for its row's lock, so they share one statement.
	const revisionLoader = new DataLoader(
		(requests: readonly PageRequest[]) => {
			const addBatchViews = memoize((slug: string) =>
				addViews(
					slug,
					requests.filter((request) => request.isCounted && request.slug === slug).length,
				),
			);
			return Promise.all(requests.map(({ slug }) => addBatchViews(slug)));
		},
		{ cache: false, batchScheduleFn: setImmediate },
	);

	const pagesByRevision = new LRUCache<string, RenderedPage, string>({
		maxSize: CACHE_BYTES,
		sizeCalculation: (page) => page.html.length + page.gzippedHtml.length,
		ttl: CACHE_LIFETIME_MS,
		ttlAutopurge: true,
		ignoreFetchAbort: true,
		async fetchMethod(_revisionId, _stalePage, { context: slug }) {
			const sql = 'SELECT snapshot FROM publications WHERE slug = $1';
			const [row] = (await pool.query<{ snapshot: string }>(sql, [slug])).rows;
			return (
				row &&
				renderPublicPage(JSON.parse(row.snapshot), formatPageUrl(config.publicUrl, slug))
			);
		},
	});

	return {
		async readPage(request) {
			const revisionId = await revisionLoader.load(request);
			return revisionId
				? pagesByRevision.fetch(revisionId, { context: request.slug })
				: undefined;
		},
		async openPhoto(slug, photoNumber) {
			const {
				rows: [photo],
			} = await pool.query<{ storageKey: string }>(
				`SELECT storage_key AS "storageKey" FROM publications JOIN publication_photos USING (user_id, entry_id)
				WHERE slug = $1 AND photo_number = $2`,
				[slug, photoNumber],
			);
			return photo && photoStore.openFile(photo.storageKey);
		},
	};
}
