import {
	aesDecryptAsync,
	aesEncryptAsync,
	AESEncryptionKey,
	AESSealedData,
	getRandomValues,
} from 'expo-crypto';

import { type AesGcm, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from './types';

export const aesGcm: AesGcm = {
	generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
	async importKey(keyBytes) {
		const key = await AESEncryptionKey.import(keyBytes);
		return {
			async encrypt(plaintext, additionalData) {
				const sealed = await aesEncryptAsync(plaintext, key, { additionalData });
				return new Uint8Array(await sealed.combined());
			},
			async decrypt(sealed, additionalData) {
				const output = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key, {
					additionalData,
				});
				// Android returns its whole output buffer, which `Cipher.getOutputSize` may oversize.
				return output.slice(0, sealed.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
			},
		};
	},
};
