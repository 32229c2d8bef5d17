import type { EntryDate } from '@/types/entry';

import type { EntryFields } from '../entry/entry-fields';
import type { WrittenDate } from './written-date';

export type SourceKind = 'backup' | 'day-one' | 'day-one-classic' | 'journey' | 'jrnl' | 'markdown';
export type DateOrder = 'day-first' | 'month-first';

/** A picked file, or a file inside a picked archive. */
export interface SourceFile {
	/** NFC, with forward slashes. */
	readonly path: string;
	readonly byteCount: number;
	readonly isPicked: boolean;
	readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Something that was skipped or changed. Both strings are shown to the writer. */
export interface ImportWarning {
	readonly item: string;
	readonly reason: string;
}

export interface InlinePhoto {
	readonly file: SourceFile;
	readonly caption: string;
}

/** What every reader produces. */
export interface SourceEntry {
	/** Stable across exports. Without it, the entry is identified by its date and content. */
	readonly id?: string;
	readonly date: EntryDate | WrittenDate;
	/** Markdown and photos, in order. */
	readonly body: readonly (string | InlinePhoto)[];
	/** Further photos; those also in `body` are not repeated. */
	readonly photos: readonly SourceFile[];
	/** As the source spells them. */
	readonly tags: readonly string[];
	readonly fields: EntryFields;
	readonly warnings: readonly ImportWarning[];
}

export interface ImportChoices {
	/** The writer's answer for dates such as 09.06.2013. */
	readonly dateOrder: DateOrder | null;
	/** Whether a restore brings back entries that were deleted since the backup. */
	readonly shouldRevive: boolean;
}

export interface ImportPreview {
	readonly kinds: readonly SourceKind[];
	/** In the source. */
	readonly entryCount: number;
	readonly photoCount: number;
	/** Entries that the journal already holds. */
	readonly existingCount: number;
	/** Entries of a backup that were deleted since it was made. */
	readonly deletedCount: number;
	/** The first and last local day. */
	readonly dayRange: readonly [string, string] | null;
	readonly requiredByteCount: number;
	/** A date that reads both ways, if the source itself does not settle the order. */
	readonly ambiguousDate: WrittenDate | null;
	readonly warnings: readonly ImportWarning[];
}

export interface ImportTotals {
	addedCount: number;
	updatedCount: number;
	existingCount: number;
	photoCount: number;
	readonly warnings: ImportWarning[];
}

export interface ImportReport extends Readonly<ImportTotals> {
	readonly importId: string;
	/** What was imported before a cancellation or failure stays, and can be undone. */
	readonly outcome: 'finished' | 'cancelled' | 'failed';
	readonly error?: unknown;
}
