import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { PhotoStore } from './photo-store/types';
import type { BackgroundTasks } from './services/background-tasks';
import type { BatchedQueries } from './services/batched-queries';
import type { Mailer } from './services/mailer';
import type { OutboundNetwork } from './services/publishing/public-fetch';
import type { ChangeNotifier } from './services/sync/change-notifier';
import type { PollingSessions } from './services/sync/polling-sessions';
import type { PushQueue } from './services/sync/push-queue';

/** The dependencies of routes and services. None holds state that a second process would need. */
export interface ServerContext {
	readonly config: ServerConfig;
	readonly pool: Pool;
	readonly batchedQueries: BatchedQueries;
	readonly logger: Logger;
	readonly mailer: Mailer;
	readonly outboundNetwork: OutboundNetwork;
	readonly photoStore: PhotoStore;
	readonly changeNotifier: ChangeNotifier;
	readonly pollingSessions: PollingSessions;
	readonly pushQueue: PushQueue;
	readonly backgroundTasks: BackgroundTasks;
	/** Milliseconds since the Unix epoch. */
	readonly getTime: () => number;
}
