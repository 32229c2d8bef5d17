import { sql } from 'drizzle-orm';

import { addEntries } from '@/services/entry/entry-store';

import { expect, getButton, getEntryRows, openApp, openTab, test } from '../support/browser';
import { addTestEntry } from '../support/journal';

test('the Timeline pages to its oldest entry', async ({ page, seedJournal }) => {
	await seedJournal((journal) =>
		addEntries(
			journal,
			Array.from({ length: 130 }, (_, index) => ({
				id: journal.generateId(),
				text: `Entry number ${index}.`,
				date: { createdAt: index * 4e7, timeZone: 'UTC' },
			})),
		),
	);
	await openApp(page);
	await getEntryRows(page).first().hover();
	await expect(async () => {
		await page.mouse.wheel(0, 4000);
		await expect(page.getByText('Entry number 0.')).toBeVisible({ timeout: 100 });
	}).toPass({ intervals: [0] });
});

test('font, size and theme survive a reload', async ({ page }) => {
	await openApp(page);
	await page.goto('/settings/appearance');
	await page.getByRole('radio', { name: 'Roboto' }).click();
	await getButton(page, 'Larger text').click();
	await page.getByRole('radio', { name: 'Dark' }).press('Space');
	await expect(page.locator('html')).toHaveClass(/dark/);
	await page.reload();
	await expect(page.getByTestId('font-sample')).toHaveCSS('font-family', /Roboto/);
	await expect(page.getByTestId('font-sample')).toHaveCSS('font-size', '17px');
	await expect(page.locator('html')).toHaveClass(/dark/);
});

test('tabs survive a reload and follow the browser history', async ({ page }) => {
	await openApp(page);
	await expect(page.getByText('No entries yet — tap + to write your first.')).toBeVisible();
	await openTab(page, 'Calendar');
	await openTab(page, 'Starred');
	await expect(page).toHaveURL('/starred');
	await page.goBack();
	await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
	await page.reload();
	await expect(page.getByRole('tab', { name: 'Calendar' })).toHaveAttribute(
		'aria-selected',
		'true',
	);
});

test('a sheet takes focus, closes on Escape and returns focus', async ({ page }) => {
	await openApp(page);
	await page.keyboard.press('/');
	await getButton(page, 'Dates').press('Enter');
	await expect(page.getByRole('dialog', { name: 'Dates' }).locator(':focus')).toHaveCount(1);
	await page.keyboard.press('Escape');
	await expect(getButton(page, 'Dates')).toBeFocused();
});

test('a delete from the row menu asks first and can be undone', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addTestEntry(journal, 'Keep me'));
	await openApp(page);
	await getEntryRows(page).click({ button: 'right' });
	await getButton(page, 'Delete').click();
	await getButton(page.getByRole('dialog', { name: 'Delete this entry?' }), 'Delete').click();
	await expect(getEntryRows(page)).toHaveCount(0);
	await getButton(page, 'Undo').click();
	await expect(getEntryRows(page)).toHaveText([/Keep me/]);
});

test('a second tab takes over, and the first takes the journal back', async ({
	page,
	context,
	seedJournal,
}) => {
	await seedJournal((journal) => addTestEntry(journal, 'In both tabs'));
	await openApp(page);
	const secondPage = await context.newPage();
	await openApp(secondPage);
	await expect(getEntryRows(secondPage)).toHaveText([/In both tabs/]);
	await getButton(page, 'Use here').click();
	await expect(getEntryRows(page)).toHaveText([/In both tabs/]);
	await expect(getButton(secondPage, 'Use here')).toBeVisible();
});

test('a database from a newer version is named as the cause and left intact', async ({
	page,
	seedJournal,
}) => {
	await seedJournal((journal) => journal.database.orm.run(sql`pragma user_version = 999`));
	for (let launchCount = 0; launchCount < 2; launchCount++) {
		await page.goto('/');
		await expect(page.getByText('saved by a newer version of Yestern')).toBeVisible();
	}
});
