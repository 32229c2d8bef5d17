import { z } from 'zod';

import type { AesGcm, Bytes } from '@/platform/aes-gcm/types';
import type { SecretStore } from '@/platform/secret-store/types';

import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { type AccountCipher, createAccountCipher } from './account-cipher';
import { ENCRYPTION_STATE, type EncryptionStatus } from './encryption-state';

export const KEY_SECRET_NAME = 'account-key';

const storedKeySchema = z.object({ keyId: z.string(), keyBytes: z.array(z.int()) });

export interface KeyContext {
	readonly journal: Journal;
	readonly aesGcm: AesGcm;
	readonly secretStore: SecretStore;
	readonly userId: string;
}

export interface KeyMaterial {
	readonly keyId: string;
	readonly keyBytes: Bytes;
}

export function storeKey(
	{ secretStore }: KeyContext,
	{ keyId, keyBytes }: KeyMaterial,
): Promise<void> {
	return secretStore.setSecret(
		KEY_SECRET_NAME,
		JSON.stringify({ keyId, keyBytes: [...keyBytes] }),
	);
}

export async function loadStoredKey({ secretStore }: KeyContext): Promise<KeyMaterial | null> {
	const secret = await secretStore.getSecret(KEY_SECRET_NAME);
	if (!secret) return null;
	const { keyId, keyBytes } = storedKeySchema.parse(JSON.parse(secret));
	return { keyId, keyBytes: new Uint8Array(keyBytes) };
}

export async function loadEncryption(
	context: KeyContext,
): Promise<{ encryptionStatus: EncryptionStatus; cipher: AccountCipher | null }> {
	const { isOfferOpen, requiredKeyId, wrappedKey } = await getDeviceValue(
		context.journal,
		ENCRYPTION_STATE,
	);
	if (!requiredKeyId)
		return { encryptionStatus: isOfferOpen ? 'undecided' : 'off', cipher: null };
	// The recovery code replaces a secret that cannot be read.
	const material = await loadStoredKey(context).catch(() => null);
	if (!wrappedKey || material?.keyId !== requiredKeyId)
		return { encryptionStatus: 'locked', cipher: null };
	const key = await context.aesGcm.importKey(material.keyBytes);
	return {
		encryptionStatus: 'on',
		cipher: createAccountCipher(key, requiredKeyId, context.userId),
	};
}
