import { expect, it } from 'vitest';

import { importFileTree, listAllEntries } from '../../test/support/import';
import { createTestPhotoLibrary } from '../../test/support/photos';
import { createSyncAccount } from '../../test/support/sync-devices';
import { getDeviceValue } from './device-values';
import { eraseJournal } from './erase-journal';
import { LOGGED_IMPORTS } from './import/import-log';
import { undoImport } from './import/undo-import';

it('issues no version after an erase that the server has already seen deleted', async () => {
	const { journal, runSync } = await createSyncAccount().openDevice();
	const library = createTestPhotoLibrary(journal);
	const files = { '2024-03-25.md': 'Rain.' };
	await importFileTree(library, files);
	await undoImport(journal, (await getDeviceValue(journal, LOGGED_IMPORTS))[0]);
	await runSync();

	await eraseJournal(journal);
	await importFileTree(library, files);
	await runSync();
	expect(await listAllEntries(library)).toMatchObject([{ texts: ['Rain.'], deleted: false }]);
});
