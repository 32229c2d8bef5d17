import { partition } from 'es-toolkit/array/partition';

import { describeError } from '@/errors/user-error';

import { createCheckpoint, type TaskOptions } from '../archive/checkpoint';
import { createFileIndex, getBaseName, removeExtension } from './file-index';
import { SourceRefusedError } from './import-error';
import { detectContent } from './readers/detect-content';
import { getUnsupportedReason } from './readers/reader';
import { toWrittenDateTime } from './resolve-date';
import { assertTextSize, readText } from './source-files';
import type { ImportWarning, SourceEntry, SourceFile, SourceKind } from './types';

const TEXT_FILE_NAME = /\.(json|doentry|md|markdown|mdown|mmd|txt|text|jrnl)$/i;
const NO_JOURNAL_MESSAGE =
	'No journal was found. Choose a Yestern backup, an export from Day One, Journey or jrnl, or Markdown or text files.';

export interface SourceJournal {
	readonly kinds: readonly SourceKind[];
	readonly entries: readonly SourceEntry[];
	/** About files and skipped entries. Each entry in `entries` has its own. */
	readonly warnings: readonly ImportWarning[];
}

function isTextFile({ path, isPicked }: SourceFile): boolean {
	return TEXT_FILE_NAME.test(path) || (isPicked && removeExtension(path) === path);
}

/** Reads every entry of another app's export, but no photo. Throws if there is no entry. */
export async function readSource(
	files: readonly SourceFile[],
	deviceZone: string,
	{ signal, onProgress }: TaskOptions,
): Promise<SourceJournal> {
	const passCheckpoint = createCheckpoint(signal);
	const [textFiles, otherFiles] = partition(files, isTextFile);
	textFiles.forEach(assertTextSize);
	const attachments = createFileIndex(otherFiles);
	const kinds = new Set<SourceKind>();
	const entries: SourceEntry[] = [];
	const warnings: ImportWarning[] = [];
	const skipItem = (item: string, error: unknown) => {
		if (error instanceof SourceRefusedError) throw error;
		warnings.push({
			item,
			reason: describeError(error, 'The entry is damaged and cannot be read.'),
		});
	};

	for (const [fileIndex, file] of textFiles.entries()) {
		await passCheckpoint();
		onProgress?.({ completedCount: fileIndex, totalCount: textFiles.length });
		const content = await readText(file)
			.then((text) => detectContent(text, { file, attachments, deviceZone }))
			.catch((error: unknown) => skipItem(file.path, error));
		if (!content) continue;
		for (const [index, readEntry] of content.entryReaders.entries()) {
			await passCheckpoint();
			try {
				const entry = readEntry();
				// A date that reads both ways is valid in either order.
				if ('source' in entry.date) toWrittenDateTime(entry.date, 'day-first');
				entries.push(entry);
				kinds.add(content.kind);
			} catch (error) {
				const isOnlyEntry = content.entryReaders.length === 1;
				skipItem(
					isOnlyEntry ? file.path : `Entry ${index + 1} of ${getBaseName(file.path)}`,
					error,
				);
			}
		}
	}

	if (entries.length === 0) {
		const [first] = warnings;
		throw new SourceRefusedError(first ? `${first.item}: ${first.reason}` : NO_JOURNAL_MESSAGE);
	}
	for (const { path } of attachments.listUnreferencedFiles()) {
		warnings.push({
			item: path,
			reason: getUnsupportedReason(path) ?? 'No entry uses this file.',
		});
	}
	return { kinds: [...kinds], entries, warnings };
}
