import DataLoader from 'dataloader';

import type { Queryable } from '../db/pool';
import { findSessions } from './account/sessions';
import { applyPushes } from './sync/apply-pushes';

const MAX_BATCH_SIZE = 64;

export type BatchedQueries = ReturnType<typeof createBatchedQueries>;

/**
 * The statements of a push. Calls within one turn of the event loop share a round trip and a
 * commit, so the cost of a request falls as the load rises, and a lone request waits for nothing.
 */
export function createBatchedQueries(pool: Queryable) {
	function createLoader<Input, Output>(
		runQuery: (database: Queryable, inputs: readonly Input[]) => Promise<Output[]>,
	) {
		return new DataLoader<Input, Output>((inputs) => runQuery(pool, inputs), {
			cache: false,
			maxBatchSize: MAX_BATCH_SIZE,
			batchScheduleFn: setImmediate,
		});
	}
	return {
		sessions: createLoader(findSessions),
		pushes: createLoader(applyPushes),
	};
}
