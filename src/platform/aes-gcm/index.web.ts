import { type AesGcm, NONCE_BYTE_COUNT } from './types';

const name = 'AES-GCM';

export const aesGcm: AesGcm = {
	generateBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
	async importKey(keyBytes) {
		const key = await crypto.subtle.importKey('raw', keyBytes, name, false, [
			'encrypt',
			'decrypt',
		]);
		return {
			async encrypt(plaintext, additionalData) {
				const iv = aesGcm.generateBytes(NONCE_BYTE_COUNT);
				const ciphertext = await crypto.subtle.encrypt(
					{ name, iv, additionalData },
					key,
					plaintext,
				);
				const sealed = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.byteLength);
				sealed.set(iv);
				sealed.set(new Uint8Array(ciphertext), NONCE_BYTE_COUNT);
				return sealed;
			},
			async decrypt(sealed, additionalData) {
				const iv = sealed.subarray(0, NONCE_BYTE_COUNT);
				const ciphertext = sealed.subarray(NONCE_BYTE_COUNT);
				return new Uint8Array(
					await crypto.subtle.decrypt({ name, iv, additionalData }, key, ciphertext),
				);
			},
		};
	},
};
