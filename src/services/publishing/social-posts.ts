import { z } from 'zod';

import {
	MAX_POST_URL_LENGTH,
	type StatsResponse,
	statsResponseSchema,
} from '@common/api/publishing';
import { toStatusApiUrl } from '@common/mastodon-url';

import type { ApiClient } from '../api/api-client';
import type { Journal } from '../journal';
import { isDeleted } from '../record/record-state';
import { loadRecords } from '../record/record-store';
import { listRecords, saveRecord } from '../record/record-type';
import { SOCIAL_POST, type SocialPost } from './sharing-values';

export const MASTODON_NETWORK = 'Mastodon';

const LINK_MESSAGE = 'Paste the post’s link, like https://example.social/@you/123.';

/** Accepts a link as share sheets copy it: without its scheme, or inside a sentence. */
export const postLinkSchema = z
	.string()
	.trim()
	.overwrite((text) => /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text}`)
	.pipe(
		z
			.url({ protocol: /^https?$/, hostname: /\./, error: LINK_MESSAGE })
			.max(MAX_POST_URL_LENGTH, 'That link is too long.'),
	)
	.transform((link) => new URL(link))
	.refine(({ username }) => !username, LINK_MESSAGE)
	.transform(({ href }) => href);

/** Oldest first. */
export async function listEntryPosts(journal: Journal, entryId: string): Promise<SocialPost[]> {
	return (await listRecords(journal, SOCIAL_POST))
		.filter((post) => post.entryId === entryId)
		.sort((left, right) => left.postedAt - right.postedAt);
}

/** `postUrl` must have passed `postLinkSchema`. A link that the entry already has is not added again. */
export async function addPostLink(
	journal: Journal,
	entryId: string,
	postUrl: string,
): Promise<void> {
	if ((await listEntryPosts(journal, entryId)).some((post) => post.postUrl === postUrl)) return;
	const hasPublicCounts = toStatusApiUrl(postUrl) !== null;
	await saveRecord(journal, SOCIAL_POST, journal.generateId(), {
		entryId,
		postUrl,
		hasPublicCounts,
		network: hasPublicCounts
			? MASTODON_NETWORK
			: new URL(postUrl).hostname.replace(/^www\./, ''),
		postedAt: journal.getTime(),
	});
}

/** Fetches the statistics, after registering the entry's new public posts and dropping removed ones. */
export async function fetchEntryStats(
	journal: Journal,
	api: ApiClient,
	entryId: string,
): Promise<StatsResponse> {
	const toPostPath = (postId: string) => `/entries/${entryId}/posts/${postId}`;
	const requestStats = () =>
		api.requestJson({ method: 'GET', path: `/entries/${entryId}/stats` }, statsResponseSchema);
	const stats = await requestStats();
	const registeredIds = stats.posts.map(({ id }) => id);
	const removedPosts = [...(await loadRecords(journal, registeredIds)).values()].filter(
		({ state }) => isDeleted(state),
	);
	const newPosts = (await listEntryPosts(journal, entryId)).filter(
		({ id, hasPublicCounts }) => hasPublicCounts && !registeredIds.includes(id),
	);
	// A refused registration leaves that post's counts unknown, and the next call repeats it.
	const results = await Promise.allSettled([
		...removedPosts.map(({ id }) =>
			api.sendRequest({ method: 'DELETE', path: toPostPath(id) }),
		),
		...newPosts.map(({ id, postUrl }) =>
			api.sendRequest({ method: 'PUT', path: toPostPath(id), body: { url: postUrl } }),
		),
	]);
	return results.length > 0 ? requestStats() : stats;
}
