import ipaddr from 'ipaddr.js';

import { ApiError } from '@common/api/errors';

import type { ServerContext } from '../context';
import { hashSecret } from './secrets';

export interface RateLimit {
	readonly name: string;
	readonly maxRequests: number;
	readonly windowMinutes: number;
}

export const RATE_LIMITS = {
	passwordByEmail: { name: 'password attempts for an email', maxRequests: 10, windowMinutes: 15 },
	signInByNetwork: {
		name: 'sign-in attempts from a network',
		maxRequests: 50,
		windowMinutes: 15,
	},
	mailByEmail: { name: 'sign-in mails to an email', maxRequests: 5, windowMinutes: 15 },
	dailyMailByEmail: {
		name: 'daily sign-in mails to an email',
		maxRequests: 20,
		windowMinutes: 1440,
	},
	mailByNetwork: { name: 'sign-in mails from a network', maxRequests: 30, windowMinutes: 15 },
} satisfies Record<string, RateLimit>;

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one host controls a whole prefix. */
export function getNetworkId(ipAddress: string): string {
	if (!ipaddr.isValid(ipAddress)) return 'unknown';
	return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

function hashKey(limit: RateLimit, subject: string): Buffer {
	return hashSecret(`${limit.name}:${subject}`);
}

/** Counts one request by `subject` in a fixed window, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
	context: ServerContext,
	limit: RateLimit,
	subject: string,
): Promise<void> {
	const now = context.getTime();
	const { rows } = await context.pool.query<{ requestCount: number; expiresAt: number }>(
		`INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at > $2 THEN stored.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
		RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
		[hashKey(limit, subject), now, now + limit.windowMinutes * 60_000],
	);
	const [counter] = rows;
	if (!counter || counter.requestCount <= limit.maxRequests) return;
	throw new ApiError(
		'rate_limited',
		`More than ${limit.maxRequests} ${limit.name} in ${limit.windowMinutes} minutes`,
		{ retryAfterSeconds: Math.ceil((counter.expiresAt - now) / 1000) },
	);
}

/**
 * Limits the failures of `attempt`. It is counted first and refunded on success, so that parallel
 * attempts cannot pass the limit.
 */
export async function limitFailures<Result>(
	context: ServerContext,
	limit: RateLimit,
	subject: string,
	attempt: () => Promise<Result>,
): Promise<Result> {
	await consumeRateLimit(context, limit, subject);
	const result = await attempt();
	await context.pool.query(
		'UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = $1',
		[hashKey(limit, subject)],
	);
	return result;
}
