import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import type { Transaction } from '@/db/database';
import { tagCounts } from '@/db/schema/search';
import { UserError } from '@/errors/user-error';
import type { Author, RecordState } from '@/types/record';
import { createTimeSlicer } from '@/utils/time-slice';
import { isValidHashtag, replaceHashtag } from '@common/markdown/hashtag-replacement';

import { setManualTags } from '../entry/entry-updates';
import { readEntryContent } from '../entry/read-entry';
import { generateWriterId, type Journal } from '../journal';
import { isDeleted, replaceText } from '../record/record-state';
import { loadRecords, type RecordChange, writeRecords } from '../record/record-store';
import { updateIndex } from '../search/indexer';

const READ_BATCH_SIZE = 250;

/** What a replacement does to one entry. */
interface EntryEdit {
	readonly textPairs: readonly (readonly [before: string, after: string])[];
	readonly detachedTags: readonly string[];
	readonly attachedTags: readonly string[];
}

/** The edits of one replacement, by entry id. */
export type TagReplacement = ReadonlyMap<string, EntryEdit>;

export async function countTaggedEntries(journal: Journal, tag: string): Promise<number> {
	await updateIndex(journal);
	const [row] = await journal.database.orm.select().from(tagCounts).where(eq(tagCounts.tag, tag));
	return row?.entryCount ?? 0;
}

function planEdit(state: RecordState, tag: string, newTag: string | null): EntryEdit | null {
	const { texts, manualTags, localDay } = readEntryContent(state);
	const textPairs = texts
		.filter((text) => /[#＃]/.test(text))
		.map((text) => [text, replaceHashtag(text, tag, newTag)] as const)
		.filter(([before, after]) => before !== after);
	const isManual = manualTags.includes(tag);
	if (!isManual && textPairs.length === 0) return null;
	if (textPairs.some(([, after]) => after.length > MAX_ENTRY_LENGTH))
		throw new UserError(
			`That name makes the entry of ${localDay} too long. Nothing was changed.`,
		);
	const needsManualTag =
		newTag !== null && (isManual || !isValidHashtag(newTag)) && !manualTags.includes(newTag);
	return {
		textPairs,
		detachedTags: isManual ? [tag] : [],
		attachedTags: needsManualTag ? [newTag] : [],
	};
}

/** Each side of a conflict is replaced on its own, so the conflict remains. */
function applyEdit(state: RecordState, author: Author, edit: EntryEdit): RecordState {
	let edited = setManualTags(edit.detachedTags, false)(state, author);
	for (const [before, after] of edit.textPairs) {
		const versions = state.texts.filter(({ text }) => text === before);
		edited = replaceText(edited, author, after, versions);
	}
	return setManualTags(edit.attachedTags, true)(edited, author);
}

/** Adds the edits that `getEdit` returns for the entries outside Trash to `transaction`. */
async function writeEdits(
	journal: Journal,
	transaction: Transaction,
	entryIds: readonly string[],
	getEdit: (state: RecordState, entryId: string) => EntryEdit | null,
): Promise<TagReplacement> {
	// With a writer id of its own, each replaced text becomes a revision.
	const author = { writerId: generateWriterId(journal), time: journal.getTime() };
	const yieldIfBusy = createTimeSlicer();
	const edits = new Map<string, EntryEdit>();
	const changes: RecordChange[] = [];
	for (const batchIds of chunk(entryIds, READ_BATCH_SIZE)) {
		for (const [id, previous] of await loadRecords(journal, batchIds)) {
			const edit = isDeleted(previous.state) ? null : getEdit(previous.state, id);
			if (!edit) continue;
			edits.set(id, edit);
			changes.push({ id, previous, state: applyEdit(previous.state, author, edit) });
			await yieldIfBusy();
		}
	}
	await writeRecords(journal, transaction, changes);
	return edits;
}

/**
 * Renames `tag` to `newTag` in one transaction, as a manual tag and as a hashtag. An existing
 * `newTag` makes it a merge, and null a removal. Both must be normalized.
 */
export async function replaceTag(
	journal: Journal,
	tag: string,
	newTag: string | null,
): Promise<TagReplacement> {
	if (newTag === tag) return new Map();
	await updateIndex(journal);
	return journal.database.write(async (transaction) => {
		// A pull may have queued further entries for the indexer since `updateIndex`.
		const rows = await journal.database.orm.values<[string]>(sql`
			select id from entry_tags cross join entries using (sort_key) where tag = ${tag}
			union all select id from entries where preview is null and not deleted`);
		return writeEdits(journal, transaction, [...new Set(rows.flat())], (state) =>
			planEdit(state, tag, newTag),
		);
	});
}

/** Returns the number of entries that it left alone, because they were edited or deleted since. */
export async function undoTagReplacement(
	journal: Journal,
	replacement: TagReplacement,
): Promise<number> {
	const invertEdit = ({ texts }: RecordState, entryId: string): EntryEdit | null => {
		const edit = replacement.get(entryId);
		if (!edit?.textPairs.every(([, after]) => texts.some(({ text }) => text === after)))
			return null;
		return {
			textPairs: edit.textPairs.map(([before, after]) => [after, before]),
			detachedTags: edit.attachedTags,
			attachedTags: edit.detachedTags,
		};
	};
	const undone = await journal.database.write((transaction) =>
		writeEdits(journal, transaction, [...replacement.keys()], invertEdit),
	);
	return replacement.size - undone.size;
}
