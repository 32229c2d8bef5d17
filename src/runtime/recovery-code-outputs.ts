import { escape } from 'es-toolkit/string/escape';

import { outputFiles } from '@/platform/output-files';
import type { Journal } from '@/services/journal';
import { useAccountStore } from '@/stores/account-store';
import { formatInstant } from '@/utils/format-date';

import { generateDirectoryName } from './export/output-directories';

const TITLE = 'Yestern recovery code';

function listParagraphs(journal: Journal, recoveryCode: string): string[] {
	const { account } = useAccountStore.getState();
	return [
		TITLE,
		recoveryCode,
		`For ${account?.email} at ${account?.serverUrl}, made on ${formatInstant(journal.getTime(), 'dateTime')}.`,
		'Enter it after signing in on a new device. Nobody can send you another.',
	];
}

export async function saveRecoveryCode(journal: Journal, recoveryCode: string): Promise<void> {
	const address = {
		directoryName: generateDirectoryName(journal),
		fileName: `${TITLE}.txt`,
		mimeType: 'text/plain',
	};
	const text = `${listParagraphs(journal, recoveryCode).join('\n\n')}\n`;
	await outputFiles.writeFile(address, (write) => write(new TextEncoder().encode(text)));
	await outputFiles.deliverFile(address);
}

export async function printRecoveryCode(journal: Journal, recoveryCode: string): Promise<void> {
	const { printer } = await import('@/platform/printer');
	const [title, code, ...notes] = listParagraphs(journal, recoveryCode).map(escape);
	const document = await printer.prepareDocument({
		html: `<!doctype html><meta charset="utf-8"><body style="margin: 2cm; font: 12pt/1.5 serif"><h1>${title}</h1><p style="font: 16pt monospace">${code}</p><p>${notes.join('<br>')}</p></body>`,
		directoryName: generateDirectoryName(journal),
		baseName: TITLE,
		hasTitlePage: true,
	});
	await document.openPrintDialog();
}
