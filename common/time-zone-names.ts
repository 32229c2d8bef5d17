/** Each pair is one zone: the name that Chromium reports, then its name in the tz database. */
const NAME_PAIRS = [
	['Africa/Asmera', 'Africa/Asmara'],
	...['Buenos_Aires', 'Catamarca', 'Cordoba', 'Jujuy', 'Mendoza'].map((city) => [
		`America/${city}`,
		`America/Argentina/${city}`,
	]),
	['America/Coral_Harbour', 'America/Atikokan'],
	['America/Godthab', 'America/Nuuk'],
	['America/Indianapolis', 'America/Indiana/Indianapolis'],
	['America/Louisville', 'America/Kentucky/Louisville'],
	['Asia/Calcutta', 'Asia/Kolkata'],
	['Asia/Katmandu', 'Asia/Kathmandu'],
	['Asia/Rangoon', 'Asia/Yangon'],
	['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
	['Atlantic/Faeroe', 'Atlantic/Faroe'],
	['Europe/Kiev', 'Europe/Kyiv'],
	['Pacific/Enderbury', 'Pacific/Kanton'],
	['Pacific/Ponape', 'Pacific/Pohnpei'],
	['Pacific/Truk', 'Pacific/Chuuk'],
];

/** Legacy names of the tz database, which older apps wrote into their exports. */
const ALIASES = new Map(
	Object.entries({
		'Australia/Canberra': 'Australia/Sydney',
		'Australia/NSW': 'Australia/Sydney',
		'Australia/Victoria': 'Australia/Melbourne',
		'Brazil/East': 'America/Sao_Paulo',
		'Canada/Atlantic': 'America/Halifax',
		'Canada/Central': 'America/Winnipeg',
		'Canada/Eastern': 'America/Toronto',
		'Canada/Mountain': 'America/Edmonton',
		'Canada/Newfoundland': 'America/St_Johns',
		'Canada/Pacific': 'America/Vancouver',
		'Canada/Saskatchewan': 'America/Regina',
		'US/Alaska': 'America/Anchorage',
		'US/Arizona': 'America/Phoenix',
		'US/Central': 'America/Chicago',
		'US/Eastern': 'America/New_York',
		'US/Hawaii': 'Pacific/Honolulu',
		'US/Mountain': 'America/Denver',
		'US/Pacific': 'America/Los_Angeles',
	}),
);

/** Hermes on iOS accepts only `NSTimeZone.knownTimeZoneNames`, which may hold either name of a pair. */
export function listTimeZoneNames(timeZone: string): readonly string[] {
	return (
		NAME_PAIRS.find((names) => names.includes(timeZone)) ?? [ALIASES.get(timeZone) ?? timeZone]
	);
}
