import { expect, getEditorField, getEntryRows, openApp, test } from '../support/browser';

test('keys typed right after a shortcut reach the field that it opens', async ({ page }) => {
	await openApp(page);
	await page.keyboard.type('nSunny morning? 1/2 done');
	await expect(getEditorField(page)).toHaveValue('Sunny morning? 1/2 done');
	await page.keyboard.press('Escape');
	await expect(getEntryRows(page)).toHaveText([/Sunny morning\? 1\/2 done/]);

	await page.keyboard.type('/sunny');
	await expect(page.locator('input:focus')).toHaveValue('sunny');
	await expect(page).toHaveURL(/\/search/);
	await expect(getEntryRows(page)).toHaveCount(1);
});

test('words typed before the editor opens survive a Tab', async ({ page }) => {
	await openApp(page);
	await page.keyboard.type('nHi');
	await page.keyboard.press('Tab');
	await expect(getEditorField(page)).toHaveValue('Hi');
});
