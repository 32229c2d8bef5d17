import { expect, type Page } from '@playwright/test';

import { getButton } from './browser-actions';

interface Credentials {
	readonly email: string;
	readonly password: string;
}

export async function submitCredentials(
	page: Page,
	{ email, password }: Credentials,
): Promise<void> {
	await page.getByLabel('Email', { exact: true }).fill(email, { timeout: 60_000 });
	await page.getByLabel('Password', { exact: true }).fill(password);
	await getButton(page, 'Sign in').click();
}

export async function submitRecoveryCode(page: Page, recoveryCode: string): Promise<void> {
	await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
	await getButton(page, 'Continue').click();
}

/** Reads the code on screen, confirms it and returns it. */
export async function confirmNewCode(page: Page): Promise<string> {
	const recoveryCode = await page.getByTestId('recovery-code').innerText();
	await getButton(page, 'Continue').click();
	await submitRecoveryCode(page, recoveryCode);
	return recoveryCode;
}

/**
 * Opens the app, signs in and ends on the Timeline. It declines encryption, unless `isEncrypted`
 * turns it on or `recoveryCode` unlocks it. Returns the recovery code, or '' without encryption.
 */
export async function signIn(
	page: Page,
	credentials: Credentials,
	{ isEncrypted = false, recoveryCode = '' } = {},
): Promise<string> {
	await page.goto('/sign-in');
	await submitCredentials(page, credentials);
	let code = recoveryCode;
	if (recoveryCode) {
		await submitRecoveryCode(page, recoveryCode);
	} else if (isEncrypted) {
		await getButton(page, 'Turn on encryption').click();
		code = await confirmNewCode(page);
	} else {
		await getButton(page, 'Not now').click();
	}
	await getButton(page, 'New entry').waitFor();
	return code;
}

export async function openAccountPage(page: Page): Promise<void> {
	await getButton(page, 'Settings').click();
	await getButton(page, 'Account').click();
}

/** From the Timeline, waits until the server holds every entry, and returns there. */
export async function waitUntilSynced(page: Page): Promise<void> {
	await openAccountPage(page);
	await expect(page.getByTestId('sync-status')).toContainText('All entries are synced');
	await getButton(page, 'Back').click();
	await expect(page).toHaveURL(/\/settings$/);
	await getButton(page, 'Back').click();
	await getButton(page, 'New entry').waitFor();
}
