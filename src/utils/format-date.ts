import { memoize } from 'es-toolkit/function/memoize';

import { locale } from '@/platform/locale';
import { DAY_MS, getDeviceTimeZone, getUtcOffset } from '@common/time-zone';
import { createWallTimeFormatter, type WallTimeFields } from '@common/wall-time-format';

const DATE_STYLES = {
	time: { hasTime: true },
	dateTime: { year: 'numeric', month: 'short', day: 'numeric', hasTime: true },
	short: { year: 'numeric', month: 'short', day: 'numeric' },
	full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
	fullWithoutYear: { weekday: 'long', month: 'long', day: 'numeric' },
	monthDay: { month: 'long', day: 'numeric' },
	monthYear: { year: 'numeric', month: 'long' },
	shortMonth: { month: 'short' },
	weekday: { weekday: 'long' },
	shortWeekday: { weekday: 'short' },
} satisfies Record<string, WallTimeFields>;

type DateStyle = keyof typeof DATE_STYLES;

const getFormatter = memoize((style: DateStyle) =>
	createWallTimeFormatter(locale, DATE_STYLES[style]),
);

/** Formats `yyyy-MM-dd` in the device's locale. */
export function formatLocalDay(localDay: string, style: DateStyle): string {
	return getFormatter(style)(Date.parse(localDay));
}

/** Formats Unix milliseconds as the wall-clock time in `timeZone`. */
export function formatInstant(
	time: number,
	style: DateStyle,
	timeZone = getDeviceTimeZone(),
): string {
	return getFormatter(style)(time + getUtcOffset(time, timeZone));
}

/** "New York time", or undefined if `timeZone` and the device have the same offset at `time`. */
export function describeForeignTimeZone(time: number, timeZone: string): string | undefined {
	const offset = getUtcOffset(time, timeZone);
	if (offset === getUtcOffset(time, getDeviceTimeZone())) return undefined;
	const city = /^(?!Etc\/).+\/(.+)$/.exec(timeZone)?.[1];
	if (city) return `${city.replaceAll('_', ' ')} time`;
	const duration = new Date(Math.abs(offset)).toISOString().slice(11, 16);
	return offset === 0 ? 'UTC' : `UTC${offset < 0 ? '−' : '+'}${duration}`;
}

/** Formats `HH:mm` with the device's 12- or 24-hour clock. */
export function formatTimeOfDay(timeOfDay: string): string {
	return getFormatter('time')(Date.parse(`1970-01-01T${timeOfDay}Z`));
}

/** `weekday` counts from Sunday = 0. */
export function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string {
	// 4 January 1970 was a Sunday.
	return getFormatter(style)((3 + weekday) * DAY_MS);
}

function countDaysSince(localDay: string, today: string): number {
	return (Date.parse(today) - Date.parse(localDay)) / DAY_MS;
}

/** "Today", "3 days ago", "2 years ago", "In 5 weeks". Hermes has no Intl.RelativeTimeFormat. */
export function describeDayDistance(localDay: string, today: string): string {
	const dayCount = countDaysSince(localDay, today);
	const nearbyName = ['Tomorrow', 'Today', 'Yesterday'][dayCount + 1];
	if (nearbyName) return nearbyName;

	const distance = Math.abs(dayCount);
	const { name, length } = [
		{ name: 'year', length: 365, threshold: 365 },
		{ name: 'month', length: 30.4, threshold: 61 },
		{ name: 'week', length: 7, threshold: 14 },
	].find(({ threshold }) => distance >= threshold) ?? { name: 'day', length: 1 };
	const count = Math.floor(distance / length);
	const amount = `${count} ${name}${count === 1 ? '' : 's'}`;
	return dayCount > 0 ? `${amount} ago` : `In ${amount}`;
}

/** The label above a day's entries in a list. */
export function formatDayLabel(localDay: string, today: string): string {
	if (Math.abs(countDaysSince(localDay, today)) <= 1) return describeDayDistance(localDay, today);
	return formatLocalDay(
		localDay,
		localDay.slice(0, 4) === today.slice(0, 4) ? 'fullWithoutYear' : 'full',
	);
}
