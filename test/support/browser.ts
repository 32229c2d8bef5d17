import {
	type BrowserContext,
	type BrowserContextOptions,
	expect,
	type Page,
	test as baseTest,
} from '@playwright/test';

import type { Journal } from '@/services/journal';

import { installJournal } from './browser-database';
import { type BuiltServer, startBuiltServer } from './server-process';

interface Fixtures {
	/** Fills the journal of `page`, or of `target`. Call it before the app first opens there. */
	seedJournal(populate: (journal: Journal) => Promise<unknown>, target?: Page): Promise<void>;
	/** A page in a browser context with storage of its own. */
	openDevice(options?: BrowserContextOptions): Promise<Page>;
}

/** Runs against the production build and the real server. An uncaught page error fails the test. */
export const test = baseTest.extend<
	Fixtures,
	{ server: BuiltServer; serverVariables: Record<string, string> }
>({
	serverVariables: [{}, { scope: 'worker', option: true }],
	server: [
		async ({ serverVariables }, provide) => {
			const server = await startBuiltServer(serverVariables);
			await provide(server);
			await server.close();
		},
		{ scope: 'worker' },
	],
	baseURL: ({ server }, provide) => provide(server.url),
	context: async ({ context }, provide) => {
		const errors: string[] = [];
		context.on('weberror', (webError) =>
			errors.push(String(webError.error().stack ?? webError.error())),
		);
		await provide(context);
		expect(errors).toEqual([]);
	},
	seedJournal: ({ page, server }, provide) =>
		provide((populate, target = page) =>
			installJournal(target.context(), server.url, populate),
		),
	openDevice: async ({ browser }, provide) => {
		const contexts: BrowserContext[] = [];
		await provide(async (options) => {
			const context = await browser.newContext(options);
			contexts.push(context);
			return context.newPage();
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
});

export { expect };
export * from './browser-actions';
