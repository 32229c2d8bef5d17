import { hash, randomBytes } from 'node:crypto';

export function generateSecret(): string {
	return randomBytes(32).toString('base64url');
}

/** A fast hash is sufficient for inputs with 256 random bits. */
export function hashSecret(secret: string): Buffer {
	return hash('sha256', secret, 'buffer');
}
