import * as Location from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { locationSource } from '@/platform/location';
import { activitySource, stepSource } from '@/platform/motion';
import { musicSource } from '@/platform/music';
import { isSystemDialogOpen } from '@/platform/system-dialog';

jest.mock('expo-location', () => ({
	Accuracy: { Balanced: 3 },
	getForegroundPermissionsAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
	getLastKnownPositionAsync: jest.fn(),
	getCurrentPositionAsync: jest.fn(),
	reverseGeocodeAsync: jest.fn(),
	getMotionActivityPermissionsAsync: jest.fn(),
	requestMotionActivityPermissionsAsync: jest.fn(),
	watchMotionActivityAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
	Pedometer: {
		isAvailableAsync: async () => true,
		getPermissionsAsync: jest.fn(),
		requestPermissionsAsync: jest.fn(),
		getStepCountAsync: jest.fn(),
	},
}));

const UNDETECTED = { detected: false, confidence: 0 };
const DETECTED = { detected: true, confidence: 2 };
const STOPPED_CAR = {
	automotive: DETECTED,
	stationary: DETECTED,
	cycling: UNDETECTED,
	running: UNDETECTED,
	walking: UNDETECTED,
	unknown: UNDETECTED,
};
const SOURCES = [
	{
		name: 'position',
		readValue: () => locationSource.getPosition(),
		getPermission: Location.getForegroundPermissionsAsync,
		requestPermission: Location.requestForegroundPermissionsAsync,
		sensorCall: Location.getCurrentPositionAsync,
		expected: { lat: 51.45, lng: -2.59 },
	},
	{
		name: 'activity',
		readValue: () => activitySource.getActivity(),
		getPermission: Location.getMotionActivityPermissionsAsync,
		requestPermission: Location.requestMotionActivityPermissionsAsync,
		sensorCall: Location.watchMotionActivityAsync,
		expected: 'automotive',
	},
	Platform.OS === 'ios' && {
		name: 'steps',
		readValue: () => stepSource.getStepCount(0, 1000),
		getPermission: Pedometer.getPermissionsAsync,
		requestPermission: Pedometer.requestPermissionsAsync,
		sensorCall: Pedometer.getStepCountAsync,
		expected: 812,
	},
].filter(Boolean);

const createPendingPromise = () => new Promise(() => undefined);
const removeSubscription = jest.fn();

async function settleWithTimers(promise) {
	const [[result]] = await Promise.all([Promise.allSettled([promise]), jest.runAllTimersAsync()]);
	return result;
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
	for (const { getPermission, requestPermission } of SOURCES) {
		getPermission.mockResolvedValue({
			status: 'undetermined',
			granted: false,
			canAskAgain: true,
		});
		requestPermission.mockResolvedValue({
			status: 'granted',
			granted: true,
			canAskAgain: true,
		});
	}
	Location.getLastKnownPositionAsync.mockResolvedValue(null);
	Location.getCurrentPositionAsync.mockResolvedValue({
		coords: { latitude: 51.45, longitude: -2.59 },
	});
	Location.watchMotionActivityAsync.mockImplementation(async (onReading) => {
		onReading({ activities: STOPPED_CAR, timestamp: 0 });
		return { remove: removeSubscription };
	});
	Pedometer.getStepCountAsync.mockResolvedValue({ steps: 812 });
});

describe.each(SOURCES)(
	'$name',
	({ readValue, getPermission, requestPermission, sensorCall, expected }) => {
		test('is read when permission is granted', async () => {
			expect(await readValue()).toEqual(expected);
		});

		test('is null when permission is refused, and a final refusal is not asked again', async () => {
			const refusal = { status: 'denied', granted: false, canAskAgain: false };
			requestPermission.mockResolvedValue(refusal);
			expect(await readValue()).toBeNull();
			getPermission.mockResolvedValue(refusal);
			expect(await readValue()).toBeNull();
			expect(requestPermission).toHaveBeenCalledTimes(1);
			expect(sensorCall).not.toHaveBeenCalled();
		});

		test('is null when the prompt is never answered', async () => {
			requestPermission.mockImplementation(createPendingPromise);
			expect((await settleWithTimers(readValue())).value).toBeNull();
			expect(sensorCall).not.toHaveBeenCalled();
			expect(isSystemDialogOpen()).toBe(false);
		});

		test('times out when the sensor never answers', async () => {
			sensorCall.mockImplementation(createPendingPromise);
			expect((await settleWithTimers(readValue())).status).toBe('rejected');
		});
	},
);

test('the activity subscription ends after a reading and after a timeout', async () => {
	await settleWithTimers(activitySource.getActivity());
	Location.watchMotionActivityAsync.mockResolvedValue({ remove: removeSubscription });
	await settleWithTimers(activitySource.getActivity());
	expect(removeSubscription).toHaveBeenCalledTimes(2);
});

test('only iOS has a step source, and music is blank', async () => {
	expect(stepSource !== null).toBe(Platform.OS === 'ios');
	expect(await musicSource.getNowPlaying()).toBeNull();
});

test('a place name holds no street address, and is null when the geocoder fails', async () => {
	const readName = async () =>
		(await settleWithTimers(locationSource.getPlaceName({ lat: 1, lng: 2 }))).value;
	Location.reverseGeocodeAsync
		.mockResolvedValueOnce([{ name: '4 Sion Hill', district: 'Clifton', city: 'Bristol' }])
		.mockResolvedValueOnce([])
		.mockRejectedValueOnce(new Error('Not authorized to use location services'))
		.mockImplementationOnce(createPendingPromise);
	for (const expectedName of ['Clifton, Bristol', null, null, null])
		expect(await readName()).toBe(expectedName);
});
