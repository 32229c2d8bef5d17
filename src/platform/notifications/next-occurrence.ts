import type { ScheduledNotification } from './types';

/** The first time after `afterTime` at which the local wall clock matches, in Unix milliseconds. */
export function getNextOccurrence(
	{ hour, minute, weekday }: Pick<ScheduledNotification, 'hour' | 'minute' | 'weekday'>,
	afterTime: number,
): number {
	const start = new Date(afterTime);
	for (let day = start.getDate(); ; day += 1) {
		const candidate = new Date(start.getFullYear(), start.getMonth(), day, hour, minute);
		const isOnWeekday = weekday === null || candidate.getDay() === weekday;
		if (isOnWeekday && candidate.getTime() > afterTime) return candidate.getTime();
	}
}
