import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit/math/sumBy';

import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';
import type { PushRequest, PushResponse, RecordWrite } from '@common/api/sync';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import type { Session } from '../account/sessions';
import { lockAccount } from '../account/users';
import type { SyncState } from '../account/users';
import { deleteExpiredPhotos, setPhotoExpiry } from '../photos/expiry';
import { removeOrphanFiles } from '../photos/orphan-files';
import { createUnknownCursorError, parseCursor } from './cursor';
import { applyPushes, lookUpRecords } from './record-statements';
import type { PlannedPush, RecordLookup, RecordLookupResult } from './record-statements';
import { planWrites } from './write-plan';
import type { WritePlan } from './write-plan';

/** A larger push gets its own statement, so that it delays no other account. */
const MAX_BATCHED_PUSH_BYTES = 64 * 1024;

function planPush(
	context: ServerContext,
	userId: string,
	writes: readonly RecordWrite[],
	state: SyncState,
	lookupResult: RecordLookupResult | undefined,
): PlannedPush {
	if (!lookupResult?.isCursorValid) throw createUnknownCursorError();
	const plan = planWrites(writes, {
		state,
		storedRecords: new Map(lookupResult.records?.map((record) => [record.id, record])),
		clientLimits: { quotaBytes: context.config.accountQuotaBytes },
		now: context.getTime(),
	});
	return { userId, writeId: randomUUID(), state, plan };
}

function hasPhotoChanges(plan: WritePlan): boolean {
	return plan.releasedPhotoIds.length > 0 || plan.purgedPhotoIds.length > 0;
}

/** The common case needs no transaction. Returns undefined if it wrote nothing. */
async function pushOptimistically(
	context: ServerContext,
	lookup: RecordLookup,
	writes: readonly RecordWrite[],
	state: SyncState,
): Promise<PlannedPush | undefined> {
	const { recordLookups, pushes } = context.batchedQueries;
	const push = planPush(context, lookup.userId, writes, state, await recordLookups.load(lookup));
	const byteCount = sumBy(push.plan.acceptedWrites, (write) => write.byteCount);
	if (byteCount === 0 || hasPhotoChanges(push.plan)) return undefined;
	const [isApplied] =
		byteCount > MAX_BATCHED_PUSH_BYTES
			? await applyPushes(context.pool, [push])
			: [await pushes.load(push)];
	return isApplied ? push : undefined;
}

function pushUnderLock(
	context: ServerContext,
	lookup: RecordLookup,
	writes: readonly RecordWrite[],
): Promise<PlannedPush> {
	const { userId } = lookup;
	return runTransaction(context.pool, async (client) => {
		const state = await lockAccount(client, userId);
		const [lookupResult] = await lookUpRecords(client, [lookup]);
		const push = planPush(context, userId, writes, state, lookupResult);
		const { plan } = push;
		if (plan.acceptedWrites.length > 0) await applyPushes(client, [push]);
		if (hasPhotoChanges(plan)) {
			const now = context.getTime();
			await setPhotoExpiry(
				client,
				userId,
				plan.releasedPhotoIds,
				now + PHOTO_GRACE_PERIOD_MS,
			);
			await setPhotoExpiry(client, userId, plan.purgedPhotoIds, now);
			await deleteExpiredPhotos(client, userId, now);
		}
		return push;
	});
}

export async function pushRecords(
	context: ServerContext,
	session: Session,
	{ cursor, records }: PushRequest,
): Promise<PushResponse> {
	const { userId } = session;
	const recordIds = records.map((record) => record.id);
	const lookup = { userId, cursorWriteId: parseCursor(cursor).writeId, recordIds };
	const { plan, writeId } =
		(await pushOptimistically(context, lookup, records, session)) ??
		(await pushUnderLock(context, lookup, records));
	if (plan.acceptedWrites.length === 0) return { writeId: null, results: plan.results };
	context.changeNotifier.publishChange(userId);
	if (hasPhotoChanges(plan)) await removeOrphanFiles(context, userId);
	return { writeId, results: plan.results };
}
