import type { ErrorDetail } from '@common/api/errors';

/** Once an account has a key, the server accepts only data under that key. */
export function findKeyError(
	accountKeyId: string | null,
	keyId: string | null,
): ErrorDetail | undefined {
	if (keyId === accountKeyId) return undefined;
	return keyId === null
		? { code: 'encryption_required', message: 'The account refuses plaintext', field: 'keyId' }
		: { code: 'unknown_key', message: `keyId ${keyId} is not registered`, field: 'keyId' };
}

export function findQuotaError(totalBytes: number, quotaBytes: number): ErrorDetail | undefined {
	if (totalBytes <= quotaBytes) return undefined;
	return {
		code: 'quota_exceeded',
		message: `The account's quota of ${quotaBytes} bytes is full`,
	};
}
