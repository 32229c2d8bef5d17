import { and, asc, between, desc, eq, isNull, not, type SQL, sql } from 'drizzle-orm';

import { daySummaries, entries } from '@/db/schema/entries';
import { records } from '@/db/schema/records';
import { entryTags } from '@/db/schema/search';
import type { EntryFilter, EntryListItem } from '@/types/entry';

import type { Journal } from '../journal';
import { updateIndex } from '../search/indexer';
import { digestEntry, readEntryContent } from './read-entry';
import { getSortKeyRange } from './sort-key';

export const PAGE_SIZE = 30;

export const LIST_COLUMNS = {
	id: entries.id,
	sortKey: entries.sortKey,
	createdAt: entries.createdAt,
	timeZone: entries.timeZone,
	localDay: entries.localDay,
	starred: entries.starred,
	hasConflict: entries.hasConflict,
	deletedAt: entries.deletedAt,
	placeName: entries.placeName,
	tempC: entries.tempC,
	weatherCode: entries.weatherCode,
	weatherSource: entries.weatherSource,
	photoCount: entries.photoCount,
	coverPhotoId: entries.coverPhotoId,
	preview: entries.preview,
	tags: entries.tags,
};

export interface PageRequest {
	/** Lists entries older than this sort key. */
	readonly before?: number;
	/** Lists the entries that follow this sort key most closely. */
	readonly after?: number;
	readonly limit?: number;
}

export type DaySummary = typeof daySummaries.$inferSelect;

/** Selects list items from `entries`. A row that awaits the indexer is digested on the spot. */
export async function selectListItems(
	journal: Journal,
	condition: SQL | undefined,
	order: readonly SQL[],
	limit: number,
): Promise<EntryListItem[]> {
	const rows = await journal.database.orm
		.select({ ...LIST_COLUMNS, state: records.state })
		.from(entries)
		.leftJoin(
			records,
			eq(records.id, sql`iif(${isNull(entries.preview)}, ${entries.id}, null)`),
		)
		.where(condition)
		.orderBy(...order)
		.limit(limit);
	return rows.map(({ state, ...row }) => {
		const { preview, tags } = state ? digestEntry(readEntryContent(state)) : row;
		return Object.assign(row, { preview: preview ?? '', tags });
	});
}

/** The inclusive sort key bounds of a page of `filter`. */
export function getPageRange(
	filter: EntryFilter,
	{ before = Infinity, after = -1 }: PageRequest,
): [number, number] {
	const [firstKey, lastKey] = getSortKeyRange(filter);
	return [Math.max(firstKey, after + 1), Math.min(lastKey, before - 1)];
}

/** Returns a page of the entries outside Trash, newest first. */
export async function listEntryPage(
	journal: Journal,
	filter: EntryFilter = {},
	page: PageRequest = {},
): Promise<EntryListItem[]> {
	const { limit = PAGE_SIZE } = page;
	const range = getPageRange(filter, page);
	const orderBy = page.after === undefined ? desc : asc;
	const isListed = and(
		not(entries.deleted),
		filter.isStarred ? sql`${entries.starred}` : undefined,
	);
	let condition = and(isListed, between(entries.sortKey, ...range));

	if (filter.tag !== undefined) {
		await updateIndex(journal);
		const taggedKeys = journal.database.orm
			.select({ sortKey: entryTags.sortKey })
			.from(entryTags)
			.crossJoin(entries)
			.where(
				and(
					eq(entryTags.tag, filter.tag),
					between(entryTags.sortKey, ...range),
					eq(entries.sortKey, entryTags.sortKey),
					isListed,
				),
			)
			.orderBy(orderBy(entryTags.sortKey))
			.limit(limit);
		condition = sql`${entries.sortKey} in ${taggedKeys}`;
	}

	const items = await selectListItems(journal, condition, [orderBy(entries.sortKey)], limit);
	return orderBy === asc ? items.reverse() : items;
}

/** The days from `fromDay` to `toDay` that have entries. `wordCount` is complete after `updateIndex`. */
export function listDaySummaries(
	journal: Journal,
	fromDay: string,
	toDay: string,
): Promise<DaySummary[]> {
	return journal.database.orm
		.select()
		.from(daySummaries)
		.where(between(daySummaries.localDay, fromDay, toDay))
		.orderBy(daySummaries.localDay)
		.all();
}
