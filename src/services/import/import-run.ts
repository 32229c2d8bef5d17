import type { Transaction } from '@/db/database';
import type { RecordState } from '@/types/record';

import {
	AbortError,
	type Checkpoint,
	createCheckpoint,
	type TaskOptions,
} from '../archive/checkpoint';
import { MAX_PHOTO_BYTES, PhotoError } from '../photo/photo-error';
import type { PhotoLibrary } from '../photo/photo-library';
import { type NewPhoto, storePhoto, type StorePhotoOptions } from '../photo/store-photo';
import { loadRecords, type RecordChange, writeRecords } from '../record/record-store';
import { ImportError } from './import-error';
import { type ImportIdentity, logAddedEntries } from './import-log';
import type { ImportPreview, ImportReport, ImportTotals, SourceFile } from './types';

/** Records for each transaction. */
const BATCH_SIZE = 400;
/** The database's bytes for each character of text, with its derived tables and search index. */
export const STORED_BYTES_PER_CHARACTER = 4;

/** Where a record is counted; null for one that is not an entry. */
export type RecordOutcome = 'addedCount' | 'updatedCount' | 'existingCount' | null;

export interface PendingRecord {
	readonly id: string;
	/** Runs inside the write queue. Returning `local` as `state` writes nothing. */
	resolveState(
		local: RecordState | undefined,
		transaction: Transaction,
	): { readonly state: RecordState; readonly outcome: RecordOutcome };
}

/** What an importer and the restore write through. */
export interface ImportRun {
	readonly warnings: ImportTotals['warnings'];
	readonly passCheckpoint: Checkpoint;
	/** Stores a photo, or warns under the name from `describeItem` and returns null. */
	addPhoto(
		file: SourceFile,
		describeItem: () => string,
		options: StorePhotoOptions,
	): Promise<NewPhoto | null>;
	/** Queues a record for the next transaction. */
	addRecord(record: PendingRecord): Promise<void>;
	countExistingEntry(): void;
	advanceProgress(): void;
}

export interface ImportPlan {
	readonly preview: ImportPreview;
	writeEntries(run: ImportRun): Promise<void>;
}

function commitRecords(
	{ journal }: PhotoLibrary,
	identity: ImportIdentity,
	batch: ReadonlyMap<string, PendingRecord>,
	erasure: AbortSignal,
): Promise<RecordOutcome[]> {
	return journal.database.write(async (transaction) => {
		if (erasure.aborted) throw new AbortError('journal was erased during the import');
		const stored = await loadRecords(journal, [...batch.keys()]);
		const results = [...batch.values()].map(({ id, resolveState }) => {
			const previous = stored.get(id);
			return { id, previous, ...resolveState(previous?.state, transaction) };
		});
		const changes: RecordChange[] = results.filter(
			({ previous, state }) => state !== previous?.state,
		);
		await writeRecords(journal, transaction, changes);
		await logAddedEntries(
			journal,
			transaction,
			identity,
			results.filter(({ outcome }) => outcome === 'addedCount'),
		);
		return results.map(({ outcome }) => outcome);
	});
}

/** Carries out `plan`. It never rejects: the report says how far it came. */
export async function runImport(
	library: PhotoLibrary,
	{ preview, writeEntries }: ImportPlan,
	{ sourceName, signal, onProgress }: TaskOptions & { readonly sourceName: string },
): Promise<ImportReport> {
	const { journal } = library;
	const identity = {
		id: journal.generateId(),
		sourceName,
		startedAt: journal.getTime(),
		isRestore: preview.kinds.includes('backup'),
	};
	const totals: ImportTotals = {
		addedCount: 0,
		updatedCount: 0,
		existingCount: 0,
		photoCount: 0,
		warnings: [],
	};
	const erasure = new AbortController();
	const handleErased = () => erasure.abort();
	let pendingRecords = new Map<string, PendingRecord>();
	let completedCount = 0;

	async function flushRecords(): Promise<void> {
		const batch = pendingRecords;
		pendingRecords = new Map();
		for (const outcome of await commitRecords(library, identity, batch, erasure.signal)) {
			if (outcome) totals[outcome]++;
		}
	}

	const run: ImportRun = {
		warnings: totals.warnings,
		passCheckpoint: createCheckpoint(signal),
		async addPhoto(file, describeItem, options) {
			try {
				if (file.byteCount > MAX_PHOTO_BYTES) throw new PhotoError('tooManyBytes');
				const bytes = await file.readBytes();
				if (erasure.signal.aborted)
					throw new AbortError('journal was erased during the import');
				const photo = await storePhoto(library, bytes, options);
				totals.photoCount++;
				return photo;
			} catch (error) {
				// Any other error, such as full storage, would fail every later photo too.
				if (!(error instanceof PhotoError || error instanceof ImportError)) throw error;
				totals.warnings.push({ item: describeItem(), reason: error.message });
				return null;
			}
		},
		async addRecord(record) {
			if (pendingRecords.has(record.id)) await flushRecords();
			pendingRecords.set(record.id, record);
			if (pendingRecords.size >= BATCH_SIZE) await flushRecords();
		},
		countExistingEntry: () => totals.existingCount++,
		advanceProgress: () =>
			onProgress?.({ completedCount: ++completedCount, totalCount: preview.entryCount }),
	};

	journal.events.on('erased', handleErased);
	try {
		await writeEntries(run).finally(flushRecords);
		return { ...totals, importId: identity.id, outcome: 'finished' };
	} catch (error) {
		return {
			...totals,
			importId: identity.id,
			outcome: error instanceof AbortError ? 'cancelled' : 'failed',
			error,
		};
	} finally {
		journal.events.off('erased', handleErased);
	}
}
