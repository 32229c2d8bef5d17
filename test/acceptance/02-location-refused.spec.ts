import { expect, getButton, getEditorField, getEntryRows, openApp, test } from '../support/browser';

test('check 2: with location refused, the entry saves without a place and shows the hint', async ({
	page,
	context,
}) => {
	// Chromium denies every permission that is not in the list.
	await context.grantPermissions([]);
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('Somewhere private');
	await expect(page.getByTestId('location-hint')).toBeVisible();
	await expect(getButton(page, /^Place:/)).toHaveCount(0);
	await getButton(page, 'Close editor').click();

	await getEntryRows(page).click();
	await expect(page.getByTestId('entry-body')).toHaveText('Somewhere private');
	await expect(page.getByTestId('entry-context')).toHaveCount(0);
});
