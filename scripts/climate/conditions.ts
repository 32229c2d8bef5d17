import { clamp } from 'es-toolkit/math';

import type { MonthlyClimate } from '../../server/services/weather/climate-table';

const DAYS_PER_MONTH = 365 / 12;
const RADIANS_PER_DEGREE = Math.PI / 180;
const AXIAL_TILT = 23.44 * RADIANS_PER_DEGREE;

interface MonthlyNormals {
	readonly lat: number;
	readonly monthIndex: number;
	readonly meanC: number;
	readonly wetDayCount: number;
	readonly sunshineHours: number | undefined;
}

function getMonthlyDaylightHours(lat: number, monthIndex: number): number {
	const daysSinceSolstice = (monthIndex + 0.5) * DAYS_PER_MONTH + 10;
	const declination = -AXIAL_TILT * Math.cos((2 * Math.PI * daysSinceSolstice) / 365);
	const sunsetCosine = -Math.tan(lat * RADIANS_PER_DEGREE) * Math.tan(declination);
	return ((24 * Math.acos(clamp(sunsetCosine, -1, 1))) / Math.PI) * DAYS_PER_MONTH;
}

/** Rain or snow if most days are wet; otherwise the sky, from sunshine or, without it, wet days. */
export function classifyConditions(normals: MonthlyNormals): MonthlyClimate['weatherCode'] {
	const { lat, monthIndex, meanC, wetDayCount, sunshineHours } = normals;
	if (wetDayCount >= DAYS_PER_MONTH / 2) return meanC <= 0 ? 'snow' : 'rain';
	const daylightHours = getMonthlyDaylightHours(lat, monthIndex);
	if (sunshineHours === undefined || daylightHours === 0) {
		if (wetDayCount < 4) return 'clear';
		return wetDayCount < 10 ? 'partly-cloudy' : 'cloudy';
	}
	const sunshineFraction = sunshineHours / daylightHours;
	if (sunshineFraction >= 0.65) return 'clear';
	return sunshineFraction >= 0.35 ? 'partly-cloudy' : 'cloudy';
}
