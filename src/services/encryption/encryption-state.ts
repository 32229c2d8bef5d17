import { z } from 'zod';

import type { Transaction } from '@/db/database';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';

const encryptionStateSchema = z.object({
	/** The writer has signed in and not yet answered the offer. */
	isOfferOpen: z.boolean(),
	/** Once set, no server response clears it: this device uploads no more plaintext. */
	requiredKeyId: z.string().nullable(),
	/** Null until this device has adopted that key. A restored server gets it back from here. */
	wrappedKey: z.string().nullable(),
	/** True from the writer's own request until the server's plaintext rows have been replaced. */
	acceptsPlaintext: z.boolean(),
});

export type EncryptionState = z.infer<typeof encryptionStateSchema>;
export type EncryptionStatus = 'undecided' | 'off' | 'locked' | 'on';

export const ENCRYPTION_STATE = defineDeviceValue('encryption', encryptionStateSchema, {
	isOfferOpen: false,
	requiredKeyId: null,
	wrappedKey: null,
	acceptsPlaintext: false,
});

export async function writeEncryptionState(
	journal: Journal,
	transaction: Transaction,
	changes: Partial<EncryptionState>,
): Promise<void> {
	const state = await getDeviceValue(journal, ENCRYPTION_STATE);
	const isSameKey = (changes.requiredKeyId ?? state.requiredKeyId) === state.requiredKeyId;
	const wrappedKey = isSameKey ? state.wrappedKey : null;
	writeDeviceValue(journal, transaction, ENCRYPTION_STATE, { ...state, wrappedKey, ...changes });
}

export function updateEncryptionState(
	journal: Journal,
	changes: Partial<EncryptionState>,
): Promise<void> {
	return journal.database.write((transaction) =>
		writeEncryptionState(journal, transaction, changes),
	);
}
