import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY_MS } from '@common/time-zone';

import { openTestJournal } from '../../../test/support/journal';
import { addEntries, type NewEntry } from '../entry/entry-store';
import type { ExportSource } from './export-source';
import { loadMessageContent } from './message-content';
import { renderPrintVolumes } from './print-volumes';

function createPhotos(photoCount: number) {
	return Array.from({ length: photoCount }, () => ({
		id: randomUUID(),
		width: 4,
		height: 3,
		exif: {},
	}));
}

/** One entry a day from 1 January 2020. A photo takes 100 bytes for each pixel of `maxEdge`. */
async function createSource(
	entryCount: number,
	getValues = (): Partial<NewEntry> => ({}),
): Promise<ExportSource> {
	const journal = await openTestJournal();
	const entries = Array.from({ length: entryCount }, (_, index) => ({
		id: randomUUID(),
		text: `Entry ${index}.`,
		date: { createdAt: Date.UTC(2020, 0, 1) + index * DAY_MS, timeZone: 'UTC' },
		...getValues(),
	}));
	return {
		journal,
		entryIds: await addEntries(journal, entries),
		locale: { languageTag: 'en-GB', usesFahrenheit: false },
		style: { fontFamily: 'serif', fontSize: 16 },
		renderPhoto: async (_photoId, maxEdge) => ({
			bytes: new Uint8Array(maxEdge * 100),
			width: 4,
			height: 3,
		}),
	};
}

async function listVolumes(source: ExportSource, maxHtmlBytes = Infinity) {
	const volumes = [];
	for await (const volume of renderPrintVolumes(source, {
		audience: 'writer',
		hasTitlePage: true,
		maxHtmlBytes,
	}))
		volumes.push(volume);
	return volumes;
}

test('500 entries make one file, and more make numbered files with each entry once', async () => {
	const source = await createSource(1001);
	const single = await listVolumes({ ...source, entryIds: source.entryIds.slice(0, 500) });
	expect(single.map(({ baseName }) => baseName)).toEqual(['yestern-2020-01-01-to-2021-05-14']);

	const volumes = await listVolumes(source);
	expect(volumes.map(({ baseName }) => baseName)).toEqual([
		'yestern-2020-01-01-to-2021-05-14-part-1',
		'yestern-2021-05-15-to-2022-09-26-part-2',
		'yestern-2022-09-27-part-3',
	]);
	expect(volumes.flatMap(({ html }) => html.match(/Entry \d+/g))).toEqual(
		source.entryIds.map((_, index) => `Entry ${index}`),
	);
});

test.each([
	['photos', 12, () => ({ photos: createPhotos(2) }), 24],
	['one entry whose photos must shrink', 1, () => ({ photos: createPhotos(10) }), 10],
	['multi-byte text', 12, () => ({ text: '晴'.repeat(50_000) }), 0],
])('no file exceeds the byte limit: %s', async (_name, entryCount, getValues, photoCount) => {
	const volumes = await listVolumes(await createSource(entryCount, getValues), 1_000_000);
	for (const { html } of volumes) expect(Buffer.byteLength(html)).toBeLessThanOrEqual(1_000_000);
	const allHtml = volumes.map(({ html }) => html).join('');
	expect(allHtml.split('</article>')).toHaveLength(entryCount + 1);
	expect(allHtml.split('<img ')).toHaveLength(photoCount + 1);
});

test('an unavailable photo is reported with its day, and the text is kept', async () => {
	const source = {
		...(await createSource(1, () => ({ photos: createPhotos(2) }))),
		renderPhoto: async () => null,
	};
	const missingPhotoDays = ['2020-01-01', '2020-01-01'];
	expect(await listVolumes(source)).toMatchObject([
		{ missingPhotoDays, html: expect.stringContaining('Entry 0') },
	]);
	expect(await loadMessageContent(source, { hasPhotos: true })).toMatchObject({
		missingPhotoDays,
	});
});

test('aborting stops before the next entry', async () => {
	const controller = new AbortController();
	const counts: number[] = [];
	const source: ExportSource = {
		...(await createSource(10)),
		signal: controller.signal,
		onProgress: ({ completedCount }) => counts.push(completedCount) === 3 && controller.abort(),
	};
	await expect(listVolumes(source)).rejects.toThrow('aborted');
	expect(counts).toEqual([1, 2, 3]);
});

test('coordinates are printed for the writer and left out of a message', async () => {
	const source = await createSource(1, () => ({ coordinates: { lat: 38.725, lng: -9.15 } }));
	const content = await loadMessageContent(source, { hasPhotos: true });
	expect((await listVolumes(source))[0]?.html).toContain('38.725');
	expect(content.text + content.renderHtml(() => null)).not.toContain('38.725');
});

test('a message past the size limit is refused, unless it leaves the photos out', async () => {
	const source = await createSource(15, () => ({ photos: createPhotos(10) }));
	await expect(loadMessageContent(source, { hasPhotos: true })).rejects.toThrow(
		'too much for one message',
	);
	expect((await loadMessageContent(source, { hasPhotos: false })).subject).toBe(
		'Journal, 1 January 2020 – 15 January 2020',
	);
});
