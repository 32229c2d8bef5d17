import { z } from 'zod';

import type { DraftStore } from '@/platform/draft-store/types';

import type { Journal } from '../journal';
import { recordStateSchema } from '../record/record-schema';
import { recoverDrafts } from './editor-session';

const snapshotSchema = z.object({ entryId: z.string(), state: recordStateSchema });

/** Moves the snapshots in `draftStore` into the journal. */
export async function recoverStoredDrafts(
	journal: Journal,
	draftStore: DraftStore | null,
): Promise<void> {
	const snapshots =
		draftStore?.listDrafts().map((json) => snapshotSchema.parse(JSON.parse(json))) ?? [];
	await recoverDrafts(journal, snapshots);
	for (const { entryId } of snapshots) draftStore?.removeDraft(entryId);
}
