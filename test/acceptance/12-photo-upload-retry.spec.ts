import { expect, getButton, getEditorField, getEntryRows, test } from '../support/browser';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import { findDrawnRedCorner } from '../support/photo-pixels';
import { createTestImage } from '../support/photos';
import { signIn } from '../support/sign-in';

test('check 12: a failed upload keeps the text, and a retry brings the photo upright to a second device', async ({
	page,
	server,
	openDevice,
}) => {
	const account = await server.createAccount();
	let isUploadFailing = true;
	await page
		.context()
		.route(/\/photos\?/, (route) =>
			isUploadFailing ? route.fulfill({ status: 500 }) : route.continue(),
		);
	await signIn(page, account);
	// With the date fixed, no automatic retry becomes due.
	await page.clock.setFixedTime(Date.now());
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('The harbour at dusk');
	await choosePhotos(page, 'Add photo', {
		'harbour.jpg': await createTestImage({ orientation: 6 }),
	});
	await expect(getEditorPhotos(page).getByLabel('Upload failed')).toBeVisible();
	await expect(getButton(page, 'Retry')).toBeVisible();
	await getButton(page, 'Close editor').click();
	await expect(getEntryRows(page)).toContainText('The harbour at dusk');

	await page.reload();
	await expect(getEntryRows(page)).toContainText('The harbour at dusk');
	await expect(page.getByText('1 photo failed to upload')).toBeVisible();
	isUploadFailing = false;
	await getButton(page, 'Retry all').click();
	await expect(page.getByText('1 photo failed to upload')).toBeHidden();

	const secondPage = await openDevice();
	await signIn(secondPage, account);
	await expect(getEntryRows(secondPage).locator('img')).toBeVisible();
	await getEntryRows(secondPage).click();
	const layers = secondPage.getByTestId('entry-gallery').locator('img');
	await expect(layers.nth(1)).toHaveJSProperty('naturalHeight', 120);
	await expect.poll(() => findDrawnRedCorner(layers.nth(1))).toBe('top right');
});
