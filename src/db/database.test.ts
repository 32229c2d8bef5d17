import { expect, it } from 'vitest';

import { openNodeConnection } from '../../test/support/node-sqlite';
import { openDatabase } from './database';

const [NORMAL, FULL] = [1, 2];

it('waits for the disk in every transaction that has not opted out', async () => {
	const connection = openNodeConnection();
	const database = await openDatabase(connection, ['create table modes(level)']);
	for (const skipsDiskSync of [false, true, false, true, false]) {
		await database.write((transaction) => {
			if (skipsDiskSync) transaction.skipDiskSync();
			transaction.add({
				sql: 'insert into modes select * from pragma_synchronous',
				params: [],
			});
		});
	}
	const levels = connection.sqlite.prepare('select level from modes').pluck().all();
	expect(levels).toEqual([FULL, NORMAL, FULL, NORMAL, FULL]);
});
