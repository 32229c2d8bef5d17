import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { User } from '../../common/api/auth';
import type { AccountKey } from '../../common/api/encryption-key';
import { ApiError, createApiError } from '../../common/api/errors';
import {
	MAX_PULL_ROWS,
	PHOTO_GRACE_PERIOD_MS,
	PULL_PAGE_BYTES,
	TRASH_RETENTION_MS,
	WRITE_LOG_RETENTION_MS,
} from '../../common/api/limits';
import type { PhotoAddress, StoredPhoto } from '../../common/api/photos';
import type {
	PullQuery,
	PullResponse,
	PushRequest,
	PushResponse,
	RecordRow,
	RecordWrite,
} from '../../common/api/sync';
import { findKeyError, findQuotaError } from '../../server/services/account/write-guards';
import {
	createUnknownCursorError,
	formatCursor,
	parseCursor,
} from '../../server/services/sync/cursor';
import { planWrites } from '../../server/services/sync/write-plan';
import { deleteUnusedPhotos, setPhotoExpiry } from './photo-expiry';
import { cloneAccounts } from './state';
import type { FakeAccount, FakePhoto, FakeSnapshot } from './state';

export interface FakeApiOptions {
	readonly getTime?: () => number;
	/** Returns a lowercase UUID that it has never returned before, also after a restore. */
	readonly generateId?: () => string;
	readonly quotaBytes?: number;
}

type PhotoUpload = PhotoAddress & {
	keyId?: string | null;
	bytes: Uint8Array;
	contentType?: string;
};

/** The API's behaviour in memory. Methods are synchronous and throw ApiError. */
export class FakeApi {
	/** Emits an event named by the user id whenever a long poll of that account should wake. */
	readonly changes = new EventEmitter().setMaxListeners(0);
	readonly getTime: () => number;
	readonly generateId: () => string;
	readonly quotaBytes: number;
	accounts = new Map<string, FakeAccount>();

	constructor({
		getTime = Date.now,
		generateId = randomUUID,
		quotaBytes = 1e11,
	}: FakeApiOptions = {}) {
		this.getTime = getTime;
		this.generateId = generateId;
		this.quotaBytes = quotaBytes;
	}

	createUser(email: string, password: string | null = null): User {
		const id = this.generateId();
		this.accounts.set(id, {
			id,
			email,
			password,
			createdAt: this.getTime(),
			key: null,
			lastUpdatedAt: 0,
			lastWriteId: this.generateId(),
			usedBytes: 0,
			records: new Map(),
			writeLog: new Map(),
			photos: new Map(),
			sessions: new Map(),
		});
		return this.getUser(id);
	}

	getAccount(userId: string): FakeAccount {
		const account = this.accounts.get(userId);
		if (!account) throw new ApiError('unauthorized', `No account with id ${userId}`);
		return account;
	}

	getUser(userId: string): User {
		const { id, email, createdAt, password, key } = this.getAccount(userId);
		return { id, email, createdAt, hasPassword: password !== null, keyId: key?.keyId ?? null };
	}

	pull(userId: string, query: Partial<PullQuery> = {}): PullResponse {
		const account = this.getAccount(userId);
		const position = this.validateCursor(account, query.since);
		const changed = [...account.records.values()].filter(
			(record) => record.updatedAt > position,
		);
		const rows: RecordRow[] = [];
		let byteCount = 0;
		for (const { id, updatedAt, writeId, formatVersion, keyId, ...record } of changed) {
			if (rows.length === (query.limit ?? MAX_PULL_ROWS) || byteCount >= PULL_PAGE_BYTES)
				break;
			const payload = query.knownWriteIds?.includes(writeId) ? null : record.payload;
			byteCount += Buffer.byteLength(payload ?? '');
			rows.push({ id, updatedAt, writeId, formatVersion, keyId, payload });
		}
		return {
			rows,
			cursor: formatCursor(rows.at(-1)?.updatedAt ?? position, account.lastWriteId),
			hasMore: rows.length < changed.length,
			recordCount: account.records.size,
			keyId: account.key?.keyId ?? null,
		};
	}

	push(userId: string, { cursor, records }: PushRequest): PushResponse {
		const account = this.getAccount(userId);
		this.validateCursor(account, cursor);
		return this.writeRecords(account, records, { quotaBytes: this.quotaBytes });
	}

	getKey(userId: string): AccountKey | null {
		return this.getAccount(userId).key;
	}

	registerKey(userId: string, key: AccountKey): AccountKey {
		const account = this.getAccount(userId);
		account.key ??= key;
		if (account.key.keyId !== key.keyId) throw new ApiError('key_exists', 'Another key exists');
		deleteUnusedPhotos(account, this.getTime());
		this.changes.emit(userId);
		return account.key;
	}

	replaceWrappedKey(userId: string, key: AccountKey): AccountKey {
		const error = findKeyError(this.getUser(userId).keyId, key.keyId);
		if (error) throw createApiError(error);
		this.getAccount(userId).key = key;
		return key;
	}

	uploadPhoto(
		userId: string,
		{ keyId = null, contentType = 'image/jpeg', ...upload }: PhotoUpload,
	): void {
		const account = this.getAccount(userId);
		const address = `${upload.photoId}/${upload.variant}`;
		const byteCount = upload.bytes.length;
		const usedBytes =
			account.usedBytes + byteCount - (account.photos.get(address)?.byteCount ?? 0);
		const error =
			findKeyError(account.key?.keyId ?? null, keyId) ??
			findQuotaError(usedBytes, this.quotaBytes);
		if (error) throw createApiError(error);
		const expiresAt = this.getTime() + PHOTO_GRACE_PERIOD_MS;
		account.photos.set(address, { ...upload, keyId, contentType, byteCount, expiresAt });
		account.usedBytes = usedBytes;
	}

	downloadPhoto(userId: string, { photoId, variant }: PhotoAddress): FakePhoto {
		const photo = this.getAccount(userId).photos.get(`${photoId}/${variant}`);
		if (!photo) throw new ApiError('not_found', `No photo ${photoId}/${variant}`);
		return photo;
	}

	lookupPhotos(userId: string, photoIds: readonly string[]): StoredPhoto[] {
		return [...this.getAccount(userId).photos.values()]
			.filter((photo) => photoIds.includes(photo.photoId))
			.map(({ photoId, variant, keyId, byteCount }) => ({
				photoId,
				variant,
				keyId,
				byteCount,
			}));
	}

	/** The server's hourly maintenance: expired trash, unused photos and old write ids. */
	purge(): void {
		const now = this.getTime();
		for (const account of this.accounts.values()) {
			const writes = [...account.records.values()].flatMap((record) =>
				record.tombstone !== null && now - record.updatedAt >= TRASH_RETENTION_MS
					? {
							...record,
							baseUpdatedAt: record.updatedAt,
							payload: record.tombstone,
							isPurged: true,
						}
					: [],
			);
			this.writeRecords(account, writes);
			deleteUnusedPhotos(account, now);
			for (const [writeId, supersededAt] of account.writeLog) {
				if (now - supersededAt > WRITE_LOG_RETENTION_MS) account.writeLog.delete(writeId);
			}
		}
	}

	createSnapshot(): FakeSnapshot {
		return cloneAccounts(this.accounts);
	}

	restoreSnapshot(snapshot: FakeSnapshot): void {
		this.accounts = cloneAccounts(snapshot);
		for (const userId of this.accounts.keys()) this.changes.emit(userId);
	}

	/** Returns the cursor's position. */
	private validateCursor(account: FakeAccount, cursor: string | null | undefined): number {
		const { position, writeId } = parseCursor(cursor);
		const isKnown =
			!writeId || writeId === account.lastWriteId || account.writeLog.has(writeId);
		if (!isKnown) throw createUnknownCursorError();
		return position;
	}

	private writeRecords(
		account: FakeAccount,
		writes: readonly RecordWrite[],
		clientLimits?: { quotaBytes: number },
	): PushResponse {
		const now = this.getTime();
		const state = { ...account, keyId: account.key?.keyId ?? null };
		const plan = planWrites(writes, {
			state,
			storedRecords: account.records,
			now,
			clientLimits,
		});
		if (plan.acceptedWrites.length === 0) return { writeId: null, results: plan.results };
		const writeId = this.generateId();
		for (const { write, updatedAt, byteCount } of plan.acceptedWrites) {
			account.records.delete(write.id);
			account.records.set(write.id, { ...write, updatedAt, byteCount, writeId });
		}
		account.writeLog.set(account.lastWriteId, plan.lastUpdatedAt);
		account.lastWriteId = writeId;
		account.lastUpdatedAt = plan.lastUpdatedAt;
		account.usedBytes = plan.usedBytes;
		setPhotoExpiry(account, plan.releasedPhotoIds, now + PHOTO_GRACE_PERIOD_MS);
		setPhotoExpiry(account, plan.purgedPhotoIds, now);
		deleteUnusedPhotos(account, now);
		this.changes.emit(account.id);
		return { writeId, results: plan.results };
	}
}
