import type { Queryable } from '../../db/pool';

// Each function expects a transaction that holds the lock on the user's row.

/** A plaintext photo in an encrypted account expires at once, whatever `expiresAt` is. */
export async function setPhotoExpiry(
	client: Queryable,
	userId: string,
	photoIds: readonly string[],
	expiresAt: number,
): Promise<void> {
	if (photoIds.length === 0) return;
	await client.query(
		`UPDATE photos
		SET expires_at = CASE WHEN photos.key_id IS DISTINCT FROM users.key_id THEN 0 ELSE $3::bigint END
		FROM users WHERE users.id = $1 AND user_id = $1 AND photos.id = ANY ($2)`,
		[userId, photoIds, expiresAt],
	);
}

export async function expirePlaintextPhotos(client: Queryable, userId: string): Promise<void> {
	await client.query(
		'UPDATE photos SET expires_at = 0 WHERE user_id = $1 AND key_id IS NULL AND expires_at > 0',
		[userId],
	);
}

/** Deletes the expired photos that no record references, and clears the expiry of the others. */
export async function deleteExpiredPhotos(
	client: Queryable,
	userId: string,
	now: number,
): Promise<void> {
	await client.query(
		`WITH deleted AS (
			DELETE FROM photos WHERE user_id = $1 AND expires_at <= $2 AND id = ANY (ARRAY(
				SELECT id FROM photos WHERE user_id = $1 AND expires_at <= $2
				EXCEPT SELECT unnest(photo_ids) FROM records WHERE user_id = $1 AND photo_ids IS NOT NULL
			))
			RETURNING byte_count
		)
		UPDATE users SET used_bytes = used_bytes - (SELECT coalesce(sum(byte_count), 0) FROM deleted)
		WHERE id = $1`,
		[userId, now],
	);
	await client.query(
		'UPDATE photos SET expires_at = NULL WHERE user_id = $1 AND expires_at <= $2',
		[userId, now],
	);
}
