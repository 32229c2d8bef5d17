import { type Bounds, bounds, type Map as LeafletMap, type Marker } from 'leaflet';

import type { Gazetteer } from '@/services/context/gazetteer';
import type { Town } from '@/types/geography';

import { createElementMarker, createMarkerSet } from './marker-set';
import { getViewport } from './viewport';

const PIXELS_PER_CANDIDATE = 5000;
const CHARACTER_WIDTH = 7;
const LABEL_SPACING = 22;

function createLabel(town: Town): Marker {
	const element = document.createElement('span');
	element.className = 'map-town';
	element.ariaHidden = 'true';
	// Drawn by CSS, so that labels are neither selected nor found as page text.
	element.dataset.name = town.name;
	return createElementMarker(town, element, 'overlayPane');
}

/** Labels the largest towns in view that do not overlap, for as long as `map` exists. */
export function addTownLabels(map: LeafletMap, gazetteer: Gazetteer): void {
	const setMarkers = createMarkerSet(map);
	const updateLabels = () => {
		const size = map.getSize();
		const candidateCount = Math.ceil((size.x * size.y) / PIXELS_PER_CANDIDATE);
		const labelBoxes: Bounds[] = [];
		const factories = new Map<string, () => Marker>();
		for (const town of gazetteer.listTownsInBounds(getViewport(map), candidateCount)) {
			const { x, y } = map.latLngToContainerPoint(town);
			const halfWidth = (town.name.length * CHARACTER_WIDTH + LABEL_SPACING) / 2;
			const box = bounds(
				[x - halfWidth, y - LABEL_SPACING],
				[x + halfWidth, y + LABEL_SPACING],
			);
			if (labelBoxes.some((otherBox) => otherBox.overlaps(box))) continue;
			labelBoxes.push(box);
			factories.set(town.placeId, () => createLabel(town));
		}
		setMarkers(factories);
	};
	map.on('moveend', updateLabels);
	updateLabels();
}
