export const FORMAT_HEADER_BYTES = 12;

export interface ImageFormat {
	readonly extension: 'jpg' | 'png' | 'webp' | 'gif' | 'heic';
	readonly mimeType: string;
}

const SIGNATURES: readonly (readonly [RegExp, ImageFormat])[] = [
	[/^\xff\xd8\xff/, { extension: 'jpg', mimeType: 'image/jpeg' }],
	[/^\x89PNG/, { extension: 'png', mimeType: 'image/png' }],
	[/^RIFF[^]{4}WEBP/, { extension: 'webp', mimeType: 'image/webp' }],
	[/^GIF8[79]a/, { extension: 'gif', mimeType: 'image/gif' }],
	[/^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/, { extension: 'heic', mimeType: 'image/heic' }],
];

/** Reads the format from the first `FORMAT_HEADER_BYTES` of `bytes`; file names are not trusted. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
	const header = String.fromCharCode(...bytes.subarray(0, FORMAT_HEADER_BYTES));
	return SIGNATURES.find(([signature]) => signature.test(header))?.[1] ?? null;
}
