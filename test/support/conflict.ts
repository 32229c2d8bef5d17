import type { Page } from '@playwright/test';

import { getButton, getEditorField, getEntryRows, writeEntry } from './browser-actions';

type Edit = readonly [page: Page, text: string];

/** Writes one entry, edits it offline on both signed-in devices, and reconnects them on its page. */
export async function createConflict(edits: readonly [Edit, Edit]): Promise<void> {
	await writeEntry(edits[0][0], 'We walked');
	await getEntryRows(edits[1][0]).waitFor();
	for (const [page, text] of edits) {
		await getEntryRows(page).click();
		await getButton(page, 'Edit').click();
		await page.context().setOffline(true);
		await getEditorField(page).fill(text);
		await getButton(page, 'Close editor').click();
		await getEditorField(page).waitFor({ state: 'hidden' });
	}
	for (const [page] of edits) await page.context().setOffline(false);
}
