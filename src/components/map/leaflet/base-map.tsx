import 'leaflet/dist/leaflet.css';
import './map.css';

import { useQuery } from '@tanstack/react-query';
import { map as createMap, type Map as LeafletMap, type MapOptions } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { loadGazetteer } from '@/runtime/gazetteer-loading';

import { usePalette } from '../../ui/palette';
import { Text } from '../../ui/text';
import { loadAtlas } from './atlas';
import { LandLayer } from './land-layer';
import { addTownLabels } from './town-labels';

/** A download that failed is repeated on reconnecting. */
const ASSET_QUERY_OPTIONS = { refetchOnReconnect: true, structuralSharing: false };

interface BaseMapProps {
	/** Read once, on mounting. */
	readonly options: MapOptions;
	/** Must set the map's view. */
	readonly onCreate: (map: LeafletMap) => void;
}

/** The offline world map: land, borders and town names. It fills its parent. */
export function BaseMap({ options, onCreate }: BaseMapProps) {
	const containerRef = useRef<HTMLDivElement>(null);
	const [map, setMap] = useState<LeafletMap | null>(null);
	const { surface, muted } = usePalette();
	const { data: rings, isError } = useQuery({
		queryKey: ['atlas'],
		queryFn: loadAtlas,
		...ASSET_QUERY_OPTIONS,
	});
	const { data: gazetteer } = useQuery({
		queryKey: ['gazetteer'],
		queryFn: loadGazetteer,
		...ASSET_QUERY_OPTIONS,
	});

	const initializeMap = useEffectEvent((container: HTMLElement) => {
		const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
		const createdMap = createMap(container, {
			attributionControl: false,
			zoomControl: false,
			trackResize: false,
			fadeAnimation: false,
			zoomAnimation: isAnimated,
			inertia: isAnimated,
			...options,
		});
		onCreate(createdMap);
		return createdMap;
	});
	useEffect(() => {
		const container = containerRef.current;
		if (!container) return;
		const createdMap = initializeMap(container);
		const observer = new ResizeObserver(() => createdMap.invalidateSize());
		observer.observe(container);
		setMap(createdMap);
		// Leaflet's end-of-zoom timer throws if the map is removed during the animation.
		let isZooming = false;
		createdMap.on('zoomanim zoomend', ({ type }) => (isZooming = type === 'zoomanim'));
		return () => {
			observer.disconnect();
			if (isZooming) createdMap.once('zoomend', () => setTimeout(() => createdMap.remove()));
			else createdMap.remove();
		};
	}, []);
	useEffect(() => {
		if (!map || !rings) return;
		const layer = new LandLayer(rings, { fill: surface, outline: muted }).addTo(map);
		return () => void layer.remove();
	}, [map, rings, surface, muted]);
	useEffect(() => {
		if (map && gazetteer) addTownLabels(map, gazetteer);
	}, [map, gazetteer]);

	return (
		<>
			<div ref={containerRef} data-testid="map" className="map-container" />
			{isError && (
				<Text variant="caption" className="absolute start-4 end-16 top-3">
					The map will load when you’re back online.
				</Text>
			)}
		</>
	);
}
