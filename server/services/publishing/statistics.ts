import { sum } from 'es-toolkit/math/sum';
import { z } from 'zod';

import { ApiError } from '@common/api/errors';
import { MAX_REGISTERED_POSTS, STATS_REFRESH_INTERVAL_MS } from '@common/api/publishing';
import type { PostStats, StatsResponse } from '@common/api/publishing';
import { toStatusApiUrl } from '@common/mastodon-url';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import { getErrorCode } from '../../logger';
import { lockAccount } from '../account/users';
import { consumeRateLimit } from '../rate-limits';
import { fetchPublicJson } from './public-fetch';
import { getStoredEntry } from './publications';
import type { EntryAddress } from './publications';

type PostLink = Pick<PostStats, 'id' | 'url'>;

/** Each registration can cause one outgoing request. */
const REGISTRATION_LIMIT = {
	name: 'post registrations by an account',
	maxRequests: 200,
	windowMinutes: 1440,
};

const statusSchema = z.object({
	favourites_count: z.int().nonnegative(),
	reblogs_count: z.int().nonnegative(),
});

export function assertPostCapacity(otherPostCount: number): void {
	if (otherPostCount >= MAX_REGISTERED_POSTS) {
		throw new ApiError(
			'too_large',
			`An entry has at most ${MAX_REGISTERED_POSTS} registered posts`,
		);
	}
}

/** Repeating a registration changes nothing. */
export async function registerPost(
	context: ServerContext,
	address: EntryAddress,
	{ id, url }: PostLink,
): Promise<void> {
	const { userId, entryId } = address;
	await consumeRateLimit(context, REGISTRATION_LIMIT, userId);
	await runTransaction(context.pool, async (client) => {
		await lockAccount(client, userId);
		await getStoredEntry(client, address);
		const otherPosts = await client.query(
			'SELECT FROM social_posts WHERE user_id = $1 AND entry_id = $2 AND id <> $3',
			[userId, entryId, id],
		);
		assertPostCapacity(otherPosts.rows.length);
		await client.query(
			'INSERT INTO social_posts (user_id, entry_id, id, url) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
			[userId, entryId, id, url],
		);
	});
}

export async function unregisterPost(
	{ pool }: ServerContext,
	{ userId, entryId }: EntryAddress,
	postId: string,
): Promise<void> {
	const sql = 'DELETE FROM social_posts WHERE user_id = $1 AND entry_id = $2 AND id = $3';
	await pool.query(sql, [userId, entryId, postId]);
}

/** A failure keeps the last counts. */
async function refreshPost(
	context: ServerContext,
	{ userId, entryId }: EntryAddress,
	{ id, url }: PostLink,
): Promise<void> {
	const apiUrl = toStatusApiUrl(url);
	if (!apiUrl) return;
	try {
		const status = statusSchema.parse(
			await fetchPublicJson(context.outboundNetwork, new URL(apiUrl)),
		);
		await context.pool.query(
			`UPDATE social_posts SET like_count = $4, share_count = $5, refreshed_at = $6
			WHERE user_id = $1 AND entry_id = $2 AND id = $3`,
			[userId, entryId, id, status.favourites_count, status.reblogs_count, context.getTime()],
		);
	} catch (error) {
		// The error's message can name the host or quote its response.
		context.logger.info({ code: getErrorCode(error) }, "Refreshing a post's counts failed");
	}
}

export function summarizeStats(views: number | null, posts: PostStats[]): StatsResponse {
	const sumKnownCounts = (name: 'likes' | 'shares') => {
		const counts = posts.flatMap((post) => post[name] ?? []);
		return counts.length > 0 ? sum(counts) : null;
	};
	return { views, likes: sumKnownCounts('likes'), shares: sumKnownCounts('shares'), posts };
}

export async function getEntryStats(
	context: ServerContext,
	address: EntryAddress,
): Promise<StatsResponse> {
	const { pool } = context;
	const entryKey = [address.userId, address.entryId];
	const now = context.getTime();
	await getStoredEntry(pool, address);
	// Recording the request first keeps concurrent calls, in any process, from repeating it.
	const duePosts = await pool.query<PostLink>(
		`UPDATE social_posts SET requested_at = $3
		WHERE user_id = $1 AND entry_id = $2 AND (requested_at IS NULL OR requested_at <= $4)
		RETURNING id, url`,
		[...entryKey, now, now - STATS_REFRESH_INTERVAL_MS],
	);
	await Promise.all(duePosts.rows.map((post) => refreshPost(context, address, post)));
	const [pages, posts] = await Promise.all([
		pool.query<{ views: number }>(
			'SELECT view_count AS views FROM publications WHERE user_id = $1 AND entry_id = $2',
			entryKey,
		),
		pool.query<PostStats>(
			`SELECT id, url, like_count AS likes, share_count AS shares, refreshed_at AS "refreshedAt"
			FROM social_posts WHERE user_id = $1 AND entry_id = $2`,
			entryKey,
		),
	]);
	return summarizeStats(pages.rows[0]?.views ?? null, posts.rows);
}
