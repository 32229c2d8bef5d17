import { afterAll, beforeAll, expect, test } from 'vitest';

import { WEATHER_CODES } from '@common/weather';

import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.close());

const requestWeather = (query) => server.app.inject(`/weather?${query}`);
const getTemperature = async (query) => (await requestWeather(query)).json().tempC;

test('answers without an account or a time', async () => {
	const { tempC, weatherCode } = (await requestWeather('lat=1.35&lng=103.82')).json();
	expect(tempC).toBeGreaterThan(20);
	expect(WEATHER_CODES).toContain(weatherCode);
});

test.each([
	['lat=52.5&lng=13.5', '2027-07-15T15:00', '2027-01-15T15:00'],
	['lat=-34&lng=151', '1951-12-31T15:00', '1951-07-01T15:00'],
	['lat=30&lng=31', '2027-04-15T15:00', '2027-04-15T04:00'],
])('at %s, %s is warmer than %s', async (position, warmTime, coldTime) => {
	expect(await getTemperature(`${position}&localTime=${warmTime}`)).toBeGreaterThan(
		(await getTemperature(`${position}&localTime=${coldTime}`)) + 5,
	);
});

test.each(['lat=0&lng=0', 'lat=-40&lng=-130', 'lat=30&lng=-40', 'lat=90&lng=180'])(
	'the open ocean at %s has no weather',
	async (query) => {
		expect((await requestWeather(query)).json()).toEqual({ tempC: null, weatherCode: null });
	},
);

test('both signs of the antimeridian give the same weather', async () => {
	const tempC = await getTemperature('lat=-16.5&lng=180&localTime=2027-01-15T15:00');
	expect(tempC).toBeGreaterThan(20);
	expect(await getTemperature('lat=-16.5&lng=-180&localTime=2027-01-15T15:00')).toBe(tempC);
});

test.each([
	['lat=90.1&lng=0', 'lat'],
	['lat=0&lng=-181', 'lng'],
	['lat=&lng=0', 'lat'],
	['lat=0x10&lng=0', 'lat'],
	['lat=1&lat=2&lng=0', 'lat'],
	['lat=1', 'lng'],
	['lat=1&lng=1&localTime=2027-02-30T10:00', 'localTime'],
])('refuses %s and names %s', async (query, field) => {
	const response = await requestWeather(query);
	expect(response.statusCode).toBe(400);
	expect(response.json().error.field).toBe(field);
});
