import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
	return page.getByRole('button', { name, exact: true });
}

/** Hidden tabs stay mounted, so rows are filtered by visibility. */
export function getEntryRows(page: Page): Locator {
	return page.getByTestId('entry-row').filter({ visible: true });
}

export function getEditorField(page: Page): Locator {
	return page.getByRole('textbox', { name: 'Entry text' });
}

export async function openTab(page: Page, name: string): Promise<void> {
	await page.getByRole('tab', { name }).click();
}

/** Opens the Timeline; on a first launch it chooses "Use without sync". */
export async function openApp(page: Page, url = '/'): Promise<void> {
	await page.goto(url);
	const localButton = getButton(page, 'Use without sync');
	await expect(localButton.or(getButton(page, 'New entry')).first()).toBeVisible({
		timeout: 60_000,
	});
	if (await localButton.isVisible()) await localButton.click();
	await getButton(page, 'New entry').waitFor();
}

/** Writes an entry from the Timeline and returns to it. */
export async function writeEntry(page: Page, text: string): Promise<void> {
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill(text);
	await getButton(page, 'Close editor').click();
	await getEditorField(page).waitFor({ state: 'hidden' });
}
