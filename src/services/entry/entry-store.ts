import { ENTRY_TOO_LONG_MESSAGE, MAX_ENTRY_LENGTH } from '@/constants/limits';
import type { Transaction } from '@/db/database';
import { UserError } from '@/errors/user-error';
import type { Entry, EntryDate, EntryPhoto } from '@/types/entry';
import type { Author, RecordState } from '@/types/record';

import type { Journal } from '../journal';
import { createRecordState, isPurged, replaceText, setFields } from '../record/record-state';
import {
	getAuthor,
	loadRecords,
	type RecordUpdate,
	type StoredRecord,
	updateRecords,
	writeRecords,
} from '../record/record-store';
import {
	ENTRY_KIND,
	type EntryFields,
	FIELD_SCHEMAS,
	toPhotoFields,
	toTagFields,
} from './entry-fields';
import { digestEntry, readEntryContent } from './read-entry';

export interface NewEntry extends EntryFields {
	/** A UUID. A caller that derives it from its input can repeat the call safely. */
	readonly id: string;
	readonly text: string;
	readonly date: EntryDate;
	/** Manual tags that have passed `normalizeTag`. */
	readonly tags?: readonly string[];
	readonly photos?: readonly Omit<EntryPhoto, 'position'>[];
}

export function assertEntryLength(text: string): void {
	if (text.length > MAX_ENTRY_LENGTH) throw new UserError(ENTRY_TOO_LONG_MESSAGE);
}

export function createEntryState(
	{ id, text, tags = [], photos = [], ...fields }: NewEntry,
	author: Author,
): RecordState {
	assertEntryLength(text);
	return setFields(replaceText(createRecordState(ENTRY_KIND), author, text, []), author, {
		updatedAt: author.time,
		...fields,
		date: FIELD_SCHEMAS.date.parse(fields.date),
		...toTagFields(tags, true),
		...toPhotoFields(photos.map((photo, position) => ({ ...photo, position }))),
	});
}

/** Adds those of `newEntries` whose id the journal has never held, and returns their ids. */
export async function writeNewEntries(
	journal: Journal,
	transaction: Transaction,
	newEntries: readonly NewEntry[],
): Promise<string[]> {
	const entriesById = new Map(newEntries.map((entry) => [entry.id, entry]));
	const existingRecords = await loadRecords(journal, [...entriesById.keys()]);
	const author = getAuthor(journal);
	const changes = [...entriesById.values()]
		.filter(({ id }) => !existingRecords.has(id))
		.map((entry) => ({
			id: entry.id,
			previous: undefined,
			state: createEntryState(entry, author),
		}));
	await writeRecords(journal, transaction, changes);
	return changes.map(({ id }) => id);
}

export function addEntries(journal: Journal, newEntries: readonly NewEntry[]): Promise<string[]> {
	return journal.database.write((transaction) =>
		writeNewEntries(journal, transaction, newEntries),
	);
}

/** Applies `updates` to each of `ids` in one transaction. Missing and purged entries are skipped. */
export function updateEntries(
	journal: Journal,
	ids: readonly string[],
	...updates: readonly RecordUpdate[]
): Promise<void> {
	return updateRecords(journal, ids, (state, author) =>
		isPurged(state)
			? state
			: updates.reduce((updated, update) => update(updated, author), state),
	);
}

function readEntry({ id, state, isPending }: StoredRecord): Entry {
	const content = readEntryContent(state);
	const mayHaveHashtags = content.texts.some((text) => text.includes('#'));
	return {
		...content,
		id,
		isPending,
		tags: mayHaveHashtags ? digestEntry(content).tags : content.manualTags,
	};
}

/** Returns the entries in the order of `ids`, drafts and Trash included. */
export async function loadEntries(journal: Journal, ids: readonly string[]): Promise<Entry[]> {
	const storedRecords = await loadRecords(journal, ids);
	return ids.flatMap((id) => {
		const record = storedRecords.get(id);
		return record?.kind === ENTRY_KIND && !isPurged(record.state) ? [readEntry(record)] : [];
	});
}

export async function loadEntry(journal: Journal, id: string): Promise<Entry | null> {
	const [entry] = await loadEntries(journal, [id]);
	return entry ?? null;
}
