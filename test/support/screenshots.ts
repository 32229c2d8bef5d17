import { mkdir } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './chromium';

const OUTPUT_DIRECTORY = 'output/screenshots';
const LAYOUT_DELAY_MS = 350;
const OVERVIEW_SIZE = { width: 1820, height: 850 };

/** `left`, `top` and `width` position each variant in the overview. The last one is the default. */
const VARIANTS = [
	{
		name: 'small-light',
		viewport: { width: 320, height: 640 },
		colorScheme: 'light',
		left: 800,
		top: 0,
		width: 320,
	},
	{
		name: 'desktop-light',
		viewport: DESKTOP_VIEWPORT,
		colorScheme: 'light',
		left: 1140,
		top: 0,
		width: 672,
	},
	{
		name: 'desktop-dark',
		viewport: DESKTOP_VIEWPORT,
		colorScheme: 'dark',
		left: 1140,
		top: 426,
		width: 672,
	},
	{
		name: 'phone-dark',
		viewport: PHONE_VIEWPORT,
		colorScheme: 'dark',
		left: 400,
		top: 0,
		width: 390,
	},
	{
		name: 'phone-light',
		viewport: PHONE_VIEWPORT,
		colorScheme: 'light',
		left: 0,
		top: 0,
		width: 390,
	},
] as const;

/**
 * Writes the current screen at each width and theme to `output/screenshots/<name>/`, with an
 * overview in `<name>.png`, and reports serious accessibility violations on it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await page.mouse.move(0, 0);
	const layers = [];
	for (const { name: variantName, viewport, colorScheme, left, top, width } of VARIANTS) {
		await page.setViewportSize(viewport);
		await page.emulateMedia({ colorScheme });
		await page.waitForTimeout(LAYOUT_DELAY_MS);
		const image = await page.screenshot({
			path: `${OUTPUT_DIRECTORY}/${name}/${variantName}.png`,
		});
		layers.push({ input: await sharp(image).resize(width).toBuffer(), left, top });
	}
	await sharp({ create: { ...OVERVIEW_SIZE, channels: 3, background: '#888' } })
		.composite(layers)
		.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);

	const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
	const seriousViolations = violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 240)}`);
	expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
