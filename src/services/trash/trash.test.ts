import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { DAY_MS } from '@common/time-zone';

import { addGeneratedEntries } from '../../../dev/generated-journal';
import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { openNodeConnection } from '../../../test/support/node-sqlite';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { openEditorSession } from '../entry/editor-session';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash, purgeFromTrash, restoreFromTrash } from '../entry/entry-updates';
import { updateIndex } from '../search/indexer';
import { findEntries } from '../search/search-entries';
import { compactDatabase } from './compaction';
import { countDaysLeft, listTrashPage } from './trash-list';

// FTS5 omits the prefix that a term shares with the one before it, so only this suffix is sought.
const MARKER = 'zqxjkvwq';

it('removes a purged entry from the bytes of the database and its WAL, across a restart', async () => {
	const directory = mkdtempSync(path.join(tmpdir(), 'yestern-purge-'));
	const openJournal = () =>
		openTestJournal({ connection: openNodeConnection(path.join(directory, 'journal.db')) });
	const listFilesWithMarker = () =>
		readdirSync(directory).filter((name) =>
			readFileSync(path.join(directory, name)).includes(MARKER),
		);
	let journal = await openJournal();
	onTestFinished(async () => {
		await journal.database.close();
		rmSync(directory, { recursive: true });
	});
	const id = await addTestEntry(journal, `first${MARKER} `.repeat(900), {
		tags: [`manual${MARKER}`],
		place: { placeName: `place${MARKER}`, placeId: null },
	});
	await addGeneratedEntries(journal, 400, { seed: 1 });
	await (await openEditorSession(journal, id)).close(`second${MARKER} #inline${MARKER}`);
	const expectedResults = await findEntries(journal, '#travel');

	await updateEntries(journal, [id], moveToTrash);
	await updateEntries(journal, [id], purgeFromTrash);
	await journal.database.close();
	journal = await openJournal();
	expect(listFilesWithMarker()).toEqual(['journal.db']);

	const compaction = compactDatabase(journal);
	await addTestEntry(journal, 'Written meanwhile');
	await Promise.all([updateIndex(journal), compaction]);
	expect(listFilesWithMarker()).toEqual([]);
	expect(await findEntries(journal, '#travel')).toEqual(expectedResults);
	expect(await findEntries(journal, '"written meanwhile"')).toHaveLength(1);
}, 30_000);

it('syncs a restore, and a purge that clears the index of the other device', async () => {
	const { openDevice, getRows } = createSyncAccount();
	const [first, second] = [await openDevice(), await openDevice()];
	const id = await addTestEntry(first.journal, `secret${MARKER}`);
	const applyAndSync = async (...updates) => {
		await updateEntries(first.journal, [id], ...updates);
		for (const device of [first, second]) await device.runSync();
		return [
			(await listTrashPage(second.journal)).length,
			(await findEntries(second.journal, 'secret')).length,
		];
	};
	const readIndex = async () =>
		String(await second.journal.database.orm.values('select block from entry_search_data'));
	expect(await applyAndSync(moveToTrash)).toEqual([1, 0]);
	expect(await applyAndSync(restoreFromTrash)).toEqual([0, 1]);
	expect(await readIndex()).toContain(MARKER);
	expect(await applyAndSync(moveToTrash, purgeFromTrash)).toEqual([0, 0]);
	await compactDatabase(second.journal);
	expect((await readIndex()) + JSON.stringify([...getRows()])).not.toContain(MARKER);
});

it.each([
	[0, 30],
	[1, 29],
	[29.5, 1],
	[45, 1],
	[-3, 30],
])('after %d days counts %d days left', (elapsedDays, expected) => {
	expect(countDaysLeft(0, elapsedDays * DAY_MS)).toBe(expected);
});
