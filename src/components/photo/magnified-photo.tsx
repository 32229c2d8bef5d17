import type { ImageSize } from '@/types/photo';
import { fitImageSize } from '@/utils/image-size';

import { PhotoImage } from './photo-image';
import type { ViewerPhoto } from './photo-viewer';

const MAGNIFICATION = 2.5;

interface MagnifiedPhotoProps {
	readonly photo: ViewerPhoto;
	readonly bounds: ImageSize;
}

function scrollToCenter(element: HTMLDivElement | null): void {
	element?.scrollTo(
		(element.scrollWidth - element.clientWidth) / 2,
		(element.scrollHeight - element.clientHeight) / 2,
	);
	element?.focus();
}

/** Web only: zoom for a keyboard or a mouse wheel, which cannot pinch. */
export function MagnifiedPhoto({ photo, bounds }: MagnifiedPhotoProps) {
	const { width, height } = fitImageSize(photo, bounds);
	return (
		<div
			ref={scrollToCenter}
			role="group"
			aria-label="Zoomed photo"
			tabIndex={0}
			className="absolute inset-0 z-10 flex overflow-auto bg-background"
		>
			<PhotoImage
				photoId={photo.id}
				variant="display"
				className="m-auto"
				style={{ width: width * MAGNIFICATION, height: height * MAGNIFICATION }}
			/>
		</div>
	);
}
