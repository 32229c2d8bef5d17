import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { FileEntry } from '@zip.js/zip.js/index-native.cjs';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { PickedFile } from '@/platform/import-files/types';
import { createTimeSlicer } from '@/utils/time-slice';

import type { Checkpoint } from '../archive/checkpoint';
import { loadZipLibrary } from '../archive/zip-library';
import { ImportError, SourceRefusedError } from './import-error';
import type { SourceFile } from './types';

export const MAX_TEXT_FILE_BYTES = 256 * 1024 * 1024;
const MAX_EXPANSION_RATIO = 100;
const MAX_FILE_COUNT = 1_000_000;

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const ZIP_NAME = /\.zip$/i;
/** What operating systems and editors add to a directory. */
const HIDDEN_PATH = /(^|\/)(__MACOSX\/|\.[^/]|(Thumbs\.db|desktop\.ini)$)/i;

type ZipLibrary = Awaited<ReturnType<typeof loadZipLibrary>>;

function openZip({ Reader, ZipReader }: ZipLibrary, file: PickedFile) {
	const yieldIfDue = createTimeSlicer();
	class RangeReader extends Reader<PickedFile> {
		override size = file.byteCount;

		override async readUint8Array(offset: number, length: number) {
			await yieldIfDue();
			return file.readRange(offset, length);
		}
	}
	return new ZipReader(new RangeReader(file));
}

function toSourceFile({ Uint8ArrayWriter }: ZipLibrary, entry: FileEntry): SourceFile {
	if (entry.encrypted) {
		throw new SourceRefusedError(
			'This zip file has a password. Unpack it and zip it again without one.',
		);
	}
	return {
		path: entry.filename.replaceAll('\\', '/').normalize('NFC'),
		byteCount: entry.uncompressedSize,
		isPicked: false,
		// zip.js stops as soon as the output exceeds `uncompressedSize`.
		readBytes: () =>
			entry.getData(new Uint8ArrayWriter(), { checkCrc32: true }).catch((cause: unknown) => {
				throw new ImportError('The file is damaged inside the zip.', { cause });
			}),
	};
}

function refuseArchive({ ERR_UNSAFE_FILENAME }: ZipLibrary, cause: unknown): never {
	throw new SourceRefusedError(
		cause instanceof Error && cause.message === ERR_UNSAFE_FILENAME
			? 'This zip file holds a path that leads outside it, so it was not opened.'
			: 'This zip file is incomplete or damaged. Export or download it again.',
		{ cause },
	);
}

async function listArchive(archive: PickedFile, passCheckpoint: Checkpoint): Promise<SourceFile[]> {
	const library = await loadZipLibrary();
	const zipEntries = openZip(library, archive).getEntriesGenerator();
	const files: SourceFile[] = [];
	for (let fileCount = 0; ; fileCount++) {
		await passCheckpoint();
		const { done, value: entry } = await zipEntries
			.next()
			.catch((cause: unknown) => refuseArchive(library, cause));
		if (done) break;
		if (fileCount === MAX_FILE_COUNT) {
			throw new SourceRefusedError('This zip file holds more than 1,000,000 files.');
		}
		if (!entry.directory) files.push(toSourceFile(library, entry));
	}
	const maxByteCount = Math.max(MAX_TEXT_FILE_BYTES, archive.byteCount * MAX_EXPANSION_RATIO);
	if (sumBy(files, ({ byteCount }) => byteCount) > maxByteCount) {
		throw new SourceRefusedError(
			'This zip file expands to over 256 MB and over 100 times its own size, so it was not opened.',
		);
	}
	return files.filter(({ path }) => !HIDDEN_PATH.test(path) && !path.endsWith('/'));
}

async function openPickedFile(file: PickedFile, passCheckpoint: Checkpoint): Promise<SourceFile[]> {
	const signature = String.fromCharCode(...(await file.readRange(0, 4)));
	if (!ZIP_SIGNATURES.includes(signature) && !ZIP_NAME.test(file.name)) {
		const { name, byteCount } = file;
		const readBytes = () => file.readRange(0, byteCount);
		return [{ path: name.normalize('NFC'), byteCount, isPicked: true, readBytes }];
	}
	const files = await listArchive(file, passCheckpoint);
	const [inner] = files;
	if (!inner || files.length > 1 || !ZIP_NAME.test(inner.path)) return files;

	// An export that was zipped a second time.
	if (inner.byteCount > MAX_TEXT_FILE_BYTES) {
		throw new SourceRefusedError(
			'This zip file holds another of over 256 MB. Unpack it and choose the inner one.',
		);
	}
	const bytes = await inner.readBytes();
	const readRange = async (offset: number, length: number) =>
		bytes.slice(offset, offset + length);
	return listArchive({ name: inner.path, byteCount: bytes.length, readRange }, passCheckpoint);
}

/** Lists `pickedFiles` with each zip replaced by its contents. Only the zips' indexes are read. */
export async function listSourceFiles(
	pickedFiles: readonly PickedFile[],
	passCheckpoint: Checkpoint,
): Promise<SourceFile[]> {
	const lists = [];
	for (const file of pickedFiles) lists.push(await openPickedFile(file, passCheckpoint));
	return lists.flat();
}

export function assertTextSize({ path, byteCount }: SourceFile): void {
	if (byteCount <= MAX_TEXT_FILE_BYTES) return;
	throw new SourceRefusedError(
		`${path} is larger than 256 MB, the limit for one text or JSON file. Export the journal in several parts.`,
	);
}

/** Decodes UTF-8, or UTF-16 with a byte order mark, and turns every line end into `\n`. */
export async function readText(file: SourceFile): Promise<string> {
	assertTextSize(file);
	const bytes = await file.readBytes();
	try {
		const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
		const text = decoder.decode(bytes);
		if (text.includes('\0')) throw new TypeError('text contains U+0000');
		return text.replace(/\r\n?/g, '\n');
	} catch (cause) {
		throw new ImportError(
			'The file is not Unicode text. If it is text, save it again as UTF-8.',
			{ cause },
		);
	}
}

export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch (cause) {
		throw new ImportError('The file is incomplete or is not valid JSON.', { cause });
	}
}
