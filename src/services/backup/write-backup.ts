import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import { isAnyOf } from '@/db/expressions';
import { entries, entryRevisions } from '@/db/schema/entries';
import { records } from '@/db/schema/records';
import type { EntryContent } from '@/types/entry';

import { createArchiveWriter } from '../archive/archive-writer';
import { createCheckpoint } from '../archive/checkpoint';
import { ENTRY_KIND } from '../entry/entry-fields';
import { readEntryContent } from '../entry/read-entry';
import type { Journal } from '../journal';
import { isPurged } from '../record/record-state';
import { loadRecords } from '../record/record-store';
import { listReminders } from '../reminder/reminders';
import {
	BACKUP_FORMAT,
	BACKUP_VERSION,
	type BackupRecord,
	type Manifest,
	MANIFEST_PATH,
} from './backup-format';
import { createPhotoWriter } from './photo-writer';
import type { ArchiveOptions, ArchiveResult } from './types';

const HEADER = { format: BACKUP_FORMAT, version: BACKUP_VERSION } as const;
const PAGE_SIZE = 200;
/** A record file is closed at this many characters, so that parsing one takes about a frame. */
const RECORD_FILE_LENGTH = 1_000_000;

async function* iterateRecords(
	journal: Journal,
	entryIds: readonly string[] | undefined,
): AsyncGenerator<BackupRecord> {
	const { orm } = journal.database;
	const ids =
		entryIds ?? (await orm.select({ id: records.id }).from(records)).map(({ id }) => id);
	for (const pageIds of chunk(ids, PAGE_SIZE)) {
		const revisions = await orm
			.select()
			.from(entryRevisions)
			.where(isAnyOf(entryRevisions.entryId, pageIds))
			.orderBy(entryRevisions.id);
		const histories = groupBy(revisions, ({ entryId }) => entryId);
		for (const { id, state, isDraft } of (await loadRecords(journal, pageIds)).values()) {
			const history = histories[id]?.map(({ replacedAt, reason, text }) => ({
				replacedAt,
				reason,
				text,
			}));
			if (!isDraft) yield { id, state, history };
		}
	}
}

function toPlainEntry(content: EntryContent, photoPaths: ReadonlyMap<string, string>) {
	return {
		createdAt: new Date(content.createdAt).toISOString(),
		timeZone: content.timeZone,
		day: content.localDay,
		text: content.text,
		tags: content.manualTags,
		starred: content.starred,
		inTrash: content.deleted,
		context: content.context,
		photos: [...photoPaths.values()],
	};
}

/** Writes the JSON backup. That of a whole journal holds Trash, every record kind and reminders. */
export async function writeBackup(
	journal: Journal,
	{ entryIds, write, readPhoto, onProgress, signal }: ArchiveOptions,
): Promise<ArchiveResult> {
	const passCheckpoint = createCheckpoint(signal);
	const archive = await createArchiveWriter(write, passCheckpoint);
	const photoWriter = createPhotoWriter(archive, readPhoto);
	const totalCount = entryIds?.length ?? (await journal.database.orm.$count(entries));
	const recordFiles: string[] = [];
	let entryCount = 0;
	let lines: string[] = [];
	let bufferedLength = 0;

	async function flushRecords(): Promise<void> {
		const path = `records/${String(recordFiles.length + 1).padStart(5, '0')}.json`;
		const opening = JSON.stringify(HEADER).slice(0, -1);
		await archive.addText(path, `${opening},"records":[\n${lines.join(',\n')}\n]}\n`);
		recordFiles.push(path);
		lines = [];
		bufferedLength = 0;
	}

	for await (const { id, state, history } of iterateRecords(journal, entryIds)) {
		await passCheckpoint();
		const content =
			state.kind === ENTRY_KIND && !isPurged(state) ? readEntryContent(state) : undefined;
		const entry =
			content && toPlainEntry(content, await photoWriter.addEntryPhotos(id, content));
		const line = JSON.stringify({ id, entry, state, history } satisfies BackupRecord);
		lines.push(line);
		bufferedLength += line.length;
		if (bufferedLength >= RECORD_FILE_LENGTH) await flushRecords();
		if (entry) entryCount++;
		onProgress?.({ completedCount: entryCount, totalCount });
	}
	if (lines.length > 0) await flushRecords();

	const result = { entryCount, ...photoWriter.getTotals() };
	const manifest: Manifest = {
		...HEADER,
		createdAt: new Date(journal.getTime()).toISOString(),
		...result,
		recordFiles,
		reminders: entryIds ? [] : await listReminders(journal),
	};
	await archive.addText(MANIFEST_PATH, JSON.stringify(manifest, null, '\t'));
	await archive.close();
	return result;
}
