import { chunk } from 'es-toolkit/array/chunk';

import { describeError } from '@/errors/user-error';

import type { Checkpoint, TaskOptions } from '../../archive/checkpoint';
import {
	BACKUP_VERSION,
	backupHeaderSchema,
	type BackupRecord,
	backupRecordSchema,
	type Manifest,
	MANIFEST_PATH,
	manifestSchema,
	PHOTO_DIRECTORY,
	recordFileSchema,
} from '../../backup/backup-format';
import { createFileIndex, getBaseName } from '../file-index';
import { ImportError, SourceRefusedError } from '../import-error';
import { parseJson, readText } from '../source-files';
import type { ImportWarning, SourceFile } from '../types';

const PAGE_SIZE = 100;

export interface Backup {
	readonly manifest: Manifest;
	findRecordFile(path: string): SourceFile | undefined;
	findPhotoFile(photoId: string): SourceFile | undefined;
}

/** Null if `files` are not a backup. */
export async function findBackup(
	files: readonly SourceFile[],
	pickedCount: number,
): Promise<Backup | null> {
	const candidates = files.filter(
		({ path }) => getBaseName(path).toLowerCase() === MANIFEST_PATH,
	);
	for (const file of candidates) {
		// An unreadable file is named by the importers, which try it next.
		const document = await readText(file)
			.then(parseJson)
			.catch(() => null);
		const header = backupHeaderSchema.safeParse(document).data;
		if (!header) continue;
		if (header.version > BACKUP_VERSION) {
			throw new SourceRefusedError(
				'This backup was made by a newer version of Yestern. Update the app to restore it.',
			);
		}
		if (file.isPicked) return null;
		if (pickedCount > 1 || candidates.length > 1) {
			throw new SourceRefusedError('Restore one backup at a time, without other files.');
		}
		const manifest = manifestSchema.safeParse(document).data;
		if (!manifest) throw new SourceRefusedError(`This backup’s ${MANIFEST_PATH} is damaged.`);
		const index = createFileIndex(files);
		return {
			manifest,
			findRecordFile: (path) => index.findFile(file, path),
			findPhotoFile: (photoId) => index.findFile(file, `${PHOTO_DIRECTORY}/${photoId}`),
		};
	}
	return null;
}

async function readRecordFile(file: SourceFile | undefined): Promise<unknown[]> {
	if (!file) throw new ImportError('The file is missing from the backup.');
	return recordFileSchema.parse(parseJson(await readText(file))).records;
}

interface ReadOptions extends Pick<TaskOptions, 'onProgress'> {
	/** Receives each file and record that cannot be read. */
	readonly warnings: ImportWarning[];
	readonly passCheckpoint: Checkpoint;
}

/** Yields the valid records in pages, holding one record file in memory at a time. */
export async function* iterateRecordPages(
	{ manifest: { recordFiles }, findRecordFile }: Backup,
	{ warnings, passCheckpoint, onProgress }: ReadOptions,
): AsyncGenerator<BackupRecord[]> {
	for (const [fileIndex, path] of recordFiles.entries()) {
		onProgress?.({ completedCount: fileIndex, totalCount: recordFiles.length });
		const values = await readRecordFile(findRecordFile(path)).catch((error: unknown) => {
			warnings.push({
				item: `The entries in ${path}`,
				reason: describeError(error, 'The file is damaged.'),
			});
			return [];
		});
		for (const page of chunk([...values.entries()], PAGE_SIZE)) {
			await passCheckpoint();
			yield page.flatMap(([index, value]) => {
				const record = backupRecordSchema.safeParse(value).data;
				if (!record)
					warnings.push({
						item: `Entry ${index + 1} of ${path}`,
						reason: 'The entry is damaged and cannot be read.',
					});
				return record ?? [];
			});
		}
	}
}
