import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { type AesGcm, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from '@/platform/aes-gcm/types';

/** AES-GCM with no thread pool, so that a seeded run has one order of events. */
export const nodeAesGcm: AesGcm = {
	generateBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
	importKey: async (keyBytes) => ({
		async encrypt(plaintext, associatedData) {
			const nonce = randomBytes(NONCE_BYTE_COUNT);
			const cipher = createCipheriv('aes-256-gcm', keyBytes, nonce).setAAD(associatedData);
			return new Uint8Array(
				Buffer.concat([
					nonce,
					cipher.update(plaintext),
					cipher.final(),
					cipher.getAuthTag(),
				]),
			);
		},
		async decrypt(sealed, associatedData) {
			const decipher = createDecipheriv(
				'aes-256-gcm',
				keyBytes,
				sealed.subarray(0, NONCE_BYTE_COUNT),
			)
				.setAAD(associatedData)
				.setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
			const ciphertext = sealed.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
			return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
		},
	}),
};
