import { addGeneratedEntries } from '../../dev/generated-journal';
import { getButton, test, writeEntry } from '../support/browser';
import { createConflict } from '../support/conflict';
import { captureScreen } from '../support/screenshots';
import { openAccountPage, signIn, submitCredentials, submitRecoveryCode } from '../support/sign-in';

const FAILED_SYNC = { expectedError: /ERR_FAILED|ERR_INTERNET_DISCONNECTED/ };

test('sign-in, encryption, account and conflict', async ({ page, server, openDevice }) => {
	const account = await server.createAccount('writer@example.com');
	await page.goto('/');
	await getButton(page, 'Sign in').waitFor();
	await captureScreen(page, 'sign-in');
	await page.getByLabel('Email', { exact: true }).fill(account.email);
	await getButton(page, 'Email me a link').click();
	await captureScreen(page, 'sign-in-code');
	const { verificationCode } = await server.mailbox.waitForMail(account.email);
	await page.getByLabel('Code', { exact: true }).fill(verificationCode);
	await getButton(page, 'Sign in').click();
	await captureScreen(page, 'encryption-offer');
	await getButton(page, 'Turn on encryption').click();
	await captureScreen(page, 'encryption-code');
	const recoveryCode = await page.getByTestId('recovery-code').innerText();
	await getButton(page, 'Continue').click();
	await submitRecoveryCode(page, recoveryCode);
	await getButton(page, 'New entry').waitFor();

	const secondPage = await openDevice();
	await secondPage.goto('/');
	await submitCredentials(secondPage, account);
	await submitRecoveryCode(secondPage, 'ABCD');
	await captureScreen(secondPage, 'encryption-unlock');
	await submitRecoveryCode(secondPage, recoveryCode);

	await createConflict([
		[page, 'We walked to the harbour before breakfast, and the boats were already out.'],
		[
			secondPage,
			'We walked to the lighthouse before breakfast, and the boats were already out. Coffee on the wall.',
		],
	]);
	await page.getByTestId('conflict-banner').waitFor();
	await captureScreen(page, 'conflict-banner', FAILED_SYNC);
	await getButton(page, 'Compare versions').click();
	await captureScreen(page, 'conflict-versions');

	await page.goto('/settings/encryption');
	await page.getByText('Encryption is on').waitFor();
	await captureScreen(page, 'encryption-on');
	await page.goto('/');
	await page.route('**/sync*', (route) => route.abort());
	await writeEntry(page, 'Written on the ferry, with no signal.');
	await captureScreen(page, 'timeline-sync-glyphs', FAILED_SYNC);
	await getButton(page, 'Changed on two devices').click();
	await captureScreen(page, 'account', FAILED_SYNC);
	await getButton(page, 'Sign out').click();
	await captureScreen(page, 'sign-out', FAILED_SYNC);
	await page.keyboard.press('Escape');
	await getButton(page, 'Delete account').click();
	await captureScreen(page, 'delete-account', FAILED_SYNC);
});

test('first sync, a damaged row and a forgotten password', async ({
	page,
	server,
	seedJournal,
	openDevice,
}) => {
	const account = await server.createAccount();
	await seedJournal((journal) => addGeneratedEntries(journal, 900, { seed: 1 }));
	let pushCount = 0;
	await page.route('**/sync', (route) => (pushCount++ === 0 ? route.continue() : undefined));
	await signIn(page, account);
	await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
	await captureScreen(page, 'sync-progress');

	const userIds = [account.user.id];
	await server.pool.query(
		`UPDATE records SET payload = 'x' WHERE user_id = $1 AND id::text < '02'`,
		userIds,
	);
	const secondPage = await openDevice();
	await signIn(secondPage, account);
	await server.pool.query('UPDATE sessions SET created_at = 0 WHERE user_id = $1', userIds);
	await openAccountPage(secondPage);
	await getButton(secondPage, 'Repair from this device').waitFor();
	await captureScreen(secondPage, 'account-damaged');
	await getButton(secondPage, 'Change password').click();
	await captureScreen(secondPage, 'account-password');
	await getButton(secondPage, 'Email me a link').click();
	await secondPage.getByRole('heading', { name: 'Check your email' }).waitFor();
	await secondPage.goto((await server.mailbox.waitForMail(account.email)).link);
	await getButton(secondPage, 'New entry').waitFor();
});
