import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

import type { Journal } from '@/services/journal';
import { updateIndex } from '@/services/search/indexer';

import { openTestJournal } from './journal';
import { openNodeConnection } from './node-sqlite';

const SQLITE_DIRECTORY = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
const IMPORT_WORKER = `
	import initializeSqlite from './index.mjs';
	onmessage = async ({ data: file }) => {
		const pool = await (await initializeSqlite()).installOpfsSAHPoolVfs({ name: 'yestern' });
		const reader = file.stream().getReader();
		postMessage(await pool.importDb('/journal.db', async () => (await reader.read()).value).then(() => null, String));
	};`;

/** Copies the SQLite file at `databasePath` into the storage that the app at `origin` opens. */
export async function installDatabase(
	context: BrowserContext,
	origin: string,
	databasePath: string,
): Promise<void> {
	const page = await context.newPage();
	await page.route('**/database-import/*', (route) => {
		const fileName = path.basename(route.request().url());
		if (fileName === 'page')
			return route.fulfill({ contentType: 'text/html', body: '<input type="file">' });
		if (fileName === 'worker.js')
			return route.fulfill({ contentType: 'text/javascript', body: IMPORT_WORKER });
		return route.fulfill({ path: path.join(SQLITE_DIRECTORY, fileName) });
	});
	await page.goto(`${origin}/database-import/page`);
	await page.locator('input').setInputFiles(databasePath);
	await page.locator('input').evaluate(
		(input: HTMLInputElement) =>
			new Promise<void>((resolve, reject) => {
				const worker = new Worker('worker.js', { type: 'module' });
				worker.onmessage = ({ data }) => (data ? reject(new Error(data)) : resolve());
				worker.onerror = () => reject(new Error('The import worker failed to load'));
				worker.postMessage(input.files?.[0]);
			}),
	);
	await page.close();
}

/** Builds a journal in Node with the product's services, and installs it before the app starts. */
export async function installJournal(
	context: BrowserContext,
	origin: string,
	populate: (journal: Journal) => Promise<unknown>,
): Promise<void> {
	const directory = await mkdtemp(path.join(tmpdir(), 'yestern-journal-'));
	try {
		const databasePath = path.join(directory, 'journal.db');
		const journal = await openTestJournal({ connection: openNodeConnection(databasePath) });
		await populate(journal);
		await updateIndex(journal);
		await journal.database.close();
		await installDatabase(context, origin, databasePath);
	} finally {
		await rm(directory, { recursive: true });
	}
}
