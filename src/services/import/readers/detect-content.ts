import { z } from 'zod';

import { backupHeaderSchema } from '../../backup/backup-format';
import { ImportError, SourceRefusedError } from '../import-error';
import { parseJson } from '../source-files';
import { readDayOneEntry } from './day-one';
import { readClassicEntry } from './day-one-classic';
import { readJourneyEntry } from './journey';
import { readJrnlJsonEntry, readJrnlText, startsWithJrnlHeader } from './jrnl';
import { defineObject, foldKey } from './lenient-values';
import { findImplicitDate, readNoteEntry } from './markdown-note';
import { parseNote } from './note-front-matter';
import type { FileContent, ReaderContext } from './reader';

/** `keys` are folded keys that only this kind's entries have. */
const JSON_KINDS = [
	{ kind: 'day-one', keys: ['creationdate', 'richtext', 'uuid'], readEntry: readDayOneEntry },
	{ kind: 'journey', keys: ['datejournal'], readEntry: readJourneyEntry },
	{ kind: 'jrnl', keys: ['body', 'title'], readEntry: readJrnlJsonEntry },
] as const;

const containerSchema = defineObject({ entries: z.unknown().optional() });

function detectJsonContent(document: unknown, context: ReaderContext): FileContent {
	if (backupHeaderSchema.safeParse(document).success) {
		throw new SourceRefusedError(
			'This is only part of a Yestern backup. Choose the whole zip file.',
		);
	}
	const items = [containerSchema.parse(document).entries ?? document].flat();
	if (items.length === 0) throw new ImportError('The file holds no entries.');
	for (const item of items) {
		const itemKeys = typeof item === 'object' ? Object.keys(item ?? {}).map(foldKey) : [];
		const match = JSON_KINDS.find(({ keys }) => keys.some((key) => itemKeys.includes(key)));
		if (!match) continue;
		return {
			kind: match.kind,
			entryReaders: items.map((value) => () => match.readEntry(value, context)),
		};
	}
	throw new ImportError('The file is JSON, but not from Day One, Journey or jrnl.');
}

/** Tells which program wrote `text`, mostly by its content. */
export function detectContent(text: string, context: ReaderContext): FileContent {
	const { path } = context.file;
	if (!/\S/.test(text)) throw new ImportError('The file is empty.');
	if (/\.json$/i.test(path) || /^\s*\{\s*"(metadata|entries|tags|id)"/.test(text)) {
		return detectJsonContent(parseJson(text), context);
	}
	if (/\.doentry$/i.test(path)) {
		return { kind: 'day-one-classic', entryReaders: [() => readClassicEntry(text, context)] };
	}
	const note = parseNote(text);
	const isDatedNote =
		note.frontMatter.date || (!startsWithJrnlHeader(text) && findImplicitDate(path, note.text));
	return (
		(isDatedNote ? null : readJrnlText(text)) ?? {
			kind: 'markdown',
			entryReaders: [() => readNoteEntry(note, context)],
		}
	);
}
