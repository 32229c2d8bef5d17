import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/db/database';
import type { SqlConnection } from '@/platform/sqlite/types';
import { addEntries, type NewEntry } from '@/services/entry/entry-store';
import { createJournal, type Journal, type JournalEnvironment } from '@/services/journal';

import { MIGRATIONS, openNodeConnection } from './node-sqlite';

interface TestJournalOptions extends Partial<JournalEnvironment> {
	readonly connection?: SqlConnection;
}

/** Opens the product's journal on better-sqlite3, in memory unless `connection` is given. */
export async function openTestJournal({
	connection = openNodeConnection(),
	getTime = Date.now,
	generateId = randomUUID,
}: TestJournalOptions = {}): Promise<Journal> {
	return createJournal(await openDatabase(connection, MIGRATIONS), { getTime, generateId });
}

export function toEntryDate(isoTime: string, timeZone = 'UTC'): NewEntry['date'] {
	return { createdAt: Date.parse(isoTime), timeZone };
}

/** Adds one entry, dated now unless `values` says otherwise, and returns its id. */
export async function addTestEntry(
	journal: Journal,
	text: string,
	values: Partial<NewEntry> = {},
): Promise<string> {
	const entry = {
		id: journal.generateId(),
		text,
		date: { createdAt: journal.getTime(), timeZone: 'UTC' },
		...values,
	};
	await addEntries(journal, [entry]);
	return entry.id;
}
