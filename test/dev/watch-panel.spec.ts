import path from 'node:path';

import { expect, getButton, getEntryRows, openApp, test } from '../support/browser';
import { setPasscode } from '../support/browser-lock';
import { DESKTOP_VIEWPORT } from '../support/chromium';

test.use({
	viewport: DESKTOP_VIEWPORT,
	serverVariables: { WEB_DIRECTORY: path.join(__dirname, '../../dev/dist') },
});

async function openPanel(page) {
	await getButton(page, 'Watch panel').click();
	const panel = page.getByTestId('watch-panel');
	const pressButtons = async (...names) => {
		for (const name of names) await getButton(panel, name).click();
	};
	return {
		panel,
		pressButtons,
		toggleSwitch: (name) => panel.getByRole('switch', { name }).click(),
		async dictateText(text) {
			await pressButtons('Dictate');
			await panel.getByRole('textbox').fill(text);
			await pressButtons('Done');
		},
	};
}

test('the five features work from the panel, and bad input saves nothing', async ({ page }) => {
	await openApp(page);
	const { panel, pressButtons, toggleSwitch, dictateText } = await openPanel(page);
	const rows = getEntryRows(page);
	await pressButtons('Check in');
	await expect(rows).toHaveText([/Checked in.*Tenby/]);
	await dictateText('Seals in the harbour this morning.');
	await pressButtons('Quick entry', 'Out for a walk', 'Last photo');
	for (const hasText of [/Seals/, /Went for a walk.*#walk/, /A photo/])
		await expect(rows.filter({ hasText })).toContainText('Tenby');
	await expect(rows.locator('img').first()).toBeVisible();

	await dictateText('  ');
	await expect(panel.getByRole('status')).toHaveText('Nothing to save.');
	await toggleSwitch('No photos');
	await pressButtons('Last photo');
	await expect(panel.getByRole('status')).toContainText('no photo');
	await toggleSwitch('Photo access refused');
	await pressButtons('Last photo');
	await expect(panel.getByRole('status')).toContainText('Allow photo access');

	await pressButtons('Recent');
	await expect(panel.getByTestId('watch-card')).toHaveText([
		/A photo/,
		/walk/,
		/Seals/,
		/Checked in/,
	]);
	await expect(rows).toHaveCount(4);
	await page.screenshot({ path: 'output/screenshots/watch-panel-recent.png' });
});

test('three actions made while the phone is unreachable arrive once each', async ({ page }) => {
	await openApp(page);
	const { panel, pressButtons, toggleSwitch, dictateText } = await openPanel(page);
	await toggleSwitch('Phone unreachable');
	await pressButtons('Check in', 'Quick entry', 'A good moment');
	await dictateText('Left the phone at home.');
	await page.reload();
	await expect(getButton(panel, '3 waiting')).toBeVisible();
	await expect(getEntryRows(page)).toHaveCount(0);
	await page.screenshot({ path: 'output/screenshots/watch-panel-waiting.png' });

	await toggleSwitch('Phone unreachable');
	await expect(getButton(panel, /waiting/)).toBeHidden();
	await page.reload();
	await expect(getEntryRows(page)).toHaveText([/Left the phone/, /A moment/, /Checked in/]);
});

test('the settings decide the templates and the text that the watch shows', async ({ page }) => {
	await setPasscode(page);
	await page.goBack();
	await getButton(page, 'Watch').click();
	await getButton(page, 'Add quick entry').click();
	await getButton(page, 'Save').click();
	await expect(page.getByText('Give it a title.')).toBeVisible();
	await page.getByRole('textbox', { name: 'Title' }).fill('Sea swim');
	await page.keyboard.press('Escape');
	await getButton(page, 'Reopen').click();
	await getButton(page, 'Save').click();
	await getButton(page, 'Move Sea swim up').click();
	await getButton(page, 'Edit Out for a walk').click();
	await getButton(page, 'Delete quick entry').click();

	const { panel, pressButtons } = await openPanel(page);
	await pressButtons('Quick entry');
	await expect(panel.getByRole('button')).toHaveText([
		'',
		'A good moment',
		'Sea swim',
		'Write later',
	]);
	await pressButtons('Sea swim', 'Recent');
	await expect(panel).toContainText('Your passcode hides the text.');
	await expect(panel.getByTestId('watch-card')).not.toContainText('Sea swim');
	await page.getByRole('switch', { name: 'Show entry text on watch' }).click();
	await expect(panel.getByTestId('watch-card')).toContainText('Sea swim');
});

test('Recent shows ten entries of the demo journal', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'Developer menu').click();
	await getButton(page, 'Load the demo journal').click();
	const { panel, pressButtons } = await openPanel(page);
	await pressButtons('Recent');
	await expect(panel.getByTestId('watch-card')).toHaveCount(10);
});
