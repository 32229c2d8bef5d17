import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { getErrorCode } from '../server/logger';
import { startFakeMastodon } from './fake-mastodon';
import { createMissingDatabase, DATABASE_URL, startDevServer } from './server';
import { TEST_LOGIN } from './test-account';

const LOOPBACK = '127.0.0.1';
/** Set DEV_API_HOST to this computer's network address to reach the API from a phone. */
const API_HOST = process.env.DEV_API_HOST || LOOPBACK;

/** Starts the mailbox and the API, or returns undefined if PostgreSQL is unreachable. */
async function startBackend(appUrl: string, apiUrl: string) {
	try {
		await createMissingDatabase();
	} catch (error) {
		const reason = (error instanceof Error && error.message) || getErrorCode(error);
		const { host } = new URL(DATABASE_URL);
		console.log(`PostgreSQL at ${host} is unreachable (${reason}); the app runs without sync.`);
		return undefined;
	}
	const smtp = await getPort({ port: 1025, host: LOOPBACK });
	const web = await getPort({ port: 1080, host: LOOPBACK });
	// The package exports only an ES module.
	const { MailDev } = await import('maildev');
	const mailbox = new MailDev({ smtp, web, ip: LOOPBACK, webIp: LOOPBACK, silent: true });
	await mailbox.start();
	const mastodon = await startFakeMastodon(await getPort({ port: 3100, host: LOOPBACK }));
	const server = await startDevServer(
		{ apiUrl, appUrl, smtpUrl: `smtp://${LOOPBACK}:${smtp}` },
		mastodon.network,
	);
	return {
		summary: [
			`API         ${apiUrl}`,
			`Mailbox     http://${LOOPBACK}:${web}`,
			`Mastodon    ${mastodon.url}`,
			`Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`,
		],
		async stop() {
			await server.close();
			await mastodon.close();
			await mailbox.stop();
		},
	};
}

/** Arguments after `npm run dev --` go to `expo start`. */
async function startDevelopment(): Promise<number> {
	const appPort = await getPort({ port: 8081 });
	const appUrl = `http://localhost:${appPort}`;
	const apiUrl = `http://${API_HOST}:${await getPort({ port: 3000, host: API_HOST })}`;
	const backend = await startBackend(appUrl, apiUrl);
	console.log(['', `App         ${appUrl}`, ...(backend?.summary ?? []), ''].join('\n'));
	const expo = spawn(
		process.execPath,
		[
			require.resolve('expo/bin/cli'),
			'start',
			'--port',
			String(appPort),
			...process.argv.slice(2),
		],
		{ cwd: __dirname, stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl } },
	);
	for (const signal of ['SIGINT', 'SIGTERM'] as const)
		process.on(signal, () => expo.kill(signal));
	await once(expo, 'exit');
	await backend?.stop();
	return expo.exitCode ?? 0;
}

startDevelopment().then(
	(exitCode) => process.exit(exitCode),
	(error: unknown) => {
		console.error(error);
		process.exit(1);
	},
);
