// Offsets come from numeric Intl fields: the date libraries need `longOffset`, which Hermes lacks.
export const DAY_MS = 86_400_000;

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
	if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
	return formatters.get(timeZone) ?? null;
}

export function isKnownTimeZone(timeZone: string): boolean {
	return getFormatter(timeZone) !== null;
}

export function getDeviceTimeZone(): string {
	return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Milliseconds east of UTC at `time`; 0 for a `timeZone` that this device does not know. */
export function getUtcOffset(time: number, timeZone: string): number {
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
