import type { AesKey, Bytes } from '@/platform/aes-gcm/types';

/** AES-GCM under the account's key. Decryption rejects unless `address` is the one encrypted with. */
export interface AccountCipher {
	readonly keyId: string;
	encryptBytes(bytes: Bytes, address: string): Promise<Bytes>;
	decryptBytes(bytes: Bytes, address: string): Promise<Bytes>;
}

export function createAccountCipher(key: AesKey, keyId: string, userId: string): AccountCipher {
	const encoder = new TextEncoder();
	const toAssociatedData = (address: string) => encoder.encode(`yestern/1/${userId}/${address}`);
	return {
		keyId,
		encryptBytes: (bytes, address) => key.encrypt(bytes, toAssociatedData(address)),
		decryptBytes: (bytes, address) => key.decrypt(bytes, toAssociatedData(address)),
	};
}
