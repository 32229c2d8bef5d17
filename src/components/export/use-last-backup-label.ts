import { useDeviceValue } from '@/hooks/use-device-value';
import { LAST_BACKUP_TIME } from '@/services/export/backup-status';
import { formatInstant } from '@/utils/format-date';

/** A no-break space while it loads, which keeps the line's height. */
export function useLastBackupLabel(): string {
	const [time] = useDeviceValue(LAST_BACKUP_TIME);
	if (time === undefined) return '\u00a0';
	return time === null ? 'No backup yet' : `Last backup ${formatInstant(time, 'short')}`;
}
