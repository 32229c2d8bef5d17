import { expect, it, onTestFinished } from 'vitest';

import { decodeRow } from '@/services/sync/payload';

import { createApiClient } from '../test/support/api-client';
import { startTestServer } from '../test/support/server';
import { createDemoEntries } from './demo-journal';
import { seedTestAccount, TEST_LOGIN } from './test-account';

it('gives the test login one copy of the demo journal, in the format that the app reads', async () => {
	const server = await startTestServer();
	onTestFinished(server.close);
	await seedTestAccount(server.context);
	await seedTestAccount(server.context);
	const login = await createApiClient(server.url).sendRequest('POST', '/auth/login', TEST_LOGIN);
	const { rows } = (await createApiClient(server.url, login.body.token).pullRecords()).body;
	expect(await Promise.all(rows.map((row) => decodeRow(null, row)))).toMatchObject(
		createDemoEntries(Date.now()).map(({ text }) => ({ state: { texts: [{ text }] } })),
	);
});
