import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

import { abbreviateCount } from '@/services/map/markers';
import { formatCount } from '@/utils/format-number';

import { usePalette } from '../../ui/palette';
import { Text } from '../../ui/text';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 300;

interface PinMarkerProps {
	readonly coordinate: LatLng;
	readonly entryCount: number;
	/** Read by the clustering library, which copies each child's props into its leaves. */
	readonly pin?: object;
	readonly onPress?: () => void;
}

export function PinMarker({ coordinate, entryCount, onPress }: PinMarkerProps) {
	// A tracked marker is rasterised on every frame, so tracking ends once its content is drawn.
	const content = `${entryCount} ${usePalette().foreground}`;
	const [drawnContent, setDrawnContent] = useState('');
	useEffect(() => {
		const timer = setTimeout(() => setDrawnContent(content), SNAPSHOT_DELAY_MS);
		return () => clearTimeout(timer);
	}, [content]);

	return (
		<Marker
			testID="map-pin"
			accessibilityLabel={formatCount(entryCount, 'entry', 'entries')}
			coordinate={coordinate}
			anchor={CENTER_ANCHOR}
			tracksViewChanges={content !== drawnContent}
			stopPropagation
			onPress={onPress}
		>
			<View collapsable={false} className="size-[44px] items-center justify-center">
				{entryCount === 1 ? (
					<View className="size-[22px] rounded-full border-[3px] border-surface bg-accent" />
				) : (
					<View className="size-[40px] items-center justify-center rounded-full border-2 border-surface bg-accent">
						<Text
							variant="caption"
							tone="inverse"
							allowFontScaling={false}
							className="font-medium"
						>
							{abbreviateCount(entryCount)}
						</Text>
					</View>
				)}
			</View>
		</Marker>
	);
}
