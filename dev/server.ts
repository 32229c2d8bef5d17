import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import pg from 'pg';
import pretty from 'pino-pretty';

import { readConfig } from '../server/config';
import { CONNECTION_OPTIONS } from '../server/db/pool';
import { createLogger, getErrorCode } from '../server/logger';
import { createSmtpMailer } from '../server/services/mailer';
import type { Mailer } from '../server/services/mailer';
import { type OutboundNetwork, systemNetwork } from '../server/services/publishing/public-fetch';
import { startServer } from '../server/start-server';
import type { RunningServer } from '../server/start-server';
import { FAKE_MASTODON_DOMAIN } from './fake-mastodon';
import { seedTestAccount } from './test-account';

export const DATABASE_URL =
	process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/yestern_dev';

const MISSING_DATABASE_CODE = '3D000';

export interface DevServerUrls {
	readonly apiUrl: string;
	readonly appUrl: string;
	readonly smtpUrl: string;
}

async function runStatement(connectionString: string, sql: string): Promise<void> {
	const client = new pg.Client({
		connectionString,
		...CONNECTION_OPTIONS,
	});
	await client.connect();
	await client.query(sql).finally(() => client.end());
}

/** Rejects if PostgreSQL is unreachable. */
export async function createMissingDatabase(): Promise<void> {
	try {
		await runStatement(DATABASE_URL, 'SELECT 1');
	} catch (error) {
		if (getErrorCode(error) !== MISSING_DATABASE_CODE) throw error;
		const url = new URL(DATABASE_URL);
		const name = decodeURIComponent(url.pathname.slice(1));
		url.pathname = '/postgres';
		await runStatement(url.href, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
	}
}

/** In development Metro serves the app, so sign-in links must open it instead of the API. */
function redirectLinks(mailer: Mailer, { apiUrl, appUrl }: DevServerUrls): Mailer {
	return {
		...mailer,
		sendMail: (message) =>
			mailer.sendMail({
				...message,
				text: message.text.replaceAll(apiUrl, appUrl),
				html: message.html.replaceAll(apiUrl, appUrl),
			}),
	};
}

function routeToFakeMastodon(fakeNetwork: OutboundNetwork): OutboundNetwork {
	const getNetwork = (hostname: string) =>
		hostname === FAKE_MASTODON_DOMAIN ? fakeNetwork : systemNetwork;
	return {
		resolveHost: (hostname) => getNetwork(hostname).resolveHost(hostname),
		openConnection: (hostname, addresses) =>
			getNetwork(hostname).openConnection(hostname, addresses),
	};
}

export async function startDevServer(
	urls: DevServerUrls,
	fakeNetwork: OutboundNetwork,
): Promise<RunningServer> {
	const { hostname, port } = new URL(urls.apiUrl);
	const emptyDirectory = path.join(__dirname, '.data/web');
	await mkdir(emptyDirectory, { recursive: true });
	const config = readConfig({
		MAIL_FROM: 'Yestern <yestern@example.com>',
		PHOTO_DIRECTORY: path.join(__dirname, '.data/photos'),
		// Metro serves the app.
		WEB_DIRECTORY: emptyDirectory,
		SIGNUP_ALLOWLIST: '*',
		LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
		HOST: hostname,
		PORT: port,
		PUBLIC_URL: urls.apiUrl,
		SMTP_URL: urls.smtpUrl,
		DATABASE_URL,
	});
	const logStream = pretty({ messageFormat: '[api] {msg}', ignore: 'reqId', singleLine: true });
	const server = await startServer(config, {
		logger: createLogger(config.logLevel, logStream),
		outboundNetwork: routeToFakeMastodon(fakeNetwork),
		mailer: redirectLinks(createSmtpMailer(config.smtpUrl, config.mailFrom), urls),
	});
	await seedTestAccount(server.context);
	return server;
}
