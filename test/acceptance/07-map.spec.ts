import {
	expect,
	getButton,
	getEntryRows,
	openApp,
	openTab,
	test,
	writeEntry,
} from '../support/browser';
import { addTestEntry } from '../support/journal';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 38.7223, longitude: -9.1393 } });

test('check 7: a pin opens a card, and the card opens the entry', async ({ page }) => {
	await openApp(page);
	await writeEntry(page, 'Trams and tiles');
	await expect(getEntryRows(page)).toContainText('Lisbon');
	await openTab(page, 'Map');
	await page.getByTestId('map-pin').click();
	await getEntryRows(page).click();
	await expect(page.getByTestId('entry-body')).toHaveText('Trams and tiles');
	await expect(page.getByTestId('entry-map').locator('canvas').first()).toBeVisible();
});

test('a cluster zooms in, and every entry at one position can be reached', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		for (const text of ['First', 'Second', 'Third'])
			await addTestEntry(journal, text, { coordinates: { lat: 51.45, lng: -2.59 } });
		await addTestEntry(journal, 'Nearby', { coordinates: { lat: 51.38, lng: -2.36 } });
		await addTestEntry(journal, 'Distant', { coordinates: { lat: 35, lng: 135.8 } });
	});
	await openApp(page);
	await page.goto('/map');
	await getButton(page, '4 entries').click();
	await getButton(page, '3 entries').press('Enter');
	await expect(getEntryRows(page)).toHaveText([/Third/, /Second/, /First/]);
});
