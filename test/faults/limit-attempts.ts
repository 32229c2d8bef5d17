// Usage: limit-attempts.ts <attempt> <size>. Prints the outcome of one attempt as JSON.
import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { UserError } from '@/errors/user-error';
import { createDraft, openEditorSession } from '@/services/entry/editor-session';
import { listEntryPage } from '@/services/entry/entry-list';
import { addEntries, loadEntry } from '@/services/entry/entry-store';
import { renderPrintVolumes } from '@/services/export/print-volumes';
import { runImport } from '@/services/import/import-run';
import { DEFAULT_CHOICES, openImport } from '@/services/import/open-import';
import { addPhotoToEntry } from '@/services/photo/add-photo';
import { countPhotos } from '@/services/photo/photo-counts';
import type { PhotoLibrary } from '@/services/photo/photo-library';
import { findEntries } from '@/services/search/search-entries';
import { countStoredEntries } from '@/services/sync/sync-counts';

import { addGeneratedEntries, generateJournalEntries } from '../../dev/generated-journal';
import { createMarkdownText, createSeededRandom } from '../../dev/generated-text';
import { createZip, importFileTree } from '../support/import';
import { createDayOneEntries } from '../support/import-fixtures';
import { openTestJournal } from '../support/journal';
import { createPickedPhoto, createTestImage, createTestPhotoLibrary } from '../support/photos';

/** Resolves to the amount that the product stored or produced. */
type Attempt = (library: PhotoLibrary, size: number) => Promise<number | undefined>;

const DATE = { createdAt: Date.UTC(2026, 0, 1), timeZone: 'UTC' };
const PHOTO_TARGET = { ...DATE, id: crypto.randomUUID(), source: 'phone' } as const;
const LARGE_FILE_ENTRY_COUNT = 3000;

/** A Day One file of exactly `byteCount` bytes, nearly all of them entry text. */
function createLargeJson(byteCount: number): Buffer<ArrayBuffer> {
	const text = 'word '.repeat((byteCount / LARGE_FILE_ENTRY_COUNT - 200) / 5);
	const bytes = Buffer.alloc(byteCount, ' ');
	let offset = bytes.write('{"metadata":{"version":"1.0"},"entries":[');
	for (const entry of createDayOneEntries(LARGE_FILE_ENTRY_COUNT))
		offset += bytes.write(`${JSON.stringify({ ...entry, text })},`, offset);
	bytes.write(']}', offset - 1);
	return bytes;
}

const ATTEMPTS: Record<string, Attempt> = {
	async saveCharacters({ journal }, length) {
		const id = await createDraft(journal, { date: DATE, source: 'phone' });
		const text = 'needle '.padEnd(length, createMarkdownText(createSeededRandom(11), 5000));
		await (await openEditorSession(journal, id))?.close(text);
		const [match] = await findEntries(journal, 'needle');
		return match && (await loadEntry(journal, match.id))?.text.length;
	},
	async addPhotos(library, photoCount) {
		const file = createPickedPhoto(await createTestImage());
		for (let index = 0; index < photoCount; index++)
			await addPhotoToEntry(library, PHOTO_TARGET, file);
		return (await countPhotos(library.journal)).photoCount;
	},
	async addPhotoBytes(library, byteCount) {
		const readBytes = async () => Buffer.concat([await createTestImage()], byteCount);
		await addPhotoToEntry(library, PHOTO_TARGET, { name: 'photo.jpg', byteCount, readBytes });
		return (await countPhotos(library.journal)).originalByteCount;
	},
	async addSquarePhoto(library, edgeLength) {
		// Past 10,000 px only the frame header states the size, as in a decompression bomb.
		const width = edgeLength > 10_000 ? 8 : edgeLength;
		const image = sharp({ create: { width, height: width, channels: 3, background: 'red' } });
		const bytes = await image.jpeg({ optimiseCoding: false }).toBuffer();
		const sizeOffset = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
		for (const offset of [sizeOffset, sizeOffset + 2]) bytes.writeUInt16BE(edgeLength, offset);
		const file = createPickedPhoto(new Uint8Array(bytes));
		return (await addPhotoToEntry(library, PHOTO_TARGET, file)).width;
	},
	async printEntries({ journal }, entryCount) {
		const entryIds = [];
		for (const entry of generateJournalEntries(entryCount, 11))
			entryIds.push(...(await addEntries(journal, [entry])));
		const volumes = renderPrintVolumes(
			{
				journal,
				entryIds,
				locale: { languageTag: 'en-GB', usesFahrenheit: false },
				style: { fontFamily: 'serif', fontSize: 16 },
				renderPhoto: async () => null,
			},
			{ audience: 'writer', hasTitlePage: true, maxHtmlBytes: Infinity },
		);
		const baseNames = new Set();
		for await (const { baseName } of volumes) baseNames.add(baseName);
		return baseNames.size;
	},
	async storeEntries({ journal }, entryCount) {
		await addGeneratedEntries(journal, entryCount, { seed: 11 });
		const pages = [await listEntryPage(journal), await findEntries(journal, 'family')];
		return pages.every((page) => page.length > 0) ? countStoredEntries(journal) : 0;
	},
	async importJsonBytes(library, byteCount) {
		const readRange = async (_offset: number, length: number) =>
			length === byteCount ? createLargeJson(byteCount) : Buffer.from('{"me');
		const file = { name: 'Journal.json', byteCount, readRange };
		const plan = await (await openImport(library.journal, [file]))(DEFAULT_CHOICES);
		return (await runImport(library, plan, { sourceName: file.name })).addedCount;
	},
	async importZippedBytes(library, byteCount) {
		// The photo keeps the archive under the limit on its expansion ratio.
		const zip = await createZip({
			'a.jpg': randomBytes(byteCount >>> 6),
			'Journal.json': '{}',
		});
		// The uncompressed size in the last header of the central directory.
		zip.writeUInt32LE(byteCount, zip.lastIndexOf('PK\x01\x02') + 24);
		return (await importFileTree(library, { 'Export.zip': zip })).addedCount;
	},
};

async function runAttempt(name = '', size = ''): Promise<void> {
	const library = createTestPhotoLibrary(await openTestJournal());
	const outcome = await ATTEMPTS[name]?.(library, Number(size)).catch((error: unknown) => {
		if (error instanceof UserError) return error.message;
		throw error;
	});
	console.log(JSON.stringify({ outcome, peakMegabytes: process.resourceUsage().maxRSS / 1024 }));
}

void runAttempt(...process.argv.slice(2));
