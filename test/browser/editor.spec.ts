import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	openTab,
	test,
} from '../support/browser';
import { addTestEntry } from '../support/journal';
import { MARKDOWN_SAMPLE } from '../support/markdown-sample';

test('the format bar, shortcuts and lists keep the caret and undo', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'New entry').click();
	const field = getEditorField(page);
	await expect(field).toBeFocused();
	await page.keyboard.type('a good');
	await page.keyboard.press('Control+Shift+ArrowLeft');
	await getButton(page, 'Bold').click();
	await expect(field).toHaveValue('a **good**');
	await page.keyboard.press('Control+i');
	await page.keyboard.press('Control+b');
	await expect(field).toHaveValue('a *good*');

	await getButton(page, 'Preview').click();
	await expect(page.getByTestId('editor-preview')).toHaveText('a good');
	await page.keyboard.press('Escape');
	await expect(field).toBeFocused();
	await page.keyboard.press('Control+z');
	await expect(field).toHaveValue('a ***good***');
	await getButton(page, 'Undo typing').click();
	await expect(field).toHaveValue('a **good**');

	await page.keyboard.press('End');
	await getButton(page, 'List').click();
	await getButton(page, 'Full screen').click();
	await expect(page.getByRole('button')).toHaveCount(1);
	await page.keyboard.type('\nmilk\n\ndone');
	await expect(field).toHaveValue('- a **good**\n- milk\n\ndone');
	await getButton(page, 'Exit full screen').click();
	await expect(page.getByText('4 words')).toBeVisible();

	const lines = '<b>a</b>  &amp;\n'.repeat(50);
	await field.fill(lines);
	await page.keyboard.press('Control+a');
	await getButton(page, 'List').click();
	await expect(field).toHaveValue(lines.replaceAll('<b>', '- <b>'));
	await page.keyboard.press('Control+z');
	await expect(field).toHaveValue(lines);
});

test('a paste past the limit is refused whole', async ({ page, context }) => {
	await context.grantPermissions(['clipboard-read', 'clipboard-write']);
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('kept');
	await page.evaluate(() => navigator.clipboard.writeText('word '.repeat(20_000)));
	await page.keyboard.press('Control+v');
	await expect(page.getByText('An entry holds up to 100,000 characters.')).toBeVisible();
	await expect(getEditorField(page)).toHaveValue('kept');

	await page.keyboard.press('Control+a');
	await page.keyboard.press('Control+v');
	await expect(page.getByText('20,000 words')).toBeVisible();
});

test('the date and tags are set in the editor', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addTestEntry(journal, 'Earlier #harbour'));
	await page.clock.setSystemTime('2026-02-26T12:00:00Z');
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('Backdated #Café');
	await getButton(page, 'Tags: café').click();
	await page.getByLabel('Add a tag').fill('Road Trip, har');
	await getButton(page, 'Add tag harbour').click();
	await page.getByLabel('Add a tag').fill('unsubmitted');
	await page.keyboard.press('Escape');
	await getButton(page, /^Date and time/).click();
	await getButton(page, 'Previous month').click();
	await page.getByTestId('day-2026-01-22').click();
	await page.getByLabel('Time', { exact: true }).fill('07:45');
	await getButton(page, 'Set date').click();
	await getButton(page, 'Close editor').click();

	await getEntryRows(page).filter({ hasText: 'Backdated' }).click();
	await expect(page.getByText(/Thursday.*22.*2026 · 0?7:45/)).toBeVisible();
	await expect(page.getByTestId('entry-tag')).toHaveText([
		'café',
		'harbour',
		'road trip',
		'unsubmitted',
	]);
});

test('the entry page renders Markdown, and stars, copies and deletes', async ({
	page,
	context,
	seedJournal,
}) => {
	const unsafeText = '<script>x</script> [a](javascript:x) ![](/tracker.png)';
	const text = `${unsafeText}\n\n${MARKDOWN_SAMPLE}\n\n${'Filler.\n\n'.repeat(200)}The end.`;
	await seedJournal((journal) => addTestEntry(journal, text));
	await context.grantPermissions(['clipboard-read', 'clipboard-write']);
	await openApp(page);
	await getEntryRows(page).click();

	const body = page.getByTestId('entry-body');
	await expect(body.getByRole('heading')).toHaveText('The long way round');
	await expect(body.getByRole('row')).toHaveCount(3);
	await expect(body.locator('sub')).toHaveText('2');
	await expect(body.locator('a')).toHaveAttribute('href', 'https://example.org/tides');
	await expect(body.getByText('يوم جميل')).toHaveCSS('direction', 'rtl');
	await expect(body.getByText('「東京」', { exact: true })).toHaveCSS('font-weight', '700');
	await expect(body.getByText('「東京」', { exact: true })).toHaveCSS(
		'font-synthesis-weight',
		'auto',
	);
	await expect(body).toContainText(unsafeText);
	await expect(body).toContainText('The end.');

	await getButton(page, 'Share').click();
	await getButton(page, 'Copy text').click();
	await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
	await getButton(page, 'Star').click();
	await getButton(page, 'Back').click();
	await openTab(page, 'Starred');
	await getEntryRows(page).click();
	await getButton(page, 'Delete').click();
	await getButton(page.getByRole('dialog'), 'Delete').click();
	await expect(body).toBeHidden();
	await expect(getEntryRows(page)).toHaveCount(0);
});
