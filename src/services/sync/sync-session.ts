import { RequestError } from '@/errors/request-error';

import { type ApiClient, REQUEST_TIMEOUT_MS } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import type { AccountCipher } from '../encryption/account-cipher';
import { ENCRYPTION_STATE } from '../encryption/encryption-state';
import type { Journal } from '../journal';
import { SYNC_CHECKPOINT, type SyncCheckpoint } from './sync-values';

export interface SyncProgress {
	readonly direction: 'pull' | 'push';
	readonly completedCount: number;
	readonly totalCount: number;
}

export interface SyncTarget {
	readonly journal: Journal;
	readonly api: ApiClient;
	readonly cipher: AccountCipher | null;
}

interface SyncOptions {
	readonly signal: AbortSignal;
	readonly timeoutMs: number;
	readonly pullRowCount: number;
	readonly pushRecordCount: number;
	/** Called only for transfers of more than one request. */
	readonly onProgress?: (progress: SyncProgress) => void;
}

/** The memory of one run of sync, from its first request to its first failure. */
export interface SyncSession extends SyncTarget, SyncOptions {
	/** The revisions of accepted pushes, by write id and record id, until a pull confirms them. */
	readonly sentRevisions: Map<string, ReadonlyMap<string, number>>;
	/** Records that the server refused. They are sent again only once their state has changed. */
	readonly rejections: Map<string, { readonly revision: number; readonly error: RequestError }>;
}

export function createSyncSession(options: SyncTarget & Partial<SyncOptions>): SyncSession {
	return {
		signal: new AbortController().signal,
		timeoutMs: REQUEST_TIMEOUT_MS,
		pullRowCount: 500,
		pushRecordCount: 400,
		...options,
		sentRevisions: new Map(),
		rejections: new Map(),
	};
}

/** Call it inside `database.write`. It rejects if the session was stopped or its key is outdated. */
export async function loadCheckpoint({
	journal,
	cipher,
	signal,
}: SyncSession): Promise<SyncCheckpoint & { readonly acceptsPlaintext: boolean }> {
	const [checkpoint, { requiredKeyId, acceptsPlaintext }] = await Promise.all([
		getDeviceValue(journal, SYNC_CHECKPOINT),
		getDeviceValue(journal, ENCRYPTION_STATE),
	]);
	if (signal.aborted) throw new RequestError('cancelled');
	if (requiredKeyId !== (cipher?.keyId ?? null)) throw new RequestError('encryption_required');
	return { ...checkpoint, acceptsPlaintext };
}
