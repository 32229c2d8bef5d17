import { loadDocumentFonts } from '@/platform/document-fonts';
import { outputFiles } from '@/platform/output-files';
import { printer } from '@/platform/printer';
import type { PrintableDocument } from '@/platform/printer/types';
import {
	type PrintVolume,
	renderPrintVolumes,
	type VolumeOptions,
} from '@/services/export/print-volumes';
import type { ExportResult } from '@/stores/export-store';
import { useLockStore } from '@/stores/lock-store';

import type { JobContext } from './job-context';

export type PreparedVolume = PrintableDocument & Omit<PrintVolume, 'html'>;

/** A locked journal must leave no entry text in the page, and a browser prints from a frame in it. */
async function printUntilLocked({ openPrintDialog }: PrintableDocument): Promise<void> {
	const controller = new AbortController();
	const stopListening = useLockStore.subscribe(({ isLocked }) => isLocked && controller.abort());
	await openPrintDialog(controller.signal).finally(stopListening);
}

export async function* prepareVolumes(
	context: JobContext,
	{
		maxHtmlBytes = Infinity,
		...options
	}: Pick<VolumeOptions, 'audience' | 'hasTitlePage'> & { readonly maxHtmlBytes?: number },
): AsyncGenerator<PreparedVolume> {
	const { directoryName, filter } = context;
	const resolveFont = await loadDocumentFonts(context.style.fontFamily);
	const volumes = renderPrintVolumes(
		{ ...context, style: { ...context.style, ...printer.pageStyle, resolveFont } },
		{
			...options,
			tags: filter.tags,
			maxHtmlBytes: Math.min(maxHtmlBytes, printer.maxHtmlBytes),
		},
	);
	for await (const { html, ...volume } of volumes) {
		const request = {
			html,
			directoryName,
			baseName: volume.baseName,
			hasTitlePage: options.hasTitlePage,
		};
		const printable = await printer.prepareDocument(request);
		yield { ...volume, ...printable, openPrintDialog: () => printUntilLocked(printable) };
	}
}

/** A PDF export has a title page and ends in the share sheet, where the platform can make the file. */
export async function preparePages(
	context: JobContext,
	kind: 'pdf' | 'print',
): Promise<ExportResult> {
	const volumes: PreparedVolume[] = [];
	for await (const volume of prepareVolumes(context, {
		audience: 'writer',
		hasTitlePage: kind === 'pdf',
	})) {
		volumes.push(volume);
	}
	const needsPrintDialog = kind === 'pdf' && volumes.some(({ pdfFile }) => !pdfFile);
	return {
		instructions: needsPrintDialog ? 'Choose “Save as PDF” in the print dialog.' : undefined,
		missingPhotoDays: volumes.flatMap(({ missingPhotoDays }) => missingPhotoDays),
		outputs: volumes.map(({ pdfFile, period, partNumber, openPrintDialog }) => ({
			title: partNumber ? `Part ${partNumber}` : 'Journal',
			description: period,
			deliver:
				kind === 'pdf' && pdfFile
					? () => outputFiles.deliverFile(pdfFile)
					: openPrintDialog,
		})),
	};
}
