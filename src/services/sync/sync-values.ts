import { z } from 'zod';

import { defineDeviceValue } from '../device-values';

const unreadableRowSchema = z.object({
	updatedAt: z.number(),
	/** `plaintext`: in an encrypted account, nothing proves that one of its devices wrote the row. */
	reason: z.enum(['damaged', 'newerFormat', 'plaintext']),
});

const checkpointSchema = z.object({
	cursor: z.string().nullable(),
	/** This device's clock at the last stored page. */
	lastSyncTime: z.number().nullable(),
	/** Server rows, by record id, that were not merged and must not be overwritten. */
	unreadableRows: z.record(z.string(), unreadableRowSchema),
});

export type UnreadableReason = z.infer<typeof unreadableRowSchema>['reason'];
export type SyncCheckpoint = z.infer<typeof checkpointSchema>;

export const SYNC_CHECKPOINT = defineDeviceValue('sync-checkpoint', checkpointSchema, {
	cursor: null,
	lastSyncTime: null,
	unreadableRows: {},
});

/**
 * Rises with each 410 and each change of key or account. A task that stores the last count it
 * handled misses none after a crash.
 */
export const SERVER_RESET_COUNT = defineDeviceValue('server-reset-count', z.int(), 0);
