import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createArchiveWriter } from '@/services/archive/archive-writer';
import { listEntryPage } from '@/services/entry/entry-list';

import { pressControl, renderNativeApp } from '../support/native';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('imports a picked zip and removes the picker’s copy', async () => {
	const chunks = [];
	const archive = await createArchiveWriter(
		async (chunk) => void chunks.push(chunk),
		async () => undefined,
	);
	await archive.addText(
		'a.json',
		JSON.stringify({ date_journal: 1e12, type: 'html', text: '<p>From <b>Journey</b></p>' }),
	);
	await archive.addBinary(
		'café.md',
		new Uint8Array(Buffer.from('\ufeff---\r\ndate: 2024-03-25\r\n---\r\n東京', 'utf16le')),
	);
	await archive.close();
	const directory = new Directory(Paths.cache, 'DocumentPicker');
	directory.create({ intermediates: true });
	const file = new File(directory, 'copy.zip');
	file.write(new Uint8Array(Buffer.concat(chunks)));
	getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Export.zip', uri: file.uri }] });
	jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(2e9);

	// Before the app, whose own use of @exodus/bytes would load it with Node's Buffer in sight.
	await import('@/components/import/import-page');
	const journal = await renderNativeApp({ url: '/settings/import' });
	await pressControl('Choose file');
	await screen.findByText('0.1 MB of 2 GB free');
	await pressControl('Import');
	await screen.findByText('2 entries imported');

	expect((await listEntryPage(journal)).map(({ preview }) => preview)).toEqual([
		'東京',
		'From Journey',
	]);
	expect(file.exists).toBe(false);
});
