import { expect, test } from 'vitest';

import { formatPlace, formatSteps, formatWeather } from './context-format';
import { parseWeatherCode, WEATHER_CODES } from './weather';

test.each([
	[12.4, 'cloudy', 'climate', false, '12°C Cloudy (typical)'],
	[12.4, 'cloudy', 'manual', false, '12°C Cloudy'],
	[0, 'snow', 'imported', true, '32°F Snow'],
	[-0.2, null, 'manual', false, '0°C'],
	[null, 'Volcanic ash', 'imported', false, 'Volcanic ash'],
	[null, null, 'climate', false, ''],
])('formats %s °C, %s, %s', (tempC, weatherCode, weatherSource, usesFahrenheit, expected) => {
	expect(formatWeather({ tempC, weatherCode, weatherSource }, { usesFahrenheit })).toBe(expected);
});

test('formats an unnamed place as coordinates, and zero steps as a value', () => {
	expect(formatPlace({ placeName: null, lat: -30, lng: -140.5 })).toBe('30.0000° S, 140.5000° W');
	expect(formatSteps(0, { languageTag: 'en' })).toBe('0 steps');
	expect(formatSteps(12_345, { languageTag: 'de' })).toBe('12.345 steps');
});

test('parses each code as itself, and descriptions from other apps', () => {
	expect(WEATHER_CODES.map(parseWeatherCode)).toEqual(WEATHER_CODES);
	expect(['Mostly Cloudy', 'clear-night', 'Snow Showers', 'n/a'].map(parseWeatherCode)).toEqual([
		'cloudy',
		'clear',
		'snow',
		null,
	]);
});
