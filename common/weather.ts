export const WEATHER_CODES = [
	'clear',
	'partly-cloudy',
	'cloudy',
	'fog',
	'drizzle',
	'rain',
	'thunderstorm',
	'sleet',
	'snow',
	'hail',
	'wind',
] as const;

export type WeatherCode = (typeof WEATHER_CODES)[number];

export const WEATHER_LABELS: Readonly<Record<WeatherCode, string>> = {
	clear: 'Clear',
	'partly-cloudy': 'Partly cloudy',
	cloudy: 'Cloudy',
	fog: 'Fog',
	drizzle: 'Drizzle',
	rain: 'Rain',
	thunderstorm: 'Thunderstorm',
	sleet: 'Sleet',
	snow: 'Snow',
	hail: 'Hail',
	wind: 'Windy',
};

/** In order of precedence: "thundery rain" is a thunderstorm. */
const DESCRIPTION_PATTERNS: readonly (readonly [WeatherCode, RegExp])[] = [
	['thunderstorm', /thunder|t-?storm|lightning/i],
	['hail', /hail/i],
	['sleet', /sleet|freezing.(rain|drizzle)|wintry|ice.pellets|rain.*snow|snow.*rain/i],
	['snow', /snow|flurr|blizzard/i],
	['drizzle', /drizzl/i],
	['rain', /rain|shower/i],
	['fog', /fog|mist|haz[ey]|smok/i],
	['partly-cloudy', /partly|mostly.?(sunny|clear)|(few|scattered).?clouds/i],
	['cloudy', /cloud|overcast/i],
	['wind', /wind|breez|gale/i],
	['clear', /clear|sun|fair/i],
];

/** Maps a code, or another app's English description ("Mostly Cloudy"), to a code; null if none fits. */
export function parseWeatherCode(description: string | null | undefined): WeatherCode | null {
	if (!description) return null;
	return DESCRIPTION_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? null;
}

export function toFahrenheit(tempC: number): number {
	return tempC * 1.8 + 32;
}

export function toCelsius(tempF: number): number {
	return (tempF - 32) / 1.8;
}
