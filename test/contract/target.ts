import path from 'node:path';
import { once } from 'node:events';

import { FakeApi } from '../fake-api/core';
import { startFakeApiServer } from '../fake-api/http-server';
import { createApiClient } from '../support/api-client';
import { startTestServer } from '../support/server';
import { createServerEnvironment } from '../support/server-environment';
import type { TestAccount } from '../support/server-environment';
import { spawnServer } from '../support/server-process';

export const QUOTA_BYTES = 5_000_000;

/** An implementation of the HTTP API, with the controls that the contract needs. */
export interface ContractTarget {
	readonly urls: readonly string[];
	createAccount(email?: string): Promise<TestAccount>;
	waitForMail(email: string): Promise<{ token: string; verificationCode: string } | undefined>;
	advanceClock(durationMs: number): unknown;
	runMaintenance(): unknown;
	close(): Promise<unknown>;
}

export async function signIn(target: ContractTarget, email?: string) {
	const account = await target.createAccount(email);
	return { ...account, ...createApiClient(target.urls, account.token) };
}

export async function startFakeTarget(): Promise<ContractTarget> {
	let clockOffsetMs = 0;
	const api = new FakeApi({ getTime: () => Date.now() + clockOffsetMs, quotaBytes: QUOTA_BYTES });
	const server = await startFakeApiServer(api);
	return {
		...server,
		urls: [server.url],
		waitForMail: async (email) => server.sentLinks.findLast((link) => link.email === email),
		advanceClock: (durationMs) => (clockOffsetMs += durationMs),
		runMaintenance: () => api.purge(),
	};
}

export async function startServerTarget(variables = {}): Promise<ContractTarget> {
	const server = await startTestServer({
		variables: { ...variables, ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTES) },
	});
	return { ...server, urls: [server.url], waitForMail: server.mailbox.waitForMail };
}

/** Both processes start at once on an empty database, so they also compete to migrate it. */
export async function startTwoProcessTarget(): Promise<ContractTarget> {
	const variables = { PORT: '0', ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTES) };
	const environment = await createServerEnvironment(variables);
	const entryPoint = path.join(__dirname, 'controlled-server.ts');
	const command = [process.execPath, '--require', 'tsx/cjs', entryPoint];
	const servers = await Promise.all(
		[0, 1].map(() => spawnServer(environment.variables, command)),
	);
	const sendCommand = (line: string | number) =>
		Promise.all(
			servers.map(({ child }) => {
				child.stdin.write(`${line}\n`);
				return once(child.stderr, 'data');
			}),
		);
	return {
		urls: servers.map((server) => server.url),
		createAccount: environment.createAccount,
		waitForMail: environment.mailbox.waitForMail,
		advanceClock: sendCommand,
		runMaintenance: () => sendCommand('maintenance'),
		async close() {
			await Promise.all(servers.map((server) => server.stop('SIGKILL')));
			await environment.close();
		},
	};
}
