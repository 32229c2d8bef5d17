import type { LockSettings } from '@/services/lock/lock-settings';

export const TIMEOUT_LABELS: Readonly<Record<LockSettings['timeoutSec'], string>> = {
	0: 'Immediately',
	60: 'After 1 minute',
	300: 'After 5 minutes',
	900: 'After 15 minutes',
};
