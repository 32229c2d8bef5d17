import { between, count, eq, sql } from 'drizzle-orm';

import { daySummaries } from '@/db/schema/entries';
import { yearPlaces } from '@/db/schema/totals';
import { DAY_MS } from '@common/time-zone';

import type { Journal } from '../journal';
import { updateIndex } from '../search/indexer';

export interface YearSummary {
	readonly year: number;
	/** The entry count of each day, indexed by `getDayIndex`. */
	readonly dayEntryCounts: readonly number[];
	readonly entryCount: number;
	readonly wordCount: number;
	readonly photoCount: number;
	readonly placeCount: number;
	readonly dayCount: number;
	/** The most consecutive days with an entry, within the year. */
	readonly longestStreak: number;
}

/** Counts from 0 on 1 January. */
export function getDayIndex(localDay: string): number {
	return (Date.parse(localDay) - Date.parse(localDay.slice(0, 4))) / DAY_MS;
}

export async function summarizeYear(journal: Journal, year: number): Promise<YearSummary> {
	await updateIndex(journal);
	const { orm } = journal.database;
	const firstDay = `${year}-01-01`;
	const placeCount = orm
		.select({ value: count() })
		.from(yearPlaces)
		.where(eq(yearPlaces.year, year));
	const [totals] = await orm
		.select({
			entryCount: sql<number>`total(${daySummaries.entryCount})`,
			wordCount: sql<number>`total(${daySummaries.wordCount})`,
			photoCount: sql<number>`total(${daySummaries.photoCount})`,
			placeCount: sql<number>`${placeCount}`,
			dayCount: count(),
			// One value crosses from the database instead of a row for each day.
			days: sql`json_group_array(json_array(
				(unixepoch(local_day) - unixepoch(${firstDay})) / 86400, entry_count))`.mapWith(
				(json: string): [dayIndex: number, entryCount: number][] => JSON.parse(json),
			),
		})
		.from(daySummaries)
		.where(between(daySummaries.localDay, firstDay, `${year}-12-31`));
	if (!totals) throw new Error(`The aggregate query for year ${year} returned no row`);

	const { days, ...counts } = totals;
	const dayEntryCounts = new Array<number>(366).fill(0);
	for (const [dayIndex, entryCount] of days) dayEntryCounts[dayIndex] = entryCount;
	let streak = 0;
	const streaks = dayEntryCounts.map((entryCount) => (streak = entryCount > 0 ? streak + 1 : 0));
	return { ...counts, year, dayEntryCounts, longestStreak: Math.max(...streaks) };
}

/** The consecutive days with an entry that end today, or yesterday while today has none yet. */
export async function countCurrentStreak({ database }: Journal, today: string): Promise<number> {
	const [row] = await database.orm.values<[number]>(sql`
		with recursive streak(day) as (
			select ${today}
			union all
			select local_day from streak join day_summaries on local_day = date(day, '-1 day'))
		select count(*) from streak join day_summaries on local_day = day`);
	return row?.[0] ?? 0;
}
