import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { openNodeConnection } from '../../../test/support/node-sqlite';
import { startIdleIndexing } from './indexer';

it('indexes and then empties the WAL once writing pauses', async () => {
	const directory = mkdtempSync(path.join(tmpdir(), 'yestern-indexer-'));
	onTestFinished(() => rmSync(directory, { recursive: true }));
	const databasePath = path.join(directory, 'journal.db');
	const journal = await openTestJournal({ connection: openNodeConnection(databasePath) });
	vi.useFakeTimers();
	onTestFinished(() => void vi.useRealTimers());
	onTestFinished(startIdleIndexing(journal));

	await addTestEntry(journal, 'A **heron**');
	expect(statSync(`${databasePath}-wal`).size).toBeGreaterThan(0);
	await vi.runAllTimersAsync();
	expect(await journal.database.orm.values('select preview from entries')).toEqual([['A heron']]);
	expect(statSync(`${databasePath}-wal`).size).toBe(0);
});
