import { expect, getEntryRows, test, writeEntry } from '../support/browser';
import { signIn, waitUntilSynced } from '../support/sign-in';

test('check 1: a first entry, signed in, is listed with its tag and reaches the server', async ({
	page,
	server,
}) => {
	const account = await server.createAccount();
	await signIn(page, account);
	await writeEntry(page, 'Hello #first');
	await expect(getEntryRows(page)).toHaveText([/Hello #first/]);

	await waitUntilSynced(page);
	const { rowCount } = await server.pool.query('SELECT FROM records WHERE user_id = $1', [
		account.user.id,
	]);
	expect(rowCount).toBe(1);
	await getEntryRows(page).click();
	await expect(page.getByTestId('entry-tag')).toHaveText([/^#?first$/]);
});
