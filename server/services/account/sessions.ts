import type { Device } from '@common/api/account';
import type { SessionResponse, User } from '@common/api/auth';
import { ApiError } from '@common/api/errors';
import { FRESH_SESSION_MS } from '@common/api/limits';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';
import { generateSecret, hashSecret } from '../secrets';
import { getAccountRow, SYNC_STATE_COLUMNS } from './users';
import type { SyncState } from './users';

/** A signed-in device, with the account's SyncState as of the start of the request. */
export interface Session extends SyncState {
	readonly id: string;
	readonly userId: string;
	readonly createdAt: number;
	readonly lastSeenAt: number;
}

const LAST_SEEN_RESOLUTION_MS = 5 * 60_000;

export async function createSession(
	context: Pick<ServerContext, 'pool' | 'getTime'>,
	user: User,
	deviceName: string,
): Promise<SessionResponse> {
	const token = generateSecret();
	await context.pool.query(
		`INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_seen_at)
		VALUES ($1, $2, $3, $4, $4)`,
		[user.id, hashSecret(token), deviceName, context.getTime()],
	);
	return { token, user };
}

const FIND_SESSIONS_SQL = `
	SELECT found.* FROM json_array_elements_text($1) WITH ORDINALITY LEFT JOIN LATERAL (
		SELECT sessions.id, user_id AS "userId", sessions.created_at AS "createdAt",
			last_seen_at AS "lastSeenAt", ${SYNC_STATE_COLUMNS}
		FROM sessions JOIN users ON users.id = user_id WHERE token_hash = decode(value, 'hex') LIMIT 1
	) AS found ON true
	ORDER BY ordinality`;

/** Returns, for each token, a list of its one session or none. */
export async function findSessions(
	database: Queryable,
	tokens: readonly string[],
): Promise<Session[][]> {
	const { rows } = await database.query<Session | { id: null }>({
		name: 'find-sessions',
		text: FIND_SESSIONS_SQL,
		values: [JSON.stringify(tokens.map((token) => hashSecret(token).toString('hex')))],
	});
	return rows.map((row) => (row.id === null ? [] : [row]));
}

export async function authenticateToken(context: ServerContext, token: string): Promise<Session> {
	const { pool, batchedQueries } = context;
	const session = getAccountRow({ rows: await batchedQueries.sessions.load(token) });
	const now = context.getTime();
	if (now - session.lastSeenAt >= LAST_SEEN_RESOLUTION_MS) {
		await pool.query('UPDATE sessions SET last_seen_at = $2 WHERE id = $1', [session.id, now]);
	}
	return session;
}

export function isSessionFresh(context: ServerContext, session: Session): boolean {
	return context.getTime() - session.createdAt < FRESH_SESSION_MS;
}

export async function listDevices(context: ServerContext, session: Session): Promise<Device[]> {
	const { rows } = await context.pool.query<Device>(
		`SELECT id, device_name AS name, created_at AS "createdAt", last_seen_at AS "lastSeenAt",
			id = $2 AS "isCurrent"
		FROM sessions WHERE user_id = $1 ORDER BY "isCurrent" DESC, last_seen_at DESC`,
		[session.userId, session.id],
	);
	return rows;
}

export async function revokeSession(
	context: ServerContext,
	userId: string,
	sessionId: string,
): Promise<void> {
	const sql = 'DELETE FROM sessions WHERE user_id = $1 AND id = $2';
	const { rowCount } = await context.pool.query(sql, [userId, sessionId]);
	if (rowCount === 0) throw new ApiError('not_found', `No device with id ${sessionId}`);
	// Ends the long poll of the revoked session.
	context.changeNotifier.publishChange(userId);
}
