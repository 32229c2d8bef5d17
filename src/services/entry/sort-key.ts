import { between, type SQL } from 'drizzle-orm';

import { isAnyOf } from '@/db/expressions';
import { entries } from '@/db/schema/entries';
import type { EntryContent, EntryFilter } from '@/types/entry';
import { DAY_MS } from '@common/time-zone';

import type { Journal } from '../journal';

// A key is 22 bits of local day, 28 bits of milliseconds and 3 spare bits: a safe integer.
// Milliseconds count from the previous UTC midnight, which precedes the day in every time zone.
const KEYS_PER_DAY = 2 ** 31;
const KEYS_PER_MILLISECOND = 8;
const FIRST_DAY_TIME = Date.UTC(1000, 0, 1);

type EntryPosition = Pick<EntryContent, 'createdAt' | 'localDay'>;

function getFirstKey(localDay: string): number {
	return ((Date.parse(localDay) - FIRST_DAY_TIME) / DAY_MS) * KEYS_PER_DAY;
}

/** The local day that `sortKey` lies in. */
export function getLocalDayOfKey(sortKey: number): string {
	const time = FIRST_DAY_TIME + Math.floor(sortKey / KEYS_PER_DAY) * DAY_MS;
	return new Date(time).toISOString().slice(0, 10);
}

/** The inclusive bounds of the keys from `fromDay` to `toDay`. */
export function getSortKeyRange({
	fromDay,
	toDay,
}: Pick<EntryFilter, 'fromDay' | 'toDay'>): [number, number] {
	return [
		fromDay ? getFirstKey(fromDay) : 0,
		toDay ? getFirstKey(toDay) + KEYS_PER_DAY - 1 : Number.MAX_SAFE_INTEGER,
	];
}

function getPreferredKey({ createdAt, localDay }: EntryPosition): number {
	return (
		getFirstKey(localDay) + (createdAt - Date.parse(localDay) + DAY_MS) * KEYS_PER_MILLISECOND
	);
}

/**
 * Returns an unused key for each of `positions`. Entries with the same time take consecutive keys,
 * so any number of them fit.
 */
export async function allocateSortKeys<Position extends EntryPosition>(
	{ database: { orm } }: Journal,
	positions: readonly Position[],
): Promise<Map<Position, number>> {
	const sortKeys = new Map<Position, number>();
	if (positions.length === 0) return sortKeys;

	const usedKeys = new Set<number>();
	const loadUsedKeys = async (condition: SQL) => {
		const rows = await orm.select({ sortKey: entries.sortKey }).from(entries).where(condition);
		for (const { sortKey } of rows) usedKeys.add(sortKey);
	};
	await loadUsedKeys(isAnyOf(entries.sortKey, positions.map(getPreferredKey)));

	const loadedDays = new Set<string>();
	const lastAllocatedKeys = new Map<number, number>();
	for (const position of positions) {
		const { localDay } = position;
		const preferredKey = getPreferredKey(position);
		if (usedKeys.has(preferredKey) && !loadedDays.has(localDay)) {
			loadedDays.add(localDay);
			await loadUsedKeys(
				between(
					entries.sortKey,
					...getSortKeyRange({ fromDay: localDay, toDay: localDay }),
				),
			);
		}
		let sortKey = lastAllocatedKeys.get(preferredKey) ?? preferredKey;
		while (usedKeys.has(sortKey)) sortKey++;
		usedKeys.add(sortKey);
		lastAllocatedKeys.set(preferredKey, sortKey);
		sortKeys.set(position, sortKey);
	}
	return sortKeys;
}
