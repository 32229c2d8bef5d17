import type { StylesheetOptions } from '@common/document/stylesheet';

import type { OutputAddress } from '../output-files/types';

export interface PrintRequest {
	/** A whole document that makes no request. */
	readonly html: string;
	readonly directoryName: string;
	/** The file name without its extension. */
	readonly baseName: string;
	/** A title page is counted but shows no number. */
	readonly hasTitlePage: boolean;
}

export interface PrintableDocument {
	/** Null in a browser, where only the print dialog can make a PDF. */
	readonly pdfFile: OutputAddress | null;
	/** Also resolves when the writer cancels. `signal` takes the document out of a browser's page. */
	openPrintDialog(signal?: AbortSignal): Promise<void>;
}

export interface Printer {
	/** The longest `html` that the print engine takes, in UTF-8 bytes. */
	readonly maxHtmlBytes: number;
	/** The parts of the page that the stylesheet must provide. */
	readonly pageStyle: Pick<StylesheetOptions, 'hasPageMargins' | 'hasPageNumbers'>;
	prepareDocument(request: PrintRequest): Promise<PrintableDocument>;
}
