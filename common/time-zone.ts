// Offsets come from numeric Intl fields: the date libraries need `longOffset`, which Hermes lacks.
import { listTimeZoneNames } from './time-zone-names';

export const DAY_MS = 86_400_000;
export const HOUR_MS = 3_600_000;
export const MINUTE_MS = 60_000;
/** Hermes on iOS knows none of these zones. The number is in hours west of UTC. */
const FIXED_ZONE_PATTERN = /^Etc\/GMT([+-](?:[1-9]|1[0-2])|-1[34])$/;

const formatters = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
	try {
		return new Intl.DateTimeFormat('en-US', {
			timeZone,
			year: 'numeric',
			month: 'numeric',
			day: 'numeric',
			hour: 'numeric',
			minute: 'numeric',
			second: 'numeric',
			hour12: false,
		});
	} catch {
		return null;
	}
}

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
	if (!formatters.has(timeZone)) {
		const formatter = listTimeZoneNames(timeZone).map(createFormatter).find(Boolean);
		formatters.set(timeZone, formatter ?? null);
	}
	return formatters.get(timeZone) ?? null;
}

export function isKnownTimeZone(timeZone: string): boolean {
	return FIXED_ZONE_PATTERN.test(timeZone) || getFormatter(timeZone) !== null;
}

export function getDeviceTimeZone(): string {
	return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Milliseconds east of UTC at `time`; 0 for a `timeZone` that this device does not know. */
export function getUtcOffset(time: number, timeZone: string): number {
	const fixedZone = FIXED_ZONE_PATTERN.exec(timeZone);
	if (fixedZone) return -Number(fixedZone[1]) * HOUR_MS;
	const parts = getFormatter(timeZone)?.format(time).match(/\d+/g);
	if (!parts) return 0;
	const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = parts.map(Number);
	return (
		Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(time / 1000) * 1000
	);
}

/** Returns the wall-clock time in `timeZone` as `yyyy-MM-ddTHH:mm:ss`. */
export function toLocalDateTime(time: number, timeZone: string): string {
	return new Date(time + getUtcOffset(time, timeZone)).toISOString().slice(0, 19);
}

/** Returns the calendar day in `timeZone` as `yyyy-MM-dd`. */
export function toLocalDay(time: number, timeZone: string): string {
	return toLocalDateTime(time, timeZone).slice(0, 10);
}

/**
 * Returns the Unix milliseconds of `yyyy-MM-ddTHH:mm[:ss]` in `timeZone`. A repeated time gives
 * its first occurrence, and a skipped time moves forward by the gap.
 */
export function fromLocalDateTime(localDateTime: string, timeZone: string): number {
	const wallTime = Date.parse(`${localDateTime}Z`);
	const offsetBefore = getUtcOffset(wallTime - DAY_MS, timeZone);
	const offsetAfter = getUtcOffset(wallTime + DAY_MS, timeZone);
	const offset = [offsetBefore, offsetAfter].find(
		(candidate) => getUtcOffset(wallTime - candidate, timeZone) === candidate,
	);
	return wallTime - (offset ?? offsetBefore);
}

export function addLocalDays(localDay: string, dayCount: number): string {
	return new Date(Date.parse(localDay) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
