import { and, between, not, sql } from 'drizzle-orm';
import { range } from 'es-toolkit/math/range';

import { daySummaries, entries } from '@/db/schema/entries';
import type { EntryListItem } from '@/types/entry';

import {
	getPageOrder,
	getPageRange,
	PAGE_SIZE,
	type PageRequest,
	selectEntriesByKey,
} from '../entry/entry-list';
import type { Journal } from '../journal';

const LEAP_DAY = '02-29';

function isLeapYear(year: number): boolean {
	return new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;
}

/** The days before `today` that share the month and day of `localDay`. */
function listAnniversaries(localDay: string, today: string, firstYear: number): string[] {
	const monthDay = localDay.slice(5);
	const includesLeapDay = monthDay === '02-28' && !isLeapYear(parseInt(localDay));
	return range(firstYear, Math.max(firstYear, parseInt(today) + 1))
		.flatMap((year) =>
			(includesLeapDay ? [monthDay, LEAP_DAY] : [monthDay])
				.filter((candidate) => candidate !== LEAP_DAY || isLeapYear(year))
				.map((candidate) => `${year}-${candidate}`),
		)
		.filter((day) => day < today);
}

/**
 * Returns a page of the entries written before `today` on the month and day of `localDay`. If its
 * year has no 29 February, 28 February includes that day.
 */
export async function listOnThisDay(
	journal: Journal,
	localDay: string,
	today: string,
	page: PageRequest = {},
): Promise<EntryListItem[]> {
	const { orm } = journal.database;
	const [first] = await orm.select().from(daySummaries).orderBy(daySummaries.localDay).limit(1);
	if (!first) return [];
	const keyRanges = listAnniversaries(localDay, today, parseInt(first.localDay)).map((day) =>
		getPageRange({ fromDay: day, toDay: day }, page),
	);
	const pageKeys = orm
		.select({ sortKey: entries.sortKey })
		.from(sql`json_each(${JSON.stringify(keyRanges)})`)
		.crossJoin(entries)
		.where(
			and(between(entries.sortKey, sql`value ->> 0`, sql`value ->> 1`), not(entries.deleted)),
		)
		.orderBy(getPageOrder(entries.sortKey, page))
		.limit(page.limit ?? PAGE_SIZE);
	return selectEntriesByKey(journal, pageKeys);
}
