import { ERROR_STATUSES } from '@common/api/errors';
import type { ErrorDetail } from '@common/api/errors';
import { MAX_PAYLOAD_BYTES, MAX_TOMBSTONE_BYTES } from '@common/api/limits';
import type { RecordWrite, WriteResult } from '@common/api/sync';

import type { SyncState } from '../account/users';
import { findKeyError, findQuotaError } from '../account/write-guards';

/** Charged for each row and its index entries, so that empty records also fill the quota. */
export const RECORD_OVERHEAD_BYTES = 200;
const UUID_BYTES = 16;
/** A delete adds a tombstone, and must succeed in a full account. */
const DELETE_QUOTA_MARGIN_BYTES = 16 * 1024 * 1024;

export interface StoredRecordInfo {
	readonly updatedAt: number;
	readonly byteCount: number;
	readonly photoIds: readonly string[] | null;
}

export interface AcceptedWrite {
	readonly write: RecordWrite;
	readonly updatedAt: number;
	readonly payloadByteCount: number;
	readonly byteCount: number;
}

export interface WritePlan {
	readonly results: WriteResult[];
	readonly acceptedWrites: AcceptedWrite[];
	/** Photos that lost a reference and get a grace period. */
	readonly releasedPhotoIds: string[];
	/** Photos of purged records, which get none. */
	readonly purgedPhotoIds: string[];
	lastUpdatedAt: number;
	usedBytes: number;
	addedRecordCount: number;
}

export interface WriteConditions {
	readonly state: SyncState;
	readonly storedRecords: ReadonlyMap<string, StoredRecordInfo>;
	readonly now: number;
	/** Absent for the server's own purge, which no rule refuses: a tombstone keeps its record's key. */
	readonly clientLimits?: { readonly quotaBytes: number };
}

function findTextError(
	field: string,
	text: string,
	byteCount: number,
	maxBytes: number,
): ErrorDetail | undefined {
	if (byteCount > maxBytes) {
		return { code: 'too_large', message: `${field} exceeds ${maxBytes} bytes`, field };
	}
	if (text.includes('\0') || !text.isWellFormed()) {
		return {
			code: 'invalid_request',
			message: `${field} has a NUL or a lone surrogate`,
			field,
		};
	}
	return undefined;
}

function findBaseError(write: RecordWrite, updatedAt: number | null): ErrorDetail | undefined {
	if (write.baseUpdatedAt === updatedAt) return undefined;
	const message = `baseUpdatedAt is ${write.baseUpdatedAt}, but the record's updatedAt is ${updatedAt}`;
	return { code: 'stale_base', message, field: 'baseUpdatedAt' };
}

/** Decides each write of a batch without I/O. A refused write does not affect the others. */
export function planWrites(
	writes: readonly RecordWrite[],
	{ state, storedRecords, now, clientLimits }: WriteConditions,
): WritePlan {
	const plan: WritePlan = {
		results: [],
		acceptedWrites: [],
		releasedPhotoIds: [],
		purgedPhotoIds: [],
		lastUpdatedAt: state.lastUpdatedAt,
		usedBytes: state.usedBytes,
		addedRecordCount: 0,
	};
	for (const request of writes) {
		const write = request.isPurged ? { ...request, tombstone: null, photoIds: [] } : request;
		const stored = storedRecords.get(write.id);
		const tombstone = write.tombstone ?? '';
		const payloadByteCount = Buffer.byteLength(write.payload);
		const tombstoneByteCount = Buffer.byteLength(tombstone);
		const metadataByteCount = RECORD_OVERHEAD_BYTES + UUID_BYTES * write.photoIds.length;
		const byteCount = payloadByteCount + tombstoneByteCount + metadataByteCount;
		const addedBytes = byteCount - (stored?.byteCount ?? 0);
		const marginBytes = stored && isDeletion(write) ? DELETE_QUOTA_MARGIN_BYTES : 0;
		const chargedBytes = addedBytes > 0 ? plan.usedBytes + addedBytes - marginBytes : 0;
		const error =
			clientLimits &&
			(findTextError('payload', write.payload, payloadByteCount, MAX_PAYLOAD_BYTES) ??
				findTextError('tombstone', tombstone, tombstoneByteCount, MAX_TOMBSTONE_BYTES) ??
				findKeyError(state.keyId, write.keyId) ??
				findBaseError(write, stored?.updatedAt ?? null) ??
				findQuotaError(chargedBytes, clientLimits.quotaBytes));
		if (error) {
			plan.results.push({ id: write.id, status: ERROR_STATUSES[error.code], error });
			continue;
		}
		const updatedAt = Math.max(now, plan.lastUpdatedAt + 1);
		plan.lastUpdatedAt = updatedAt;
		plan.usedBytes += addedBytes;
		if (!stored) plan.addedRecordCount += 1;
		plan.results.push({ id: write.id, status: 200, updatedAt });
		plan.acceptedWrites.push({ write, updatedAt, payloadByteCount, byteCount });
		if (write.isPurged) {
			plan.purgedPhotoIds.push(...(stored?.photoIds ?? []), ...request.photoIds);
		} else if (stored?.photoIds) {
			const referencedIds = new Set(request.photoIds);
			plan.releasedPhotoIds.push(...stored.photoIds.filter((id) => !referencedIds.has(id)));
		}
	}
	return plan;
}

export function hasPhotoChanges(plan: WritePlan): boolean {
	return plan.releasedPhotoIds.length > 0 || plan.purgedPhotoIds.length > 0;
}

export function isDeletion(write: RecordWrite): boolean {
	return write.isPurged || write.tombstone !== null;
}
