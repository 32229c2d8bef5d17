import { getOriginFile, openFileHandle, openOutputRoot } from './origin-file';
import type { OutputFiles } from './types';
import { createWriteBuffer } from './write-buffer';

/** Each write is a round trip to the browser process, and a zip is made of many small chunks. */
const BLOCK_SIZE = 2 ** 21;
const OBJECT_URL_LIFETIME_MS = 60_000;

export const outputFiles: OutputFiles = {
	async writeFile(address, produce) {
		const stream = await (await openFileHandle(address)).createWritable();
		const { writeChunk, flushBuffer } = createWriteBuffer(BLOCK_SIZE, (block) =>
			stream.write(block),
		);
		try {
			const result = await produce(writeChunk);
			await flushBuffer();
			await stream.close();
			return result;
		} catch (error) {
			await stream.abort();
			throw error;
		}
	},
	async deliverFile(address) {
		const file = await getOriginFile(address);
		const href = URL.createObjectURL(file.slice(0, file.size, address.mimeType));
		Object.assign(document.createElement('a'), { href, download: address.fileName }).click();
		setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
	},
	async listDirectoryNames() {
		const names = [];
		for await (const name of (await openOutputRoot()).keys()) names.push(name);
		return names;
	},
	async deleteDirectory(directoryName) {
		await (await openOutputRoot()).removeEntry(directoryName, { recursive: true });
	},
};
