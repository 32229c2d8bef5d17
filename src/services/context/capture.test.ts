import { afterEach, expect, test, vi } from 'vitest';

import { DAY_MS } from '@common/time-zone';

import { openTestJournal, toEntryDate } from '../../../test/support/journal';
import { getDeviceValue, setDeviceValue } from '../device-values';
import { createDraft } from '../entry/editor-session';
import { loadEntry, updateEntries } from '../entry/entry-store';
import { setEntryDate, setEntryFields } from '../entry/entry-updates';
import { captureContext } from './capture';
import { COMPLETION_JOBS, queueContextCompletion, startCompletionQueue } from './completion-queue';
import { getContextToggle } from './context-settings';
import { removeContextItem, setEntryLocation } from './context-updates';

const DATE = toEntryDate('2027-02-26T14:37Z', 'Europe/Berlin');
const EARLIER_DATE = toEntryDate('2027-01-22T10:00Z', 'Europe/Berlin');
const POSITION = { lat: 51.3397, lng: 12.3731 };
const WEATHER = { tempC: 4, weatherCode: 'cloudy' };

let stopQueue;
afterEach(() => stopQueue());

/** Makes the next call of `mock` wait; the returned function waits for that call and resolves it. */
function deferNextCall(mock) {
	let resolveCall;
	mock.mockImplementationOnce(() => new Promise((resolve) => (resolveCall = resolve)));
	return async (value) => (await vi.waitUntil(() => resolveCall, 20_000))(value);
}

async function createScenario() {
	const clock = { time: DATE.createdAt };
	const journal = await openTestJournal({ getTime: () => clock.time });
	const sources = {
		locationSource: {
			getPosition: vi.fn(async () => POSITION),
			getPlaceName: vi.fn(async () => null),
		},
		stepSource: { getStepCount: vi.fn(async () => 4200) },
		activitySource: { getActivity: vi.fn(async () => 'walking') },
		musicSource: {
			getNowPlaying: vi.fn(async () => ({ musicTitle: 'Blue', musicArtist: null })),
		},
		apiClient: { requestJson: vi.fn(async () => WEATHER) },
		loadGazetteer: async () => ({
			findNearestTown: ({ lat }) => ({
				name: lat > 50 ? 'Leipzig' : 'Porto',
				placeId: 'geonames:1',
			}),
		}),
		network: { onOnlineChange: vi.fn(() => vi.fn()) },
		lifecycle: { onForegroundChange: () => vi.fn() },
	};
	stopQueue = startCompletionQueue(journal, sources);
	const entryId = await createDraft(journal, { date: DATE, source: 'phone' });
	const getContext = async () => (await loadEntry(journal, entryId)).context;
	return {
		clock,
		journal,
		sources,
		entryId,
		getContext,
		runCapture: () => captureContext(journal, sources, entryId, DATE),
		applyUpdates: (...updates) => updateEntries(journal, [entryId], ...updates),
		emitOnline: () => sources.network.onOnlineChange.mock.lastCall[0](true),
		waitForContext: (expected) =>
			expect.poll(getContext, { timeout: 20_000 }).toMatchObject(expected),
		async getFinalContext() {
			await expect
				.poll(() => getDeviceValue(journal, COMPLETION_JOBS), { timeout: 20_000 })
				.toEqual([]);
			return getContext();
		},
	};
}

test('captures every source, and sends only a grid cell and an hour without a token', async () => {
	const { runCapture, getFinalContext, sources } = await createScenario();
	await runCapture();
	expect(await getFinalContext()).toEqual({
		...POSITION,
		...WEATHER,
		weatherSource: 'climate',
		placeName: 'Leipzig',
		placeId: 'geonames:1',
		steps: 4200,
		activity: 'walking',
		musicTitle: 'Blue',
		musicArtist: null,
	});
	expect(sources.stepSource.getStepCount).toHaveBeenCalledWith(
		Date.parse('2027-02-25T23:00Z'),
		DATE.createdAt,
	);
	expect(sources.apiClient.requestJson.mock.calls.map(([request]) => request)).toMatchObject([
		{ isAnonymous: true, query: { lat: 51.5, lng: 12.5, localTime: '2027-02-26T15:00' } },
	]);
});

test('prefers the system’s place name and keeps the gazetteer’s id', async () => {
	const { runCapture, getFinalContext, sources } = await createScenario();
	sources.locationSource.getPlaceName.mockResolvedValue('Mitte, Leipzig');
	await runCapture();
	expect(await getFinalContext()).toMatchObject({
		placeName: 'Mitte, Leipzig',
		placeId: 'geonames:1',
	});
});

test('does not read a source whose toggle is off', async () => {
	const { journal, runCapture, getFinalContext, sources } = await createScenario();
	for (const item of ['weather', 'steps'])
		await setDeviceValue(journal, getContextToggle(item), false);
	await runCapture();
	expect(await getFinalContext()).toMatchObject({
		placeName: 'Leipzig',
		tempC: null,
		steps: null,
	});
	expect(sources.apiClient.requestJson).not.toHaveBeenCalled();
	expect(sources.stepSource.getStepCount).not.toHaveBeenCalled();
});

test('a source that fails or never settles stops no other', async () => {
	const { runCapture, waitForContext, sources } = await createScenario();
	deferNextCall(sources.locationSource.getPosition);
	sources.stepSource.getStepCount.mockRejectedValue(new Error('Sensor failed'));
	void runCapture();
	await waitForContext({ lat: null, steps: null, activity: 'walking', musicTitle: 'Blue' });
});

test.each([
	['the date changed', setEntryDate(EARLIER_DATE)],
	['the place was removed', removeContextItem('place')],
	['a place was typed', setEntryFields({ place: { placeName: 'Home', placeId: null } })],
])('discards a position that arrives after %s', async (_, update) => {
	const { runCapture, applyUpdates, getFinalContext, sources } = await createScenario();
	const resolvePosition = deferNextCall(sources.locationSource.getPosition);
	const capture = runCapture();
	await applyUpdates(update);
	await resolvePosition(POSITION);
	await capture;
	expect(await getFinalContext()).toMatchObject({ lat: null, tempC: null });
});

test.each([
	['the date changed', setEntryDate(EARLIER_DATE)],
	['the weather was removed', removeContextItem('weather')],
	['the place was removed', removeContextItem('place')],
])('discards weather that arrives after %s', async (_, update) => {
	const { runCapture, applyUpdates, waitForContext, getFinalContext, sources } =
		await createScenario();
	const resolveWeather = deferNextCall(sources.apiClient.requestJson);
	await runCapture();
	await waitForContext({ placeName: 'Leipzig' });
	await applyUpdates(update);
	await resolveWeather(WEATHER);
	expect((await getFinalContext()).tempC).toBeNull();
});

test.each([
	[DAY_MS - 1, 4],
	[DAY_MS, null],
])(
	'after a restart and %i ms offline, reconnecting gives tempC %s',
	async (offlineMs, expectedTempC) => {
		const { journal, clock, runCapture, waitForContext, emitOnline, getFinalContext, sources } =
			await createScenario();
		const { requestJson } = sources.apiClient;
		requestJson.mockRejectedValue(new Error('Offline'));
		await runCapture();
		await waitForContext({ placeName: 'Leipzig', tempC: null });
		stopQueue();
		stopQueue = startCompletionQueue(journal, sources);
		await vi.waitUntil(() => requestJson.mock.calls.length === 2, 20_000);

		clock.time += offlineMs;
		requestJson.mockResolvedValue(WEATHER);
		emitOnline();
		expect((await getFinalContext()).tempC).toBe(expectedTempC);
	},
);

test('stores no weather where the server has none', async () => {
	const { runCapture, getFinalContext, sources } = await createScenario();
	sources.apiClient.requestJson.mockResolvedValue({ tempC: null, weatherCode: null });
	await runCapture();
	expect(await getFinalContext()).toMatchObject({ tempC: null, weatherSource: null });
});

test.each([
	['replaces typical weather', setEntryFields({}), 15],
	[
		'keeps typed weather',
		setEntryFields({ weather: { ...WEATHER, weatherSource: 'manual' } }),
		4,
	],
	['does not restore removed weather', removeContextItem('weather'), null],
])('a new date and location renames the place and %s', async (_, update, expectedTempC) => {
	const { journal, entryId, runCapture, applyUpdates, getFinalContext, sources } =
		await createScenario();
	await runCapture();
	await getFinalContext();
	sources.apiClient.requestJson.mockResolvedValue({ tempC: 15, weatherCode: 'rain' });
	await applyUpdates(
		update,
		setEntryDate(EARLIER_DATE),
		setEntryLocation({ lat: 41.2, lng: -8.6 }),
	);
	await queueContextCompletion(journal, [entryId]);
	expect(await getFinalContext()).toMatchObject({
		placeName: 'Porto',
		tempC: expectedTempC,
		steps: null,
	});

	await applyUpdates(setEntryDate(DATE));
	expect((await getFinalContext()).weatherSource).not.toBe('climate');
});
