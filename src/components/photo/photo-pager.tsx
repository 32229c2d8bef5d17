import { range } from 'es-toolkit/math/range';
import { type Ref, useCallback, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import type { ImageSize } from '@/types/photo';
import { fitImageSize } from '@/utils/image-size';

import { PhotoImage } from './photo-image';
import type { ViewerPhoto } from './photo-viewer';

const DISMISS_DISTANCE = 120;

interface PhotoPagerProps {
	readonly ref: Ref<GalleryRefType>;
	readonly photos: readonly ViewerPhoto[];
	readonly bounds: ImageSize;
	readonly initialIndex: number;
	readonly onIndexChange: (index: number) => void;
	readonly onDismiss: () => void;
}

/** Swipe to page, pinch or tap twice to zoom, and pull down to dismiss. */
export function PhotoPager({ photos, bounds, onDismiss, ...props }: PhotoPagerProps) {
	// The gallery copies its `data` to the UI thread, so it receives only indexes.
	const indexes = useMemo(() => range(photos.length), [photos.length]);
	const renderPhoto = useCallback(
		(index: number) => {
			const photo = photos[index];
			if (!photo) return <></>;
			return (
				<PhotoImage
					photoId={photo.id}
					variant="display"
					style={fitImageSize(photo, bounds)}
				/>
			);
		},
		[photos, bounds],
	);
	const dismissAfterPull = ({ translateY, released }: VerticalPullOptions) => {
		'worklet';
		if (released && translateY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
	};
	// On Android, a modal is outside the app's own gesture root.
	return (
		<GestureHandlerRootView key={`${bounds.width} ${bounds.height}`}>
			<Gallery
				data={indexes}
				renderItem={renderPhoto}
				windowSize={3}
				gap={16}
				tapOnEdgeToItem={false}
				onVerticalPull={dismissAfterPull}
				{...props}
			/>
		</GestureHandlerRootView>
	);
}
