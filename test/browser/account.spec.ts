import { randomUUID } from 'node:crypto';

import { expect, getButton, getEntryRows, openApp, test, writeEntry } from '../support/browser';
import { openAccountPage, signIn, submitCredentials, waitUntilSynced } from '../support/sign-in';

test('a magic link opens in a second tab, and earlier entries join the account', async ({
	page,
	context,
	server,
}) => {
	const email = `${randomUUID()}@example.com`;
	await page.goto('/');
	await expect(page).toHaveURL('/sign-in');
	await getButton(page, 'Use without sync').click();
	await writeEntry(page, 'Before any account');
	await page.reload();
	await expect(getEntryRows(page)).toHaveCount(1);

	await openAccountPage(page);
	await getButton(page, 'Sign in').click();
	await page.getByLabel('Email', { exact: true }).fill(` ${email.toUpperCase()}`);
	await getButton(page, 'Email me a link').click();
	await page.getByLabel('Code', { exact: true }).fill('0000 0000');
	await getButton(page, 'Sign in').click();
	await expect(page.getByRole('alert')).toContainText('wrong, used');

	const linkPage = await context.newPage();
	await linkPage.goto((await server.mailbox.waitForMail(email)).link);
	await getButton(linkPage, 'Not now').click();
	await expect(getButton(page, 'Use here')).toBeVisible();
	await expect(linkPage).toHaveURL('/');
	await waitUntilSynced(linkPage);

	await openAccountPage(linkPage);
	await getButton(linkPage, 'Set a password').click();
	await linkPage.getByRole('textbox', { name: 'New password' }).fill('a long new password');
	await getButton(linkPage, 'Save password').click();
	await expect(getButton(linkPage, 'Change password')).toBeVisible();

	await getButton(linkPage, 'Sign out').click();
	await getButton(linkPage, 'Sign out and erase').click();
	await expect(linkPage).toHaveURL('/sign-in');
	await expect(linkPage.getByText('Before any account')).toHaveCount(0);
	await submitCredentials(linkPage, { email, password: 'a long new password' });
	await getButton(linkPage, 'Not now').click();
	await expect(getEntryRows(linkPage)).toHaveText([/Before any account/]);
});

test('a revoked device keeps its entries and gives them to no other account', async ({
	page,
	server,
}) => {
	const [account, otherAccount] = await Promise.all([
		server.createAccount(),
		server.createAccount(),
	]);
	const countRecords = async ({ user }) =>
		(await server.pool.query('SELECT FROM records WHERE user_id = $1', [user.id])).rowCount;
	await signIn(page, account);
	await page.route('**/sync*', (route) =>
		route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
	);
	await writeEntry(page, 'Behind a portal');
	await getButton(page, 'Couldn’t sync').click();
	await expect(page.getByTestId('sync-status')).toContainText('1 entry waiting');
	await getButton(page, 'Remove Test device').click();
	await getButton(page, 'Remove').click();
	await expect(page.getByTestId('device-row')).toHaveText([/This device/]);

	await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [account.user.id]);
	await page.unrouteAll();
	await page.evaluate(() => window.dispatchEvent(new Event('online')));
	await expect(page).toHaveURL('/sign-in');
	await submitCredentials(page, otherAccount);
	await expect(page.getByRole('alert')).toContainText(account.email);
	await getButton(page, 'Erase this journal').click();
	await expect(page.getByRole('dialog')).toContainText('1 entry');
	await expect(getButton(page, 'Erase the journal')).toBeDisabled();
	await getButton(page, 'Cancel').click();
	await expect(page.getByRole('dialog')).toHaveCount(0);

	await submitCredentials(page, account);
	await waitUntilSynced(page);
	expect([await countRecords(account), await countRecords(otherAccount)]).toEqual([1, 0]);
});

test('nothing is sent with sync off, and deleting the account keeps the journal', async ({
	page,
	server,
}) => {
	const account = await server.createAccount();
	await signIn(page, account);
	await getButton(page, 'Settings').click();
	await page.getByRole('switch', { name: 'Cloud sync' }).click();
	await expect(page.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
	const syncUrls: string[] = [];
	page.on(
		'request',
		(request) => new URL(request.url()).pathname === '/sync' && syncUrls.push(request.url()),
	);
	await openApp(page);
	await writeEntry(page, 'Kept at home');

	await openAccountPage(page);
	await getButton(page, 'Delete account').click();
	await page.getByRole('textbox', { name: 'Type delete to confirm' }).fill('Delete');
	await getButton(page, 'Delete my account').click();
	await expect(page.getByText('Your journal is only on this device.')).toBeVisible();
	expect(
		(await server.pool.query('SELECT FROM users WHERE id = $1', [account.user.id])).rowCount,
	).toBe(0);
	expect(syncUrls).toEqual([]);
	await page.goto('/');
	await expect(getEntryRows(page)).toHaveText([/Kept at home/]);
});
