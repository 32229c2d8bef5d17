import { createStore, del, get, set } from 'idb-keyval';

import type { SecretStore } from './types';

interface EncryptedSecret {
	/** Non-extractable. */
	readonly key: CryptoKey;
	readonly iv: Uint8Array<ArrayBuffer>;
	readonly ciphertext: ArrayBuffer;
}

const store = createStore('yestern-secrets', 'secrets');

export const secretStore: SecretStore = {
	async getSecret(name) {
		const secret = await get<EncryptedSecret>(name, store);
		if (!secret) return null;
		const { key, iv, ciphertext } = secret;
		return new TextDecoder().decode(
			await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext),
		);
	},
	async setSecret(name, value) {
		const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
			'encrypt',
			'decrypt',
		]);
		const iv = crypto.getRandomValues(new Uint8Array(12));
		const ciphertext = await crypto.subtle.encrypt(
			{ name: 'AES-GCM', iv },
			key,
			new TextEncoder().encode(value),
		);
		await set(name, { key, iv, ciphertext } satisfies EncryptedSecret, store);
	},
	deleteSecret: (name) => del(name, store),
};
