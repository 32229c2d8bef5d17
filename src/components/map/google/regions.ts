import { clamp } from 'es-toolkit/math/clamp';
import type { Region } from 'react-native-maps';

import type { Bounds, Viewport } from '@/types/geography';

const PADDING_FACTOR = 1.5;

/** The region around `bounds`, at least `minDelta` degrees across. */
export function toRegion({ south, west, north, east }: Bounds, minDelta: number): Region {
	return {
		latitude: (south + north) / 2,
		longitude: (west + east) / 2,
		latitudeDelta: clamp(
			(north - south) * PADDING_FACTOR,
			minDelta,
			170 - Math.min(Math.abs(south + north), 169),
		),
		longitudeDelta: clamp((east - west) * PADDING_FACTOR, minDelta, 359),
	};
}

export function toViewport(region: Region, widthPixels: number): Viewport {
	const { latitude, longitude, latitudeDelta } = region;
	// The delta is negative across the antimeridian.
	const longitudeDelta = region.longitudeDelta + (region.longitudeDelta <= 0 ? 360 : 0);
	return {
		// The projection is not linear, so the centre can be far from the middle of the span.
		south: latitude - latitudeDelta * 0.75,
		north: latitude + latitudeDelta * 0.75,
		west: longitude - longitudeDelta / 2,
		east: longitude + longitudeDelta / 2,
		degreesPerPixel: longitudeDelta / widthPixels,
	};
}
