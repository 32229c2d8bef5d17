import { maxBy } from 'es-toolkit/array/maxBy';
import { noop } from 'es-toolkit/function/noop';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
	getMotionActivityPermissionsAsync,
	type LocationSubscription,
	type MotionActivityObject,
	requestMotionActivityPermissionsAsync,
	watchMotionActivityAsync,
} from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { ensurePermission } from '../permission';
import type { ActivitySource, StepSource } from './types';

const READING_TIMEOUT_MS = 15_000;
/** Breaks ties: iOS reports a car at a red light as both automotive and stationary. */
const ACTIVITY_PRECEDENCE = ['automotive', 'cycling', 'running', 'walking', 'stationary'] as const;

const pedometer: StepSource = {
	async getStepCount(startTime, endTime) {
		const canRead =
			(await Pedometer.isAvailableAsync()) &&
			(await ensurePermission(
				Pedometer.getPermissionsAsync,
				Pedometer.requestPermissionsAsync,
			));
		if (!canRead) return null;
		const { steps } = await withTimeout(
			() => Pedometer.getStepCountAsync(new Date(startTime), new Date(endTime)),
			READING_TIMEOUT_MS,
		);
		return steps;
	},
};

/** `getMotionActivityAsync` has no timeout, and would leave the sensor on if no reading came. */
async function readMotionActivity(): Promise<MotionActivityObject> {
	let subscription: Promise<LocationSubscription> | undefined;
	const firstReading = new Promise<MotionActivityObject>((resolve, reject) => {
		subscription = watchMotionActivityAsync(resolve, (reason) => reject(new Error(reason)));
		subscription.catch(reject);
	});
	return withTimeout(() => firstReading, READING_TIMEOUT_MS).finally(
		() => void subscription?.then(({ remove }) => remove(), noop),
	);
}

/** Android has no step history: `getStepCountAsync` always throws there. */
export const stepSource: StepSource | null = Platform.OS === 'ios' ? pedometer : null;

export const activitySource: ActivitySource | null = {
	async getActivity() {
		const isGranted = await ensurePermission(
			getMotionActivityPermissionsAsync,
			requestMotionActivityPermissionsAsync,
		);
		if (!isGranted) return null;
		const { activities } = await readMotionActivity();
		const detectedNames = ACTIVITY_PRECEDENCE.filter((name) => activities[name].detected);
		return maxBy(detectedNames, (name) => activities[name].confidence) ?? null;
	},
};
