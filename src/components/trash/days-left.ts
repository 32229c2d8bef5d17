import { countDaysLeft } from '@/services/trash/trash-list';
import { formatCount } from '@/utils/format-number';

export function describeDaysLeft(deletedAt: number | null): string {
	return `${formatCount(countDaysLeft(deletedAt, Date.now()), 'day')} left`;
}
