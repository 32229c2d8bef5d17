import { addEntries } from '@/services/entry/entry-store';

import { createDemoEntries } from '../../dev/demo-journal';
import { getButton, getEditorField, getEntryRows, openApp, test } from '../support/browser';
import { setStorageFull } from '../support/browser-faults';
import { MARKDOWN_SAMPLE } from '../support/markdown-sample';
import { captureScreen } from '../support/screenshots';

test('editor and entry', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addEntries(journal, createDemoEntries(Date.now())));
	await openApp(page);
	await getButton(page, 'New entry').click();
	await captureScreen(page, 'editor-empty');
	await getEditorField(page).fill(MARKDOWN_SAMPLE);
	await page.keyboard.press('Control+Home');
	await captureScreen(page, 'editor');
	await getButton(page, /^Tags/).click();
	await page.getByLabel('Add a tag').fill('coast');
	await page.keyboard.press('Enter');
	await captureScreen(page, 'editor-tags');
	await page.keyboard.press('Escape');
	await getButton(page, /^Date and time/).click();
	await captureScreen(page, 'editor-date');
	await page.keyboard.press('Escape');
	await getButton(page, 'Full screen').click();
	await captureScreen(page, 'editor-full-screen');
	await getButton(page, 'Exit full screen').click();
	await setStorageFull(page, true);
	await getEditorField(page).press('Enter');
	await getButton(page, 'Preview').click();
	await page.getByText('Not saved yet').waitFor();
	await captureScreen(page, 'editor-save-failure');
	await setStorageFull(page, false);

	await getButton(page, 'Close editor').click();
	await getEntryRows(page).filter({ hasText: 'The long way round' }).click();
	await captureScreen(page, 'entry');
	await page
		.getByText('The day in figures')
		.evaluate((element) => element.scrollIntoView({ block: 'center' }));
	await captureScreen(page, 'entry-scrolled');
	await getButton(page, 'Share').click();
	await captureScreen(page, 'entry-share');
});
