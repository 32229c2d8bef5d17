import { beforeEach, describe, expect, it, vi } from 'vitest';

import { entryRevisions } from '@/db/schema/entries';

import { addTestEntry, openTestJournal, toEntryDate } from '../../../test/support/journal';
import { openNodeConnection } from '../../../test/support/node-sqlite';
import { loadRecord } from '../record/record-store';
import { listTags } from '../tag/tag-list';
import { createDraft, openEditorSession, recoverDrafts } from './editor-session';
import { listEntryPage } from './entry-list';
import { loadEntry, updateEntries } from './entry-store';
import {
	attachPhotos,
	backfillEntryFields,
	moveToTrash,
	purgeFromTrash,
	replaceEntryText,
} from './entry-updates';

const photo = { id: 'photo-1', width: 4, height: 3, exif: {} };
let journal;
let connection;

beforeEach(async () => {
	connection = openNodeConnection();
	journal = await openTestJournal({ connection });
});

const openDraft = async () =>
	openEditorSession(
		journal,
		await createDraft(journal, { date: toEntryDate('2026-02-26T10:00Z'), source: 'phone' }),
	);
const openExisting = async (text, values?) =>
	openEditorSession(journal, await addTestEntry(journal, text, values));
const listRevisionTexts = async () =>
	(await journal.database.orm.select().from(entryRevisions)).map(({ text }) => text);

describe('a new entry', () => {
	it('is neither listed nor pending until it has text', async () => {
		const session = await openDraft();
		await updateEntries(journal, [session.entryId], backfillEntryFields({ steps: 12 }));
		expect(await listEntryPage(journal)).toEqual([]);
		expect((await loadRecord(journal, session.entryId)).isPending).toBe(false);
		await session.save('Hello #First');
		expect(await listEntryPage(journal)).toMatchObject([
			{ preview: 'Hello #First', tags: ['first'] },
		]);
		expect(await loadEntry(journal, session.entryId)).toMatchObject({
			isPending: true,
			context: { steps: 12 },
		});
	});

	it.each([[[]], [['typed']]])(
		'is discarded when closed blank after saves %j',
		async (savedTexts) => {
			const session = await openDraft();
			for (const text of savedTexts) await session.save(text);
			expect(await session.close(' \n')).toBe('discarded');
			expect(await loadEntry(journal, session.entryId)).toBeNull();
		},
	);

	it.each(['', 'caption'])(
		'is kept with a photo and the text %j, without a conflict',
		async (text) => {
			const session = await openDraft();
			await updateEntries(journal, [session.entryId], attachPhotos([photo]));
			expect(await session.close(text)).toBe('saved');
			expect(await loadEntry(journal, session.entryId)).toMatchObject({
				texts: [text],
				photos: [photo],
			});
		},
	);

	it('derives one tag from a hashtag typed across saves, and none after its removal', async () => {
		const session = await openDraft();
		for (const text of ['#va', '#vaca', '#vacation']) {
			await session.save(text);
			expect(await listTags(journal)).toEqual([{ tag: text.slice(1), entryCount: 1 }]);
		}
		await session.close('home');
		expect(await listTags(journal)).toEqual([]);
	});
});

describe('an existing entry', () => {
	it('goes to Trash with its last whole text when cleared', async () => {
		const session = await openExisting('a long evening');
		await session.save('a long');
		expect(await session.close('')).toBe('trashed');
		expect(await loadEntry(journal, session.entryId)).toMatchObject({
			deleted: true,
			texts: ['a long evening'],
		});
	});

	it('keeps a version that arrived while the editor was open', async () => {
		const session = await openExisting('base');
		await updateEntries(journal, [session.entryId], replaceEntryText('remote', ['base']));
		await session.close('local');
		expect((await loadEntry(journal, session.entryId)).texts.toSorted()).toEqual([
			'local',
			'remote',
		]);
	});

	it('returns with its fields if it was purged while the editor was open', async () => {
		const session = await openExisting('base', { starred: true });
		await updateEntries(journal, [session.entryId], moveToTrash, purgeFromTrash);
		await session.close('base, continued');
		expect(await loadEntry(journal, session.entryId)).toMatchObject({
			deleted: false,
			starred: true,
			text: 'base, continued',
		});
	});

	it('gets a revision for the session and one for each large removal', async () => {
		const session = await openExisting('first draft');
		for (const text of ['first draft, longer', 'first draft, longer still', 'x'])
			await session.save(text);
		expect(await listRevisionTexts()).toEqual(['first draft', 'first draft, longer still']);
		await updateEntries(journal, [session.entryId], moveToTrash, purgeFromTrash);
		expect(await listRevisionTexts()).toEqual([]);
	});
});

describe('failures', () => {
	it('stores the same text on a retry after a failed save', async () => {
		const session = await openDraft();
		vi.spyOn(connection, 'executeTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
		await expect(session.save('good night')).rejects.toThrow('SQLITE_FULL');
		await session.save('good night');
		expect((await loadEntry(journal, session.entryId)).texts).toEqual(['good night']);
	});

	it('refuses text past the length limit', async () => {
		const session = await openDraft();
		await session.save('a'.repeat(100_000));
		await expect(session.save('a'.repeat(100_001))).rejects.toThrow('100,000');
	});

	it.each([false, true])(
		'recovers an unload snapshot once (its save committed: %s)',
		async (hasCommitted) => {
			const session = await openDraft();
			await session.save('good');
			const snapshot = session.createSnapshot('good night');
			if (hasCommitted) await session.save('good night');
			await recoverDrafts(journal, [snapshot]);
			expect((await loadEntry(journal, session.entryId)).texts).toEqual(['good night']);
		},
	);
});
