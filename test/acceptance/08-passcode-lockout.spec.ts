import { expect, getButton, test } from '../support/browser';
import { setPasscode, unlockJournal } from '../support/browser-lock';

test('check 8: five wrong codes lock the input for 30 s, also after a restart', async ({
	page,
}) => {
	// The wall clock stands still, so that a slow reload does not use up the lockout.
	await page.clock.setFixedTime(Date.now());
	await setPasscode(page);
	await getButton(page, 'Lock now').click();
	for (let attempt = 0; attempt < 5; attempt += 1) {
		await expect(page.getByRole('status')).toHaveText(
			attempt ? /Wrong passcode/ : /Enter your/,
		);
		await page.keyboard.type('9999');
	}
	await expect(page.getByRole('timer')).toHaveText(/Try again in \d+ s/);

	await page.reload();
	await expect(page.getByRole('timer')).toBeVisible();
	await page.keyboard.type('1234');
	await expect(getButton(page, '1')).toBeDisabled();
	await page.clock.fastForward(30_000);
	await expect(getButton(page, '1')).toBeEnabled();
	await unlockJournal(page);
	await expect(getButton(page, 'Change passcode')).toBeVisible();
});
