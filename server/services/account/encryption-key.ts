import type { AccountKey } from '@common/api/encryption-key';
import { ApiError } from '@common/api/errors';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import type { Queryable } from '../../db/pool';
import { deleteExpiredPhotos, expirePlaintextPhotos } from '../photos/expiry';
import { removeOrphanFiles } from '../photos/orphan-files';

export async function getAccountKey(
	database: Queryable,
	userId: string,
): Promise<AccountKey | null> {
	const { rows } = await database.query<AccountKey>(
		`SELECT key_id AS "keyId", wrapped_key AS "wrappedKey" FROM users
		WHERE id = $1 AND key_id IS NOT NULL`,
		[userId],
	);
	return rows[0] ?? null;
}

/** Create-only, so that two devices cannot register two keys. Returns the stored key. */
export async function registerAccountKey(
	context: ServerContext,
	userId: string,
	key: AccountKey,
): Promise<AccountKey> {
	const storedKey = await runTransaction(context.pool, async (client) => {
		const { rowCount } = await client.query(
			'UPDATE users SET key_id = $2, wrapped_key = $3 WHERE id = $1 AND key_id IS NULL',
			[userId, key.keyId, key.wrappedKey],
		);
		if (rowCount === 0) return getAccountKey(client, userId);
		// No device will replace a plaintext photo that no record references.
		await expirePlaintextPhotos(client, userId);
		await deleteExpiredPhotos(client, userId, context.getTime());
		return key;
	});
	if (storedKey?.keyId !== key.keyId) {
		throw new ApiError('key_exists', 'The account has a key with another keyId', {
			field: 'keyId',
		});
	}
	context.changeNotifier.publishChange(userId);
	await removeOrphanFiles(context, userId);
	return storedKey;
}

export async function replaceWrappedKey(
	database: Queryable,
	userId: string,
	key: AccountKey,
): Promise<AccountKey> {
	const { rowCount } = await database.query(
		'UPDATE users SET wrapped_key = $3 WHERE id = $1 AND key_id = $2',
		[userId, key.keyId, key.wrappedKey],
	);
	if (rowCount === 0) {
		throw new ApiError('unknown_key', `keyId ${key.keyId} is not registered`, {
			field: 'keyId',
		});
	}
	return key;
}
