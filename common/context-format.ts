// Each function returns an empty string for an item that the entry does not have.
import { parseWeatherCode, toFahrenheit, WEATHER_LABELS } from './weather';

export interface ContextLocale {
	readonly languageTag: string;
	readonly usesFahrenheit: boolean;
}

interface PlaceValues {
	readonly placeName: string | null;
	readonly lat: number | null;
	readonly lng: number | null;
}

interface WeatherValues {
	readonly tempC: number | null;
	readonly weatherCode: string | null;
	readonly weatherSource: string | null;
}

interface MusicValues {
	readonly musicTitle: string | null;
	readonly musicArtist: string | null;
}

interface ContextValues extends PlaceValues, WeatherValues, MusicValues {
	readonly steps: number | null;
	readonly activity: keyof typeof ACTIVITY_LABELS | null;
}

export const ACTIVITY_LABELS = {
	stationary: 'Still',
	walking: 'Walking',
	running: 'Running',
	cycling: 'Cycling',
	automotive: 'In a vehicle',
	unknown: '',
} as const;

export function formatCoordinates(lat: number, lng: number): string {
	const formatAngle = (angle: number) => `${Math.abs(angle).toFixed(4)}°`;
	return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatAngle(lng)} ${lng < 0 ? 'W' : 'E'}`;
}

/** The place name, or the coordinates where there is none. Anything public uses `placeName` alone. */
export function formatPlace({ placeName, lat, lng }: PlaceValues): string {
	return placeName || (lat === null || lng === null ? '' : formatCoordinates(lat, lng));
}

export function formatTemperature(tempC: number, usesFahrenheit: boolean): string {
	return usesFahrenheit ? `${Math.round(toFahrenheit(tempC))}°F` : `${Math.round(tempC)}°C`;
}

/** "12°C Cloudy", followed by "(typical)" for a climate average. */
export function formatWeather(
	{ tempC, weatherCode, weatherSource }: WeatherValues,
	{ usesFahrenheit }: Pick<ContextLocale, 'usesFahrenheit'>,
): string {
	const knownCode = parseWeatherCode(weatherCode);
	const text = [
		tempC !== null && formatTemperature(tempC, usesFahrenheit),
		knownCode ? WEATHER_LABELS[knownCode] : weatherCode,
	]
		.filter(Boolean)
		.join(' ');
	return text && weatherSource === 'climate' ? `${text} (typical)` : text;
}

/** For one line of a list: a climate average gives only its temperature. */
export function formatBriefWeather(weather: WeatherValues, locale: ContextLocale): string {
	const isTypical = weather.weatherSource === 'climate';
	return formatWeather(isTypical ? { ...weather, weatherCode: null } : weather, locale);
}

export function formatSteps(
	steps: number | null,
	{ languageTag }: Pick<ContextLocale, 'languageTag'>,
): string {
	if (steps === null) return '';
	return `${steps.toLocaleString(languageTag)} ${steps === 1 ? 'step' : 'steps'}`;
}

export function formatActivity(activity: ContextValues['activity']): string {
	return activity ? ACTIVITY_LABELS[activity] : '';
}

export function formatMusic({ musicTitle, musicArtist }: MusicValues): string {
	return [musicTitle, musicArtist].filter(Boolean).join(' – ');
}

/** The text of each item, in display order. */
export function formatContext(context: ContextValues, locale: ContextLocale) {
	return {
		place: formatPlace(context),
		weather: formatWeather(context, locale),
		steps: formatSteps(context.steps, locale),
		activity: formatActivity(context.activity),
		music: formatMusic(context),
	};
}
