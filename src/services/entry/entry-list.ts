import {
	and,
	asc,
	between,
	desc,
	eq,
	gt,
	isNull,
	lt,
	not,
	type SQL,
	sql,
	type SQLWrapper,
} from 'drizzle-orm';

import { daySummaries, entries } from '@/db/schema/entries';
import { IS_STATE_OF_RECORD, records, recordStates } from '@/db/schema/records';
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
		.select({ ...LIST_COLUMNS, state: recordStates.state })
		.from(entries)
		.leftJoin(
			records,
			eq(records.id, sql`iif(${isNull(entries.preview)}, ${entries.id}, null)`),
		)
		.leftJoin(recordStates, IS_STATE_OF_RECORD)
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

/** Orders `column` so that a limit keeps the rows closest to the cursor of `page`. */
export function getPageOrder(column: SQLWrapper, page: PageRequest): SQL {
	return page.after === undefined ? desc(column) : asc(column);
}

/** Returns a page of the entries that meet `condition`, newest first. */
export async function selectEntryPage(
	journal: Journal,
	condition: SQL | undefined,
	page: PageRequest,
	filter: EntryFilter = {},
): Promise<EntryListItem[]> {
	const items = await selectListItems(
		journal,
		and(condition, between(entries.sortKey, ...getPageRange(filter, page))),
		[getPageOrder(entries.sortKey, page)],
		page.limit ?? PAGE_SIZE,
	);
	return page.after === undefined ? items : items.reverse();
}

/** Returns the entries whose sort keys `keyQuery` selects, newest first. */
export function selectEntriesByKey(
	journal: Journal,
	keyQuery: SQLWrapper,
): Promise<EntryListItem[]> {
	return selectListItems(
		journal,
		sql`${entries.sortKey} in ${keyQuery}`,
		[desc(entries.sortKey)],
		-1,
	);
}

/** Returns a page of the entries outside Trash, newest first. */
export async function listEntryPage(
	journal: Journal,
	filter: EntryFilter = {},
	page: PageRequest = {},
): Promise<EntryListItem[]> {
	const isListed = and(
		not(entries.deleted),
		filter.isStarred ? sql`${entries.starred}` : undefined,
	);
	if (filter.tag === undefined) return selectEntryPage(journal, isListed, page, filter);

	await updateIndex(journal);
	const taggedKeys = journal.database.orm
		.select({ sortKey: entryTags.sortKey })
		.from(entryTags)
		.crossJoin(entries)
		.where(
			and(
				eq(entryTags.tag, filter.tag),
				between(entryTags.sortKey, ...getPageRange(filter, page)),
				eq(entries.sortKey, entryTags.sortKey),
				isListed,
			),
		)
		.orderBy(getPageOrder(entryTags.sortKey, page))
		.limit(page.limit ?? PAGE_SIZE);
	return selectEntriesByKey(journal, taggedKeys);
}

/** The ids of the entries on either side of `entryId` in the Timeline. */
export async function findAdjacentEntries({ database: { orm } }: Journal, entryId: string) {
	const sortKey = orm
		.select({ sortKey: entries.sortKey })
		.from(entries)
		.where(eq(entries.id, entryId));
	const findFirstId = async (condition: SQL, order: SQL) => {
		const [row] = await orm
			.select({ id: entries.id })
			.from(entries)
			.where(and(condition, not(entries.deleted)))
			.orderBy(order)
			.limit(1);
		return row?.id ?? null;
	};
	return {
		olderId: await findFirstId(lt(entries.sortKey, sortKey), desc(entries.sortKey)),
		newerId: await findFirstId(gt(entries.sortKey, sortKey), asc(entries.sortKey)),
	};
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
