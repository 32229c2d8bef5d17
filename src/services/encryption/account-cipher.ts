/** AES-GCM under the account's key. Decryption rejects unless `address` is the one encrypted with. */
export interface AccountCipher {
	readonly keyId: string;
	encryptBytes(bytes: Uint8Array<ArrayBuffer>, address: string): Promise<Uint8Array<ArrayBuffer>>;
	decryptBytes(bytes: Uint8Array<ArrayBuffer>, address: string): Promise<Uint8Array<ArrayBuffer>>;
}
