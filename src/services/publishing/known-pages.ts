import { differenceBy } from 'es-toolkit/array/differenceBy';
import pLimit from 'p-limit';

import { publicationsResponseSchema } from '@common/api/publishing';

import type { ApiClient } from '../api/api-client';
import { getDeviceValue, writeDeviceValue } from '../device-values';
import { deriveId } from '../import/derive-id';
import type { Journal } from '../journal';
import { KNOWN_PAGES, type KnownPage, updateDeviceValue, WITHDRAWN_PAGES } from './sharing-values';

const MAX_WITHDRAWN_PAGE_COUNT = 2000;

/** Serializes page requests, so that an older list never replaces the result of a newer change. */
export const enqueuePageRequest = pLimit(1);

function hashSlug({ slug }: KnownPage): string {
	return deriveId('withdrawn-page', slug);
}

/** Records each page that `update` drops, and requests the removal of any such page that returns. */
function updateKnownPages(
	journal: Journal,
	update: (pages: readonly KnownPage[]) => KnownPage[],
): Promise<void> {
	return journal.database.write(async (transaction) => {
		const previousPages = await getDeviceValue(journal, KNOWN_PAGES);
		const withdrawnHashes = new Set(await getDeviceValue(journal, WITHDRAWN_PAGES));
		const pages = update(previousPages).map((page): KnownPage =>
			withdrawnHashes.has(hashSlug(page))
				? { ...page, removal: page.removal ?? 'requested' }
				: page,
		);
		writeDeviceValue(journal, transaction, KNOWN_PAGES, pages);
		const droppedPages = differenceBy(previousPages, pages, ({ slug }) => slug);
		if (droppedPages.length === 0) return;
		const hashes = new Set([...droppedPages.map(hashSlug), ...withdrawnHashes]);
		writeDeviceValue(
			journal,
			transaction,
			WITHDRAWN_PAGES,
			[...hashes].slice(0, MAX_WITHDRAWN_PAGE_COUNT),
		);
	});
}

export function refreshKnownPages(journal: Journal, api: ApiClient): Promise<void> {
	return enqueuePageRequest(async () => {
		const { publications } = await api.requestJson(
			{ method: 'GET', path: '/publications' },
			publicationsResponseSchema,
		);
		await updateKnownPages(journal, (pages) => {
			const removals = new Map(pages.map(({ slug, removal }) => [slug, removal]));
			return publications.map((page) => ({ ...page, removal: removals.get(page.slug) }));
		});
	});
}

/** Records that the pages must go. It outlives a restart, and a restore from Trash. */
export function requestPageRemoval(journal: Journal, entryIds: readonly string[]): Promise<void> {
	return updateDeviceValue(journal, KNOWN_PAGES, (pages) =>
		pages.map((page): KnownPage =>
			entryIds.includes(page.entryId) ? { removal: 'requested', ...page } : page,
		),
	);
}

/** Sends the requested removals. After a failure it marks the rest `delayed` and rejects. */
export function sendPageRemovals(journal: Journal, api: ApiClient): Promise<void> {
	return enqueuePageRequest(async () => {
		try {
			for (const { entryId, removal } of await getDeviceValue(journal, KNOWN_PAGES)) {
				if (!removal) continue;
				await api.sendRequest({ method: 'DELETE', path: `/entries/${entryId}/publish` });
				await updateKnownPages(journal, (pages) =>
					pages.filter((page) => page.entryId !== entryId),
				);
			}
		} catch (error) {
			await updateDeviceValue(journal, KNOWN_PAGES, (pages) =>
				pages.map((page): KnownPage => ({ ...page, removal: page.removal && 'delayed' })),
			);
			throw error;
		}
	});
}

export async function unpublishEntry(
	journal: Journal,
	api: ApiClient,
	entryId: string,
): Promise<void> {
	await requestPageRemoval(journal, [entryId]);
	await sendPageRemovals(journal, api);
}
