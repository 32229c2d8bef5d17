import { divIcon, type Map as LeafletMap, type Marker, marker } from 'leaflet';

import type { Coordinates } from '@/types/geography';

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

/** Returns a function that makes the map show exactly the given markers, reusing those with the same key. */
export function createMarkerSet(
	map: LeafletMap,
): (factories: ReadonlyMap<string, () => Marker>) => void {
	const markers = new Map<string, Marker>();
	return (factories) => {
		for (const [key, shownMarker] of markers) {
			if (factories.has(key)) continue;
			shownMarker.remove();
			markers.delete(key);
		}
		for (const [key, createMarker] of factories) {
			if (!markers.has(key)) markers.set(key, createMarker().addTo(map));
		}
	};
}
