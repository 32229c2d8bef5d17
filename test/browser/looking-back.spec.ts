import { randomUUID } from 'node:crypto';

import { updateEntries } from '@/services/entry/entry-store';
import { moveToTrash } from '@/services/entry/entry-updates';

import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	openTab,
	test,
} from '../support/browser';
import { addTestEntry, toEntryDate } from '../support/journal';

const addEntryOn = (journal, localDay, text, values?) =>
	addTestEntry(journal, text, { date: toEntryDate(`${localDay}T12:00Z`), ...values });

test('On This Day, the year and Photos lead to entries', async ({ page, seedJournal }) => {
	await seedJournal(async (journal) => {
		await addEntryOn(journal, '2024-02-29', 'A leap day');
		const photos = [{ id: randomUUID(), width: 4, height: 3, exif: {} }];
		await addEntryOn(journal, '2026-03-01', 'First daffodils', { photos });
	});
	await page.clock.setSystemTime('2027-02-28T12:00Z');
	await openApp(page);
	await page.getByTestId('on-this-day-card').filter({ hasText: '3 years ago' }).click();
	await expect(getEntryRows(page)).toHaveText([/A leap day/]);
	await getButton(page, 'Next day').click();
	await expect(getEntryRows(page)).toHaveText([/First daffodils/]);
	await page.goBack();

	await openTab(page, 'Calendar');
	await page.getByRole('radio', { name: 'Year' }).click();
	await expect(page.getByText('Nothing written in 2027.')).toBeVisible();
	await getButton(page, 'Previous year').click();
	await expect(page.getByTestId('year-figure')).toContainText(['1Entries', '2Words', '1Photos']);
	await getButton(page, 'March 2026, 1 entry').click();
	await expect(getEntryRows(page)).toHaveText([/First daffodils/]);

	await page.goto('/photos');
	await expect(page.getByText('March 2026', { exact: true })).toBeVisible();
	await page.getByTestId('photo-tile').click();
	await getButton(page, 'Open entry').click();
	await expect(page.getByTestId('entry-body')).toHaveText('First daffodils');
	await getButton(page, 'Previous entry').click();
	await expect(page.getByTestId('entry-body')).toHaveText('A leap day');
	await expect(getButton(page, 'Previous entry')).toBeDisabled();
	await page.goBack();
	await expect(page).toHaveURL('/photos');
});

test('a selection is tagged, and the tag is merged with undo', async ({ page, seedJournal }) => {
	await seedJournal(async (journal) => {
		await addEntryOn(journal, '2026-05-01', 'A #walk and `#walk`');
		await addEntryOn(journal, '2026-05-02', 'Up the hill');
	});
	await openApp(page);
	await getEntryRows(page).filter({ hasText: 'hill' }).click({ button: 'right' });
	for (const name of ['Select', 'Actions', 'Add a tag']) await getButton(page, name).click();
	await page.getByLabel('Tag name').fill('Hike');
	await getButton(page, 'Add tag').click();
	await getEntryRows(page).getByText('#hike').click();
	await expect(getEntryRows(page)).toHaveText([/Up the hill/]);
	await page.goBack();

	await getEntryRows(page).filter({ hasText: 'walk' }).click();
	await page.getByRole('link', { name: '#walk' }).click();
	for (const name of ['Tag actions', 'Rename or merge']) await getButton(page, name).click();
	expect(page.url()).not.toContain('walk');
	await expect(page.getByText('This changes 1 entry')).toBeVisible();
	await page.getByLabel('Tag name').fill(' ');
	await getButton(page, 'Rename').click();
	await expect(page.getByText('Type a name for the tag.')).toBeVisible();
	await page.getByLabel('Tag name').fill('#HIKE');
	for (const name of ['Rename', 'Merge']) await getButton(page, name).click();
	await expect(getEntryRows(page)).toHaveCount(2);
	await expect(getEntryRows(page).filter({ hasText: 'A #hike and #walk' })).toBeVisible();
	await getButton(page, 'Undo').click();
	await expect(getEntryRows(page)).toHaveText([/A #walk and #walk/]);
	await page.reload();
	await expect(page.getByTestId('tag-row')).toHaveText(['hike1', 'walk1']);
});

test('Trash restores, and deletes for good down to the stored bytes', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		await updateEntries(journal, [await addTestEntry(journal, 'Keep me')], moveToTrash);
		await addTestEntry(journal, 'A secret xyzzyplugh');
	});
	const isSecretStored = () =>
		page.evaluate(async () => {
			const handles = [];
			handles.push(await navigator.storage.getDirectory());
			for (const handle of handles) {
				if (handle.kind === 'directory')
					for await (const child of handle.values()) handles.push(child);
				else if ((await (await handle.getFile()).text()).includes('zzyplugh')) return true;
			}
			return false;
		});
	await openApp(page);
	await getEntryRows(page).click({ button: 'right' });
	await getButton(page, 'Delete').click();
	await getButton(page.getByRole('dialog', { name: 'Delete this entry?' }), 'Delete').click();
	await getButton(page, 'Open Trash').click();
	await expect(getEntryRows(page)).toHaveText([/30 days left/, /30 days left/]);
	await getEntryRows(page).filter({ hasText: 'Keep me' }).click({ button: 'right' });
	await getButton(page, 'Restore').click();
	await expect(getEntryRows(page)).toHaveCount(1);
	expect(await isSecretStored()).toBe(true);
	for (const name of ['Empty Trash', 'Delete for good']) await getButton(page, name).click();
	await expect(page.getByText('Trash is empty.')).toBeVisible();
	await expect(async () => expect(await isSecretStored()).toBe(false)).toPass();
	await getButton(page, 'Back').click();
	await expect(getEntryRows(page)).toHaveText([/Keep me/]);
});

test('text replaced by one letter is restored from History', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addTestEntry(journal, 'A whole evening of words'));
	await openApp(page);
	await getEntryRows(page).click();
	await getButton(page, 'Edit').click();
	await getEditorField(page).press('ControlOrMeta+a');
	await getEditorField(page).press('x');
	await getButton(page, 'Close editor').click();
	await getButton(page, 'History').click();
	await expect(page.getByTestId('revision-difference')).toHaveText('A whole evening of words');
	await getButton(page, 'Restore this version').click();
	await expect(page.getByTestId('entry-body')).toHaveText('A whole evening of words');
});
