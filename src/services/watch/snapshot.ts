import type { EntryListItem } from '@/types/entry';

import { getContextToggle } from '../context/context-settings';
import { getDeviceValue } from '../device-values';
import { listEntryPage } from '../entry/entry-list';
import type { Journal } from '../journal';
import { LOCK_SETTINGS } from '../lock/lock-settings';
import { PROTOCOL_VERSION, type RecentEntry, type WatchSnapshot } from './messages';
import { listTemplates, MAX_TEMPLATE_COUNT } from './templates';
import { ALLOWS_WATCH_TEXT, getOrCreateJournalId } from './watch-settings';

const RECENT_ENTRY_COUNT = 10;
const PLACE_TOGGLE = getContextToggle('place');
const ACTIVITY_TOGGLE = getContextToggle('activity');

/** The device values that a snapshot depends on. */
export const SNAPSHOT_VALUE_KEYS = [
	LOCK_SETTINGS.key,
	ALLOWS_WATCH_TEXT.key,
	PLACE_TOGGLE.key,
	ACTIVITY_TOGGLE.key,
];

function toRecentEntry(item: EntryListItem, isTextHidden: boolean): RecentEntry {
	const { id, createdAt, timeZone, preview, placeName, photoCount } = item;
	if (isTextHidden) return { id, createdAt, timeZone };
	const text = preview || (photoCount > 0 ? 'A photo' : undefined);
	return { id, createdAt, timeZone, text, placeName: placeName ?? undefined };
}

/** Everything that the watch shows. */
export async function buildSnapshot(journal: Journal): Promise<WatchSnapshot> {
	const [journalId, items, templates, lockSettings, allowsText, addsPlace, addsActivity] =
		await Promise.all([
			getOrCreateJournalId(journal),
			listEntryPage(journal, {}, { limit: RECENT_ENTRY_COUNT }),
			listTemplates(journal),
			getDeviceValue(journal, LOCK_SETTINGS),
			getDeviceValue(journal, ALLOWS_WATCH_TEXT),
			getDeviceValue(journal, PLACE_TOGGLE),
			getDeviceValue(journal, ACTIVITY_TOGGLE),
		]);
	const isTextHidden = lockSettings !== null && !allowsText;
	return {
		version: PROTOCOL_VERSION,
		journalId,
		isTextHidden,
		addsPlace,
		addsActivity,
		entries: items.map((item) => toRecentEntry(item, isTextHidden)),
		templates: templates.slice(0, MAX_TEMPLATE_COUNT),
	};
}
