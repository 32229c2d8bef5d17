import { getButton, openApp, openTab, test } from '../support/browser';
import { captureScreen } from '../support/screenshots';

test('empty lists', async ({ page }) => {
	await openApp(page);
	for (const name of ['Calendar', 'Map', 'Starred', 'Search', 'Timeline']) {
		await openTab(page, name);
		await captureScreen(page, `empty-${name.toLowerCase()}`);
	}
	for (const name of ['On This Day', 'Photos', 'Tags', 'Trash']) {
		await getButton(page, `Open ${name}`).click();
		await captureScreen(page, `empty-${name.toLowerCase().replaceAll(' ', '-')}`);
		await getButton(page, 'Back').click();
	}
});

test('settings without an account or entries', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'Settings').click();
	for (const name of ['Account', 'Reminders', 'Export and backup', 'Published']) {
		await getButton(page, name).click();
		await captureScreen(page, `empty-${name.toLowerCase().replaceAll(' ', '-')}`);
		await getButton(page, 'Back').click();
	}
});

test('failures', async ({ page, context }) => {
	await openApp(page);
	await page.evaluate(() => {
		Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
			get() {
				throw new Error('Injected render failure');
			},
		});
	});
	await openTab(page, 'Calendar');
	await getButton(page, 'Restart').waitFor();
	await captureScreen(page, 'crash', { expectedError: /Injected render failure/ });

	await page.goto('/no-such-page');
	await page.getByText('No such page').waitFor();
	await captureScreen(page, 'missing-page');
	await page.goto('/entry/00000000-0000-4000-8000-000000000000');
	await page.getByText('No such entry').waitFor();
	await captureScreen(page, 'missing-entry');
	await openApp(await context.newPage());
	await getButton(page, 'Use here').waitFor();
	await captureScreen(page, 'other-tab');
});
