import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { SqlConnection } from '@/platform/sqlite/types';
import type { Entry } from '@/types/entry';

import { listAllEntries } from '../support/import';
import { openTestJournal } from '../support/journal';
import { MIGRATIONS } from '../support/node-sqlite';

const COMLINK_PATH = path.join(require.resolve('comlink'), '../../esm/comlink.mjs');

/** Each query returns the value that follows it if the database is consistent. */
const CONSISTENCY_CHECKS = {
	'pragma integrity_check': 'ok',
	'pragma user_version': MIGRATIONS.length,
	'select count(*) - (select total(entry_count) from day_summaries) from entries where not deleted': 0,
	'select count(place_name) - (select total(entry_count) from year_places) from entries where not deleted': 0,
};

/** Leaves the app, and connects to the product's database worker from an empty page. */
async function openPageConnection(page: Page): Promise<SqlConnection> {
	await page.route('**/inspection/comlink.mjs', (route) => route.fulfill({ path: COMLINK_PATH }));
	await page.route('**/inspection/', (route) => route.fulfill({ contentType: 'text/html' }));
	await page.goto('/inspection/');
	const handle = await page.evaluateHandle<{ remote: SqlConnection }>(
		`import('/inspection/comlink.mjs').then(({ wrap }) =>
			({ remote: wrap(new Worker('/sqlite/worker.js', { type: 'module' })) }))`,
	);
	return {
		query: (statement) =>
			handle.evaluate(({ remote }, value) => remote.query(value), statement),
		executeTransaction: () => Promise.reject(new Error('The connection is read-only')),
		close: () => handle.evaluate(({ remote }) => remote.close()),
	};
}

/** Checks the database of `page` for consistency, and returns its entries, oldest first. */
export async function readStoredEntries(page: Page): Promise<Entry[]> {
	const connection = await openPageConnection(page);
	for (const [sql, expected] of Object.entries(CONSISTENCY_CHECKS))
		expect(await connection.query({ sql, params: [] }), sql).toEqual([[expected]]);
	const entries = await listAllEntries({ journal: await openTestJournal({ connection }) });
	await connection.close();
	return entries;
}

/** Both texts of a conflict are included, so a doubled text shows either way. */
export async function readStoredTexts(page: Page): Promise<string[]> {
	return (await readStoredEntries(page)).flatMap(({ texts }) => texts);
}
