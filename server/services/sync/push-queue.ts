import { setTimeout as delay } from 'node:timers/promises';

import type { SyncState } from '../account/users';

/** A push on a connection that hangs must not block its account. The order is only for speed. */
const MAX_WAIT_MS = 5000;

/**
 * Runs an account's pushes in this process in turn, and gives each the state that the previous one
 * left. They would otherwise miss each other's writes, and then hold connections while they wait
 * for the account's lock.
 */
export class PushQueue {
	private readonly finalStates = new Map<string, Promise<SyncState | undefined>>();

	enqueuePush<Result extends { readonly nextState: SyncState }>(
		userId: string,
		runPush: (previousState: SyncState | undefined) => Promise<Result>,
	): Promise<Result> {
		const previousState = this.finalStates.get(userId);
		const result = previousState
			? Promise.race([previousState, delay(MAX_WAIT_MS, undefined, { ref: false })]).then(
					runPush,
				)
			: runPush(undefined);
		const finalState = result
			.then(
				({ nextState }) => nextState,
				() => undefined,
			)
			.finally(() => {
				if (this.finalStates.get(userId) === finalState) this.finalStates.delete(userId);
			});
		this.finalStates.set(userId, finalState);
		return result;
	}
}
