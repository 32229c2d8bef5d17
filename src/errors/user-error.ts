/** An error whose `message` is written for the journal's writer and can be shown as it is. */
export class UserError extends Error {
	override name = 'UserError';
}

const STORAGE_FULL_PATTERN = /SQLITE_FULL|disk is full|QuotaExceeded|No space left/i;

/** Returns the text to show for `error`; `fallback` describes an unexpected one. */
export function describeError(
	error: unknown,
	fallback = 'Something went wrong. Please try again.',
): string {
	if (error instanceof UserError) return error.message;
	if (STORAGE_FULL_PATTERN.test(String(error))) {
		return 'This device’s storage is full. Free some space and try again.';
	}
	return fallback;
}
