import { getCalendars, getLocales } from 'expo-localization';

import { getFirstWeekday } from './first-weekday';

const [{ languageTag, temperatureUnit }] = getLocales();

export const locale = {
	languageTag,
	usesFahrenheit: temperatureUnit === 'fahrenheit',
	/** Undefined leaves the choice to `languageTag`. */
	uses24HourClock: getCalendars()[0].uses24hourClock ?? undefined,
	/** 0 is Sunday. */
	firstWeekday: getFirstWeekday(),
};
