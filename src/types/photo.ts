export type UploadState = 'pending' | 'uploaded' | 'failed';
export type ImageBytes = Uint8Array<ArrayBuffer>;

export interface ImageSize {
	readonly width: number;
	readonly height: number;
}
