import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '@common/api/errors';

/** Metro names bundles `name-<md5>.js` and assets `name.<md5>.png` or `name.<md5>@2x.png`. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

export function isNavigation({ method, headers }: FastifyRequest): boolean {
	const isRead = method === 'GET' || method === 'HEAD';
	return isRead && !headers.authorization && headers.accept?.includes('text/html') === true;
}

export function sendWebApp(reply: FastifyReply): FastifyReply {
	return reply.header('vary', 'accept, accept-encoding').sendFile('index.html');
}

/** Serves `webDirectory`, with index.html for every navigation that matches no file or public route. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
	await app.register(fastifyStatic, {
		root: webDirectory,
		preCompressed: true,
		cacheControl: false,
		setHeaders(reply, filePath) {
			const isHashed = HASHED_FILE_PATTERN.test(filePath);
			reply.header(
				'cache-control',
				isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
			);
		},
	});
	app.setNotFoundHandler((request, reply) => {
		if (isNavigation(request)) return sendWebApp(reply);
		throw new ApiError('not_found', `No ${request.method} route matches the path`);
	});
}
