import closeWithGrace from 'close-with-grace';

import { readConfig } from './config';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
	const server = await startServer(readConfig(process.env));
	const { logger } = server.context;
	closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
		logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
		await server.close();
	});
	logger.info({ url: server.url }, 'Yestern is ready');
}

runServer().catch((error: Error) => {
	process.stderr.write(`Yestern cannot start: ${error.message}\n`);
	process.exitCode = 1;
});
