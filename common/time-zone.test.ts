import { expect, it } from 'vitest';

import { addLocalDays, fromLocalDateTime, toLocalDateTime } from './time-zone';

it.each([
	['2025-07-01T00:00', 'Europe/Berlin', '2025-06-30T22:00Z'],
	['2025-10-26T02:30', 'Europe/Berlin', '2025-10-26T00:30Z'],
	['2025-10-26T12:00', 'Europe/Berlin', '2025-10-26T11:00Z'],
	['1951-01-01T05:30', 'Asia/Kolkata', '1951-01-01T00:00Z'],
	['2025-01-01T10:00', 'Unknown/Zone', '2025-01-01T10:00Z'],
])('converts %s in %s to and from %s', (localDateTime, timeZone, isoTime) => {
	expect(fromLocalDateTime(localDateTime, timeZone)).toBe(Date.parse(isoTime));
	expect(toLocalDateTime(Date.parse(isoTime), timeZone)).toBe(`${localDateTime}:00`);
});

it('moves a time in a daylight saving gap forward', () => {
	expect(fromLocalDateTime('2025-03-30T02:30', 'Europe/Berlin')).toBe(
		Date.parse('2025-03-30T03:30+02:00'),
	);
});

it('adds days across a leap day', () => {
	expect(addLocalDays('2024-02-28', 2)).toBe('2024-03-01');
});
