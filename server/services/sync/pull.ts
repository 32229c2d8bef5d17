import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { PULL_PAGE_BYTES } from '@common/api/limits';
import type { PullQuery, PullResponse, RecordRow } from '@common/api/sync';

import type { ServerContext } from '../../context';
import type { Session } from '../account/sessions';
import { getAccountRow } from '../account/users';
import type { CommittedPush } from './change-subscription';
import { createUnknownCursorError, formatCursor, getCursorCondition, parseCursor } from './cursor';

interface AccountColumns {
	readonly accountKeyId: string | null;
	readonly lastWriteId: string;
	readonly lastUpdatedAt: number;
	readonly recordCount: number;
	readonly isCursorValid: boolean | null;
}

// One statement, so that the rows and the cursor come from one snapshot.
const SELECT_PAGE_SQL = `
	SELECT users.key_id AS "accountKeyId", last_write_id AS "lastWriteId",
		last_updated_at AS "lastUpdatedAt", record_count AS "recordCount",
		${getCursorCondition('$1', '$2::uuid')} AS "isCursorValid",
		page.id, updated_at AS "updatedAt", write_id AS "writeId", format_version AS "formatVersion",
		page.key_id AS "keyId", convert_from(payload, 'UTF8') AS payload
	FROM users LEFT JOIN (
		SELECT *, sum(byte_count) OVER (ORDER BY updated_at ROWS UNBOUNDED PRECEDING) AS end_offset
		FROM (
			SELECT id, updated_at, write_id, format_version, key_id,
				CASE WHEN write_id <> ALL ($5::uuid[]) THEN payload END AS payload,
				CASE WHEN write_id <> ALL ($5) THEN octet_length(payload) ELSE 0 END AS byte_count
			FROM records WHERE user_id = $1 AND updated_at > $3 ORDER BY updated_at LIMIT $4
		) AS changed
	) AS page ON end_offset - byte_count < ${PULL_PAGE_BYTES}
	WHERE users.id = $1 AND EXISTS (SELECT FROM sessions WHERE id = $6)`;

async function readPage(
	context: ServerContext,
	session: Session,
	query: PullQuery,
): Promise<PullResponse> {
	const { position, writeId } = parseCursor(query.since);
	const result = await context.pool.query<AccountColumns & (RecordRow | { id: null })>({
		name: 'select-page',
		text: SELECT_PAGE_SQL,
		values: [session.userId, writeId, position, query.limit, query.knownWriteIds, session.id],
	});
	const account = getAccountRow(result);
	if (!account.isCursorValid) throw createUnknownCursorError();
	const rows: RecordRow[] = [];
	for (const row of result.rows) {
		if (row.id === null) continue;
		const { id, updatedAt, writeId, formatVersion, keyId, payload } = row;
		rows.push({ id, updatedAt, writeId, formatVersion, keyId, payload });
	}
	// An outer ORDER BY would make PostgreSQL copy every payload into a sort.
	rows.sort((left, right) => left.updatedAt - right.updatedAt);
	const nextPosition = rows.at(-1)?.updatedAt ?? position;
	return {
		rows,
		// The account's latest write, not the page's: the page omits rows that later writes replaced.
		cursor: formatCursor(nextPosition, account.lastWriteId),
		hasMore: rows.length > 0 && nextPosition < account.lastUpdatedAt,
		recordCount: account.recordCount,
		keyId: account.accountKeyId,
	};
}

/** What `readPage` would return, if `push` directly follows `emptyPage` and the session is not revoked. */
function buildPage(
	session: Session,
	query: PullQuery,
	emptyPage: PullResponse,
	{ push: { writeId, state, plan }, receipt }: CommittedPush,
): PullResponse | undefined {
	const isNextWrite = parseCursor(emptyPage.cursor).writeId === state.lastWriteId;
	const isAuthorized = receipt.sessionIds.includes(session.id);
	if (!isNextWrite || !isAuthorized || plan.acceptedWrites.length > query.limit) return undefined;
	return {
		rows: plan.acceptedWrites.map(
			({ write: { id, formatVersion, keyId, payload }, updatedAt }) => ({
				id,
				updatedAt,
				writeId,
				formatVersion,
				keyId,
				payload,
			}),
		),
		cursor: formatCursor(plan.lastUpdatedAt, writeId),
		hasMore: false,
		recordCount: receipt.recordCount,
		keyId: state.keyId,
	};
}

/** With `timeoutSeconds`, holds an empty page until a change, the timeout, `signal` or shutdown. */
export async function pullRecords(
	context: ServerContext,
	session: Session,
	query: PullQuery,
	signal: AbortSignal,
): Promise<PullResponse> {
	if (query.timeoutSeconds === 0) return readPage(context, session, query);
	// Subscribing before the first read leaves no gap in which a write could be missed.
	const timeoutMs = query.timeoutSeconds * 1000;
	const subscription = context.changeNotifier.subscribe(session.userId, timeoutMs, signal);
	try {
		for (;;) {
			const page = await readPage(context, session, query);
			const hasChanged = page.rows.length > 0 || page.keyId !== session.keyId;
			const change = hasChanged ? undefined : await subscription.waitForChange();
			if (!change) return page;
			if (change === 'unknown') continue;
			// The writer's own poll only confirms its push, so the other devices go first.
			if (change.push.origin?.sessionId === session.id) await yieldToEventLoop();
			const nextPage = buildPage(session, query, page, change);
			if (nextPage) return nextPage;
		}
	} finally {
		subscription.close();
	}
}
