import { expect, getButton, getEditorField, getEntryRows, openApp, test } from '../support/browser';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 51.4545, longitude: -2.5879 } });

test('captured context can be edited, removed and added by hand', async ({ page }) => {
	const getField = (name) => page.getByRole('textbox', { name });
	await openApp(page);
	const weatherRequest = page.waitForRequest('**/weather?*');
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('By the harbour');
	expect((await weatherRequest).url()).toContain('lat=51.5&lng=-2.5&');

	await getButton(page, /^Weather: .*°C.*\(typical\)$/).click();
	await getField('Temperature in °C').fill('900');
	await getButton(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText('Enter a number from -90°C to 60°C.');
	await getField('Temperature in °C').fill('-2,4');
	await page.getByRole('radio', { name: 'Snow' }).click();
	await getButton(page, 'Save').click();

	await getButton(page, 'Place: Bristol').click();
	await getButton(page, 'Remove place').click();
	await getButton(page, 'Add context').click();
	await getButton(page, 'Place').click();
	await getField('Place name').fill('montre');
	await getButton(page, 'Montréal, Canada').click();

	await getButton(page, 'Add context').click();
	await getButton(page, 'Music').click();
	await getField('Title').fill('<b>Blue</b>');
	await getButton(page, 'Save').click();
	await getButton(page, 'Close editor').click();

	await expect(getEntryRows(page)).toContainText('Montréal · -2°C Snow');
	await getEntryRows(page).click();
	await expect(page.getByTestId('entry-context')).toHaveText('Montréal-2°C Snow<b>Blue</b>');
});
