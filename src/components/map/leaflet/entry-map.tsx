import type { MapOptions } from 'leaflet';
import { View } from 'react-native';

import type { Coordinates } from '@/types/geography';

import { BaseMap } from './base-map';
import { createPinMarker } from './pin-markers';

const ZOOM = 7;
const OPTIONS: MapOptions = { keyboard: false, dragging: false, scrollWheelZoom: false };

/** A fixed map of one position, which fills its parent. */
export function EntryMap({ lat, lng }: Coordinates) {
	return (
		<View
			role="img"
			aria-label="Map of this entry’s place"
			className="absolute inset-0"
			style={{ pointerEvents: 'none' }}
		>
			<BaseMap
				options={OPTIONS}
				onCreate={(map) =>
					createPinMarker({ lat, lng }, 1).addTo(map.setView([lat, lng], ZOOM))
				}
			/>
		</View>
	);
}
