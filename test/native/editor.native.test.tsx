import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share, TextInput } from 'react-native';

import { loadEntry } from '@/services/entry/entry-store';

import { addTestEntry } from '../support/journal';
import { MARKDOWN_SAMPLE } from '../support/markdown-sample';
import { pressControl, renderNativeApp } from '../support/native';

const ENTRY_ID = '3f2b8c1e-5d4a-4b7e-9c10-2a6f8e0d1b35';

function selectRange(field, start, end = start) {
	fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

it('formats, continues a list, undoes, refuses a long paste and saves on close', async () => {
	await renderNativeApp();
	await pressControl('New entry');
	const field = await screen.findByLabelText('Entry text');
	fireEvent.changeText(field, '- milk');
	selectRange(field, 2, 6);
	await pressControl('Bold');
	expect(field).toHaveDisplayValue('- **milk**');
	expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(4, 8);

	selectRange(field, 10);
	fireEvent.changeText(field, '- **milk**\n');
	expect(field.props.value).toBe('- **milk**\n- ');
	await pressControl('Undo typing');
	await pressControl('Undo typing');
	fireEvent.changeText(field, `- milk${'a'.repeat(100_000)}`);
	expect(field).toHaveDisplayValue('- milk');
	expect(await screen.findByText(/up to 100,000 characters/)).toBeOnTheScreen();

	await pressControl(/^Date and time/);
	expect(await screen.findByLabelText('Time')).toBeOnTheScreen();
	await pressControl('Set date');
	await pressControl('Close editor');
	expect(await screen.findByTestId('entry-row')).toHaveTextContent(/milk/);
});

it('saves as soon as the app leaves the foreground', async () => {
	const listeners = new Set();
	const onForegroundChange = (listener) => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	};
	const journal = await renderNativeApp({
		url: `/entry/${ENTRY_ID}/edit`,
		adapters: { lifecycle: { onForegroundChange } },
		populate: (emptyJournal) => addTestEntry(emptyJournal, 'good', { id: ENTRY_ID }),
	});
	fireEvent.changeText(await screen.findByLabelText('Entry text'), 'good night');
	await act(async () => listeners.forEach((listener) => listener(false)));

	expect(await loadEntry(journal, ENTRY_ID)).toMatchObject({ texts: ['good night'] });
});

it('renders an entry, opens its link and shares its text', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
	await renderNativeApp({
		url: `/entry/${ENTRY_ID}`,
		populate: (journal) => addTestEntry(journal, MARKDOWN_SAMPLE, { id: ENTRY_ID }),
	});
	expect(await screen.findByText(/but H₂O/)).toBeOnTheScreen();
	expect(screen.getByText('coast path')).toHaveStyle({ fontFamily: 'LibreBaskerville-bold' });
	expect(screen.getByText('يوم جميل')).toHaveStyle({ textAlign: 'right' });

	await pressControl('tide table', 'link');
	expect(openUrl).toHaveBeenCalledWith('https://example.org/tides');
	await pressControl('Share');
	await pressControl('Share as text');
	await waitFor(() => expect(share).toHaveBeenCalledWith({ message: MARKDOWN_SAMPLE }));
});
