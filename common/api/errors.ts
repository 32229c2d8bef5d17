import { z } from 'zod';

export const errorCodeSchema = z.enum([
	'invalid_request',
	'invalid_credentials',
	'invalid_verification',
	'unauthorized',
	'reauthentication_required',
	'not_found',
	'stale_base',
	'key_exists',
	'unknown_cursor',
	'too_large',
	'quota_exceeded',
	'unsupported_media_type',
	'encryption_required',
	'unknown_key',
	'rate_limited',
	'internal_error',
	'unavailable',
	'storage_full',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** 401 always means that the session token is missing or revoked, never a wrong password or code. */
export const ERROR_STATUSES: Readonly<Record<ErrorCode, number>> = {
	invalid_request: 400,
	invalid_credentials: 400,
	invalid_verification: 400,
	unauthorized: 401,
	reauthentication_required: 403,
	not_found: 404,
	stale_base: 409,
	key_exists: 409,
	unknown_cursor: 410,
	too_large: 413,
	quota_exceeded: 413,
	unsupported_media_type: 415,
	encryption_required: 422,
	unknown_key: 422,
	rate_limited: 429,
	internal_error: 500,
	unavailable: 503,
	storage_full: 507,
};

export const errorDetailSchema = z.object({
	code: errorCodeSchema,
	/** Technical English for logs. Screens derive their text from `code`. */
	message: z.string(),
	/** Dotted path of the offending request field, such as `records.3.id`. */
	field: z.string().optional(),
	retryAfterSeconds: z.number().optional(),
});
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

/** Body of every 4xx and 5xx API response. */
export const errorResponseSchema = z.object({ error: errorDetailSchema });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export class ApiError extends Error {
	readonly code: ErrorCode;
	readonly status: number;
	readonly detail: ErrorDetail;

	constructor(
		code: ErrorCode,
		message: string,
		options: Pick<ErrorDetail, 'field' | 'retryAfterSeconds'> = {},
	) {
		super(message);
		this.name = 'ApiError';
		this.code = code;
		this.status = ERROR_STATUSES[code];
		this.detail = { ...options, code, message };
	}
}

export function createApiError(detail: ErrorDetail): ApiError {
	return new ApiError(detail.code, detail.message, detail);
}

/** Returns the parsed `input`, or throws an `invalid_request` ApiError that names the first bad field. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	const [issue] = result.error.issues;
	const field = issue?.path.join('.') || 'body';
	throw new ApiError('invalid_request', `${field}: ${issue?.message}`, { field });
}
