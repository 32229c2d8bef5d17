import { z } from 'zod';

import { publicationSchema } from '@common/api/publishing';

import {
	defineDeviceValue,
	type DeviceValue,
	getDeviceValue,
	writeDeviceValue,
} from '../device-values';
import type { Journal } from '../journal';
import type { RecordType } from '../record/record-type';

export const MASTODON_TOKEN_SECRET_NAME = 'mastodon-token';
export const MASTODON_REQUEST_SECRET_NAME = 'mastodon-authorization-request';

const knownPageSchema = publicationSchema.extend({
	/** `delayed` once a request to remove the page has failed. */
	removal: z.enum(['requested', 'delayed']).optional(),
});

const socialPostSchema = z.object({
	entryId: z.string(),
	/** "Mastodon", or the host of a pasted link. */
	network: z.string(),
	postUrl: z.url({ protocol: /^https?$/ }),
	postedAt: z.number(),
	/** Whether anyone can read the post's counts. Only then does the server learn `postUrl`. */
	hasPublicCounts: z.boolean(),
});

export const visibilitySchema = z.enum(['public', 'unlisted', 'private']);

const postDraftSchema = z.object({
	/** The idempotency key, and the id of the resulting SocialPost. */
	id: z.string(),
	text: z.string(),
	hasPageLink: z.boolean(),
	photoIds: z.array(z.string()),
	visibility: visibilitySchema,
});

const mastodonAccountSchema = z.object({
	origin: z.string(),
	/** `@name@host`. */
	handle: z.string(),
	limits: z.object({
		maxCharacters: z.number(),
		charactersPerUrl: z.number(),
		maxPhotoCount: z.number(),
		maxPhotoBytes: z.number(),
	}),
});

export type KnownPage = z.infer<typeof knownPageSchema>;
export type SocialPost = z.infer<typeof socialPostSchema> & { readonly id: string };
export type PostDraft = z.infer<typeof postDraftSchema>;
export type MastodonAccount = z.infer<typeof mastodonAccountSchema>;
export type PostLimits = MastodonAccount['limits'];

/** The server's list as last seen. It holds no text, and is neither synced nor backed up. */
export const KNOWN_PAGES = defineDeviceValue('published-pages', z.array(knownPageSchema), []);
/** Hashes of the slugs of pages that are gone, newest first. A server restore can bring one back. */
export const WITHDRAWN_PAGES = defineDeviceValue('withdrawn-pages', z.array(z.string()), []);
/** By entry id. */
export const POST_DRAFTS = defineDeviceValue(
	'post-drafts',
	z.record(z.string(), postDraftSchema),
	{},
);
/** The iOS keychain outlives the app, so the token counts only beside this value. */
export const MASTODON_ACCOUNT = defineDeviceValue(
	'mastodon-account',
	mastodonAccountSchema.nullable(),
	null,
);

export const SOCIAL_POST: RecordType<z.infer<typeof socialPostSchema>> = {
	kind: 'social-post',
	schema: socialPostSchema,
};

/** Reads and writes in one task of the write queue. */
export function updateDeviceValue<Value>(
	journal: Journal,
	definition: DeviceValue<Value>,
	update: (value: Value) => NoInfer<Value>,
): Promise<void> {
	return journal.database.write(async (transaction) =>
		writeDeviceValue(
			journal,
			transaction,
			definition,
			update(await getDeviceValue(journal, definition)),
		),
	);
}
