import { z } from 'zod';

import { MAX_DEVICE_NAME_LENGTH, MAX_PASSWORD_LENGTH, VERIFICATION_CODE_LENGTH } from './limits';
import { keyIdSchema, timestampSchema, uuidSchema } from './primitives';

// The sign-in forms validate with these three schemas and show their messages.
export const emailSchema = z
	.string()
	.trim()
	.toLowerCase()
	.max(254, 'This email address is too long.')
	.pipe(z.email('Enter an email address, like name@example.com.'));

export const passwordSchema = z
	.string()
	.min(1, 'Enter your password.')
	.max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const verificationCodeSchema = z
	.string()
	.overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
	.regex(
		new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`),
		`Enter the ${VERIFICATION_CODE_LENGTH}-digit code from the email.`,
	);

const secretSchema = z.string().min(1).max(128);

const deviceNameSchema = z
	.string()
	.trim()
	.min(1)
	.max(MAX_DEVICE_NAME_LENGTH)
	.refine((name) => !name.includes('\0'), 'Expected no NUL character')
	.default('Unknown device');

export const userSchema = z.object({
	id: uuidSchema,
	email: z.string(),
	createdAt: timestampSchema,
	hasPassword: z.boolean(),
	/** Null until end-to-end encryption is turned on. */
	keyId: keyIdSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** `POST /auth/login` → SessionResponse. Errors: `invalid_credentials`, `rate_limited`. */
export const loginRequestSchema = z.object({
	email: emailSchema,
	password: passwordSchema,
	deviceName: deviceNameSchema,
});
export type LoginRequest = z.input<typeof loginRequestSchema>;

/** `POST /auth/magic` → MagicLinkResponse, alike for every address. Errors: `rate_limited`. */
export const magicLinkRequestSchema = z.object({
	email: emailSchema,
	/** `web` mails `PUBLIC_URL/sign-in#token=…`; `phone` mails `yestern://sign-in?token=…`. */
	platform: z.enum(['web', 'phone']).default('web'),
});
export type MagicLinkRequest = z.input<typeof magicLinkRequestSchema>;

export const magicLinkResponseSchema = z.object({ requestSecret: z.string() });
export type MagicLinkResponse = z.infer<typeof magicLinkResponseSchema>;

/** `POST /auth/magic/verify` → SessionResponse. Errors: `invalid_verification`, `rate_limited`. */
export const verifyRequestSchema = z
	.object({
		requestSecret: secretSchema,
		token: secretSchema.optional(),
		verificationCode: verificationCodeSchema.optional(),
		deviceName: deviceNameSchema,
	})
	.refine(
		(request) => (request.token === undefined) !== (request.verificationCode === undefined),
		{
			path: ['token'],
			message: 'Expected exactly one of token and verificationCode',
		},
	);
export type VerifyRequest = z.input<typeof verifyRequestSchema>;
