import { z } from 'zod';

import { defineDeviceValue } from '../device-values';

export const TOKEN_SECRET_NAME = 'session-token';

const accountSchema = z.object({ serverUrl: z.string(), userId: z.string(), email: z.string() });
const syncModeSchema = z.enum(['off', 'cloud']);

export type Account = z.infer<typeof accountSchema>;
export type SyncMode = z.infer<typeof syncModeSchema>;

/** The account that this database belongs to. Only an erase clears it. */
export const ACCOUNT = defineDeviceValue('account', accountSchema.nullable(), null);
export const SYNC_MODE = defineDeviceValue('sync-mode', syncModeSchema, 'cloud');
