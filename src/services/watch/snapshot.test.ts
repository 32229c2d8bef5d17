import { expect, it } from 'vitest';

import snapshots from '../../../test/fixtures/watch/snapshots.json';
import { addTestEntry } from '../../../test/support/journal';
import { openTestPhone } from '../../../test/support/watch';
import { getContextToggle } from '../context/context-settings';
import { setDeviceValue } from '../device-values';
import { updateEntries } from '../entry/entry-store';
import { moveToTrash } from '../entry/entry-updates';
import { eraseJournal } from '../erase-journal';
import { LOCK_SETTINGS } from '../lock/lock-settings';
import { buildSnapshot } from './snapshot';

it('builds the snapshot fixtures', async () => {
	const { journal } = await openTestPhone();
	const [{ id, text, placeName, ...date }] = snapshots.withText.entries;
	await addTestEntry(journal, `**${text}**`, { id, date, place: { placeName, placeId: null } });
	expect(await buildSnapshot(journal)).toEqual(snapshots.withText);

	await setDeviceValue(journal, LOCK_SETTINGS, { timeoutSec: 0, usesBiometrics: false });
	await setDeviceValue(journal, getContextToggle('place'), false);
	await setDeviceValue(journal, getContextToggle('activity'), false);
	expect(await buildSnapshot(journal)).toEqual(snapshots.restricted);

	await eraseJournal(journal);
	const generateId = () => snapshots.signedOut.journalId;
	expect(await buildSnapshot({ ...journal, generateId })).toEqual(snapshots.signedOut);
});

it('holds the start of the newest ten entries outside Trash', async () => {
	const { journal } = await openTestPhone();
	const ids = [];
	for (let index = 0; index < 12; index++) {
		const date = { createdAt: Date.UTC(2026, 0, 1 + index), timeZone: 'UTC' };
		ids.unshift(await addTestEntry(journal, 'word '.repeat(2000), { date }));
	}
	await updateEntries(journal, [ids[0]], moveToTrash);
	const snapshot = await buildSnapshot(journal);
	expect(snapshot.entries.map(({ id }) => id)).toEqual(ids.slice(1, 11));
	expect(JSON.stringify(snapshot).length).toBeLessThan(10_000);
});
