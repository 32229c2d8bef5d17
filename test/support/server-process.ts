import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createServerEnvironment } from './server-environment';

const BUILT_SERVER_COMMAND = [process.execPath, path.join(__dirname, '../../dist/server/main.js')];

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Resolves when the process is ready, and rejects with its output if it exits first. */
export async function spawnServer(
	variables: Record<string, string>,
	[executable = '', ...parameters]: readonly string[] = BUILT_SERVER_COMMAND,
) {
	const child = spawn(executable, parameters, {
		env: { PATH: process.env.PATH, NODE_ENV: 'production', ...variables },
	});
	const exited = once(child, 'close');
	const killChild = () => child.kill('SIGKILL');
	process.once('exit', killChild);
	child.once('close', () => process.off('exit', killChild));
	let log = '';
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
	const url = await new Promise<string>((resolve, reject) => {
		child.stdout.on('data', function checkReadiness() {
			const url = /"url":"([^"]+)","msg":"\w+ is ready"/.exec(log)?.[1];
			if (!url) return;
			child.stdout.off('data', checkReadiness);
			resolve(url);
		});
		exited.then(
			([code]) => reject(new Error(`Server exited with code ${code}: ${log}`)),
			reject,
		);
	});
	return {
		url,
		child,
		getLog: () => log,
		/** Resolves to the exit code, which is null after SIGKILL. */
		async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
			child.kill(signal);
			return (await exited)[0];
		},
	};
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** Runs dist/server as `npm start` does, on a free port and its own ServerEnvironment. */
export async function startBuiltServer(variables: Record<string, string> = {}) {
	const environment = await createServerEnvironment(variables);
	const serverProcess = await spawnServer(environment.variables).catch(async (error: unknown) => {
		await environment.close();
		throw error;
	});
	return {
		...environment,
		...serverProcess,
		async close(): Promise<void> {
			await serverProcess.stop('SIGKILL');
			await environment.close();
		},
	};
}
