import { PAGE_SIZE, type PageRequest } from './entry-list';
import { getLocalDayOfKey } from './sort-key';

const NEWER_ITEM_COUNT = 40;
const OLDER_ITEM_COUNT = 60;
/** The window moves once the viewport is this many items from its edge. */
const MARGIN_ITEM_COUNT = 15;

export interface SortedItem {
	readonly sortKey: number;
	readonly photoCount: number;
}

/** Outside the window a slot keeps only what its layout needs, so that no scroll offset shifts. */
export interface ListSlot<Item> extends SortedItem {
	readonly item?: Item;
	readonly startsDay?: boolean;
}

/** A list, newest first, of which only the items around one sort key are in memory. */
export interface ListWindow<Item> {
	readonly items: readonly Item[];
	/** One for each item that has been loaded so far. */
	readonly slots: readonly ListSlot<Item>[];
	/** The index in `slots` of the first of `items`. */
	readonly startIndex: number;
	readonly hasNewer: boolean;
	readonly hasOlder: boolean;
}

export interface WindowPosition<Item> {
	/** Infinity for the top of the list. */
	readonly anchorKey: number;
	readonly previousSlots: readonly ListSlot<Item>[];
}

/** Returns a page, newest first. */
export type PageLoader<Item> = (page: PageRequest) => Promise<Item[]>;

function unloadSlot<Item>(slot: ListSlot<Item>): ListSlot<Item> {
	return slot.item ? { sortKey: slot.sortKey, photoCount: slot.photoCount } : slot;
}

export async function loadListWindow<Item extends SortedItem>(
	loadPage: PageLoader<Item>,
	{ anchorKey, previousSlots }: WindowPosition<Item>,
): Promise<ListWindow<Item>> {
	const isAtTop = anchorKey === Infinity;
	const olderLimit = isAtTop ? PAGE_SIZE : OLDER_ITEM_COUNT;
	const [newerItems, olderItems] = await Promise.all([
		isAtTop ? [] : loadPage({ after: anchorKey, limit: NEWER_ITEM_COUNT }),
		loadPage({ before: anchorKey + 1, limit: olderLimit }),
	]);
	const items = [...newerItems, ...olderItems];
	const hasNewer = newerItems.length === NEWER_ITEM_COUNT;
	const hasOlder = olderItems.length === olderLimit;
	const newestKey = (hasNewer ? items[0]?.sortKey : undefined) ?? Infinity;
	const oldestKey = (hasOlder ? items.at(-1)?.sortKey : undefined) ?? -Infinity;
	const newerSlots = previousSlots.filter(({ sortKey }) => sortKey > newestKey).map(unloadSlot);
	const days = items.map(({ sortKey }) => getLocalDayOfKey(sortKey));
	const slots = newerSlots.concat(
		items.map((item, index) => ({
			sortKey: item.sortKey,
			photoCount: item.photoCount,
			item,
			startsDay: days[index] !== days[index - 1],
		})),
		previousSlots.filter(({ sortKey }) => sortKey < oldestKey).map(unloadSlot),
	);
	return { items, slots, startIndex: newerSlots.length, hasNewer, hasOlder };
}

/** The key to load around for the visible slots to be well inside the window; null if they are. */
export function findNextAnchor(
	{ items, slots, startIndex, hasNewer, hasOlder }: ListWindow<unknown>,
	firstVisibleIndex: number,
	lastVisibleIndex: number,
): number | null {
	const needsNewer = hasNewer && firstVisibleIndex < startIndex + MARGIN_ITEM_COUNT;
	const needsOlder =
		hasOlder && lastVisibleIndex >= startIndex + items.length - MARGIN_ITEM_COUNT;
	return needsNewer || needsOlder ? (slots[firstVisibleIndex]?.sortKey ?? null) : null;
}
