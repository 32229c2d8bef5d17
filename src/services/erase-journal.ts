import { sql } from 'drizzle-orm';

import type { Journal } from './journal';

/** Empties every table in one transaction. Listeners of `erased` clear files, secrets and caches. */
export async function eraseJournal({ database, events }: Journal): Promise<void> {
	await database.write(async (transaction) => {
		const tables = await database.orm.values<[string]>(sql`
			select name from pragma_table_list
			where schema = 'main' and type in ('table', 'virtual')
				and name not like 'sqlite%' and name != 'entry_search'`);
		for (const [name] of tables) transaction.add({ sql: `delete from "${name}"`, params: [] });
		transaction.add({
			sql: `insert into entry_search(entry_search) values ('delete-all')`,
			params: [],
		});
		transaction.onCommit(() => events.emit('erased'));
	});
	await database.truncateLog();
}
