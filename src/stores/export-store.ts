import { create } from 'zustand';

import type { Progress } from '@/services/archive/checkpoint';

export type FileFormat = 'pdf' | 'backup' | 'markdown';
export type MailFormat = 'mail-pdf' | 'mail-html' | 'mail-text';
export type ExportKind = FileFormat | MailFormat | 'print' | 'share';

/** A finished file, print job or draft. */
export interface ExportOutput {
	readonly title: string;
	readonly description?: string;
	/** Opens the share sheet, the print dialog or the mail app, or starts the download. */
	readonly deliver: () => Promise<void>;
}

export interface ExportResult {
	readonly outputs: readonly ExportOutput[];
	/** The entry's local day for each photo that is not in the outputs. */
	readonly missingPhotoDays: readonly string[];
	/** What to do with the outputs, where that is not obvious. */
	readonly instructions?: string;
}

export type ExportStatus =
	| { readonly name: 'running'; readonly progress: Progress | null }
	| { readonly name: 'failed'; readonly message: string }
	| { readonly name: 'finished'; readonly result: ExportResult; readonly isDeliveryDue: boolean };

export interface ExportJob {
	readonly kind: ExportKind;
	readonly directoryName: string;
	readonly controller: AbortController;
	readonly status: ExportStatus;
}

interface ExportState {
	/** It outlives the screens, which the lock unmounts. */
	readonly job: ExportJob | null;
	/** The hand-picked entries that a format is being chosen for. */
	readonly formatMenu: {
		readonly purpose: 'mail' | 'file';
		readonly entryIds: readonly string[];
	} | null;
}

export const useExportStore = create<ExportState>(() => ({ job: null, formatMenu: null }));
