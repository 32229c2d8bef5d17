import type { AxiosResponse } from 'axios';
import { z, type ZodType } from 'zod';

import { UserError } from '@/errors/user-error';

import { loadAxios } from '../api/load-axios';

const REQUEST_TIMEOUT_MS = 20_000;
const MAX_REASON_LENGTH = 200;

const errorBodySchema = z.object({ error: z.string() });

export interface MastodonHost {
	readonly origin: string;
	readonly accessToken?: string;
}

export interface MastodonRequest {
	readonly path: string;
	/** Makes the request a POST. Sent as JSON, or as multipart if it is a FormData. */
	readonly body?: unknown;
	readonly idempotencyKey?: string;
	readonly timeoutMs?: number;
}

/** A failed Mastodon request. It holds neither the request's body nor its token. */
export class MastodonError extends UserError {
	override name = 'MastodonError';
	/** The HTTP status, or null if there was no response. */
	readonly status: number | null;

	constructor(origin: string, problem: string, status: number | null) {
		super(`${new URL(origin).host} ${problem}`);
		this.status = status;
	}
}

function describeProblem({ status, data, headers }: AxiosResponse<unknown>): string {
	if (status === 429) {
		const minuteCount = Math.ceil(
			(Date.parse(headers['x-ratelimit-reset']) - Date.now()) / 60_000,
		);
		return `has had too many requests. Try again in ${minuteCount > 1 ? minuteCount : 'a few'} minutes.`;
	}
	if (status >= 500) return 'isn’t available right now. Please try again later.';
	const reason = errorBodySchema.safeParse(data).data?.error;
	return reason && status !== 404
		? `refused this: ${reason.slice(0, MAX_REASON_LENGTH)}`
		: 'didn’t answer as a Mastodon server. Check its address.';
}

export async function requestMastodon<Body>(
	{ origin, accessToken }: MastodonHost,
	{ path, body, idempotencyKey, timeoutMs = REQUEST_TIMEOUT_MS }: MastodonRequest,
	schema: ZodType<Body>,
): Promise<Body> {
	const response = await loadAxios()
		.then(({ default: axios }) =>
			axios.request({
				method: body === undefined ? 'GET' : 'POST',
				url: origin + path,
				data: body,
				headers: {
					Authorization: accessToken && `Bearer ${accessToken}`,
					'Idempotency-Key': idempotencyKey,
				},
				timeout: timeoutMs,
				withCredentials: false,
				validateStatus: null,
			}),
		)
		.catch(() => {
			// A browser reports a site without CORS headers as a network error.
			const hint = accessToken
				? 'your connection'
				: 'your connection, and that it is a Mastodon server';
			throw new MastodonError(origin, `can’t be reached. Check ${hint}.`, null);
		});
	const result = schema.safeParse(response.data);
	if (response.status < 300 && result.success) return result.data;
	throw new MastodonError(origin, describeProblem(response), response.status);
}
