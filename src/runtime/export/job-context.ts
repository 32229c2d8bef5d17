import { outputFiles } from '@/platform/output-files';
import type { OutputAddress } from '@/platform/output-files/types';
import type { ExportFilter } from '@/services/export/export-filter';
import type { ExportSource } from '@/services/export/export-source';
import type { ExportOutput } from '@/stores/export-store';

import type { Runtime } from '../types';

export interface JobContext extends ExportSource {
	readonly runtime: Runtime;
	readonly filter: ExportFilter;
	readonly directoryName: string;
}

export async function writeOutputFile(
	{ directoryName }: JobContext,
	fileName: string,
	mimeType: string,
	content: string | Uint8Array,
): Promise<OutputAddress> {
	const address = { directoryName, fileName, mimeType };
	const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
	await outputFiles.writeFile(address, (write) => write(bytes));
	return address;
}

export function toFileOutput(title: string, address: OutputAddress): ExportOutput {
	return {
		title,
		description: address.fileName,
		deliver: () => outputFiles.deliverFile(address),
	};
}
