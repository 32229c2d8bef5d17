import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { and, between, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';

import { entries, photos } from '@/db/schema/entries';

import { getPageOrder, getPageRange, PAGE_SIZE, type PageRequest } from '../entry/entry-list';
import type { SortedItem } from '../entry/list-window';
import { getSortKeyRange } from '../entry/sort-key';
import type { Journal } from '../journal';

/** An entry as the photo grid needs it. */
export interface PhotoGroup extends SortedItem {
	readonly photoIds: readonly string[];
}

export type ListedPhoto = typeof photos.$inferSelect;

const isOutsideTrash = and(eq(entries.sortKey, photos.sortKey), not(entries.deleted));

/** Returns a page of the entries that have photos, newest first. */
export async function listPhotoGroups(
	{ database: { orm } }: Journal,
	page: PageRequest = {},
): Promise<PhotoGroup[]> {
	const rows = await orm
		.select({
			sortKey: photos.sortKey,
			photoCount: entries.photoCount,
			photoIds: sql`json_group_array(${photos.id} order by ${photos.position})`.mapWith(
				(json: string): string[] => JSON.parse(json),
			),
		})
		.from(photos)
		.crossJoin(entries)
		.where(and(between(photos.sortKey, ...getPageRange({}, page)), isOutsideTrash))
		.groupBy(photos.sortKey)
		.orderBy(getPageOrder(photos.sortKey, page))
		.limit(page.limit ?? PAGE_SIZE);
	return page.after === undefined ? rows : rows.reverse();
}

/** The photos of `month` (`yyyy-MM`), in the order of the grid. */
export async function listMonthPhotos(
	{ database }: Journal,
	month: string,
): Promise<ListedPhoto[]> {
	const lastDay = `${month}-${getDaysInMonth(parseISO(month))}`;
	const keyRange = getSortKeyRange({ fromDay: `${month}-01`, toDay: lastDay });
	return database.orm
		.select(getTableColumns(photos))
		.from(photos)
		.crossJoin(entries)
		.where(and(between(photos.sortKey, ...keyRange), isOutsideTrash))
		.orderBy(desc(photos.sortKey), photos.position);
}
