import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';

import { entryRevisions } from '@/db/schema/entries';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { keepVersion } from '../conflict/resolve-conflict';
import { openEditorSession } from './editor-session';
import { loadEntry } from './entry-store';
import { restoreRevision } from './restore-revision';
import { countRevisions, listRevisions, MAX_REVISION_BYTES } from './revisions';

const listTexts = async (journal, id) => (await listRevisions(journal, id)).map(({ text }) => text);

it('keeps the text that a restored version replaces', async () => {
	const journal = await openTestJournal();
	const id = await addTestEntry(journal, 'A whole evening of words');
	await (await openEditorSession(journal, id)).save('x');
	await restoreRevision(journal, (await listRevisions(journal, id))[0]);
	expect((await loadEntry(journal, id)).texts).toEqual(['A whole evening of words']);
	expect(await listTexts(journal, id)).toEqual(['x', 'A whole evening of words']);
});

it('keeps the version that sync replaced and the one not chosen in a conflict', async () => {
	const { openDevice } = createSyncAccount();
	const [first, second] = [await openDevice(), await openDevice()];
	const synchronizeBoth = async () => {
		for (const device of [first, second, first]) await device.runSync();
	};
	const id = await addTestEntry(first.journal, 'base');
	await synchronizeBoth();
	await first.editText(id, 'edited');
	await synchronizeBoth();
	await first.editText(id, 'left');
	await second.editText(id, 'right');
	await synchronizeBoth();
	await keepVersion(second.journal, await loadEntry(second.journal, id), 'right');
	expect(await listRevisions(second.journal, id)).toMatchObject([
		{ text: 'left', reason: 'conflict' },
		{ text: 'edited', reason: 'edit' },
		{ text: 'base', reason: 'sync' },
	]);
});

it('keeps the newest 50 versions of an entry', async () => {
	const journal = await openTestJournal();
	const id = await addTestEntry(journal, 'first');
	for (const index of range(60)) await (await openEditorSession(journal, id)).close(`${index}`);
	expect(await listTexts(journal, id)).toEqual(range(58, 8, -1).map(String));
});

it('removes the oldest versions of any entry beyond the total size', async () => {
	const journal = await openTestJournal();
	const byteCounts = { oldest: 6, older: 6, newer: MAX_REVISION_BYTES - 12 };
	for (const [entryId, byteCount] of Object.entries(byteCounts)) {
		const row = {
			entryId,
			replacedAt: 0,
			reason: 'edit' as const,
			text: 'a'.repeat(byteCount),
		};
		await journal.database.orm.insert(entryRevisions).values(row);
	}
	const id = await addTestEntry(journal, '東京');
	await (await openEditorSession(journal, id)).close('Kyoto');
	const entryIds = [...Object.keys(byteCounts), id];
	expect(await Promise.all(entryIds.map((entryId) => countRevisions(journal, entryId)))).toEqual([
		0, 1, 1, 1,
	]);
});
