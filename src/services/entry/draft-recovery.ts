import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import type { DraftStore } from '@/platform/draft-store/types';

import { type Journal, subscribeToEvent } from '../journal';
import { recordStateSchema } from '../record/record-schema';
import { recoverDrafts, writeSnapshot } from './editor-session';

const RETRY_INTERVAL_MS = 2000;

const snapshotSchema = z.object({ entryId: z.string(), state: recordStateSchema });

/** A snapshot that cannot be read is left in the store. */
function listSnapshots(draftStore: DraftStore | null) {
	return (draftStore?.listDrafts() ?? []).flatMap(([draftId, json]) => {
		const [, snapshot] = attempt(() => snapshotSchema.parse(JSON.parse(json)));
		return snapshot ? [{ ...snapshot, draftId }] : [];
	});
}

/**
 * Moves the snapshots in `draftStore` into the journal. If that fails, as with full storage, it
 * retries until the returned function is called, and reports each failed retry to `onFailure`.
 */
export async function startDraftRecovery(
	journal: Journal,
	draftStore: DraftStore | null,
	onFailure: (error: unknown) => void,
): Promise<() => void> {
	const snapshots = new Set(listSnapshots(draftStore));
	const controller = new AbortController();

	async function storeSnapshots(): Promise<void> {
		for (const snapshot of snapshots) {
			if (controller.signal.aborted) return;
			await writeSnapshot(journal, snapshot, 'local');
			draftStore?.removeDraft(snapshot.draftId);
			snapshots.delete(snapshot);
		}
	}

	function scheduleRetry(): void {
		const handleFailure = (error: unknown) => {
			onFailure(error);
			scheduleRetry();
		};
		setTimeout(() => storeSnapshots().catch(handleFailure), RETRY_INTERVAL_MS);
	}

	subscribeToEvent(journal, 'erased', controller.signal, () => {
		snapshots.clear();
		for (const [draftId] of draftStore?.listDrafts() ?? []) draftStore?.removeDraft(draftId);
	});
	try {
		await recoverDrafts(journal, [...snapshots]);
		for (const { draftId } of snapshots) draftStore?.removeDraft(draftId);
	} catch {
		// Not `recoverDrafts` again, which would remove the draft of an editor opened since.
		scheduleRetry();
	}
	return () => controller.abort();
}
