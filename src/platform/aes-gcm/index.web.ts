import { type AesGcm, type Bytes, NONCE_BYTE_COUNT } from './types';

const name = 'AES-GCM';
/** One call of `getRandomValues` costs a quarter as much as encrypting an entry. */
const NONCES_PER_CALL = 256;

function* generateNonces(): Generator<Bytes, never> {
	for (;;) {
		const bytes = aesGcm.generateBytes(NONCES_PER_CALL * NONCE_BYTE_COUNT);
		for (let offset = 0; offset < bytes.length; offset += NONCE_BYTE_COUNT)
			yield bytes.subarray(offset, offset + NONCE_BYTE_COUNT);
	}
}

const nonces = generateNonces();

export const aesGcm: AesGcm = {
	generateBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
	async importKey(keyBytes) {
		const key = await crypto.subtle.importKey('raw', keyBytes, name, false, [
			'encrypt',
			'decrypt',
		]);
		return {
			async encrypt(plaintext, additionalData) {
				const iv = nonces.next().value;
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
