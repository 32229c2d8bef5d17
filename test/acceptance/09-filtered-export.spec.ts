import { expect, getButton, openApp, test } from '../support/browser';
import { addTestEntry, toEntryDate } from '../support/journal';
import { interceptPrintDialog, readPdfPages, saveAsPdf } from '../support/pdf';

test('check 9: a PDF filtered by tag A and this month holds only those entries', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		for (const [text, time, timeZone] of [
			['Included last #A', '2025-11-30T23:59Z', 'Europe/London'],
			['Included first #A', '2025-10-31T20:00Z', 'Asia/Shanghai'],
			['Included both #A #B', '2025-11-10T09:00Z', 'Europe/London'],
			['Excluded tag #B', '2025-11-11T09:00Z', 'Europe/London'],
			['Excluded untagged', '2025-11-12T09:00Z', 'Europe/London'],
			['Excluded before #A', '2025-10-31T23:59Z', 'Europe/London'],
			['Excluded after #A', '2025-12-01T00:00Z', 'Europe/London'],
		] as const) {
			await addTestEntry(journal, text, { date: toEntryDate(time, timeZone) });
		}
	});
	await page.clock.setSystemTime('2025-11-15T12:00Z');
	await interceptPrintDialog(page);
	await openApp(page);
	await getButton(page, 'Settings').click();
	await getButton(page, 'Export and backup').click();
	await expect(page.getByText('7 entries match')).toBeVisible();

	await getButton(page, 'Dates').click();
	await getButton(page, 'Last year').click();
	await expect(page.getByText('Nothing matches these filters')).toBeVisible();
	await expect(getButton(page, 'Export')).toBeDisabled();

	await getButton(page, 'Dates').click();
	await getButton(page, 'This month').click();
	await getButton(page, 'Tags').click();
	await page.getByRole('checkbox', { name: 'a', exact: true }).click();
	await getButton(page, 'Done').click();
	await expect(page.getByText('3 entries match')).toBeVisible();
	await getButton(page, 'Export').click();

	const [titlePage, ...pages] = await readPdfPages(await saveAsPdf(page));
	expect(titlePage).toMatch(/^Journal 1 November 2025 – 30 November 2025/);
	expect(pages.join().match(/\w+cluded \w+/g)).toEqual([
		'Included first',
		'Included both',
		'Included last',
	]);
	expect(pages).toEqual([expect.stringMatching(/^2 | 2$/)]);
	await expect(page.locator('iframe')).toHaveCount(0);
});
