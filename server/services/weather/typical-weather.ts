import { round } from 'es-toolkit/math/round';

import type { WeatherResponse } from '@common/api/weather';

import { getCellIndex, readMonthlyClimate } from './climate-table';

const WARMEST_HOUR = 15;
const MIDDLE_DAY_OF_MONTH = 15;
const DAYS_PER_MONTH = 30.5;

/** The UTC fields of `wallTime` hold the local date and hour. */
export function getTypicalWeather(
	table: Int8Array,
	lat: number,
	lng: number,
	wallTime: Date,
): WeatherResponse {
	const cellIndex = getCellIndex(lat, lng);
	const monthIndex = wallTime.getUTCMonth();
	const monthOffset = (wallTime.getUTCDate() - MIDDLE_DAY_OF_MONTH) / DAYS_PER_MONTH;
	const month = readMonthlyClimate(table, cellIndex, monthIndex);
	const adjacentIndex = (monthIndex + Math.sign(monthOffset) + 12) % 12;
	const adjacentMonth = readMonthlyClimate(table, cellIndex, adjacentIndex);
	if (!month || !adjacentMonth) return { tempC: null, weatherCode: null };

	const dailyMeanC = month.meanC + (adjacentMonth.meanC - month.meanC) * Math.abs(monthOffset);
	const dailyPhase = Math.cos(((wallTime.getUTCHours() - WARMEST_HOUR) / 12) * Math.PI);
	return {
		tempC: round(dailyMeanC + (month.dailyRangeC / 2) * dailyPhase, 1),
		weatherCode: month.weatherCode,
	};
}
