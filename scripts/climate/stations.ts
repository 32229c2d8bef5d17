import { readFileSync } from 'node:fs';

import { range, sum, sumBy } from 'es-toolkit/math';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

const NEIGHBOUR_COUNT = 3;
const MIN_DISTANCE_KM = 1;

export const MONTH_INDEXES = range(12);

/** The numeric fields of one CSV row by column name; NaN where a field is empty. */
type Station = ReadonlyMap<string, number>;

/** Returns the 12 monthly values at a point, or null if no station is within `maxDistanceKm`. */
type Interpolator = (lat: number, lng: number, maxDistanceKm: number) => number[] | null;

/** The file has a header row and no quoted fields. */
export function readStations(csvPath: string): Station[] {
	const [columnNames = [], ...rows] = readFileSync(csvPath, 'utf8')
		.trim()
		.split(/\r?\n/)
		.map((line) => line.split(','));
	return rows.map(
		(row) => new Map(columnNames.map((name, index) => [name, parseFloat(row[index] ?? '')])),
	);
}

/** Weights the nearest stations that report `quantity` by their inverse squared distance. */
export function createInterpolator(stations: readonly Station[], quantity: string): Interpolator {
	const samples = stations
		.map((station) => ({
			lat: Number(station.get('lat')),
			lng: Number(station.get('lng')),
			values: MONTH_INDEXES.map((index) => Number(station.get(`${quantity}_${index + 1}`))),
		}))
		.filter(({ values }) => values.every(Number.isFinite));
	if (samples.length === 0) throw new Error(`No station has ${quantity}_1 to ${quantity}_12`);
	const spatialIndex = new KDBush(samples.length);
	for (const { lat, lng } of samples) spatialIndex.add(lng, lat);
	spatialIndex.finish();

	return (lat, lng, maxDistanceKm) => {
		const neighbours = around(spatialIndex, lng, lat, NEIGHBOUR_COUNT, maxDistanceKm)
			.flatMap((index) => samples[index] ?? [])
			.map((sample) => ({
				values: sample.values,
				weight: Math.max(MIN_DISTANCE_KM, distance(lng, lat, sample.lng, sample.lat)) ** -2,
			}));
		if (neighbours.length === 0) return null;
		const totalWeight = sum(neighbours.map(({ weight }) => weight));
		return MONTH_INDEXES.map(
			(index) =>
				sumBy(neighbours, ({ values, weight }) => Number(values[index]) * weight) /
				totalWeight,
		);
	};
}
