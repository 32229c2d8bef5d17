import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import MapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type Supercluster from 'supercluster';

import { countEntries, getZoomBounds } from '@/services/map/markers';
import type { Pin } from '@/types/geography';

import type { PinMapProps } from '../map-props';
import { PinMarker } from './pin-marker';
import { toRegion, toViewport } from './regions';
import { useMapAppearance } from './use-map-appearance';

const MIN_INITIAL_DELTA = 0.05;
const MIN_ZOOM_DELTA = 0.001;
const CLUSTER_RADIUS = 56;
const ZOOM_DURATION_MS = 350;

export function PinMap({ initialBounds, pins, onViewportChange, onSelect }: PinMapProps) {
	const { width } = useWindowDimensions();
	const zoomDuration = useReducedMotion() ? 0 : ZOOM_DURATION_MS;
	const [initialRegion] = useState(() => toRegion(initialBounds, MIN_INITIAL_DELTA));
	const mapRef = useRef<MapView | null>(null);
	const clusterIndexRef = useRef<Supercluster<{ pin: Pin }> | null>(null);
	const reportRegion = (region: Region) => onViewportChange(toViewport(region, width));

	const openMarker = useCallback(
		(markerPins: readonly Pin[]) => {
			const bounds = getZoomBounds(markerPins);
			if (bounds)
				mapRef.current?.animateToRegion(toRegion(bounds, MIN_ZOOM_DELTA), zoomDuration);
			onSelect(bounds ? null : { pins: markerPins });
		},
		[onSelect, zoomDuration],
	);
	// The library rebuilds its index whenever its children change identity.
	const markers = useMemo(
		() =>
			pins.map((pin) => (
				<PinMarker
					key={`${pin.lat} ${pin.lng}`}
					pin={pin}
					coordinate={{ latitude: pin.lat, longitude: pin.lng }}
					entryCount={pin.entryCount}
					onPress={() => openMarker([pin])}
				/>
			)),
		[pins, openMarker],
	);
	const renderCluster = ({ geometry, properties }: Supercluster.ClusterFeature<object>) => {
		const [longitude = 0, latitude = 0] = geometry.coordinates;
		const leaves = clusterIndexRef.current?.getLeaves(properties.cluster_id, Infinity) ?? [];
		const clusterPins = leaves.map((leaf) => leaf.properties.pin);
		return (
			<PinMarker
				key={`cluster ${latitude} ${longitude}`}
				coordinate={{ latitude, longitude }}
				entryCount={countEntries(clusterPins)}
				onPress={() => openMarker(clusterPins)}
			/>
		);
	};

	return (
		<ClusteredMapView
			{...useMapAppearance()}
			testID="map"
			initialRegion={initialRegion}
			mapRef={(map: unknown) => void (mapRef.current = map instanceof MapView ? map : null)}
			superClusterRef={clusterIndexRef}
			radius={CLUSTER_RADIUS}
			animationEnabled={false}
			spiralEnabled={false}
			renderCluster={renderCluster}
			onMapReady={() => reportRegion(initialRegion)}
			onRegionChangeComplete={reportRegion}
			// Android also reports a marker's press to the map.
			onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onSelect(null)}
		>
			{markers}
		</ClusteredMapView>
	);
}
