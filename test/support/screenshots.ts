import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import sharp from 'sharp';

import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './chromium';

const OUTPUT_DIRECTORY = 'output/screenshots';
const LAYOUT_DELAY_MS = 300;
const DEFAULT_FONT_SIZE = 16;
const OVERVIEW_SIZE = { width: 2210, height: 846 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 820, height: 690 };

interface Variant {
	readonly viewport: ViewportSize;
	readonly theme: 'light' | 'dark';
	readonly textScale?: number;
	/** Runs axe on this variant. */
	readonly isAudited?: boolean;
	/** Its position in the overview. */
	readonly frame: readonly [left: number, top: number, width: number];
}

/** The last one restores the tests' defaults. */
const VARIANTS: Readonly<Record<string, Variant>> = {
	'small-light': { viewport: SMALL_VIEWPORT, theme: 'light', frame: [1200, 0, 320] },
	'large-text': { viewport: PHONE_VIEWPORT, theme: 'light', textScale: 2, frame: [800, 0, 390] },
	'desktop-light': { viewport: DESKTOP_VIEWPORT, theme: 'light', frame: [1530, 0, 672] },
	'desktop-dark': {
		viewport: DESKTOP_VIEWPORT,
		theme: 'dark',
		isAudited: true,
		frame: [1530, 426, 672],
	},
	'tablet-dark': { viewport: TABLET_VIEWPORT, theme: 'dark', frame: [1200, 576, 320] },
	'phone-dark': { viewport: PHONE_VIEWPORT, theme: 'dark', frame: [400, 0, 390] },
	'phone-light': {
		viewport: PHONE_VIEWPORT,
		theme: 'light',
		isAudited: true,
		frame: [0, 0, 390],
	},
};

/** Has the effect of the browser's font size setting. */
export async function setTextScale(page: Page, textScale: number): Promise<void> {
	await page.evaluate((fontSize) => {
		document.documentElement.style.fontSize = `${fontSize}px`;
	}, DEFAULT_FONT_SIZE * textScale);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ['violations'] })
		.setLegacyMode()
		.analyze();
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 400)}`);
}

/** Returns the errors logged since the last call. */
async function takeConsoleErrors(page: Page): Promise<string[]> {
	const messages = await page.consoleMessages({ filter: 'all' });
	await page.clearConsoleMessages();
	return messages
		.filter((message) => message.type() === 'error')
		.map((message) => `${message.text()} (${message.location().url})`);
}

/**
 * Writes each variant of the current screen to `output/screenshots/<name>/`, with an overview in
 * `<name>.png`. A serious accessibility violation fails the test, and so does a console error that
 * does not match `expectedError`.
 */
export async function captureScreen(
	page: Page,
	name: string,
	{ expectedError }: { readonly expectedError?: RegExp } = {},
): Promise<void> {
	await page.mouse.move(0, 0);
	const layers = [];
	for (const [variantName, variant] of Object.entries(VARIANTS)) {
		await page.setViewportSize(variant.viewport);
		await page.emulateMedia({ colorScheme: variant.theme });
		await setTextScale(page, variant.textScale ?? 1);
		await page.waitForTimeout(LAYOUT_DELAY_MS);
		const image = await page.screenshot({
			path: `${OUTPUT_DIRECTORY}/${name}/${variantName}.png`,
			// Hiding the caret injects a style sheet, which the public page's policy refuses.
			caret: 'initial',
		});
		const [left, top, width] = variant.frame;
		layers.push({ input: await sharp(image).resize(width).toBuffer(), left, top });
		if (variant.isAudited) {
			const violations = await findSeriousViolations(page);
			expect.soft(violations, `accessibility of ${name}/${variantName}`).toEqual([]);
		}
	}
	await sharp({ create: { ...OVERVIEW_SIZE, channels: 3, background: '#888' } })
		.composite(layers)
		.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);

	const errors = (await takeConsoleErrors(page)).filter((text) => !expectedError?.test(text));
	expect.soft(errors, `console errors of ${name}`).toEqual([]);
}
