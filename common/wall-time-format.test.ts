import { expect, it, onTestFinished, vi } from 'vitest';

import { createWallTimeFormatter } from './wall-time-format';

function formatTime(languageTag, uses24HourClock) {
	const format = createWallTimeFormatter({ languageTag, uses24HourClock }, { hasTime: true });
	return format(Date.parse('2025-03-24T00:24Z')).replace(/\s/, ' ');
}

it.each([
	['en-US', undefined, '12:24 AM'],
	['en-US', true, '00:24'],
	['en-GB', undefined, '00:24'],
	['en-GB', false, '12:24 am'],
])('formats %s with uses24HourClock %s as %s', (languageTag, uses24HourClock, expected) => {
	expect(formatTime(languageTag, uses24HourClock)).toBe(expected);
});

it('starts the day at 00 on an engine that counts to 24', () => {
	class DateTimeFormat extends Intl.DateTimeFormat {
		constructor(languageTag, options) {
			super(languageTag, { ...options, hourCycle: 'h24' });
		}
	}
	vi.stubGlobal('Intl', { DateTimeFormat });
	onTestFinished(() => void vi.unstubAllGlobals());
	expect(formatTime('en-US', true)).toBe('00:24');
});
