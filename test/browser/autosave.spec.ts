import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	test,
	writeEntry,
} from '../support/browser';
import { setStorageFull } from '../support/browser-faults';

test('text survives an immediate reload, a second tab and Back', async ({ page, context }) => {
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).pressSequentially('good');
	await page.goBack();
	await getEntryRows(page).filter({ hasText: 'good' }).click();
	await getButton(page, 'Edit').click();
	await getEditorField(page).pressSequentially(' night');
	await page.reload();
	await expect(getEditorField(page)).toHaveValue('good night');

	const secondPage = await context.newPage();
	await getEditorField(page).pressSequentially(', moon');
	await openApp(secondPage);
	await expect(getEntryRows(secondPage)).toContainText(['good night, moon']);
	await getEntryRows(secondPage).click();
	await expect(secondPage.getByTestId('entry-body')).toHaveText('good night, moon');
	expect(await secondPage.evaluate(() => JSON.stringify(localStorage))).not.toContain('good');
});

test('an empty draft vanishes, and an emptied entry goes to Trash with its text', async ({
	page,
}) => {
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).waitFor();
	await page.reload();
	await getEditorField(page).fill(' \n');
	await getButton(page, 'Close editor').click();
	await writeEntry(page, 'Old words');

	await getEntryRows(page).click();
	await getButton(page, 'Edit').click();
	await getEditorField(page).clear();
	await getButton(page, 'Close editor').click();
	await expect(page.getByText('No entries yet')).toBeVisible();
	await getButton(page, 'Undo').click();
	await expect(getEntryRows(page)).toContainText(['Old words']);
});

test('a failed save keeps the text, also after leaving the editor', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).waitFor();
	await setStorageFull(page, true);
	await getEditorField(page).fill('Precious words');
	await getButton(page, 'Close editor').click();
	await expect(page.getByRole('alert').filter({ hasText: 'Not saved yet' })).toContainText(
		'storage is full',
	);
	await getButton(page, 'Try again').click();

	await page.goBack();
	await getButton(page, 'Open').click();
	await expect(getEditorField(page)).toHaveValue('Precious words');
	await setStorageFull(page, false);
	await expect(page.getByText('Not saved yet', { exact: true })).toBeHidden();
	await getButton(page, 'Close editor').click();
	await expect(getEntryRows(page)).toContainText(['Precious words']);
});
