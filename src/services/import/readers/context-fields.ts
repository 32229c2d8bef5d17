import { type Activity, WEATHER_SOURCES } from '@/types/entry';
import { parseWeatherCode } from '@common/weather';

import { type EntryFields, FIELD_SCHEMAS } from '../../entry/entry-fields';
import type { ImportWarning } from '../types';

export interface SourceContext {
	readonly starred?: boolean;
	readonly updatedAt?: number;
	readonly lat?: number;
	readonly lng?: number;
	/** From the most to the least specific. */
	readonly placeNames?: readonly (string | undefined)[];
	readonly tempC?: number;
	readonly weatherDescription?: string;
	/** The source's own code, for a description that is not in English. */
	readonly weatherCode?: string;
	readonly weatherSource?: string;
	readonly steps?: number;
	readonly activity?: string;
	readonly musicTitle?: string;
	readonly musicArtist?: string;
}

const MAX_ABSOLUTE_TEMPERATURE = 100;

const ACTIVITY_PATTERNS: readonly (readonly [Activity, RegExp])[] = [
	['stationary', /^(stationary|still)/i],
	['walking', /^(walk|hik)/i],
	['running', /^run/i],
	['cycling', /^(cycl|bik)/i],
	['automotive', /^(automotive|driving|car|bus|train|flying)$/i],
	['unknown', /^unknown$/i],
];

function toWeather(context: SourceContext): EntryFields['weather'] {
	const { tempC: sourceTemperature = Infinity, weatherDescription = null } = context;
	const tempC =
		Math.abs(sourceTemperature) <= MAX_ABSOLUTE_TEMPERATURE ? sourceTemperature : null;
	const weatherCode =
		parseWeatherCode(weatherDescription) ??
		parseWeatherCode(context.weatherCode) ??
		weatherDescription;
	if (tempC === null && weatherCode === null) return undefined;
	const weatherSource = WEATHER_SOURCES.find((source) => source === context.weatherSource);
	return { tempC, weatherCode, weatherSource: weatherSource ?? 'imported' };
}

/** Values out of range, such as Journey's "no value" number, and the position 0,0 count as absent. */
export function toEntryFields(context: SourceContext, warnings: ImportWarning[]): EntryFields {
	const {
		lat,
		lng,
		steps,
		activity: activityName,
		musicTitle = null,
		musicArtist = null,
	} = context;
	const placeName = [...new Set(context.placeNames)].filter(Boolean).slice(0, 2).join(', ');
	const activity = ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(activityName ?? ''))?.[0];
	if (activityName && !activity) {
		warnings.push({ item: activityName, reason: 'Yestern has no such activity.' });
	}
	return {
		starred: context.starred || undefined,
		updatedAt: context.updatedAt
			? FIELD_SCHEMAS.date.shape.createdAt.safeParse(context.updatedAt).data
			: undefined,
		coordinates:
			lat || lng ? FIELD_SCHEMAS.coordinates.safeParse({ lat, lng }).data : undefined,
		place: placeName ? { placeName, placeId: null } : undefined,
		weather: toWeather(context),
		steps: steps && FIELD_SCHEMAS.steps.safeParse(steps).data,
		activity,
		music: musicTitle || musicArtist ? { musicTitle, musicArtist } : undefined,
	};
}
