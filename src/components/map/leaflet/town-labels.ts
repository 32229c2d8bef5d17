import { debounce } from 'es-toolkit/function/debounce';
import { type Bounds, bounds, type Map as LeafletMap, Marker } from 'leaflet';

import type { Gazetteer } from '@/services/context/gazetteer';
import type { Town } from '@/types/geography';

import { createElementMarker, createMarkerSet } from './marker-set';
import { getViewport } from './viewport';

/** Fire it on the map after adding or removing pins. */
export const PINS_CHANGED_EVENT = 'pinschanged';

/** Lets the pins of a new viewport arrive first, and keeps labelling in a task of its own. */
const UPDATE_DELAY_MS = 60;
const PIXELS_PER_CANDIDATE = 5000;
const CHARACTER_WIDTH = 7;
const LABEL_SPACING = 22;
/** A label whose box overlaps this one, relative to a pin's tip, would be partly hidden by the pin. */
const PIN_BOX = bounds([-8, -38], [8, -28]);

function createLabel(town: Town): Marker {
	const element = document.createElement('span');
	element.className = 'map-town';
	element.ariaHidden = 'true';
	// Drawn by CSS, so that labels are neither selected nor found as page text.
	element.dataset.name = town.name;
	return createElementMarker(town, element, 'overlayPane');
}

function listPinBoxes(map: LeafletMap): Bounds[] {
	const boxes: Bounds[] = [];
	map.eachLayer((layer) => {
		if (!(layer instanceof Marker) || layer.options.pane !== 'markerPane') return;
		const tip = map.latLngToContainerPoint(layer.getLatLng());
		boxes.push(bounds(tip.add(PIN_BOX.getTopLeft()), tip.add(PIN_BOX.getBottomRight())));
	});
	return boxes;
}

/** Labels the largest towns in view that overlap no label or pin, for as long as `map` exists. */
export function addTownLabels(map: LeafletMap, gazetteer: Gazetteer): void {
	const setMarkers = createMarkerSet(map);
	const updateLabels = () => {
		const size = map.getSize();
		const candidateCount = Math.ceil((size.x * size.y) / PIXELS_PER_CANDIDATE);
		const occupiedBoxes = listPinBoxes(map);
		const factories = new Map<string, () => Marker>();
		for (const town of gazetteer.listTownsInBounds(getViewport(map), candidateCount)) {
			const { x, y } = map.latLngToContainerPoint(town);
			const halfWidth = (town.name.length * CHARACTER_WIDTH + LABEL_SPACING) / 2;
			const box = bounds(
				[x - halfWidth, y - LABEL_SPACING],
				[x + halfWidth, y + LABEL_SPACING],
			);
			if (occupiedBoxes.some((otherBox) => otherBox.overlaps(box))) continue;
			occupiedBoxes.push(box);
			factories.set(town.placeId, () => createLabel(town));
		}
		void setMarkers(factories);
	};
	const controller = new AbortController();
	const scheduleUpdate = debounce(updateLabels, UPDATE_DELAY_MS, { signal: controller.signal });
	map.on(`moveend ${PINS_CHANGED_EVENT}`, () => scheduleUpdate()).on('unload', () =>
		controller.abort(),
	);
	scheduleUpdate();
}
