import { expect, getButton, getEditorField, getEntryRows, test } from '../support/browser';
import { createLandscapeImage } from '../support/landscape-image';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import { LISBON_EXIF } from '../support/photos';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sign-in';

const SIZE = { width: 1600, height: 1200 };
const FAILED_UPLOAD = { expectedError: /status of 500/ };

test('photos', async ({ page, server }) => {
	await signIn(page, await server.createAccount());
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill(
		'We climbed above the town and stayed until the light had gone.',
	);
	await choosePhotos(page, 'Add photo', {
		'1.jpg': await createLandscapeImage(215, SIZE, LISBON_EXIF),
		'2.jpg': await createLandscapeImage(340, SIZE),
		'3.jpg': await createLandscapeImage(160, SIZE),
	});
	await expect(getEditorPhotos(page)).toHaveCount(3);
	await captureScreen(page, 'photos-editor');
	await getButton(page, 'Use them').click();
	await getEditorPhotos(page).first().click();
	await captureScreen(page, 'photos-menu');
	await getButton(page, 'View').click();
	await captureScreen(page, 'photos-viewer');
	await getButton(page, 'Close photo').click();
	await getButton(page, 'Close editor').click();
	await getEntryRows(page).click();
	await captureScreen(page, 'photos-entry');
	await getButton(page, 'Back').click();

	await page.context().route(/\/photos\?/, (route) => route.fulfill({ status: 500 }));
	await choosePhotos(page, 'Quick photo', { '4.jpg': await createLandscapeImage(265, SIZE) });
	await getButton(page, 'Retry').waitFor();
	await captureScreen(page, 'photos-upload-failed', FAILED_UPLOAD);
	await getButton(page, 'Close editor').click();
	await captureScreen(page, 'photos-timeline', FAILED_UPLOAD);
	await page.goto('/settings/photos');
	await page.getByText('4 photos').waitFor();
	await captureScreen(page, 'photos-settings', FAILED_UPLOAD);
});
