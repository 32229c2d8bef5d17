import { createInterface } from 'node:readline';

import { readConfig } from '../../server/config';
import { runMaintenance } from '../../server/services/maintenance';
import { startServer } from '../../server/start-server';

/**
 * Entry point of a server process that takes one command a line on stdin: `maintenance`, or a
 * number of milliseconds to add to its clock.
 */
async function runControlledServer(): Promise<void> {
	let clockOffsetMs = 0;
	const getTime = () => Date.now() + clockOffsetMs;
	const server = await startServer(readConfig(process.env), { getTime });
	server.context.logger.info({ url: server.url }, 'Yestern is ready');
	for await (const command of createInterface(process.stdin)) {
		if (command === 'maintenance') await runMaintenance(server.context);
		else clockOffsetMs += Number(command);
		process.stderr.write('done\n');
	}
	await server.close();
}

void runControlledServer();
