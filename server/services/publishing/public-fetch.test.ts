import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, isIP } from 'node:net';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { fetchPublicJson, isPublicAddress, MAX_RESPONSE_BYTES } from './public-fetch';

const PUBLIC_ADDRESS = '1.2.3.4';
const requestedPaths = [];
const mock = createServer((request, response) => {
	requestedPaths.push(request.url);
	if (request.url === '/redirect') response.writeHead(302, { location: '/target' }).end();
	else if (request.url === '/large') response.write(' '.repeat(MAX_RESPONSE_BYTES + 1));
	else if (request.url === '/unfinished') response.write('{');
	else if (request.url !== '/silent')
		response.end(JSON.stringify({ host: request.headers.host }));
});

beforeAll(() => once(mock.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void mock.close());

/** Whatever the guard decides, this network resolves nothing and connects only to `mock`. */
function createNetwork(addresses = [PUBLIC_ADDRESS]) {
	return {
		resolveHost: vi.fn(async () =>
			addresses.map((address) => ({ address, family: isIP(address) })),
		),
		openConnection: vi.fn(() => connect(mock.address().port, '127.0.0.1')),
	};
}

function fetchPath(path, network = createNetwork(), timeoutMs = 60_000) {
	return fetchPublicJson(network, new URL(path, 'https://social.test'), timeoutMs);
}

it('classifies addresses', () => {
	const specialAddresses =
		`0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.1.1 172.16.0.1 192.0.0.8 192.168.1.1
		198.18.0.1 203.0.113.1 224.0.0.1 240.0.0.1 255.255.255.255 :: ::1 ::7f00:1 ::ffff:10.0.0.1 64:ff9b::a00:1
		2001::1 2001:db8::1 2002:a00:1:: fc00::1 fe80::1 fec0::1 ff02::1 2130706433 localhost`.split(/\s+/);
	expect(specialAddresses.filter(isPublicAddress)).toEqual([]);
	expect([PUBLIC_ADDRESS, '172.32.0.1', '2a01:4f8::1'].every(isPublicAddress)).toBe(true);
});

it('resolves once and connects to the addresses that it checked', async () => {
	const network = createNetwork();
	expect(await fetchPath('/status', network)).toEqual({ host: 'social.test' });
	expect(network.resolveHost).toHaveBeenCalledOnce();
	expect(network.openConnection).toHaveBeenCalledWith('social.test', [
		{ address: PUBLIC_ADDRESS, family: 4 },
	]);
});

it.each([
	['http://social.test/', [PUBLIC_ADDRESS]],
	['https://social.test:8443/', [PUBLIC_ADDRESS]],
	['https://name:password@social.test/', [PUBLIC_ADDRESS]],
	['https://0x7f.1/', [PUBLIC_ADDRESS]],
	['https://[::1]/', [PUBLIC_ADDRESS]],
	['https://social.test/', ['10.0.0.1']],
	['https://social.test/', [PUBLIC_ADDRESS, '::1']],
	['https://social.test/', []],
])('opens no connection to %s at %j', async (url, addresses) => {
	const network = createNetwork(addresses);
	await expect(fetchPath(url, network)).rejects.toThrow(/must be https|not public/);
	expect(network.openConnection).not.toHaveBeenCalled();
});

it('follows no redirect and stops at the size limit', async () => {
	await expect(fetchPath('/redirect')).rejects.toThrow('received 302');
	expect(requestedPaths).not.toContain('/target');
	await expect(fetchPath('/large')).rejects.toThrow('exceeds');
});

it('times out on DNS, on the headers and on the body', async () => {
	const stalledNetwork = { ...createNetwork(), resolveHost: () => new Promise(() => undefined) };
	await expect(fetchPath('/status', stalledNetwork, 20)).rejects.toThrow(/timed out/);
	await expect(fetchPath('/silent', createNetwork(), 50)).rejects.toThrow(/aborted/);
	await expect(fetchPath('/unfinished', createNetwork(), 100)).rejects.toThrow(/aborted/);
});
