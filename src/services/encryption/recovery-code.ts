import { fromBase32crockford, toBase32crockford } from '@exodus/bytes/base32.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { chunk } from 'es-toolkit/array/chunk';

import { UserError } from '@/errors/user-error';

export const RECOVERY_SECRET_BYTE_COUNT = 18;
const CHECKSUM_BYTE_COUNT = 2;
const CODE_LENGTH = 32;
const GROUP_LENGTH = 4;
const TYPO_MESSAGE = 'There’s a typo in that code. Check it and try again.';

function encodeSecret(secret: Uint8Array): string {
	return toBase32crockford(
		Uint8Array.of(...secret, ...sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT)),
	);
}

export function formatRecoveryCode(secret: Uint8Array): string {
	return chunk([...encodeSecret(secret)], GROUP_LENGTH)
		.map((group) => group.join(''))
		.join(' ');
}

/** Ignores case, width, spaces and dashes, and reads O as 0 and I or L as 1. */
export function parseRecoveryCode(text: string): Uint8Array {
	const code = text.normalize('NFKC').replace(/[\s\u200b\u2010-\u2015-]/g, '');
	if (code.length !== CODE_LENGTH)
		throw new UserError(
			`A recovery code has ${CODE_LENGTH} letters and digits. This has ${code.length}.`,
		);
	if (/[^0-9a-tv-z]/i.test(code)) throw new UserError(TYPO_MESSAGE);
	const bytes = fromBase32crockford(code);
	const secret = bytes.subarray(0, RECOVERY_SECRET_BYTE_COUNT);
	if (encodeSecret(secret) !== toBase32crockford(bytes)) throw new UserError(TYPO_MESSAGE);
	return secret;
}
