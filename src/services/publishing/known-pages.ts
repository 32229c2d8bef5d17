import pLimit from 'p-limit';

import { publicationsResponseSchema } from '@common/api/publishing';

import type { ApiClient } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { KNOWN_PAGES, type KnownPage, updateDeviceValue } from './sharing-values';

/** Serializes page requests, so that an older list never replaces the result of a newer change. */
export const enqueuePageRequest = pLimit(1);

export function refreshKnownPages(journal: Journal, api: ApiClient): Promise<void> {
	return enqueuePageRequest(async () => {
		const { publications } = await api.requestJson(
			{ method: 'GET', path: '/publications' },
			publicationsResponseSchema,
		);
		await updateDeviceValue(journal, KNOWN_PAGES, (pages) => {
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
				await updateDeviceValue(journal, KNOWN_PAGES, (pages) =>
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
