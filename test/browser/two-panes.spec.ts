import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	openTab,
	test,
} from '../support/browser';
import { DESKTOP_VIEWPORT } from '../support/chromium';

test.use({ viewport: DESKTOP_VIEWPORT });

test('text entered right after New entry never reaches the previous entry', async ({ page }) => {
	await openApp(page);
	for (const text of ['first', 'second', 'third', 'fourth']) {
		await getButton(page, 'New entry').click();
		await getEditorField(page).fill(text);
		if (text !== 'first') await getButton(page, 'Close editor').click();
	}
	await expect(getEntryRows(page)).toHaveText([/^fourth/, /^third/, /^second/, /^first/]);
	await expect(page).toHaveURL('/');

	await openTab(page, 'Starred');
	await expect(page.getByTestId('entry-row')).toHaveCount(0);
});

test('the keyboard signs in, writes, opens an entry and returns to its row', async ({
	page,
	server,
}) => {
	const { email, password } = await server.createAccount();
	await page.goto('/sign-in');
	await page.getByLabel('Email').focus({ timeout: 60_000 });
	await page.keyboard.type(`${email}\n${password}\n`);
	await getButton(page, 'Not now').press('Enter');

	await getButton(page, 'New entry').press('Enter');
	await expect(getEditorField(page)).toBeFocused();
	await page.keyboard.type('To edit');
	await page.keyboard.press('Escape');
	await expect(getButton(page, 'New entry')).toBeFocused();

	await getEntryRows(page).press('Enter');
	await page.getByTestId('entry-body').waitFor();
	await page.keyboard.press('Tab');
	await expect(getButton(page, 'Back')).toBeFocused();

	const editButton = page.getByRole('button', { name: 'Edit' });
	await editButton.press('Enter');
	await expect(getEditorField(page)).toBeFocused();
	await page.keyboard.press('Escape');
	await expect(editButton).toBeFocused();
	await page.keyboard.press('Escape');
	await expect(getEntryRows(page)).toBeFocused();
	await expect(page).toHaveURL('/');

	await page.keyboard.press('/');
	await getButton(page, 'Dates').press('/');
	await expect(page.getByRole('textbox', { name: 'Search entries' })).toBeFocused();
});
