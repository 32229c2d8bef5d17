import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';

import { openTestJournal } from '../../../test/support/journal';
import { findEntries } from '../search/search-entries';
import { addEntries } from './entry-store';
import { findNextAnchor, loadListWindow } from './list-window';

const ENTRY_COUNT = 300;
const VISIBLE_COUNT = 8;

it.each(['', 'entry'])(
	'scrolls to the end and back with a bounded window (search %j)',
	async (text) => {
		const journal = await openTestJournal();
		await addEntries(
			journal,
			range(ENTRY_COUNT).map((index) => ({
				id: journal.generateId(),
				text: `entry ${index}`,
				date: { createdAt: -index * 40_000_000, timeZone: 'UTC' },
			})),
		);
		const loadPage = (page) => findEntries(journal, text, {}, page);
		let listWindow = await loadListWindow(loadPage, { anchorKey: Infinity, previousSlots: [] });
		const indexes = range(ENTRY_COUNT);
		// The jumps stand for a drag of the scroll bar.
		for (const index of [...indexes, ...indexes.toReversed(), ...indexes, 150, 0]) {
			const anchorKey = findNextAnchor(listWindow, index, index + VISIBLE_COUNT);
			if (anchorKey !== null)
				listWindow = await loadListWindow(loadPage, {
					anchorKey,
					previousSlots: listWindow.slots,
				});
			expect(listWindow.slots[index].item.preview).toBe(`entry ${index}`);
			expect(listWindow.slots.filter(({ item }) => item).length).toBeLessThanOrEqual(100);
		}
	},
);
