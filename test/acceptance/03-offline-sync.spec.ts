import { expect, getEntryRows, test, writeEntry } from '../support/browser';
import { signIn } from '../support/sign-in';

test('check 3: entries written offline sync on reconnecting', async ({
	page,
	server,
	openDevice,
}) => {
	const account = await server.createAccount();
	const secondPage = await openDevice();
	await Promise.all([signIn(page, account), signIn(secondPage, account)]);
	const pendingGlyphs = getEntryRows(page).getByLabel('Saved on this device');

	await page.context().setOffline(true);
	await writeEntry(page, 'On the ferry');
	await writeEntry(page, 'Still no signal');
	await expect(pendingGlyphs).toHaveCount(2);
	await expect(getEntryRows(secondPage)).toHaveCount(0);

	await page.context().setOffline(false);
	await expect(pendingGlyphs).toHaveCount(0, { timeout: 30_000 });
	await expect(getEntryRows(secondPage)).toHaveText([/Still no signal/, /On the ferry/]);
});
