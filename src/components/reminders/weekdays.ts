import { locale } from '@/platform/locale';
import { formatWeekday } from '@/utils/format-date';

/** From the locale's first weekday. 0 is Sunday. */
export const ORDERED_WEEKDAYS = Array.from(
	{ length: 7 },
	(_, index) => (locale.firstWeekday + index) % 7,
);

export function describeWeekdays(weekdays: readonly number[]): string {
	if (weekdays.length === ORDERED_WEEKDAYS.length) return 'Every day';
	return ORDERED_WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
		.map((weekday) => formatWeekday(weekday, weekdays.length > 2 ? 'shortWeekday' : 'weekday'))
		.join(', ');
}
