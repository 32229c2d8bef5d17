import { expect, it } from 'vitest';

import { serverUrlSchema } from './server-url';

it.each([
	[' Journal.Example.com ', 'https://journal.example.com'],
	['HTTPS://example.com:8443/journal/', 'https://example.com:8443/journal'],
	['https://example.com/sign-in#token=abc', 'https://example.com'],
	['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('reads %j as %s', (address, expected) => {
	expect(serverUrlSchema.parse(address)).toBe(expected);
});

it.each([
	['', 'Enter an address'],
	['my server', 'Enter an address'],
	['ftp://example.com', 'Enter an address'],
	['http://example.com', 'Use an https address'],
	['http://10.0.0.1.example.com', 'Use an https address'],
])('refuses %j', (address, expected) => {
	expect(serverUrlSchema.safeParse(address).error.issues[0].message).toContain(expected);
});
