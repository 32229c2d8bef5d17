import { expect, type Page } from '@playwright/test';

import { getButton } from '../support/browser-actions';
import { chooseFile } from '../support/import-actions';
import { createDayOneEntries, formatDayOneJson } from '../support/import-fixtures';

/** Enough for five transactions. */
const ENTRIES = createDayOneEntries(2000);

export const IMPORTED_TEXTS = ENTRIES.map(({ text }) => text);

/** Ends on the preview. `page` must show the Import screen. */
export async function chooseLargeImport(page: Page): Promise<void> {
	await chooseFile(page, 'Journal.json', formatDayOneJson(ENTRIES));
	await getButton(page, 'Import').waitFor();
}

export async function completeLargeImport(page: Page): Promise<void> {
	await chooseLargeImport(page);
	await getButton(page, 'Import').click();
	await expect(page.getByTestId('import-report')).toContainText('Import finished', {
		timeout: 60_000,
	});
}
