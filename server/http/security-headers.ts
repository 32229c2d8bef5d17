import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

const CONTENT_SECURITY_POLICY = {
	defaultSrc: ["'self'"],
	// SQLite is WebAssembly.
	scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
	// react-native-web inserts its styles at run time.
	styleSrc: ["'self'", "'unsafe-inline'"],
	imgSrc: LOCAL_SOURCES,
	fontSrc: LOCAL_SOURCES,
	workerSrc: ["'self'", 'blob:'],
	frameSrc: ["'self'", 'blob:'],
	// The writer can name any sync server or Mastodon host.
	connectSrc: [...LOCAL_SOURCES, 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
	objectSrc: ["'none'"],
	baseUri: ["'none'"],
	formAction: ["'self'"],
	frameAncestors: ["'self'"],
};

/**
 * A route overrides a header with `reply.header`. helmet is used directly because @fastify/helmet
 * parses its options again for every request.
 */
export function registerSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
	const setHeaders = helmet({
		contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
		strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
	});
	app.addHook('onRequest', (request, reply, done) => {
		setHeaders(request.raw, reply.raw, () => done());
	});
}
