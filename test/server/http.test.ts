import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { RATE_LIMITS } from '../../server/services/rate-limits';
import { createApiClient, createRecordWrite } from '../support/api-client';
import { startTestServer } from '../support/server';
import type { TestServer } from '../support/server';

const BUNDLE_NAME = `main-${'a'.repeat(32)}.js`;
const NAVIGATION_HEADERS = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

let server: TestServer;
let webDirectory: string;

beforeAll(async () => {
	webDirectory = await mkdtemp(path.join(tmpdir(), 'yestern-web-'));
	const files = {
		'index.html': 'web app',
		[BUNDLE_NAME]: 'identity',
		[`${BUNDLE_NAME}.br`]: brotliCompressSync('br'),
		[`${BUNDLE_NAME}.gz`]: gzipSync('gzip'),
	};
	for (const [name, data] of Object.entries(files))
		await writeFile(path.join(webDirectory, name), data);
	server = await startTestServer({
		variables: {
			WEB_DIRECTORY: webDirectory,
			SIGNUP_ALLOWLIST: 'example.com, one@example.org',
		},
	});
});

afterAll(async () => {
	await server.close();
	await rm(webDirectory, { recursive: true });
});

const getPath = (path: string, headers = {}) =>
	createApiClient(server.url).sendRequest('GET', path, undefined, headers);
const requestLink = (body: object, headers = {}) =>
	createApiClient(server.url).sendRequest('POST', '/auth/magic', body, headers);

describe('web app', () => {
	it.each([
		'/',
		'/entry/1',
		'/photos',
		'/photos/1/2',
		'/tags/a.b',
		'/sign-in',
		'/account',
		'/sync',
	])('answers a navigation to %s with index.html', async (path) => {
		const { status, bytes, headers } = await getPath(path, NAVIGATION_HEADERS);
		expect([status, bytes.toString()]).toEqual([200, 'web app']);
		expect(headers.get('cache-control')).toBe('no-cache');
		expect(headers.get('content-security-policy')).toContain(
			"script-src 'self' 'wasm-unsafe-eval';",
		);
		expect(headers.get('x-content-type-options')).toBe('nosniff');
	});

	it('forbids everything in the policy of a route that requires a token, and of no other', async () => {
		const { headers } = await getPath('/sync', { authorization: 'Bearer unknown' });
		expect(headers.get('content-security-policy')).toBe(
			"default-src 'none';frame-ancestors 'none'",
		);
		expect(headers.get('x-content-type-options')).toBe('nosniff');
		const asset = await getPath(`/${BUNDLE_NAME}`, { authorization: 'Bearer unknown' });
		expect(asset.headers.get('content-security-policy')).toContain('script-src');
	});

	it.each(['br', 'gzip', 'identity'])(
		'serves the %s file of a hashed asset as immutable',
		async (encoding) => {
			const { bytes, headers } = await getPath(`/${BUNDLE_NAME}`, {
				'accept-encoding': encoding,
			});
			expect(bytes.toString()).toBe(encoding);
			expect(headers.get('cache-control')).toContain('immutable');
			expect(headers.get('content-type')).toContain('javascript');
			expect(headers.get('vary')).toMatch(/accept-encoding/i);
		},
	);

	it.each([
		['/missing.js', 'not_found'],
		['/%zz', 'invalid_request'],
		['/%00', 'invalid_request'],
	])('answers a fetch of %s with %s', async (path, code) => {
		expect((await getPath(path)).body.error.code).toBe(code);
	});
});

describe('API', () => {
	it('reports its health, also to a browser', async () => {
		expect((await getPath('/health', NAVIGATION_HEADERS)).body).toEqual({ status: 'ok' });
	});

	it('compresses a pull and forbids caching it', async () => {
		const client = createApiClient(server.url, (await server.createAccount()).token);
		await client.pushRecords([createRecordWrite({ payload: 'word '.repeat(5000) })]);
		const { headers } = await client.pullRecords();
		expect(headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
		expect(headers.get('cache-control')).toBe('no-store');
	});

	it('allows another origin to send a bearer token, but no cookies', async () => {
		const { headers } = await createApiClient(server.url).sendRequest(
			'OPTIONS',
			'/sync',
			undefined,
			{
				origin: 'https://app.example.org',
				'access-control-request-method': 'POST',
				'access-control-request-headers': 'authorization',
			},
		);
		expect(headers.get('access-control-allow-origin')).toBe('*');
		expect(headers.get('access-control-allow-headers')).toBe('authorization');
		expect(headers.has('access-control-allow-credentials')).toBe(false);
	});

	it('releases a long poll when its client disconnects', async () => {
		const { token } = await server.createAccount();
		const controller = new AbortController();
		const poll = fetch(`${server.url}/sync?timeoutSeconds=50`, {
			headers: { authorization: `Bearer ${token}` },
			signal: controller.signal,
		});
		const getSubscriptionCount = () => server.context.changeNotifier.subscriptionCount;
		await expect.poll(getSubscriptionCount, { timeout: 30_000 }).toBe(1);
		controller.abort();
		await expect(poll).rejects.toThrow();
		await expect.poll(getSubscriptionCount, { timeout: 30_000 }).toBe(0);
	});

	it('logs no body, token or query string, and stores secrets only as hashes', async () => {
		const { email, password, token } = await server.createAccount();
		const client = createApiClient(server.url, token);
		await client.sendRequest('POST', '/auth/login', { email, password });
		await client.pushRecords([createRecordWrite({ payload: 'MARKER' })]);
		await client.sendRequest('POST', '/sync', '{"MARKER');
		await client.sendRequest('GET', '/weather?lat=48.8584&lng=2.2945');
		await client.sendRequest('GET', '/tags/MARKER');
		const { requestSecret } = (await requestLink({ email })).body;
		const mail = await server.mailbox.waitForMail(email);
		const { rows } = await server.pool.query(
			`SELECT users::text FROM users UNION ALL SELECT sessions::text FROM sessions
			UNION ALL SELECT magic_links::text FROM magic_links`,
		);
		const output = server.getLog() + JSON.stringify(rows);
		expect(output).toMatch(/POST \/sync.*\$argon2id\$/s);
		for (const secret of ['MARKER', '48.8584', password, token, requestSecret, mail.token]) {
			expect(output).not.toContain(secret);
		}
	});
});

describe('sign-in mail', () => {
	it.each(['web', 'phone'])('links to the %s app', async (platform) => {
		await requestLink({ email: 'one@example.org', platform });
		const { link, token, html, verificationCode } =
			await server.mailbox.waitForMail('one@example.org');
		const prefix = platform === 'web' ? `${server.url}/sign-in#` : 'yestern://sign-in?';
		expect(link).toBe(`${prefix}token=${token}`);
		expect(html).toContain(`href="${link}"`);
		expect(html).toContain(`>${verificationCode}<`);
	});

	it('goes to existing accounts outside the allowlist, and only the log shows a refusal', async () => {
		const { email } = await server.createAccount('member@example.net');
		for (const address of [email, 'two@example.org', 'a@notexample.com']) {
			expect((await requestLink({ email: address })).body.requestSecret).toHaveLength(43);
		}
		await server.context.backgroundTasks.waitUntilIdle();
		expect(server.mailbox.unreadMails.map((mail) => mail.to)).toEqual([email]);
		expect(server.getLog()).toContain(
			'"two@example.org","msg":"SIGNUP_ALLOWLIST refused a sign-up"',
		);
	});

	it('is limited by the network that the proxy reports, not by the proxy or a forged header', async () => {
		const requestFrom = async (addresses: string) =>
			(
				await requestLink(
					{ email: `${randomUUID()}@example.net` },
					{ 'x-forwarded-for': addresses },
				)
			).status;
		const indexes = range(RATE_LIMITS.mailByNetwork.maxRequests);
		const statuses = await Promise.all(
			indexes.map((index) => requestFrom(`2001:db8::${index}`)),
		);
		expect(new Set(statuses)).toEqual(new Set([200]));
		expect(await requestFrom('203.0.113.1, 2001:db8::ffff')).toBe(429);
		expect(await requestFrom('203.0.113.1')).toBe(200);
	});
});
