import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { ImageSize } from '@/types/photo';
import { formatNumber } from '@/utils/format-number';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { MagnifiedPhoto } from './magnified-photo';
import { PhotoDetails } from './photo-details';
import { PhotoPager } from './photo-pager';
import type { PhotoViewerProps } from './photo-viewer';
import { useArrowKeys } from './use-arrow-keys';

export function ViewerContent({
	photos,
	initialIndex,
	onClose,
	onIndexChange,
	renderActions,
}: PhotoViewerProps) {
	const insets = useSafeAreaInsets();
	const pagerRef = useRef<GalleryRefType>(null);
	const [selectedIndex, setSelectedIndex] = useState(initialIndex);
	const [bounds, setBounds] = useState<ImageSize | null>(null);
	const [isMagnified, setIsMagnified] = useState(false);
	const index = Math.min(selectedIndex, photos.length - 1);
	const photo = photos[index];

	const selectIndex = (nextIndex: number) => {
		setSelectedIndex(nextIndex);
		onIndexChange?.(nextIndex);
	};
	const moveSelection = (step: number) => {
		if (!photos[index + step]) return;
		setIsMagnified(false);
		setSelectedIndex(index + step);
		pagerRef.current?.setIndex(index + step);
	};
	useArrowKeys((step) => !isMagnified && moveSelection(step));
	const renderStepButton = (step: number) =>
		photos.length > 1 && (
			<IconButton
				variant="filled"
				icon={step < 0 ? ChevronLeft : ChevronRight}
				label={step < 0 ? 'Previous photo' : 'Next photo'}
				disabled={!photos[index + step]}
				onPress={() => moveSelection(step)}
			/>
		);

	return (
		<View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
			<View className="flex-row items-center gap-1 p-2">
				<IconButton icon={X} label="Close photo" onPress={onClose} />
				<Text variant="subheading" aria-live="polite" className="flex-1">
					{photos.length > 1 &&
						`${formatNumber(index + 1)} of ${formatNumber(photos.length)}`}
				</Text>
				{Platform.OS === 'web' && (
					<IconButton
						icon={isMagnified ? ZoomOut : ZoomIn}
						label={isMagnified ? 'Zoom out' : 'Zoom in'}
						onPress={() => setIsMagnified(!isMagnified)}
					/>
				)}
				{photo && renderActions?.(index)}
			</View>
			<View
				testID="photo-pager"
				className="flex-1 overflow-hidden"
				onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
			>
				{bounds && photo && (
					<PhotoPager
						ref={pagerRef}
						photos={photos}
						bounds={bounds}
						initialIndex={index}
						onIndexChange={selectIndex}
						onDismiss={onClose}
					/>
				)}
				{bounds && photo && isMagnified && <MagnifiedPhoto photo={photo} bounds={bounds} />}
			</View>
			<View className="min-h-24 w-full max-w-xl flex-row items-center gap-3 self-center px-4 py-3">
				{renderStepButton(-1)}
				<PhotoDetails exif={photo?.exif ?? {}} />
				{renderStepButton(1)}
			</View>
		</View>
	);
}
