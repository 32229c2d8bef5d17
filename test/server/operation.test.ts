import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { migrateDatabase, NewerSchemaError } from '../../server/db/migrate';
import { createApiClient, createRecordWrite } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { spawnServer } from '../support/server-process';
import { beginUpload, POLL_OPTIONS, setUpBuiltServer } from './built-server-fixture';

const fixture = setUpBuiltServer();

it('exits with the name of a missing variable', async () => {
	const start = spawnServer({ ...fixture.environment.variables, MAIL_FROM: '' }, fixture.command);
	await expect(start).rejects.toThrow('code 1: Yestern cannot start: MAIL_FROM is not set\n');
});

it('refuses a database from a newer version', async () => {
	const { pool } = fixture.environment;
	await pool.query(`INSERT INTO schema_migrations (name) VALUES ('9999-future.sql')`);
	await expect(migrateDatabase(pool)).rejects.toThrow(NewerSchemaError);
	await pool.query(`DELETE FROM schema_migrations WHERE name = '9999-future.sql'`);
	expect(await migrateDatabase(pool)).toEqual([]);
});

it('creates an account from the command line, and replaces a password only with --reset', async () => {
	const email = 'operator@example.com';
	function runCommand(...flags: string[]) {
		const script = path.join(fixture.buildDirectory, 'create-account.js');
		const env = { DATABASE_URL: fixture.environment.database.url };
		const command = promisify(execFile)(process.execPath, [script, email, ...flags], { env });
		command.child.stdin?.end('caf\u00e9 au lait\n');
		return command;
	}
	const client = createApiClient(fixture.server.url);
	const getLoginStatus = async (password?: string) =>
		(await client.sendRequest('POST', '/auth/login', { email, password })).status;

	const password = /^Password: (.+)$/m.exec((await runCommand()).stdout)?.[1];
	await expect(runCommand()).rejects.toThrow('already has an account');
	expect(await getLoginStatus(password)).toBe(200);
	await runCommand('--reset', '--password-stdin');
	expect(await getLoginStatus('cafe\u0301 au lait')).toBe(200);
});

it('keeps no row and no file of a deleted account', async () => {
	const { pool, listPhotoFiles } = fixture.environment;
	const device = await fixture.signIn();
	await device.uploadPhoto(createJpegBytes(), { photoId: randomUUID() });
	await device.pushRecords([createRecordWrite()]);
	await device.sendRequest('POST', '/auth/magic', { email: device.email });
	const dumpDatabase = async () =>
		(await pool.query(`SELECT schema_to_xml('public', true, true, '') AS xml`)).rows[0].xml;
	const accountPattern = new RegExp(`${device.user.id}|${device.email}`);
	expect(await dumpDatabase()).toMatch(accountPattern);

	await device.sendRequest('DELETE', '/account');
	await expect.poll(dumpDatabase, POLL_OPTIONS).not.toMatch(accountPattern);
	expect(await listPhotoFiles()).toEqual([]);
});

it('answers long polls and finishes an upload before it exits on SIGTERM', async () => {
	const device = await fixture.signIn();
	const poll = device.pullRecords({ timeoutSeconds: '50' });
	await device.pullRecords();
	const upload = beginUpload(fixture.server.url, device.token, randomUUID(), createJpegBytes());
	await expect.poll(fixture.environment.listPhotoFiles, POLL_OPTIONS).toHaveLength(1);
	const exitCode = fixture.server.stop('SIGTERM');
	expect((await poll).body.rows).toEqual([]);
	upload.finish();
	expect([await upload.status, await exitCode]).toEqual([200, 0]);
});
