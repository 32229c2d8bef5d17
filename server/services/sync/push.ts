import { randomUUID } from 'node:crypto';

import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';
import type { PushRequest, PushResponse } from '@common/api/sync';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import type { Queryable } from '../../db/pool';
import { lockAccount } from '../account/users';
import type { SyncState } from '../account/users';
import { deleteExpiredPhotos, setPhotoExpiry } from '../photos/expiry';
import { removeOrphanFiles } from '../photos/orphan-files';
import { parseCursor } from './cursor';
import { applyWritePlan, selectStoredRecords } from './record-statements';
import { planWrites } from './write-plan';
import type { WritePlan } from './write-plan';

interface Push extends PushRequest {
	readonly userId: string;
	readonly writeId: string;
}

async function planPush(
	context: ServerContext,
	database: Queryable,
	{ userId, cursor, records }: Push,
	state: SyncState,
): Promise<WritePlan> {
	const recordIds = records.map((record) => record.id);
	const cursorWriteId = parseCursor(cursor).writeId;
	return planWrites(records, {
		state,
		storedRecords: await selectStoredRecords(database, userId, cursorWriteId, recordIds),
		clientLimits: { quotaBytes: context.config.accountQuotaBytes },
		now: context.getTime(),
	});
}

function hasPhotoChanges(plan: WritePlan): boolean {
	return plan.releasedPhotoIds.length > 0 || plan.purgedPhotoIds.length > 0;
}

/** The common case needs no transaction. Returns undefined if it wrote nothing. */
async function pushOptimistically(
	context: ServerContext,
	push: Push,
	state: SyncState,
): Promise<WritePlan | undefined> {
	const plan = await planPush(context, context.pool, push, state);
	if (plan.acceptedWrites.length === 0 || hasPhotoChanges(plan)) return undefined;
	const isApplied = await applyWritePlan(context.pool, push.userId, state, plan, push.writeId);
	return isApplied ? plan : undefined;
}

function pushUnderLock(context: ServerContext, push: Push): Promise<WritePlan> {
	const { userId, writeId } = push;
	return runTransaction(context.pool, async (client) => {
		const state = await lockAccount(client, userId);
		const plan = await planPush(context, client, push, state);
		if (plan.acceptedWrites.length > 0)
			await applyWritePlan(client, userId, state, plan, writeId);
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
		return plan;
	});
}

/** `expectedState` is a recent SyncState of the account. A stale one costs a retry and no more. */
export async function pushRecords(
	context: ServerContext,
	userId: string,
	request: PushRequest,
	expectedState?: SyncState,
): Promise<PushResponse> {
	const push = {
		userId,
		writeId: randomUUID(),
		cursor: request.cursor,
		records: request.records,
	};
	const plan =
		(expectedState && (await pushOptimistically(context, push, expectedState))) ??
		(await pushUnderLock(context, push));
	if (plan.acceptedWrites.length === 0) return { writeId: null, results: plan.results };
	context.changeNotifier.publishChange(userId);
	if (hasPhotoChanges(plan)) await removeOrphanFiles(context, userId);
	return { writeId: push.writeId, results: plan.results };
}
