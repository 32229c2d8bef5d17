import { formatLocalDay } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';

export function describeYearsAgo(localDay: string, today: string): string {
	const yearCount = parseInt(today) - parseInt(localDay);
	return ['This year', 'Last year'][yearCount] ?? `${formatCount(yearCount, 'year')} ago`;
}

export function formatAnniversaryLabel(localDay: string, today: string): string {
	return `${describeYearsAgo(localDay, today)} · ${formatLocalDay(localDay, 'short')}`;
}
