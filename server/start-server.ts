import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { buildApp } from './app';
import { ConfigError } from './config';
import type { PhotoStoreConfig, ServerConfig } from './config';
import type { ServerContext } from './context';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { createLogger, getErrorCode } from './logger';
import { openDirectoryStore } from './photo-store/directory-store';
import type { PhotoStore } from './photo-store/types';
import { BackgroundTasks } from './services/background-tasks';
import { createBatchedQueries } from './services/batched-queries';
import { createSmtpMailer } from './services/mailer';
import { MAINTENANCE_INTERVAL_MS, runMaintenance } from './services/maintenance';
import { systemNetwork } from './services/publishing/public-fetch';
import { ChangeNotifier } from './services/sync/change-notifier';
import { PollingSessions } from './services/sync/polling-sessions';
import { PushQueue } from './services/sync/push-queue';

export interface RunningServer {
	/** The address that the server listens on, which differs from `publicUrl` behind a proxy. */
	readonly url: string;
	readonly app: FastifyInstance;
	readonly context: ServerContext;
	/** Answers long polls, lets other requests and mail finish, and releases every resource. */
	close(): Promise<void>;
}

const IDLE_CHECK_INTERVAL_MS = 25;

async function openPhotoStore(config: PhotoStoreConfig): Promise<PhotoStore> {
	if ('directory' in config) return openDirectoryStore(config.directory);
	const { openS3Store } = await import('./photo-store/s3-store');
	return openS3Store(config.s3);
}

/** Rethrows a failure to reach a configured resource with the name of its variable. */
function checkVariable<Result>(name: string, operation: Promise<Result>): Promise<Result> {
	return operation.catch((error: Error) => {
		throw new ConfigError(`${name} is unusable: ${error.message || getErrorCode(error)}`);
	});
}

async function createContext(config: ServerConfig, logger: Logger): Promise<ServerContext> {
	const storeVariable = 'directory' in config.photoStore ? 'PHOTO_DIRECTORY' : 'S3_BUCKET';
	const photoStore = await checkVariable(storeVariable, openPhotoStore(config.photoStore));
	const pool = createPool(config.databaseUrl, config.databasePoolSize);
	return {
		config,
		pool,
		logger,
		photoStore,
		batchedQueries: createBatchedQueries(pool),
		mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
		outboundNetwork: systemNetwork,
		changeNotifier: new ChangeNotifier(pool, config.databaseUrl, logger),
		pollingSessions: new PollingSessions(),
		pushQueue: new PushQueue(),
		backgroundTasks: new BackgroundTasks(logger),
		getTime: Date.now,
	};
}

/** Runs maintenance now and every MAINTENANCE_INTERVAL_MS until `signal` aborts. */
function scheduleMaintenance(context: ServerContext, signal: AbortSignal): void {
	const startRun = () =>
		context.backgroundTasks.startTask('Maintenance failed', () =>
			runMaintenance(context, signal),
		);
	const timer = setInterval(startRun, MAINTENANCE_INTERVAL_MS);
	signal.addEventListener('abort', () => clearInterval(timer));
	startRun();
}

/** Migrates the database and listens. `overrides` replaces dependencies, such as the clock. */
export async function startServer(
	config: ServerConfig,
	overrides: Partial<ServerContext> = {},
): Promise<RunningServer> {
	const logger = overrides.logger ?? createLogger(config.logLevel);
	const context = { ...(await createContext(config, logger)), ...overrides };
	const { pool, changeNotifier, backgroundTasks } = context;
	const app = await buildApp(context);
	const shutdown = new AbortController();

	async function close(): Promise<void> {
		shutdown.abort();
		// Node closes only the keep-alive connections that are idle at the moment of the call.
		const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
		await Promise.all([app.close(), changeNotifier.stopListening()]);
		clearInterval(timer);
		await backgroundTasks.waitUntilIdle();
		await changeNotifier.flushNotifications();
		await pool.end();
	}

	try {
		await checkVariable('DATABASE_URL', pool.query('SELECT 1'));
		const migrations = await migrateDatabase(pool);
		if (migrations.length > 0) logger.info({ migrations }, 'Migrated the database');
		await changeNotifier.startListening();
		const url = await app.listen({ host: config.host, port: config.port });
		backgroundTasks.startTask('SMTP is unreachable: check SMTP_URL', () =>
			context.mailer.verifyConnection(),
		);
		scheduleMaintenance(context, shutdown.signal);
		return { url, app, context, close };
	} catch (error) {
		await close();
		throw error;
	}
}
