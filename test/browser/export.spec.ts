import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { simpleParser } from 'mailparser';
import sharp from 'sharp';

import { setDeviceValue } from '@/services/device-values';
import { addEntries } from '@/services/entry/entry-store';
import { BACKUP_PROMPT_TIME } from '@/services/export/backup-status';
import { DAY_MS } from '@common/time-zone';

import { expect, getButton, getEntryRows, openApp, test } from '../support/browser';
import { leaveAndReturn, setPasscode } from '../support/browser-lock';
import { installPhotoFiles } from '../support/browser-photo-files';
import { addTestEntry, toEntryDate } from '../support/journal';
import { interceptPrintDialog, readPdfPages, saveAsPdf, waitForPrintDialog } from '../support/pdf';
import { createTestImage, LISBON_EXIF } from '../support/photos';

const photo = { id: randomUUID(), width: 80, height: 120, exif: {} };

async function pressButtons(page: Page, ...names: string[]) {
	for (const name of names) await getButton(page, name).click();
}

async function downloadFile(page: Page, buttonName: string) {
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		pressButtons(page, buttonName),
	]);
	return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test.beforeEach(({ page }) => interceptPrintDialog(page));

test('a PDF has the chosen font, readable glyphs and markup as text', async ({
	page,
	seedJournal,
}) => {
	await seedJournal((journal) =>
		addTestEntry(
			journal,
			'今日は晴れ 한국어 مرحبا 👨‍👩‍👧\n\n<script>x</script> [a](javascript:x) ![](https://example.org/a.png)',
		),
	);
	const requestedHosts = new Set<string>();
	page.context().on('request', (request) => requestedHosts.add(new URL(request.url()).hostname));
	await openApp(page);
	await pressButtons(page, 'Settings');
	for (const [label, fontName] of Object.entries({
		Serif: 'LibreBaskerville',
		'Open Sans': 'OpenSans',
		Roboto: 'Roboto',
		System: 'DMSerifDisplay',
	})) {
		await pressButtons(page, 'Appearance');
		const fontChoice = page.getByRole('radio', { name: label, exact: true }).first();
		await fontChoice.click();
		await expect(fontChoice).toBeChecked();
		await pressButtons(page, 'Back', 'Export and backup', 'Export');
		const pdf = await saveAsPdf(page);
		const text = (await readPdfPages(pdf)).join().replaceAll(' ', '');
		for (const expected of [
			'今日は晴れ',
			'한국어',
			...'مرحبا',
			'<script>x</script>[a](javascript:x)',
		]) {
			expect(text, label).toContain(expected);
		}
		expect(pdf.includes(fontName), label).toBe(true);
		// The entry has no photo, so the only bitmap is the colour emoji.
		expect(pdf.includes('/Subtype /Image'), label).toBe(true);
		await pressButtons(page, 'Done', 'Back');
	}
	expect(requestedHosts).not.toContain('example.org');
});

test('hand-picked entries are printed and emailed, with an upright photo that has no metadata', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		await addTestEntry(journal, 'Picked **first**', {
			date: toEntryDate('2025-11-03T09:00Z'),
			photos: [photo],
		});
		await addTestEntry(journal, 'Skipped entry', { date: toEntryDate('2025-11-04T09:00Z') });
		await addTestEntry(journal, 'Picked second', { date: toEntryDate('2025-11-05T09:00Z') });
	});
	await openApp(page);
	await installPhotoFiles(
		page,
		[photo.id],
		await createTestImage({ orientation: 6, exif: LISBON_EXIF }),
	);
	await getEntryRows(page).first().click({ button: 'right' });
	await pressButtons(page, 'Select');
	await page.getByRole('checkbox', { name: /Picked first/ }).check();
	await expect(page.getByText('2 selected')).toBeVisible();

	await pressButtons(page, 'Actions', 'Print');
	const pdf = await saveAsPdf(page);
	expect((await readPdfPages(pdf)).join().match(/(Picked|Skipped) \w+/g)).toEqual([
		'Picked first',
		'Picked second',
	]);

	await pressButtons(page, 'Actions', 'Email');
	const { fileName, bytes } = await downloadFile(page, 'HTML');
	const mail = await simpleParser(bytes);
	expect(fileName).toBe('yestern-2025-11-03-to-2025-11-05.eml');
	expect(mail.html).toMatch(
		/<strong>first<\/strong>[^]*<img src="data:image\/jpeg[^]*Picked second/,
	);
	const printedJpeg = pdf.subarray(
		pdf.indexOf('stream\n\xff\xd8', 0, 'latin1') + 'stream\n'.length,
	);
	for (const jpeg of [printedJpeg, mail.attachments[0]?.content]) {
		const { width, height, exif, orientation } = await sharp(jpeg).metadata();
		expect({ width, height, exif, orientation }).toEqual({ width: 80, height: 120 });
	}

	await page.keyboard.press('Escape');
	await expect(page.getByText('2 selected')).toBeHidden();
});

test('locking removes a printed entry from the page', async ({ page, seedJournal }) => {
	await seedJournal((journal) => addTestEntry(journal, 'Private words'));
	await setPasscode(page);
	await page.getByRole('radio', { name: 'Immediately' }).click();
	await expect(page.getByRole('radio', { name: 'Immediately' })).toBeChecked();
	await pressButtons(page, 'Back', 'Back');
	await getEntryRows(page).click();
	await pressButtons(page, 'Share', 'Print');
	await waitForPrintDialog(page);
	// Time away behind a dialog has a grace period, so the clock moves on while the page is hidden.
	await page.evaluate(() => {
		const returnTime = Date.now() + 3_600_000;
		window.addEventListener(
			'visibilitychange',
			() => {
				if (document.visibilityState === 'visible') Date.now = () => returnTime;
			},
			{ capture: true },
		);
	});
	await leaveAndReturn(page);
	await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
	await expect(page.locator('iframe')).toHaveCount(0);
});

test('501 entries make two numbered parts', async ({ page, seedJournal }) => {
	await seedJournal((journal) =>
		addEntries(
			journal,
			Array.from({ length: 501 }, (_, index) => ({
				id: randomUUID(),
				text: `Entry ${index + 1}.`,
				date: { createdAt: Date.UTC(2020, 0, 1) + index * DAY_MS, timeZone: 'UTC' },
			})),
		),
	);
	await openApp(page);
	await pressButtons(page, 'Settings', 'Export and backup', 'Export', 'Part 2');
	expect((await readPdfPages(await saveAsPdf(page))).join().match(/Entry \d+/g)).toEqual([
		'Entry 501',
	]);
	await expect(getButton(page, /^Part \d/)).toHaveCount(2);
});

test('the monthly prompt leads to a backup, which names a missing photo and is dated in Settings', async ({
	page,
	seedJournal,
}) => {
	await seedJournal(async (journal) => {
		await addTestEntry(journal, 'Only here', {
			date: toEntryDate('2025-11-03T09:00Z'),
			photos: [photo],
		});
		await setDeviceValue(journal, BACKUP_PROMPT_TIME, Date.parse('2025-11-03T09:00Z'));
	});
	await page.clock.setSystemTime('2025-12-04T09:00Z');
	await openApp(page);
	await pressButtons(page, 'Next month');
	await expect(page.getByTestId('backup-prompt')).toHaveCount(0);

	await page.clock.setSystemTime('2026-01-04T09:00Z');
	await openApp(page);
	await pressButtons(page, 'Back up', 'Export');
	await expect(page.getByTestId('export-result')).toContainText(/1 photo left out.*3 Nov 2025/);
	const { fileName, bytes } = await downloadFile(page, '1 entry');
	expect(fileName).toBe('yestern-backup-2026-01-04.zip');
	expect(bytes.toString('latin1')).toMatch(/^PK[^]*\.json/);

	await pressButtons(page, 'Done', 'Back', 'Settings');
	await expect(getButton(page, 'Export and backup')).toContainText('Last backup 4 Jan 2026');
	await expect(page.getByTestId('backup-prompt')).toHaveCount(0);
});
