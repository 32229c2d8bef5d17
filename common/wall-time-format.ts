export interface ClockLocale {
	readonly languageTag: string;
	/** Undefined leaves the choice to `languageTag`. */
	readonly uses24HourClock?: boolean;
}

export interface WallTimeFields extends Pick<
	Intl.DateTimeFormatOptions,
	'year' | 'month' | 'day' | 'weekday'
> {
	readonly hasTime?: boolean;
}

/** Hermes ignores the clock with `timeStyle` on iOS, and maps `hour12` to cycles such as "0:05 pm". */
function getTimeOptions({ languageTag, uses24HourClock }: ClockLocale): Intl.DateTimeFormatOptions {
	const is24Hour =
		uses24HourClock ??
		!new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
	return is24Hour
		? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
		: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** The result formats `wallTime`: Unix milliseconds plus the time zone's offset. */
export function createWallTimeFormatter(
	locale: ClockLocale,
	{ hasTime, ...dateOptions }: WallTimeFields,
): (wallTime: number) => string {
	const formatter = new Intl.DateTimeFormat(locale.languageTag, {
		...dateOptions,
		...(hasTime && getTimeOptions(locale)),
		calendar: 'gregory',
		timeZone: 'UTC',
	});
	// Hermes on Android draws `h23` as `h24` where the language's own clock has 12 hours.
	return (wallTime) => formatter.format(wallTime).replace('24:', '00:');
}
