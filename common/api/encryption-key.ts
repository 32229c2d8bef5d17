import { z } from 'zod';

import { keyIdSchema } from './primitives';

/**
 * Body of two routes, which both answer AccountKeyResponse:
 * - `POST /account/key` registers the key. Repeating it with the same `keyId` changes nothing and
 *   succeeds; another `keyId` gets `key_exists`.
 * - `PUT /account/key` replaces `wrappedKey`. A `keyId` that is not registered gets `unknown_key`.
 */
export const accountKeySchema = z.object({
	keyId: keyIdSchema,
	/** Opaque to the server. It carries its own format version. */
	wrappedKey: z
		.string()
		.regex(/^[ -~]{1,4096}$/, 'Expected 1 to 4,096 printable ASCII characters'),
});
export type AccountKey = z.infer<typeof accountKeySchema>;

/** `GET /account/key` */
export const accountKeyResponseSchema = z.object({ key: accountKeySchema.nullable() });
export type AccountKeyResponse = z.infer<typeof accountKeyResponseSchema>;
