import { z } from 'zod';

import type { PostLimits } from '../publishing/sharing-values';
import { requestMastodon } from './mastodon-request';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Accepts a host, a handle or a profile's link, and returns the origin. */
export const mastodonOriginSchema = z
	.string()
	.trim()
	.overwrite((address) =>
		address.includes('://') ? address : `https://${address.replace(/^@?[^@/]*@/, '')}`,
	)
	.pipe(z.url({ protocol: /^https?$/, error: 'Enter your server, like example.social.' }))
	.transform((address) => new URL(address))
	.refine(
		({ protocol, hostname }) => protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname),
		'Use an https address.',
	)
	.transform(({ origin }) => origin);

const instanceSchema = z.object({
	domain: z.string(),
	configuration: z.object({
		statuses: z.object({
			max_characters: z.int().positive(),
			max_media_attachments: z.int().nonnegative(),
			characters_reserved_per_url: z.int().min(0).max(1000),
		}),
		media_attachments: z.object({ image_size_limit: z.number() }),
	}),
});

export async function fetchInstance(
	origin: string,
): Promise<{ domain: string; limits: PostLimits }> {
	const { domain, configuration } = await requestMastodon(
		{ origin },
		{ path: '/api/v2/instance' },
		instanceSchema,
	);
	const limits = {
		maxCharacters: configuration.statuses.max_characters,
		charactersPerUrl: configuration.statuses.characters_reserved_per_url,
		maxPhotoCount: configuration.statuses.max_media_attachments,
		maxPhotoBytes: configuration.media_attachments.image_size_limit,
	};
	return { domain, limits };
}
