import { expect, it, vi } from 'vitest';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { listEntryPage } from '../entry/entry-list';
import { loadEntries, loadEntry, updateEntries } from '../entry/entry-store';
import { replaceEntryText } from '../entry/entry-updates';
import { keepAllVersions, keepVersion } from './resolve-conflict';
import { markDifferences } from './text-differences';

async function openConflict(firstText, secondText) {
	const journal = await openTestJournal();
	const id = await addTestEntry(journal, firstText);
	await updateEntries(journal, [id], replaceEntryText(secondText, []));
	return { journal, entry: await loadEntry(journal, id) };
}

it.each([
	['a long cold walk home', 'a short warm walk home', ['long cold']],
	['今日は晴れ', '今日は雨', ['晴れ']],
	['a walk', 'a walk home', []],
])('marks what %j has and %j lacks', (text, otherText, expected) => {
	const segments = markDifferences(text, otherText);
	expect(
		segments.filter(({ isDifferent }) => isDifferent).map((segment) => segment.text),
	).toEqual(expected);
	expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

it('keeps a version that arrived while the writer was choosing', async () => {
	const { journal, entry } = await openConflict('first', 'second');
	await updateEntries(journal, [entry.id], replaceEntryText('third', []));
	await keepVersion(journal, entry, 'second');
	expect((await loadEntry(journal, entry.id)).texts.toSorted()).toEqual(['second', 'third']);
});

it('keeps versions that are too long for one entry as two entries', async () => {
	const texts = ['a'.repeat(60_000), 'b'.repeat(60_000)] as const;
	const { journal, entry } = await openConflict(...texts);
	// Storage fills after one transaction, and the writer tries again.
	const { write } = journal.database;
	const failure = vi.spyOn(journal.database, 'write').mockImplementationOnce(write);
	failure.mockRejectedValueOnce(new Error('SQLITE_FULL'));
	await keepAllVersions(journal, entry).catch(() => keepAllVersions(journal, entry));
	failure.mockRestore();
	const entries = await loadEntries(
		journal,
		(await listEntryPage(journal)).map(({ id }) => id),
	);
	expect(entries.map((item) => item.texts).sort()).toEqual([[texts[0]], [texts[1]]]);
});
