import type { Page } from '@playwright/test';

/**
 * Headless Chromium has no print dialog. This replaces a frame's `print` with a marker, which
 * `saveAsPdf` waits for. Call it before the app opens.
 */
export async function interceptPrintDialog(page: Page): Promise<void> {
	await page.addInitScript(() => {
		document.addEventListener(
			'load',
			({ target }) => {
				if (target instanceof HTMLIFrameElement && target.contentWindow) {
					target.contentWindow.print = () => target.setAttribute('data-printing', '');
				}
			},
			{ capture: true },
		);
	});
}

/** Waits until the app prints, and returns the address of the printed document. */
export async function waitForPrintDialog(page: Page): Promise<string> {
	const address = await page.waitForFunction(
		() => document.querySelector('iframe[data-printing]')?.getAttribute('src'),
		undefined,
		{ timeout: 60_000 },
	);
	return String(await address.jsonValue());
}

/** Acts as "Save as PDF": Chromium's print engine renders the printed document, then the dialog closes. */
export async function saveAsPdf(page: Page): Promise<Buffer> {
	const documentUrl = await waitForPrintDialog(page);
	const documentPage = await page.context().newPage();
	await documentPage.goto(documentUrl);
	const pdf = await documentPage.pdf({ format: 'A4' });
	await documentPage.close();
	await page
		.locator('iframe[data-printing]')
		.evaluate((frame: HTMLIFrameElement) =>
			frame.contentWindow?.dispatchEvent(new Event('afterprint')),
		);
	return pdf;
}

/** Returns the text of each page, with runs of white space as one space. */
export async function readPdfPages(pdf: Uint8Array): Promise<string[]> {
	const { extractText } = await import('unpdf');
	const { text } = await extractText(new Uint8Array(pdf));
	return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' ').trim());
}
