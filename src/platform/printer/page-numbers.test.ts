import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { readPdfPages } from '../../../test/support/pdf';
import { addPageNumbers } from './page-numbers';

test.each([
	[true, ['Alpha', 'Beta 2', 'Gamma 3']],
	[false, ['Alpha 1', 'Beta 2', 'Gamma 3']],
])('pages are numbered with hasTitlePage %s', async (hasTitlePage, expected) => {
	const pdf = await PDFDocument.create();
	for (const text of ['Alpha', 'Beta', 'Gamma']) pdf.addPage().drawText(text, { x: 72, y: 700 });
	expect(await readPdfPages(await addPageNumbers(await pdf.save(), hasTitlePage))).toEqual(
		expected,
	);
});
