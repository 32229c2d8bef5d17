import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { UserError } from '@/errors/user-error';
import type { SecretStore } from '@/platform/secret-store/types';

export const PASSCODE_LENGTH = 4;

const SECRET_NAME = 'passcode-hash';
/** About 0.3 s on Hermes, which has no JIT. Changing it needs a new `version`. */
const ITERATION_COUNT = 5000;

const storedHashSchema = z.object({ version: z.literal(1), salt: z.string(), hash: z.string() });

async function hashPasscode(passcode: string, salt: string): Promise<string> {
	return bytesToHex(await pbkdf2Async(sha256, passcode, salt, { c: ITERATION_COUNT }));
}

export async function storePasscode(secretStore: SecretStore, passcode: string, salt: string) {
	const hash = await hashPasscode(passcode, salt);
	await secretStore.setSecret(SECRET_NAME, JSON.stringify({ version: 1, salt, hash }));
}

/** Returns a function that checks a code. Rejects if the stored hash is unreadable or missing. */
export async function loadPasscodeVerifier(secretStore: SecretStore) {
	try {
		const json = await secretStore.getSecret(SECRET_NAME);
		const { salt, hash } = storedHashSchema.parse(JSON.parse(json ?? 'null'));
		return async (passcode: string) => (await hashPasscode(passcode, salt)) === hash;
	} catch (cause) {
		throw new UserError(
			'Your passcode could not be checked, because this device’s secure storage can’t be read. Restart the device, update Yestern and try again.',
			{ cause },
		);
	}
}

export function deletePasscode(secretStore: SecretStore): Promise<void> {
	return secretStore.deleteSecret(SECRET_NAME);
}
