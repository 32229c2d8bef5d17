import { type Map as LeafletMap, type MapOptions, point } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';

import { countEntries, getZoomBounds } from '@/services/map/markers';
import type { Pin } from '@/types/geography';

import { IconButton } from '../../ui/icon-button';
import type { PinMapProps } from '../map-props';
import { BaseMap } from './base-map';
import { createMarkerSet } from './marker-set';
import { clusterPins, createPinMarker } from './pin-markers';
import { PINS_CHANGED_EVENT } from './town-labels';
import { getViewport, toLeafletBounds } from './viewport';

/** The atlas has no streets, so a closer view would show nothing. */
const MAX_ZOOM = 12;
const MAX_INITIAL_ZOOM = 8;
const FIT_PADDING = point(22, 56);
const ZOOM_PADDING = point(56, 80);
/** The height, as a fraction of the map's, below which the card may cover a marker. */
const UNCOVERED_FRACTION = 0.3;
const OPTIONS: MapOptions = {
	minZoom: 1,
	maxZoom: MAX_ZOOM,
	maxBounds: toLeafletBounds({ south: -90, west: -210, north: 90, east: 210 }),
};

export function PinMap({ initialBounds, pins, onViewportChange, onSelect }: PinMapProps) {
	const [map, setMap] = useState<LeafletMap | null>(null);
	const setMarkers = useMemo(() => map && createMarkerSet(map), [map]);

	const initializeMap = (createdMap: LeafletMap) => {
		createdMap.on('moveend', () => onViewportChange(getViewport(createdMap)));
		createdMap.on('click', () => onSelect(null));
		createdMap.on(
			'keydown',
			({ originalEvent }) => originalEvent.key === 'Escape' && onSelect(null),
		);
		createdMap.fitBounds(toLeafletBounds(initialBounds), {
			padding: FIT_PADDING,
			maxZoom: MAX_INITIAL_ZOOM,
		});
		// If the entries span more than the screen, its centre may hold none of them.
		createdMap.panInside([createdMap.getCenter().lat, initialBounds.west], {
			padding: FIT_PADDING,
			animate: false,
		});
		setMap(createdMap);
	};
	const openMarker = useEffectEvent((markerPins: readonly Pin[]) => {
		const [firstPin] = markerPins;
		if (!map || !firstPin) return;
		const bounds = map.getZoom() < MAX_ZOOM && getZoomBounds(markerPins);
		onSelect(bounds ? null : { pins: markerPins });
		if (bounds) map.fitBounds(toLeafletBounds(bounds), { padding: ZOOM_PADDING });
		else
			map.panInside(firstPin, {
				paddingBottomRight: [0, map.getSize().y * (1 - UNCOVERED_FRACTION)],
			});
	});
	useEffect(() => {
		if (!map || !setMarkers) return;
		const clusters = clusterPins(pins, Math.round(map.getZoom()));
		void setMarkers(
			new Map(
				clusters.map((cluster) => [
					JSON.stringify(cluster.pins),
					() =>
						createPinMarker(cluster, countEntries(cluster.pins), () =>
							openMarker(cluster.pins),
						),
				]),
			),
		).then(() => map.fire(PINS_CHANGED_EVENT));
	}, [map, setMarkers, pins]);

	return (
		<>
			<BaseMap options={OPTIONS} onCreate={initializeMap} />
			<View className="absolute end-2 top-2 rounded-full bg-surface shadow-overlay">
				<IconButton icon={Plus} label="Zoom in" onPress={() => map?.zoomIn()} />
				<IconButton icon={Minus} label="Zoom out" onPress={() => map?.zoomOut()} />
			</View>
		</>
	);
}
