import { formatContext } from '../context-format';
import { getUtcOffset } from '../time-zone';
import { createWallTimeFormatter } from '../wall-time-format';
import type { DocumentEntry, DocumentLocale } from './types';

type EntryTime = Pick<DocumentEntry, 'createdAt' | 'timeZone'>;
type Formatters = ReturnType<typeof createFormatters>;

const EMPTY_CONTEXT = {
	placeName: null,
	lat: null,
	lng: null,
	tempC: null,
	weatherCode: null,
	weatherSource: null,
	steps: null,
	activity: null,
	musicTitle: null,
	musicArtist: null,
};

/** Keyed by identity, so a caller that reuses its locale object reuses the formatters. */
const formattersByLocale = new WeakMap<DocumentLocale, Formatters>();

function createFormatters(locale: DocumentLocale) {
	return {
		formatDate: createWallTimeFormatter(locale, {
			year: 'numeric',
			month: 'long',
			day: 'numeric',
		}),
		formatWeekday: createWallTimeFormatter(locale, { weekday: 'long' }),
		formatTime: createWallTimeFormatter(locale, { hasTime: true }),
	};
}

/** Formats the date, weekday and time of day in the entry's own time zone. */
export function formatEntryTime({ createdAt, timeZone }: EntryTime, locale: DocumentLocale) {
	const formatters = formattersByLocale.get(locale) ?? createFormatters(locale);
	formattersByLocale.set(locale, formatters);
	const wallTime = createdAt + getUtcOffset(createdAt, timeZone);
	return {
		date: formatters.formatDate(wallTime),
		weekday: formatters.formatWeekday(wallTime),
		time: formatters.formatTime(wallTime),
	};
}

/** "3 May 2025 – 7 May 2025", or one date if the first and last of `entries` share it. */
export function formatEntryPeriod(entries: readonly EntryTime[], locale: DocumentLocale): string {
	const bounds = [...entries.slice(0, 1), ...entries.slice(-1)];
	return [...new Set(bounds.map((entry) => formatEntryTime(entry, locale).date))].join(' – ');
}

export function listContextItems({ context }: DocumentEntry, locale: DocumentLocale): string[] {
	return Object.values(formatContext({ ...EMPTY_CONTEXT, ...context }, locale)).filter(Boolean);
}
