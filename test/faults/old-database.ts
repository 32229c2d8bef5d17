import { migrateDatabase } from '@/db/migrate';
import type { NewEntry } from '@/services/entry/entry-store';
import { addEntries } from '@/services/entry/entry-store';

import { openTestJournal } from '../support/journal';
import { MIGRATIONS, openNodeConnection } from '../support/node-sqlite';

/** The schema before the first migration that rewrites existing data. */
const OLD_SCHEMA_VERSION = 4;

/** The services write only the current schema, so their rows are copied into the old one. */
export async function writeOldDatabase(databasePath: string, entries: NewEntry[]): Promise<void> {
	const currentPath = `${databasePath}.current`;
	const journal = await openTestJournal({ connection: openNodeConnection(currentPath) });
	await addEntries(journal, entries);
	await journal.database.close();

	const connection = openNodeConnection(databasePath);
	await migrateDatabase(connection, MIGRATIONS.slice(0, OLD_SCHEMA_VERSION));
	connection.sqlite.prepare('attach ? as source').run(currentPath);
	connection.sqlite.exec(`
		insert into main.records
		select id, kind, base_updated_at, is_pending, is_draft, state
		from source.records join source.record_states on record_key = key;
		insert into main.entries select * from source.entries`);
	await connection.close();
}
