import { expect, type Page } from '@playwright/test';

import { getButton, openApp } from './browser-actions';

/** Sets the passcode 1234, and leaves the Lock settings open. */
export async function setPasscode(page: Page): Promise<void> {
	await openApp(page);
	await getButton(page, 'Settings').click();
	await getButton(page, 'Passcode').click();
	await expect(page.getByText('There is no recovery')).toBeVisible();
	await getButton(page, 'Set passcode').click();
	await page.getByText('Choose four digits').waitFor();
	await page.keyboard.type('12341234');
	await page.getByText('Passcode set').waitFor();
}

export async function unlockJournal(page: Page, passcode = '1234'): Promise<void> {
	const heading = page.getByRole('heading', { name: 'Locked' });
	await heading.waitFor();
	await page.keyboard.type(passcode);
	await heading.waitFor({ state: 'hidden' });
}

/** Headless Chromium never hides a page by itself. */
export async function leaveAndReturn(page: Page): Promise<void> {
	for (const state of ['hidden', 'visible']) {
		await page.evaluate((value) => {
			Object.defineProperty(document, 'visibilityState', { value, configurable: true });
			document.dispatchEvent(new Event('visibilitychange'));
		}, state);
	}
}
