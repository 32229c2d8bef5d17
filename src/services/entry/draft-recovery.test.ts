import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { createAutosaver } from '../editor/autosaver';
import { eraseJournal } from '../erase-journal';
import { startDraftRecovery } from './draft-recovery';
import { openEditorSession } from './editor-session';
import { loadEntry } from './entry-store';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Leaves a snapshot of unsaved text, then launches while storage is still full. */
async function launchWithFullStorage(drafts = new Map()) {
	const journal = await openTestJournal();
	const entryId = await addTestEntry(journal, 'saved');
	const draftStore = {
		writeDraft: (draftId, json) => drafts.set(draftId, json),
		removeDraft: (draftId) => drafts.delete(draftId),
		listDrafts: () => [...drafts],
	};
	const openEditor = async () =>
		createAutosaver(await openEditorSession(journal, entryId), draftStore);
	const autosaver = await openEditor();
	const failure = vi.spyOn(journal.database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));
	autosaver.setText('saved and unsaved');
	await autosaver.flush();
	vi.clearAllTimers();

	const onFailure = vi.fn();
	await startDraftRecovery(journal, draftStore, onFailure);
	await vi.advanceTimersToNextTimerAsync();
	expect(onFailure).toHaveBeenCalledOnce();
	failure.mockRestore();
	const readTexts = async () => (await loadEntry(journal, entryId))?.texts.toSorted();
	return { journal, drafts, openEditor, readTexts };
}

it('stores the text once there is space, although the entry was opened and closed', async () => {
	const { drafts, openEditor, readTexts } = await launchWithFullStorage();
	await (await openEditor()).close();
	await vi.runAllTimersAsync();
	expect(await readTexts()).toEqual(['saved and unsaved']);
	expect(drafts.size).toBe(0);
});

it('keeps both texts if the entry was edited before the recovery', async () => {
	const { openEditor, readTexts } = await launchWithFullStorage();
	const autosaver = await openEditor();
	autosaver.setText('saved again');
	await autosaver.close();
	await vi.runAllTimersAsync();
	expect(await readTexts()).toEqual(['saved again', 'saved and unsaved']);
});

it('leaves an unreadable snapshot, and recovers the others', async () => {
	const { drafts, readTexts } = await launchWithFullStorage(new Map([['damaged', '{"entry']]));
	await vi.runAllTimersAsync();
	expect(await readTexts()).toEqual(['saved and unsaved']);
	expect([...drafts.keys()]).toEqual(['damaged']);
});

it('removes the snapshots on erase', async () => {
	const { journal, drafts, readTexts } = await launchWithFullStorage();
	await eraseJournal(journal);
	expect(drafts.size).toBe(0);
	await vi.runAllTimersAsync();
	expect(await readTexts()).toBeUndefined();
});
