import { expect, getButton, getEditorField, openApp, test } from '../support/browser';

declare const shownNotifications: Notification[];

test.use({ timezoneId: 'Europe/Berlin', permissions: ['notifications'] });

test('check 11: a reminder arrives, and a tap opens the editor with its prompt', async ({
	page,
}) => {
	await page.addInitScript(`
		window.shownNotifications = [];
		window.Notification = class extends Notification {
			constructor(...args) { super(...args); shownNotifications.push(this); }
		};`);
	const listBodies = () => page.evaluate(() => shownNotifications.map(({ body }) => body));
	await page.clock.setFixedTime('2026-03-28T20:14+01:00');
	await openApp(page);
	await getButton(page, 'Settings').click();
	await getButton(page, 'Reminders').click();
	await getButton(page, 'Add reminder').click();
	await page.getByLabel('Time', { exact: true }).fill('20:15');
	await page.getByRole('textbox', { name: 'Prompt' }).fill('What surprised you?');
	for (const day of await page.getByRole('checkbox').all()) await day.click();
	await getButton(page, 'Save').click();
	await expect(page.getByText('Choose at least one day.')).toBeVisible();
	await page.getByRole('checkbox', { name: 'Saturday' }).click();
	await getButton(page, 'Save').click();
	await expect(page.getByTestId('reminder-row')).toHaveText(/15.*Saturday.*What surprised you/);
	await getButton(page, 'Back').click();
	await getButton(page, 'Back').click();
	expect(await listBodies()).toEqual([]);

	await page.clock.setFixedTime('2026-03-28T20:15+01:00');
	await page.clock.fastForward(60_000);
	await expect.poll(listBodies).toEqual(['What surprised you?']);
	await page.evaluate(() => shownNotifications[0]?.dispatchEvent(new Event('click')));
	await expect(getEditorField(page)).toHaveValue('What surprised you?\n\n');

	await getButton(page, 'Close editor').click();
	await expect(page.getByText('No entries yet')).toBeVisible();
});
