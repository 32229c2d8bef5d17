import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';

export function registerHealthRoutes(app: FastifyInstance, context: ServerContext): void {
	app.get('/health', async (_request, reply) => {
		reply.header('cache-control', 'no-store');
		await context.pool.query('SELECT 1');
		return { status: 'ok' };
	});
}
