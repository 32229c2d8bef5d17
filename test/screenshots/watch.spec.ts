import { getButton, openApp, test } from '../support/browser';
import { captureScreen } from '../support/screenshots';

test('watch settings', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'Settings').click();
	await getButton(page, 'Watch').click();
	await getButton(page, 'Edit Out for a walk').waitFor();
	await captureScreen(page, 'watch-settings');
	await getButton(page, 'Edit Out for a walk').click();
	await captureScreen(page, 'watch-template');
});
