import { mapKeys } from 'es-toolkit/object';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import { UserError } from '@/errors/user-error';
import { formatPhotoReference } from '@common/markdown/photo-references';

import {
	createZip,
	exportArchive,
	extractZip,
	importFileTree,
	importIntoEmptyJournal,
	listAllEntries,
	openTestLibrary,
} from '../../../test/support/import';
import { createDayOneExport } from '../../../test/support/import-fixtures';
import { splitText } from './split-text';

const SEED = 6;
const CENTRAL_SIZE_OFFSET = 24;

async function createZipWithDeclaredSize(files, byteCount) {
	const zip = await createZip(files);
	zip.writeUInt32LE(byteCount, zip.lastIndexOf('PK\x01\x02') + CENTRAL_SIZE_OFFSET);
	return zip;
}

describe('files as people save them', () => {
	const editJson = (edit) => (files) => ({
		...files,
		'Journal.json': edit(files['Journal.json']),
	});
	it.each([
		['a byte order mark', editJson((json) => `\ufeff${json}`)],
		['CRLF', editJson((json) => json.replaceAll('\n', '\r\n').replaceAll('\\n', '\\r\\n'))],
		['UTF-16LE', editJson((json) => Buffer.from(`\ufeff${json}`, 'utf16le'))],
		['UTF-16BE', editJson((json) => Buffer.from(`\ufeff${json}`, 'utf16le').swap16())],
		['upper-case names', (files) => mapKeys(files, (_content, path) => path.toUpperCase())],
		['backslashes', (files) => mapKeys(files, (_content, path) => path.replace('/', '\\'))],
		[
			'an enclosing directory and __MACOSX',
			(files) => ({
				...mapKeys(files, (_content, path) => `Export/${path}`),
				'__MACOSX/Export/._Journal.json': '\0',
				'Export/.DS_Store': '\0',
			}),
		],
	])('%s changes nothing', async (_name, createVariant) => {
		const files = await createDayOneExport();
		const clean = await importIntoEmptyJournal({ 'a.zip': await createZip(files) });
		const variant = await importIntoEmptyJournal({
			'A.ZIP': await createZip(createVariant(files)),
		});
		expect([variant.entries, variant.warnings]).toEqual([clean.entries, clean.warnings]);
	});
});

describe('a refused file', () => {
	const note = { '2024-03-25.md': 'Rain '.repeat(100) };
	it.each([
		['incomplete or damaged', 'a.zip', async () => (await createZip(note)).subarray(0, -30)],
		[
			'leads outside',
			'a.zip',
			async () =>
				Buffer.from(
					(await createZip({ ...note, 'zz/a.md': '' }))
						.toString('latin1')
						.replaceAll('zz/', '../'),
					'latin1',
				),
		],
		['100 times', 'a.zip', () => createZipWithDeclaredSize(note, 4e9)],
		[
			'larger than 256 MB',
			'a.zip',
			() => createZipWithDeclaredSize({ 'a.jpg': new Uint8Array(4e6), ...note }, 3e8),
		],
		['damaged inside the zip', 'a.zip', () => createZipWithDeclaredSize(note, 10)],
		['No journal was found', 'a.pdf', () => '%PDF-1.7'],
		['not from Day One', 'a.json', () => '{"name":"x"}'],
		['not valid JSON', 'a.json', () => '{"entries":[{'],
		['has no date', 'a.txt', () => 'Rain'],
		['is empty', '2024-03-25.md', () => ''],
		['save it again as UTF-8', '2024-03-25.txt', () => Buffer.from('café au lait', 'latin1')],
	])('says "%s" and leaves the journal unchanged', async (message, name, createContent) => {
		const library = await openTestLibrary();
		const error = await importFileTree(library, { [name]: await createContent() }).catch(
			(cause) => cause,
		);
		expect(error).toBeInstanceOf(UserError);
		expect(error.message).toContain(message);
		expect(await listAllEntries(library)).toEqual([]);
	});
});

describe('an entry past the text limit', () => {
	it('is split in order, and no character is lost', async () => {
		const text = Array.from({ length: 15_000 }, (_value, index) => `Paragraph ${index}`).join(
			'\n\n',
		);
		const { entries, warnings } = await importIntoEmptyJournal({ '2024-03-25.md': text });
		expect(entries).toHaveLength(3);
		expect(entries.map((entry) => entry.text).join('')).toBe(text);
		expect(warnings[0].reason).toContain('was split');
	});

	it.each(['🎉', formatPhotoReference(crypto.randomUUID(), 'a caption')])(
		'is not split inside %s',
		(unit) => {
			for (let overlap = 1; overlap < unit.length; overlap++) {
				const before = 'x'.repeat(MAX_ENTRY_LENGTH - overlap);
				expect(splitText(before + unit)).toEqual([before, unit]);
			}
		},
	);
});

describe('any input ends in a report or a message', () => {
	async function assertHandled(arbitraryFiles, numRuns = 100) {
		const library = await openTestLibrary();
		const property = fc.asyncProperty(arbitraryFiles, async (files) => {
			const outcome = await importFileTree(library, await files, {
				dateOrder: 'day-first',
			}).then(
				(report) => report.outcome,
				(error) => (error instanceof UserError ? 'refused' : error.stack),
			);
			expect(outcome).toMatch(/^(finished|refused)$/);
		});
		await fc.assert(property, { seed: SEED, numRuns });
	}

	const mutateBytes = (bytes) =>
		fc
			.tuple(fc.nat(bytes.length), fc.nat(8), fc.uint8Array({ maxLength: 8 }))
			.map(([offset, length, inserted]) =>
				Buffer.concat([
					bytes.subarray(0, offset),
					inserted,
					bytes.subarray(offset + length),
				]),
			);

	/** Replaces one value of `json`, at any depth. */
	const mutateJson = (json) =>
		fc
			.tuple(fc.noBias(fc.nat(json.split(':').length)), fc.jsonValue({ maxDepth: 2 }))
			.map(([targetIndex, replacement]) => {
				let index = 0;
				return JSON.stringify(
					JSON.parse(json, (_key, value) =>
						index++ === targetIndex ? replacement : value,
					),
				);
			});

	it('a corrupted zip', async () => {
		const zip = await createZip(await createDayOneExport());
		await assertHandled(mutateBytes(zip).map((bytes) => ({ 'a.zip': bytes })));
	});

	it.each([
		['j.txt', '[09.06.2013 15:39] Title *\n@tag\n\n[2013-06-25 03:39:00 PM +0200] Next'],
		[
			'a.md',
			'---\ndate: 2024-03-25 10:00\ntime_zone: Asia/Tokyo\ntags: [a, b]\nsteps: 1\n---\n![a](b%20.jpg)',
		],
		[
			'a.doentry',
			'<plist><dict><key>Creation Date</key><date>2012-01-02T20:00:00Z</date><key>Tags</key><array><string>&amp;</string></array></dict></plist>',
		],
	])('a corrupted %s', (name, text) =>
		assertHandled(mutateBytes(Buffer.from(text)).map((bytes) => ({ [name]: bytes }))),
	);

	it('JSON with a value of another type', async () => {
		const documents = [
			(await createDayOneExport())['Journal.json'],
			'{"id":"a","date_journal":1625133600000,"timezone":"UTC","type":"html","text":"<p>a</p>","photos":["a.jpg"],"weather":{"degree_c":1}}',
			'{"entries":[{"title":"a","body":"b","date":"2020-01-01","time":"10:00","tags":["@a"]}]}',
		];
		await assertHandled(
			fc.oneof(...documents.map(mutateJson)).map((json) => ({ 'a.json': json })),
			200,
		);
	});

	it('a backup with a value of another type', async () => {
		const { library } = await importIntoEmptyJournal({
			'a.zip': await createZip(await createDayOneExport()),
		});
		const files = await extractZip((await exportArchive(library)).zip);
		const path = 'records/00001.json';
		await assertHandled(
			mutateJson(String(files[path])).map(async (json) => ({
				'a.zip': await createZip({ ...files, [path]: json }),
			})),
			40,
		);
	});

	it.each(['\n', ' ', '![', '![](', '`', '\\', '*\u200b', '@a-', '<b>', '[1', '#'])(
		'a long run of %j',
		async (unit) => {
			const text = `a${unit.repeat(60_000)}z`;
			const { outcome } = await importIntoEmptyJournal({
				'2024-03-25.md': text,
				'j.txt': `[2024-03-26 10:00] ${text}`,
				'd.json': JSON.stringify({
					entries: [{ creationDate: '2024-03-27T10:00:00Z', text }],
				}),
				'e.json': JSON.stringify({ date_journal: 1e12, type: 'html', text }),
			});
			expect(outcome).toBe('finished');
		},
	);
});
