import { expect, it, vi } from 'vitest';

import { describeForeignTimeZone } from './format-date';

vi.mock('@/platform/locale', () => ({ locale: {} }));
vi.mock('@common/time-zone', async (importOriginal) => ({
	...(await importOriginal<object>()),
	getDeviceTimeZone: () => 'Europe/Berlin',
}));

it.each([
	['Europe/Berlin', undefined],
	['Europe/Paris', undefined],
	['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
	['UTC', 'UTC'],
	['Etc/GMT+5', 'UTC−05:00'],
])('in Berlin, describes %s as %s', (timeZone, expected) => {
	expect(describeForeignTimeZone(Date.parse('2025-11-19T20:00Z'), timeZone)).toBe(expected);
});
