import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { isKnownTimeZone, toLocalDateTime } from './time-zone';

const IOS_ZONE_NAMES = [
	'Asia/Calcutta',
	'America/Los_Angeles',
	'Asia/Ho_Chi_Minh',
	'America/Argentina/Buenos_Aires',
];

beforeEach(() => {
	class DateTimeFormat extends Intl.DateTimeFormat {
		constructor(languageTag, options) {
			if (!IOS_ZONE_NAMES.includes(options.timeZone))
				throw new RangeError('Invalid timeZone');
			super(languageTag, options);
		}
	}
	vi.stubGlobal('Intl', { DateTimeFormat });
});
afterEach(() => vi.unstubAllGlobals());

it.each([
	['Asia/Kolkata', '2025-03-01T05:30:00'],
	['Asia/Saigon', '2025-03-01T07:00:00'],
	['America/Buenos_Aires', '2025-02-28T21:00:00'],
	['US/Pacific', '2025-02-28T16:00:00'],
	['Etc/GMT+8', '2025-02-28T16:00:00'],
	['Etc/GMT-14', '2025-03-01T14:00:00'],
])('reads %s on an engine that lacks the name', (timeZone, expected) => {
	expect(isKnownTimeZone(timeZone)).toBe(true);
	expect(toLocalDateTime(Date.parse('2025-03-01T00:00Z'), timeZone)).toBe(expected);
});
