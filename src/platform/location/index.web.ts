import { PROMPT_TIMEOUT_MS } from '../permission';
import { type LocationSource, POSITION_TIMEOUT_MS } from './types';

export const locationSource: LocationSource = {
	hasPermission: async () =>
		(await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
	getPosition: () =>
		new Promise((resolve, reject) => {
			// The `timeout` option does not count the time that the prompt is open.
			setTimeout(resolve, PROMPT_TIMEOUT_MS, null);
			navigator.geolocation.getCurrentPosition(
				({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
				({ code, message, PERMISSION_DENIED }) =>
					code === PERMISSION_DENIED ? resolve(null) : reject(new Error(message)),
				{ timeout: POSITION_TIMEOUT_MS },
			);
		}),
	getPlaceName: async () => null,
};
