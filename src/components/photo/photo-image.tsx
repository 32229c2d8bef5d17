import ImageOff from 'lucide-react-native/icons/image-off';
import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { usePhotoUri } from '@/hooks/use-photo-uri';
import type { CopyVariant } from '@/services/photo/read-photo';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { ImageLayer } from './image-layer';

interface PhotoImageProps extends Pick<ViewProps, 'className' | 'style'> {
	readonly photoId: string;
	/** `thumbnail` is 512 px. `display` is 2,560 px, and shows the thumbnail until it has loaded. */
	readonly variant?: CopyVariant;
	/** The accessible name. */
	readonly label?: string;
}

function DisplayLayer({ photoId }: Pick<PhotoImageProps, 'photoId'>) {
	const uri = usePhotoUri(photoId, 'display');
	return uri ? <ImageLayer uri={uri} /> : null;
}

/** A photo cropped to the box that `className` or `style` gives it. Safe in a recycled row. */
export const PhotoImage = memo(function PhotoImage({
	photoId,
	variant = 'thumbnail',
	label = 'Photo',
	className,
	style,
}: PhotoImageProps) {
	const thumbnailUri = usePhotoUri(photoId, 'thumbnail');
	const isMissing = thumbnailUri === null;
	return (
		<View
			accessible
			role="img"
			aria-label={isMissing ? `${label}, not on this device yet` : label}
			className={twJoin(
				'items-center justify-center gap-2 overflow-hidden bg-default',
				className,
			)}
			style={style}
		>
			{isMissing && <Icon icon={ImageOff} tone="muted" />}
			{isMissing && variant === 'display' && (
				<Text variant="caption">Not on this device yet</Text>
			)}
			{thumbnailUri ? <ImageLayer uri={thumbnailUri} /> : null}
			{variant === 'display' && <DisplayLayer photoId={photoId} />}
		</View>
	);
});
