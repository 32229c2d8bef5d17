import { z } from 'zod';

/** Any UUID version, so that ids can be derived from a hash. Lowercase, as PostgreSQL returns it. */
export const uuidSchema = z
	.string()
	.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lowercase UUID');

/** Client-chosen identifier of an account's encryption key. */
export const keyIdSchema = z
	.string()
	.regex(/^[\w-]{1,64}$/, 'Expected 1 to 64 base64url characters');

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** Path parameters of a route with an `:id` segment. */
export const idParamsSchema = z.object({ id: uuidSchema });
