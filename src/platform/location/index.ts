import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
	reverseGeocodeAsync,
} from 'expo-location';

import { ensurePermission } from '../permission';
import { type LocationSource, MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './types';

const GEOCODER_TIMEOUT_MS = 5000;
const REQUIRED_ACCURACY_METERS = 100;

async function readPosition() {
	const recentPosition = await getLastKnownPositionAsync({
		maxAge: MAX_POSITION_AGE_MS,
		requiredAccuracy: REQUIRED_ACCURACY_METERS,
	});
	// Android's "turn on location" dialog would interrupt typing.
	return (
		recentPosition ??
		getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
	);
}

export const locationSource: LocationSource = {
	hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
	async getPosition() {
		if (
			!(await ensurePermission(
				getForegroundPermissionsAsync,
				requestForegroundPermissionsAsync,
			))
		)
			return null;
		const { coords } = await withTimeout(readPosition, POSITION_TIMEOUT_MS);
		return { lat: coords.latitude, lng: coords.longitude };
	},
	async getPlaceName({ lat, lng }) {
		// It throws offline and, on Android, without location permission.
		const [address] = await withTimeout(
			() => reverseGeocodeAsync({ latitude: lat, longitude: lng }),
			GEOCODER_TIMEOUT_MS,
		).catch(() => []);
		if (!address) return null;
		// `address.name` is usually a street address, which must not reach a shared entry.
		const parts = new Set([
			address.district,
			address.city ?? address.subregion ?? address.region,
		]);
		return [...parts].filter(Boolean).join(', ') || null;
	},
};
