import type { Marker } from 'leaflet';
import Supercluster from 'supercluster';

import { abbreviateCount } from '@/services/map/markers';
import type { Coordinates, Pin } from '@/types/geography';
import { formatCount } from '@/utils/format-number';

import { createElementMarker } from './marker-set';

const CLUSTER_OPTIONS = { extent: 256, radius: 88 };

interface Cluster extends Coordinates {
	readonly pins: readonly Pin[];
}

/** Merges the pins whose markers would overlap at `zoom`. */
export function clusterPins(pins: readonly Pin[], zoom: number): Cluster[] {
	const index = new Supercluster<{ pins: Pin[] }, { pins: Pin[] }>({
		...CLUSTER_OPTIONS,
		minZoom: zoom,
		maxZoom: zoom,
		reduce(cluster, member) {
			cluster.pins = [...cluster.pins, ...member.pins];
		},
	}).load(
		pins.map((pin) => ({
			type: 'Feature',
			geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
			properties: { pins: [pin] },
		})),
	);
	return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
		const [lng = 0, lat = 0] = geometry.coordinates;
		return { lat, lng, pins: properties.pins };
	});
}

/** A marker whose tip is at `coordinates`; with `onPress` it is a button. */
export function createPinMarker(
	coordinates: Coordinates,
	entryCount: number,
	onPress?: () => void,
): Marker {
	const element = document.createElement(onPress ? 'button' : 'span');
	element.className = 'map-pin';
	if (entryCount > 1) element.textContent = abbreviateCount(entryCount);
	const marker = createElementMarker(coordinates, element, 'markerPane');
	if (!onPress) return marker;
	element.dataset.testid = 'map-pin';
	element.ariaLabel = formatCount(entryCount, 'entry', 'entries');
	return marker.on('click', onPress);
}
