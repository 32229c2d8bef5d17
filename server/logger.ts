import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

export function getErrorCode(error: unknown): string | undefined {
	return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** Omits other properties: PostgreSQL's `detail` and `where` can quote row values. */
function serializeError(error: unknown) {
	if (!(error instanceof Error)) return { message: String(error) };
	return {
		type: error.name,
		code: getErrorCode(error),
		message: error.message,
		stack: error.stack,
	};
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
	const serializers = {
		err: serializeError,
		// Fastify's default includes the URL, whose query string can hold coordinates.
		req: (request: { method: string }) => ({ method: request.method }),
	};
	return pino({ level, serializers, base: null }, destination);
}
