/** A date as a person or program spelled it. It is not yet checked against the calendar. */
export interface WrittenDate {
	/** The characters that were read. */
	readonly source: string;
	readonly year: number;
	/** With `isOrderUnknown`, `day` is the first number and `month` the second. */
	readonly month: number;
	readonly day: number;
	readonly isOrderUnknown: boolean;
	/** `HH:mm:ss`. */
	readonly time?: string;
	/** Minutes east of UTC. */
	readonly offsetMinutes?: number;
	readonly timeZone?: string;
}

const MONTH_NAMES =
	'january february march april may june july august september october november december'.split(
		' ',
	);
/** POSIX reads the two-digit years from 69 as the 1900s. */
const FIRST_YEAR_OF_1900S = 69;

const MONTH = `(${[...MONTH_NAMES, 'sept', ...MONTH_NAMES.map((name) => name.slice(0, 3))].join('|')})`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const GAP = String.raw`[-/._,\s]{1,3}`;
const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}\.?`;

/** Each pattern, with the meaning of its groups in order. */
const DAY_PATTERNS = [
	{
		order: 'ymd',
		source: String.raw`(\d{4})[-/._ 年년] ?(\d{1,2})[-/._ 月월] ?(\d{1,2})[日일]?`,
	},
	{ order: 'ymd', source: String.raw`(\d{4})${GAP}${MONTH}${GAP}${DAY}` },
	{ order: 'ymd', source: String.raw`((?:19|20)\d\d)([01]\d)([0-3]\d)`, isCompact: true },
	{
		order: 'dmy',
		source: String.raw`(\d{1,2})[-/._] ?(\d{1,2})[-/._] ?(\d{4}|\d\d)`,
		isOrderUnknown: true,
	},
	{ order: 'dmy', source: String.raw`${DAY}(?: of)?${GAP}${MONTH}${GAP}(\d{4}|\d\d(?!:))` },
	{ order: 'mdy', source: String.raw`${MONTH}${GAP}${DAY}${GAP}(\d{4})` },
].map(({ source, isCompact, order, isOrderUnknown = false }) => ({
	order,
	isOrderUnknown,
	pattern: new RegExp(
		String.raw`^(?:${WEEKDAY},?\s{1,3})?${source}(?=${isCompact ? String.raw`(?:\d{4}|\d{6})?` : ''}(?!\d))`,
		'i',
	),
}));

const TIME_PREFIX = String.raw`^(?:,?\s${WEEKDAY})?(?:,?\sat\s|\s-\s|[,.]?\s{1,3}|[T_-])`;
const MERIDIEM = String.raw`\s?([ap])\.?m\b\.?`;
/** The groups are the hour, minute, second and meridiem. */
const TIME_PATTERNS = [
	String.raw`${TIME_PREFIX}(\d{1,2})[-:._h](\d\d)(?:[-:._](\d\d)(?!:)(?:[.,]\d{1,9})?)?(?!\d)(?:${MERIDIEM})?`,
	String.raw`${TIME_PREFIX}(\d{1,2})()()${MERIDIEM}`,
	String.raw`^[T_ -]?([01]\d|2[0-3])([0-5]\d)([0-5]\d)?(?!\d)`,
].map((source) => new RegExp(source, 'i'));
const OFFSET_PATTERN = /^ ?(?:(?:UTC|GMT)?([+-])(0\d|1[0-4])(?::?([0-5]\d))?|Z|UTC|GMT)\b/i;

function readTime(text: string): { length: number; time?: string; offsetMinutes?: number } {
	const match = TIME_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
	if (!match) return { length: 0 };
	const [source, hourText, minute, second, meridiem] = match;
	const hour = meridiem
		? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
		: Number(hourText);
	const time = `${String(hour).padStart(2, '0')}:${minute || '00'}:${second || '00'}`;
	const [offset, sign, hours = 0, minutes = 0] =
		OFFSET_PATTERN.exec(text.slice(source.length)) ?? [];
	if (!offset) return { length: source.length, time };
	const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
	return { length: source.length + offset.length, time, offsetMinutes };
}

/** Reads the date, and any time and offset, at the start of `text`. */
export function readLeadingDate(text: string): WrittenDate | null {
	for (const { pattern, order, isOrderUnknown } of DAY_PATTERNS) {
		const match = pattern.exec(text);
		if (!match) continue;
		const getPart = (letter: string) => match[order.indexOf(letter) + 1]?.toLowerCase() ?? '';
		const year = Number(getPart('y'));
		const century = year >= FIRST_YEAR_OF_1900S ? 1900 : 2000;
		const { length, ...timeOfDay } = readTime(text.slice(match[0].length));
		return {
			source: text.slice(0, match[0].length + length),
			year: getPart('y').length === 2 ? century + year : year,
			month:
				Number(getPart('m')) ||
				MONTH_NAMES.findIndex((name) => name.startsWith(getPart('m'))) + 1,
			day: Number(getPart('d')),
			isOrderUnknown,
			...timeOfDay,
		};
	}
	return null;
}

/** Finds the first date in a short `text`, such as a file name. */
export function findDate(text: string): WrittenDate | null {
	for (const { index } of text.matchAll(/\d+|[a-z]+/gi)) {
		const date = readLeadingDate(text.slice(index));
		if (date) return date;
	}
	return null;
}
