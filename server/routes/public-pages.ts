import { once } from 'es-toolkit/function/once';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { MAX_PAGE_PHOTOS } from '@common/api/publishing';

import { sendError } from '../http/errors';
import { FONT_FILE_PATHS, readFontFile, toFontUrl } from '../services/publishing/page-fonts';
import { renderMissingPage } from '../services/publishing/page-html';
import type { RenderedPage } from '../services/publishing/page-html';
import type { PageReader } from '../services/publishing/page-reader';
import { SLUG_PATTERN } from '../services/publishing/snapshot';

/** No cache may keep a page or photo: unpublishing applies at once, and every view is counted. */
const PRIVATE_HEADERS = {
	'cache-control': 'no-store',
	'x-robots-tag': 'noindex, nofollow, noarchive',
};
const GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const pageParamsSchema = z.object({ slug: z.string().regex(SLUG_PATTERN) });
const photoParamsSchema = pageParamsSchema.extend({
	photoNumber: z.coerce.number().int().min(1).max(MAX_PAGE_PHOTOS),
});

const getMissingPage = once(renderMissingPage);

/** Sends the "not found" page if `page` is undefined. */
function sendPage(reply: FastifyReply, page?: RenderedPage): FastifyReply {
	const { html, gzippedHtml, contentSecurityPolicy } = page ?? getMissingPage();
	reply
		.status(page ? 200 : 404)
		.type('text/html; charset=utf-8')
		.headers({ ...PRIVATE_HEADERS, 'content-security-policy': contentSecurityPolicy });
	return GZIP_PATTERN.test(reply.request.headers['accept-encoding'] ?? '')
		? reply.header('content-encoding', 'gzip').send(gzippedHtml)
		: reply.send(html);
}

/** Handles a URL that the router cannot decode. Under `/p/` it is a missing page like any other. */
export function sendRoutingError(
	error: unknown,
	request: FastifyRequest,
	reply: FastifyReply,
): void {
	if (request.url.startsWith('/p/')) sendPage(reply);
	else sendError(error, request, reply);
}

export function registerPublicPageRoutes(app: FastifyInstance, reader: PageReader): void {
	app.get('/p/:slug', { compress: false }, async (request, reply) => {
		const params = pageParamsSchema.safeParse(request.params).data;
		const isCounted = request.method === 'GET';
		return sendPage(reply, params && (await reader.readPage({ ...params, isCounted })));
	});

	app.get('/p/:slug/photos/:photoNumber', { compress: false }, async (request, reply) => {
		const params = photoParamsSchema.safeParse(request.params).data;
		const photo = params && (await reader.openPhoto(params.slug, params.photoNumber));
		return photo
			? reply.type('image/jpeg').headers(PRIVATE_HEADERS).send(photo)
			: sendPage(reply);
	});

	for (const filePath of FONT_FILE_PATHS) {
		const getFontFile = once(() => readFontFile(filePath));
		app.get(toFontUrl(filePath), async (_request, reply) => {
			const bytes = await getFontFile();
			return reply
				.type('font/ttf')
				.header('cache-control', 'public, max-age=2592000')
				.send(bytes);
		});
	}

	app.get('/p/*', { compress: false }, async (_request, reply) => sendPage(reply));
}
