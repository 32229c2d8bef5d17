import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { getNextOccurrence } from './next-occurrence';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

it.each([
	['20:00 as summer time starts', 20, null, '2026-03-28T20:00+01:00', '2026-03-29T20:00+02:00'],
	['20:00 as summer time ends', 20, null, '2026-10-24T20:00+02:00', '2026-10-25T20:00+01:00'],
	['an hour that is skipped', 2, null, '2026-03-28T02:00+01:00', '2026-03-29T03:00+02:00'],
	['a repeated hour only once', 2, null, '2026-10-25T02:00+02:00', '2026-10-26T02:00+01:00'],
	['Sunday for weekday 0', 9, 0, '2026-12-28T12:00+01:00', '2027-01-03T09:00+01:00'],
	['Saturday for weekday 6', 9, 6, '2026-12-28T12:00+01:00', '2027-01-02T09:00+01:00'],
])('finds %s', (_name, hour, weekday, after, expected) => {
	expect(getNextOccurrence({ hour, minute: 0, weekday }, Date.parse(after))).toBe(
		Date.parse(expected),
	);
});
