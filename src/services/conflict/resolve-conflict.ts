import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import type { Entry } from '@/types/entry';

import { createEntryState, updateEntries } from '../entry/entry-store';
import { replaceEntryText } from '../entry/entry-updates';
import type { Journal } from '../journal';
import { isPurged } from '../record/record-state';
import { getAuthor, loadRecord, writeRecords } from '../record/record-store';

const VERSION_SEPARATOR = '\n\n---\n\n';

/** Replaces the versions in `entry` with `text`. One that has arrived since stays. */
export function keepVersion(journal: Journal, entry: Entry, text: string): Promise<void> {
	return updateEntries(journal, [entry.id], replaceEntryText(text, entry.texts));
}

export function canJoinVersions({ texts }: Entry): boolean {
	return texts.join(VERSION_SEPARATOR).length <= MAX_ENTRY_LENGTH;
}

/** Joins the versions. If they are too long for one entry, each further one becomes an entry. */
export async function keepAllVersions(journal: Journal, entry: Entry): Promise<void> {
	const { texts, createdAt, timeZone, manualTags: tags, source } = entry;
	if (canJoinVersions(entry))
		return keepVersion(journal, entry, texts.filter(Boolean).join(VERSION_SEPARATOR));
	// One transaction, so that a second try after a failure doubles nothing.
	await journal.database.write(async (transaction) => {
		const previous = await loadRecord(journal, entry.id);
		if (!previous || isPurged(previous.state)) return;
		const author = getAuthor(journal);
		const additions = texts.slice(1).map((text) => {
			const id = journal.generateId();
			const values = { id, text, date: { createdAt, timeZone }, tags, source };
			return { id, previous: undefined, state: createEntryState(values, author) };
		});
		const state = replaceEntryText(entry.text, texts)(previous.state, author);
		await writeRecords(journal, transaction, [{ id: entry.id, previous, state }, ...additions]);
	});
}
