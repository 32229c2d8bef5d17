import path from 'node:path';

import { z } from 'zod';

export class ConfigError extends Error {}

const DEFAULT_QUOTA_BYTES = 100_000_000_000;

const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL');
const directorySchema = z.string().transform((directory) => path.resolve(directory));

const serverVariablesSchema = z.object({
	HOST: z.string(),
	PORT: z.coerce.number().int().min(0).max(65_535),
	PUBLIC_URL: z
		.url({ protocol: /^https?$/, abort: true })
		.refine((url) => new URL(url).pathname === '/', 'Expected an origin without a path'),
	DATABASE_URL: databaseUrlSchema,
	SMTP_URL: z.url({ protocol: /^smtps?$/ }),
	MAIL_FROM: z.string().includes('@'),
	SIGNUP_ALLOWLIST: z.string(),
	ACCOUNT_QUOTA_BYTES: z.coerce.number().int().positive().default(DEFAULT_QUOTA_BYTES),
	DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
	TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
	WEB_DIRECTORY: directorySchema.prefault('dist/web'),
	LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const s3VariablesSchema = z.object({
	S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
	S3_BUCKET: z.string(),
	S3_REGION: z.string().default('us-east-1'),
	S3_ACCESS_KEY_ID: z.string(),
	S3_SECRET_ACCESS_KEY: z.string(),
});

export type Environment = Readonly<Record<string, string | undefined>>;

export interface S3Config {
	readonly endpoint: string;
	readonly bucket: string;
	readonly region: string;
	readonly accessKeyId: string;
	readonly secretAccessKey: string;
}

export type PhotoStoreConfig = { readonly directory: string } | { readonly s3: S3Config };

/** An empty variable counts as unset. Messages name variables, never values, which can be secret. */
function parseVariables<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
	const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
	const result = schema.safeParse(variables);
	if (result.success) return result.data;
	const messages = result.error.issues.map((issue) => {
		const name = String(issue.path[0]);
		return name in variables ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
	});
	throw new ConfigError(messages.join('; '));
}

function readPhotoStoreConfig(environment: Environment): PhotoStoreConfig {
	if (!environment.S3_BUCKET && !environment.S3_ENDPOINT) {
		const schema = z.object({ PHOTO_DIRECTORY: directorySchema });
		return { directory: parseVariables(schema, environment).PHOTO_DIRECTORY };
	}
	const variables = parseVariables(s3VariablesSchema, environment);
	return {
		s3: {
			endpoint: variables.S3_ENDPOINT,
			bucket: variables.S3_BUCKET,
			region: variables.S3_REGION,
			accessKeyId: variables.S3_ACCESS_KEY_ID,
			secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
		},
	};
}

export function readDatabaseUrl(environment: Environment): string {
	return parseVariables(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

export function readConfig(environment: Environment) {
	const variables = parseVariables(serverVariablesSchema, environment);
	return {
		host: variables.HOST,
		port: variables.PORT,
		/** An origin, without a trailing slash. */
		publicUrl: new URL(variables.PUBLIC_URL).origin,
		databaseUrl: variables.DATABASE_URL,
		databasePoolSize: variables.DATABASE_POOL_SIZE,
		smtpUrl: variables.SMTP_URL,
		mailFrom: variables.MAIL_FROM,
		signupAllowlist: variables.SIGNUP_ALLOWLIST.toLowerCase().split(/[\s,]+/),
		accountQuotaBytes: variables.ACCOUNT_QUOTA_BYTES,
		trustedProxies: variables.TRUSTED_PROXIES,
		webDirectory: variables.WEB_DIRECTORY,
		logLevel: variables.LOG_LEVEL,
		photoStore: readPhotoStoreConfig(environment),
	};
}

export type ServerConfig = Readonly<ReturnType<typeof readConfig>>;
