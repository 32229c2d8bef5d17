import { z } from 'zod';

import { defineDeviceValue } from '../device-values';

export const LOCK_TIMEOUTS_SEC = [0, 60, 300, 900] as const;

const lockSettingsSchema = z.object({
	timeoutSec: z.literal(LOCK_TIMEOUTS_SEC),
	usesBiometrics: z.boolean(),
});

export type LockSettings = z.infer<typeof lockSettingsSchema>;

/**
 * Null while no passcode is set. The database decides this, not the secret store: an iOS keychain
 * outlives the app, and a hash that has gone missing must not open the journal.
 */
export const LOCK_SETTINGS = defineDeviceValue('lock', lockSettingsSchema.nullable(), null);
