import type { Session } from '../account/sessions';

/**
 * The sessions that hold a long poll in this process, by bearer token. A write of records or of the
 * key ends a poll, so a push beside one need not load the session again. That is only an assumption:
 * the statement that stores the push checks the session and the account's state.
 */
export class PollingSessions {
	private readonly sessions = new Map<string, Session>();

	findSession(token: string): Session | undefined {
		return this.sessions.get(token);
	}

	/** Lists `session` until `poll` settles. */
	trackPoll<Result>(token: string, session: Session, poll: Promise<Result>): Promise<Result> {
		this.sessions.set(token, session);
		return poll.finally(() => {
			if (this.sessions.get(token) === session) this.sessions.delete(token);
		});
	}
}
