import { addEntries, type NewEntry } from '@/services/entry/entry-store';
import type { Journal } from '@/services/journal';
import { updateIndex } from '@/services/search/indexer';

import {
	createMarkdownText,
	createSeededRandom,
	getWord,
	type Random,
	sampleRank,
} from './generated-text';
import { PLACES } from './places';

const START_TIME = Date.UTC(2011, 0, 1);
const END_TIME = Date.UTC(2026, 0, 1);
const MEAN_TEXT_LENGTH = 1200;
const TAG_COUNT = 200;
const BATCH_SIZE = 1000;
const FREQUENT_TAGS = ['family', 'work', 'travel', 'reading', 'garden'];
const WEATHER_CODES = ['clear', 'cloudy', 'rain', 'snow'];
const PLACE_LIST = Object.entries(PLACES);

function createSeededId(random: Random): string {
	return '00000000-0000-4000-8000-000000000000'.replace(/0/g, () =>
		Math.floor(random() * 16).toString(16),
	);
}

/** Yields a journal of 15 years, oldest first. The result depends only on the arguments. */
export function* generateJournalEntries(entryCount: number, seed: number): Generator<NewEntry> {
	const random = createSeededRandom(seed);
	for (let index = 0; index < entryCount; index++) {
		const [hashtag, ...tags] = Array.from({ length: Math.floor(random() * 4) }, () => {
			const rank = sampleRank(random, TAG_COUNT);
			return FREQUENT_TAGS[rank] ?? getWord(5000 + rank);
		});
		const text = createMarkdownText(
			random,
			20 - Math.round(MEAN_TEXT_LENGTH * Math.log(1 - random())),
		);
		const [placeName, { lat, lng, timeZone }] = PLACE_LIST[
			sampleRank(random, PLACE_LIST.length)
		] ?? ['Bristol', PLACES.Bristol];
		yield {
			id: createSeededId(random),
			text: hashtag ? `${text} #${hashtag}` : text,
			date: {
				createdAt: Math.floor(
					START_TIME + ((index + random()) * (END_TIME - START_TIME)) / entryCount,
				),
				timeZone,
			},
			tags,
			starred: random() < 0.05,
			source: 'phone',
			steps: Math.floor(random() * 15_000),
			activity: random() < 0.7 ? 'stationary' : 'walking',
			...(random() < 0.6 && {
				coordinates: {
					lat: lat + (random() - 0.5) * 0.4,
					lng: lng + (random() - 0.5) * 0.4,
				},
				place: { placeName, placeId: null },
				weather: {
					tempC: Math.round(random() * 32 - 4),
					weatherCode: WEATHER_CODES[sampleRank(random, 4)] ?? null,
					weatherSource: 'imported',
				},
			}),
		};
	}
}

/** Adds and indexes `entries` in batches. */
export async function addEntriesInBatches(
	journal: Journal,
	entries: Iterable<NewEntry>,
	onProgress?: (addedCount: number) => void,
): Promise<void> {
	const batch: NewEntry[] = [];
	let addedCount = 0;
	const flushBatch = async () => {
		addedCount += (await addEntries(journal, batch.splice(0))).length;
		await updateIndex(journal);
		onProgress?.(addedCount);
	};
	for (const entry of entries) if (batch.push(entry) === BATCH_SIZE) await flushBatch();
	await flushBatch();
}

export function addGeneratedEntries(
	journal: Journal,
	entryCount: number,
	{ seed, onProgress }: { seed: number; onProgress?: (addedCount: number) => void },
): Promise<void> {
	return addEntriesInBatches(journal, generateJournalEntries(entryCount, seed), onProgress);
}
