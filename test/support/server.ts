import { readConfig } from '../../server/config';
import type { ServerContext } from '../../server/context';
import { createLogger } from '../../server/logger';
import { runMaintenance } from '../../server/services/maintenance';
import { startServer } from '../../server/start-server';
import { createServerEnvironment } from './server-environment';

export interface TestServerOptions {
	readonly variables?: Record<string, string>;
	readonly overrides?: Partial<ServerContext>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the real server in this process, on a free port and its own ServerEnvironment. */
export async function startTestServer({ variables, overrides }: TestServerOptions = {}) {
	const environment = await createServerEnvironment(variables);
	const config = readConfig(environment.variables);
	const logLines: string[] = [];
	let clockOffsetMs = 0;
	const server = await startServer(config, {
		logger: createLogger(config.logLevel, { write: (line) => logLines.push(line) }),
		getTime: () => Date.now() + clockOffsetMs,
		...overrides,
	}).catch(async (error: unknown) => {
		await environment.close();
		throw error;
	});
	return {
		...environment,
		url: server.url,
		app: server.app,
		context: server.context,
		getLog: () => logLines.join(''),
		advanceClock(durationMs: number): void {
			clockOffsetMs += durationMs;
		},
		runMaintenance: () => runMaintenance(server.context),
		async close(): Promise<void> {
			const closed = server.close();
			server.app.server.closeAllConnections();
			await closed;
			await environment.close();
		},
	};
}
