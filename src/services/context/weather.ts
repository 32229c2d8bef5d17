import type { EntryDate } from '@/types/entry';
import type { Coordinates } from '@/types/geography';
import { roundToWeatherGrid, weatherResponseSchema } from '@common/api/weather';
import { toLocalDateTime } from '@common/time-zone';

import type { ApiClient } from '../api/api-client';
import type { EntryFields } from '../entry/entry-fields';

/** Null where the server has no data. The request holds only a grid cell and an hour, and no token. */
export async function fetchTypicalWeather(
	apiClient: ApiClient,
	{ lat, lng }: Coordinates,
	{ createdAt, timeZone }: EntryDate,
): Promise<NonNullable<EntryFields['weather']> | null> {
	const query = {
		lat: roundToWeatherGrid(lat),
		lng: roundToWeatherGrid(lng),
		localTime: `${toLocalDateTime(createdAt, timeZone).slice(0, 13)}:00`,
	};
	const weather = await apiClient.requestJson(
		{ method: 'GET', path: '/weather', query, isAnonymous: true },
		weatherResponseSchema,
	);
	return weather.tempC === null ? null : { ...weather, weatherSource: 'climate' };
}
