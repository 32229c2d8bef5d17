import { expect, it } from 'vitest';

import { readConfig } from './config';

const VARIABLES = {
	HOST: '127.0.0.1',
	PORT: '3000',
	PUBLIC_URL: 'https://Journal.example.com/',
	DATABASE_URL: 'postgres:///yestern',
	SMTP_URL: 'smtps://user:secret@mail.example.com',
	MAIL_FROM: 'journal@example.com',
	PHOTO_DIRECTORY: '/var/lib/yestern',
	SIGNUP_ALLOWLIST: 'A@example.com, example.org',
};

it('normalises the public URL and the allowlist, and defaults the quota to 100 GB', () => {
	expect(readConfig(VARIABLES)).toMatchObject({
		publicUrl: 'https://journal.example.com',
		signupAllowlist: ['a@example.com', 'example.org'],
		accountQuotaBytes: 100e9,
	});
});

it.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
	expect(() => readConfig({ ...VARIABLES, [name]: '' })).toThrow(`${name} is not set`);
});

it.each([
	['PORT', 'eighty'],
	['PUBLIC_URL', 'journal.example.com'],
	['PUBLIC_URL', 'https://example.com/journal'],
	['SMTP_URL', 'user:secret@mail.example.com'],
	['ACCOUNT_QUOTA_BYTES', '100GB'],
])('names %s, but not its invalid value %s', (name, value) => {
	const readInvalidConfig = () => readConfig({ ...VARIABLES, [name]: value });
	expect(readInvalidConfig).toThrow(`${name} is invalid`);
	expect(readInvalidConfig).not.toThrow(value);
});

it('requires every S3 variable once one is set', () => {
	expect(() => readConfig({ ...VARIABLES, S3_BUCKET: 'photos' })).toThrow(
		'S3_ENDPOINT is not set',
	);
});
