// Writes the README's pictures; run by `npm run screenshots:readme`.
import { mkdir } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { addEntries } from '@/services/entry/entry-store';

import { createDemoEntries } from '../../dev/demo-journal';
import { getButton, getEntryRows, openApp, openTab, test } from '../support/browser';
import { installPhotoFiles } from '../support/browser-photo-files';
import { DESKTOP_VIEWPORT } from '../support/chromium';
import { createLandscapeImage } from '../support/landscape-image';

const OUTPUT_DIRECTORY = 'docs/images';
const OUTPUT_WIDTH = 2000;
const MARGIN = 56;
const RENDER_DELAY_MS = 1500;
const NOW = Date.parse('2026-10-22T09:30+01:00');
const PHOTO_SIZE = { width: 1200, height: 800 };
/** The hue of the drawn photo, by the index of its demo entry. */
const PHOTO_HUES = new Map([
	[0, 205],
	[3, 175],
	[4, 335],
	[6, 100],
]);

test.use({ deviceScaleFactor: 2 });

async function takeScreenshot(page: Page): Promise<Buffer> {
	await page.mouse.move(0, 0);
	await page.waitForTimeout(RENDER_DELAY_MS);
	return page.screenshot();
}

/** Sets equally sized screenshots side by side, with rounded corners. */
async function writeStrip(fileName: string, screenshots: Buffer[], radius: number): Promise<void> {
	const { width, height } = await sharp(screenshots[0]).metadata();
	const mask = Buffer.from(
		`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`,
	);
	const layers = await Promise.all(
		screenshots.map(async (screenshot, index) => ({
			input: await sharp(screenshot)
				.composite([{ input: mask, blend: 'dest-in' }])
				.toBuffer(),
			left: MARGIN + index * (width + MARGIN),
			top: MARGIN,
		})),
	);
	const size = { width: MARGIN + layers.length * (width + MARGIN), height: height + 2 * MARGIN };
	const strip = sharp({ create: { ...size, channels: 3, background: '#d4d4d8' } }).composite(
		layers,
	);
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await sharp(await strip.png().toBuffer())
		.resize(OUTPUT_WIDTH)
		.webp({ quality: 85 })
		.toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

test('README images', async ({ page, seedJournal }) => {
	const entries = createDemoEntries(NOW).map((entry, index) => ({
		...entry,
		photos: PHOTO_HUES.has(index) ? [{ id: crypto.randomUUID(), ...PHOTO_SIZE, exif: {} }] : [],
	}));
	await seedJournal((journal) => addEntries(journal, entries));
	await page.clock.setSystemTime(NOW);
	await openApp(page);
	for (const [index, hue] of PHOTO_HUES) {
		const image = await createLandscapeImage(hue, PHOTO_SIZE);
		await installPhotoFiles(page, [entries[index].photos[0].id], image);
	}
	await page.reload();

	const entryRow = getEntryRows(page).filter({ hasText: 'Up before the alarm' });
	await entryRow.waitFor();
	const timeline = await takeScreenshot(page);
	await entryRow.click();
	const entry = await takeScreenshot(page);
	await getButton(page, 'Back').click();
	await openTab(page, 'Calendar');
	const calendar = await takeScreenshot(page);
	await openTab(page, 'Map');
	await getButton(page, /^\d\d entries$/).click();
	const map = await takeScreenshot(page);
	await page.emulateMedia({ colorScheme: 'dark' });
	await page.goto(`/entry/${entries[1].id}`);
	await getButton(page, 'Edit').click();
	const editor = await takeScreenshot(page);
	await writeStrip('phone.webp', [timeline, entry, editor, calendar, map], 64);

	await page.emulateMedia({ colorScheme: 'light' });
	await page.setViewportSize(DESKTOP_VIEWPORT);
	await openApp(page);
	await entryRow.click();
	await writeStrip('desktop.webp', [await takeScreenshot(page)], 32);
});
