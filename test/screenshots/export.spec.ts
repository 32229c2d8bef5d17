import { setDeviceValue } from '@/services/device-values';
import { addEntries } from '@/services/entry/entry-store';
import { BACKUP_PROMPT_TIME } from '@/services/export/backup-status';
import { DAY_MS } from '@common/time-zone';

import { createDemoEntries } from '../../dev/demo-journal';
import { addGeneratedEntries } from '../../dev/generated-journal';
import { getButton, getEntryRows, openApp, test } from '../support/browser';
import { captureScreen } from '../support/screenshots';

test('export', async ({ page, seedJournal }) => {
	await seedJournal(async (journal) => {
		await addEntries(journal, createDemoEntries(Date.now()));
		await addGeneratedEntries(journal, 1100, { seed: 1 });
		await setDeviceValue(journal, BACKUP_PROMPT_TIME, Date.now() - 31 * DAY_MS);
	});
	await openApp(page);
	await captureScreen(page, 'backup-prompt');
	await getButton(page, 'Next month').click();

	await getEntryRows(page).first().click({ button: 'right' });
	await getButton(page, 'Select').click();
	await getEntryRows(page).nth(2).click();
	await captureScreen(page, 'selection');
	await getButton(page, 'Actions').click();
	await captureScreen(page, 'selection-actions');
	await getButton(page, 'Email').click();
	await captureScreen(page, 'email-formats');
	await getButton(page, 'PDF').click();
	await page.getByTestId('export-result').waitFor();
	await captureScreen(page, 'email-pdf');
	await getButton(page, 'Done').click();

	await getButton(page, 'Settings').click();
	await getButton(page, 'Export and backup').click();
	await captureScreen(page, 'export');
	await getButton(page, 'Tags').click();
	await captureScreen(page, 'export-tags');
	await page.keyboard.press('Escape');
	await getButton(page, 'Export').click();
	await page.getByTestId('export-result').waitFor();
	await captureScreen(page, 'export-parts');
});
