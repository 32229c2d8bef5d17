import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import { MAX_ENTRIES_PER_VOLUME } from '@/services/export/limits';
import { MAX_TEXT_FILE_BYTES } from '@/services/import/source-files';
import { MAX_ENTRY_PHOTOS, MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@/services/photo/photo-error';

const TIMEOUT_MS = 300_000;
/** In megabytes. The database is in memory, so it counts as resident. */
const DEFAULT_CAPS = { heap: 128, resident: 512 };
const LARGE_JOURNAL_CAPS = { heap: 128, resident: 1536 };
const LARGE_IMPORT_CAPS = { heap: 1024, resident: 3072 };

it.each([
	['saveCharacters', MAX_ENTRY_LENGTH, MAX_ENTRY_LENGTH],
	['saveCharacters', MAX_ENTRY_LENGTH * 500, '100,000 characters'],
	['addPhotos', MAX_ENTRY_PHOTOS, MAX_ENTRY_PHOTOS],
	['addPhotos', MAX_ENTRY_PHOTOS * 1000, 'up to 10 photos'],
	['addPhotoBytes', MAX_PHOTO_BYTES, MAX_PHOTO_BYTES],
	['addPhotoBytes', MAX_PHOTO_BYTES * 40, '50 MB'],
	['addSquarePhoto', Math.sqrt(MAX_PHOTO_PIXELS), Math.sqrt(MAX_PHOTO_PIXELS)],
	['addSquarePhoto', 65_000, '100 megapixels'],
	['printEntries', MAX_ENTRIES_PER_VOLUME, 1],
	['printEntries', MAX_ENTRIES_PER_VOLUME * 10, 10],
	['importJsonBytes', MAX_TEXT_FILE_BYTES * 8, '256 MB'],
	['importZippedBytes', MAX_TEXT_FILE_BYTES * 8, 'Journal.json is larger than 256 MB'],
	['importJsonBytes', MAX_TEXT_FILE_BYTES, 3000, LARGE_IMPORT_CAPS],
	['storeEntries', 100_000, 100_000, LARGE_JOURNAL_CAPS],
])(
	'%s with %i gives %s',
	async (attemptName, size, expected, caps = DEFAULT_CAPS) => {
		const flags = [`--max-old-space-size=${caps.heap}`, '--import=tsx'];
		const { stdout } = await promisify(execFile)(
			process.execPath,
			[...flags, path.join(__dirname, 'limit-attempts.ts'), attemptName, String(size)],
			{ timeout: TIMEOUT_MS, killSignal: 'SIGKILL' },
		);
		const { outcome, peakMegabytes } = JSON.parse(stdout);
		expect(outcome).toEqual(
			typeof expected === 'string' ? expect.stringContaining(expected) : expected,
		);
		expect(peakMegabytes).toBeLessThan(caps.resident);
	},
	TIMEOUT_MS * 2,
);
