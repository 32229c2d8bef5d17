import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { createPageReader } from '../services/publishing/page-reader';
import { registerAccountRoutes } from './account';
import { registerAuthRoutes } from './auth';
import { registerEncryptionKeyRoutes } from './encryption-key';
import { registerHealthRoutes } from './health';
import { registerPhotoRoutes } from './photos';
import { registerPublicPageRoutes } from './public-pages';
import { registerPublishingRoutes } from './publishing';
import { registerSyncRoutes } from './sync';
import { registerWeatherRoutes } from './weather';

export function registerPublicRoutes(app: FastifyInstance, context: ServerContext): void {
	registerAuthRoutes(app, context);
	registerHealthRoutes(app, context);
	registerPublicPageRoutes(app, createPageReader(context));
	registerWeatherRoutes(app, context);
}

/** These routes require a bearer token; their handlers call `getSession(request)`. */
export function registerSessionRoutes(app: FastifyInstance, context: ServerContext): void {
	registerAccountRoutes(app, context);
	registerEncryptionKeyRoutes(app, context);
	registerPhotoRoutes(app, context);
	registerPublishingRoutes(app, context);
	registerSyncRoutes(app, context);
}
