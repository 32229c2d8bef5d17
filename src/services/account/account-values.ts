import { z } from 'zod';

import { defineDeviceValue } from '../device-values';

export const TOKEN_SECRET_NAME = 'session-token';
export const LINK_REQUEST_SECRET_NAME = 'magic-link-request';

const accountSchema = z.object({ serverUrl: z.string(), userId: z.string(), email: z.string() });
const syncModeSchema = z.enum(['off', 'cloud']);

export type Account = z.infer<typeof accountSchema>;
export type SyncMode = z.infer<typeof syncModeSchema>;

/** The account that this database belongs to. It outlives a 401. */
export const ACCOUNT = defineDeviceValue('account', accountSchema.nullable(), null);
export const SYNC_MODE = defineDeviceValue('sync-mode', syncModeSchema, 'cloud');
/** False until the writer has moved past the first launch's Sign-in screen. */
export const HAS_LAUNCHED = defineDeviceValue('has-launched', z.boolean(), false);
