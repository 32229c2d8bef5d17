import { readFileSync } from 'node:fs';

import { meanBy, median, range } from 'es-toolkit/math';
import { expect, test } from 'vitest';

import { getPercentile } from '../../bench/support/measure';
import { loadClimateTable } from '../../server/services/weather/climate-table';
import { getTypicalWeather } from '../../server/services/weather/typical-weather';
import { resolveSharedPath } from './shared-directory';

test('monthly mean temperatures agree with the ERA5-Land reanalysis', async () => {
	const cities = JSON.parse(
		readFileSync(resolveSharedPath('climate', 'climate-check.json'), 'utf8'),
	);
	const table = await loadClimateTable();
	const getMonthlyMean = ({ lat, lng }, monthIndex) =>
		meanBy(
			range(31 * 24),
			(hour) =>
				getTypicalWeather(table, lat, lng, new Date(Date.UTC(2027, monthIndex, 1, hour)))
					.tempC ?? NaN,
		);
	const errors = cities.flatMap((city) => [
		Math.abs(getMonthlyMean(city, 0) - city.januaryMeanC),
		Math.abs(getMonthlyMean(city, 6) - city.julyMeanC),
	]);
	console.log(
		`Error in °C: median ${median(errors).toFixed(2)}, 90th percentile ${getPercentile(errors, 0.9).toFixed(2)}`,
	);
	expect(errors.filter(Number.isFinite)).toHaveLength(80);
	expect(median(errors)).toBeLessThanOrEqual(1);
	expect(getPercentile(errors, 0.9)).toBeLessThanOrEqual(2.5);
});
