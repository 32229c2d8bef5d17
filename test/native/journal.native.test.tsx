import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadPreferences } from '@/services/preferences';

import { addTestEntry } from '../support/journal';
import { pressControl, renderNativeApp } from '../support/native';

it('lists, stars, finds and dates an entry', async () => {
	await renderNativeApp({
		populate: (journal) => addTestEntry(journal, 'A walk to the **harbour**'),
	});
	fireEvent(await screen.findByText('A walk to the harbour'), 'longPress');
	await pressControl('Star');

	await pressControl('Starred', 'tab');
	expect(await screen.findByText('A walk to the harbour')).toBeOnTheScreen();

	await pressControl('Search', 'tab');
	fireEvent.changeText(await screen.findByLabelText('Search entries'), 'harb');
	expect(await screen.findByTestId('search-match')).toHaveTextContent('harb');

	await pressControl('Calendar', 'tab');
	expect(await screen.findByRole('button', { name: /has entries/ })).toBeOnTheScreen();
});

it('stores the chosen font', async () => {
	const journal = await renderNativeApp();
	await pressControl('Settings');
	await pressControl('Appearance');
	await pressControl('System', 'radio');
	await waitFor(() =>
		expect(screen.getByTestId('font-sample')).toHaveStyle({ fontFamily: 'System' }),
	);
	expect(await loadPreferences(journal)).toMatchObject({ fontFamily: 'system' });
});
