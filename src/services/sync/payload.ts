import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import { decodeState, unpackState } from '@/db/state-codec';
import type { OutgoingRecord, RecordState } from '@/types/record';
import type { RecordRow, RecordWrite } from '@common/api/sync';

import type { AccountCipher } from '../encryption/account-cipher';
import { PHOTO_FIELD_PREFIX } from '../entry/entry-fields';
import { packedStateSchema } from '../record/record-schema';
import { isDeleted, isDraft, isPurged, toTombstone } from '../record/record-state';

const PAYLOAD_FORMAT_VERSION = 2;
const NEVER_DELETED_PATTERN = /^\{"kind":"\w+","vector":\{[^}]*\},"deletedVector":\{\}/;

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

/** What the server needs to purge a record and to keep its photos. Most states need no parsing. */
function readMetadata(json: string) {
	if (NEVER_DELETED_PATTERN.test(json) && !json.includes(`"${PHOTO_FIELD_PREFIX}`))
		return { tombstoneJson: null, isPurged: false, photoIds: [] };
	const state = decodeState(json);
	return {
		tombstoneJson:
			isDeleted(state) && !isPurged(state) ? JSON.stringify(toTombstone(state)) : null,
		isPurged: isPurged(state),
		photoIds: listPhotoIds(state),
	};
}

export async function encodeRecord(
	cipher: AccountCipher | null,
	{ id, baseUpdatedAt, json }: OutgoingRecord,
): Promise<RecordWrite> {
	const metadata = readMetadata(json);
	return {
		id,
		baseUpdatedAt,
		formatVersion: PAYLOAD_FORMAT_VERSION,
		keyId: cipher?.keyId ?? null,
		payload: await encodePayload(cipher, id, json),
		tombstone:
			metadata.tombstoneJson && (await encodePayload(cipher, id, metadata.tombstoneJson)),
		isPurged: metadata.isPurged,
		photoIds: metadata.photoIds,
	};
}

/** Returns the row's state, or the reason why it cannot be read. */
export async function decodeRow(
	cipher: AccountCipher | null,
	{ id, formatVersion, keyId, payload }: RecordRow,
): Promise<{ state: RecordState; json: string } | 'damaged' | 'newerFormat'> {
	if (formatVersion > PAYLOAD_FORMAT_VERSION) return 'newerFormat';
	if (payload === null || (keyId !== null && keyId !== cipher?.keyId)) return 'damaged';
	try {
		const json =
			cipher && keyId !== null
				? utf8toString(await cipher.decryptBytes(fromBase64(payload), `record/${id}`))
				: payload;
		const packedState: unknown = JSON.parse(json);
		if (!packedStateSchema.validate(packedState) || isDraft(packedState)) return 'damaged';
		return { state: unpackState(packedState), json };
	} catch {
		return 'damaged';
	}
}
