import { z } from 'zod';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';

/** Whether entry text and place names go to the watch although a passcode is set. */
export const ALLOWS_WATCH_TEXT = defineDeviceValue('watch.allowsText', z.boolean(), false);

export const WATCH_JOURNAL_ID = defineDeviceValue('watch.journalId', z.string().nullable(), null);

export async function getOrCreateJournalId(journal: Journal): Promise<string> {
	return (
		(await getDeviceValue(journal, WATCH_JOURNAL_ID)) ??
		journal.database.write(async (transaction) => {
			const journalId =
				(await getDeviceValue(journal, WATCH_JOURNAL_ID)) ?? journal.generateId();
			writeDeviceValue(journal, transaction, WATCH_JOURNAL_ID, journalId);
			return journalId;
		})
	);
}
