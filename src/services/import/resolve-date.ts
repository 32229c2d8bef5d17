import type { EntryDate } from '@/types/entry';
import { fromLocalDateTime, getUtcOffset, isKnownTimeZone, MINUTE_MS } from '@common/time-zone';

import { FIELD_SCHEMAS } from '../entry/entry-fields';
import { ImportError } from './import-error';
import type { DateOrder } from './types';
import { readLeadingDate, type WrittenDate } from './written-date';

const DEFAULT_TIME = '12:00:00';
/** One zone for each offset that is not a whole hour; `Etc/GMT±n` covers the others. */
const FRACTIONAL_ZONES = [
	'Asia/Kolkata',
	'Asia/Kathmandu',
	'Asia/Tehran',
	'Asia/Kabul',
	'Asia/Yangon',
	'Australia/Darwin',
	'Australia/Adelaide',
	'Australia/Eucla',
	'Australia/Lord_Howe',
	'America/St_Johns',
	'America/Caracas',
	'Pacific/Chatham',
	'Pacific/Marquesas',
];

function createDateError(source: unknown): ImportError {
	return new ImportError(
		`“${String(source).slice(0, 60)}” is not a valid date. Write it like 2024-03-25.`,
	);
}

function getForcedOrder({ isOrderUnknown, day, month }: WrittenDate): DateOrder | null {
	if (!isOrderUnknown || day > 12 === month > 12) return null;
	return day > 12 ? 'day-first' : 'month-first';
}

/** The order that `dates` prove, such as day-first by 25.06.2013; null if none or both. */
export function inferDateOrder(dates: readonly WrittenDate[]): DateOrder | null {
	const [order = null, otherOrder] = new Set(dates.map(getForcedOrder).filter(Boolean));
	return otherOrder ? null : order;
}

export function isAmbiguous({ isOrderUnknown, day, month }: WrittenDate): boolean {
	return (
		isOrderUnknown && day !== month && [day, month].every((value) => value >= 1 && value <= 12)
	);
}

/** Returns `yyyy-MM-dd`. `order` applies only if `date` reads both ways. */
export function toWrittenDay(date: WrittenDate, order: DateOrder): string {
	const isSwapped = date.isOrderUnknown && (getForcedOrder(date) ?? order) === 'month-first';
	const monthAndDay = isSwapped ? [date.day, date.month] : [date.month, date.day];
	return [date.year, ...monthAndDay].map((value) => String(value).padStart(2, '0')).join('-');
}

/** Returns `yyyy-MM-ddTHH:mm:ss`, or throws an `ImportError` if the calendar has no such time. */
export function toWrittenDateTime(date: WrittenDate, order: DateOrder): string {
	const dateTime = `${toWrittenDay(date, order)}T${date.time ?? DEFAULT_TIME}`;
	const createdAt = Date.parse(`${dateTime}Z`);
	const isValid =
		FIELD_SCHEMAS.date.shape.createdAt.safeParse(createdAt).success &&
		new Date(createdAt).toISOString().startsWith(dateTime);
	if (!isValid) throw createDateError(date.source);
	return dateTime;
}

function findZoneByOffset(time: number, offsetMinutes: number, deviceZone: string): string {
	const fixedZone = `Etc/GMT${offsetMinutes > 0 ? '-' : '+'}${Math.abs(offsetMinutes) / 60}`;
	return (
		[deviceZone, 'UTC', fixedZone, ...FRACTIONAL_ZONES].find(
			(zone) => getUtcOffset(time, zone) === offsetMinutes * MINUTE_MS,
		) ?? deviceZone
	);
}

/** Accepts an IANA name or Apple's `GMT+0530`. */
function findZoneByName(time: number, name: string | undefined, deviceZone: string): string | null {
	const [offset, sign, hours, minutes = 0] =
		/^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/i.exec(name ?? '') ?? [];
	if (!offset) return name && isKnownTimeZone(name) ? name : null;
	return findZoneByOffset(
		time,
		(sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)),
		deviceZone,
	);
}

/** Chooses a zone in which the entry shows the day and time that were written. */
export function resolveWrittenDate(
	date: WrittenDate,
	order: DateOrder,
	deviceZone: string,
): EntryDate {
	const dateTime = toWrittenDateTime(date, order);
	const createdAt = Date.parse(`${dateTime}Z`) - (date.offsetMinutes ?? 0) * MINUTE_MS;
	const namedZone = findZoneByName(createdAt, date.timeZone, deviceZone);
	if (date.offsetMinutes !== undefined) {
		return {
			createdAt,
			timeZone: namedZone ?? findZoneByOffset(createdAt, date.offsetMinutes, deviceZone),
		};
	}
	const timeZone = namedZone ?? deviceZone;
	return { createdAt: fromLocalDateTime(dateTime, timeZone), timeZone };
}

export function parseWrittenDate(text: string | undefined): WrittenDate {
	if (!text?.trim()) throw new ImportError('The entry has no date.');
	const date = readLeadingDate(text.trim());
	if (!date) throw createDateError(text);
	return date;
}

/** Reads an app's timestamp: a date string, or Unix milliseconds. Its `Z` says nothing of the zone. */
export function parseTimestamp(
	value: string | undefined,
	zoneName: string | undefined,
	deviceZone: string,
): EntryDate | WrittenDate {
	const date = /^-?\d{9,}$|^0$/.test(value ?? '') ? null : parseWrittenDate(value);
	if (date && (date.offsetMinutes !== 0 || date.isOrderUnknown))
		return { ...date, timeZone: zoneName };
	const createdAt = date ? Date.parse(`${toWrittenDateTime(date, 'day-first')}Z`) : Number(value);
	if (!FIELD_SCHEMAS.date.shape.createdAt.safeParse(createdAt).success)
		throw createDateError(value);
	return { createdAt, timeZone: findZoneByName(createdAt, zoneName, deviceZone) ?? deviceZone };
}
