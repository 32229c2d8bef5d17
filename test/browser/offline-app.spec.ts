import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	openTab,
	test as browserTest,
	writeEntry,
} from '../support/browser';
import { startBuiltServer } from '../support/server-process';

/** Serves a private, uncompressed copy of the build, which a test can stop or change. */
const test = browserTest.extend({
	deployment: async ({ page }, provide) => {
		const webDirectory = await mkdtemp(path.join(tmpdir(), 'yestern-web-'));
		await cp('dist/web', webDirectory, {
			recursive: true,
			filter: (filePath) => !/\.(br|gz)$/.test(filePath),
		});
		const server = await startBuiltServer({ WEB_DIRECTORY: webDirectory });
		await openApp(page, server.url);
		await expect
			.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), {
				timeout: 60_000,
			})
			.toBe('activated');
		await provide({ server, webDirectory });
		await server.close();
		await rm(webDirectory, { recursive: true });
	},
});
test.use({ serviceWorkers: 'allow' });

test('the installed app starts and opens its lazy screens with no network', async ({
	page,
	context,
	deployment,
}) => {
	const session = await context.newCDPSession(page);
	const manifest = await session.send('Page.getAppManifest');
	expect([manifest.errors, JSON.parse(manifest.data).display]).toEqual([[], 'standalone']);

	await deployment.server.stop();
	await session.send('Network.clearBrowserCache');
	await context.setOffline(true);
	await openApp(page, deployment.server.url);
	await writeEntry(page, 'Written in a tunnel');
	await page.goto(`${deployment.server.url}/calendar`);
	await expect(page.getByTestId('day-dot')).toHaveCount(1);
	await openTab(page, 'Timeline');
	await expect(getEntryRows(page)).toHaveText([/Written in a tunnel/]);
});

test('an update waits until the editor is closed and the writer restarts', async ({
	page,
	deployment,
}) => {
	await getButton(page, 'New entry').click();
	await page.setViewportSize({ width: 1200, height: 800 });
	await getEditorField(page).fill('Typing through an update');
	await appendFile(path.join(deployment.webDirectory, 'service-worker.js'), '\n// next version');
	await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
	const hasWaitingWorker = () =>
		page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
	await expect.poll(hasWaitingWorker).toBe(true);
	await expect(getEditorField(page)).toHaveValue('Typing through an update');
	await expect(getButton(page, 'Restart now')).toBeHidden();

	await getButton(page, 'Close editor').click();
	await Promise.all([page.waitForEvent('load'), getButton(page, 'Restart now').click()]);
	await expect(getEntryRows(page)).toHaveText([/Typing through an update/]);
	expect(await hasWaitingWorker()).toBe(false);
});
