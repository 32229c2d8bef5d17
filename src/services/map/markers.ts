// A marker on the map stands for one pin or for a cluster of neighbouring pins.
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Bounds, Pin } from '@/types/geography';

/** About 50 m: closer entries differ only by GPS error, so zooming would not separate them. */
const SAME_POSITION_DEGREES = 0.0005;

export function countEntries(pins: readonly Pin[]): number {
	return sumBy(pins, ({ entryCount }) => entryCount);
}

/** The area that a tap on the marker zooms to; null if its entries share one position. */
export function getZoomBounds(pins: readonly Pin[]): Bounds | null {
	const south = Math.min(...pins.map((pin) => pin.south));
	const west = Math.min(...pins.map((pin) => pin.west));
	const north = Math.max(...pins.map((pin) => pin.north));
	const east = Math.max(...pins.map((pin) => pin.east));
	return Math.max(north - south, east - west) > SAME_POSITION_DEGREES
		? { south, west, north, east }
		: null;
}

/** At most four characters: "999", "1.2k", "60k". */
export function abbreviateCount(count: number): string {
	if (count < 1000) return String(count);
	return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}
