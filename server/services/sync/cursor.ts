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

/** SQL that is true if `writeId` is null or in the history of `userId`. Both are SQL expressions. */
export function getCursorCondition(userId: string, writeId: string): string {
	return `(${writeId} IS NULL OR ${writeId} = (SELECT last_write_id FROM users WHERE id = ${userId})
		OR (SELECT true FROM write_log WHERE user_id = ${userId} AND write_id = ${writeId}))`;
}
