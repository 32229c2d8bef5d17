import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { createDraft, openEditorSession, recoverDrafts } from '../entry/editor-session';
import { loadEntry } from '../entry/entry-store';
import { eraseJournal } from '../erase-journal';
import { createAutosaver } from './autosaver';
import { retainUntilSaved, takeRetainedAutosaver } from './unsaved-editors';

const STORAGE_ERROR = new Error('SQLITE_FULL');

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function openEditor({ text, prefill } = {}) {
	const journal = await openTestJournal();
	const entryId = text
		? await addTestEntry(journal, text)
		: await createDraft(journal, { date: toEntryDate('2026-03-01T10:00Z'), source: 'phone' });
	const drafts = new Map();
	const draftStore = {
		writeDraft: (id, json) => drafts.set(id, json),
		removeDraft: (id) => drafts.delete(id),
	};
	const autosaver = createAutosaver(
		await openEditorSession(journal, entryId),
		draftStore,
		prefill,
	);
	const readStoredText = async () => (await loadEntry(journal, entryId))?.text;
	const failWrites = () => vi.spyOn(journal.database, 'write').mockRejectedValue(STORAGE_ERROR);
	return { journal, entryId, drafts, draftStore, autosaver, readStoredText, failWrites };
}

test('typing for a minute without a pause never leaves more than 2 s unsaved', async () => {
	const { autosaver, readStoredText } = await openEditor();

	for (let length = 1; length <= 600; length += 1) {
		autosaver.setText('a'.repeat(length));
		await vi.advanceTimersByTimeAsync(100);
		expect(length - (await readStoredText()).length).toBeLessThan(20);
	}
});

test('a flush leaves a recoverable snapshot until its write commits', async () => {
	const { journal, autosaver, drafts, readStoredText } = await openEditor();
	vi.spyOn(journal.database, 'write').mockReturnValueOnce(new Promise(() => {}));
	autosaver.setText('good night');
	void autosaver.flush();

	await recoverDrafts(
		journal,
		[...drafts.values()].map((json) => JSON.parse(json)),
	);
	expect(await readStoredText()).toBe('good night');
	await autosaver.flush();
	expect(drafts.size).toBe(0);
});

test('a full draft store does not prevent the save', async () => {
	const { autosaver, draftStore, readStoredText } = await openEditor();
	draftStore.writeDraft = () => {
		throw new Error('QuotaExceededError');
	};
	autosaver.setText('kept');
	await autosaver.flush();

	expect(await readStoredText()).toBe('kept');
});

test('a failed close keeps the text, reports the error and retries', async () => {
	const { autosaver, failWrites, readStoredText } = await openEditor();
	const failure = failWrites();
	autosaver.setText('kept');

	expect(await autosaver.close()).toBeNull();
	expect(autosaver.getError()).toBe(STORAGE_ERROR);
	failure.mockRestore();
	await vi.advanceTimersByTimeAsync(2000);
	expect(autosaver.getError()).toBeNull();
	expect(await readStoredText()).toBe('kept');
});

test('an untouched prompt creates no entry, and an answered one is kept', async () => {
	const untouched = await openEditor({ prefill: 'What went well?\n\n' });
	const answered = await openEditor({ prefill: 'What went well?\n\n' });
	answered.autosaver.setText(`${answered.autosaver.getText()}Lunch.`);
	await untouched.autosaver.flush();

	expect(await untouched.autosaver.close()).toBe('discarded');
	expect(await untouched.readStoredText()).toBeUndefined();
	expect(await answered.autosaver.close()).toBe('saved');
	expect(await answered.readStoredText()).toBe('What went well?\n\nLunch.');
});

test('closing twice writes once, unless the text changed in between', async () => {
	const { journal, autosaver, readStoredText } = await openEditor({ text: 'old' });
	const write = vi.spyOn(journal.database, 'write');
	autosaver.setText('');

	expect([await autosaver.close(), await autosaver.close()]).toEqual(['trashed', 'trashed']);
	expect(write).toHaveBeenCalledOnce();
	autosaver.setText('late');
	expect(await autosaver.close()).toBe('saved');
	expect(await readStoredText()).toBe('late');
});

test('a reopened editor takes over text that could not be saved', async () => {
	const { journal, entryId, autosaver, failWrites } = await openEditor();
	failWrites();
	autosaver.setText('unsaved');
	await autosaver.close();
	const retention = retainUntilSaved(journal, autosaver);
	await vi.advanceTimersByTimeAsync(5000);

	expect(takeRetainedAutosaver(entryId)?.getText()).toBe('unsaved');
	await retention;
	expect(takeRetainedAutosaver(entryId)).toBeUndefined();
});

test('retained text is not written into an erased journal', async () => {
	const { journal, autosaver, drafts, failWrites, readStoredText } = await openEditor();
	const failure = failWrites();
	autosaver.setText('private');
	await autosaver.close();
	const retention = retainUntilSaved(journal, autosaver);
	failure.mockRestore();
	await eraseJournal(journal);
	await retention;
	await vi.advanceTimersByTimeAsync(5000);

	expect(await readStoredText()).toBeUndefined();
	expect(drafts.size).toBe(0);
});
