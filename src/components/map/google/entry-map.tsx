import { View } from 'react-native';
import MapView from 'react-native-maps';

import type { Coordinates } from '@/types/geography';

import { PinMarker } from './pin-marker';
import { useMapAppearance } from './use-map-appearance';

const REGION_SIZE = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

/** A fixed map of one position, which fills its parent. */
export function EntryMap({ lat, lng }: Coordinates) {
	const coordinate = { latitude: lat, longitude: lng };
	return (
		<View
			accessible
			role="img"
			aria-label="Map of this entry’s place"
			className="absolute inset-0"
			style={{ pointerEvents: 'none' }}
		>
			<MapView
				{...useMapAppearance()}
				liteMode
				initialRegion={{ ...coordinate, ...REGION_SIZE }}
			>
				<PinMarker coordinate={coordinate} entryCount={1} />
			</MapView>
		</View>
	);
}
