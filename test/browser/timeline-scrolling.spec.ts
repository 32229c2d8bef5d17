import { range } from 'es-toolkit/math';

import { addEntries } from '@/services/entry/entry-store';
import { addLocalDays } from '@common/time-zone';

import {
	expect,
	getButton,
	getEntryRows,
	openApp,
	openTab,
	test,
	writeEntry,
} from '../support/browser';
import { getVisibleList } from '../support/browser-lists';
import { toEntryDate } from '../support/journal';

const getRow = (page, index) => getEntryRows(page).filter({ hasText: `Note ${index}.` });
const getOffset = (page) => getVisibleList(page).evaluate((list) => list.scrollTop);

async function scrollToRow(page, index, stepPixels) {
	await expect(async () => {
		await getVisibleList(page).evaluate((list, step) => (list.scrollTop += step), stepPixels);
		await page.evaluate(() => new Promise(requestAnimationFrame));
		expect(await getRow(page, index).count()).toBe(1);
	}).toPass({ intervals: [0] });
	await getRow(page, index).scrollIntoViewIfNeeded();
}

test.beforeEach(async ({ page, seedJournal }) => {
	// Ten entries a day, numbered from the newest.
	await seedJournal((journal) =>
		addEntries(
			journal,
			range(300).map((index) => ({
				id: journal.generateId(),
				text: `Note ${index}. ${'word '.repeat(index % 20)}`,
				date: toEntryDate(
					`${addLocalDays('2026-12-30', -Math.floor(index / 10))}T${20 - (index % 10)}:00Z`,
				),
			})),
		),
	);
	await page.clock.setSystemTime('2026-12-31T12:00Z');
	await openApp(page);
});

test('the Timeline jumps to a date, scrolls both ways and keeps its position', async ({ page }) => {
	await writeEntry(page, 'Morning');
	await expect(getEntryRows(page).filter({ hasText: 'Morning' })).toBeInViewport({ ratio: 1 });

	await expect(getEntryRows(page).first()).toContainText('Morning');

	await getButton(page, 'Go to a date').click();
	await page.getByTestId('day-2026-12-15').click();
	await expect(getRow(page, 150)).toBeInViewport({ ratio: 1 });
	await expect(getRow(page, 148)).not.toBeInViewport();
	await scrollToRow(page, 95, -600);
	await scrollToRow(page, 220, 600);

	await expect(async () => {
		const indexes = (await getEntryRows(page).allTextContents()).map((text) =>
			parseInt(text.slice(5)),
		);
		expect(indexes).toEqual(indexes.toSorted((left, right) => left - right));
	}).toPass();
	const box = await getRow(page, 220).boundingBox();
	await getRow(page, 220).dispatchEvent('click');
	await getButton(page, 'Next entry').click();
	await expect(page.getByTestId('entry-body')).toContainText('Note 219.');
	await expect(getButton(page, 'Next entry')).toBeFocused();
	await getButton(page, 'Star').click();
	await getButton(page, 'Back').click();
	await expect(getRow(page, 219).getByLabel('Starred')).toBeVisible();
	expect(await getRow(page, 220).boundingBox()).toEqual(box);

	await writeEntry(page, 'Evening');
	await expect(getEntryRows(page).filter({ hasText: 'Evening' })).toBeInViewport({ ratio: 1 });
});

test('a changed search starts at the top', async ({ page }) => {
	await openTab(page, 'Search');
	await page.getByLabel('Search entries').fill('note');
	await scrollToRow(page, 40, 600);
	await page.getByLabel('Search entries').fill('word');
	await expect(getRow(page, 1)).toBeInViewport();
	expect(await getOffset(page)).toBe(0);
});
