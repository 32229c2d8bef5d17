import { chunk } from 'es-toolkit/array/chunk';

import type { Entry } from '@/types/entry';
import type { StylesheetOptions } from '@common/document/stylesheet';
import type { DocumentEntry, DocumentLocale } from '@common/document/types';

import { createCheckpoint, type TaskOptions } from '../archive/checkpoint';
import { loadEntries } from '../entry/entry-store';
import type { Journal } from '../journal';

const BATCH_SIZE = 100;

export interface OutgoingPhoto {
	readonly bytes: Uint8Array;
	readonly width: number;
	readonly height: number;
}

/** The entries of a document and what is needed to render them. */
export interface ExportSource extends TaskOptions {
	readonly journal: Journal;
	/** Oldest first. */
	readonly entryIds: readonly string[];
	readonly locale: DocumentLocale;
	readonly style: StylesheetOptions;
	/** Renders an upright JPEG without metadata. Null if the photo is unavailable. */
	readonly renderPhoto: (photoId: string, maxEdge: number) => Promise<OutgoingPhoto | null>;
}

export type EntryDay = Pick<Entry, 'createdAt' | 'timeZone' | 'localDay'>;

/** Loads the entries a batch at a time, reports progress, and rejects once `signal` is aborted. */
export async function* iterateEntries({
	journal,
	entryIds,
	signal,
	onProgress,
}: ExportSource): AsyncGenerator<Entry> {
	const passCheckpoint = createCheckpoint(signal);
	let completedCount = 0;
	for (const batchIds of chunk(entryIds, BATCH_SIZE)) {
		for (const entry of await loadEntries(journal, batchIds)) {
			await passCheckpoint();
			yield entry;
			onProgress?.({ completedCount: ++completedCount, totalCount: entryIds.length });
		}
	}
}

/** For `recipient`, coordinates and the other versions of a conflict are left out. */
export function toDocumentEntry(entry: Entry, audience: 'writer' | 'recipient'): DocumentEntry {
	const { text, texts, createdAt, timeZone, context, starred, manualTags, photos } = entry;
	const content = {
		text,
		createdAt,
		timeZone,
		tags: manualTags,
		photoIds: photos.map(({ id }) => id),
	};
	return audience === 'writer'
		? { ...content, context, starred, otherTexts: texts.slice(1) }
		: { ...content, context: { ...context, lat: null, lng: null } };
}

/** A file name without its extension. It holds dates only, never the writer's text. */
export function formatBaseName(days: readonly EntryDay[]): string {
	const bounds = [...days.slice(0, 1), ...days.slice(-1)].map(({ localDay }) => localDay);
	return `yestern-${[...new Set(bounds)].join('-to-')}`;
}
