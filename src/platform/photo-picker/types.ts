import type { ImageBytes } from '@/types/photo';

export type PhotoSource = 'library' | 'camera';

/** A file that has not been read yet, so that one past the size limit never is. */
export interface PickedPhoto {
	readonly name: string;
	readonly byteCount: number;
	/** EXIF tags by name, as the system reported them. They fill in what the file lacks. */
	readonly systemExif?: Readonly<Record<string, unknown>>;
	readBytes(): Promise<ImageBytes>;
	/** Removes the picker's temporary copy. */
	release?(): void;
}

export interface PhotoPicker {
	/** False on web, where the browser's own chooser offers the camera. */
	readonly hasCamera: boolean;
	/** Resolves to no photos if the writer cancels, and to `refused` without camera permission. */
	pickPhotos(source: PhotoSource, maxCount: number): Promise<readonly PickedPhoto[] | 'refused'>;
	/** Returns, once, the result of a pick during which Android destroyed the activity. */
	takeInterruptedPick(): Promise<readonly PickedPhoto[]>;
}
