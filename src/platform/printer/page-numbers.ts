import { grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { PAGE_MARGINS } from '@common/document/stylesheet';

const FONT_SIZE = 8;
const OBJECTS_PER_TICK = 500;

/** Draws each page's number in its bottom margin. WebKit and older WebViews have no CSS page counters. */
export async function addPageNumbers(
	pdfBytes: Uint8Array,
	hasTitlePage: boolean,
): Promise<Uint8Array> {
	const pdf = await PDFDocument.load(pdfBytes, {
		updateMetadata: false,
		parseSpeed: OBJECTS_PER_TICK,
	});
	const font = pdf.embedStandardFont(StandardFonts.Helvetica);
	pdf.getPages().forEach((page, index) => {
		if (hasTitlePage && index === 0) return;
		const text = String(index + 1);
		page.drawText(text, {
			font,
			size: FONT_SIZE,
			color: grayscale(0.4),
			x: (page.getWidth() - font.widthOfTextAtSize(text, FONT_SIZE)) / 2,
			y: (PAGE_MARGINS.bottom - FONT_SIZE) / 2,
		});
	});
	return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
