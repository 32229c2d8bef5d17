import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import type { Bounds, Coordinates, Town } from '@/types/geography';
import { createSectionReader } from '@/utils/binary-sections';

import { foldText } from '../search/tokenizer';

const MAX_TOWN_DISTANCE_KM = 80;
const CANDIDATE_COUNT = 40;
const POPULATION_LOG_SCALE = 14;
const MIN_POPULATION = 500;
const MIN_CITY_POPULATION = 100_000;

export interface Gazetteer {
	/** The town that `coordinates` belong to; null if none is within 80 km. */
	findNearestTown(coordinates: Coordinates): Town | null;
	/** Largest first. */
	listTownsInBounds(bounds: Bounds, limit: number): Town[];
	/** Towns whose name starts with `prefix`, ignoring case and accents; exact names, then the largest. */
	searchTowns(prefix: string, limit: number): Town[];
}

/** One byte on a logarithmic scale. */
export function encodePopulation(population: number): number {
	return Math.round(Math.log(Math.max(MIN_POPULATION, population)) * POPULATION_LOG_SCALE);
}

/** Towns are stored in the order of their folded names, and a name is decoded only when it is read. */
export function parseGazetteer(buffer: ArrayBuffer): Gazetteer {
	const readSection = createSectionReader(buffer);
	const spatialIndex = KDBush.from(readSection());
	const geonameIds = new Uint32Array(readSection());
	const populations = new Uint8Array(readSection());
	const labelLengths = new Uint8Array(readSection());
	const labelBytes = new Uint8Array(readSection());
	const { ids, coords, numItems: townCount } = spatialIndex;
	const labelOffsets = new Uint32Array(townCount + 1);
	const coordinateOffsets = new Uint32Array(townCount);
	const cityIndexes: number[] = [];
	const cityThreshold = encodePopulation(MIN_CITY_POPULATION);
	for (let index = 0; index < townCount; index++) {
		if ((populations[index] ?? 0) >= cityThreshold) cityIndexes.push(index);
		labelOffsets[index + 1] = (labelOffsets[index] ?? 0) + (labelLengths[index] ?? 0);
		coordinateOffsets[ids[index] ?? 0] = 2 * index;
	}
	const decoder = new TextDecoder();

	function readCoordinates(index: number): Coordinates {
		const offset = coordinateOffsets[index] ?? 0;
		return { lng: coords[offset] ?? 0, lat: coords[offset + 1] ?? 0 };
	}

	function readTown(index: number): Town {
		const label = labelBytes.subarray(labelOffsets[index], labelOffsets[index + 1]);
		const [name = '', region = ''] = decoder.decode(label).split('\t');
		return {
			placeId: `geonames:${geonameIds[index]}`,
			name,
			region,
			...readCoordinates(index),
		};
	}

	/** A bucket sort, since `indexes` can hold tens of thousands of towns. */
	function readLargestTowns(indexes: readonly number[], limit: number): Town[] {
		const buckets = Array.from({ length: 256 }, (): number[] => []);
		for (const index of indexes) {
			const bucket = buckets[255 - (populations[index] ?? 0)];
			if (bucket && bucket.length < limit) bucket.push(index);
		}
		return buckets.flat().slice(0, limit).map(readTown);
	}

	function findLowerBound(foldedName: string): number {
		let [low, high] = [0, townCount];
		while (low < high) {
			const middle = (low + high) >>> 1;
			if (foldText(readTown(middle).name) < foldedName) low = middle + 1;
			else high = middle;
		}
		return low;
	}

	return {
		findNearestTown({ lat, lng }) {
			// Distance relative to the town's extent, so that a city outranks a hamlet inside it.
			const getRelativeDistance = (index: number) => {
				const town = readCoordinates(index);
				const population = Math.exp((populations[index] ?? 0) / POPULATION_LOG_SCALE);
				return distance(lng, lat, town.lng, town.lat) / Math.sqrt(population);
			};
			const candidates = around(
				spatialIndex,
				lng,
				lat,
				CANDIDATE_COUNT,
				MAX_TOWN_DISTANCE_KM,
			);
			const index = minBy(candidates, getRelativeDistance);
			return index === undefined ? null : readTown(index);
		},
		listTownsInBounds({ west, south, east, north }, limit) {
			const cities = cityIndexes.filter((index) => {
				const { lat, lng } = readCoordinates(index);
				return lat >= south && lat <= north && lng >= west && lng <= east;
			});
			const indexes =
				cities.length >= limit ? cities : spatialIndex.range(west, south, east, north);
			return readLargestTowns(indexes, limit);
		},
		searchTowns(prefix, limit) {
			const foldedPrefix = foldText(prefix.trim());
			const exactEnd = findLowerBound(`${foldedPrefix}\0`);
			return [
				range(findLowerBound(foldedPrefix), exactEnd),
				range(exactEnd, findLowerBound(`${foldedPrefix}\uffff`)),
			]
				.flatMap((indexes) => readLargestTowns(indexes, limit))
				.slice(0, limit);
		},
	};
}
