import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { omit } from 'es-toolkit/object';

export interface ProxyFault {
	/** Called once the whole request has been sent to the server. */
	readonly onForwarded?: () => void;
	/** The fraction of the response body that is delivered. */
	readonly deliveredFraction?: number;
	/** Ends the shortened response as if it were complete, instead of closing the connection. */
	readonly endsCleanly?: boolean;
}

/** A reverse proxy on loopback that applies the result of `getFault` to each request. */
export async function startFaultyProxy(
	getServerUrl: () => string,
	getFault: (request: IncomingMessage) => ProxyFault | undefined,
) {
	const proxy = createServer(async (request, response) => {
		const { onForwarded, deliveredFraction = 1, endsCleanly = true } = getFault(request) ?? {};
		const { method, headers, url } = request;
		try {
			const requestBody = await buffer(request);
			const forwarded = sendRequest(getServerUrl() + url, { method, headers, agent: false });
			forwarded.on('error', () => response.destroy()).end(requestBody, onForwarded);
			const [answer] = await once(forwarded, 'response');
			const body = await buffer(answer);
			const delivered = body.subarray(0, Math.floor(body.length * deliveredFraction));
			response.writeHead(answer.statusCode, omit(answer.headers, ['content-length']));
			if (endsCleanly) response.end(delivered);
			else response.write(delivered, () => response.destroy());
		} catch {
			response.destroy();
		}
	});
	await once(proxy.listen(0, '127.0.0.1'), 'listening');
	return {
		url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
		close: () => proxy.close().closeAllConnections(),
	};
}
