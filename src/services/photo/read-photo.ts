import { RequestError } from '@/errors/request-error';
import type { JpegOptions, RenderedJpeg } from '@/platform/image-codec/types';
import type { OpenedUri } from '@/platform/photo-files/types';
import type { ImageBytes } from '@/types/photo';
import { detectImageFormat, type ImageFormat } from '@/utils/image-format';
import type { PhotoAddress, PhotoVariant } from '@common/api/photos';

import { getFileName, saveCopy } from './local-files';
import type { PhotoLibrary } from './photo-library';
import { isTruncated } from './truncation';

export const COPY_OPTIONS = {
	thumbnail: { maxEdge: 512, quality: 0.75 },
	display: { maxEdge: 2560, quality: 0.85 },
} satisfies Record<string, JpegOptions>;

export type CopyVariant = keyof typeof COPY_OPTIONS;

export interface CopyAddress extends PhotoAddress {
	readonly variant: CopyVariant;
}

export interface PhotoFile extends ImageFormat {
	readonly bytes: ImageBytes;
	readonly variant: PhotoVariant;
}

async function renderLocalFile(
	{ files, codec, enqueueRender }: PhotoLibrary,
	address: PhotoAddress,
	options: JpegOptions,
	signal?: AbortSignal,
): Promise<RenderedJpeg | null> {
	const source = await files.openUri(getFileName(address));
	if (!source) return null;
	return enqueueRender(() =>
		signal?.aborted ? null : codec.renderJpeg(source.uri, options),
	).finally(source.release);
}

function downloadFile(
	library: PhotoLibrary,
	address: PhotoAddress,
	signal?: AbortSignal,
): Promise<ImageBytes | null> {
	return library.enqueueDownload(async () => {
		const remote = signal?.aborted ? null : await library.getRemote();
		const bytes = await remote?.downloadFile(address);
		if (!bytes) return null;
		// A captive portal answers 200 with a page, and a proxy can end a response early.
		const format = detectImageFormat(bytes);
		if (!format || isTruncated(bytes, format)) throw new RequestError('invalid_response');
		return bytes;
	});
}

/** Renders a copy from this device's original and keeps it. Null without a decodable original. */
export async function renderCopy(
	library: PhotoLibrary,
	address: CopyAddress,
	signal?: AbortSignal,
): Promise<RenderedJpeg | null> {
	const original = { ...address, variant: 'original' } as const;
	const jpeg = await renderLocalFile(library, original, COPY_OPTIONS[address.variant], signal);
	if (jpeg) await saveCopy(library, address, jpeg.bytes);
	return jpeg;
}

/** Downloads a copy and keeps it. Null if sync is off or the server lacks it. */
export async function downloadCopy(
	library: PhotoLibrary,
	address: CopyAddress,
	signal?: AbortSignal,
): Promise<ImageBytes | null> {
	const bytes = await downloadFile(library, address, signal);
	if (bytes) await saveCopy(library, address, bytes);
	return bytes;
}

/** Reads one variant, rendering or downloading it if needed. Rejects if a download fails. */
export async function readVariant(
	library: PhotoLibrary,
	{ photoId, variant }: PhotoAddress,
	signal?: AbortSignal,
): Promise<ImageBytes | null> {
	const bytes = await library.files.readFile(getFileName({ photoId, variant }));
	if (bytes) return bytes;
	if (variant === 'original') return downloadFile(library, { photoId, variant }, signal);
	const jpeg = await renderCopy(library, { photoId, variant }, signal);
	return jpeg?.bytes ?? downloadCopy(library, { photoId, variant }, signal);
}

/** As `readVariant`, for an image view. Aborting `signal` skips work that is still queued. */
export async function openPhotoUri(
	library: PhotoLibrary,
	address: CopyAddress,
	signal?: AbortSignal,
): Promise<OpenedUri | null> {
	const fileName = getFileName(address);
	const opened = await library.files.openUri(fileName);
	if (opened) return opened;
	return (await readVariant(library, address, signal)) && library.files.openUri(fileName);
}

/**
 * Reads the original from this device or the server, or else the 2,560 px copy. Null if neither
 * can be had now. An original holds its metadata: use it for the writer's own backups only.
 */
export async function readBestPhoto(
	library: PhotoLibrary,
	photoId: string,
): Promise<PhotoFile | null> {
	for (const variant of ['original', 'display'] as const) {
		const bytes = await readVariant(library, { photoId, variant }).catch(() => null);
		const format = bytes && detectImageFormat(bytes);
		if (format) return { ...format, bytes, variant };
	}
	return null;
}

/**
 * Renders an upright JPEG without metadata, for anything that leaves the journal. Null if the
 * photo is not on this device and cannot be downloaded now.
 */
export async function renderOutgoingJpeg(
	library: PhotoLibrary,
	photoId: string,
	maxEdge: number,
	quality = COPY_OPTIONS.display.quality,
): Promise<RenderedJpeg | null> {
	const renderVariant = (variant: PhotoVariant) =>
		renderLocalFile(library, { photoId, variant }, { maxEdge, quality });
	// The shrunk copy decodes several times faster than the original.
	const isShrinking = maxEdge < COPY_OPTIONS.display.maxEdge;
	const jpeg =
		(isShrinking && (await renderVariant('display'))) || (await renderVariant('original'));
	if (jpeg) return jpeg;
	await readVariant(library, { photoId, variant: 'display' }).catch(() => null);
	return renderVariant('display');
}
