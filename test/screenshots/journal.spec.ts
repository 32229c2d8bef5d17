import { addEntries } from '@/services/entry/entry-store';

import { createDemoEntries } from '../../dev/demo-journal';
import { getButton, getEntryRows, openApp, openTab, test } from '../support/browser';
import { captureScreen } from '../support/screenshots';

test('lists', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addEntries(journal, createDemoEntries(Date.now())));
	await openApp(page);
	await captureScreen(page, 'timeline');
	await getEntryRows(page).first().click({ button: 'right' });
	await captureScreen(page, 'entry-row-menu');
	await page.keyboard.press('Escape');
	await getButton(page, 'Go to a date').click();
	await getButton(page, /choose month and year/).click();
	await captureScreen(page, 'date-jump');
	await page.keyboard.press('Escape');
	await openTab(page, 'Calendar');
	await captureScreen(page, 'calendar');
	await openTab(page, 'Starred');
	await captureScreen(page, 'starred');
	await openTab(page, 'Search');
	await page.getByLabel('Search entries').fill('morn');
	await captureScreen(page, 'search');
	await getButton(page, 'Dates').click();
	await captureScreen(page, 'search-dates');
	await page.keyboard.press('Escape');
	await getEntryRows(page).first().click();
	await getButton(page, 'Delete').click();
	await captureScreen(page, 'entry-delete');
	await getButton(page.getByRole('dialog'), 'Delete').click();
	await openTab(page, 'Timeline');
	await getButton(page, 'Open Trash').click();
	await getButton(page, 'Empty Trash').waitFor();
	await getEntryRows(page).click({ button: 'right' });
	await captureScreen(page, 'trash-menu');
	await page.keyboard.press('Escape');
	await getEntryRows(page).click();
	await captureScreen(page, 'trash-entry');
});

test('settings', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'Settings').click();
	await captureScreen(page, 'settings');
	await getButton(page, 'Appearance').click();
	await captureScreen(page, 'appearance');
	await getButton(page, 'Back').click();
	await getButton(page, 'About Yestern').click();
	await captureScreen(page, 'about');
	await page.keyboard.press('?');
	await captureScreen(page, 'shortcuts');
});
