import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { request } from 'node:http';
import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import type { Socket } from 'node:net';
import { connect } from 'node:tls';

import { withTimeout } from 'es-toolkit/promise/withTimeout';
import ipaddr from 'ipaddr.js';

const HTTPS_PORT = 443;
const DEFAULT_TIMEOUT_MS = 5000;
export const MAX_RESPONSE_BYTES = 256 * 1024;
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** How the server reaches hosts that its users name. */
export interface OutboundNetwork {
	resolveHost(hostname: string): Promise<LookupAddress[]>;
	/** Connects to one of `addresses`, never to a fresh resolution of `hostname`. */
	openConnection(hostname: string, addresses: LookupAddress[]): Socket;
}

export const systemNetwork: OutboundNetwork = {
	resolveHost: (hostname) => lookup(hostname, { all: true }),
	openConnection(hostname, addresses) {
		// `autoSelectFamily` makes Node call `lookup` for a list, and try each address in it.
		const options = {
			host: hostname,
			servername: hostname,
			port: HTTPS_PORT,
			autoSelectFamily: true,
		};
		return connect({
			...options,
			lookup: (_hostname, _options, callback) => setImmediate(callback, null, addresses),
		});
	},
};

/** False for loopback, private, link-local, translated, multicast and other special-purpose ranges. */
export function isPublicAddress(address: string): boolean {
	if (isIP(address) === 0) return false;
	const parsed = ipaddr.parse(address);
	return (
		parsed.range() === 'unicast' &&
		(parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6_RANGE))
	);
}

async function resolvePublicAddresses(
	network: OutboundNetwork,
	url: URL,
): Promise<LookupAddress[]> {
	const { protocol, port, username, password, hostname } = url;
	if (
		protocol !== 'https:' ||
		port ||
		username ||
		password ||
		isIP(hostname) ||
		hostname.startsWith('[')
	) {
		throw new Error('url must be https on port 443, with a host name and no credentials');
	}
	const addresses = await network.resolveHost(hostname);
	if (addresses.length === 0 || !addresses.every(({ address }) => isPublicAddress(address))) {
		throw new Error('The host of url resolves to an address that is not public');
	}
	return addresses;
}

async function readJson(socket: Socket, url: URL, signal: AbortSignal): Promise<unknown> {
	const headers = { host: url.host, accept: 'application/json', 'user-agent': 'Yestern' };
	const response = await new Promise<IncomingMessage>((resolve, reject) => {
		request({ createConnection: () => socket, path: url.pathname, headers, signal }, resolve)
			.on('error', reject)
			.end();
	});
	if (response.statusCode !== 200)
		throw new Error(`Expected status 200, received ${response.statusCode}`);
	const chunks: Buffer[] = [];
	let byteCount = 0;
	for await (const chunk of response) {
		byteCount += chunk.length;
		if (byteCount > MAX_RESPONSE_BYTES)
			throw new Error(`The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
		chunks.push(chunk);
	}
	return JSON.parse(Buffer.concat(chunks).toString());
}

/** GETs JSON from a public HTTPS address. Follows no redirect; `timeoutMs` covers DNS and the body. */
export async function fetchPublicJson(
	network: OutboundNetwork,
	url: URL,
	timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<unknown> {
	const signal = AbortSignal.timeout(timeoutMs);
	const addresses = await withTimeout(() => resolvePublicAddresses(network, url), timeoutMs);
	const socket = network.openConnection(url.hostname, addresses);
	return readJson(socket, url, signal).finally(() => socket.destroy());
}
