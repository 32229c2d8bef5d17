import { range } from 'es-toolkit/math';

import { addEntries } from '@/services/entry/entry-store';

import { expect, getEditorField, getEntryRows, openApp, test } from '../support/browser';
import { setTextScale } from '../support/screenshots';

const ENTRY_COUNT = 40;

test('Tab follows the visual order of a list whose cells are recycled', async ({
	page,
	seedJournal,
}) => {
	await seedJournal((journal) =>
		addEntries(
			journal,
			range(ENTRY_COUNT).map((index) => ({
				id: journal.generateId(),
				text: `Entry ${index}.`,
				date: { createdAt: Date.now() - index * 60_000, timeZone: 'Europe/London' },
			})),
		),
	);
	await openApp(page);
	await getEntryRows(page).filter({ hasText: 'Entry 0.' }).focus();
	const moveFocus = async (key: string, index: number) => {
		const row = getEntryRows(page).filter({ hasText: `Entry ${index}.` });
		await row.waitFor();
		await page.keyboard.press(key);
		await expect(row).toBeFocused();
	};
	for (const index of range(1, ENTRY_COUNT)) await moveFocus('Tab', index);
	for (const index of range(ENTRY_COUNT - 1).reverse()) await moveFocus('Shift+Tab', index);
});

test('an entry is written, opened and followed to its tag by keyboard, at 200% text', async ({
	page,
}) => {
	await openApp(page);
	await setTextScale(page, 2);
	await page.keyboard.press('n');
	await expect(getEditorField(page)).toBeFocused();
	await expect(getEditorField(page)).toHaveCSS('font-size', '32px');
	await page.keyboard.type('Along the #coast today');
	await page.keyboard.press('Escape');
	await getEntryRows(page).press('Enter');
	const hashtag = page.getByRole('link', { name: '#coast' });
	await expect(hashtag).toHaveCSS('font-size', '32px');
	await hashtag.press('Enter');
	await expect(page.getByTestId('entry-body')).toBeHidden();
	await expect(getEntryRows(page)).toHaveCount(1);
});
