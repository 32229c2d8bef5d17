import { expect, getButton, getEntryRows, openApp, openTab, test } from '../support/browser';
import { addTestEntry } from '../support/journal';

test('check 5: a keyword with the starred filter lists only the starred match', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		for (const text of ['The harbour at dawn', 'A quiet day at home', 'Harbour lights'])
			await addTestEntry(journal, text);
	});
	await openApp(page);
	await getEntryRows(page).filter({ hasText: 'at dawn' }).click({ button: 'right' });
	await getButton(page, 'Star').click();

	await openTab(page, 'Search');
	await page.getByLabel('Search entries').fill('harbour');
	await expect(getEntryRows(page)).toHaveCount(2);
	await page.getByRole('checkbox', { name: 'Starred' }).click();
	await expect(getEntryRows(page)).toHaveText([/The harbour at dawn/]);
	await expect(getEntryRows(page).getByTestId('search-match')).toHaveText('harbour');
});
