import { divIcon, type Map as LeafletMap, type Marker, marker } from 'leaflet';

import type { Coordinates } from '@/types/geography';
import { createTimeSlicer } from '@/utils/time-slice';

export function createElementMarker(
	{ lat, lng }: Coordinates,
	element: HTMLElement,
	pane: string,
): Marker {
	return marker([lat, lng], {
		icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
		interactive: element instanceof HTMLButtonElement,
		keyboard: false,
		pane,
	});
}

type MarkerFactories = ReadonlyMap<string, () => Marker>;

/**
 * Returns a function that makes the map show exactly the given markers, reusing those with the
 * same key. It adds them over several tasks.
 */
export function createMarkerSet(map: LeafletMap): (factories: MarkerFactories) => Promise<void> {
	const markers = new Map<string, Marker>();
	let currentFactories: MarkerFactories | null = null;
	map.on('unload', () => (currentFactories = null));
	return async (factories) => {
		const yieldIfDue = createTimeSlicer();
		currentFactories = factories;
		for (const [key, shownMarker] of markers) {
			if (factories.has(key)) continue;
			shownMarker.remove();
			markers.delete(key);
		}
		for (const [key, createMarker] of factories) {
			if (currentFactories !== factories) return;
			if (!markers.has(key)) markers.set(key, createMarker().addTo(map));
			await yieldIfDue();
		}
	};
}
