import type { ErrorCode, ErrorDetail } from '@common/api/errors';

import { UserError } from './user-error';

export type RequestErrorCode =
	ErrorCode | 'no_server' | 'unreachable' | 'timeout' | 'cancelled' | 'invalid_response';

const MESSAGES: Readonly<Record<RequestErrorCode, string>> = {
	no_server: 'Enter your server’s address first.',
	unreachable: 'The server can’t be reached. Check your connection.',
	timeout: 'The server took too long to answer. Please try again.',
	cancelled: 'Cancelled.',
	invalid_response: 'That address didn’t answer as a Yestern server.',
	invalid_request: 'The server didn’t accept this. The app or the server may need an update.',
	invalid_credentials: 'That email and password don’t match.',
	invalid_verification: 'That link or code is wrong, used or more than 15 minutes old.',
	unauthorized: 'Please sign in first.',
	reauthentication_required:
		'Enter your current password, or sign in again with an emailed link.',
	not_found: 'The server doesn’t have this.',
	stale_base: 'This changed on another device. Please try again.',
	key_exists: 'Encryption was already turned on from another device.',
	unknown_cursor: 'The server was restored from a backup. Please try again.',
	too_large: 'This is too large for the server.',
	quota_exceeded: 'Your account’s storage is full.',
	unsupported_media_type: 'The server doesn’t accept this kind of file.',
	encryption_required: 'Your journal is encrypted. Enter your recovery code first.',
	unknown_key: 'The server has a different encryption key from this device.',
	rate_limited: 'Too many attempts. Please try again later.',
	internal_error: 'The server had a problem. Please try again.',
	unavailable: 'The server isn’t available right now. Please try again.',
	storage_full: 'The server’s storage is full.',
};

function getMessage(code: RequestErrorCode, retryAfterSeconds: number | undefined): string {
	if (code !== 'rate_limited' || !retryAfterSeconds) return MESSAGES[code];
	const minuteCount = Math.ceil(retryAfterSeconds / 60);
	return `Too many attempts. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`;
}

/** A failed API request. It holds neither the request's body nor its token. */
export class RequestError extends UserError {
	override name = 'RequestError';
	readonly code: RequestErrorCode;
	/** The server's error body, if it sent one. */
	readonly detail: ErrorDetail | undefined;

	constructor(code: RequestErrorCode, detail?: ErrorDetail) {
		super(getMessage(code, detail?.retryAfterSeconds));
		this.code = code;
		this.detail = detail;
	}
}

export function hasErrorCode(error: unknown, ...codes: readonly RequestErrorCode[]): boolean {
	return error instanceof RequestError && codes.includes(error.code);
}
