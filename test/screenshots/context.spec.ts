import { addEntries } from '@/services/entry/entry-store';

import { createDemoEntries } from '../../dev/demo-journal';
import {
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	openTab,
	test,
} from '../support/browser';
import { captureScreen } from '../support/screenshots';

test('context', async ({ page, context }) => {
	await context.grantPermissions([]);
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getButton(page, 'Add context').click();
	await captureScreen(page, 'context-menu');
	await page.keyboard.press('Escape');
	await getButton(page, 'Close editor').click();
	await context.grantPermissions(['geolocation']);
	await context.setGeolocation({ latitude: 41.1579, longitude: -8.6291 });
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('Walked down to the river before the shops opened.');
	await getButton(page, /^Weather:/).click();
	await captureScreen(page, 'context-weather');
	await getButton(page, 'Save').click();
	await getButton(page, /^Place:/).click();
	await page.getByRole('textbox', { name: 'Place name' }).fill('Port');
	await page.getByRole('button', { name: /^Porto Alegre/ }).waitFor();
	await captureScreen(page, 'context-place');
	await page.goto('/map');
	await page.getByTestId('map-pin').click();
	await captureScreen(page, 'map-card');
	await getEntryRows(page).click();
	await captureScreen(page, 'entry-context');
	await page.goto('/settings/context');
	await page.getByRole('switch', { name: 'Place' }).waitFor();
	await captureScreen(page, 'settings-context');
});

test('map', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addEntries(journal, createDemoEntries(Date.now())));
	await openApp(page);
	await openTab(page, 'Map');
	await page.locator('.map-town').first().waitFor();
	await captureScreen(page, 'map');
	await getButton(page, /^\d\d entries$/).click();
	await captureScreen(page, 'map-zoomed');
});
