// Mirrored by targets/watch/Core/Messages.swift. The tests of both read test/fixtures/watch/.
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import { uuidSchema } from '@common/api/primitives';
import { normalizeTag } from '@common/tags';

import { FIELD_SCHEMAS } from '../entry/entry-fields';
import type { QuickTemplate } from './templates';

export const PROTOCOL_VERSION = 1;
/** Holds the longest entry with every character escaped. */
const MAX_MESSAGE_LENGTH = 7 * MAX_ENTRY_LENGTH;

const tagSchema = z.string().max(200).transform(normalizeTag).pipe(z.string());

const actionSchema = z.object({
	version: z.literal(PROTOCOL_VERSION),
	/** Becomes the entry's id. */
	actionId: uuidSchema,
	/** From the snapshot that the watch held; absent if it held none. */
	journalId: uuidSchema.optional(),
	kind: z.enum(['checkIn', 'dictation', 'quickEntry', 'lastPhoto']),
	createdAt: FIELD_SCHEMAS.date.shape.createdAt,
	timeZone: z.string().max(100),
	text: z.string().max(MAX_ENTRY_LENGTH),
	// The count is checked first, so that a huge list is not validated item by item.
	tags: z.array(z.unknown()).max(100).pipe(z.array(tagSchema)),
	coordinates: FIELD_SCHEMAS.coordinates.optional(),
	activity: FIELD_SCHEMAS.activity.optional(),
});

/** The two fields that every version keeps. */
const envelopeSchema = z
	.object({ version: z.number().catch(0), actionId: uuidSchema.optional().catch(undefined) })
	.catch({ version: 0 });

export type WatchAction = z.infer<typeof actionSchema>;

export interface WatchReply {
	readonly version: number;
	readonly actionId?: string;
	/**
	 * - `saved`: the entry is committed. The watch removes the action.
	 * - `declined`: there is nothing to save. The watch removes it and shows `message`.
	 * - `failed`: the watch keeps it and resends it.
	 * - `rejected`: the watch keeps it, and resends it at its next launch or on request.
	 */
	readonly status: 'saved' | 'declined' | 'failed' | 'rejected';
	readonly message?: string;
}

export interface RecentEntry {
	readonly id: string;
	readonly createdAt: number;
	readonly timeZone: string;
	readonly text?: string;
	readonly placeName?: string;
}

export interface WatchSnapshot {
	readonly version: number;
	/** Changes when the journal is erased, as it is at sign-out. */
	readonly journalId: string;
	readonly isTextHidden: boolean;
	readonly addsPlace: boolean;
	readonly addsActivity: boolean;
	readonly entries: readonly RecentEntry[];
	readonly templates: readonly QuickTemplate[];
}

const REFUSALS = {
	malformed: { status: 'rejected', message: 'Your iPhone couldn’t read this.' },
	newerVersion: { status: 'rejected', message: 'Update Yestern on your iPhone to save this.' },
	otherJournal: { status: 'rejected', message: 'Made before you signed out.' },
	noText: { status: 'declined', message: 'Nothing to save.' },
	noPlace: { status: 'declined', message: 'Couldn’t find your place.' },
	noPhoto: { status: 'declined', message: 'There’s no photo on your iPhone.' },
	noPhotoAccess: {
		status: 'declined',
		message: 'Allow photo access on your iPhone, in Yestern’s Settings under Watch.',
	},
} satisfies Record<string, Pick<WatchReply, 'status' | 'message'>>;

export type RefusalReason = keyof typeof REFUSALS;

export function createReply(
	actionId: string | undefined,
	outcome: RefusalReason | 'saved',
): WatchReply {
	const result = outcome === 'saved' ? { status: outcome } : REFUSALS[outcome];
	return { version: PROTOCOL_VERSION, actionId, ...result };
}

/** Returns the action in `message`, or the reply that rejects it. It never throws. */
export function parseAction(
	message: unknown,
): { readonly action: WatchAction } | { readonly reply: WatchReply } {
	const [, value] = attempt((): unknown =>
		typeof message === 'string' && message.length <= MAX_MESSAGE_LENGTH
			? JSON.parse(message)
			: null,
	);
	const { version, actionId } = envelopeSchema.parse(value);
	if (version > PROTOCOL_VERSION) return { reply: createReply(actionId, 'newerVersion') };
	const action = actionSchema.safeParse(value).data;
	return action ? { action } : { reply: createReply(actionId, 'malformed') };
}
