import { PDFDocument } from '@cantoo/pdf-lib';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { outputFiles } from '@/platform/output-files';
import { isSystemDialogOpen } from '@/platform/system-dialog';
import { getDeviceValue } from '@/services/device-values';
import { LAST_BACKUP_TIME } from '@/services/export/backup-status';
import { useExportStore } from '@/stores/export-store';
import { useLockStore } from '@/stores/lock-store';

import { addTestEntry, toEntryDate } from '../support/journal';
import { pressControl, renderNativeApp } from '../support/native';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const TEXT = 'A walk to the harbour';

async function printBlankPdf() {
	const pdf = await PDFDocument.create();
	pdf.addPage();
	pdf.addPage();
	const file = new File(Paths.cache, 'printed.pdf');
	file.write(await pdf.save());
	return { uri: file.uri, numberOfPages: 2 };
}

function openJournal(url: string) {
	return renderNativeApp({
		url,
		populate: (journal) =>
			addTestEntry(journal, TEXT, { date: toEntryDate('2025-11-03T09:00Z') }),
	});
}

async function runSelectionAction(...names: string[]) {
	await openJournal('/');
	fireEvent(await screen.findByText(TEXT), 'longPress');
	for (const name of ['Select', 'Actions', ...names]) await pressControl(name);
}

async function waitForCall<Parameters extends unknown[]>(mock: (...values: Parameters) => unknown) {
	await waitFor(() => expect(mock).toHaveBeenCalledTimes(1));
	return jest.mocked(mock).mock.calls[0] as Parameters;
}

/** Starts a PDF export that waits in the print engine until the returned function is called. */
async function startPausedExport() {
	let resumePrinting: (value?: unknown) => void;
	jest.mocked(printToFileAsync).mockImplementation(() =>
		new Promise((resolve) => (resumePrinting = resolve)).then(printBlankPdf),
	);
	await openJournal('/settings/export');
	await pressControl('Export');
	await waitForCall(printToFileAsync);
	return () => act(async () => resumePrinting());
}

beforeEach(async () => {
	jest.clearAllMocks();
	jest.mocked(isAvailableAsync).mockResolvedValue(true);
	jest.mocked(printToFileAsync).mockImplementation(printBlankPdf);
	jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
	await Promise.all((await outputFiles.listDirectoryNames()).map(outputFiles.deleteDirectory));
});

it('shares a PDF with page numbers and leaves no copy where expo-print wrote it', async () => {
	let wasSystemDialog = false;
	jest.mocked(shareAsync).mockImplementationOnce(
		async () => void (wasSystemDialog = isSystemDialogOpen()),
	);
	await openJournal('/settings/export');
	await pressControl('Export');

	const [uri, options] = await waitForCall(shareAsync);
	expect([new File(uri).name, options, wasSystemDialog]).toEqual([
		'yestern-2025-11-03.pdf',
		{ mimeType: 'application/pdf' },
		true,
	]);
	expect(await new File(uri).text()).toContain('/Helvetica');
	expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
	const [request] = await waitForCall(printToFileAsync);
	expect(request).toMatchObject({ width: 595, height: 842, html: expect.stringContaining(TEXT) });
	expect(request?.html?.includes('@page { margin')).toBe(Platform.OS === 'android');
	expect(request?.html).not.toContain('counter(page)');
});

it('shares a backup, records its time, and deletes the expired files of earlier launches', async () => {
	for (const name of ['1000-expired', `${Date.now()}-recent`]) {
		new Directory(Paths.cache, 'exports', name).create({ intermediates: true });
	}
	const journal = await openJournal('/settings/export?format=backup');
	await pressControl('Export');

	const [uri] = await waitForCall(shareAsync);
	expect(await new File(uri).text()).toMatch(/^PK/);
	await screen.findByText(/^Last backup/);
	expect(await getDeviceValue(journal, LAST_BACKUP_TIME)).toEqual(expect.any(Number));
	expect((await outputFiles.listDirectoryNames()).join().match(/expired|recent/g)).toEqual([
		'recent',
	]);
});

it('shares nothing and keeps no file after Cancel', async () => {
	const deleteDirectory = jest.spyOn(outputFiles, 'deleteDirectory');
	const finishPrinting = await startPausedExport();
	await pressControl('Cancel');
	await finishPrinting();

	await waitFor(() => expect(deleteDirectory).toHaveBeenCalled());
	expect(await outputFiles.listDirectoryNames()).toEqual([]);
	expect(shareAsync).not.toHaveBeenCalled();
});

it('finishes while locked, and opens the share sheet only after unlocking', async () => {
	const finishPrinting = await startPausedExport();
	act(() => useLockStore.setState({ isLocked: true }));
	await finishPrinting();
	await waitFor(() => expect(useExportStore.getState().job?.status.name).toBe('finished'));
	expect(shareAsync).not.toHaveBeenCalled();

	act(() => useLockStore.setState({ isLocked: false }));
	await waitForCall(shareAsync);
});

it('prints a selection, and takes a cancelled dialog as no error', async () => {
	jest.mocked(printAsync).mockRejectedValue(
		Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
	);
	await runSelectionAction('Print');
	expect(await waitForCall(printAsync)).toEqual([{ uri: expect.stringMatching(/\.pdf$/) }]);
	await waitFor(() => expect(useExportStore.getState().job).toBeNull());
});

const expectAttachment = (extension: string) => ({
	attachments: [expect.stringContaining(`yestern-2025-11-03.${extension}`)],
});

it.each([
	['PDF', expectAttachment('pdf')],
	[
		'HTML',
		Platform.OS === 'ios'
			? { isHtml: true, body: expect.stringContaining(`${TEXT}</p>`) }
			: expectAttachment('html'),
	],
	['Plain text', { isHtml: false, body: `Monday, 3 November 2025 · 09:00\n\n${TEXT}` }],
])('emails %s', async (format, expected) => {
	await runSelectionAction('Email', format);
	expect(await waitForCall(composeAsync)).toMatchObject([
		{ subject: 'Journal, 3 November 2025', ...expected },
	]);
});

it('uses the share sheet for each format where there is no mail account', async () => {
	jest.mocked(isAvailableAsync).mockResolvedValue(false);
	await runSelectionAction('Email', 'Plain text');
	expect(await waitForCall(Share.share)).toEqual([{ message: expect.stringContaining(TEXT) }]);
	for (const [format, mimeType] of [
		['HTML', 'text/html'],
		['PDF', 'application/pdf'],
	] as const) {
		for (const name of ['Actions', 'Email', format]) await pressControl(name);
		await waitFor(() =>
			expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType }),
		);
	}
	expect(composeAsync).not.toHaveBeenCalled();
});
