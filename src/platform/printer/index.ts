import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGINS } from '@common/document/stylesheet';

import { getCacheFile } from '../output-files/cache-file';
import { runSystemDialog } from '../system-dialog';
import { addPageNumbers } from './page-numbers';
import type { Printer } from './types';

const MEBIBYTE = 2 ** 20;
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE'];

async function printFile(uri: string): Promise<void> {
	try {
		await runSystemDialog(() => printAsync({ uri }));
	} catch (error) {
		// iOS rejects when the dialog is cancelled.
		const isCancelled =
			error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
		if (!isCancelled) throw error;
	}
}

export const printer: Printer = {
	// Android's WebView loads the HTML as a base64 data URL, which Chromium limits to 20 MiB.
	maxHtmlBytes: (Platform.OS === 'android' ? 14 : 48) * MEBIBYTE,
	pageStyle: { hasPageNumbers: false, hasPageMargins: Platform.OS === 'android' },
	async prepareDocument({ html, directoryName, baseName, hasTitlePage }) {
		const { uri } = await printToFileAsync({
			html,
			...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER_SIZE : A4_SIZE),
			// Only iOS reads `margins`. Without `textZoom`, Android applies the system's font scale.
			margins: PAGE_MARGINS,
			textZoom: 100,
		});
		const pdfFile = { directoryName, fileName: `${baseName}.pdf`, mimeType: 'application/pdf' };
		const file = getCacheFile(pdfFile);
		await new File(uri).move(file);
		file.write(await addPageNumbers(await file.bytes(), hasTitlePage));
		return { pdfFile, openPrintDialog: () => printFile(file.uri) };
	},
};
