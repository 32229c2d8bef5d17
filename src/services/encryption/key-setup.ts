import { fromBase64, toBase64, toBase64url } from '@exodus/bytes/base64.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { hasErrorCode } from '@/errors/request-error';
import { UserError } from '@/errors/user-error';

import type { ApiClient } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import { writeSyncReset } from '../sync/reset';
import { type AccountCipher, createAccountCipher } from './account-cipher';
import { ENCRYPTION_STATE, updateEncryptionState, writeEncryptionState } from './encryption-state';
import { fetchAccountKey, sendAccountKey } from './key-registration';
import { formatRecoveryCode, parseRecoveryCode, RECOVERY_SECRET_BYTE_COUNT } from './recovery-code';
import { type KeyContext, type KeyMaterial, loadStoredKey, storeKey } from './stored-key';
import { formatWrappedKey, parseWrappedKey } from './wrapped-key';

const KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 9;

/** A key under a new recovery code. It is stored nowhere until the writer has confirmed the code. */
export interface KeyProposal extends KeyMaterial {
	readonly wrappedKey: string;
	readonly recoveryCode: string;
}

/** The server was restored to a time before the key was registered. */
export class MissingKeyError extends UserError {
	override name = 'MissingKeyError';

	constructor() {
		super(
			'The server has lost your key. Open Yestern on a device that has it, then try again.',
		);
	}
}

async function deriveWrappingCipher(
	{ aesGcm }: KeyContext,
	keyId: string,
	secret: Uint8Array,
): Promise<AccountCipher> {
	const info = new TextEncoder().encode('yestern/1/recovery-code');
	const keyBytes = new Uint8Array(hkdf(sha256, secret, undefined, info, KEY_BYTE_COUNT));
	// Not bound to the user id, which changes when an account is made again on an emptied server.
	return createAccountCipher(await aesGcm.importKey(keyBytes), keyId, 'key');
}

async function wrapKey(
	context: KeyContext,
	material: KeyMaterial,
	revision: number,
): Promise<KeyProposal> {
	const secret = context.aesGcm.generateBytes(RECOVERY_SECRET_BYTE_COUNT);
	const cipher = await deriveWrappingCipher(context, material.keyId, secret);
	const sealedKey = toBase64(await cipher.encryptBytes(material.keyBytes, material.keyId));
	return {
		...material,
		wrappedKey: formatWrappedKey({ revision, sealedKey }),
		recoveryCode: formatRecoveryCode(secret),
	};
}

/** The reset makes the next sync replace every plaintext row and photo, also after a crash. */
async function adoptKey(
	context: KeyContext,
	key: Omit<KeyProposal, 'recoveryCode'>,
	acceptsPlaintext: boolean,
): Promise<void> {
	const { journal } = context;
	await storeKey(context, key);
	await journal.database.write(async (transaction) => {
		await writeEncryptionState(journal, transaction, {
			isOfferOpen: false,
			requiredKeyId: key.keyId,
			wrappedKey: key.wrappedKey,
			acceptsPlaintext,
		});
		await writeSyncReset(journal, transaction);
	});
}

function assertCodeMatches({ recoveryCode }: KeyProposal, typedCode: string): void {
	if (formatRecoveryCode(parseRecoveryCode(typedCode)) !== recoveryCode)
		throw new UserError('That isn’t the code you were just shown.');
}

export function proposeNewKey(context: KeyContext): Promise<KeyProposal> {
	const keyId = toBase64url(context.aesGcm.generateBytes(KEY_ID_BYTE_COUNT));
	return wrapKey(context, { keyId, keyBytes: context.aesGcm.generateBytes(KEY_BYTE_COUNT) }, 1);
}

/** Rejects with `key_exists`, and leaves the device locked, if another device was first. */
export async function turnOnEncryption(
	context: KeyContext,
	api: ApiClient,
	proposal: KeyProposal,
	typedCode: string,
): Promise<void> {
	assertCodeMatches(proposal, typedCode);
	try {
		await sendAccountKey(api, 'POST', proposal);
	} catch (error) {
		const otherKey = hasErrorCode(error, 'key_exists') && (await fetchAccountKey(api));
		if (otherKey)
			await updateEncryptionState(context.journal, { requiredKeyId: otherKey.keyId });
		throw error;
	}
	await adoptKey(context, proposal, true);
}

export async function unlockEncryption(
	context: KeyContext,
	api: ApiClient,
	typedCode: string,
): Promise<void> {
	const secret = parseRecoveryCode(typedCode);
	const serverKey = await fetchAccountKey(api);
	if (!serverKey) throw new MissingKeyError();
	const { sealedKey } = parseWrappedKey(serverKey.wrappedKey);
	const cipher = await deriveWrappingCipher(context, serverKey.keyId, secret);
	let keyBytes;
	try {
		keyBytes = await cipher.decryptBytes(fromBase64(sealedKey), serverKey.keyId);
	} catch {
		throw new UserError(
			'That isn’t this journal’s recovery code. If you replaced it, use the new one.',
		);
	}
	await adoptKey(context, { ...serverKey, keyBytes }, false);
}

export async function proposeNewCode(context: KeyContext, api: ApiClient): Promise<KeyProposal> {
	const [material, serverKey, state] = await Promise.all([
		loadStoredKey(context),
		fetchAccountKey(api),
		getDeviceValue(context.journal, ENCRYPTION_STATE),
	]);
	if (!material) throw new UserError('Enter your current recovery code on this device first.');
	const revisions = [serverKey?.wrappedKey, state.wrappedKey].map(
		(wrappedKey) => parseWrappedKey(wrappedKey ?? '').revision + 1,
	);
	return wrapKey(context, material, Math.max(context.journal.getTime(), ...revisions));
}

export async function replaceRecoveryCode(
	context: KeyContext,
	api: ApiClient,
	proposal: KeyProposal,
	typedCode: string,
): Promise<void> {
	assertCodeMatches(proposal, typedCode);
	await sendAccountKey(api, 'PUT', proposal);
	await updateEncryptionState(context.journal, { wrappedKey: proposal.wrappedKey });
}
