import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import { afterAll, beforeAll } from 'vitest';

import { buildServer } from '../../scripts/build-server';
import { createApiClient } from '../support/api-client';
import { createServerEnvironment } from '../support/server-environment';
import type { ServerEnvironment } from '../support/server-environment';
import { spawnServer } from '../support/server-process';
import type { ServerProcess } from '../support/server-process';

export const POLL_OPTIONS = { timeout: 30_000, interval: 5 };
const HEAP_LIMIT_FLAG = '--max-old-space-size=192';

/** Bundles the server for one test file and runs it as a process with a capped heap. */
export function setUpBuiltServer() {
	const buildDirectory = path.join(__dirname, '../../output', `server-${randomUUID()}`);
	const fixture = {
		buildDirectory,
		command: [process.execPath, HEAP_LIMIT_FLAG, path.join(buildDirectory, 'main.js')],
		environment: {} as ServerEnvironment,
		server: {} as ServerProcess,
		/** Kills the process, if it still runs, and starts another on a new port. */
		async restartServer(commandPrefix: string[] = []) {
			await fixture.server.stop?.('SIGKILL');
			const command = [...commandPrefix, ...fixture.command];
			fixture.server = await spawnServer(fixture.environment.variables, command);
		},
		async signIn(email?: string) {
			const account = await fixture.environment.createAccount(email);
			return { ...account, ...createApiClient(fixture.server.url, account.token) };
		},
	};
	beforeAll(async () => {
		await buildServer(buildDirectory);
		fixture.environment = await createServerEnvironment({ PORT: '0' });
		await fixture.restartServer();
	});
	afterAll(async () => {
		await fixture.server.stop('SIGKILL');
		await fixture.environment.close();
		await rm(buildDirectory, { recursive: true });
	});
	return fixture;
}

/** Sends a chunked photo upload up to the end of `bytes`, and leaves the request open. */
export function beginUpload(url: string, token: string, photoId: string, bytes: Buffer) {
	const upload = request(`${url}/photos?photoId=${photoId}`, {
		method: 'POST',
		headers: {
			authorization: `Bearer ${token}`,
			'content-type': 'multipart/form-data; boundary=edge',
		},
	});
	/** Resolves to undefined if the connection fails. */
	const status = new Promise<number | undefined>((resolve) => {
		upload.on('response', (response) => resolve(response.resume().statusCode));
		upload.on('error', () => resolve(undefined));
	});
	upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n');
	upload.write(bytes);
	return { status, finish: () => upload.end('\r\n--edge--\r\n'), abort: () => upload.destroy() };
}
