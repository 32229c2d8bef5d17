import { not } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';

import { entries } from '@/db/schema/entries';
import type { Entry } from '@/types/entry';
import { PHOTO_PATTERN } from '@common/markdown/rules/photos';
import { toLocalDateTime } from '@common/time-zone';

import { createArchiveWriter } from '../archive/archive-writer';
import { createCheckpoint } from '../archive/checkpoint';
import { loadEntries } from '../entry/entry-store';
import type { Journal } from '../journal';
import { formatFrontMatter } from './front-matter';
import { createPhotoWriter } from './photo-writer';
import type { ArchiveOptions, ArchiveResult } from './types';

const PAGE_SIZE = 50;
const CONFLICT_SEPARATOR = '\n\n---\n\n*Another version of this entry:*\n\n';

async function listLiveEntryIds({ database }: Journal): Promise<string[]> {
	const rows = await database.orm
		.select({ id: entries.id })
		.from(entries)
		.where(not(entries.deleted))
		.orderBy(entries.sortKey);
	return rows.map(({ id }) => id);
}

function formatMarkdownFile(entry: Entry, photoPaths: ReadonlyMap<string, string>): string {
	const text = entry.texts
		.join(CONFLICT_SEPARATOR)
		.replace(PHOTO_PATTERN, (_source, caption: string, photoId: string) => {
			const path = photoPaths.get(photoId.toLowerCase());
			return path ? `![${caption}](${path})` : caption;
		});
	return `${formatFrontMatter(entry, [...photoPaths.values()])}\n${text}\n`;
}

/** Writes a zip with one Markdown file for each entry, named by its local time, and the photos. */
export async function writeMarkdownArchive(
	journal: Journal,
	{ entryIds, write, readPhoto, onProgress, signal }: ArchiveOptions,
): Promise<ArchiveResult> {
	const passCheckpoint = createCheckpoint(signal);
	const archive = await createArchiveWriter(write, passCheckpoint);
	const photoWriter = createPhotoWriter(archive, readPhoto);
	const ids = entryIds ?? (await listLiveEntryIds(journal));
	const nameCounts = new Map<string, number>();
	let entryCount = 0;
	for (const pageIds of chunk(ids, PAGE_SIZE)) {
		for (const entry of await loadEntries(journal, pageIds)) {
			const photoPaths = await photoWriter.addEntryPhotos(entry.id, entry);
			const name = toLocalDateTime(entry.createdAt, entry.timeZone).replace(
				/T(\d+):(\d+).*/,
				'-$1$2',
			);
			const nameCount = (nameCounts.get(name) ?? 0) + 1;
			nameCounts.set(name, nameCount);
			await archive.addText(
				nameCount === 1 ? `${name}.md` : `${name} (${nameCount}).md`,
				formatMarkdownFile(entry, photoPaths),
			);
			entryCount++;
			onProgress?.({ completedCount: entryCount, totalCount: ids.length });
		}
	}
	await archive.close();
	return { entryCount, ...photoWriter.getTotals() };
}
