import { z } from 'zod';

import { passwordSchema, userSchema } from './auth';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { timestampSchema, uuidSchema } from './primitives';

// `POST /auth/logout`, `DELETE /account/devices/:id` and `DELETE /account` take no body and answer 204.

/** `GET /account` */
export const accountResponseSchema = z.object({
	user: userSchema,
	usedBytes: z.number(),
	quotaBytes: z.number(),
	/** True while this session may set a password without `currentPassword`. */
	isSessionFresh: z.boolean(),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;

export const newPasswordSchema = z
	.string()
	.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
	.max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

/**
 * `PUT /account/password` → 204. Needs `currentPassword` or a session younger than FRESH_SESSION_MS.
 * Errors: `reauthentication_required`, `invalid_credentials`, `rate_limited`.
 */
export const setPasswordRequestSchema = z.object({
	password: newPasswordSchema,
	currentPassword: passwordSchema.optional(),
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;

export const deviceSchema = z.object({
	id: uuidSchema,
	name: z.string(),
	createdAt: timestampSchema,
	lastSeenAt: timestampSchema,
	isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

/** `GET /account/devices` */
export const devicesResponseSchema = z.object({ devices: z.array(deviceSchema) });
export type DevicesResponse = z.infer<typeof devicesResponseSchema>;
