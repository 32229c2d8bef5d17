import { ApiError } from '@common/api/errors';

export interface Cursor {
	/** The `updatedAt` up to which the client has every row. */
	readonly position: number;
	/** The account's latest write when the cursor was issued. Null before the first pull. */
	readonly writeId: string | null;
}

export function parseCursor(text: string | null | undefined): Cursor {
	const [position = 0, writeId = null] = text?.split('.') ?? [];
	return { position: Number(position), writeId };
}

export function formatCursor(position: number, writeId: string): string {
	return `${position}.${writeId}`;
}

export function createUnknownCursorError(): ApiError {
	return new ApiError(
		'unknown_cursor',
		'The cursor names a write that this server does not have',
	);
}

/** SQL condition on a `users` row: the cursor's write id, in `$2`, is in the account's history. */
export const IS_CURSOR_VALID_SQL = `($2::uuid IS NULL OR $2 = users.last_write_id
	OR EXISTS (SELECT FROM write_log WHERE user_id = $1 AND write_id = $2))`;
