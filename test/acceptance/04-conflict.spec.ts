import { expect, getButton, test } from '../support/browser';
import { createConflict } from '../support/conflict';
import { signIn } from '../support/sign-in';

test('check 4: edits on two offline devices are both kept, with a banner', async ({
	page,
	server,
	openDevice,
}) => {
	const account = await server.createAccount();
	const secondPage = await openDevice();
	await Promise.all([signIn(page, account), signIn(secondPage, account)]);
	await createConflict([
		[page, 'We walked to the harbour'],
		[secondPage, 'We walked to the lighthouse'],
	]);
	await expect(page.getByTestId('conflict-banner')).toBeVisible();
	await expect(secondPage.getByTestId('conflict-banner')).toBeVisible();

	await getButton(page, 'Compare versions').click();
	await expect(page.getByTestId('conflict-version')).toHaveCount(2);
	expect((await page.getByTestId('conflict-difference').allInnerTexts()).sort()).toEqual([
		'harbour',
		'lighthouse',
	]);
	await getButton(page, 'Keep both').click();
	for (const device of [page, secondPage]) {
		await expect(device.getByTestId('conflict-banner')).toHaveCount(0);
		await expect(device.getByTestId('entry-body')).toContainText('harbour');
		await expect(device.getByTestId('entry-body')).toContainText('lighthouse');
	}
});
