import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { PHOTO_GRACE_PERIOD_MS } from '@common/api/limits';
import type { PushRequest, PushResponse, RecordWrite } from '@common/api/sync';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/pool';
import type { Session } from '../account/sessions';
import { lockAccount } from '../account/users';
import type { SyncState } from '../account/users';
import { deleteExpiredPhotos, setPhotoExpiry } from '../photos/expiry';
import { removeOrphanFiles } from '../photos/orphan-files';
import { applyLockedPush, applyPushes, countPayloadBytes } from './apply-pushes';
import type { PlannedPush, PushOrigin } from './apply-pushes';
import { parseCursor } from './cursor';
import { lookUpRecords } from './record-lookup';
import { hasPhotoChanges, planWrites } from './write-plan';
import type { StoredRecordInfo } from './write-plan';

/** A larger push gets its own statement, so that it delays no other account. */
const MAX_SMALL_PUSH_BYTES = 128 * 1024;

interface PushInput {
	readonly userId: string;
	readonly origin: PushOrigin;
	readonly writes: readonly RecordWrite[];
}

interface PushResult {
	readonly push: PlannedPush;
	readonly nextState: SyncState;
}

function planPush(
	context: ServerContext,
	{ userId, origin, writes }: PushInput,
	state: SyncState,
	storedRecords: ReadonlyMap<string, StoredRecordInfo>,
): PlannedPush {
	const plan = planWrites(writes, {
		state,
		storedRecords,
		clientLimits: { quotaBytes: context.config.accountQuotaBytes },
		now: context.getTime(),
	});
	return { userId, writeId: randomUUID(), origin, state, plan };
}

/** The usual case: every base is current, no photo is dropped, and the quota needs no bytes back. */
function assumeStoredRecords(writes: readonly RecordWrite[]): Map<string, StoredRecordInfo> {
	const storedRecords = new Map<string, StoredRecordInfo>();
	for (const { id, baseUpdatedAt: updatedAt, photoIds } of writes) {
		if (updatedAt !== null) storedRecords.set(id, { updatedAt, photoIds, byteCount: 0 });
	}
	return storedRecords;
}

/** One statement, which checks what the plan assumed. Returns undefined if it wrote nothing. */
async function pushOptimistically(
	context: ServerContext,
	input: PushInput,
	assumedState: SyncState,
): Promise<PushResult | undefined> {
	const push = planPush(context, input, assumedState, assumeStoredRecords(input.writes));
	const { plan } = push;
	if (plan.acceptedWrites.length < input.writes.length || hasPhotoChanges(plan)) return undefined;
	const isSmall = countPayloadBytes(push) <= MAX_SMALL_PUSH_BYTES;
	const [receipt] = isSmall
		? [await context.batchedQueries.pushes.load(push)]
		: await applyPushes(context.pool, [push]);
	if (!receipt) return undefined;
	context.changeNotifier.publishChange(push.userId, isSmall ? { push, receipt } : undefined);
	return { push, nextState: receipt };
}

async function pushUnderLock(context: ServerContext, input: PushInput): Promise<PushResult> {
	const { userId, origin, writes } = input;
	const result = await runTransaction(context.pool, async (client) => {
		const state = await lockAccount(client, userId);
		const recordIds = writes.map((write) => write.id);
		const storedRecords = await lookUpRecords(client, userId, origin, recordIds);
		const push = planPush(context, input, state, storedRecords);
		const { plan } = push;
		if (plan.acceptedWrites.length === 0) return { push, nextState: state };
		const nextState = await applyLockedPush(client, push);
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
		return { push, nextState };
	});
	if (result.push.plan.acceptedWrites.length > 0) context.changeNotifier.publishChange(userId);
	return result;
}

export async function pushRecords(
	context: ServerContext,
	session: Session,
	{ cursor, records }: PushRequest,
): Promise<PushResponse> {
	const { userId } = session;
	const origin = { sessionId: session.id, cursorWriteId: parseCursor(cursor).writeId };
	const input = { userId, origin, writes: records };
	const { push } = await context.pushQueue.enqueuePush(
		userId,
		async (state = session) =>
			(await pushOptimistically(context, input, state)) ?? pushUnderLock(context, input),
	);
	// Long polls and the account's next push go first: the writer already has these records.
	await yieldToEventLoop();
	const { plan, writeId } = push;
	if (hasPhotoChanges(plan)) await removeOrphanFiles(context, userId);
	return { writeId: plan.acceptedWrites.length > 0 ? writeId : null, results: plan.results };
}
