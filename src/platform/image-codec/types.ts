import type { ImageBytes, ImageSize } from '@/types/photo';

export interface JpegOptions {
	/** Pixels of the longer edge. A smaller image is not enlarged. */
	readonly maxEdge: number;
	/** From 0 to 1. */
	readonly quality: number;
}

export interface RenderedJpeg extends ImageSize {
	readonly bytes: ImageBytes;
}

export interface ImageCodec {
	/** Returns an upright JPEG without the source's metadata, or null if `uri` cannot be decoded. */
	renderJpeg(uri: string, options: JpegOptions): Promise<RenderedJpeg | null>;
}
