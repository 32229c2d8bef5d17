import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import type { RecordState } from '@/types/record';
import type { RecordRow, RecordWrite } from '@common/api/sync';

import type { AccountCipher } from '../encryption/account-cipher';
import { PHOTO_FIELD_PREFIX } from '../entry/entry-fields';
import { recordStateSchema } from '../record/record-schema';
import { isDeleted, isDraft, isPurged, toTombstone } from '../record/record-state';

export const PAYLOAD_FORMAT_VERSION = 1;

export interface PendingRecord {
	readonly id: string;
	readonly baseUpdatedAt: number | null;
	/** The `state` column as stored. */
	readonly json: string;
}

async function encodePayload(
	cipher: AccountCipher | null,
	id: string,
	json: string,
): Promise<string> {
	return cipher
		? toBase64(await cipher.encryptBytes(utf8fromStringLoose(json), `record/${id}`))
		: json;
}

/** Read from the field names, so that the server also keeps a photo that this version cannot parse. */
function listPhotoIds({ fields }: RecordState): string[] {
	return Object.keys(fields)
		.filter((name) => name.startsWith(PHOTO_FIELD_PREFIX) && fields[name]?.value !== null)
		.map((name) => name.slice(PHOTO_FIELD_PREFIX.length));
}

export async function encodeRecord(
	cipher: AccountCipher | null,
	{ id, baseUpdatedAt, json }: PendingRecord,
): Promise<RecordWrite> {
	const state: RecordState = JSON.parse(json);
	const isInTrash = isDeleted(state) && !isPurged(state);
	return {
		id,
		baseUpdatedAt,
		formatVersion: PAYLOAD_FORMAT_VERSION,
		keyId: cipher?.keyId ?? null,
		payload: await encodePayload(cipher, id, json),
		tombstone: isInTrash
			? await encodePayload(cipher, id, JSON.stringify(toTombstone(state)))
			: null,
		isPurged: isPurged(state),
		photoIds: listPhotoIds(state),
	};
}

/** Returns the row's state, or the reason why it cannot be read. */
export async function decodeRow(
	cipher: AccountCipher | null,
	{ id, formatVersion, keyId, payload }: RecordRow,
): Promise<RecordState | 'damaged' | 'newerFormat'> {
	if (formatVersion > PAYLOAD_FORMAT_VERSION) return 'newerFormat';
	if (payload === null || (keyId !== null && keyId !== cipher?.keyId)) return 'damaged';
	try {
		const json =
			cipher && keyId !== null
				? utf8toString(await cipher.decryptBytes(fromBase64(payload), `record/${id}`))
				: payload;
		const state = recordStateSchema.parse(JSON.parse(json));
		return isDraft(state) ? 'damaged' : state;
	} catch {
		return 'damaged';
	}
}
