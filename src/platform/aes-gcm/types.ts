export type Bytes = Uint8Array<ArrayBuffer>;

export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

export interface AesKey {
	/** Returns a random nonce, the ciphertext and the tag, in that order. */
	encrypt(plaintext: Bytes, associatedData: Bytes): Promise<Bytes>;
	/** Rejects if `sealed` or `associatedData` differs from that of the encryption. */
	decrypt(sealed: Bytes, associatedData: Bytes): Promise<Bytes>;
}

/** The platform's AES-256-GCM and secure random source. */
export interface AesGcm {
	generateBytes(byteCount: number): Bytes;
	importKey(keyBytes: Bytes): Promise<AesKey>;
}
