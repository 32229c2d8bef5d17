import { constants as zlibConstants } from 'node:zlib';

import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import { fastify, LogController } from 'fastify';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';

import { PHOTO_KEY_ID_HEADER } from '@common/api/photos';

import type { ServerContext } from './context';
import { requireSession } from './http/authentication';
import { sendError } from './http/errors';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebApp } from './http/web-app';
import { registerPublicRoutes, registerSessionRoutes } from './routes';
import { sendRoutingError } from './routes/public-pages';

/** A route that takes more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** Time to receive one request: a 50 MB photo at 0.5 Mbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** Each chunk costs a trip through the thread pool; the default is 16 KB. */
const COMPRESSION_CHUNK_BYTES = 256 * 1024;

/** Logs the route's pattern, never its URL, headers or body. Successes are logged at debug level. */
function registerRequestLog(app: FastifyInstance): void {
	app.addHook('onResponse', (request, reply, done) => {
		const { statusCode: status, elapsedTime } = reply;
		const route = `${request.method} ${request.routeOptions.url ?? '*'}`;
		const level = status < 400 ? 'debug' : 'info';
		request.log[level]({ status, durationMs: Math.round(elapsedTime) }, route);
		done();
	});
}

export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
	const { config } = context;
	const loggerInstance: FastifyBaseLogger = context.logger;
	const app = fastify({
		loggerInstance,
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy: config.trustedProxies,
		bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
		requestTimeout: REQUEST_TIMEOUT_MS,
		frameworkErrors: sendRoutingError,
		return503OnClosing: false,
	});
	app.setErrorHandler(sendError);
	registerRequestLog(app);
	registerSecurityHeaders(app, config.publicUrl);
	// Any origin may call the API: it has no cookies, so a foreign page holds no credentials.
	await app.register(fastifyCors, {
		methods: ['GET', 'POST', 'PUT', 'DELETE'],
		exposedHeaders: [PHOTO_KEY_ID_HEADER, 'retry-after'],
		maxAge: 86_400,
	});
	// The fastest levels, since a pull page is compressed for one reader.
	await app.register(fastifyCompress, {
		encodings: ['br', 'gzip'],
		threshold: 4096,
		brotliOptions: {
			chunkSize: COMPRESSION_CHUNK_BYTES,
			params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
		},
		zlibOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, level: 1 },
		globalDecompression: false,
	});
	await app.register(fastifyMultipart);
	await registerWebApp(app, config.webDirectory);
	registerPublicRoutes(app, context);
	await app.register(async (scope) => {
		requireSession(scope, context);
		registerSessionRoutes(scope, context);
	});
	return app;
}
