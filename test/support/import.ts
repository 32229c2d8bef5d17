import { entries } from '@/db/schema/entries';
import { wrapBlob } from '@/platform/import-files/blob-file';
import type { PickedFile } from '@/platform/import-files/types';
import { createArchiveWriter } from '@/services/archive/archive-writer';
import type { ArchiveOptions } from '@/services/backup/types';
import { writeBackup } from '@/services/backup/write-backup';
import { loadEntries } from '@/services/entry/entry-store';
import { runImport } from '@/services/import/import-run';
import { DEFAULT_CHOICES, openImport } from '@/services/import/open-import';
import { listSourceFiles } from '@/services/import/source-files';
import type { ImportChoices } from '@/services/import/types';
import type { PhotoLibrary } from '@/services/photo/photo-library';
import { readBestPhoto } from '@/services/photo/read-photo';

import { openTestJournal } from './journal';
import { createTestPhotoLibrary } from './photos';

/** File contents by name or path. */
export type FileTree = Record<string, string | Uint8Array>;

export async function openTestLibrary() {
	return createTestPhotoLibrary(await openTestJournal());
}

export function toPickedFiles(files: FileTree): PickedFile[] {
	return Object.entries(files).map(([name, content]) =>
		wrapBlob(name, new Blob([Buffer.from(content)])),
	);
}

export async function createZip(files: FileTree): Promise<Buffer> {
	const chunks: Uint8Array[] = [];
	const archive = await createArchiveWriter(
		async (chunk) => void chunks.push(chunk),
		async () => undefined,
	);
	for (const [path, content] of Object.entries(files)) {
		await (typeof content === 'string'
			? archive.addText(path, content)
			: archive.addBinary(path, content));
	}
	await archive.close();
	return Buffer.concat(chunks);
}

export async function extractZip(zip: Uint8Array): Promise<Record<string, Buffer>> {
	const files = await listSourceFiles(
		toPickedFiles({ 'archive.zip': zip }),
		async () => undefined,
	);
	return Object.fromEntries(
		await Promise.all(
			files.map(async (file) => [file.path, Buffer.from(await file.readBytes())]),
		),
	);
}

export async function planFiles(
	{ journal }: PhotoLibrary,
	files: FileTree,
	choices?: Partial<ImportChoices>,
) {
	const createPlan = await openImport(journal, toPickedFiles(files));
	return createPlan({ ...DEFAULT_CHOICES, ...choices });
}

export async function importFileTree(
	library: PhotoLibrary,
	files: FileTree,
	choices?: Partial<ImportChoices>,
) {
	const plan = await planFiles(library, files, choices);
	const report = await runImport(library, plan, { sourceName: Object.keys(files).join() });
	if (report.outcome === 'failed') throw report.error;
	return { ...report, preview: plan.preview };
}

/** Oldest first, Trash included. */
export async function listAllEntries({ journal }: Pick<PhotoLibrary, 'journal'>) {
	const rows = await journal.database.orm
		.select({ id: entries.id })
		.from(entries)
		.orderBy(entries.sortKey);
	return loadEntries(
		journal,
		rows.map(({ id }) => id),
	);
}

/** Imports `files` into an empty journal. */
export async function importIntoEmptyJournal(files: FileTree, choices?: Partial<ImportChoices>) {
	const library = await openTestLibrary();
	const report = await importFileTree(library, files, choices);
	return { ...report, library, entries: await listAllEntries(library) };
}

export async function exportArchive(
	library: PhotoLibrary,
	options?: Partial<ArchiveOptions>,
	writeArchive = writeBackup,
) {
	const chunks: Uint8Array[] = [];
	const result = await writeArchive(library.journal, {
		write: async (chunk) => void chunks.push(chunk),
		readPhoto: async (photoId) => (await readBestPhoto(library, photoId))?.bytes ?? null,
		...options,
	});
	return { ...result, zip: Buffer.concat(chunks) };
}
