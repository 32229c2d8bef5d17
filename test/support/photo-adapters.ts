import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { once } from 'es-toolkit/function';
import sharp, { type Sharp } from 'sharp';

import type { ImageCodec } from '@/platform/image-codec/types';
import { createBlobForm } from '@/platform/photo-files/blob-form';
import type { PhotoFiles } from '@/platform/photo-files/types';
import { detectImageFormat } from '@/utils/image-format';

export interface NodePhotoFiles extends PhotoFiles {
	listFiles(): Promise<string[]>;
}

const getRootDirectory = once(() => {
	const directory = mkdtempSync(path.join(tmpdir(), 'yestern-photos-'));
	process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
	return directory;
});

/** Stores photos in a new temporary directory. */
export function createNodePhotoFiles(): NodePhotoFiles {
	const directory = mkdtempSync(path.join(getRootDirectory(), 'device-'));
	const getPath = (name: string) => path.join(directory, name);
	const removeFiles = async (names: readonly string[]) => {
		await Promise.all(names.map((name) => rm(getPath(name), { force: true })));
	};
	return {
		async writeFile(name, bytes) {
			await writeFile(getPath(`${name}.partial`), bytes);
			await rename(getPath(`${name}.partial`), getPath(name));
		},
		async readFile(name) {
			if (!existsSync(getPath(name))) return null;
			const { buffer, byteOffset, length } = await readFile(getPath(name));
			return new Uint8Array(buffer, byteOffset, length);
		},
		openUri: async (name) =>
			existsSync(getPath(name)) ? { uri: getPath(name), release: () => undefined } : null,
		removeFiles,
		removeAllFiles: async () => removeFiles(await readdir(directory)),
		listFiles: async () => (await readdir(directory)).sort(),
		createUploadForm: createBlobForm,
	};
}

/** sharp's prebuilt binaries lack HEVC, so HEIC goes through the web app's decoder. */
async function openImage(bytes: Buffer): Promise<Sharp | null> {
	if (detectImageFormat(bytes)?.extension !== 'heic') return sharp(bytes).autoOrient();
	const { decodeHeic } = await import('@/platform/image-codec/heic-decoder');
	const image = await decodeHeic(bytes);
	return (
		image &&
		sharp(image.data, { raw: { width: image.width, height: image.height, channels: 4 } })
	);
}

export const nodeImageCodec: ImageCodec = {
	async renderJpeg(uri, { maxEdge, quality }) {
		const result = await (
			await openImage(await readFile(uri))
		)
			?.resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
			.flatten({ background: 'white' })
			.jpeg({ quality: Math.round(quality * 100) })
			.toBuffer({ resolveWithObject: true })
			.catch(() => null);
		if (!result) return null;
		const { width, height } = result.info;
		return { bytes: new Uint8Array(result.data), width, height };
	},
};
