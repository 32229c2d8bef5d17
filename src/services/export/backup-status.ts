import { z } from 'zod';

import { DAY_MS } from '@common/time-zone';

import { defineDeviceValue } from '../device-values';

const PROMPT_INTERVAL_MS = 30 * DAY_MS;

/** When this device last handed over a backup of the whole journal, in Unix milliseconds. */
export const LAST_BACKUP_TIME = defineDeviceValue('last-backup-time', z.int().nullable(), null);

/** When the journal first had an entry on this device, or the prompt was last put off. */
export const BACKUP_PROMPT_TIME = defineDeviceValue('backup-prompt-time', z.int().nullable(), null);

export function isBackupPromptDue(
	time: number,
	promptTime: number,
	lastBackupTime: number | null,
): boolean {
	return time - Math.max(promptTime, lastBackupTime ?? promptTime) >= PROMPT_INTERVAL_MS;
}
