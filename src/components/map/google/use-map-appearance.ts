import { useMemo } from 'react';
import { type MapViewProps, PROVIDER_GOOGLE } from 'react-native-maps';

import { usePalette } from '../../ui/palette';

/** The props that make a Google map monochrome, in the current theme, and north-up. */
export function useMapAppearance(): MapViewProps {
	const { background, border, muted, surface } = usePalette();
	return useMemo(
		() => ({
			provider: PROVIDER_GOOGLE,
			style: { position: 'absolute', inset: 0 },
			pitchEnabled: false,
			rotateEnabled: false,
			toolbarEnabled: false,
			moveOnMarkerPress: false,
			showsBuildings: false,
			showsIndoors: false,
			customMapStyle: [
				{ elementType: 'geometry', stylers: [{ color: surface }] },
				{ elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
				{ elementType: 'labels.text.fill', stylers: [{ color: muted }] },
				{ elementType: 'labels.text.stroke', stylers: [{ color: surface }] },
				{
					featureType: 'administrative',
					elementType: 'geometry.stroke',
					stylers: [{ color: border }],
				},
				{
					featureType: 'poi.park',
					elementType: 'geometry',
					stylers: [{ color: background }],
				},
				{ featureType: 'road', elementType: 'geometry', stylers: [{ color: border }] },
				{ featureType: 'water', elementType: 'geometry', stylers: [{ color: border }] },
			],
		}),
		[background, border, muted, surface],
	);
}
