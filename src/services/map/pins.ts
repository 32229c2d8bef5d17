import { and, between, count, desc, isNotNull, not, or, sql } from 'drizzle-orm';

import { entries } from '@/db/schema/entries';
import type { EntryListItem } from '@/types/entry';
import type { Bounds, Pin, Viewport } from '@/types/geography';

import {
	getPageOrder,
	getPageRange,
	PAGE_SIZE,
	type PageRequest,
	selectEntriesByKey,
} from '../entry/entry-list';
import type { Journal } from '../journal';

const CELL_SIZE_PIXELS = 32;
/** Pins this far outside the viewport are included, so that a short pan shows no gap. */
const MARGIN_CELL_COUNT = 4;

const { lat, lng, sortKey, placeName } = entries;
/** The condition of the partial index `entries_location`. */
const isLocated = and(isNotNull(lat), not(entries.deleted));
const PIN_COLUMNS = {
	entryCount: count(),
	lat: sql<number>`avg(${lat})`,
	lng: sql<number>`avg(${lng})`,
	south: sql<number>`min(${lat})`,
	west: sql<number>`min(${lng})`,
	north: sql<number>`max(${lat})`,
	east: sql<number>`max(${lng})`,
};

/** The entries under one marker, or those that share a place name. */
export type MapSelection =
	{ readonly pins: readonly Pin[] } | { readonly placeName: string | null };

/** The bounding box of all entries with coordinates; null if there are none. */
export async function getJournalBounds(journal: Journal): Promise<Bounds | null> {
	const [pin] = await journal.database.orm.select(PIN_COLUMNS).from(entries).where(isLocated);
	return pin?.entryCount ? pin : null;
}

/**
 * Groups the entries near `viewport` by grid cell. SQLite does this off the UI thread, and the
 * number of rows depends on the size of the screen, not of the journal.
 */
export function listPins(journal: Journal, viewport: Viewport): Promise<Pin[]> {
	const cellDegrees = 2 ** Math.round(Math.log2(viewport.degreesPerPixel * CELL_SIZE_PIXELS));
	const extendDown = (angle: number) =>
		(Math.floor(angle / cellDegrees) - MARGIN_CELL_COUNT) * cellDegrees;
	const extendUp = (angle: number) => -extendDown(-angle);
	const longitudeRanges = [0, -360, 360].map((shift) =>
		between(lng, extendDown(viewport.west) + shift, extendUp(viewport.east) + shift),
	);
	return journal.database.orm
		.select(PIN_COLUMNS)
		.from(entries)
		.where(
			and(
				isLocated,
				between(lat, extendDown(viewport.south), extendUp(viewport.north)),
				or(...longitudeRanges),
			),
		)
		.groupBy(
			...[lat, lng].map((angle) => sql`cast((${angle} + 256) / ${cellDegrees} as integer)`),
		)
		.all();
}

/** The place names of entries with coordinates, most used first. */
export function listPlaces(journal: Journal) {
	return journal.database.orm
		.select({ placeName, entryCount: count() })
		.from(entries)
		.where(isLocated)
		.groupBy(placeName)
		.orderBy(desc(count()), placeName)
		.all();
}

function toCondition(selection: MapSelection) {
	if ('placeName' in selection) return sql`${placeName} is ${selection.placeName}`;
	return or(
		...selection.pins.map(({ south, west, north, east }) =>
			and(between(lat, south, north), between(lng, west, east)),
		),
	);
}

/** Returns a page of the entries of `selection` below the sort key `before`, newest first. */
export function listSelectedEntries(
	journal: Journal,
	selection: MapSelection,
	page: PageRequest,
): Promise<EntryListItem[]> {
	// The unary plus keeps the planner from scanning the whole table in key order.
	const unindexedKey = sql`+${sortKey}`;
	const pageKeys = journal.database.orm
		.select({ sortKey })
		.from(entries)
		.where(
			and(
				isLocated,
				toCondition(selection),
				between(unindexedKey, ...getPageRange({}, page)),
			),
		)
		.orderBy(getPageOrder(unindexedKey, page))
		.limit(page.limit ?? PAGE_SIZE);
	return selectEntriesByKey(journal, pageKeys);
}
