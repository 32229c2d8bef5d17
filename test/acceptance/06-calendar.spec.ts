import { expect, getButton, getEntryRows, openApp, openTab, test } from '../support/browser';
import { addTestEntry, toEntryDate } from '../support/journal';

test.use({ timezoneId: 'Europe/Berlin' });

test('check 6: days with entries have dots, and a day lists only its entries', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		await addTestEntry(journal, 'On the third', {
			date: toEntryDate('2025-10-02T20:00Z', 'Asia/Shanghai'),
		});
		await addTestEntry(journal, 'On the seventh', { date: toEntryDate('2025-10-07T12:00Z') });
	});
	await openApp(page);
	await openTab(page, 'Calendar');
	await getButton(page, /choose month and year/).click();
	await page.getByRole('textbox', { name: 'Year' }).fill('2025');
	await getButton(page, 'Oct').click();

	const days = page.getByTestId(/^day-2025-10/);
	await expect(days).toHaveText(Array.from({ length: 31 }, (_, index) => String(index + 1)));
	await expect(days.filter({ has: page.getByTestId('day-dot') })).toHaveText(['3', '7']);
	await page.getByTestId('day-2025-10-03').click();
	await expect(getEntryRows(page)).toHaveText([/On the third/]);
});
