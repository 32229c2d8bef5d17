import type { ImageSize } from '@/types/photo';

/** Shrinks `size` to fit `bounds`, keeping its aspect ratio. It never enlarges. */
export function fitImageSize(size: ImageSize, bounds: ImageSize): ImageSize {
	const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
	return {
		width: Math.max(1, Math.round(size.width * scale)),
		height: Math.max(1, Math.round(size.height * scale)),
	};
}
