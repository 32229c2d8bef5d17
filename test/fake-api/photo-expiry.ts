import type { FakeAccount } from './state';

export function setPhotoExpiry(account: FakeAccount, photoIds: string[], expiresAt: number): void {
	for (const [address, photo] of account.photos) {
		if (photoIds.includes(photo.photoId)) account.photos.set(address, { ...photo, expiresAt });
	}
}

/** Deletes unreferenced photos that have expired or are plaintext in an encrypted account. */
export function deleteUnusedPhotos(account: FakeAccount, now: number): void {
	if (account.photos.size === 0) return;
	const referencedIds = new Set(
		[...account.records.values()].flatMap((record) => record.photoIds),
	);
	for (const [address, photo] of account.photos) {
		const isExpired = photo.expiresAt <= now || photo.keyId !== (account.key?.keyId ?? null);
		if (!isExpired || referencedIds.has(photo.photoId)) continue;
		account.photos.delete(address);
		account.usedBytes -= photo.byteCount;
	}
}
