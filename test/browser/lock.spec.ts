import { expect, getButton, getEditorField, getEntryRows, openTab, test } from '../support/browser';
import { leaveAndReturn, setPasscode, unlockJournal } from '../support/browser-lock';
import { DESKTOP_VIEWPORT } from '../support/chromium';

test.use({ viewport: DESKTOP_VIEWPORT });

test('locking removes the journal from the page, and unlocking returns to it', async ({ page }) => {
	const expectLocked = async () => {
		await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
		expect(await page.content()).not.toContain('Marguerite');
		await expect(page.locator('textarea, [aria-modal]')).toHaveCount(0);
	};
	const lockAndUnlock = async () => {
		const url = page.url();
		await leaveAndReturn(page);
		await expectLocked();
		await unlockJournal(page);
		await expect(page).toHaveURL(url);
	};
	await setPasscode(page);
	await page.getByRole('radio', { name: 'Immediately' }).click();
	await expect(page.getByRole('radio', { name: 'Immediately' })).toBeChecked();
	await openTab(page, 'Calendar');
	await expect(page).toHaveURL('/calendar');
	await lockAndUnlock();
	await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();

	await page.keyboard.press('n');
	await getEditorField(page).waitFor();
	await lockAndUnlock();
	await getEditorField(page).fill('I told Marguerite');
	await lockAndUnlock();
	await expect(getEditorField(page)).toHaveValue('I told Marguerite');
	await getButton(page, 'Close editor').click();
	await expect(page).toHaveURL('/calendar');

	await getEntryRows(page).click({ button: 'right' });
	await page.getByRole('dialog').waitFor();
	await lockAndUnlock();
	await getEntryRows(page).click();
	await page.getByTestId('entry-body').waitFor();
	const entryUrl = page.url();
	await leaveAndReturn(page);
	await page.goBack();
	await expectLocked();
	await unlockJournal(page);
	await expect(page).toHaveURL('/calendar');

	await page.goto(entryUrl);
	await expectLocked();
	await unlockJournal(page);
	await expect(page.getByTestId('entry-body')).toHaveText('I told Marguerite');
});

test('changing and turning off the passcode ask for the current one', async ({ page }) => {
	const answerStep = async (instruction: RegExp, passcode: string) => {
		await expect(page.getByRole('dialog').getByRole('status')).toHaveText(instruction);
		await page.keyboard.type(passcode);
	};
	await setPasscode(page);
	await getButton(page, 'Change passcode').click();
	await answerStep(/current passcode/, '0000');
	await answerStep(/Wrong passcode/, '1234');
	await answerStep(/Choose four digits/, '5678');
	await answerStep(/once more/, '5679');
	await answerStep(/didn’t match/, '5678');
	await answerStep(/once more/, '5678');
	await getButton(page, 'Lock now').click();
	await unlockJournal(page, '5678');

	await getButton(page, 'Turn off passcode').click();
	await answerStep(/current passcode/, '5678');
	await expect(getButton(page, 'Set passcode')).toBeVisible();
});
