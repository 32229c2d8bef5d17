import { fireEvent, screen } from '@testing-library/react-native';

import { updateEntries } from '@/services/entry/entry-store';
import { moveToTrash } from '@/services/entry/entry-updates';

import { addTestEntry } from '../support/journal';
import { pressControl, renderNativeApp } from '../support/native';

it('renames a tag, and shows the earlier text in History', async () => {
	await renderNativeApp({ populate: (journal) => addTestEntry(journal, 'A long #walk') });
	for (const name of ['Open Tags', 'Actions for walk', 'Rename or merge'])
		await pressControl(name);
	fireEvent.changeText(await screen.findByLabelText('Tag name'), 'Hike');
	for (const name of ['Rename', 'hike, 1 entry']) await pressControl(name);
	fireEvent.press(await screen.findByText('A long #hike'));
	await pressControl('History');
	expect(await screen.findByTestId('revision-difference')).toHaveTextContent('walk');
});

it('restores an entry from Trash, which the year then counts', async () => {
	await renderNativeApp({
		populate: async (journal) =>
			updateEntries(journal, [await addTestEntry(journal, 'Kept after all')], moveToTrash),
	});
	await pressControl('Open Trash');
	expect(await screen.findByText('30 days left')).toBeOnTheScreen();
	fireEvent(screen.getByText('Kept after all'), 'longPress');
	await pressControl('Restore');
	expect(await screen.findByText('Trash is empty.')).toBeOnTheScreen();
	await pressControl('Back');
	await pressControl('Calendar', 'tab');
	await pressControl('Year', 'radio');
	expect(await screen.findByRole('button', { name: /, 1 entry$/ })).toBeOnTheScreen();
});
