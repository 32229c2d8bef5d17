import type { ImageBytes } from '@/types/photo';

export interface OpenedUri {
	readonly uri: string;
	/** Frees the object URL on web. */
	release(): void;
}

export interface UploadForm {
	readonly body: FormData;
	/** Removes the temporary file that a phone's form part names. */
	release(): void;
}

/** A flat, private directory. Names are relative, since the iOS container moves with each update. */
export interface PhotoFiles {
	/** Atomic: a reader sees the whole file or none. */
	writeFile(name: string, bytes: ImageBytes): Promise<void>;
	readFile(name: string): Promise<ImageBytes | null>;
	/** Returns an address that an image view or the `ImageCodec` can load. */
	openUri(name: string): Promise<OpenedUri | null>;
	/** Ignores names that do not exist. */
	removeFiles(names: readonly string[]): Promise<void>;
	removeAllFiles(): Promise<void>;
	/** Builds a multipart body whose only part, `fieldName`, holds `bytes`, untyped by default. */
	createUploadForm(
		fieldName: string,
		bytes: ImageBytes,
		file?: { name: string; type: string },
	): UploadForm;
}
