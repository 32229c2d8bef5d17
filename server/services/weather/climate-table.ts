// The table is one signed byte for each quantity, month and grid cell, compressed with Brotli.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';

import { WEATHER_GRID_DEGREES } from '@common/api/weather';
import type { WeatherCode } from '@common/weather';

export const CLIMATE_TABLE_PATH = path.join(__dirname, 'assets', 'climate-table.br');

const COLUMN_COUNT = 360 / WEATHER_GRID_DEGREES;
const CELL_COUNT = COLUMN_COUNT * (180 / WEATHER_GRID_DEGREES + 1);
const RANGE_OFFSET = 12 * CELL_COUNT;
const CODE_OFFSET = 2 * RANGE_OFFSET;
const MEAN_UNITS_PER_DEGREE = 2;
/** Index 0 marks a cell without data. */
const STORED_CODES = [null, 'clear', 'partly-cloudy', 'cloudy', 'rain', 'snow'] as const;

export interface MonthlyClimate {
	readonly meanC: number;
	/** Mean daily maximum minus mean daily minimum. */
	readonly dailyRangeC: number;
	readonly weatherCode: WeatherCode & (typeof STORED_CODES)[number];
}

export function getCellIndex(lat: number, lng: number): number {
	const row = Math.round((lat + 90) / WEATHER_GRID_DEGREES);
	return row * COLUMN_COUNT + (Math.round((lng + 180) / WEATHER_GRID_DEGREES) % COLUMN_COUNT);
}

export function createClimateTable(): Int8Array {
	return new Int8Array(3 * RANGE_OFFSET);
}

export async function loadClimateTable(): Promise<Int8Array> {
	const bytes = await promisify(brotliDecompress)(await readFile(CLIMATE_TABLE_PATH));
	return new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** `monthIndex` 0 is January. */
export function writeMonthlyClimate(
	table: Int8Array,
	cellIndex: number,
	monthIndex: number,
	{ meanC, dailyRangeC, weatherCode }: MonthlyClimate,
): void {
	const index = monthIndex * CELL_COUNT + cellIndex;
	table[index] = Math.round(meanC * MEAN_UNITS_PER_DEGREE);
	table[RANGE_OFFSET + index] = Math.round(dailyRangeC);
	table[CODE_OFFSET + index] = STORED_CODES.indexOf(weatherCode);
}

export function readMonthlyClimate(
	table: Int8Array,
	cellIndex: number,
	monthIndex: number,
): MonthlyClimate | null {
	const readByte = (offset: number) => table[offset + monthIndex * CELL_COUNT + cellIndex] ?? 0;
	const weatherCode = STORED_CODES[readByte(CODE_OFFSET)];
	if (!weatherCode) return null;
	return {
		meanC: readByte(0) / MEAN_UNITS_PER_DEGREE,
		dailyRangeC: readByte(RANGE_OFFSET),
		weatherCode,
	};
}
