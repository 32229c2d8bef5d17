import type { LatLngBoundsLiteral, Map as LeafletMap } from 'leaflet';

import type { Bounds, Viewport } from '@/types/geography';

export function getViewport(map: LeafletMap): Viewport {
	const bounds = map.getBounds();
	return {
		south: bounds.getSouth(),
		west: bounds.getWest(),
		north: bounds.getNorth(),
		east: bounds.getEast(),
		degreesPerPixel: 360 / map.getPixelWorldBounds().getSize().x,
	};
}

export function toLeafletBounds({ south, west, north, east }: Bounds): LatLngBoundsLiteral {
	return [
		[south, west],
		[north, east],
	];
}
