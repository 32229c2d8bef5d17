import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type BrowserContext, chromium, type Page } from '@playwright/test';

import { test as baseTest } from '../support/browser';
import { CONTEXT_OPTIONS, getLaunchOptions } from '../support/chromium';

/** Sends SIGKILL to the Chromium of `page`. Playwright starts it as a process group of its own. */
export async function killBrowser(page: Page): Promise<void> {
	const context = page.context();
	const session = await context.browser()?.newBrowserCDPSession();
	const { processInfo = [] } = (await session?.send('SystemInfo.getProcessInfo')) ?? {};
	const processId = processInfo.find(({ type }) => type === 'browser')?.id;
	if (!processId) throw new Error('SystemInfo.getProcessInfo lists no browser process');
	const closed = new Promise((resolve) => context.once('close', resolve));
	process.kill(-processId, 'SIGKILL');
	await closed;
}

/** Limits the origin of `page` to `freeByteCount` more bytes until the returned function is called. */
export async function limitStorage(page: Page, freeByteCount = 0): Promise<() => Promise<unknown>> {
	const { origin } = new URL(page.url());
	const session = await page.context().newCDPSession(page);
	const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
	const quotaSize = freeByteCount > 0 ? usage + freeByteCount : 1;
	await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
	// An open file handle keeps the capacity that Chromium granted it in advance.
	await page.reload();
	return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

/** `launchBrowser` starts Chromium on a profile directory that lasts for the whole test. */
export const test = baseTest.extend<{ launchBrowser(): Promise<Page> }>({
	launchBrowser: async ({ server }, provide) => {
		const profileDirectory = await mkdtemp(path.join(tmpdir(), 'yestern-profile-'));
		let context: BrowserContext | undefined;
		await provide(async () => {
			context = await chromium.launchPersistentContext(profileDirectory, {
				...CONTEXT_OPTIONS,
				...getLaunchOptions(),
				baseURL: server.url,
			});
			return context.newPage();
		});
		await context?.close();
		await rm(profileDirectory, { recursive: true, force: true, maxRetries: 5 });
	},
});
